import { may } from '@harvest/domain';
import type { OfficeRoute } from '@harvest/domain/office';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import {
  findCaller,
  sessionClaimsSchema,
  type Caller,
  type SessionClaims,
} from '../accounts/sessions.ts';
import { verify } from '../accounts/signing.ts';
import type { Context } from '../context.ts';
import { Problem } from '../problem.ts';
import { addEndpoint, type Handler, type OpenHandler } from './endpoints.ts';

export const SESSION_COOKIE = 'harvest_session';
/** A worker list of 10 MB in base 64, or a phone's file of bags. */
const MAX_BODY_BYTES = 15_000_000;

type Guarded = OfficeRoute & { access: Exclude<OfficeRoute['access'], 'public'> };

/** The console's routes. They take the session cookie, and a write must come from this origin. */
export interface OfficeApi {
  open: <Open extends OfficeRoute & { access: 'public' }>(
    route: Open,
    handle: OpenHandler<Open>,
  ) => void;
  serve: <Served extends Guarded>(route: Served, handle: Handler<Served>) => void;
}

/** What the request's session cookie says, if this database signed it. */
export function cookieClaims(
  context: Context,
  request: FastifyRequest,
): Promise<SessionClaims | null> {
  return verify(context, 'console', request.cookies[SESSION_COOKIE] ?? '', sessionClaimsSchema);
}

/** Marks the reply as a file to save. The name must be plain ASCII, and no user's text. */
export function offerFile(reply: FastifyReply, fileName: string, type: string): void {
  reply.type(type).header('content-disposition', `attachment; filename="${fileName}"`);
}

function checkOrigin({ method, headers, host }: FastifyRequest): void {
  const origin = URL.parse(headers.origin ?? '');
  const own = origin && URL.parse(`${origin.protocol}//${host}`);
  if (!['GET', 'HEAD'].includes(method) && (own === null || own.origin !== origin?.origin))
    throw new Problem('wrong_origin');
}

async function admit(
  context: Context,
  { access }: Guarded,
  request: FastifyRequest,
): Promise<Caller> {
  const claims = await cookieClaims(context, request);
  const caller = claims && (await findCaller(context, claims));
  if (caller === null || caller.disabled) throw new Problem('session_expired');
  checkOrigin(request);
  if (access !== 'signed_in' && !access.some((permission) => may(caller, permission)))
    throw new Problem('forbidden');
  return caller;
}

/** Checks session, origin and permission on every request. */
export function createOfficeApi(app: FastifyInstance, context: Context): OfficeApi {
  function admitAnybody(request: FastifyRequest): Promise<FastifyRequest> {
    checkOrigin(request);
    return Promise.resolve(request);
  }
  return {
    open(route, handle) {
      addEndpoint(app, route, { security: [], admit: admitAnybody }, handle);
    },
    serve(route, handle) {
      const { access } = route;
      const security =
        access === 'signed_in'
          ? [{ consoleSession: [] }]
          : access.map((one) => ({ consoleSession: [one] }));
      addEndpoint(
        app,
        route,
        { security, bodyLimit: MAX_BODY_BYTES, admit: (request) => admit(context, route, request) },
        handle,
      );
    },
  };
}
