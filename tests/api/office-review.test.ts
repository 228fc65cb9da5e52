import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { at, inTheOffice, PERIOD, reason } from './in-the-office.ts';
import { refusal, TODAY } from './rig.ts';

describe('a bag that was corrected more than once', () => {
  async function movedTwice(login, secondFields) {
    const scene = await inTheOffice(login);
    const { bag } = scene.phone;
    const first = bag({ weightKg: 1 });
    const second = bag({ weightKg: 2, replaces: first.id, ...secondFields });
    return { ...scene, first, second, third: bag({ weightKg: 4, replaces: second.id }) };
  }

  test.each([[[2]], [[1, 2]], [[2, 1]]])('counts once when %j are accepted', async (places) => {
    const { phone, matters, decide, first, second, third } = await movedTwice('supervisor2');
    const bags = [first, second, third];
    await phone.upload(bags);
    for (const place of places)
      await decide(
        (await matters()).filter(({ id }) => id === bags[place].id),
        true,
      );
    expect([(await phone.totals()).kg, await matters()]).toEqual([4, []]);
  });

  test('counts once when all are accepted together, and Review names the bag that goes', async () => {
    const { phone, office, matters, decide, first, second, third } =
      await movedTwice('supervisor2');
    await phone.upload([first, third, second]);
    expect((await matters()).map(({ voids }) => voids.id)).toEqual([first.id, first.id]);
    expect((await decide(await matters(), true)).status).toBe(204);
    expect((await phone.totals()).kg).toBe(4);
    expect((await office.read('/audit?page=1')).entries.map(({ action }) => action)).toContain(
      'void',
    );
  });

  test.each(['012', '021', '102', '120', '201', '210'])(
    'counts once with a held correction in the middle, arriving in the order %s',
    async (order) => {
      const { phone, first, second, third } = await movedTwice('supervisor', {
        workerId: 'nobody',
      });
      for (const place of order) await phone.upload([[first, second, third][place]]);
      expect((await phone.totals()).kg).toBe(4);
    },
  );

  test('stops counting when the void of its held correction is accepted', async () => {
    const { phone, matters, decide, first, second } = await movedTwice('supervisor2');
    await phone.upload([first, { ...second, deleted: true }]);
    await decide(await matters(), true);
    expect((await phone.totals()).kg).toBe(0);
  });

  test("after the office has moved it, the phone's correction is not offered, and its void is", async () => {
    const { phone, office, matters, first, second } = await movedTwice('supervisor2');
    await phone.upload([first]);
    await office.post(`/bags/${first.id}/reassign`, { workerId: phone.pickers[1].id, reason });
    await phone.upload([second, { ...first, deleted: true }]);
    expect((await matters()).map(({ kind, canAccept }) => [kind, canAccept]).sort()).toEqual([
      ['held', false],
      ['void', true],
    ]);
  });
});

