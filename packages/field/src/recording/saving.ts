import { batch, signal, type ReadonlySignal } from '@preact/signals-core';

import type { Calendar } from '../calendar.ts';
import type { Ports } from '../ports.ts';
import type { Draft } from './draft.ts';
import type { Loads } from './loads.ts';
import type { SavedBags } from './saved-bags.ts';

export type Doubt =
  { kind: 'other_date' } | { kind: 'not_emptied' } | { kind: 'duplicate'; secondsAgo: number };

/** Where a save stands. In every stage but `idle` the form is kept. */
export type SaveStage =
  | { stage: 'idle' | 'writing' | 'failed' }
  | { stage: 'asking'; doubts: Doubt[]; draft: Pick<Draft, 'worker' | 'bag'> };

export type SaveOutcome = 'saved' | 'asking' | 'storage_failed';

/** Takes a draft through its questions to the disk, one draft at a time. */
export interface Saving {
  stage: ReadonlySignal<SaveStage>;
  begin: (draft: Draft) => Promise<SaveOutcome>;
  /** Says yes to the question. Null if none was asked. */
  confirm: () => Promise<SaveOutcome | null>;
  /** Drops a question or a failure. */
  reset: () => void;
  /** Resolves when no write is under way. */
  written: () => Promise<unknown>;
}

interface SavingOptions {
  ports: Pick<Ports, 'cue' | 'reportError'>;
  calendar: Calendar;
  savedBags: SavedBags;
  loads: Loads;
  clearForm: () => void;
}

const IDLE: SaveStage = { stage: 'idle' };

/** The form is cleared only once the bag is on disk. */
export function createSaving(options: SavingOptions): Saving {
  const { ports, calendar, savedBags, loads } = options;
  const stage = signal<SaveStage>(IDLE);
  let asked: Draft | null = null;
  let writing: Promise<SaveOutcome> | null = null;

  function doubtsAbout({ day, bag }: Draft): Doubt[] {
    const doubts: Doubt[] = [];
    const today = calendar.today.value;
    const isOtherDate = day.details.value.instruction.date !== today;
    if (isOtherDate && day.state.value.otherDateAgreedOn !== today)
      doubts.push({ kind: 'other_date' });
    if (bag.source === 'scale' && loads.isUsed.value) doubts.push({ kind: 'not_emptied' });
    const ageMs = savedBags.duplicateAgeMs(bag.workerId);
    if (ageMs !== null) doubts.push({ kind: 'duplicate', secondsAgo: Math.floor(ageMs / 1000) });
    return doubts;
  }

  async function commit(draft: Draft, doubts: Doubt[]): Promise<SaveOutcome> {
    const { day } = draft;
    try {
      if (doubts.some(({ kind }) => kind === 'other_date')) {
        await day.change(() => ({
          state: { ...day.state.value, otherDateAgreedOn: calendar.today.value },
        }));
      }
      await savedBags.commit(draft, () => {
        writing = null;
        loads.use(draft.load, draft.bag.weightGrams);
        options.clearForm();
        stage.value = IDLE;
      });
    } catch (error) {
      writing = null;
      ports.reportError(error);
      stage.value = { stage: 'failed' };
      ports.cue('refused');
      return 'storage_failed';
    }
    ports.cue('saved');
    return 'saved';
  }

  function write(draft: Draft, doubts: Doubt[]): Promise<SaveOutcome> {
    return batch(() => {
      asked = null;
      stage.value = { stage: 'writing' };
      writing = commit(draft, doubts);
      return writing;
    });
  }

  return {
    stage,
    written: () => writing ?? Promise.resolve(),
    async begin(draft) {
      if (writing !== null) return writing;
      if (asked !== null) return 'asking';
      const doubts = doubtsAbout(draft);
      if (doubts.length === 0) return write(draft, doubts);
      asked = draft;
      stage.value = { stage: 'asking', doubts, draft };
      ports.cue('question');
      return 'asking';
    },
    async confirm() {
      const now = stage.value;
      return asked === null || now.stage !== 'asking' ? writing : write(asked, now.doubts);
    },
    reset() {
      asked = null;
      if (writing === null) stage.value = IDLE;
    },
  };
}
