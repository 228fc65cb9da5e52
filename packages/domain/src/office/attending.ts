import { z } from 'zod';

import { namedSchema, timeSchema } from '../wire/model.ts';
import { byId, done, idsSchema, reasonSchema, type OfficeRoute } from './route.ts';
import { READS_BAGS } from './watching.ts';

const CORRECT = ['harvest.correct'] as const;

const attendeeSchema = namedSchema.extend({
  state: z.enum(['present', 'absent', 'unmarked']),
  start: timeSchema.nullable(),
  end: timeSchema.nullable(),
  minutes: z.int().describe('Paid here: less the break, and hours on a later instruction.'),
  markedBy: z.string().nullable().describe('Null for a worker who is present by a bag alone.'),
});

const saidSchema = z.object({
  supervisorName: z.string(),
  present: z.boolean(),
  startTime: timeSchema.nullable(),
  endTime: timeSchema.nullable(),
});

const placeSchema = z.object({
  instructionId: z.string(),
  date: z.string(),
  blockName: z.string(),
});

export const disputeSchema = placeSchema.extend({
  worker: namedSchema.nullable().describe('Null where it is about rain.'),
  marks: z.array(saidSchema).describe("Each supervisor's last. The last of them stands."),
});

export const heldRollCallSchema = placeSchema.extend({
  marks: z.array(saidSchema.extend({ id: z.string(), name: z.string().nullable() })),
});

export type Attendee = z.infer<typeof attendeeSchema>;
export type Said = z.infer<typeof saidSchema>;
export type Dispute = z.infer<typeof disputeSchema>;
export type HeldRollCall = z.infer<typeof heldRollCallSchema>;

/** The roll call in the office. */
export const attendingRoutes = {
  listHours: {
    method: 'GET',
    path: '/office/api/instructions/:id/hours',
    summary: "Lists an instruction's workers with their hours.",
    access: READS_BAGS,
    params: byId,
    reply: z.object({ rainTime: timeSchema.nullable(), workers: z.array(attendeeSchema) }),
    problems: ['not_found'],
  },
  correctHours: {
    method: 'POST',
    path: '/office/api/instructions/:id/hours',
    summary: "Sets workers' hours, or marks them absent. No supervisor's mark overrules it.",
    access: CORRECT,
    params: byId,
    body: z
      .object({
        workerIds: idsSchema,
        present: z.boolean(),
        startTime: timeSchema.nullable().describe("Null keeps each worker's own."),
        endTime: timeSchema.nullable(),
        reason: reasonSchema,
      })
      .refine(
        ({ present, startTime, endTime }) =>
          !present || !startTime || !endTime || startTime < endTime,
        {
          path: ['endTime'],
          error: 'is not after the start',
        },
      ),
    reply: done,
    problems: ['not_found', 'has_bags'],
  },
  correctDay: {
    method: 'POST',
    path: '/office/api/instructions/:id/day',
    summary: 'Sets the unpaid break and when rain stopped work, also after hand-in.',
    access: CORRECT,
    params: byId,
    body: z.object({
      breakStart: timeSchema.nullable(),
      breakEnd: timeSchema.nullable(),
      rainTime: timeSchema.nullable(),
      reason: reasonSchema,
    }),
    reply: done,
    problems: ['not_found'],
  },
  decideMarks: {
    method: 'POST',
    path: '/office/api/instructions/:id/marks',
    summary: 'Accepts or dismisses held marks, all or none.',
    access: CORRECT,
    params: byId,
    body: z.object({ markIds: idsSchema, accept: z.boolean(), reason: reasonSchema }),
    reply: done,
    problems: ['not_found', 'already_decided'],
  },
} as const satisfies Record<string, OfficeRoute>;
