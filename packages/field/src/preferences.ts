import { LOCALES, type Locale } from '@harvest/domain';
import { pairedScaleSchema, type PairedScale } from '@harvest/scale';
import { signal, type ReadonlySignal } from '@preact/signals-core';
import { z } from 'zod';

import { randomId } from './ids.ts';
import type { Ports, TextStore } from './ports.ts';

/** A choice that belongs to the phone, whoever is signed in. */
interface Preference<Value> {
  value: ReadonlySignal<Value | null>;
  /** Takes effect at once. If it cannot be stored it lasts until the app closes. */
  set: (value: Value | null) => Promise<void>;
}

/** Reads stored JSON. What is missing, or is not what this release expects, is null. */
export async function readJson<Value>(
  from: TextStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await from.get(key);
  return text === null ? null : (schema.safeParse(JSON.parse(text)).data ?? null);
}

async function load<Value>(
  ports: Ports,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Preference<Value>> {
  const { preferences } = ports;
  const value = signal<Value | null>(await readJson(preferences, key, schema));
  return {
    value,
    set(next) {
      value.value = next;
      const stored =
        next === null ? preferences.remove(key) : preferences.set(key, JSON.stringify(next));
      return stored.catch(ports.reportError);
    },
  };
}

async function loadDeviceId(ports: Ports): Promise<string> {
  const known = await ports.preferences.get('deviceId');
  if (known !== null) return known;
  const made = randomId(ports);
  await ports.preferences.set('deviceId', made);
  return made;
}

export interface Preferences {
  deviceId: string;
  locale: Preference<Locale>;
  serverAddress: Preference<string>;
  handsFree: Preference<boolean>;
  scale: Preference<PairedScale>;
  /** Kept apart, so that a real farm never starts with the simulated scale. */
  demoScale: Preference<PairedScale>;
}

/** Reads the phone's preferences, and gives the phone its id the first time. */
export async function loadPreferences(ports: Ports): Promise<Preferences> {
  const [deviceId, locale, serverAddress, handsFree, scale, demoScale] = await Promise.all([
    loadDeviceId(ports),
    load(ports, 'locale', z.enum(LOCALES)),
    load(ports, 'serverAddress', z.string()),
    load(ports, 'handsFree', z.boolean()),
    load(ports, 'scale', pairedScaleSchema),
    load(ports, 'demoScale', pairedScaleSchema),
  ]);
  return { deviceId, locale, serverAddress, handsFree, scale, demoScale };
}
