import { randomUUID } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { refusal, startRig } from './rig.ts';

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));

describe('the upload', () => {
  test('gives one result for each bag, and keeps those that it will not count', async () => {
    const phone = await (await startRig()).phone('supervisor2');
    const inactive = phone.roster.find((worker) => !worker.active);
    const outsider = phone.roster.find((worker) => worker.teamId === null);
    const bags = [
      phone.bag({ weightKg: 50.004, supervisorId: 'somebody else' }),
      phone.bag({
        workerId: outsider.id,
        binId: randomUUID(),
        weightKg: 0.095,
        lat: null,
        lon: null,
        accuracyM: null,
      }),
      phone.bag({ source: 'manual' }),
      phone.bag({ workerId: 'nobody' }),
      phone.bag({ workerId: inactive.id }),
      phone.bag({ weightKg: -1e300 }),
    ];
    const results = await phone.results(bags);
    expect(results.map(({ id }) => id)).toEqual(bags.map(({ id }) => id));
    expect(results.map(({ status, reason }) => reason ?? status)).toEqual([
      'counted',
      'counted',
      'not_permitted',
      'unknown_worker',
      'worker_inactive',
      'weight_out_of_range',
    ]);
    expect(await phone.totals()).toEqual({ bags: 2, kg: 50.1, bins: 2, workers: 2 });
    const feed = await phone.feed();
    expect(feed.size).toBe(6);
    expect(feed.get(bags[0].id)).toMatchObject({
      ...bags[0],
      weightKg: 50,
      supervisorId: phone.session.user.id,
      deviceId: 'phone',
      instructionId: phone.instruction.id,
    });
  });

  test('sent again, in any letter case and ten times at once, changes nothing', async () => {
    const phone = await (await startRig()).phone();
    const bags = many(50, () => phone.bag({ weightKg: 15.2 }));
    await Promise.all(
      many(10, (turn) =>
        phone.upload(bags.map((bag) => ({ ...bag, id: turn % 2 ? bag.id.toUpperCase() : bag.id }))),
      ),
    );
    const { cursor } = await phone.page();
    await phone.upload(bags);
    expect(await phone.page(cursor)).toMatchObject({ bags: [], bins: [], cursor });
    expect((await phone.details()).bins).toMatchObject([{ filledKg: 760 }]);
  });

  test('of one id to two instructions at once makes one bag and one conflict', async () => {
    const rig = await startRig();
    const [first, second] = [await rig.phone(), await rig.phone('supervisor', { index: 1 })];
    for (const id of many(10, () => randomUUID())) {
      const results = await Promise.all(
        [first, second].map((phone) => phone.results([phone.bag({ id })])),
      );
      expect(results.map(([{ status, reason }]) => reason ?? status).sort()).toEqual([
        'conflict',
        'counted',
      ]);
    }
    expect((await first.totals()).bags + (await second.totals()).bags).toBe(10);
  });

  test("of another organisation's id or worker neither meets nor reveals it", async () => {
    const rig = await startRig();
    const [ours, theirs] = [await rig.phone(), await rig.phone('supervisor@neighbour.example')];
    const bag = ours.bag();
    await ours.upload([bag]);
    expect(
      await theirs.results([
        theirs.bag({ id: bag.id, deleted: true }),
        theirs.bag({ workerId: bag.workerId }),
      ]),
    ).toMatchObject([{ status: 'counted' }, { reason: 'unknown_worker' }]);
    expect((await ours.totals()).bags).toBe(1);
  });

  test('voids and corrections leave the totals and the bin right, and a late retry revives nothing', async () => {
    const phone = await (await startRig()).phone();
    const [voided, moved] = [phone.bag(), phone.bag({ weightKg: 10 })];
    await phone.upload([voided, moved]);
    await phone.upload([
      { ...voided, deleted: true },
      phone.bag({ weightKg: 10, workerId: phone.pickers[1].id, replaces: moved.id }),
    ]);
    expect(await phone.results([voided, moved])).toMatchObject([
      { deleted: true },
      { deleted: true },
    ]);
    expect(await phone.totals()).toEqual({ bags: 1, kg: 10, bins: 1, workers: 1 });
    expect((await phone.details()).bins).toMatchObject([{ filledKg: 10 }]);
  });

  test('a void without the permission leaves the bag live, and is kept as a wish', async () => {
    const phone = await (await startRig()).phone('supervisor2');
    const bag = phone.bag({ deleted: true });
    expect(await phone.results([bag])).toEqual([{ id: bag.id, status: 'counted', deleted: false }]);
    expect((await phone.feed()).get(bag.id)).toMatchObject({ deleted: false, voidRequested: true });
  });

  test('a full bin stays full, in whatever order its news comes, and two bins may share a number', async () => {
    const phone = await (await startRig()).phone();
    const full = { ...phone.bin, status: 'full', closedAt: '2027-01-06T08:00:00.000Z' };
    await phone.upload(
      [],
      [phone.bin, full, phone.bin, { ...phone.bin, id: randomUUID(), openedAt: full.closedAt }],
    );
    await phone.upload([phone.bag()], [phone.bin]);
    expect((await phone.details()).bins).toMatchObject([
      { ...full, filledKg: 12.4 },
      { binNumber: 'A1', status: 'filling', filledKg: 0 },
    ]);
  });

  test.each([
    ['51 bags', (phone) => many(51, () => phone.bag()), 'bags'],
    [
      'a weight that is text',
      (phone) => [phone.bag(), phone.bag({ weightKg: '12.4' })],
      'weightKg',
    ],
    ['an id that is no UUID', (phone) => [phone.bag({ id: '1' })], 'id'],
    [
      'a day that does not exist',
      (phone) => [phone.bag({ recordedAt: '2027-02-30T07:00:00Z' })],
      'recordedAt',
    ],
    [
      'a moment past the year 9999',
      (phone) => [phone.bag({ recordedAt: '9999-12-31T23:00:00-05:00' })],
      'recordedAt',
    ],
    ['a NUL', (phone) => [phone.bag({ workerId: 'a\0b' })], 'workerId'],
  ])('with %s is refused by name, and stores nothing', async (_name, bagsOf, field) => {
    const phone = await (await startRig()).phone();
    const reply = await phone.upload(bagsOf(phone));
    expect(reply).toMatchObject(refusal(400, 'invalid_request'));
    expect(reply.body.message).toContain(field);
    expect(await phone.page()).toMatchObject({ bags: [], bins: [] });
  });

  test('may be gzipped both ways, within a limit on its unpacked size', async () => {
    const rig = await startRig();
    const phone = await rig.phone();
    const headers = {
      ...phone.headers,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    };
    const put = (bytes, more) => rig.send('PUT', '/bags/batch', bytes, { ...headers, ...more });
    const packed = gzipSync(
      JSON.stringify({ checkoutId: phone.checkout.id, bags: many(50, () => phone.bag()) }),
    );
    const { reply } = await put(packed, { 'accept-encoding': 'gzip' });
    expect(JSON.parse(gunzipSync(reply.rawPayload)).results).toHaveLength(50);
    expect(await put(gzipSync(' '.repeat(50_000_000)))).toMatchObject(refusal(413, 'too_large'));
    expect(await put(packed.subarray(0, 100))).toMatchObject(refusal(400, 'invalid_request'));
    expect(await put(gzipSync('{"checkoutId":'))).toMatchObject(refusal(400, 'invalid_request'));
    expect(await put(packed, { 'content-encoding': 'br' })).toMatchObject(
      refusal(415, 'unsupported_media'),
    );
  });
});

