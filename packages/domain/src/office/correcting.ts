import { z } from 'zod';

import { bagFileSchema } from '../bag-file.ts';
import { kgFromGrams, MAX_BAG_GRAMS, MIN_BAG_GRAMS } from '../weight.ts';
import { idSchema, sentBinSchema } from '../wire/model.ts';
import { disputeSchema, heldRollCallSchema } from './attending.ts';
import {
  byId,
  done,
  idsSchema,
  officeDateSchema,
  reasonSchema,
  type OfficeRoute,
} from './route.ts';
import { bagRowSchema } from './watching.ts';

export const MAX_PAPER_BAGS = 2000;
export const MAX_MATTERS_LISTED = 1000;
export const AUDIT_PER_PAGE = 100;

export const AUDIT_ACTIONS = [
  'accept',
  'dismiss',
  'void',
  'keep',
  'reassign',
  'paper',
  'bag_file',
  'close_checkout',
  'reopen',
  'merge',
  'hours',
  'accept_marks',
  'dismiss_marks',
  'day',
  'terms',
  'rate',
  'minimum_wage',
] as const;

const CORRECT = ['harvest.correct'] as const;
const because = z.object({ reason: reasonSchema });
const placedBagSchema = bagRowSchema.extend({ date: z.string(), blockName: z.string() });

const matterSchema = placedBagSchema.extend({
  /** Names the matter, which for a conflict is not its bag. */
  matterId: z.string(),
  kind: z.enum(['held', 'void', 'conflict']),
  reason: z.string().nullable(),
  /** What was entered from paper for the same worker and instruction, and so may be this bag. */
  paperKg: z.number(),
  /** An unknown worker's bag has to be reassigned. */
  canAccept: z.boolean(),
  /** The earlier form of this bag that counts now, and that accepting would void. */
  voids: placedBagSchema.nullable(),
});

const oddnessSchema = z.object({
  manual: z.array(placedBagSchema),
  twoPhones: z.array(z.tuple([placedBagSchema, placedBagSchema])),
  /** Bags that a phone brought after their worker's had been entered from paper. */
  afterPaper: z.array(placedBagSchema),
  disputes: z.array(disputeSchema),
  repeatedBins: z.array(z.object({ binNumber: z.string(), count: z.int() })),
  wrongClocks: z.array(
    z.object({
      instructionId: z.string(),
      blockName: z.string(),
      supervisorName: z.string(),
      bags: z.int(),
    }),
  ),
});

const auditEntrySchema = z.object({
  id: z.string(),
  at: z.string(),
  userName: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  reason: z.string(),
  instruction: z.object({ id: z.string(), date: z.string(), blockName: z.string() }).nullable(),
  /** Whom it was about, as they were called then. */
  subject: z.string(),
  bags: z.int(),
  kg: z.number(),
});

export type Matter = z.infer<typeof matterSchema>;
export type PlacedBag = z.infer<typeof placedBagSchema>;
export type Oddness = z.infer<typeof oddnessSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** Putting right. Every write takes a reason, is audited, and reaches the phones through the feed. */
export const correctingRoutes = {
  listMatters: {
    method: 'GET',
    path: '/office/api/review',
    summary:
      'Lists the bags, voids, conflicts and roll calls that wait for a decision, oldest first.',
    access: CORRECT,
    reply: z.object({
      total: z.int(),
      matters: z.array(matterSchema),
      rollCalls: z.array(heldRollCallSchema),
    }),
    problems: [],
  },
  decideMatters: {
    method: 'POST',
    path: '/office/api/review',
    summary: 'Accepts or dismisses matters, all or none.',
    access: CORRECT,
    body: because.extend({ matterIds: idsSchema.max(MAX_MATTERS_LISTED), accept: z.boolean() }),
    reply: done,
    problems: ['already_decided', 'decisions_clash'],
  },
  listOddness: {
    method: 'GET',
    path: '/office/api/oddness',
    summary: 'Lists what deserves a look on one date.',
    access: CORRECT,
    query: z.object({ date: officeDateSchema }),
    reply: oddnessSchema,
    problems: [],
  },
  takeBagFile: {
    method: 'POST',
    path: '/office/api/bag-file',
    summary: "Takes in a phone's saved file. Bags that the server lacks are held.",
    access: CORRECT,
    body: because.extend({ file: bagFileSchema }),
    reply: z.object({ held: z.int(), known: z.int() }),
    problems: ['unreadable_file'],
  },
  voidBag: {
    method: 'POST',
    path: '/office/api/bags/:id/void',
    summary: 'Voids a bag.',
    access: CORRECT,
    params: byId,
    body: because,
    reply: done,
    problems: ['not_found', 'already_decided'],
  },
  reassignBag: {
    method: 'POST',
    path: '/office/api/bags/:id/reassign',
    summary: "Replaces a bag with the same one in another worker's name.",
    access: CORRECT,
    params: byId,
    body: because.extend({ workerId: idSchema }),
    reply: done,
    problems: ['not_found', 'already_decided'],
  },
  addPaperBags: {
    method: 'POST',
    path: '/office/api/instructions/:id/paper',
    summary: 'Enters bags from paper. Sending the same ids again changes nothing.',
    access: CORRECT,
    params: byId,
    body: because.extend({
      binNumber: sentBinSchema.shape.binNumber,
      bags: z
        .array(
          z.object({
            id: z.guid().toLowerCase(),
            workerId: idSchema,
            weightKg: z.number().min(kgFromGrams(MIN_BAG_GRAMS)).max(kgFromGrams(MAX_BAG_GRAMS)),
          }),
        )
        .min(1)
        .max(MAX_PAPER_BAGS),
    }),
    reply: done,
    problems: ['paper_differs', 'not_found'],
  },
  closeCheckout: {
    method: 'POST',
    path: '/office/api/checkouts/:id/close',
    summary: "Closes a lost phone's check-out, marked unverified.",
    access: CORRECT,
    params: byId,
    body: because,
    reply: done,
    problems: ['not_found', 'already_decided'],
  },
  reopenInstruction: {
    method: 'POST',
    path: '/office/api/instructions/:id/reopen',
    summary: 'Lets a handed-in instruction be checked out again.',
    access: CORRECT,
    params: byId,
    body: because,
    reply: done,
    problems: ['not_found', 'already_decided'],
  },
  listAudit: {
    method: 'GET',
    path: '/office/api/audit',
    summary: 'Lists a page of the audit trail, newest first.',
    access: CORRECT,
    query: z.object({ page: z.string().regex(/^[1-9]\d{0,5}$/) }),
    reply: z.object({ total: z.int(), entries: z.array(auditEntrySchema) }),
    problems: [],
  },
} as const satisfies Record<string, OfficeRoute>;
