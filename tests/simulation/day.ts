import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openFarm } from './farm.ts';
import { PHONE_FAULTS } from './handset.ts';
import { NETWORK_FAULTS, RESTORE_AT_HAND_IN } from './network.ts';
import { createOracle } from './oracle.ts';
import { createStage } from './stage.ts';
import { createSupervisor, SUPERVISOR_FAULTS } from './supervisor.ts';

const PICKING_MS = 200_000;
const HANDING_IN_MS = 40_000;
const SETTLING_MS = 60_000;
const ACTIONS = 168;
const DEMO_SUPERVISORS = ['supervisor@demo.example', 'supervisor2@demo.example'];

export const FAULTS = [
  ...NETWORK_FAULTS,
  ...PHONE_FAULTS,
  ...SUPERVISOR_FAULTS,
  'restore',
  RESTORE_AT_HAND_IN,
  'restore to before the instruction',
  'account disabled',
  'check-out closed by the office',
  'simultaneous hand-ins',
];

function hireSupervisors(world) {
  const { dice } = world.stage;
  const crew = (org, emails) =>
    Array.from({ length: 1 + dice.below(5) }, (_, index) =>
      createSupervisor(world, { name: `${org[0]}${index}`, email: dice.pick(emails), org }),
    );
  return [
    ...crew('Demo Farm', DEMO_SUPERVISORS),
    ...crew('Neighbour Farm', ['supervisor@neighbour.example']),
  ];
}

/** The office's and the server's part of the trouble. */
async function meddle(world) {
  const { stage, farm } = world;
  const { dice } = stage;
  const deeds = [
    farm.backUp,
    farm.backUp,
    farm.review,
    farm.closeACheckout,
    async () => {
      const email = dice.pick(DEMO_SUPERVISORS);
      stage.fire('account disabled', email);
      await farm.setDisabled(email, true);
      void stage.sleep(dice.below(40_000)).then(() => farm.setDisabled(email, false));
    },
    world.restore,
  ].filter(() => dice.chance(0.7));
  while ((await stage.sleep(dice.below(50_000)), stage.hasFaults)) await dice.pick(deeds)?.();
}

/** One supervisor's day, until `world.phase` is `over`. */
async function live(world, supervisor, crewSize) {
  const { stage } = world;
  const handsInEarly = stage.dice.chance(0.5);
  while (world.phase !== 'over') {
    if (stage.hasFaults && stage.dice.chance(0.08)) supervisor.handset.suffer();
    if (world.phase === 'picking') await supervisor.work();
    else if (world.phase === 'closing' || (world.phase === 'handing in' && handsInEarly))
      await handInTogether(world, supervisor);
    else await supervisor.getIn();
    const meanMs = world.phase === 'picking' ? (PICKING_MS * crewSize) / ACTIONS : 1000;
    await Promise.race([stage.sleep(1 + stage.dice.below(2 * meanMs)), world.phaseEnd.promise]);
  }
}

async function handInTogether(world, supervisor) {
  if (!supervisor.isOut()) return supervisor.handIn();
  if (world.handingIn.has(supervisor.org)) world.stage.fire('simultaneous hand-ins');
  world.handingIn.add(supervisor.org);
  await supervisor.handIn();
  world.handingIn.delete(supervisor.org);
}

async function spend(world, phase, ms) {
  const ending = world.phaseEnd;
  Object.assign(world, { phase, phaseEnd: Promise.withResolvers() });
  world.stage.note(`== ${phase}`);
  ending?.resolve();
  await world.stage.timers.advance(ms);
}

async function endFaults(world, supervisors) {
  world.stage.hasFaults = false;
  for (const email of DEMO_SUPERVISORS) await world.farm.setDisabled(email, false);
  for (const supervisor of supervisors) {
    supervisor.checkStore();
    supervisor.handset.link.hasSignal = true;
  }
}

