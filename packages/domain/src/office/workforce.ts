import { z } from 'zod';

import { LOCALES } from '../locale.ts';
import { idSchema } from '../wire/model.ts';
import { columnMappingSchema, rosterFaultSchema } from './roster.ts';
import {
  byId,
  done,
  fileReply,
  idsSchema,
  nameSchema,
  reasonSchema,
  type OfficeRoute,
} from './route.ts';

export const MAX_SPARE_TAGS = 200;

const PLAN = ['harvest.plan'] as const;
export const READS_FARM = ['harvest.plan', 'harvest.report', 'harvest.correct'] as const;

const workerFieldsSchema = z.object({
  workerNumber: nameSchema,
  name: nameSchema,
  teamId: idSchema.nullable(),
  active: z.boolean(),
});

const farmWorkerSchema = workerFieldsSchema.extend({
  id: z.string(),
  tagCode: z.string(),
  spare: z.boolean().describe('A spare tag, which has not been given a name yet.'),
});

const standingTeamSchema = z.object({ id: z.string(), name: z.string() });

const importedFieldsSchema = z.object({
  name: z.string(),
  team: z.string().nullable(),
  tagCode: z.string().nullable(),
  active: z.boolean(),
});

const importSchema = z.object({
  mapping: columnMappingSchema,
  /** The file's first rows, by which its columns can be mapped by hand. */
  top: z.array(z.array(z.string())),
  faults: z.array(rosterFaultSchema),
  /** Only the rows that add or change something. */
  changes: z.array(
    z.object({
      row: z.int(),
      workerNumber: z.string(),
      before: importedFieldsSchema.nullable(),
      after: importedFieldsSchema,
    }),
  ),
  unchanged: z.int(),
  newTeams: z.array(z.string()),
  applied: z.boolean(),
});

export type FarmWorker = z.infer<typeof farmWorkerSchema>;
export type StandingTeam = z.infer<typeof standingTeamSchema>;
export type WorkerImport = z.infer<typeof importSchema>;

/** Workers, their standing teams and their tags. */
export const workforceRoutes = {
  listWorkers: {
    method: 'GET',
    path: '/office/api/workers',
    summary: 'Lists the workers, by number, and the standing teams.',
    access: READS_FARM,
    reply: z.object({ workers: z.array(farmWorkerSchema), teams: z.array(standingTeamSchema) }),
    problems: [],
  },
  addWorker: {
    method: 'POST',
    path: '/office/api/workers',
    summary: 'Adds a worker, with a new tag.',
    access: PLAN,
    body: workerFieldsSchema,
    reply: byId,
    problems: ['number_taken', 'not_found'],
  },
  editWorker: {
    method: 'PUT',
    path: '/office/api/workers/:id',
    summary: 'Changes a worker, or gives a spare tag its name.',
    access: PLAN,
    params: byId,
    body: workerFieldsSchema,
    reply: done,
    problems: ['number_taken', 'not_found'],
  },
  editWorkers: {
    method: 'POST',
    path: '/office/api/workers/bulk',
    summary: 'Moves workers to a team, or makes them active or inactive.',
    access: PLAN,
    body: z.object({ ids: idsSchema, teamId: idSchema.nullish(), active: z.boolean().optional() }),
    reply: done,
    problems: ['not_found'],
  },
  replaceTag: {
    method: 'POST',
    path: '/office/api/workers/:id/tag',
    summary: 'Gives a worker the tag that is named, or a new one. The old one stops working.',
    access: PLAN,
    params: byId,
    body: z.object({ tagCode: nameSchema.optional() }),
    reply: done,
    problems: ['not_found', 'tag_taken'],
  },
  addSpareTags: {
    method: 'POST',
    path: '/office/api/spare-tags',
    summary: 'Makes tags for pickers who turn up unannounced.',
    access: PLAN,
    body: z.object({ count: z.int().min(1).max(MAX_SPARE_TAGS) }),
    reply: z.object({ ids: z.array(z.string()) }),
    problems: [],
  },
  mergeWorker: {
    method: 'POST',
    path: '/office/api/workers/:id/merge',
    summary: "Counts a spare tag's bags, past and future, as an existing worker's.",
    access: PLAN,
    params: byId,
    body: z.object({ intoId: idSchema, reason: reasonSchema }),
    reply: done,
    problems: ['not_found', 'cannot_merge'],
  },
  printTags: {
    method: 'POST',
    path: '/office/api/tags',
    summary: "Gives these workers' tags as an A4 PDF.",
    access: PLAN,
    body: z.object({ ids: idsSchema, locale: z.enum(LOCALES) }),
    reply: fileReply,
    problems: ['not_found'],
  },
  importWorkers: {
    method: 'POST',
    path: '/office/api/workers/import',
    summary: 'Previews a CSV or XLSX worker list, or takes all of it in if nothing in it is wrong.',
    access: PLAN,
    body: z.object({
      file: z.string().describe('Its bytes, in base 64.'),
      mapping: columnMappingSchema.optional(),
      apply: z.boolean(),
    }),
    reply: importSchema,
    problems: [
      'file_too_large',
      'too_many_rows',
      'unreadable_file',
      'stray_quote',
      'old_excel',
      'empty_file',
    ],
  },
  addTeam: {
    method: 'POST',
    path: '/office/api/teams',
    summary: 'Adds a standing team.',
    access: PLAN,
    body: z.object({ name: nameSchema }),
    reply: byId,
    problems: ['name_taken'],
  },
  renameTeam: {
    method: 'PUT',
    path: '/office/api/teams/:id',
    summary: 'Renames a standing team.',
    access: PLAN,
    params: byId,
    body: z.object({ name: nameSchema }),
    reply: done,
    problems: ['not_found', 'name_taken'],
  },
  removeTeam: {
    method: 'POST',
    path: '/office/api/teams/:id/remove',
    summary: 'Removes a standing team. Its workers stay, and so do the teams of instructions.',
    access: PLAN,
    params: byId,
    reply: done,
    problems: ['not_found'],
  },
} as const satisfies Record<string, OfficeRoute>;
