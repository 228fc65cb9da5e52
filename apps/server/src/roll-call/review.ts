import { byPrecedence, namedOf, saySame } from '@harvest/domain';
import type { Dispute, HeldRollCall, Said } from '@harvest/domain/office';

import type { Context } from '../context.ts';
import { getOwned } from '../database/owned.ts';
import { instructionsIn, type Scope } from '../instructions/scope.ts';
import { readPeople, readUserNames } from '../workers/worker-rows.ts';
import { workerIdIn, type People } from './attendance.ts';
import { heldMarks, readCountedMarks, readMarks, type SignedMark } from './marks.ts';

function saidBy(userNames: Map<string, string>, mark: SignedMark): Said {
  const { present, startTime, endTime } = mark;
  return { supervisorName: userNames.get(mark.markedBy) ?? '?', present, startTime, endTime };
}

/** Each supervisor's last word on a worker or on rain, where they differ and the office has not spoken. */
export function disputesAmong(marks: SignedMark[], people: People): SignedMark[][] {
  if (marks.every(({ markedBy }) => markedBy === marks[0]?.markedBy)) return [];
  const workerIdOf = workerIdIn(people);
  const bySubject = Map.groupBy(marks.toSorted(byPrecedence), ({ workerId }) =>
    workerIdOf(workerId ?? ''),
  );
  return Array.from(bySubject.values(), (all) =>
    all.filter((mark) => mark === all.findLast(({ markedBy }) => markedBy === mark.markedBy)),
  ).filter((lasts) => {
    const standing = lasts.at(-1);
    return standing?.checkoutId && lasts.some((mark) => !saySame(mark, standing));
  });
}

/** Where two supervisors disagree, on those dates. */
export async function readDisputes(context: Context, scope: Scope): Promise<Dispute[]> {
  const people = await readPeople(context, scope.orgId);
  const userNames = await readUserNames(context, scope.orgId);
  const disputes: Dispute[] = [];
  for (const instruction of await instructionsIn(context, scope).selectAll().execute()) {
    const { id: instructionId, date, blockName } = instruction;
    for (const marks of disputesAmong(await readCountedMarks(context, instruction), people)) {
      const worker = people.get(marks[0]?.workerId ?? '');
      const said = marks.map((mark) => saidBy(userNames, mark));
      disputes.push({
        instructionId,
        date,
        blockName,
        worker: worker ? namedOf(worker) : null,
        marks: said,
      });
    }
  }
  return disputes;
}

/** The marks that came after hand-in, without permission or in a file, by instruction. */
export async function readHeldRollCalls(context: Context, orgId: string): Promise<HeldRollCall[]> {
  const held = heldMarks(context, orgId);
  const places = await held.select('instructionId').distinct().execute();
  const people = await readPeople(context, orgId);
  const userNames = await readUserNames(context, orgId);
  return Promise.all(
    places.map(async ({ instructionId }) => {
      const { date, blockName } = await getOwned(context, 'instructions', orgId, instructionId);
      const marks = (await readMarks(held.where('instructionId', '=', instructionId)))
        .sort(byPrecedence)
        .map((mark) => ({
          ...saidBy(userNames, mark),
          id: mark.id,
          name: mark.workerId && (people.get(mark.workerId)?.name ?? '?'),
        }));
      return { instructionId, date, blockName, marks };
    }),
  );
}
