import { invalid } from '../api/errors';
import { problems } from '../problems';
import type { Span } from './spans';
import { daySpan } from './zone';

/** An instant as it is, or for a date the `side` of that day in `zone`. */
export const resolveBound = (dateOrInstant: string, zone: string, side: keyof Span = 'start') =>
  dateOrInstant.includes('T') ? Date.parse(dateOrInstant) : daySpan(dateOrInstant, zone)[side];

/** The span [from, to). A date means its midnight in `zone`, and an omitted bound is infinite. */
export function resolveRange({ from, to }: { from?: string; to?: string }, zone: string): Span {
  const start = from ? resolveBound(from, zone) : -Infinity;
  const end = to ? resolveBound(to, zone) : Infinity;
  if (end <= start) throw invalid({ to: problems.endBeforeStart });
  return { start, end };
}
