import { authRoutes } from './auth/routes';
import type { Services } from './context';
import { customerRoutes } from './customers/routes';
import type { Routes } from './http/router';
import { teamRoutes } from './team/routes';
import { moveProposalRoutes } from './move-proposals/routes';
import { openingRoutes } from './openings/routes';
import { seriesRoutes } from './series/routes';
import { timeOffRoutes } from './time-off/routes';
import { visitRoutes } from './visits/routes';

export const allRoutes = (services: Services): Routes => ({
  ...authRoutes(services),
  ...teamRoutes,
  ...customerRoutes,
  ...visitRoutes,
  ...timeOffRoutes,
  ...openingRoutes,
  ...seriesRoutes,
  ...moveProposalRoutes,
});