describe('the feed', () => {
  test('comes in pages that a slow link can carry, and then brings only what has changed', async () => {
    const phone = await (await startRig()).phone();
    const bags = many(500, () => phone.bag());
    for (let from = 0; from < 500; from += 50) await phone.upload(bags.slice(from, from + 50));
    const pages = [await phone.page()];
    while (pages.at(-1).more) pages.push(await phone.page(pages.at(-1).cursor));
    expect(pages.flatMap((page) => page.bags.map(({ id }) => id)).sort()).toEqual(
      bags.map(({ id }) => id).sort(),
    );
    expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(
      (100_000 / 8) * 10,
    );
    await phone.upload([{ ...bags[0], deleted: true }]);
    expect(await phone.page(pages.at(-1).cursor)).toMatchObject({
      bags: [{ id: bags[0].id, deleted: true }],
      bins: [{ filledKg: 6187.6 }],
      more: false,
    });
  });

  test('skips no bag while sixteen phones upload', async () => {
    const rig = await startRig();
    const phones = await Promise.all(
      many(16, (index) => rig.phone('supervisor', { deviceId: `phone ${index}` })),
    );
    let isUploading = true;
    const uploads = Promise.all(
      phones.map(async (phone) => {
        for (let batch = 0; batch < 6; batch += 1) await phone.upload(many(5, () => phone.bag()));
      }),
    ).then(() => (isUploading = false));
    const seen = new Set();
    for (let page = { more: true }, isLast = false; !isLast || page.more;) {
      isLast = !isUploading;
      page = await phones[0].page(page.cursor);
      for (const { id } of page.bags) seen.add(id);
    }
    await uploads;
    expect([seen.size, (await phones[0].totals()).kg]).toEqual([480, 5952]);
  });

  test('answers reset to any cursor that it never gave for this instruction', async () => {
    const rig = await startRig();
    const [phone, other] = [await rig.phone(), await rig.phone('supervisor', { index: 1 })];
    const { cursor } = await phone.page();
    for (const strange of [
      (await other.page()).cursor,
      `${cursor}x`,
      `0${cursor}`,
      '99999999999999999999.a',
      '\0',
      'null',
    ]) {
      expect(await phone.page(strange)).toEqual({ reset: true });
    }
  });

  test('says when the details have changed, which a bag does not do', async () => {
    const rig = await startRig();
    const phone = await rig.phone();
    await phone.upload([phone.bag()]);
    expect((await phone.page()).detailsVersion).toBe(phone.detailsVersion);
    await rig.phone('supervisor2');
    expect((await phone.page()).detailsVersion).not.toBe(phone.detailsVersion);
  });
});

test('the brief feed has the same bags, without their place, origin and unchanged bins', async () => {
  const phone = await (await startRig()).phone();
  await phone.upload([phone.bag()]);
  const { cursor } = await phone.page();
  const { id, workerId, binId } = phone.bag();
  await phone.upload([phone.bag({ id })]);
  const { body } = await phone.get(
    `/instructions/${phone.instruction.id}/bags?brief=1&cursor=${cursor}`,
  );
  const facts = {
    weightKg: 12.4,
    source: 'scale',
    identifiedBy: 'tag',
    recordedAt: '2027-01-06T07:00:00.000Z',
  };
  expect([body.bins, body.bags]).toEqual([
    [],
    [
      {
        id,
        workerId,
        binId,
        ...facts,
        checkoutId: phone.checkout.id,
        status: 'counted',
        deleted: false,
      },
    ],
  ]);
});
