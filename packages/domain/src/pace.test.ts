import { expect, test } from 'vitest';

import { paceBand, pacePercent, planDay, rankPace } from './pace.ts';
import { summarise } from './summary.ts';
import { createTally, tallyBag } from './tally.ts';

const worker = (workerNumber, teamId, active = true) => ({
  id: `w${workerNumber}`,
  name: `Picker ${workerNumber}`,
  workerNumber,
  teamId,
  active,
});

const plan = planDay({
  instruction: {
    date: '2027-01-06',
    workdayStart: '07:00',
    workdayEnd: '15:00',
    timeZone: 'Africa/Johannesburg',
    targetKgPerWorker: 304,
  },
  teams: [{ id: 'north' }, { id: 'south' }, { id: 'nobody' }],
  roster: [
    worker('10', 'north'),
    worker('2', 'north'),
    worker('3', 'south'),
    worker('4', 'south', false),
    worker('5', null),
    worker('6', null),
  ],
});

const at = (time) => Date.parse(`2027-01-06T${time}:00+02:00`);

function tallyOf(bags) {
  const tally = createTally();
  for (const [workerId, weightGrams, binId = 'bin'] of bags)
    tallyBag(tally, { workerId, weightGrams, binId });
  return tally;
}

const rows = (pace) =>
  pace.teams.map(({ team, workers }) => [
    team?.id,
    workers.map((each) => `${each.rank}:${each.worker.id}`),
  ]);

test("pace is a worker's kilograms over the target so far, and a team's is its workers' mean", () => {
  const pace = rankPace(
    plan,
    tallyOf([
      ['w10', 38_000],
      ['w2', 76_000],
    ]).byWorker,
    at('09:00'),
  );
  const [north] = pace.teams;
  expect(pace.expectedGrams).toBe(76_000);
  expect(north.workers.map((each) => each.pace)).toEqual([1, 0.5]);
  expect(north).toMatchObject({ grams: 114_000, pace: 0.75 });
});

test('there is no pace before the workday, and after it the whole target is expected', () => {
  const { byWorker } = tallyOf([['w2', 152_000]]);
  expect(rankPace(plan, byWorker, at('07:00')).teams[0]).toMatchObject({
    pace: null,
    workers: [{ pace: null }, { pace: null }],
  });
  expect(rankPace(plan, byWorker, at('18:00')).teams[0].workers[0].pace).toBe(0.5);
});

test("the teams' active workers are ranked with no bag, and ties go by worker number", () => {
  expect(rows(rankPace(plan, new Map(), at('09:00')))).toEqual([
    ['north', ['1:w2', '3:w10']],
    ['south', ['2:w3']],
  ]);
});

test('anybody else is ranked once they have a bag, in one ranking across the teams', () => {
  const { byWorker } = tallyOf([
    ['w5', 30_000],
    ['w4', 20_000],
    ['w10', 10_000],
  ]);
  expect(rows(rankPace(plan, byWorker, at('09:00')))).toEqual([
    ['south', ['2:w4', '5:w3']],
    ['north', ['3:w10', '4:w2']],
    [undefined, ['1:w5']],
  ]);
});

test('100% means that the target is met, and not nearly met', () => {
  expect([0.29, 0.999, 1].map(pacePercent)).toEqual([29, 99, 100]);
  expect([0.799, 0.8, 0.999, 1].map(paceBand)).toEqual([
    'far_behind',
    'behind',
    'behind',
    'on_target',
  ]);
});

test('twenty bags of 15.2 kg meet a target of 304 kg', () => {
  const bags = Array.from({ length: 20 }, (_, index) => ['w2', 15_200, `bin${index % 2}`]);
  const { totals, belowTarget } = summarise(plan, tallyOf([...bags, ['w3', 303_990, 'bin0']]));
  expect(totals).toEqual({ bags: 21, kg: 607.99, bins: 2, workers: 2 });
  expect(belowTarget).toEqual([
    { workerId: 'w3', workerNumber: '3', name: 'Picker 3', kg: 303.99 },
    { workerId: 'w10', workerNumber: '10', name: 'Picker 10', kg: 0 },
  ]);
});

test('a worker and a bin whose only bag was taken out are in no total', () => {
  const tally = tallyOf([['w5', 10_000]]);
  tallyBag(tally, { workerId: 'w5', weightGrams: 10_000, binId: 'bin' }, -1);
  const { totals, belowTarget } = summarise(plan, tally);
  expect(totals).toEqual({ bags: 0, kg: 0, bins: 0, workers: 0 });
  expect(belowTarget.map((each) => each.workerId)).toEqual(['w2', 'w3', 'w10']);
});
