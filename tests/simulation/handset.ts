import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { createBackend, openDevice } from '@harvest/field';
import { createHardware } from '@harvest/field/testing';

import { createLink, ORIGIN } from './network.ts';
import { createDice, START_MS } from './stage.ts';

export const KILLED = Symbol('killed');
const HOUR_MS = 3_600_000;

export const PHONE_FAULTS = [
  'killed before a write',
  'killed after a write',
  'full disk',
  'clock jump',
  'no signal, while NetInfo says there is',
  'signal, while NetInfo says there is none',
];

/** The real engine on a phone to which things happen. */
export function createHandset(world, name) {
  const { stage, tamper } = world;
  const { dice, timers } = stage;
  const folder = join(world.folder, name);
  mkdirSync(folder);
  const randomBytes = createDice(`${name} ${stage.seed}`).bytes;
  const hardware = createHardware({ timers, folder, epochMs: START_MS, randomBytes });
  const link = createLink({ ...world, name, mishapShare: dice.pick([0, 0.1, 0.25, 0.5]) });
  let run = null;
  let doom = null;
  let isDiskFull = false;

  function kill() {
    const killed = run;
    run = null;
    doom = null;
    hardware.boot();
    killed?.resolve(KILLED);
  }

  hardware.beforeWrite = () => {
    if (!stage.hasFaults) return;
    if (isDiskFull) {
      stage.fire('full disk', name);
      throw Object.assign(new Error('The disk is full.'), { isPlanned: true });
    }
    if (doom === null || (doom.writes -= 1) > 0) return;
    stage.fire(doom.fault, name);
    if (doom.fault === 'killed before a write') kill();
    else queueMicrotask(kill);
  };

  const mishaps = {
    kill() {
      doom = { writes: 1 + dice.below(8), fault: dice.pick(PHONE_FAULTS.slice(0, 2)) };
    },
    async fillDisk() {
      isDiskFull = true;
      await stage.sleep(dice.below(20_000));
      isDiskFull = false;
    },
    jumpClock() {
      stage.fire('clock jump', name);
      hardware.epochMs = START_MS + dice.pick([-9000, -30, -1, 0, 1, 30, 9000]) * HOUR_MS;
    },
    async loseSignal() {
      const isToldOfLoss = dice.chance(0.5);
      link.hasSignal = false;
      if (isToldOfLoss) hardware.reportNetwork(false);
      else stage.fire('no signal, while NetInfo says there is', name);
      await stage.sleep(dice.below(120_000));
      link.hasSignal = true;
      if (!isToldOfLoss || dice.chance(0.5)) hardware.reportNetwork(true);
      else stage.fire('signal, while NetInfo says there is none', name);
    },
  };

  const handset = {
    hardware,
    link,
    kill,
    suffer: () => void dice.pick(Object.values(mishaps))(),
    get account() {
      return run?.device?.server.value.account;
    },
    get app() {
      return handset.account?.state.value.workspace;
    },
    /** What an action gives, or `KILLED` if the app dies before the supervisor is told. */
    async attempt(action) {
      const own = run;
      const outcome = await Promise.race([action(), own.promise]);
      return run === own ? outcome : KILLED;
    },
    async launch() {
      kill();
      const ports = hardware.boot();
      const own = (run = Promise.withResolvers());
      const fetch = link.fetchWhile(() => run === own);
      const services = tamper(createBackend(ORIGIN, fetch, ports.clock));
      const opening = openDevice({ ports, builtInAddress: ORIGIN, connect: () => services });
      const device = await handset.attempt(() => opening.catch(ports.reportError));
      if (device !== KILLED) own.device = device;
    },
    /** The bags or marks in the store's file, whatever the app makes of them. */
    stored(table) {
      const file = readdirSync(folder).find((each) => each.endsWith('.db'));
      if (file === undefined) return [];
      using database = new DatabaseSync(join(folder, file), { readOnly: true });
      const hasBags = database.prepare("select 1 from sqlite_schema where name = 'bags'").get();
      return hasBags ? database.prepare(`select * from ${table}`).all() : [];
    },
  };
  return handset;
}
