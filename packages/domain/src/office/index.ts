import { correctingRoutes } from './correcting.ts';
import { peopleRoutes } from './people.ts';
import { planningRoutes } from './planning.ts';
import { watchingRoutes } from './watching.ts';
import { workforceRoutes } from './workforce.ts';

export * from './correcting.ts';
export * from './people.ts';
export * from './planning.ts';
export * from './roster.ts';
export * from './route.ts';
export * from './watching.ts';
export * from './workforce.ts';

export const officeRoutes = {
  ...peopleRoutes,
  ...workforceRoutes,
  ...planningRoutes,
  ...watchingRoutes,
  ...correctingRoutes,
};

export type OfficeRoutes = typeof officeRoutes;
