import { accept, gramsFromKg, loadOf, may, refuse } from '@harvest/domain';
import type { Load, Result, Team, User } from '@harvest/domain';
import type { Scale } from '@harvest/scale';
import { batch, computed, effect, signal, untracked } from '@preact/signals-core';
import type { ReadonlySignal } from '@preact/signals-core';

import type { Calendar } from '../calendar.ts';
import type { Day } from '../day/day.ts';
import type { Ports } from '../ports.ts';
import { checkForm, draftBag, type SaveBlocker } from './draft.ts';
import { startHandsFree } from './hands-free.ts';
import { trackLoads } from './loads.ts';
import { judgeTypedWeight, type ManualWeightFault } from './manual-weight.ts';
import { createPickers, type Picker } from './pickers.ts';
import { createPositions, type LocationAccess } from './positions.ts';
import {
  createSavedBags,
  type LastOutcome,
  type SavedBag,
  type UndoRefusal,
} from './saved-bags.ts';
import { createSaving, type SaveOutcome, type SaveStage } from './saving.ts';
import type { UndoWindows } from './undo-windows.ts';
import { judgeReading, type Weighed, type Weighing } from './weighing.ts';

/** The form at the scale, for the active day. */
export interface Recording {
  picker: ReadonlySignal<Picker | null>;
  /** The team and the day so far of the worker who is at the scale. */
  standing: ReadonlySignal<{ team: Team | null; total: Load } | null>;
  /** Changes with every frame that differs, so nothing but the weight should be drawn from it. */
  weighing: ReadonlySignal<Weighing>;
  blocker: ReadonlySignal<SaveBlocker | null>;
  isWeightTyped: ReadonlySignal<boolean>;
  /** False while bags save themselves. */
  needsTap: ReadonlySignal<boolean>;
  /** The scale has not been emptied since the last bag. */
  isLoadUsed: ReadonlySignal<boolean>;
  stage: ReadonlySignal<SaveStage>;
  last: ReadonlySignal<LastOutcome | null>;
  undoable: ReadonlySignal<SavedBag[]>;
  locationAccess: ReadonlySignal<LocationAccess>;
  /** Runs the GPS and hands-free saving while Recording is on screen, until the result is called. */
  attend: () => () => void;
  /** Takes no new tag and saves nothing by itself while a keypad is open, until the result is called. */
  pause: () => () => void;
  showTag: (code: string) => void;
  enterNumber: (workerNumber: string) => void;
  choose: (workerId: string) => void;
  enterWeight: (text: string) => Result<void, ManualWeightFault | 'not_permitted'>;
  useScale: () => void;
  save: () => Promise<SaveOutcome | SaveBlocker>;
  confirm: () => Promise<SaveOutcome | null>;
  /** Empties the form, which is also the answer no. */
  clear: () => void;
  undo: (bagId: string) => Promise<Result<void, UndoRefusal>>;
  /** Resolves when no save is under way. */
  written: () => Promise<unknown>;
  stop: () => void;
}

export interface RecordingOptions {
  ports: Ports;
  user: ReadonlySignal<User>;
  activeDay: ReadonlySignal<Day | null>;
  scale: Scale;
  calendar: Calendar;
  undoWindows: UndoWindows;
  handsFree: ReadonlySignal<boolean>;
  foreground: ReadonlySignal<boolean>;
  isHandingIn: ReadonlySignal<boolean>;
}

