import type { Account, DayView, Workspace } from '@harvest/field';
import type { ReadonlySignal } from '@preact/signals-core';
import { useIsFocused } from 'expo-router';
import { createContext, use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Context } from 'react';

import type { Engine } from './running-device.ts';

/** React's own deferring would draw before the frame is painted, and so hold it up. */
const LATER_MS = 100;

export const EngineContext = createContext<Engine | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
export const DayContext = createContext<DayView | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This screen is outside the layout that it needs.');
  return value;
}

export const useEngine = (): Engine => useProvided(EngineContext);
export const useAccount = (): Account => useProvided(AccountContext);
export const useWorkspace = (): Workspace => useProvided(WorkspaceContext);
export const useDay = (): DayView => useProvided(DayContext);

/** The signal's value. The component is drawn again when it changes. */
export function useSnapshot<Value>(signal: ReadonlySignal<Value>): Value {
  const subscribe = useCallback((onChange: () => void) => signal.subscribe(onChange), [signal]);
  return useSyncExternalStore(subscribe, () => signal.value);
}

/** The same a few frames later, for what changes with a save and must not delay the picker's confirmation. */
export function useLaterSnapshot<Value>(signal: ReadonlySignal<Value>): Value {
  const [value, setValue] = useState(() => signal.peek());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = signal.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setValue(signal.peek());
      }, LATER_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [signal]);
  return value;
}

/** Keeps one of the engine's watches going while the screen is the one in front. */
export function useWhileShown(watch: () => () => void): void {
  const isShown = useIsFocused();
  useEffect(() => (isShown ? watch() : undefined), [isShown, watch]);
}
