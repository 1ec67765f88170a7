import type { Routes } from '../http/router';
import { handOverRecord } from './hand-over';
import { completeVisit, correctRecord, missVisit, startVisit } from './service-visit';

export const recordRoutes = {
  startVisit,
  completeVisit,
  missVisit,
  correctRecord,
  handOverRecord,
} satisfies Routes;
