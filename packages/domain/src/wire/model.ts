import { z } from 'zod';

import { MAX_BIN_NUMBER_LENGTH } from '../bins.ts';
import { LOCALES } from '../locale.ts';

export const MAX_ID_LENGTH = 100;
export const MAX_NAME_LENGTH = 100;
const MAX_BIN_KG = 100_000;
const FIRST_MOMENT_MS = Date.parse('0001-01-01T00:00:00Z');
const LAST_MOMENT_MS = Date.parse('9999-12-31T23:59:59Z');

/** Text that every database can store and give back unchanged. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !/[\0\ud800-\udfff]/u.test(text), 'has a character that is not text');
}

export const idSchema = textSchema(MAX_ID_LENGTH).min(1);
export const dateSchema = z.iso.date();
/** Years that no database or date library stumbles over. */
export const officeDateSchema = z.iso
  .date()
  .regex(/^2[01]\d\d-/, 'is outside the years 2000 to 2199');
export const periodSchema = z.object({ from: officeDateSchema, to: officeDateSchema });
export const timeSchema = z.iso.time({ precision: -1 });
const momentSchema = z.iso.datetime({ offset: true }).refine((moment) => {
  const epochMs = Date.parse(moment);
  return epochMs >= FIRST_MOMENT_MS && epochMs <= LAST_MOMENT_MS;
}, 'is outside the years 1 to 9999');

// Roles, permissions and reasons are plain text in replies, so that a newer server can add some.
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  orgId: z.string(),
  roles: z.array(z.string()),
  permissions: z.array(z.string()),
  locale: z.enum(LOCALES),
  biometricEnabled: z.boolean().describe('False from the server: each phone keeps its own choice.'),
  disabled: z.boolean().describe('A disabled account can only deliver the bags that it has.'),
});

export const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  demo: z.boolean(),
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  organisation: organisationSchema,
  issuedAt: momentSchema.describe("The server's clock."),
});

export const instructionSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  date: dateSchema,
  blockId: z.string(),
  blockName: z.string(),
  crop: z.string(),
  targetKgPerWorker: z.number(),
  workdayStart: timeSchema,
  workdayEnd: timeSchema,
  breakStart: timeSchema.nullable().describe('Of the unpaid break, if there is one.'),
  breakEnd: timeSchema.nullable(),
  takesRollCall: z.boolean().describe('The farm works out pay, and so needs hours.'),
  timeZone: z.string(),
  binCapacityKg: z.number(),
  tareKg: z.number().describe("The container's weight, or 0."),
  status: z.enum(['open', 'checked_out', 'handed_in']),
  recovered: z.boolean().describe('Made again from a receipt, after a restore.'),
  supervisorIds: z.array(z.string()).describe('Everyone who has checked it out.'),
  supervisors: z.array(z.object({ id: z.string(), name: z.string(), handedIn: z.boolean() })),
});

export const checkoutSchema = z.object({
  id: z.string(),
  instructionId: z.string(),
  supervisorId: z.string(),
  supervisorName: z.string(),
  deviceId: z.string(),
  binLetter: z.string().describe('Leads the automatic numbers of its bins.'),
  checkedOutAt: momentSchema,
  handedInAt: momentSchema.nullable(),
  unverified: z.boolean().describe("Closed by the office, without the phone's proof."),
});

export const workerSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  workerNumber: z.string(),
  tagCode: z.string(),
  name: z.string(),
  teamId: z.string().nullable().describe("Null outside this instruction's teams."),
  active: z.boolean(),
  mergedInto: z.string().optional().describe("This spare tag's bags count as that worker's."),
});

export const teamSchema = z.object({ id: z.string(), name: z.string(), instructionId: z.string() });

export const sentBinSchema = z.object({
  id: z.guid(),
  binNumber: textSchema(MAX_BIN_NUMBER_LENGTH).min(1),
  capacityKg: z.number().min(0).max(MAX_BIN_KG),
  status: z.enum(['filling', 'full']),
  openedAt: momentSchema,
  closedAt: momentSchema.nullish(),
});

export const binSchema = sentBinSchema.extend({
  closedAt: momentSchema.nullable(),
  instructionId: z.string(),
  filledKg: z.number().describe('The sum of its counted bags.'),
  openedBy: z.string(),
});

