import { z } from 'zod';

import { LOCALES } from '../locale.ts';
import {
  checkoutSchema,
  idSchema,
  instructionSchema,
  MAX_NAME_LENGTH,
  namedSchema,
  periodSchema,
  textSchema,
} from '../wire/model.ts';
import { byId, fileReply, loadSchema, officeDateSchema, type OfficeRoute } from './route.ts';

/** A phone in the foreground is heard from every half minute, so after this long it is silent. */
export const SILENT_AFTER_MS = 10 * 60_000;
export const BAGS_PER_PAGE = 100;
export const REPORT_GROUPS = ['worker', 'team', 'block', 'day'] as const;
export const EXPORT_FORMATS = ['xlsx', 'comma', 'semicolon'] as const;

const REPORT = ['harvest.report'] as const;
export const READS_BAGS = ['harvest.report', 'harvest.correct', 'harvest.pay'] as const;

const heardCheckoutSchema = checkoutSchema.extend({ lastHeardAt: z.string() });

const progressSchema = z.object({
  instruction: instructionSchema,
  workers: z.int(),
  picked: loadSchema,
  bins: z.int(),
  targetKg: z.number().describe("All its workers' targets together."),
  expectedKg: z.number(),
  checkouts: z.array(heardCheckoutSchema),
});

const todaySchema = z.object({
  now: z.string(),
  instructions: z.array(progressSchema),
  curve: z.array(
    z.object({
      atMs: z.number(),
      time: z.string(),
      pickedKg: z.number().nullable(),
      targetKg: z.number(),
    }),
  ),
  places: z.array(
    z.object({ instructionId: z.string(), lat: z.number(), lon: z.number(), bags: z.int() }),
  ),
});

export const bagRowSchema = namedSchema.extend({
  id: z.string(),
  instructionId: z.string(),
  recordedAt: z.string(),
  kg: z.number(),
  binNumber: z.string().nullable(),
  supervisorName: z.string(),
  source: z.enum(['scale', 'manual', 'office']),
  state: z.enum(['counted', 'held', 'dismissed', 'voided']),
});

const binRowSchema = loadSchema.extend({
  id: z.string(),
  binNumber: z.string(),
  status: z.enum(['filling', 'full']),
  capacityKg: z.number(),
  instructionId: z.string(),
  date: z.string(),
  blockName: z.string(),
  crop: z.string(),
});

const outstandingSchema = z.object({
  /** Check-outs that are still open, or that the office closed without the phone's proof. */
  phones: z.array(
    z.object({
      instructionId: z.string(),
      date: z.string(),
      blockName: z.string(),
      supervisorName: z.string(),
      unverified: z.boolean(),
    }),
  ),
  heldBags: z.int(),
});

const reportRowSchema = loadSchema.extend({
  id: z.string(),
  label: z.string().describe('Empty for those who were in no team.'),
  workerNumber: z.string().nullable(),
  days: z.int(),
  hectares: z.number().nullable(),
  tonsPerHectare: z.number().nullable(),
});

const binParams = z.object({ instructionId: idSchema, id: idSchema });

export type Progress = z.infer<typeof progressSchema>;
export type Today = z.infer<typeof todaySchema>;
export type BagRow = z.infer<typeof bagRowSchema>;
export type BinRow = z.infer<typeof binRowSchema>;
export type Outstanding = z.infer<typeof outstandingSchema>;
export type Period = z.infer<typeof periodSchema>;
export type ReportGroup = (typeof REPORT_GROUPS)[number];
export type ReportRow = z.infer<typeof reportRowSchema>;

/** What has been picked: today, in detail, and over any dates. */
export const watchingRoutes = {
  getToday: {
    method: 'GET',
    path: '/office/api/today',
    summary: "Gives one date's harvest at a glance.",
    access: REPORT,
    query: z.object({ date: officeDateSchema }),
    reply: todaySchema,
    problems: [],
  },
  getProgress: {
    method: 'GET',
    path: '/office/api/instructions/:id',
    summary: 'Gives an instruction with its ranking and its bins.',
    access: READS_BAGS,
    params: byId,
    reply: progressSchema.extend({
      now: z.string(),
      ranking: z.array(
        namedSchema.extend({
          ...loadSchema.shape,
          rank: z.int(),
          team: z.string().nullable(),
          pace: z.number().nullable(),
        }),
      ),
      binRows: z.array(binRowSchema),
    }),
    problems: ['not_found'],
  },
  listBags: {
    method: 'GET',
    path: '/office/api/instructions/:id/bags',
    summary: "Lists a page of an instruction's bags, or of one worker's there, newest first.",
    access: READS_BAGS,
    params: byId,
    query: z.object({ workerId: idSchema.optional(), page: z.string().regex(/^[1-9]\d{0,5}$/) }),
    reply: z.object({ total: z.int(), bags: z.array(bagRowSchema) }),
    problems: ['not_found'],
  },
  listWorkerDays: {
    method: 'GET',
    path: '/office/api/workers/:id/days',
    summary: 'Lists what a worker has picked on each instruction, newest first.',
    access: REPORT,
    params: byId,
    reply: namedSchema.extend({
      days: z.array(
        loadSchema.extend({
          instructionId: z.string(),
          date: z.string(),
          blockName: z.string(),
          crop: z.string(),
          targetKg: z.number(),
        }),
      ),
    }),
    problems: ['not_found'],
  },
  findBins: {
    method: 'GET',
    path: '/office/api/bins',
    summary: "Finds the newest bins with a number or, with no number, lists a date's.",
    access: REPORT,
    query: z.object({ number: textSchema(MAX_NAME_LENGTH).optional(), date: officeDateSchema }),
    reply: z.array(binRowSchema),
    problems: [],
  },
  getBin: {
    method: 'GET',
    path: '/office/api/instructions/:instructionId/bins/:id',
    summary: 'Gives a bin, with who picked into it.',
    access: REPORT,
    params: binParams,
    reply: binRowSchema.extend({
      cultivar: z.string().nullable(),
      puc: z.string().nullable(),
      pickers: z.array(namedSchema.extend(loadSchema.shape)),
    }),
    problems: ['not_found'],
  },
  printBinTicket: {
    method: 'GET',
    path: '/office/api/instructions/:instructionId/bins/:id/ticket',
    summary: "Gives a bin's ticket as a PDF.",
    access: REPORT,
    params: binParams,
    query: z.object({ locale: z.enum(LOCALES) }),
    reply: fileReply,
    problems: ['not_found'],
  },
  getReport: {
    method: 'GET',
    path: '/office/api/report',
    summary: 'Sums any dates by worker, team, block or day, and says what is still outstanding.',
    access: REPORT,
    query: periodSchema.extend({ by: z.enum(REPORT_GROUPS) }),
    reply: z.object({
      rows: z.array(reportRowSchema),
      total: loadSchema,
      outstanding: outstandingSchema,
    }),
    problems: [],
  },
  exportReport: {
    method: 'GET',
    path: '/office/api/export',
    summary: 'Gives a report, or every bag, as XLSX or CSV.',
    access: REPORT,
    query: periodSchema.extend({
      by: z.enum([...REPORT_GROUPS, 'bag']),
      format: z.enum(EXPORT_FORMATS),
      locale: z.enum(LOCALES),
    }),
    reply: fileReply,
    problems: ['too_many_rows'],
  },
} as const satisfies Record<string, OfficeRoute>;
