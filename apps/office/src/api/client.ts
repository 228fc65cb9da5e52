import { callRoute, failureOf, pathOf } from '@harvest/domain';
import type { ApiFailure, HttpRequest, RouteInput, RouteReply } from '@harvest/domain';
import { officeRoutes, type OfficeProblemCode, type OfficeRoute } from '@harvest/domain/office';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export type FailureCode = ApiFailure | OfficeProblemCode;

/** A refusal, thrown because that is how React Query hears of one. */
export class Refused extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(code);
    this.code = code;
  }
}

function request({
  method,
  path,
  json,
}: Omit<HttpRequest, 'accessToken'>): Promise<Response | null> {
  const headers = json === null ? undefined : { 'content-type': 'application/json' };
  return fetch(path, { method, headers, body: json }).catch(() => null);
}

async function send(sent: HttpRequest): Promise<{ status: number; text: string } | null> {
  const response = await request(sent);
  return response && { status: response.status, text: await response.text().catch(() => '') };
}

/** Calls a route with the session cookie. Throws `Refused`. */
export async function call<Route extends OfficeRoute>(
  route: Route,
  input: RouteInput<Route>,
): Promise<RouteReply<Route>> {
  const result = await callRoute(send, route, input);
  if (!result.ok) throw new Refused(result.code);
  return result.value;
}

/** Has the browser save what is at an address, under the name that the server gives. */
export function saveFrom(address: string, fileName = ''): void {
  Object.assign(document.createElement('a'), { href: address, download: fileName }).click();
}

/** Fetches a file and saves it, so that a refusal is shown on the page. Throws `Refused`. */
export async function download<Route extends OfficeRoute>(
  route: Route,
  input: RouteInput<Route> & Parameters<typeof pathOf>[1],
): Promise<void> {
  const json = input.body === undefined ? null : JSON.stringify(input.body);
  const response = await request({ method: route.method, path: pathOf(route, input), json });
  if (response === null) throw new Refused('no_connection');
  if (!response.ok)
    throw new Refused(failureOf(route, { status: response.status, text: await response.text() }));
  const [, fileName] =
    /filename="(.+)"/.exec(response.headers.get('content-disposition') ?? '') ?? [];
  saveFrom(URL.createObjectURL(await response.blob()), fileName);
}

/** Everything on screen is read again after a write, and a lost session leads to the sign-in page. */
export function createQueryClient(): QueryClient {
  function onError(error: Error, path?: unknown): void {
    const isLost = error instanceof Refused && error.code === 'session_expired';
    if (isLost && path !== officeRoutes.who.path)
      void client.invalidateQueries({ queryKey: [officeRoutes.who.path] });
  }
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: (error, query) => onError(error, query.queryKey[0]) }),
    mutationCache: new MutationCache({
      onError: (error) => onError(error),
      onSuccess: () => client.invalidateQueries(),
    }),
  });
  return client;
}
