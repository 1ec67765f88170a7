import { groupBy } from '../group-by';
import { limits } from '../limits';
import type { Report } from '../model/report';
import { NO_ACTIVITY_PEST } from '../starter-catalogs';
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

const sortByCount = (pests: Report['topPests']) =>
  [...pests].sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1));

/** Merges names that differ only in case under the most frequent spelling. */
function rankPests(pests: Report['topPests']) {
  const spellingsByName = groupBy(sortByCount(pests), ({ name }) => name.toLowerCase());
  spellingsByName.delete(NO_ACTIVITY_PEST.toLowerCase());
  const merged = [...spellingsByName.values()].map((spellings) => ({
    name: spellings[0].name,
    count: countOf(spellings),
  }));
  return sortByCount(merged).slice(0, limits.topPests);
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
    topPests: rankPests(tallies.pests),
    products: productTotals(tallies.products),
  };
}
