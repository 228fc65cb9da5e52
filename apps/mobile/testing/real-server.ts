import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const COMMAND = path.join(__dirname, '../../server/dist/main.js');

interface Sent {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

/** Stands in for the phone's own networking, which jest-expo leaves with no native half. */
export async function fetchOverNode(
  url: string,
  { method, headers, body }: Sent,
): Promise<{ status: number | undefined; text: () => Promise<string> }> {
  const reply = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, { method, headers, agent: false }, resolve).on('error', reject).end(body);
  });
  return { status: reply.statusCode, text: () => text(reply) };
}

/** The real command, serving a demo farm of its own. */
export async function startRealServer(): Promise<{ origin: string; stop: () => Promise<void> }> {
  const folder = mkdtempSync(path.join(tmpdir(), 'harvest-native-'));
  const server = spawn(
    process.execPath,
    [COMMAND, 'serve', '--demo', '--port', '0', '--data', folder],
    { stdio: ['ignore', 'pipe', 'ignore'], env: { ...process.env, DATABASE_URL: undefined } },
  );
  const [origin = ''] = /http:[^ ]+:\d+/.exec(String(await once(server.stdout, 'data'))) ?? [];
  return {
    origin,
    async stop() {
      server.kill();
      await once(server, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}
