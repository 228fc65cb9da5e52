import { normaliseCode, searchWorkers, type Team, type Worker } from '@harvest/domain';

import type { DayDetails } from './records.ts';

export interface Roster {
  byId: ReadonlyMap<string, Worker>;
  find: (identifiedBy: 'tag' | 'number', code: string) => Worker | undefined;
  search: (text: string) => Worker[];
  teamOf: (worker: Worker) => Team | null;
  /** What worker numbers hold besides digits, so that the keypad can offer it. */
  numberLetters: string[];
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
    search: (text) =>
      searchWorkers(
        roster.filter(({ mergedInto }) => mergedInto === undefined),
        text,
      ),
    teamOf: (worker) => teams.find((team) => team.id === worker.teamId) ?? null,
    numberLetters: [...new Set([...byCode.number.keys()].join('').replace(/\d/g, ''))].sort(),
  };
}
