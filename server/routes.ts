import type { Routes } from './http/router';
import { timeOffRoutes } from './time-off/routes';
import { visitRoutes } from './visits/routes';

export const allRoutes = (): Routes => ({
  ...visitRoutes,
  ...timeOffRoutes,
});
