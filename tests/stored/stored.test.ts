import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { STORE_VERSION } from '@harvest/field/testing';
import { DATABASE_VERSION } from '@harvest/server/testing';
import { expect, onTestFinished, test } from 'vitest';

import { SAMPLES, startPair } from './pair.ts';

const NAMES = readdirSync(SAMPLES);

test("today's formats have a sample, which `npm run sample` makes", () => {
  expect(NAMES).toContain(`phone-${STORE_VERSION}-server-${DATABASE_VERSION}.json.gz`);
});

test.each(NAMES)(
  '%s opens with no signal, and its waiting bags and roll call reach the server',
  async (name) => {
    const { phone, server, link, advance, unpack, close } = await startPair();
    onTestFinished(close);
    const countedOnServer = () =>
      server.context.db
        .selectFrom('bags')
        .innerJoin('workers', 'workers.id', 'workerId')
        .where('deleted', '=', 0)
        .select(['workerNumber', 'weightGrams'])
        .orderBy('weightGrams')
        .execute()
        .then((rows) =>
          rows.map(({ workerNumber, weightGrams }) => `${workerNumber} ${weightGrams}`),
        );

    const schema = () =>
      server.context.db.selectFrom('sqlite_schema').select('sql').orderBy('name').execute();
    const newSchema = await schema();

    link.hasSignal = false;
    await unpack(JSON.parse(gunzipSync(readFileSync(new URL(name, SAMPLES)))));
    expect(await schema()).toEqual(newSchema);
    await phone.signIn();
    expect(phone.app.queue.count.value).toBe(4);
    expect(phone.app.rollCall.view.value).toMatchObject({ present: 6, rainTime: '11:00' });
    expect(await countedOnServer()).toEqual(['0001 10000', '0002 11000', '0003 12000']);

    link.hasSignal = true;
    await advance(60_000);
    expect(await countedOnServer()).toEqual(['0004 11000', '0003 12000', '0004 13000']);
    expect(await server.context.db.selectFrom('marks').select('id').execute()).toHaveLength(7);
    expect(await phone.app.handIn.confirm()).toMatchObject({ ok: true });
  },
);
