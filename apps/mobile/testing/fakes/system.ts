import { randomFillSync } from 'node:crypto';

import { jest } from '@jest/globals';
import { useEffect } from 'react';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { createEvents } from './events.ts';

const appStates = createEvents<AppStateStatus>();
const definedTasks = new Map<string, () => Promise<unknown>>();
const registeredTasks = new Set<string>();
const wakeLocks = new Set<object>();

export const system = {
  /** The phone's languages, most preferred first. */
  languages: ['en-ZA'],
  isSplashShown: true,
  isKeptAwake: (): boolean => wakeLocks.size > 0,
  setAppState(state: AppStateStatus): void {
    AppState.currentState = state;
    appStates.emit(state);
  },
  /** 30 is Android 11, and 31 is Android 12. */
  setAndroidLevel(level: number): void {
    Object.defineProperty(Platform, 'Version', { configurable: true, value: level });
  },
  /** Wakes the app as the system would, and gives each task's result. */
  runBackgroundTasks: (): Promise<unknown[]> =>
    Promise.all([...registeredTasks].map((name) => definedTasks.get(name)?.())),
  reset(): void {
    Object.assign(system, { languages: ['en-ZA'], isSplashShown: true });
    appStates.clear();
    system.setAppState('active');
    if (Platform.OS === 'android') system.setAndroidLevel(34);
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((type, listener) =>
        appStates.on((state) => type === 'change' && listener(state)),
      );
  },
};

function useKeepAwake(): void {
  useEffect(() => {
    const lock = {};
    wakeLocks.add(lock);
    return () => void wakeLocks.delete(lock);
  }, []);
}

export const systemModules = {
  'expo-crypto': { getRandomValues: randomFillSync },
  'expo-keep-awake': { useKeepAwake },
  'expo-localization': {
    getLocales: () =>
      system.languages.map((languageTag) => ({
        languageTag,
        languageCode: languageTag.split('-')[0],
      })),
  },
  'expo-splash-screen': {
    preventAutoHideAsync: async () => true,
    hide: () => (system.isSplashShown = false),
  },
  'expo-task-manager': {
    defineTask: (name: string, task: () => Promise<unknown>) => definedTasks.set(name, task),
  },
  'expo-background-task': {
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    async registerTaskAsync(name: string) {
      if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
      registeredTasks.add(name);
    },
  },
};
