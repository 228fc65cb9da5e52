import { may, type Route } from '@harvest/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { findCaller, sessionClaimsSchema, type Caller } from '../accounts/sessions.ts';
import { verify } from '../accounts/signing.ts';
import type { Context } from '../context.ts';
import { Problem } from '../problem.ts';
import { addEndpoint, type Handler, type OpenHandler } from './endpoints.ts';

type Guarded = Route & { access: Exclude<Route['access'], 'public'> };

/** The routes of phones and outside programs. They take a bearer token, and ignore cookies. */
export interface PhoneApi {
  open: <Open extends Route & { access: 'public' }>(route: Open, handle: OpenHandler<Open>) => void;
  serve: <Served extends Guarded>(route: Served, handle: Handler<Served>) => void;
}

/** The refusal for a caller who lacks a permission. */
export function notPermitted(caller: Caller): Problem {
  return new Problem(caller.disabled ? 'account_disabled' : 'forbidden');
}

async function admit(
  context: Context,
  { access }: Guarded,
  request: FastifyRequest,
): Promise<Caller> {
  const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const claims = await verify(context, 'at+jwt', token, sessionClaimsSchema);
  // The token's own permissions are for the app to read. What counts is what the database says now.
  const caller = claims && (await findCaller(context, claims));
  if (caller === null) throw new Problem('invalid_token');
  if (access !== 'delivery' && !may(caller, access)) throw notPermitted(caller);
  return caller;
}

/** Checks organisation, account and permission on every request. */
export function createPhoneApi(app: FastifyInstance, context: Context): PhoneApi {
  return {
    open(route, handle) {
      addEndpoint(
        app,
        route,
        { security: [], admit: (request) => Promise.resolve(request) },
        handle,
      );
    },
    serve(route, handle) {
      const security = [
        { accessToken: [route.access === 'delivery' ? 'harvest.record' : route.access] },
      ];
      addEndpoint(
        app,
        route,
        { security, admit: (request) => admit(context, route, request) },
        handle,
      );
    },
  };
}