describe('guards', () => {
  test('a slip of the decimal point cannot be accepted, and a waiting conflict leaves a report incomplete', async () => {
    const { phone, office, matters, decide } = await inTheOffice();
    const bag = phone.bag();
    await phone.upload([bag, phone.bag({ weightKg: 1240 })]);
    expect((await decide(await matters(), true)).status).toBe(409);
    await decide(await matters(), false);
    await phone.upload([{ ...bag, weightKg: 20 }]);
    expect((await office.read(`/report?${PERIOD}&by=day`)).outstanding.heldBags).toBe(1);
  });

  test('a sheet of paper that was changed after a lost reply is refused, and a returning phone is pointed out', async () => {
    const { rig, phone, office, url } = await inTheOffice();
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    const enter = async (...weights) => {
      const bags = weights.map((weightKg, place) => ({
        id: ids[place],
        workerId: phone.pickers[0].id,
        weightKg,
      }));
      return (await office.post(`${url}/paper`, { bags, binNumber: 'P1', reason })).status;
    };
    await phone.upload([phone.bag({ weightKg: 1 })]);
    rig.clock.nowMs += 60_000;
    const tries = [[12, 13], [12, 13], [20, 12, 13], [12], [12, 14]];
    const answers = [];
    for (const weights of tries) answers.push(await enter(...weights));
    expect([answers, (await phone.totals()).kg]).toEqual([[204, 204, 409, 409, 409], 26]);
    const late = phone.bag();
    await phone.upload([late, phone.bag({ workerId: phone.pickers[1].id })]);
    expect((await office.read(`/oddness?date=${TODAY}`)).afterPaper).toMatchObject([
      { id: late.id },
    ]);
  });

  test("a team's bags leave and join the report by team as it leaves and joins the instruction", async () => {
    const { phone, office, url } = await inTheOffice();
    const [picker] = phone.pickers;
    await phone.upload([phone.bag()]);
    const [planned] = await office.read(`/instructions?date=${TODAY}`);
    const teamsInReport = async () =>
      (await office.read(`/report?${PERIOD}&by=team`)).rows.map(({ id }) => id);
    expect(await teamsInReport()).toEqual([picker.teamId]);
    await office.put(url, { ...planned, teamIds: [] });
    expect(await teamsInReport()).toEqual(['']);
    await office.put(url, { ...planned, teamIds: [picker.teamId] });
    expect(await teamsInReport()).toEqual([picker.teamId]);
  });

  test('a day that has been handed in is not edited until it is reopened', async () => {
    const { phone, office, url } = await inTheOffice();
    await phone.handIn([]);
    const [planned] = await office.read(`/instructions?date=${TODAY}`);
    const edit = () => office.put(url, { ...planned, teamIds: [] });
    expect(await edit()).toMatchObject(refusal(409, 'instruction_handed_in'));
    await office.post(`${url}/reopen`, { reason });
    expect((await edit()).status).toBe(204);
  });
});

