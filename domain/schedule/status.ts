import { ApiError } from '../api/errors';
import type { Visit, VisitStatus } from '../model/visit';

/** A missed visit can still be started or completed: the work may have been done offline. */
const steps = {
  start: { from: ['scheduled', 'missed'], to: 'in_progress' },
  complete: { from: ['in_progress', 'missed'], to: 'completed' },
  miss: { from: ['scheduled', 'in_progress', 'missed'], to: 'missed' },
  cancel: { from: ['scheduled'], to: 'cancelled' },
  restore: { from: ['cancelled'], to: 'scheduled' },
} satisfies Record<string, { from: VisitStatus[]; to: VisitStatus }>;

export type Step = keyof typeof steps;

export const canTake = (step: Step, status: VisitStatus) =>
  steps[step].from.some((allowed) => allowed === status);

export const wrongStatus = (visit: Visit, attempt: string) =>
  new ApiError(
    'wrong_status',
    `Cannot ${attempt} a visit that is ${visit.status.replace('_', ' ')}`,
    { visit },
  );

/** Throws `version_mismatch` unless the caller had seen the visit as it now is. */
export function assertVersion(visit: Visit, version: number) {
  if (visit.version !== version) {
    throw new ApiError('version_mismatch', 'This visit was updated elsewhere', { visit });
  }
}

/** The visit once `step` is taken on the `version` of it that the caller saw. */
export function afterStep(step: Step, visit: Visit, version: number): Visit {
  assertVersion(visit, version);
  if (!canTake(step, visit.status)) throw wrongStatus(visit, step);
  return { ...visit, status: steps[step].to };
}
