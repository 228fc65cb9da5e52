import { expect, test } from 'vitest';

import { proofOf, refusal, startRig, TODAY } from './rig.ts';

test("instructions are listed by date, and with none by the farm's own today", async () => {
  const rig = await startRig();
  rig.clock.nowMs = Date.parse('2027-01-06T22:30:00Z');
  const manager = await rig.signIn('manager');
  const datesOf = async (query) =>
    (await manager.get(`/instructions${query}`)).body.instructions.map(({ date }) => date);
  expect(await datesOf('')).toEqual(Array(3).fill('2027-01-07'));
  expect(await datesOf(`?date=${TODAY}`)).toEqual(Array(3).fill(TODAY));
  expect(await datesOf('?date=2020-02-29')).toEqual([]);
  expect(await manager.get('/instructions?date=2027-02-30')).toMatchObject(
    refusal(400, 'invalid_request'),
  );
});

test("a check-out brings the whole farm's roster, with this instruction's teams", async () => {
  const rig = await startRig();
  const { checkout, instruction, roster, teams, bins, session } = await rig.phone();
  expect(checkout).toMatchObject({
    supervisorId: session.user.id,
    deviceId: 'phone',
    checkedOutAt: '2027-01-06T07:00:00.000Z',
    handedInAt: null,
  });
  expect(instruction).toMatchObject({
    status: 'checked_out',
    supervisorIds: [session.user.id],
    targetKgPerWorker: 400,
    workdayStart: '07:00',
  });
  expect(teams.map((team) => team.name)).toEqual(['North team', 'South team']);
  expect([roster.length, roster.filter((worker) => worker.teamId === null).length, bins]).toEqual([
    19,
    12,
    [],
  ]);
});

test('asking again, even ten times at once, gives the same check-out, and another phone gets its own letter', async () => {
  const rig = await startRig();
  const user = await rig.signIn('supervisor');
  const [{ id }] = (await user.get('/instructions')).body.instructions;
  const checkOut = async (device) =>
    (await user.post('/checkouts', { instruction_id: id, device_id: device })).body.checkout;
  const same = await Promise.all(Array.from({ length: 10 }, () => checkOut('phone')));
  expect(new Set(same.map((checkout) => checkout.id)).size).toBe(1);
  expect([same[0].binLetter, (await checkOut("Zoë's phone ✓")).binLetter]).toEqual(['A', 'B']);
});

test('a known id returns its check-out after hand-in, while a new one is refused', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  const request = { instruction_id: phone.instruction.id, device_id: 'phone' };
  await phone.handIn([]);
  expect(
    (await phone.post('/checkouts', { ...request, id: phone.checkout.id })).body.checkout
      .handedInAt,
  ).not.toBeNull();
  expect(await phone.post('/checkouts', request)).toMatchObject(refusal(409, 'instruction_closed'));
  expect(
    await phone.post('/checkouts', { ...request, id: 'new', receipt: 'forged' }),
  ).toMatchObject(refusal(409, 'instruction_closed'));
  expect((await phone.details()).checkouts).toHaveLength(1);
});

test("a colleague's check-out is forbidden, and another organisation's is as unknown as any", async () => {
  const rig = await startRig();
  const { checkout, instruction, receipt } = await rig.phone();
  const calls = (user, checkoutId, instructionId) =>
    Promise.all([
      user.put('/bags/batch', { checkoutId, bags: [] }),
      user.post(`/checkouts/${checkoutId}/hand-in`, proofOf([])),
      user.post('/checkouts', {
        id: checkoutId,
        instruction_id: instructionId,
        device_id: 'phone',
        receipt,
      }),
      ...['', '/bags', '/summary'].map((path) => user.get(`/instructions/${instructionId}${path}`)),
    ]).then((replies) => replies.map(({ status, body }) => [status, body.code]));
  const neighbour = await rig.signIn('supervisor@neighbour.example');
  expect(await calls(neighbour, checkout.id, instruction.id)).toEqual(
    Array(6).fill([404, 'not_found']),
  );
  expect(await calls(neighbour, 'unknown', 'unknown')).toEqual(Array(6).fill([404, 'not_found']));
  for (const login of ['supervisor2', 'manager']) {
    expect(await calls(await rig.signIn(login), checkout.id, instruction.id)).toEqual([
      ...Array(3).fill([403, 'forbidden']),
      ...Array(3).fill([200, undefined]),
    ]);
  }
});

