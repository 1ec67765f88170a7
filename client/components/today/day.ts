import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf, holdsTime } from '@nightjar/domain/schedule/diary';

export const visitsOf = (visits: readonly Visit[], memberId: string) =>
  visits.filter((visit) => crewOf(visit).includes(memberId));

/** The visit under way, else the first still to do. */
export const currentOf = (visits: readonly Visit[]) =>
  visits.find(({ status }) => status === 'in_progress') ??
  visits.find(({ status }) => status === 'scheduled');

export const progressOf = (visits: readonly Visit[]) => ({
  done: visits.filter(({ status }) => status === 'completed').length,
  total: visits.filter(holdsTime).length,
});
