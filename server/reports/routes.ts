import { buildReport } from '@nightjar/domain/reports/build-report';
import type { Routes } from '../http/router';
import { tallyPests, tallyProducts, tallyVisits } from './queries';

export const reportRoutes = {
  async getReport(context, range) {
    const [visits, pests, products] = await Promise.all([
      tallyVisits(context, range),
      tallyPests(context, range),
      tallyProducts(context, range),
    ]);
    return buildReport(range, { ...visits, pests, products });
  },
} satisfies Routes;
