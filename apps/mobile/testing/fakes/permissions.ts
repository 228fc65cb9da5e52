import { jest } from '@jest/globals';
import { PermissionsAndroid } from 'react-native';

type Name = 'bluetooth' | 'camera' | 'location';

const answers = new Map<Name, boolean>();

function nameOf(androidPermission: string): Name {
  return androidPermission.includes('BLUETOOTH') ? 'bluetooth' : 'location';
}

export const permissions = {
  /** What the user will refuse when asked. */
  refuses: new Set<Name>(),
  /** Each prompt that was shown. */
  prompts: [] as Name[],
  /** A change in the phone's settings. */
  set(name: Name, isGranted: boolean): void {
    answers.set(name, isGranted);
  },
  reset(): void {
    answers.clear();
    permissions.refuses.clear();
    permissions.prompts = [];
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async (name) => statusOf(nameOf(name)).granted);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
      const results = names.map((name) => [name, ask(nameOf(name)).granted ? 'granted' : 'denied']);
      return Object.fromEntries(results);
    });
  },
};

/** The permission as Expo's modules report it. */
export function statusOf(name: Name): { granted: boolean; canAskAgain: boolean } {
  return { granted: answers.get(name) === true, canAskAgain: answers.get(name) !== false };
}

/** Prompts, unless the user has already answered. */
export function ask(name: Name): ReturnType<typeof statusOf> {
  if (!answers.has(name)) {
    permissions.prompts.push(name);
    answers.set(name, !permissions.refuses.has(name));
  }
  return statusOf(name);
}
