import type { Input } from '@nightjar/domain/api/calls';
import { openingsQuery, type OpeningsQuery } from '@nightjar/domain/model/opening';
import { addDays } from '@nightjar/domain/time/dates';

const DAYS_SEARCHED = 14;

/** The visit that needs a time. */
export interface OpeningCriteria {
  durationMin: number;
  customerId?: string;
  siteId?: string | null;
  helperIds?: readonly string[];
  /** If it is booked already: its own time counts as free. */
  visitId?: string;
}

export interface Filters extends Pick<OpeningsQuery, 'technicianId' | 'partOfDay' | 'order'> {
  from: string;
  to: string;
  weekdays: number[];
}

export const fortnightFrom = (from: string) => ({ from, to: addDays(from, DAYS_SEARCHED - 1) });

/** Null while a date or the length is unfinished. */
export function toSearch(
  criteria: OpeningCriteria,
  filters: Filters,
): Input<'listOpenings'> | null {
  const search = {
    ...filters,
    weekdays: filters.weekdays.join() || undefined,
    durationMin: criteria.durationMin,
    customerId: criteria.customerId || undefined,
    siteId: criteria.siteId ?? undefined,
    helperIds: criteria.helperIds?.filter((id) => id !== filters.technicianId).join() || undefined,
    visitId: criteria.visitId,
  };
  return openingsQuery.safeParse(search).success && filters.from <= filters.to ? search : null;
}
