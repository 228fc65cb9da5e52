import { expect, test } from '@jest/globals';

import { phone } from '../../../testing/phone.ts';
import { MAX_KEPT_STATEMENTS } from './connection.ts';
import { createDatabases } from './databases';
import { preferences, secrets } from './text-stores';

const INSERT = 'insert into bags values (?, ?)';

async function openBags() {
  const connection = await createDatabases().open('bags.db');
  await connection.query(
    'create table if not exists bags (id text primary key, grams integer)',
    [],
  );
  return connection;
}

test('rows are there after the file is opened again', async () => {
  const first = await openBags();
  await first.query(INSERT, ['a', 12_400]);
  await first.query(INSERT, ['b', null]);
  await first.close();
  expect(phone.disk.statements).toBe(0);
  const rows = await (await openBags()).query('select * from bags', []);
  expect(rows).toEqual([
    { id: 'a', grams: 12_400 },
    { id: 'b', grams: null },
  ]);
});

test('a repeated insert is one trip to the native side', async () => {
  const connection = await openBags();
  await connection.query(INSERT, ['a', 1]);
  phone.disk.trips = 0;
  expect(await connection.query(INSERT, ['b', 2])).toEqual([]);
  expect(phone.disk.trips).toBe(1);
});

test('a write to a full disk rejects, and the same statement works afterwards', async () => {
  const connection = await openBags();
  phone.disk.isFull = true;
  await expect(connection.query(INSERT, ['a', 1])).rejects.toThrow('disk is full');
  phone.disk.isFull = false;
  await connection.query(INSERT, ['b', 2]);
  expect(await connection.query('select id from bags', [])).toEqual([{ id: 'b' }]);
});

test('prepared statements do not pile up', async () => {
  const connection = await openBags();
  for (let n = 0; n < 200; n += 1)
    expect(await connection.query(`select ${n} n`, [])).toEqual([{ n }]);
  expect(phone.disk.statements).toBe(MAX_KEPT_STATEMENTS);
});

test.each([
  ['preferences', preferences],
  ['secrets', secrets],
])('%s keep, replace and forget a text', async (_, store) => {
  expect(await store.get('key')).toBeNull();
  await store.set('key', 'one');
  await store.set('key', 'twee ë');
  expect(await store.get('key')).toBe('twee ë');
  await store.remove('key');
  expect(await store.get('key')).toBeNull();
});

test('a secret can be read while the phone is locked, for the background upload', async () => {
  await secrets.set('account', 'token');
  phone.keychain.isPhoneLocked = true;
  expect(await secrets.get('account')).toBe('token');
});
