import { may, type Permission, type RouteInput, type RouteReply } from '@harvest/domain';
import type { OfficeRoute, Who } from '@harvest/domain/office';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { call } from './client.ts';

/** As often as the phones fetch their ranking. */
const LIVE_INTERVAL_MS = 30_000;

export const WhoContext = createContext<Who | null>(null);

/** Who is signed in, on a page that needs somebody to be. */
export function useWho(): Who {
  const who = use(WhoContext);
  if (who === null) throw new Error('This page is outside the signed-in layout.');
  return who;
}

/** Whether the signed-in user has the permission. The server checks it again. */
export function useMay(permission: Permission): boolean {
  return may(useWho().user, permission);
}

/** Whether wages are to be shown: the farm works them out, and this user may see them. */
export function useSeesPay(): boolean {
  const { usesPay, user } = useWho();
  return usesPay && may(user, 'harvest.pay');
}

/** Reads a route. `live` keeps it fresh, and `paged` keeps the last page up while the next one comes. `off` reads nothing. */
export function useRead<Route extends OfficeRoute>(
  route: Route,
  input: RouteInput<Route>,
  mode?: 'live' | 'paged' | 'off',
): UseQueryResult<RouteReply<Route>> {
  return useQuery({
    queryKey: [route.path, input],
    queryFn: () => call(route, input),
    enabled: mode !== 'off',
    refetchInterval: mode === 'live' && LIVE_INTERVAL_MS,
    placeholderData: mode === 'paged' ? keepPreviousData : undefined,
  });
}
