// `npm run sample` stores a morning's data in today's formats, for every later release to open.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { STORE_VERSION } from '@harvest/field/testing';
import { DATABASE_VERSION } from '@harvest/server/testing';

import { SAMPLES, startPair } from './pair.ts';

const { phone, link, advance, pack, close } = await startPair();
await phone.signIn();
await phone.checkOut();
const [voided, moved] = [await phone.record('1', 10), await phone.record('2', 11)];
await phone.record('3', 12);
await phone.app.rollCall.markRestPresent();
await advance(40_000);

link.hasSignal = false;
await phone.record('4', 13);
await phone.app.rollCall.markRain('11:00');
await phone.app.ownBags.voidBag(voided);
await phone.app.ownBags.move(moved, phone.app.ownBags.all.value[0].bag.workerId);

const file = new URL(`phone-${STORE_VERSION}-server-${DATABASE_VERSION}.json.gz`, SAMPLES);
writeFileSync(file, gzipSync(JSON.stringify(await pack())), { flag: 'wx' });
await close();
