import { problemSchema, type Endpoint, type RouteInput, type RouteReply } from '@harvest/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';

import type { Caller } from '../accounts/sessions.ts';
import { Problem } from '../problem.ts';

/** No route's body goes deeper than 3. */
const MAX_NESTING = 20;

type Described = Endpoint & { summary: string };

/** Answers a route that anybody may call. */
export type OpenHandler<Route extends Endpoint> = (
  input: RouteInput<Route>,
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<RouteReply<Route>>;

/** Answers a route whose caller has been let in. */
export type Handler<Route extends Endpoint> = (
  input: RouteInput<Route>,
  caller: Caller,
  reply: FastifyReply,
) => Promise<RouteReply<Route>>;

export interface Guard<Admitted> {
  /** The OpenAPI security scheme, and the permission that is needed. */
  security: Record<string, string[]>[];
  /** Runs before the body is read, and throws for whoever may not call the route. */
  admit: (request: FastifyRequest) => Promise<Admitted>;
  bodyLimit?: number;
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

function schemaOf(route: Described, security: Guard<unknown>['security']): FastifySchema {
  const { summary, params, query, body, reply, problems } = route;
  const isEmpty = reply.def.type === 'undefined';
  return {
    summary,
    security,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body !== undefined && { body }),
    response: {
      [isEmpty ? 204 : 200]: reply,
      default: problemSchema.describe(
        ['An error.', ...problems.map((code) => `\`${code}\``)].join(' '),
      ),
    },
  };
}

/** Serves one described route: the guard first, then the schemas, then the handler. */
export function addEndpoint<Route extends Described, Admitted>(
  app: FastifyInstance,
  route: Route,
  { security, admit, bodyLimit }: Guard<Admitted>,
  handle: (
    input: RouteInput<Route>,
    admitted: Admitted,
    reply: FastifyReply,
  ) => Promise<RouteReply<Route>>,
): void {
  const admissions = new WeakMap<FastifyRequest, { admitted: Admitted }>();
  app.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(route, security),
    ...(bodyLimit !== undefined && { bodyLimit }),
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      admissions.set(request, { admitted: await admit(request) });
    },
    preValidation(request, _reply, done) {
      const message = `The body is nested more than ${MAX_NESTING} deep.`;
      done(
        isDeeperThan(MAX_NESTING, request.body)
          ? new Problem('invalid_request', message)
          : undefined,
      );
    },
    async handler(request, reply) {
      const admission = admissions.get(request);
      if (admission === undefined) throw new Error('A request reached its handler unguarded.');
      // Fastify has replaced each part with what the route's own schema made of it.
      const input = {
        params: request.params,
        query: request.query,
        body: request.body,
      } as RouteInput<Route>;
      const answer: unknown = await handle(input, admission.admitted, reply);
      return reply.code(answer === undefined ? 204 : 200).send(answer);
    },
  });
}
