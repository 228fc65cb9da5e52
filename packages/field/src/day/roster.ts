import { normaliseCode, type Team, type Worker } from '@harvest/domain';

import type { DayDetails } from './records.ts';

export interface Roster {
  byId: ReadonlyMap<string, Worker>;
  find: (identifiedBy: 'tag' | 'number', code: string) => Worker | undefined;
  /** The worker with that number, or else those whose name or number has the text in it. */
  search: (text: string) => Worker[];
  teamOf: (worker: Worker) => Team | null;
  /** What worker numbers hold besides digits, so that the keypad can offer it. */
  numberLetters: string[];
}

/** Without case or accents, so that `zoe` finds Zoë. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Makes an instruction's workers quick to look up. */
export function indexRoster({ roster, teams }: DayDetails): Roster {
  const listed = new Map(roster.map((worker) => [worker.id, worker]));
  // A spare tag that has been merged leads to the worker whose it turned out to be.
  const indexBy = (keyOf: (worker: Worker) => string): Map<string, Worker> =>
    new Map(roster.map((worker) => [keyOf(worker), listed.get(worker.mergedInto ?? '') ?? worker]));
  const byCode = {
    tag: indexBy((worker) => normaliseCode(worker.tagCode)),
    number: indexBy((worker) => normaliseCode(worker.workerNumber)),
  };
  return {
    byId: indexBy((worker) => worker.id),
    find: (identifiedBy, code) => byCode[identifiedBy].get(normaliseCode(code)),
    search(text) {
      const sought = plain(text).trim();
      if (sought === '') return [];
      const exact = byCode.number.get(normaliseCode(text));
      if (exact !== undefined) return [exact];
      return roster.filter(
        ({ name, workerNumber, mergedInto }) =>
          mergedInto === undefined && plain(`${name} ${workerNumber}`).includes(sought),
      );
    },
    teamOf: (worker) => teams.find((team) => team.id === worker.teamId) ?? null,
    numberLetters: [...new Set([...byCode.number.keys()].join('').replace(/\d/g, ''))].sort(),
  };
}
