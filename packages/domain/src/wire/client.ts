import { accept, refuse, type Result } from '../result.ts';
import { isProblemCode, problemSchema, type ProblemCode } from './problems.ts';
import type { Endpoint, RouteInput, RouteReply } from './routes.ts';

export interface HttpRequest {
  method: Endpoint['method'];
  /** With its query. */
  path: string;
  accessToken: string | null;
  json: string | null;
}

export interface HttpReply {
  status: number;
  text: string;
}

/** Carries one request. It gives null, and never rejects, when no whole reply came. */
export type SendRequest = (request: HttpRequest) => Promise<HttpReply | null>;

/** Failures that say nothing about the request, which should be sent again later. */
export type PassingFailure = 'no_connection' | 'server_busy' | 'rate_limited';

/** `refused` stands for a code that only a newer server knows. */
export type ApiFailure = PassingFailure | ProblemCode | 'refused';
export type ApiResult<Value> = Result<Value, ApiFailure>;

interface LooseInput {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

/** Whether the same request may well work later. */
export function isPassingFailure(code: string): code is PassingFailure {
  return code === 'no_connection' || code === 'server_busy' || code === 'rate_limited';
}

/** The address of a route with its parameters and query. */
export function pathOf(route: Endpoint, { params = {}, query = {} }: LooseInput): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length === 0 ? path : `${path}?${pairs.join('&')}`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The code of a reply that is not the route's success. */
export function failureOf<Described extends Endpoint>(
  route: Described,
  { status, text }: HttpReply,
): ApiFailure | Described['problems'][number] {
  if (status === 429) return 'rate_limited';
  if (status === 408 || status >= 500) return 'server_busy';
  const problem = problemSchema.safeParse(parseJson(text));
  // What is not our own JSON came from a captive portal or a proxy, whatever its status.
  if (status < 400 || !problem.success) return 'no_connection';
  const { code } = problem.data;
  if (isProblemCode(code) || route.problems.includes(code)) return code;
  return status === 401 ? 'invalid_token' : 'refused';
}

/** Calls a route. Only a reply that fits the route's schema counts as success. */
export function callRoute<Described extends Endpoint>(
  send: SendRequest,
  route: Described,
  input: RouteInput<Described>,
  accessToken?: string,
): Promise<Result<RouteReply<Described>, ApiFailure | Described['problems'][number]>>;
export async function callRoute(
  send: SendRequest,
  route: Endpoint,
  input: LooseInput,
  accessToken?: string,
): Promise<Result<unknown, string>> {
  const reply = await send({
    method: route.method,
    path: pathOf(route, input),
    accessToken: accessToken ?? null,
    json: input.body === undefined ? null : JSON.stringify(input.body),
  });
  if (reply === null) return refuse('no_connection');
  const json = reply.status === 200 ? parseJson(reply.text) : undefined;
  if (json === undefined && reply.status !== 204) return refuse(failureOf(route, reply));
  const parsed = route.reply.safeParse(json);
  return parsed.success ? accept(parsed.data) : refuse('no_connection');
}
