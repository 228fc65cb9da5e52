import { z } from 'zod';

import type { Permission } from '../permissions.ts';
import {
  bagResultSchema,
  checkoutSchema,
  dateSchema,
  detailsSchema,
  feedPageSchema,
  idSchema,
  instructionSchema,
  markResultSchema,
  MAX_ID_LENGTH,
  periodSchema,
  sentMarkSchema,
  sentBagSchema,
  sentBinSchema,
  sessionSchema,
  summarySchema,
  textSchema,
} from './model.ts';
import { paySchema } from './pay.ts';
import type { ProblemCode } from './problems.ts';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
export const MAX_BATCH_BAGS = 50;
export const MAX_BATCH_BINS = 100;
export const MAX_BATCH_MARKS = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 1000;
const MAX_TOKEN_LENGTH = 4000;

/** What it takes to call a route, and what comes back. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  params?: z.ZodType<Record<string, string>>;
  query?: z.ZodType<Record<string, string | undefined>>;
  body?: z.ZodType;
  /** `z.undefined()` is answered with 204. */
  reply: z.ZodType;
  /** Those particular to the route, beyond a bad request, session or permission. */
  problems: readonly string[];
}

/** One route, from which the server's checks, the client and the OpenAPI document are made. */
export interface Route extends Endpoint {
  summary: string;
  /**
   * `delivery` needs `harvest.record` or else the caller's own check-out, so that an account that
   * has lost its permissions can still hand over its bags.
   */
  access: 'public' | 'delivery' | Permission;
  problems: readonly ProblemCode[];
}

const byId = z.object({ id: textSchema(MAX_TOKEN_LENGTH) });
const byRefreshToken = z.object({ refreshToken: z.string().max(MAX_TOKEN_LENGTH) });
const deviceIdSchema = textSchema(MAX_ID_LENGTH);

export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the database does.',
    access: 'public',
    reply: z.object({ service: z.literal('field-harvest') }),
    problems: ['unavailable'],
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Starts a session.',
    access: 'public',
    body: z.object({
      email: textSchema(MAX_EMAIL_LENGTH),
      password: z.string().max(MAX_PASSWORD_LENGTH),
      deviceId: deviceIdSchema.optional(),
    }),
    reply: sessionSchema,
    problems: ['wrong_credentials', 'account_disabled', 'rate_limited'],
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Gives new tokens. The old refresh token works until a successor is first used.',
    access: 'public',
    body: byRefreshToken,
    reply: sessionSchema,
    problems: ['session_expired'],
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Ends a session.',
    access: 'public',
    body: byRefreshToken,
    reply: z.undefined(),
    problems: [],
  },
  listInstructions: {
    method: 'GET',
    path: '/instructions',
    summary: "Lists one date's instructions, by default the farm's today.",
    access: 'harvest.view',
    query: z.object({ date: dateSchema.optional() }),
    reply: z.object({ date: dateSchema, instructions: z.array(instructionSchema) }),
    problems: [],
  },
  getInstruction: {
    method: 'GET',
    path: '/instructions/:id',
    summary: 'Gives an instruction with its roster, teams, bins and check-outs.',
    access: 'harvest.view',
    params: byId,
    reply: detailsSchema,
    problems: ['not_found'],
  },
  checkOut: {
    method: 'POST',
    path: '/checkouts',
    summary: 'Checks an instruction out to a phone. Asking again returns the same check-out.',
    access: 'harvest.record',
    body: z.object({
      instruction_id: idSchema,
      device_id: deviceIdSchema,
      id: idSchema.optional(),
      receipt: z
        .string()
        .max(MAX_TOKEN_LENGTH)
        .optional()
        .describe('Replays a check-out that a restored server has lost.'),
    }),
    reply: detailsSchema.extend({ checkout: checkoutSchema, receipt: z.string() }),
    problems: ['not_found', 'instruction_closed'],
  },
  uploadBags: {
    method: 'PUT',
    path: '/bags/batch',
    summary: 'Stores bags, voids, bins and roll call marks. Sending a batch again changes nothing.',
    access: 'delivery',
    body: z.object({
      checkoutId: idSchema,
      bags: z.array(sentBagSchema).max(MAX_BATCH_BAGS),
      bins: z.array(sentBinSchema).max(MAX_BATCH_BINS).optional(),
      marks: z.array(sentMarkSchema).max(MAX_BATCH_MARKS).optional(),
    }),
    reply: z.object({
      results: z.array(bagResultSchema),
      marks: z.array(markResultSchema).optional(),
    }),
    problems: ['not_found'],
  },
  pullBags: {
    method: 'GET',
    path: '/instructions/:id/bags',
    summary: 'Gives the bags and bins that changed since the cursor.',
    access: 'harvest.view',
    params: byId,
    query: z.object({
      cursor: z.string().optional(),
      brief: z
        .literal('1')
        .optional()
        .describe(
          "Leaves out each bag's instruction, supervisor, device and position, and bins of which only the fill has changed.",
        ),
    }),
    reply: z.union([feedPageSchema, z.object({ reset: z.literal(true) })]),
    problems: ['not_found'],
  },
  getSummary: {
    method: 'GET',
    path: '/instructions/:id/summary',
    summary: "Gives the day's totals and who is below target.",
    access: 'harvest.view',
    params: byId,
    reply: summarySchema,
    problems: ['not_found'],
  },
  handIn: {
    method: 'POST',
    path: '/checkouts/:id/hand-in',
    summary: 'Closes a check-out, if phone and server hold the same bags.',
    access: 'harvest.record',
    params: byId,
    body: z.object({
      bagCount: z.int().min(0),
      bagDigest: textSchema(MAX_ID_LENGTH),
      markCount: z.int().min(0).optional().describe('The server must hold so many of its marks.'),
    }),
    reply: summarySchema.extend({ checkout: checkoutSchema }),
    problems: ['not_found', 'bags_mismatch'],
  },
  getPay: {
    method: 'GET',
    path: '/pay',
    summary: "Gives each worker's pay for each day, and what is still outstanding.",
    access: 'harvest.pay',
    query: periodSchema,
    reply: paySchema,
    problems: [],
  },
} as const satisfies Record<string, Route>;

export type Routes = typeof routes;

type InputPart = 'params' | 'query' | 'body';

/** The parts of a request that the route takes. */
export type RouteInput<Described extends Endpoint> = {
  [Part in InputPart & keyof Described]: z.output<Described[Part]>;
};

export type RouteReply<Described extends Endpoint> = z.output<Described['reply']>;
