import { invalid } from '../api/errors';
import { problems } from '../problems';
import type { Span } from './spans';
import { daySpan } from './zone';

const resolveBound = (dateOrInstant: string, zone: string) =>
  dateOrInstant.includes('T') ? Date.parse(dateOrInstant) : daySpan(dateOrInstant, zone).start;

/** The span [from, to). A date means its midnight in `zone`, and an omitted bound is infinite. */
export function resolveRange({ from, to }: { from?: string; to?: string }, zone: string): Span {
  const start = from ? resolveBound(from, zone) : -Infinity;
  const end = to ? resolveBound(to, zone) : Infinity;
  if (end <= start) throw invalid({ to: problems.endBeforeStart });
  return { start, end };
}