describe('putting right', () => {
  test('held bags are accepted or dismissed together, once, and the phone hears of both', async () => {
    const { office, phone, matters, decide } = await inTheOffice('supervisor2');
    const bags = [
      phone.bag({ source: 'manual' }),
      phone.bag({ weightKg: 55 }),
      phone.bag({ workerId: 'nobody' }),
    ];
    await phone.upload(bags);
    const { cursor } = await phone.page();
    const waiting = await matters();
    const acceptable = waiting.filter(({ canAccept }) => canAccept);
    expect((await office.read('/who')).reviewCount).toBe(3);
    expect(await decide(waiting, true)).toMatchObject(refusal(409, 'already_decided'));
    expect(
      (await Promise.all([decide(acceptable, true), decide(acceptable, true)]))
        .map(({ status }) => status)
        .sort(),
    ).toEqual([204, 409]);
    await decide(await matters(), false);
    const feed = await phone.feed(cursor);
    expect(bags.map(({ id }) => feed.get(id).status)).toEqual(['counted', 'counted', 'dismissed']);
    expect([(await phone.totals()).kg, (await phone.handIn(bags)).status]).toEqual([67.4, 200]);
  });

  test('an accepted correction, void or conflict leaves exactly one bag counting', async () => {
    const { phone, matters, decide } = await inTheOffice('supervisor2');
    const [moved, voided, disputed] = [
      phone.bag({ weightKg: 1 }),
      phone.bag({ weightKg: 2 }),
      phone.bag({ weightKg: 4 }),
    ];
    const correction = phone.bag({ weightKg: 10, replaces: moved.id });
    await phone.upload([moved, voided, disputed]);
    await phone.upload([
      correction,
      { ...voided, deleted: true },
      { ...disputed, weightKg: 20 },
      { ...disputed, weightKg: 20 },
    ]);
    expect([(await matters()).map(({ kind }) => kind).sort(), (await phone.totals()).kg]).toEqual([
      ['conflict', 'held', 'void'],
      7,
    ]);
    await decide(await matters(), true);
    expect([await matters(), await phone.totals()]).toMatchObject([[], { bags: 2, kg: 30 }]);
    expect((await phone.handIn([moved, voided, disputed, correction])).status).toBe(200);
  });

  test('a conflict from another instruction moves the bag there, in both feeds and both totals', async () => {
    const { rig, phone, matters, decide } = await inTheOffice();
    const elsewhere = await rig.phone('supervisor2', { index: 1 });
    const bag = phone.bag({ weightKg: 10 });
    await phone.upload([bag]);
    await elsewhere.upload([elsewhere.bag({ id: bag.id, weightKg: 20 })]);
    const [here, there] = [await phone.page(), await elsewhere.page()];
    expect((await decide(await matters(), true)).status).toBe(204);
    expect([(await phone.totals()).kg, (await elsewhere.totals()).kg]).toEqual([0, 20]);
    expect((await phone.page(here.cursor)).bags).toMatchObject([{ id: bag.id, deleted: true }]);
    expect((await elsewhere.page(there.cursor)).bags).toMatchObject([{ replaces: bag.id }]);
  });

  test.each([
    ['two corrections', (bag, make) => [make({ replaces: bag.id }), make({ replaces: bag.id })]],
    ['two conflicts', (bag) => [20, 30].map((weightKg) => ({ ...bag, weightKg }))],
    [
      'a void and a conflict',
      (bag) => [
        { ...bag, deleted: true },
        { ...bag, weightKg: 20 },
      ],
    ],
  ])('%s of one bag, accepted together, are refused for that reason', async (_, othersOf) => {
    const { phone, matters, decide } = await inTheOffice('supervisor2');
    const bag = phone.bag({ weightKg: 10 });
    await phone.upload([bag]);
    await phone.upload(othersOf(bag, phone.bag));
    const waiting = await matters();
    expect(waiting.map(({ canAccept }) => canAccept)).toEqual([true, true]);
    expect(await decide(waiting, true)).toMatchObject(refusal(409, 'decisions_clash'));
    expect([(await phone.totals()).kg, await matters()]).toEqual([10, waiting]);
    expect((await decide(waiting.slice(0, 1), true)).status).toBe(204);
    expect(await decide(waiting.slice(1), true)).toMatchObject(refusal(409, 'already_decided'));
  });

  test('of two people who decide one conflict at once, one is told that it has been decided', async () => {
    const { phone, matters, decide } = await inTheOffice();
    const bag = phone.bag({ weightKg: 10 });
    await phone.upload([bag, { ...bag, weightKg: 20 }]);
    const waiting = await matters();
    const [accepted, dismissed] = await Promise.all([
      decide(waiting, true),
      decide(waiting, false),
    ]);
    expect([accepted.status, dismissed.status].sort()).toEqual([204, 409]);
    expect((await phone.totals()).kg).toBe(accepted.status === 204 ? 20 : 10);
  });

  test('the void of a conflicting bag reaches the office, and outlasts a late retry', async () => {
    const { phone, matters } = await inTheOffice();
    const bag = phone.bag();
    const other = { ...bag, weightKg: 20 };
    await phone.upload([bag, other, { ...other, deleted: true }, other]);
    expect(await matters()).toMatchObject([{ kg: 20, reason: 'voided_conflict' }]);
  });

  test('a void that the office has refused does not come back with the next retry', async () => {
    const { phone, matters, decide } = await inTheOffice('supervisor2');
    const bag = phone.bag({ deleted: true });
    await phone.upload([bag]);
    await decide(await matters(), false);
    await phone.upload([bag]);
    expect([await matters(), (await phone.totals()).bags]).toEqual([[], 1]);
  });

  test("paper bags count once, lie outside the phone's proof, and are warned of beside its late bags", async () => {
    const { office, phone, matters, url } = await inTheOffice();
    await office.post(`/checkouts/${phone.checkout.id}/close`, { reason });
    const paper = {
      reason,
      binNumber: 'P1',
      bags: [10, 11].map((weightKg) => ({
        id: randomUUID(),
        workerId: phone.pickers[0].id,
        weightKg,
      })),
    };
    await Promise.all([office.post(`${url}/paper`, paper), office.post(`${url}/paper`, paper)]);
    const late = [phone.bag(), phone.bag({ workerId: phone.pickers[1].id, recordedAt: at(1) })];
    await phone.upload(late);
    expect([(await matters()).map(({ paperKg }) => paperKg), await phone.totals()]).toEqual([
      [21, 0],
      { bags: 2, kg: 21, bins: 1, workers: 1 },
    ]);
    expect((await phone.details()).checkouts).toMatchObject([{ unverified: true }]);
    expect((await phone.handIn(late)).body.checkout.unverified).toBe(false);
  });

  test('each correction needs a reason, reaches the feed, and is in a trail that cannot be edited', async () => {
    const { rig, office, phone, url } = await inTheOffice();
    const [first, second] = phone.pickers;
    const bags = [phone.bag(), phone.bag({ weightKg: 10 })];
    await phone.upload(bags);
    await phone.handIn(bags);
    const { cursor } = await phone.page();
    expect(await office.post(`/bags/${bags[0].id}/void`, { reason: ' ' })).toMatchObject(
      refusal(400, 'invalid_request'),
    );
    for (const [path, more] of [
      [`/bags/${bags[0].id}/void`],
      [`/bags/${bags[1].id}/reassign`, { workerId: second.id }],
      [`${url}/reopen`],
    ]) {
      rig.clock.nowMs += 1000;
      expect((await office.post(path, { reason, ...more })).status).toBe(204);
      expect(await office.post(path, { reason, ...more })).toMatchObject(
        refusal(409, 'already_decided'),
      );
    }
    expect(
      [...(await phone.feed(cursor)).values()].filter(({ deleted }) => !deleted),
    ).toMatchObject([{ workerId: second.id, weightKg: 10, replaces: bags[1].id }]);
    expect((await rig.phone('supervisor2')).instruction.status).toBe('checked_out');
    expect((await office.read('/audit?page=1')).entries).toMatchObject([
      { action: 'reopen', userName: 'Annelie Fourie', reason },
      { action: 'reassign', subject: `${first.name} → ${second.name}`, bags: 1, kg: 10 },
      { action: 'void', subject: first.name, kg: 12.4 },
    ]);
    const { db } = rig.server.context;
    await expect(db.updateTable('audit').set({ reason: 'Other' }).execute()).rejects.toThrow(
      'cannot be edited',
    );
    await expect(db.deleteFrom('audit').execute()).rejects.toThrow('cannot be edited');
  });

  test('manual weights, one worker on two phones, a repeated bin number and a wrong clock deserve a look', async () => {
    const { rig, office, phone } = await inTheOffice();
    const [other, elsewhere] = [
      await rig.phone('supervisor2'),
      await rig.phone('supervisor2', { index: 1 }),
    ];
    const scanned = (each) => ({ ...each.bin, id: randomUUID(), binNumber: '600123' });
    await phone.upload(
      [phone.bag({ source: 'manual' }), phone.bag({ recordedAt: at(-0.1) })],
      [phone.bin, scanned(phone)],
    );
    await other.upload([other.bag({ recordedAt: at(0.3) }), other.bag({ recordedAt: at(2) })]);
    await elsewhere.upload(
      [elsewhere.bag({ recordedAt: '1970-01-01T00:05:00Z' })],
      [elsewhere.bin, scanned(elsewhere)],
    );
    expect(await office.read(`/oddness?date=${TODAY}`)).toMatchObject({
      manual: [{ source: 'manual' }],
      twoPhones: [
        [
          { supervisorName: 'Petro Jacobs' },
          { supervisorName: 'Nandi Sithole', recordedAt: at(0.3) },
        ],
      ],
      repeatedBins: [{ binNumber: '600123', count: 2 }],
      wrongClocks: [{ blockName: 'Block 9', bags: 1 }],
    });
  });
});
