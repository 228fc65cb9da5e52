import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { NOW_MS, refusal, startRig, TODAY } from './rig.ts';

const PERIOD = `from=${TODAY}&to=${TODAY}`;
const reason = 'Checked with the supervisor';
const at = (minutes) => new Date(NOW_MS + minutes * 60_000).toISOString();

async function inTheOffice(login) {
  const rig = await startRig();
  const [office, phone] = [await rig.office(), await rig.phone(login)];
  const matters = async () => (await office.read('/review')).matters;
  const decide = (chosen, accept) =>
    office.post('/review', { matterIds: chosen.map(({ matterId }) => matterId), accept, reason });
  return { rig, office, phone, matters, decide, url: `/instructions/${phone.instruction.id}` };
}

describe('watching', () => {
  test("Today has each instruction's pace and phones, the curve against the target, and the places", async () => {
    const { office, phone } = await inTheOffice();
    await phone.upload([
      phone.bag({ weightKg: 40, recordedAt: at(-100) }),
      phone.bag({ weightKg: 20, recordedAt: at(500) }),
      phone.bag({ deleted: true }),
    ]);
    const { instructions, curve, places } = await office.read(`/today?date=${TODAY}`);
    expect(instructions[0]).toMatchObject({
      workers: 6,
      picked: { bags: 2, kg: 60 },
      targetKg: 2400,
      checkouts: [{ lastHeardAt: at(0) }],
    });
    expect(instructions[0].expectedKg).toBeCloseTo((2400 * 2) / 9);
    const picked = (time) => curve.find((point) => point.time === time).pickedKg;
    expect(['07:00', '07:15', '07:30', '09:00', '09:15'].map(picked)).toEqual([0, 0, 40, 60, null]);
    expect(curve.at(-1)).toEqual({
      atMs: Date.parse('2027-01-06T14:00:00Z'),
      time: '16:00',
      pickedKg: null,
      targetKg: 6 * (400 + 450 + 320),
    });
    expect(places).toEqual([
      { instructionId: phone.instruction.id, lat: -33.93, lon: 18.86, bags: 2 },
    ]);
  });

  test('a report sums alike by worker, team, block and day, and is complete only once every phone has handed in', async () => {
    const { rig, office, phone } = await inTheOffice();
    const other = await rig.phone('supervisor2', { index: 1 });
    const bags = [
      phone.bag({ weightKg: 49 }),
      phone.bag({ weightKg: 15, workerId: phone.pickers[3].id }),
    ];
    const theirs = [other.bag({ weightKg: 8.1, workerId: phone.pickers[0].id })];
    await phone.upload(bags);
    await other.upload(theirs);
    await phone.handIn(bags);
    const report = (by) => office.read(`/report?${PERIOD}&by=${by}`);
    const sums = async (by) =>
      (await report(by)).rows.map(({ label, days, kg, tonsPerHectare }) => [
        label,
        days,
        kg,
        tonsPerHectare,
      ]);
    expect(await sums('worker')).toEqual([
      [phone.pickers[0].name, 1, 57.1, null],
      [phone.pickers[3].name, 1, 15, null],
    ]);
    expect(await sums('team')).toEqual([
      ['', 1, 8.1, null],
      ['North team', 1, 49, null],
      ['South team', 1, 15, null],
    ]);
    expect(await sums('block')).toEqual([
      ['Block 7', 1, 64, 0.01],
      ['Block 9', 1, 8.1, 0],
    ]);
    expect(await report('day')).toMatchObject({
      total: { bags: 3, kg: 72.1 },
      outstanding: { phones: [{ supervisorName: 'Nandi Sithole', blockName: 'Block 9' }] },
    });
    await other.handIn(theirs);
    expect((await report('day')).outstanding).toEqual({ phones: [], heldBags: 0 });
  });

  test('in exports numbers are numbers, worker numbers keep their zeros, and a name like a formula stays text', async () => {
    const { office, phone } = await inTheOffice();
    const { id, workerNumber, teamId } = phone.pickers[0];
    await office.put(`/workers/${id}`, {
      workerNumber,
      teamId,
      active: true,
      name: '=SUM(1;2), "Zoë"',
    });
    const bag = phone.bag();
    await phone.upload([bag]);
    const exported = async (by, format) =>
      (await office.get(`/export?${PERIOD}&by=${by}&format=${format}&locale=en`)).reply;

    const comma = await exported('worker', 'comma');
    expect(comma.body).toBe(
      `\ufeffWorker number,Name,Days,Bags,kg\r\n0001,"'=SUM(1;2), ""Zoë""",1,1,12.4\r\n`,
    );
    expect(comma.headers['content-disposition']).toContain('incomplete.csv');
    const [, row] = Papa.parse((await exported('bag', 'semicolon')).body, { delimiter: ';' }).data;
    expect(row.slice(2)).toEqual([
      TODAY,
      `${TODAY} 09:00:00`,
      'Block 7',
      'A1',
      '12,4',
      '0',
      'counted',
      'scale',
      'Petro Jacobs',
      '-33,93',
      '18,86',
      bag.id,
    ]);

    const [{ data }, notes] = await readWorkbook((await exported('bag', 'xlsx')).rawPayload);
    expect(data[1].slice(0, 7)).toEqual([
      '0001',
      '=SUM(1;2), "Zoë"',
      new Date(TODAY),
      new Date(`${TODAY}T09:00:00Z`),
      'Block 7',
      'A1',
      12.4,
    ]);
    expect(notes.data.flat()).toContain(`Not handed in: Petro Jacobs, Block 7, ${TODAY}`);
  });

  test('a bin is found by its number in any form, and has a ticket', async () => {
    const { office, phone, url } = await inTheOffice();
    await phone.upload([phone.bag()], [{ ...phone.bin, binNumber: '00k/17' }]);
    expect(await office.read('/bins?date=2020-01-01&number=K%2F17')).toMatchObject([
      { date: TODAY, blockName: 'Block 7', kg: 12.4 },
    ]);
    const { reply } = await office.get(`${url}/bins/${phone.bin.id}/ticket?locale=af`);
    expect([reply.body.slice(0, 5), reply.headers['content-disposition']]).toEqual([
      '%PDF-',
      `attachment; filename="bin-00k_17-${TODAY}.pdf"`,
    ]);
  });
});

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
