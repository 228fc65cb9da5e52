import type { ApiResult, RouteInput, RouteReply, Routes, Session } from '@harvest/domain';

type Credentials = RouteInput<Routes['login']>['body'];

/** The only way in which the app reaches accounts. */
export interface AuthService {
  signIn: (credentials: Credentials) => Promise<ApiResult<Session>>;
  refresh: (refreshToken: string) => Promise<ApiResult<Session>>;
  signOut: (refreshToken: string) => Promise<ApiResult<undefined>>;
}

export type SyncRouteName =
  'listInstructions' | 'getInstruction' | 'checkOut' | 'uploadBags' | 'pullBags' | 'handIn';

export type SyncReply<Name extends SyncRouteName> = Promise<ApiResult<RouteReply<Routes[Name]>>>;

/** The only way in which the app reaches shared data: one method for each route that it uses. */
export type SyncService = {
  [Name in SyncRouteName]: (input: RouteInput<Routes[Name]>, token: string) => SyncReply<Name>;
};

export interface Services {
  /** Names the server, so that each one's bags get a store of their own. */
  address: string;
  auth: AuthService;
  sync: SyncService;
  /** Whether the server answers now. It costs a few hundred bytes. */
  isReachable: () => Promise<boolean>;
}
