import { attentionRoutes } from './attention/routes';
import { authRoutes } from './auth/routes';
import { catalogRoutes } from './catalogs/routes';
import { companyRoutes } from './company/routes';
import type { Services } from './context';
import { customerRoutes } from './customers/routes';
import { exportRoutes } from './export/routes';
import type { Routes } from './http/router';
import { planRoutes } from './plan/routes';
import { recordRoutes } from './records/routes';
import { reportRoutes } from './reports/routes';
import { teamRoutes } from './team/routes';
import { moveProposalRoutes } from './move-proposals/routes';
import { openingRoutes } from './openings/routes';
import { seriesRoutes } from './series/routes';
import { timeOffRoutes } from './time-off/routes';
import { visitRoutes } from './visits/routes';

export const allRoutes = (services: Services): Routes => ({
  ...authRoutes(services),
  ...teamRoutes(services),
  ...customerRoutes,
  ...catalogRoutes,
  ...companyRoutes,
  ...planRoutes(services),
  ...reportRoutes,
  ...exportRoutes(services),
  ...visitRoutes,
  ...recordRoutes,
  ...timeOffRoutes,
  ...openingRoutes,
  ...seriesRoutes,
  ...moveProposalRoutes,
  ...attentionRoutes,
});
