import { groupBy } from '../group-by';
import { limits } from '../limits';
import type { Report } from '../model/report';
import { datesBetween } from '../time/dates';
import { countOf, figuresOf, type VisitTally } from './figures';
import { productTotals, type ProductTally } from './product-totals';

/** What a report is made from. Each list may be added up already, or hold an entry per visit. */
export interface Tallies {
  /** Completed and missed visits. */
  byDay: readonly (VisitTally & { date: string })[];
  /** The same visits. */
  byTechnician: readonly (VisitTally & { technicianId: string; name: string })[];
  pests: Report['topPests'];
  products: readonly ProductTally[];
}

const mostFirst = (pests: Report['topPests']) =>
  [...pests].sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1));

/** A pest typed as free text joins its namesakes, under the commonest spelling. */
function topPests(pests: Report['topPests']) {
  const spellings = groupBy(mostFirst(pests), ({ name }) => name.toLowerCase());
  const merged = [...spellings.values()].map((same) => ({
    name: same[0].name,
    count: countOf(same),
  }));
  return mostFirst(merged).slice(0, limits.topPests);
}

function technicianFigures(tallies: Tallies['byTechnician']) {
  return [...groupBy(tallies, ({ technicianId }) => technicianId)]
    .map(([technicianId, own]) => ({ technicianId, name: own[0].name, ...figuresOf(own) }))
    .sort((a, b) => b.completedCount - a.completedCount || a.name.localeCompare(b.name));
}

export function buildReport({ from, to }: Pick<Report, 'from' | 'to'>, tallies: Tallies): Report {
  const days = groupBy(tallies.byDay, ({ date }) => date);
  return {
    from,
    to,
    ...figuresOf(tallies.byDay),
    days: datesBetween(from, to).map((date) => ({ date, ...figuresOf(days.get(date) ?? []) })),
    technicians: technicianFigures(tallies.byTechnician),
    topPests: topPests(tallies.pests),
    products: productTotals(tallies.products),
  };
}
