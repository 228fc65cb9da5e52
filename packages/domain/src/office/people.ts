import { z } from 'zod';

import { LOCALES } from '../locale.ts';
import { PERMISSIONS, ROLES } from '../permissions.ts';
import {
  idSchema,
  MAX_ID_LENGTH,
  organisationSchema,
  textSchema,
  userSchema,
} from '../wire/model.ts';
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, routes } from '../wire/routes.ts';
import { byId, done, nameSchema, type OfficeRoute } from './route.ts';

export const MIN_PASSWORD_LENGTH = 8;

const ADMIN = ['org.admin'] as const;
export const emailSchema = z.string().max(MAX_EMAIL_LENGTH).trim().toLowerCase().pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const accountFieldsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  role: z.enum(ROLES),
  permissions: z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length),
  disabled: z.boolean(),
});

const accountSchema = accountFieldsSchema.extend({ id: z.string(), email: z.string() });

const phoneSchema = z.object({
  userId: z.string(),
  userName: z.string(),
  deviceId: z.string(),
  lastHeardAt: z.string(),
  signedIn: z.boolean(),
  openCheckouts: z.int(),
});

const whoSchema = z.object({
  user: userSchema,
  organisation: organisationSchema,
  today: z.string(),
  mapTiles: z.string().nullable().describe("The server's optional tile address."),
  reviewCount: z.int(),
  usesPay: z.boolean().describe('The farm has set a minimum wage.'),
  restoredTo: z
    .string()
    .nullable()
    .describe('The moment of a restore that is not yet acknowledged.'),
  /** What a new farm has done so far. */
  progress: z.object({
    workers: z.boolean(),
    blocks: z.boolean(),
    supervisors: z.boolean(),
    instructions: z.boolean(),
    phones: z.boolean(),
  }),
});

export type Account = z.infer<typeof accountSchema>;
export type Phone = z.infer<typeof phoneSchema>;
export type Who = z.infer<typeof whoSchema>;

/** Setting up, signing in, accounts and phones. */
export const peopleRoutes = {
  setUp: {
    method: 'POST',
    path: '/office/api/set-up',
    summary:
      "Creates a new server's organisation and administrator, with the link that it printed.",
    access: 'public',
    body: z.object({
      token: textSchema(MAX_ID_LENGTH),
      farmName: nameSchema,
      name: nameSchema,
      email: emailSchema,
      password: newPasswordSchema,
      locale: z.enum(LOCALES),
    }),
    reply: done,
    problems: ['setup_closed'],
  },
  signIn: {
    method: 'POST',
    path: '/office/api/sign-in',
    summary: "Sets the console's session cookie.",
    access: 'public',
    body: routes.login.body.omit({ deviceId: true }),
    reply: done,
    problems: routes.login.problems,
  },
  signOut: {
    method: 'POST',
    path: '/office/api/sign-out',
    summary: "Ends the console's session.",
    access: 'public',
    reply: done,
    problems: [],
  },
  who: {
    method: 'GET',
    path: '/office/api/who',
    summary: 'Says who is signed in, on which farm.',
    access: 'signed_in',
    reply: whoSchema,
    problems: [],
  },
  acknowledgeRestore: {
    method: 'POST',
    path: '/office/api/restore-seen',
    summary: 'Ends the notice that the database was restored.',
    access: ADMIN,
    reply: done,
    problems: [],
  },
  changePassword: {
    method: 'POST',
    path: '/office/api/password',
    summary: "Changes one's own password, and ends one's other sessions.",
    access: 'signed_in',
    body: z.object({ present: z.string().max(MAX_PASSWORD_LENGTH), password: newPasswordSchema }),
    reply: done,
    problems: ['wrong_password', 'rate_limited'],
  },
  listAccounts: {
    method: 'GET',
    path: '/office/api/accounts',
    summary: 'Lists the accounts.',
    access: ADMIN,
    reply: z.array(accountSchema),
    problems: [],
  },
  addAccount: {
    method: 'POST',
    path: '/office/api/accounts',
    summary: 'Creates an account.',
    access: ADMIN,
    body: accountFieldsSchema.extend({ password: newPasswordSchema }),
    reply: byId,
    problems: ['email_taken'],
  },
  editAccount: {
    method: 'PUT',
    path: '/office/api/accounts/:id',
    summary: 'Changes or disables an account.',
    access: ADMIN,
    params: byId,
    body: accountFieldsSchema,
    reply: done,
    problems: ['not_found', 'email_taken', 'last_administrator'],
  },
  resetPassword: {
    method: 'POST',
    path: '/office/api/accounts/:id/password',
    summary: "Sets an account's password, and ends its sessions.",
    access: ADMIN,
    params: byId,
    body: z.object({ password: newPasswordSchema }),
    reply: done,
    problems: ['not_found'],
  },
  listPhones: {
    method: 'GET',
    path: '/office/api/phones',
    summary: 'Lists who has used which phone, and when it was last heard from.',
    access: ADMIN,
    reply: z.object({ now: z.string(), phones: z.array(phoneSchema) }),
    problems: [],
  },
  revokePhone: {
    method: 'POST',
    path: '/office/api/phones/revoke',
    summary: "Ends a user's sessions on one phone, at once.",
    access: ADMIN,
    body: z.object({ userId: idSchema, deviceId: textSchema(MAX_ID_LENGTH) }),
    reply: done,
    problems: ['not_found'],
  },
} as const satisfies Record<string, OfficeRoute>;
