import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const COMMAND = fileURLToPath(new URL('../../launcher/installed.js', import.meta.url));

export interface RunningServer {
  origin: string;
  setUpLink: string | undefined;
  pid: number | undefined;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** The real command on a free port, with a data folder or a PostgreSQL. */
export async function startServer(
  storage: string | { url: string },
  ...flags: string[]
): Promise<RunningServer> {
  const [data, url] = typeof storage === 'string' ? [['--data', storage]] : [[], storage.url];
  const server = spawn(process.execPath, [COMMAND, 'serve', '--port', '0', ...data, ...flags], {
    stdio: ['ignore', 'pipe', 'ignore'],
    env: { ...process.env, DATABASE_URL: url },
  });
  const ended = once(server, 'exit');
  // WebAuthn refuses a bare IP address.
  const printed = String(await Promise.race([once(server.stdout, 'data'), ended])).replaceAll(
    '127.0.0.1',
    'localhost',
  );
  const [origin] = /http:\/\/localhost:\d+/.exec(printed) ?? [];
  if (origin === undefined) throw new Error('The server ended before it printed its address.');
  return {
    origin,
    setUpLink: /http\S+set-up\S+/.exec(printed)?.[0],
    pid: server.pid,
    async stop(signal) {
      server.kill(signal);
      await ended;
    },
  };
}
