import { chunks } from '@harvest/domain';
import { CompiledQuery, type Compilable } from 'kysely';

import type { DayChange } from '../day/records.ts';
import { rowOfBag, rowOfMark, type Database, type Tables } from './tables.ts';

/** Keeps a statement far below SQLite's limit on parameters. */
const ROWS_PER_STATEMENT = 200;

/** Turns a change to one instruction into the statements that make it. */
export type Statements = (instructionId: string, change: DayChange) => CompiledQuery[];

/** Building a query costs as much as SQLite takes to run it, so a save reuses the first one. */
function oneBagWriter(database: Database): (row: Tables['bags']) => CompiledQuery {
  let built: { sql: string; columns: (keyof Tables['bags'])[] } | null = null;
  return (row) => {
    built ??= {
      sql: database.replaceInto('bags').values(row).compile().sql,
      columns: Object.keys(row) as (keyof Tables['bags'])[],
    };
    return CompiledQuery.raw(
      built.sql,
      built.columns.map((column) => row[column]),
    );
  };
}

/** The statement maker of one store. */
export function createStatements(database: Database): Statements {
  const writeOneBag = oneBagWriter(database);
  const each = <Item>(items: Item[] = [], build: (some: Item[]) => Compilable): CompiledQuery[] =>
    items.length === 0
      ? []
      : chunks(items, ROWS_PER_STATEMENT).map((some) => build(some).compile());

  return (instructionId, { state, details, ...change }) => {
    const remove = (table: 'bags' | 'bins' | 'marks') => (ids: string[]) =>
      database.deleteFrom(table).where('instructionId', '=', instructionId).where('id', 'in', ids);
    const bagRows = change.bags?.map(rowOfBag);
    return [
      ...each(state && [{ ...state, settled: Number(state.settled) }], (rows) =>
        database.replaceInto('days').values(rows),
      ),
      ...each(details && [{ instructionId, json: JSON.stringify(details) }], (rows) =>
        database.replaceInto('details').values(rows),
      ),
      ...each(change.removedBagIds, remove('bags')),
      ...each(change.removedBinIds, remove('bins')),
      ...each(change.removedMarkIds, remove('marks')),
      ...each(change.marks?.map(rowOfMark), (rows) => database.replaceInto('marks').values(rows)),
      ...each(change.checkouts, (rows) => database.replaceInto('checkouts').values(rows)),
      ...each(change.bins, (rows) => database.replaceInto('bins').values(rows)),
      ...(bagRows?.length === 1
        ? bagRows.map(writeOneBag)
        : each(bagRows, (rows) => database.replaceInto('bags').values(rows))),
    ];
  };
}
