import { attendingRoutes } from './attending.ts';
import { correctingRoutes } from './correcting.ts';
import { payingRoutes } from './paying.ts';
import { peopleRoutes } from './people.ts';
import { planningRoutes } from './planning.ts';
import { watchingRoutes } from './watching.ts';
import { workforceRoutes } from './workforce.ts';

export * from './attending.ts';
export * from './correcting.ts';
export * from './hours.ts';
export * from './paying.ts';
export * from './people.ts';
export * from './planning.ts';
export * from './roster.ts';
export * from './route.ts';
export * from './wages.ts';
export * from './watching.ts';
export * from './workforce.ts';

export const officeRoutes = {
  ...peopleRoutes,
  ...workforceRoutes,
  ...planningRoutes,
  ...watchingRoutes,
  ...correctingRoutes,
  ...attendingRoutes,
  ...payingRoutes,
};

export type OfficeRoutes = typeof officeRoutes;
