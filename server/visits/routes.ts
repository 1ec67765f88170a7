import type { Routes } from '../http/router';
import { createVisit } from './book-visit';
import { cancelVisit, moveVisits, restoreVisit, updateVisit } from './change-visits';
import { listVisitEvents } from './list-events';
import { listVisits } from './list-visits';
import { getVisit } from './select-visit-details';

export const visitRoutes = {
  listVisits,
  getVisit,
  listVisitEvents,
  createVisit,
  updateVisit,
  cancelVisit,
  restoreVisit,
  moveVisits,
} satisfies Routes;