const inWords = ({ bags, kg }) => `${bags} bags, ${Math.round(kg * 1000)}`;

async function checkAgreement({ stage, farm, oracle }, supervisors) {
  const totals = oracle.checkEnd(farm.rows);
  const standing = oracle.checkMarksAtEnd(await farm.readMarkRows());
  const wrong = await farm.readWrongTotals();
  stage.check(wrong.length === 0, `${wrong.length} kept totals are not the sums of their bags.`);
  for (const { name, org, email, handset } of supervisors) {
    const expected = (totals.get(org) ?? [0, 0]).join(' bags, ');
    const onServer = inWords((await farm.totalsOf(org, email)) ?? { bags: 0, kg: 0 });
    stage.check(onServer === expected, `The server's total is ${onServer} g, not ${expected} g.`);
    const shown = handset.app?.handIn.view.value?.totals;
    if (shown === undefined) continue;
    const onPhone = inWords(shown);
    stage.check(onPhone === expected, `${name} shows ${onPhone} g, not ${expected} g.`);
    const attendees = handset.app.rollCall.view.value.teams.flatMap((team) => team.attendees);
    for (const { worker, startTime } of attendees) {
      const time = standing.get(org)?.[Number(worker.workerNumber)] ?? null;
      stage.check(startTime === time, `${name} has ${worker.name} from ${startTime}, not ${time}.`);
    }
  }
}

async function play(world) {
  const { stage, farm } = world;
  world.restore = async () => {
    await farm.restore();
    for (const supervisor of supervisors) supervisor.checkStore();
  };
  const supervisors = hireSupervisors(world);
  const threw = (error) => stage.check(false, `Something threw: ${error.stack}`);
  Object.assign(world, { phase: 'picking', phaseEnd: Promise.withResolvers() });
  meddle(world).catch(threw);
  for (const each of supervisors) live(world, each, supervisors.length).catch(threw);
  await stage.timers.advance(PICKING_MS);
  await spend(world, 'handing in', HANDING_IN_MS);

  await endFaults(world, supervisors);
  await spend(world, 'settling', SETTLING_MS);
  for (const { name, handset } of supervisors) {
    const pending = handset.app?.queue.bags.value.filter((bag) => bag.syncState === 'pending');
    stage.check(
      handset.app?.queue.rollCalls.value.length === 0,
      `${name} has a roll call pending after 60 s.`,
    );
    stage.check(pending?.length === 0, `${name} has ${pending?.length} pending after 60 s.`);
  }

  await spend(world, 'closing', 20_000);
  await farm.review();
  await spend(world, 'reading', 30_000);
  await checkAgreement(world, supervisors);
  await spend(world, 'over', 0);
  for (const supervisor of supervisors) {
    const { name, handset } = supervisor;
    stage.check(!supervisor.isOut(), `${name} could not hand in.`);
    const signingOut = handset.account.signOut();
    await stage.timers.advance(1000);
    stage.check((await Promise.race([signingOut, {}])).ok, `${name} could not sign out.`);
    for (const error of handset.hardware.errors)
      stage.check(error.isPlanned, `${name} met an error: ${error.stack}`);
    handset.kill();
  }
}

/** Plays one seed's day. `tamper` may break each phone's services, to show that this can fail. */
export async function simulate(server, seed, tamper = (services) => services) {
  const stage = createStage(seed);
  const oracle = createOracle(stage);
  const folder = mkdtempSync(join(tmpdir(), 'harvest-simulation-'));
  const farm = await openFarm(server, stage, oracle);
  await play({ stage, farm, oracle, folder, tamper, handingIn: new Set() });
  rmSync(folder, { recursive: true });
  const { fired, trace } = stage;
  return {
    complaints: [...new Set(stage.complaints)].map((complaint) => `Seed ${seed}: ${complaint}`),
    bags: [...oracle.bags.values()].filter(({ saved }) => saved === 'yes').length,
    fired,
    trace,
  };
}
