import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const CHECK = `
  const { parentPort, workerData } = process.getBuiltinModule('node:worker_threads');
  const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
  const database = new DatabaseSync(workerData, { readOnly: true });
  const { integrity_check: verdict } = database.prepare('pragma integrity_check(1)').get();
  database.close();
  parentPort.postMessage(verdict);`;

/** Throws unless an SQLite file is whole. It reads every page, so it does that off the thread that takes uploads. */
export async function checkIntegrity(file: string): Promise<void> {
  const verdicts = await once(new Worker(CHECK, { eval: true, workerData: file }), 'message');
  if (verdicts[0] !== 'ok') throw new Error('It is damaged.');
}
