import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { describe, expect, test } from 'vitest';

import { createWorld, typeBags } from './world.ts';

const DAY_MS = 86_400_000;

function storedBags(phone) {
  const database = new DatabaseSync(
    join(
      phone.folder,
      readdirSync(phone.folder).find((name) => name.endsWith('.db')),
    ),
  );
  const { count } = database.prepare('select count(*) as count from bags').get();
  database.close();
  return count;
}

describe('hand-in', () => {
  test('is provisional while a colleague is out, and tells the last supervisor so', async () => {
    const world = await createWorld();
    const [first, second] = [await world.phoneAtScale(), await world.phoneAtScale('supervisor2')];
    await first.record('1', 12.4);
    await second.record('1', 10);
    await first.app.handIn.confirm();
    expect(first.app.handIn.view.value).toMatchObject({
      provisional: true,
      stillOut: ['Nandi Sithole'],
    });
    second.app.handIn.begin();
    await world.advance(0);
    expect(second.app.handIn.view.value).toMatchObject({
      progress: { stage: 'ready' },
      provisional: false,
      stillOut: [],
      totals: { kg: 22.4 },
    });
  });

  test('whose reply is lost is learnt of, so that no more bags are recorded into it', async () => {
    const world = await createWorld();
    const phone = await world.phoneAtScale();
    phone.link.carry = async (request) => {
      const reply = await request.deliver();
      if (request.path.endsWith('/hand-in')) throw new TypeError('Network request failed');
      return reply;
    };
    expect((await phone.app.handIn.confirm()).code).toBe('no_connection');
    await world.advance(0);
    expect(phone.app.recording.blocker.value).toBe('no_checkout');
  });

  test('is not undone by a check-out request that arrives after it', async () => {
    const world = await createWorld();
    await world.phoneAtScale('supervisor2');
    const phone = await world.phoneAtScale();
    await phone.app.handIn.confirm();
    await phone.link.requests.find(({ path }) => path === '/checkouts').deliver();
    expect((await world.serverView(phone, '')).checkouts).toHaveLength(2);
    await phone.checkOut();
    expect(phone.app.bins.nextNumber.value).toBe('C1');
  });

  test('works for a phone that has lost its store, which adopts its bags from the server', async () => {
    const world = await createWorld();
    const phone = await world.phoneAtScale();
    await typeBags(phone, 3);
    await world.advance(11_000);
    await phone.device.close();
    for (const name of readdirSync(phone.folder)) rmSync(join(phone.folder, name));
    await phone.launch();
    await phone.signIn();
    await phone.checkOut();
    await typeBags(phone, 1);
    expect((await phone.app.handIn.confirm()).ok).toBe(true);
    expect(phone.app.handIn.view.value).toMatchObject({ ownBagCount: 4, provisional: false });
  });

  test('still works after the office has closed the check-out, and then proves it', async () => {
    const world = await createWorld();
    const phone = await world.phoneAtScale();
    const [{ id }] = (await world.serverView(phone, '')).checkouts;
    await (
      await world.rig.office()
    ).post(`/checkouts/${id}/close`, { reason: 'Thought it was lost' });
    await world.advance(30_000);
    expect(phone.app.instructions.active.value.holding).toBe('closed_by_office');
    await phone.record('1', 12.4);
    await world.advance(11_000);
    await phone.app.queue.leaveWithOffice();
    expect((await phone.app.handIn.confirm()).ok).toBe(true);
    expect((await world.serverView(phone, '')).checkouts).toMatchObject([{ unverified: false }]);
  });
});

describe('after the server is restored', () => {
  test.each(['the check-out', 'the bags', 'the void and the correction', 'the hand-in'])(
    'to before %s, the phones bring everything back by themselves',
    async (moment) => {
      const world = await createWorld();
      const phones = [await world.newPhone(), await world.newPhone('supervisor2')];
      const [phone, other] = phones;
      let restore;
      const before = async (step) =>
        (restore = step === moment ? await world.rig.server.backUp() : restore);
      for (const each of phones) await each.signIn();
      await before('the check-out');
      for (const each of phones) await each.checkOut();
      await before('the bags');
      const [voided, moved] = [await phone.record('1', 5), await phone.record('2', 12.4)];
      await other.record('3', 10);
      await phone.app.bins.change();
      await world.advance(40_000);
      await before('the void and the correction');
      await phone.app.ownBags.voidBag(voided);
      await phone.app.ownBags.move(
        moved,
        phone.app.instructions.active.value.roster.find('number', '3').id,
      );
      await world.advance(40_000);
      await before('the hand-in');
      for (const each of phones) await each.app.handIn.confirm();
      await world.advance(40_000);
      const expected = await world.serverView(phone);
      expect(expected.totals).toEqual({ bags: 2, kg: 22.4, bins: 2, workers: 1 });

      await restore();
      await world.advance(60_000);
      const { instruction, bins } = await world.serverView(phone, '');
      expect(await world.serverView(phone)).toEqual(expected);
      expect([
        instruction.status,
        bins.map((bin) => `${bin.binNumber} ${bin.status}`).sort(),
      ]).toEqual(['handed_in', ['A1 full', 'A2 filling', 'B1 filling']]);
      for (const each of phones)
        expect([each.app.queue.count.value, each.app.handIn.view.value.totals]).toEqual([
          0,
          expected.totals,
        ]);
    },
  );

  test('to before the instruction was made, it comes back with its bags held for the office', async () => {
    const world = await createWorld();
    const phone = await world.newPhone();
    await phone.signIn();
    const restore = await world.rig.server.backUp();
    const office = await world.rig.office();
    await office.post('/instructions/copy', { from: '2027-01-06', to: '2027-01-09' });
    await phone.app.list.showDate('2027-01-09');
    await phone.checkOut();
    await phone.record('1', 12.4);
    await phone.app.handIn.confirm();
    await restore();
    await world.advance(60_000);
    expect((await world.serverView(phone, '')).instruction).toMatchObject({
      recovered: true,
      status: 'handed_in',
    });
    expect((await world.serverView(phone, '/bags')).bags).toMatchObject([
      { weightKg: 12.4, status: 'held', reason: 'instruction_recovered' },
    ]);
  });

  test('a day that was handed in is checked at launch for 30 days of the server, and only then let go', async () => {
    const world = await createWorld();
    const phone = await world.phoneAtScale();
    const instructionId = phone.app.instructions.active.value.instruction.id;
    const restore = await world.rig.server.backUp();
    await typeBags(phone, 2);
    await phone.app.handIn.confirm();
    await world.advance(1000);
    await phone.checkOut(1);
    const launchAfter = async (days) => {
      phone.hardware.boot();
      phone.scale.setOn(false);
      await world.advance(days * DAY_MS);
      await phone.launch();
      await world.advance(1000);
      const summary = await (
        await world.rig.signIn('manager')
      ).get(`/instructions/${instructionId}/summary`);
      return [storedBags(phone), summary.body.totals.bags];
    };
    phone.hardware.epochMs += 400 * DAY_MS;
    expect(await launchAfter(29)).toEqual([2, 2]);
    await restore();
    expect(await launchAfter(2)).toEqual([2, 2]);
    expect(await launchAfter(31)).toEqual([0, 2]);
  });
});
