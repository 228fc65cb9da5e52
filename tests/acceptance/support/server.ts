import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(new URL('../../../apps/server/src/main.ts', import.meta.url));

/** The real command on a free port, with what it printed. */
export async function startServer(dataFolder, ...flags) {
  const server = spawn(
    process.execPath,
    [COMMAND, 'serve', '--port', '0', '--data', dataFolder, ...flags],
    { stdio: ['ignore', 'pipe', 'ignore'], env: { ...process.env, DATABASE_URL: undefined } },
  );
  const [output] = await once(server.stdout, 'data');
  // WebAuthn refuses a bare IP address.
  const printed = String(output).replaceAll('127.0.0.1', 'localhost');
  return {
    origin: /http:\/\/localhost:\d+/.exec(printed)[0],
    setUpLink: /http\S+set-up\S+/.exec(printed)?.[0],
    pid: server.pid,
    async stop() {
      server.kill();
      await once(server, 'exit');
    },
  };
}
