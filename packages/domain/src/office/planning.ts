import { z } from 'zod';

import { MAX_BAG_GRAMS, kgFromGrams } from '../weight.ts';
import { idSchema, instructionSchema } from '../wire/model.ts';
import { hasFittingBreak } from './hours.ts';
import { byId, done, loadSchema, nameSchema, officeDateSchema, type OfficeRoute } from './route.ts';
import { READS_FARM } from './workforce.ts';

const PLAN = ['harvest.plan'] as const;
const MAX_TEAMS = 500;
/** Above what a number such as `1,200` becomes when its comma is taken for a decimal one. */
const MIN_KG = 5;
const MAX_KG = 100_000;
const MAX_HECTARES = 100_000;

const blockFieldsSchema = z.object({
  name: nameSchema,
  crop: nameSchema,
  cultivar: nameSchema.nullable(),
  hectares: z.number().min(0.01).max(MAX_HECTARES).nullable(),
  puc: nameSchema.nullable().describe('The production unit code.'),
});

const blockSchema = blockFieldsSchema.extend({ id: z.string() });

const instructionFieldsSchema = z
  .object({
    date: officeDateSchema,
    blockId: idSchema,
    targetKgPerWorker: z.number().min(MIN_KG).max(MAX_KG),
    workdayStart: instructionSchema.shape.workdayStart,
    workdayEnd: instructionSchema.shape.workdayEnd,
    breakStart: instructionSchema.shape.breakStart.optional(),
    breakEnd: instructionSchema.shape.breakEnd.optional(),
    binCapacityKg: z.number().min(MIN_KG).max(MAX_KG),
    tareKg: z.number().min(0).max(kgFromGrams(MAX_BAG_GRAMS)),
    teamIds: z
      .array(idSchema)
      .max(MAX_TEAMS)
      .describe('Standing teams. Their members are copied as they are now.'),
  })
  .refine((fields) => fields.workdayStart < fields.workdayEnd, {
    path: ['workdayEnd'],
    error: 'is not after the start',
  })
  .refine(hasFittingBreak, {
    path: ['breakEnd'],
    error: 'does not end a break inside the workday',
  });

const plannedSchema = instructionSchema.extend({
  teams: z.array(z.object({ id: z.string(), name: z.string(), workers: z.int() })),
  picked: loadSchema,
});

export type Block = z.infer<typeof blockSchema>;
export type InstructionFields = z.infer<typeof instructionFieldsSchema>;
export type PlannedInstruction = z.infer<typeof plannedSchema>;

/** Blocks, and the instructions for picking them. */
export const planningRoutes = {
  listBlocks: {
    method: 'GET',
    path: '/office/api/blocks',
    summary: 'Lists the blocks.',
    access: READS_FARM,
    reply: z.array(blockSchema),
    problems: [],
  },
  addBlock: {
    method: 'POST',
    path: '/office/api/blocks',
    summary: 'Adds a block.',
    access: PLAN,
    body: blockFieldsSchema,
    reply: byId,
    problems: ['name_taken'],
  },
  editBlock: {
    method: 'PUT',
    path: '/office/api/blocks/:id',
    summary: 'Changes a block. Instructions that have been checked out keep its old name and crop.',
    access: PLAN,
    params: byId,
    body: blockFieldsSchema,
    reply: done,
    problems: ['not_found', 'name_taken'],
  },
  listPlanned: {
    method: 'GET',
    path: '/office/api/instructions',
    summary: "Lists one date's instructions, with their teams and what has been picked.",
    access: READS_FARM,
    query: z.object({ date: officeDateSchema }),
    reply: z.array(plannedSchema),
    problems: [],
  },
  addInstruction: {
    method: 'POST',
    path: '/office/api/instructions',
    summary: 'Creates an instruction.',
    access: PLAN,
    body: instructionFieldsSchema,
    reply: byId,
    problems: ['not_found'],
  },
  editInstruction: {
    method: 'PUT',
    path: '/office/api/instructions/:id',
    summary: 'Changes an instruction. Once it is checked out, its date and block stay.',
    access: PLAN,
    params: byId,
    body: instructionFieldsSchema,
    reply: done,
    problems: ['not_found', 'instruction_in_use', 'instruction_handed_in', 'period_closed'],
  },
  copyInstructions: {
    method: 'POST',
    path: '/office/api/instructions/copy',
    summary: "Copies a date's instructions to another, skipping those that are already there.",
    access: PLAN,
    body: z.object({ from: officeDateSchema, to: officeDateSchema }),
    reply: z.object({ copied: z.int(), skipped: z.int() }),
    problems: [],
  },
  cancelInstruction: {
    method: 'POST',
    path: '/office/api/instructions/:id/cancel',
    summary: 'Removes an instruction that nobody has used.',
    access: PLAN,
    params: byId,
    reply: done,
    problems: ['not_found', 'instruction_in_use'],
  },
} as const satisfies Record<string, OfficeRoute>;
