import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { refuse } from '@harvest/domain';
import { createFakeTimers } from '@harvest/scale/testing';
import { onTestFinished } from 'vitest';

import { createLocalServices, LOCAL_PASSWORD } from '../local/index.ts';
import type { Services } from '../services/services.ts';
import { launchTestPhone, type TestPhone } from './phone.ts';

/** 09:00 on the farm, two hours into its eight-hour day. */
export const MORNING_MS = Date.parse('2027-01-06T07:00:00Z');

/** Phones around the bundled services, in time that a test moves. */
export interface LocalFarm {
  hasSignal: boolean;
  /** Replace a method to make the server answer otherwise. */
  services: Services;
  advance: (ms: number) => Promise<void>;
  elapsedMs: () => number;
  newPhone: (login?: string) => Promise<TestPhone & { folder: string }>;
  /** A phone that is signed in, with today's nth instruction checked out. */
  phoneAtScale: (login?: string, index?: number) => Promise<TestPhone & { folder: string }>;
}

/** A farm for one test. Its phones' files are removed when the test ends. */
export function createLocalFarm(): LocalFarm {
  const timers = createFakeTimers();
  const clock = { ...timers, nowMs: () => MORNING_MS + timers.elapsedMs() };
  const overTheAir = <Methods extends object>(methods: Methods): Methods =>
    new Proxy(methods, {
      get: (target, name): unknown =>
        farm.hasSignal ? Reflect.get(target, name) : () => Promise.resolve(refuse('no_connection')),
    });

  const farm: LocalFarm = {
    hasSignal: true,
    services: createLocalServices({ clock, randomBytes }),
    advance: (ms) => timers.advance(ms),
    elapsedMs: () => timers.elapsedMs(),
    async newPhone(login = 'supervisor') {
      const folder = mkdtempSync(join(tmpdir(), 'harvest-phone-'));
      const phone = await launchTestPhone({
        timers,
        folder,
        epochMs: MORNING_MS,
        advance: farm.advance,
        email: `${login}@local.example`,
        password: LOCAL_PASSWORD,
        connect: () => ({
          address: farm.services.address,
          auth: overTheAir(farm.services.auth),
          sync: overTheAir(farm.services.sync),
          isReachable: () => Promise.resolve(farm.hasSignal),
        }),
      });
      onTestFinished(() => {
        phone.hardware.boot();
        rmSync(folder, { recursive: true });
      });
      return Object.assign(phone, { folder });
    },
    async phoneAtScale(login, index) {
      const phone = await farm.newPhone(login);
      await phone.signIn();
      await phone.checkOut(index);
      return phone;
    },
  };
  return farm;
}