test('hand-in needs the proof of every id that was sent, and the last one closes the day', async () => {
  const rig = await startRig();
  const [first, second] = [await rig.phone(), await rig.phone('supervisor2')];
  const theirs = second.bag({ weightKg: 10 });
  const bags = [
    first.bag(),
    first.bag({ deleted: true }),
    first.bag({ weightKg: 99 }),
    first.bag({ id: theirs.id.toUpperCase() }),
  ];
  await second.upload([theirs]);
  await first.upload(bags);
  expect(await first.handIn(bags.slice(1))).toMatchObject(refusal(409, 'bags_mismatch'));
  expect(await first.handIn([...bags.slice(1), first.bag()])).toMatchObject(
    refusal(409, 'bags_mismatch'),
  );

  const { body } = await first.handIn(bags);
  expect(body).toMatchObject({
    totals: { bags: 2, kg: 22.4, bins: 2, workers: 1 },
    provisional: true,
    checkout: { handedInAt: expect.any(String) },
  });
  const [picker, ...others] = first.pickers;
  expect(body.belowTarget).toEqual(
    [[picker, 22.4], ...others.map((worker) => [worker, 0])].map(
      ([{ id, workerNumber, name }, kg]) => ({ workerId: id, workerNumber, name, kg }),
    ),
  );
  expect((await first.details()).instruction.status).toBe('checked_out');
  expect((await second.handIn([theirs])).body.provisional).toBe(false);
  expect((await first.details()).instruction.status).toBe('handed_in');
});

test('two hand-ins at once close the day, and a repeat succeeds whatever has come late', async () => {
  const rig = await startRig();
  const [first, second] = [await rig.phone(), await rig.phone('supervisor2')];
  const [{ body: done }] = await Promise.all([first.handIn([]), second.handIn([])]);
  expect((await first.details()).instruction.status).toBe('handed_in');
  const late = first.bag();
  expect(await first.results([late])).toMatchObject([
    { status: 'held', reason: 'checkout_closed' },
  ]);
  rig.clock.nowMs += 1000;
  expect((await first.handIn([])).body.checkout).toEqual(done.checkout);
  expect((await first.handIn([late])).status).toBe(200);
  expect((await first.handIn([first.bag()])).status).toBe(409);
});

test('a receipt makes a lost check-out again, and its instruction too, whose bags are then held', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  const { checkout, instruction, receipt } = phone;
  const replay = () =>
    phone.post('/checkouts', {
      instruction_id: instruction.id,
      device_id: 'phone',
      id: checkout.id,
      receipt,
    });
  const { db } = rig.server.context;
  await db.deleteFrom('checkouts').execute();
  await (await rig.phone('supervisor2')).handIn([]);
  expect((await replay()).body).toMatchObject({
    checkout,
    instruction: { status: 'checked_out', recovered: false },
  });

  for (const table of ['checkouts', 'revisions', 'instructions', 'blocks'])
    await db.deleteFrom(table).execute();
  const replays = await Promise.all([replay(), replay(), replay()]);
  for (const { body } of replays)
    expect(body).toMatchObject({ checkout, instruction: { ...instruction, recovered: true } });
  expect(await phone.results([phone.bag()])).toMatchObject([
    { status: 'held', reason: 'instruction_recovered' },
  ]);
});

test('a receipt puts back the date and block that an instruction had when it was checked out', async () => {
  const rig = await startRig();
  const { checkout, instruction, receipt, post } = await rig.phone();
  const { db } = rig.server.context;
  await db.deleteFrom('checkouts').execute();
  await db.updateTable('instructions').set({ date: '2027-01-08', blockName: 'Other' }).execute();
  const replay = { instruction_id: instruction.id, device_id: 'phone', id: checkout.id, receipt };
  expect((await post('/checkouts', replay)).body.instruction).toEqual(instruction);
});
