import type { CompiledQuery } from 'kysely';

import type { DayChange, DayDetails, DayRecords } from '../day/records.ts';
import { createTurns, type InTurn } from '../in-turn.ts';
import { createStatements } from './statements.ts';
import { bagOfRow, markOfRow, type Database } from './tables.ts';

/** Enough of a settled day to ask the server about it without loading its bags. */
export interface SettledDay {
  instructionId: string;
  cursor: string | null;
  detailsVersion: string | null;
  syncedAtMs: number | null;
  /** Of its last hand-in. Null for an instruction that was only viewed. */
  handedInAtMs: number | null;
}

/** One user's records of one server, on disk. */
export interface Store {
  /** The one queue for writes, and for reads that take more than a statement. */
  inTurn: InTurn;
  /** All or nothing, and on disk when it resolves. */
  write: (instructionId: string, change: DayChange) => Promise<void>;
  readDay: (instructionId: string) => Promise<DayRecords | null>;
  readUnsettledIds: () => Promise<string[]>;
  readSettledDays: () => Promise<SettledDay[]>;
  /** Does nothing unless the day is settled, which means that the server holds all its bags. */
  removeSettledDay: (instructionId: string) => Promise<void>;
  readActiveId: () => Promise<string | null>;
  writeActiveId: (instructionId: string) => Promise<void>;
  close: () => Promise<void>;
}

const DAY_TABLES = ['bags', 'bins', 'marks', 'checkouts', 'details', 'days'] as const;

async function commit(database: Database, statements: CompiledQuery[]): Promise<void> {
  const runAll = async (on: Database): Promise<void> => {
    for (const statement of statements) await on.executeQuery(statement);
  };
  // One statement is a transaction by itself, which spares a save two trips to SQLite.
  await (statements.length > 1 ? database.transaction().execute(runAll) : runAll(database));
}

async function readDay(database: Database, id: string): Promise<DayRecords | null> {
  const day = await database
    .selectFrom('days')
    .innerJoin('details', 'details.instructionId', 'days.instructionId')
    .where('days.instructionId', '=', id)
    .selectAll('days')
    .select('json')
    .executeTakeFirst();
  if (day === undefined) return null;
  const { json, settled, ...state } = day;
  const [checkouts, bins, bags, marks] = await Promise.all([
    database.selectFrom('checkouts').where('instructionId', '=', id).selectAll().execute(),
    database.selectFrom('bins').where('instructionId', '=', id).selectAll().execute(),
    database.selectFrom('bags').where('instructionId', '=', id).selectAll().execute(),
    database.selectFrom('marks').where('instructionId', '=', id).selectAll().execute(),
  ]);
  return {
    state: { ...state, settled: settled === 1 },
    details: JSON.parse(json) as DayDetails,
    checkouts,
    bins,
    bags: bags.map(bagOfRow),
    marks: marks.map(markOfRow),
  };
}

function readSettledDays(database: Database): Promise<SettledDay[]> {
  return database
    .selectFrom('days')
    .leftJoin('checkouts', 'checkouts.instructionId', 'days.instructionId')
    .where('settled', '=', 1)
    .groupBy('days.instructionId')
    .select(['days.instructionId', 'cursor', 'detailsVersion', 'syncedAtMs'])
    .select(({ fn }) => fn.max('handedInAtMs').as('handedInAtMs'))
    .orderBy('handedInAtMs', 'desc')
    .execute();
}

function removeSettledDay(database: Database, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const day = await transaction
      .selectFrom('days')
      .where('instructionId', '=', id)
      .select('settled')
      .executeTakeFirst();
    if (day?.settled !== 1) return;
    for (const table of DAY_TABLES) {
      await transaction.deleteFrom(table).where('instructionId', '=', id).execute();
    }
  });
}

/** The store in an open, migrated database. */
export function createStore(database: Database): Store {
  const inTurn = createTurns();
  const statementsOf = createStatements(database);
  return {
    inTurn,
    write: (id, change) => commit(database, statementsOf(id, change)),
    readDay: (id) => readDay(database, id),
    readSettledDays: () => readSettledDays(database),
    removeSettledDay: (id) => removeSettledDay(database, id),
    async readUnsettledIds() {
      const days = database.selectFrom('days').where('settled', '=', 0).select('instructionId');
      return (await days.execute()).map((day) => day.instructionId);
    },
    async readActiveId() {
      const setting = database.selectFrom('settings').where('name', '=', 'activeInstructionId');
      return (await setting.select('value').executeTakeFirst())?.value ?? null;
    },
    async writeActiveId(value) {
      await database
        .replaceInto('settings')
        .values({ name: 'activeInstructionId', value })
        .execute();
    },
    close: () => inTurn(() => database.destroy()),
  };
}
