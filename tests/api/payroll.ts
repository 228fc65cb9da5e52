import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { reason } from './in-the-office.ts';
import { NOW_MS, startRig } from './rig.ts';

export const PIECE = { basis: 'piece', perKgCents: 40 };
const LUNCH = { breakStart: '12:00', breakEnd: '13:00' };

/** Bags of at most 50 kg that come to a weight. */
const weightsOf = (kg) => [...Array(Math.floor(kg / 50)).fill(50), kg % 50].filter(Boolean);

/** A farm whose office plans any date, and whose phones call the roll and weigh over HTTP. */
export async function startPayroll(nowMs = NOW_MS) {
  const rig = await startRig();
  rig.clock.nowMs = nowMs;
  const [office, admin] = [await rig.office(), await rig.signIn('admin')];
  const [blocks, { workers, teams }] = [
    await office.read('/blocks'),
    await office.read('/workers'),
  ];
  const team = teams.find(({ id }) => id === workers[0].teamId);
  const sessions = {
    supervisor: await rig.signIn('supervisor'),
    supervisor2: await rig.signIn('supervisor2'),
  };
  let marked = 0;

  async function checkOut(id, login = 'supervisor') {
    const user = sessions[login];
    const { checkout } = (await user.post('/checkouts', { instruction_id: id, device_id: login }))
      .body;
    const sent = [];
    const upload = async (batch) =>
      (await user.put('/bags/batch', { checkoutId: checkout.id, bags: [], ...batch })).body;
    return {
      id,
      user,
      checkout,
      sent,
      upload,
      /** Each is `[worker, fields]`. No worker stands for rain. */
      mark: (...marks) =>
        upload({
          marks: marks.map(([worker, fields]) => ({
            ...{ id: randomUUID(), workerId: worker?.id ?? null, present: true },
            ...{ markedAt: new Date(NOW_MS + (marked += 1)).toISOString(), ...fields },
          })),
        }),
      async pick(worker, kg, recordedAt = new Date(NOW_MS).toISOString()) {
        const bags = weightsOf(kg).map((weightKg) => ({
          ...{ id: randomUUID(), workerId: worker.id, binId: randomUUID(), weightKg },
          ...{ source: 'scale', identifiedBy: 'tag', recordedAt },
        }));
        sent.push(...bags);
        await upload({ bags });
        return bags;
      },
    };
  }

  const query = (from, to = from) => `?from=${from}&to=${to}`;
  return {
    rig,
    office,
    workers,
    checkOut,
    team: workers.filter(({ teamId, active }) => active && teamId === team.id),
    /** An instruction from 07:00 to 16:00 with an hour's break, checked out. */
    async day(date, { rate = PIECE, block = 0, ...fields } = {}) {
      const plan = {
        date,
        blockId: blocks[block].id,
        teamIds: [team.id],
        targetKgPerWorker: 400,
        binCapacityKg: 400,
        tareKg: 0,
      };
      const hours = { workdayStart: '07:00', workdayEnd: '16:00', ...LUNCH };
      const { id } = (await office.post('/instructions', { ...plan, ...hours, ...fields })).body;
      if (rate)
        expect((await office.put('/pay/rates', { instructionIds: [id], rate })).status).toBe(204);
      return { ...(await checkOut(id)), blockId: blocks[block].id };
    },
    async spareTag() {
      await office.post('/spare-tags', { count: 1 });
      return (await office.read('/workers')).workers.find((worker) => worker.spare);
    },
    pay: async (...dates) => (await admin.get(`/pay${query(...dates)}`)).body,
    workerPay: ({ id }, ...dates) => office.read(`/pay/workers/${id}${query(...dates)}`),
    sheet: (...dates) => office.read(`/pay/sheet${query(...dates)}`),
    async close(from, to = from) {
      const { version } = await office.read(`/pay/sheet${query(from, to)}`);
      return office.post('/pay/close', { from, to, version });
    },
    setHours: (day, chosen, startTime, endTime, present = true) =>
      office.post(`/instructions/${day.id}/hours`, {
        workerIds: chosen.map(({ id }) => id),
        present,
        startTime,
        endTime,
        reason,
      }),
  };
}

/** A line as `[hours, kg, earned, bonus, top-up, total]`. */
export const figures = (line) => [
  line.hours,
  line.kg,
  line.earnedCents,
  line.bonusCents,
  line.topUpCents,
  line.totalCents,
];

export const HOURLY = { basis: 'hourly', hourlyCents: 3100, perKgCents: 35 };
export const [MON, TUE, WED, THU] = ['2026-12-21', '2026-12-22', '2026-12-23', '2026-12-24'];
export const NEXT_MON = '2026-12-28';

/** What a sheet has outstanding, with a `!` after whatever blocks closing. */
export const kinds = ({ outstanding }) =>
  outstanding.map(({ kind, blocksClosing }) => kind + (blocksClosing ? '!' : ''));
