import { z } from 'zod';

import { LOCALES } from '../locale.ts';
import { idSchema, namedSchema, officeDateSchema, periodSchema } from '../wire/model.ts';
import { payFiguresSchema, paySchema } from '../wire/pay.ts';
import { byId, done, fileReply, idsSchema, type OfficeRoute } from './route.ts';
import { EXPORT_FORMATS } from './watching.ts';

const PAY = ['harvest.pay'] as const;
/** Far above any farm's, and low enough to catch cents that were typed as rand. */
export const MAX_HOURLY_CENTS = 100_000;
export const MAX_PER_KG_CENTS = 10_000;

const hourlyCentsSchema = z.int().min(1).max(MAX_HOURLY_CENTS);
const perKgCentsSchema = z.int().min(0).max(MAX_PER_KG_CENTS);

const rateSchema = z.discriminatedUnion('basis', [
  z.object({ basis: z.literal('piece'), perKgCents: perKgCentsSchema.min(1) }),
  z.object({
    basis: z.literal('hourly'),
    hourlyCents: hourlyCentsSchema,
    perKgCents: perKgCentsSchema.describe('The bonus.'),
  }),
]);

const minimumWageSchema = z.object({ from: officeDateSchema, hourlyCents: hourlyCentsSchema });
const closedSchema = periodSchema.extend({ closedAt: z.string(), closedBy: z.string() });

const workingSchema = z.object({
  minimumHourlyCents: z.int(),
  parts: z.array(
    z.object({
      instructionId: z.string(),
      blockName: z.string(),
      minutes: z.int(),
      grams: z.int(),
      targetGrams: z.int().describe('For these minutes.'),
      rate: rateSchema.nullable(),
    }),
  ),
});

const payLineSchema = payFiguresSchema.extend({
  date: z.string(),
  isAdjustment: z.boolean(),
  working: workingSchema.describe('Of an adjustment: the whole day, as it was worked out again.'),
});

const sumSchema = payFiguresSchema.extend({
  days: z.int(),
  adjustmentCents: z.int().describe('The part of the other figures that is for earlier days.'),
});

const ratedSchema = byId.extend({
  date: z.string(),
  blockName: z.string(),
  crop: z.string(),
  rate: rateSchema.nullable(),
  frozen: z.boolean(),
});

export type Working = z.infer<typeof workingSchema>;
export type PayLine = z.infer<typeof payLineSchema>;
export type PaySum = z.infer<typeof sumSchema>;
export type ClosedPeriod = z.infer<typeof closedSchema>;
export type RatedInstruction = z.infer<typeof ratedSchema>;

/** Rates, and the pay sheet. */
export const payingRoutes = {
  getPaySetUp: {
    method: 'GET',
    path: '/office/api/pay/set-up',
    summary: 'Lists the minimum wages and the closed periods, oldest first.',
    access: PAY,
    reply: z.object({ minimumWages: z.array(minimumWageSchema), closed: z.array(closedSchema) }),
    problems: [],
  },
  setMinimumWages: {
    method: 'PUT',
    path: '/office/api/pay/minimum-wages',
    summary: 'Sets or, with no amount, removes the minimum wage from each of some dates.',
    access: PAY,
    body: z.object({
      wages: z
        .array(minimumWageSchema.extend({ hourlyCents: hourlyCentsSchema.nullable() }))
        .max(100),
    }),
    reply: done,
    problems: ['period_closed'],
  },
  listRates: {
    method: 'GET',
    path: '/office/api/pay/rates',
    summary: "Lists some dates' instructions with their rates.",
    access: PAY,
    query: periodSchema,
    reply: z.array(ratedSchema),
    problems: [],
  },
  setRate: {
    method: 'PUT',
    path: '/office/api/pay/rates',
    summary: 'Gives instructions a rate, all or none.',
    access: PAY,
    body: z.object({ instructionIds: idsSchema, rate: rateSchema }),
    reply: done,
    problems: ['not_found', 'period_closed'],
  },
  getPaySheet: {
    method: 'GET',
    path: '/office/api/pay/sheet',
    summary: "Sums each worker's pay for any dates, and says what is still outstanding.",
    access: PAY,
    query: periodSchema,
    reply: z.object({
      workers: z.array(namedSchema.extend(sumSchema.shape)),
      total: sumSchema,
      outstanding: paySchema.shape.outstanding,
      state: z.enum(['open', 'partly_closed', 'closed']),
      version: z.string().describe('Changes with any figure.'),
    }),
    problems: [],
  },
  getWorkerPay: {
    method: 'GET',
    path: '/office/api/pay/workers/:id',
    summary: "Gives one worker's part of the pay sheet, day by day.",
    access: PAY,
    params: byId,
    query: periodSchema,
    reply: namedSchema.extend({ lines: z.array(payLineSchema), total: sumSchema }),
    problems: ['not_found'],
  },
  closePaySheet: {
    method: 'POST',
    path: '/office/api/pay/close',
    summary: 'Freezes the figures and rates of some dates, as they were shown.',
    access: PAY,
    body: periodSchema.extend({ version: idSchema }),
    reply: done,
    problems: ['period_closed', 'cannot_close', 'already_decided'],
  },
  exportPaySheet: {
    method: 'GET',
    path: '/office/api/pay/export',
    summary: 'Gives the pay sheet as XLSX or CSV, a row for each worker.',
    access: PAY,
    query: periodSchema.extend({ format: z.enum(EXPORT_FORMATS), locale: z.enum(LOCALES) }),
    reply: fileReply,
    problems: [],
  },
  printStatements: {
    method: 'GET',
    path: '/office/api/pay/statements',
    summary: 'Gives a PDF with a page for each worker, or for one.',
    access: PAY,
    query: periodSchema.extend({ workerId: idSchema.optional(), locale: z.enum(LOCALES) }),
    reply: fileReply,
    problems: ['not_found'],
  },
  listTopUps: {
    method: 'GET',
    path: '/office/api/pay/top-ups',
    summary: 'Lists who will need a top-up on one date if they go on at their pace so far.',
    access: PAY,
    query: z.object({ date: officeDateSchema }),
    reply: z.object({
      workers: z.array(
        namedSchema.extend({
          blockName: z.string(),
          kg: z.number(),
          expectedKg: z.number(),
          topUpCents: z.int(),
        }),
      ),
      unrated: z.array(z.string()).describe('Blocks that are left out, since they have no rate.'),
    }),
    problems: [],
  },
  listBlockCosts: {
    method: 'GET',
    path: '/office/api/pay/block-costs',
    summary: "Gives each block's wages for each kilogram, over any dates.",
    access: PAY,
    query: periodSchema,
    reply: z.array(
      z.object({
        blockId: z.string(),
        perKgCents: z.number().nullable().describe('Null while bags lack a rate or hours.'),
      }),
    ),
    problems: [],
  },
} as const satisfies Record<string, OfficeRoute>;
