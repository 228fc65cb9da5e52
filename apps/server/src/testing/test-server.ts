import { randomBytes } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';

import { buildApp } from '../app.ts';
import type { Context, Nature } from '../context.ts';
import { DATABASE_FILE, openContext, type Storage } from '../database/open.ts';
import { keepDemoFarm, type DemoSize } from '../demo/demo-farm.ts';

/** The real server in this process, on PostgreSQL if `TEST_DATABASE_URL` is set. */
export interface TestServer {
  readonly app: FastifyInstance;
  readonly context: Context;
  inject: (request: InjectOptions) => Promise<LightMyRequestResponse>;
  /** Copies the embedded database, and gives the function that takes the server back to that copy. */
  backUp: () => Promise<() => Promise<void>>;
  close: () => Promise<void>;
}

export interface TestServerOptions extends Partial<Nature> {
  /** Null leaves the database empty. */
  demo?: DemoSize | null;
}

async function newStorage(folder: string): Promise<Storage> {
  const url = process.env.TEST_DATABASE_URL;
  if (url === undefined) return { folder };
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create schema ${schema}`).finally(() => client.end());
  return { url: `${url}?options=-c%20search_path%3D${schema}` };
}

/** Starts a server with a database of its own, by default a small demo farm with no history. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { demo = { workers: 18, historyDays: 0 } } = options;
  const nature = {
    nowMs: options.nowMs ?? Date.now,
    randomBytes: options.randomBytes ?? randomBytes,
  };
  const folder = mkdtempSync(join(tmpdir(), 'harvest-server-'));
  const storage = await newStorage(folder);
  let context = await openContext(storage, nature);
  if (demo !== null) await keepDemoFarm(context, demo);
  let app = await buildApp(context);
  let copies = 0;

  async function stop(): Promise<void> {
    await app.close();
    await context.db.destroy();
  }

  return {
    get app() {
      return app;
    },
    get context() {
      return context;
    },
    inject: (request) => app.inject(request),
    async backUp() {
      const copy = join(folder, `copy-${String((copies += 1))}`);
      await sql`vacuum into ${copy}`.execute(context.db);
      return async () => {
        await stop();
        copyFileSync(copy, join(folder, DATABASE_FILE));
        context = await openContext(storage, nature);
        app = await buildApp(context);
      };
    },
    async close() {
      await stop();
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes a demo farm of any size in a folder, for `serve --demo` to open. Gives its database file. */
export async function seedDemoFolder(folder: string, size: DemoSize): Promise<string> {
  const context = await openContext({ folder }, { nowMs: Date.now, randomBytes });
  await keepDemoFarm(context, size).finally(() => context.db.destroy());
  return join(folder, DATABASE_FILE);
}
