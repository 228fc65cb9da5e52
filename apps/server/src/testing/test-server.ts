import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';

import { buildApp } from '../app.ts';
import type { Context, Nature } from '../context.ts';
import { DATABASE_FILE, openContext, type Storage } from '../database/open.ts';
import { keepDemoFarm, type DemoSize } from '../demo/demo-farm.ts';

export { DATABASE_VERSION } from '../database/migrations.ts';
export { keepMonthSums } from '../reports/month-sums.ts';

/** The real server in this process, on PostgreSQL if `TEST_DATABASE_URL` is set. */
export interface TestServer {
  app: FastifyInstance;
  context: Context;
  inject: (request: InjectOptions) => Promise<LightMyRequestResponse>;
  /** A copy of the embedded database, and the way back to one. */
  dump: () => Promise<Buffer>;
  load: (dumped: Buffer) => Promise<void>;
  /** Gives the function that takes the server back to this moment. */
  backUp: () => Promise<() => Promise<void>>;
  close: () => Promise<void>;
}

export interface TestServerOptions extends Partial<Nature> {
  /** Null leaves the database empty. */
  demo?: DemoSize | null;
}

async function newStorage(folder: string): Promise<Storage> {
  const url = process.env.TEST_DATABASE_URL;
  if (!url) return { folder };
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
  const context = await openContext(storage, nature);
  if (demo !== null) await keepDemoFarm(context, demo);
  const app = await buildApp(context);

  async function dump(): Promise<Buffer> {
    const copy = join(folder, 'copy');
    rmSync(copy, { force: true });
    await sql`vacuum into ${copy}`.execute(context.db);
    return readFileSync(copy);
  }

  async function load(dumped: Buffer): Promise<void> {
    await context.db.destroy();
    writeFileSync(join(folder, DATABASE_FILE), dumped);
    // The app keeps nothing between requests, so this is as good as a restart.
    Object.assign(context, await openContext(storage, nature));
  }

  return {
    app,
    context,
    dump,
    load,
    inject: (request) => app.inject(request),
    backUp: () => dump().then((dumped) => () => load(dumped)),
    async close() {
      await app.close();
      await context.db.destroy();
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes a demo farm of any size, for `serve --demo` to open. */
export async function seedDemo(storage: Storage, size: DemoSize): Promise<void> {
  const context = await openContext(storage);
  await keepDemoFarm(context, size).finally(() => context.db.destroy());
}

/** The same in a folder. Gives its database file. */
export async function seedDemoFolder(folder: string, size: DemoSize): Promise<string> {
  await seedDemo({ folder }, size);
  return join(folder, DATABASE_FILE);
}