/** Puts tag, scale, bin and position together into bags. */
export function createRecording(options: RecordingOptions): Recording {
  const { ports, user, activeDay, scale, handsFree } = options;
  const attendants = signal(0);
  const pauses = signal(0);
  const isAttended = computed(() => attendants.value > 0 && options.foreground.value);
  const containerGrams = computed(() =>
    gramsFromKg(activeDay.value?.details.value.instruction.tareKg ?? 0),
  );
  const reading = computed(() =>
    judgeReading(scale.status.value, scale.weight.value, containerGrams.value),
  );
  const typed = signal<Weighed | null>(null);
  let formBagId: string | null = null;
  const weighing = computed(() => typed.value ?? reading.value);
  const loads = trackLoads(reading);
  const positions = createPositions(ports);
  const savedBags = createSavedBags({ ...options, positions });
  const pickers = createPickers(ports, loads, (id) => savedBags.duplicateAgeMs(id) !== null);
  const saving = createSaving({ ...options, savedBags, loads, clearForm });
  const form = computed(() =>
    checkForm({
      day: activeDay.value,
      mayRecord: may(user.value, 'harvest.record'),
      isHandingIn: options.isHandingIn.value,
      picker: pickers.current.value,
      weighing: weighing.value,
      isLoadUsed: loads.isUsed.value,
    }),
  );
  const blocker = computed(() => (form.value.ok ? null : form.value.code));
  const isWeightTyped = computed(() => typed.value !== null);
  const {
    needsTap,
    stillWhileSaving,
    stop: stopHandsFree,
  } = startHandsFree({
    ports,
    isOn: handsFree,
    isAttended,
    isWeightTyped,
    blocker,
    stage: saving.stage,
    pickers,
    loads,
    save,
  });

  function clearForm(): void {
    pickers.clear();
    typed.value = null;
  }

  function followPicker(picker: Picker | null): void {
    if (picker !== null) savedBags.forgetLast();
    if (picker?.kind === 'several') return;
    const bagId = picker?.kind === 'worker' ? picker.bagId : null;
    // A weight typed before anybody is identified is for whoever comes, and then for nobody else.
    if (formBagId !== null && bagId !== formBagId) typed.value = null;
    formBagId = bagId;
  }

  function clear(): void {
    batch(() => {
      clearForm();
      saving.reset();
    });
  }

  function save(): Promise<SaveOutcome | SaveBlocker> {
    if (!form.value.ok) return Promise.resolve(form.value.code);
    const moment = { recordedAtMs: ports.clock.nowMs(), position: positions.now() };
    const draft = draftBag(form.value.value, { ...moment, load: loads.current() });
    return batch(() => {
      pickers.pin();
      return saving.begin(draft);
    });
  }

  function identify(identifiedBy: 'tag' | 'number', code: string): void {
    const roster = activeDay.value?.roster.value;
    const { stage } = saving.stage.value;
    if (roster === undefined || code.trim() === '') return;
    if (stage === 'writing') {
      // The next picker is already here, and the save is about to clear the form.
      void saving.written().then(() => identify(identifiedBy, code));
    } else if (identifiedBy === 'tag' && handsFree.value) {
      if (stage === 'asking' || pauses.value > 0) pickers.passOver(roster, code);
      else pickers.sight(roster, code);
    } else if (stage !== 'asking') {
      pickers.identify(roster, identifiedBy, code);
    }
  }

  const stops = [
    loads.stop,
    stopHandsFree,
    activeDay.subscribe(clear),
    handsFree.subscribe(clear),
    pickers.current.subscribe(followPicker),
    effect(() => (isAttended.value ? untracked(() => positions.watch()) : undefined)),
    effect(() => (isAttended.value ? pickers.watch() : undefined)),
  ];

  return {
    picker: stillWhileSaving(pickers.current),
    standing: computed(() => {
      const [day, picker] = [activeDay.value, pickers.current.value];
      if (day === null || picker?.kind !== 'worker') return null;
      const total = loadOf(day.plan.value, day.ledger.value.tally.byWorker, picker.worker.id);
      return { team: day.roster.value.teamOf(picker.worker), total };
    }),
    weighing,
    blocker: stillWhileSaving(blocker),
    isWeightTyped,
    needsTap,
    isLoadUsed: loads.isUsed,
    stage: stillWhileSaving(saving.stage),
    last: stillWhileSaving(savedBags.last),
    undoable: stillWhileSaving(savedBags.undoable),
    locationAccess: positions.access,
    save,
    clear() {
      loads.claim(null);
      clear();
    },
    pause() {
      pickers.pin();
      pauses.value += 1;
      return () => void (pauses.value -= 1);
    },
    confirm: () => saving.confirm(),
    written: () => saving.written(),
    attend() {
      attendants.value += 1;
      return () => {
        attendants.value -= 1;
      };
    },
    showTag(code) {
      identify('tag', code);
    },
    enterNumber(workerNumber) {
      identify('number', workerNumber);
    },
    choose(workerId) {
      pickers.choose(workerId);
    },
    enterWeight(text) {
      if (!may(user.value, 'harvest.manual_weight')) return refuse('not_permitted');
      const judged = judgeTypedWeight(text, containerGrams.value);
      if (!judged.ok) return judged;
      typed.value = judged.value;
      pickers.pin();
      return accept(undefined);
    },
    useScale() {
      typed.value = null;
    },
    async undo(bagId) {
      const undone = await savedBags.undo(bagId);
      if (typeof undone === 'string') return refuse(undone);
      batch(() => {
        const isStillThere = loads.release(undone.load, undone.worker.id);
        // Whoever has shown a tag since must not be given the undone bag that still hangs there.
        if (handsFree.value && isStillThere) clear();
        else pickers.pin();
      });
      return accept(undefined);
    },
    stop() {
      for (const stop of stops) stop();
      clear();
    },
  };
}
