import { sql } from 'kysely';

import type { Database } from './tables.ts';

/**
 * The statements that lead from each format version to the next. One that has been released never
 * changes. The version is SQLite's `user_version`, which commits together with them.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table days (
      instructionId text primary key,
      cursor text,
      detailsVersion text,
      syncedAtMs integer,
      currentBinId text,
      otherDateAgreedOn text,
      settled integer not null
    )`,
    `create table details (instructionId text primary key, json text not null)`,
    `create table checkouts (
      id text primary key,
      instructionId text not null,
      binLetter text not null,
      receipt text not null,
      handedInAtMs integer
    )`,
    `create table bins (
      instructionId text not null,
      id text not null,
      binNumber text not null,
      capacityGrams integer not null,
      status text not null,
      openedAtMs integer not null,
      closedAtMs integer,
      checkoutId text,
      confirmed text,
      inFeed text,
      primary key (instructionId, id)
    ) without rowid`,
    // With no rowid and no other index, saving a bag writes to one tree.
    `create table bags (
      instructionId text not null,
      id text not null,
      checkoutId text,
      workerId text not null,
      binId text not null,
      weightGrams integer not null,
      tareGrams integer not null,
      scaleName text,
      source text not null,
      identifiedBy text not null,
      recordedAtMs integer not null,
      lat real,
      lon real,
      accuracyM real,
      replaces text,
      status text,
      reason text,
      deleted integer not null,
      voiding text not null,
      inFeed text not null,
      refusal text,
      leftWithOffice integer not null,
      savedToFile integer not null,
      primary key (instructionId, id)
    ) without rowid`,
    `create table marks (
      instructionId text not null,
      id text not null,
      checkoutId text,
      workerId text,
      present integer not null,
      startTime text,
      endTime text,
      markedAtMs integer not null,
      status text,
      refusal text,
      inFeed integer not null,
      savedToFile integer not null,
      primary key (instructionId, id)
    ) without rowid`,
    `create table settings (name text primary key, value text not null)`,
  ],
];

export const STORE_VERSION = MIGRATIONS.length;

/** The format version of an open store. A new file has 0. */
export async function readVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

/** Brings an older store up to date, all or nothing. */
export async function migrate(database: Database, fromVersion: number): Promise<void> {
  if (fromVersion === STORE_VERSION) return;
  await database.transaction().execute(async (transaction) => {
    for (const statement of MIGRATIONS.slice(fromVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(STORE_VERSION)}`.execute(transaction);
  });
}
