import { may, type Organisation, type User } from '@harvest/domain';
import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import type { StoredAccount } from './account/vault.ts';
import { createOwnBags, type OwnBags } from './bags/corrections.ts';
import { createBins, type Bins } from './bins/bins.ts';
import { startCalendar } from './calendar.ts';
import { openDays } from './day/days.ts';
import { createHandIn, type HandIn } from './hand-in/hand-in.ts';
import { createInstructionList, type InstructionList } from './instructions/instruction-list.ts';
import { createInstructions, type Instructions } from './instructions/instructions.ts';
import type { Ports } from './ports.ts';
import type { Preferences } from './preferences.ts';
import { createQueue, type Queue } from './queue/queue.ts';
import { createRecording, type Recording } from './recording/recording.ts';
import { createUndoWindows } from './recording/undo-windows.ts';
import { createRollCall, type RollCall } from './roll-call/roll-call.ts';
import { startScales, type Scales } from './scales.ts';
import type { Services } from './services/services.ts';
import type { Store } from './store/store.ts';
import type { Call } from './sync/context.ts';
import { startSync, type SyncStatus } from './sync/sync.ts';

/** All that one signed-in user sees and does. Screens draw its signals and call its actions. */
export interface Workspace {
  user: ReadonlySignal<User>;
  organisation: Organisation;
  /** Recording goes on, but nothing uploads until the user signs in again. */
  isSessionExpired: ReadonlySignal<boolean>;
  today: ReadonlySignal<string>;
  syncStatus: ReadonlySignal<SyncStatus>;
  list: InstructionList;
  instructions: Instructions;
  scales: Scales;
  recording: Recording;
  bins: Bins;
  ownBags: OwnBags;
  rollCall: RollCall;
  queue: Queue;
  handIn: HandIn;
  close: () => Promise<void>;
}

export interface WorkspaceOptions {
  ports: Ports;
  services: Services;
  preferences: Preferences;
  foreground: ReadonlySignal<boolean>;
  store: Store;
  call: Call;
  isSessionExpired: ReadonlySignal<boolean>;
  renewSession: () => Promise<unknown>;
  account: ReadonlySignal<StoredAccount>;
  isUnlocked: ReadonlySignal<boolean>;
}

/** Wires the engine's parts to one store, and starts uploading. */
export async function openWorkspace(options: WorkspaceOptions): Promise<Workspace> {
  const { ports, preferences, account, store } = options;
  const { organisation } = account.value;
  const days = await openDays(store);
  const user = computed(() => account.value.user);
  const calendar = startCalendar(ports.clock, organisation.timeZone, options.foreground);
  const undoWindows = createUndoWindows(ports.clock, () => {
    sync.wakeForBag();
  });
  const parts = {
    ...options,
    days,
    user,
    calendar,
    undoWindows,
    wakeSync,
    clock: ports.clock,
    deviceId: preferences.deviceId,
    userId: user.value.id,
    timeZone: organisation.timeZone,
    activeDay: days.active,
    isHandingIn: signal(false),
    isUndoable: (bagId: string) => undoWindows.isOpen(bagId),
  };
  const sync = startSync({
    ...parts,
    mayPull: () => may(user.value, 'harvest.view'),
    serverTimeMs: () => account.value.serverTimeMs,
    isReachable: () => options.services.isReachable(),
  });
  const scales = startScales({
    ...parts,
    isDemo: organisation.demo,
    isNeeded: computed(() => options.isUnlocked.value && may(user.value, 'harvest.record')),
  });
  const handsFree = computed(() => preferences.handsFree.value.value === true);
  const recording = createRecording({ ...parts, scale: scales.scale, handsFree });

  function wakeSync(): void {
    sync.wake();
  }

  return {
    user,
    organisation,
    isSessionExpired: options.isSessionExpired,
    today: calendar.today,
    syncStatus: sync.status,
    list: createInstructionList(parts),
    instructions: createInstructions({ ...parts, sync }),
    scales,
    recording,
    bins: createBins(ports, days.active, wakeSync),
    ownBags: createOwnBags(parts),
    rollCall: createRollCall(parts),
    queue: createQueue({ ...parts, sync }),
    handIn: createHandIn({ ...parts, sync, recording }),
    async close() {
      await recording.written();
      recording.stop();
      scales.stop();
      calendar.stop();
      await sync.stop();
      undoWindows.endAll();
      await store.close();
    },
  };
}