export const sentBagSchema = z.object({
  id: z.guid(),
  workerId: idSchema,
  binId: z.guid(),
  weightKg: z.number().describe('Net.'),
  source: z.enum(['scale', 'manual']),
  identifiedBy: z.enum(['tag', 'number']),
  recordedAt: momentSchema,
  lat: z.number().nullish(),
  lon: z.number().nullish(),
  accuracyM: z.number().nullish(),
  deleted: z.boolean().optional().describe('True voids the bag.'),
  tareKg: z.number().optional().describe('What was taken off the reading.'),
  scaleName: textSchema(MAX_NAME_LENGTH).nullish(),
  replaces: z.guid().nullish().describe('The bag that this one corrects, and so voids.'),
});

const bagStatusSchema = z.enum(['counted', 'held', 'dismissed']);

export const feedBagSchema = sentBagSchema.extend({
  instructionId: z.string().optional(),
  checkoutId: z.string().nullable().describe('Null for a bag that was made in the office.'),
  supervisorId: z.string().optional(),
  deviceId: z.string().nullable().optional(),
  deleted: z.boolean(),
  status: bagStatusSchema,
  reason: z.string().optional(),
  voidRequested: z.boolean().optional().describe('A void was left for the office to decide.'),
});

export const bagResultSchema = z.object({
  id: z.string().describe('As it was sent.'),
  status: z.enum(['counted', 'held']),
  deleted: z.boolean(),
  reason: z.string().optional(),
});

export const sentMarkSchema = z.object({
  id: z.guid(),
  workerId: idSchema
    .nullable()
    .describe('Null for everybody: `endTime` is when rain stopped work.'),
  present: z.boolean(),
  startTime: timeSchema.nullish().describe('Of a worker who came late.'),
  endTime: timeSchema.nullish().describe('Of a worker who left early.'),
  markedAt: momentSchema.describe('The latest mark of a worker stands.'),
});

export const markResultSchema = z.object({ id: z.string(), status: bagStatusSchema });

const feedMarkSchema = sentMarkSchema.extend({
  checkoutId: z.string().nullable().describe('Null for a correction by the office.'),
  status: bagStatusSchema,
});

const detailsVersionSchema = z
  .string()
  .describe('Changes whenever the instruction, its roster, teams or check-outs do.');

export const detailsSchema = z.object({
  instruction: instructionSchema,
  roster: z.array(workerSchema),
  teams: z.array(teamSchema),
  bins: z.array(binSchema),
  checkouts: z.array(checkoutSchema),
  detailsVersion: detailsVersionSchema,
});

export const feedPageSchema = z.object({
  bags: z.array(feedBagSchema),
  bins: z.array(binSchema),
  marks: z.array(feedMarkSchema).optional().describe('Of the roll call.'),
  cursor: z.string(),
  more: z.boolean(),
  detailsVersion: detailsVersionSchema,
});

export const namedSchema = z.object({
  workerId: z.string(),
  workerNumber: z.string(),
  name: z.string(),
});

export const summarySchema = z.object({
  totals: z.object({ bags: z.int(), kg: z.number(), bins: z.int(), workers: z.int() }),
  belowTarget: z.array(namedSchema.extend({ kg: z.number() })),
  absent: z.array(namedSchema).describe('By the roll call. They are not in `belowTarget`.'),
  provisional: z.boolean().describe('Some check-out is still open.'),
});

export type User = z.infer<typeof userSchema>;
export type Organisation = z.infer<typeof organisationSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Instruction = z.infer<typeof instructionSchema>;
export type Checkout = z.infer<typeof checkoutSchema>;
export type Worker = z.infer<typeof workerSchema>;
export type Team = z.infer<typeof teamSchema>;
export type SentBin = z.infer<typeof sentBinSchema>;
export type Bin = z.infer<typeof binSchema>;
export type SentBag = z.infer<typeof sentBagSchema>;
export type BagStatus = z.infer<typeof bagStatusSchema>;
export type FeedBag = z.infer<typeof feedBagSchema>;
export type BagResult = z.infer<typeof bagResultSchema>;
export type Details = z.infer<typeof detailsSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type Summary = z.infer<typeof summarySchema>;
export type SentMark = z.infer<typeof sentMarkSchema>;
export type FeedMark = z.infer<typeof feedMarkSchema>;
export type MarkResult = z.infer<typeof markResultSchema>;
export type Named = z.infer<typeof namedSchema>;
