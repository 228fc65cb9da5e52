import type { RouteInput, Routes } from '@harvest/domain';

import type { Clock } from '../ports.ts';
import type { SyncReply, SyncRouteName } from '../services/services.ts';

/** Calls a route as the signed-in user, renewing the access token as needed. */
export type Call = <Name extends SyncRouteName>(
  name: Name,
  input: RouteInput<Routes[Name]>,
) => SyncReply<Name>;

export interface SyncContext {
  call: Call;
  clock: Clock;
  deviceId: string;
  /** A bag in its undo window is not sent. */
  isUndoable: (bagId: string) => boolean;
}
