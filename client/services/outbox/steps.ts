import type { Api } from '@nightjar/domain/api/calls';
import type { ErrorBody } from '@nightjar/domain/api/errors';
import type { Visit } from '@nightjar/domain/model/visit';
import { changedFields } from '@nightjar/domain/schedule/edits';
import { withoutNames, type NamedRecord } from './named-record';

export type Work =
  | { kind: 'start' }
  | { kind: 'complete'; record: NamedRecord; startedAt: string | null }
  | { kind: 'miss'; reason: string };

export interface Refusal {
  error: Pick<ErrorBody, 'code' | 'message' | 'fields'>;
  /** null when the visit is no longer this member's to see. */
  current: Visit | null;
}

export type QueuedStep = Work & {
  operationId: string;
  tappedAt: string;
  /** Its place among the steps of its visit. A phone's clock can go back, so time cannot say. */
  position: number;
  /** The visit that the step builds on, whose version it carries. */
  visit: Visit;
  /** Set while it awaits the member's review. */
  refusal?: Refusal;
};

export type QueuedRecord = Extract<QueuedStep, { kind: 'complete' }>;

export const isRecord = (step: QueuedStep): step is QueuedRecord => step.kind === 'complete';

export const stepsOf = (steps: readonly QueuedStep[], visitId: string) =>
  steps.filter(({ visit }) => visit.id === visitId).sort((a, b) => a.position - b.position);

function afterWork(visit: Visit, step: QueuedStep): Visit {
  if (step.kind === 'miss') return { ...visit, status: 'missed', missedReason: step.reason };
  if (step.kind === 'start') {
    return { ...visit, status: 'in_progress', startedAt: step.tappedAt, missedReason: null };
  }
  return { ...visit, status: 'completed', completedAt: step.tappedAt };
}

/** The visit as it will be once its steps among `steps` have been sent. */
export const withSteps = (visit: Visit, steps: readonly QueuedStep[]) =>
  stepsOf(steps, visit.id).reduce(afterWork, visit);

/**
 * Whether a newer version leaves the member nothing to review: a move was undone, say, or a
 * crewmate tapped Start first.
 */
export function isUnaffected({ kind, visit }: QueuedStep, current: Visit) {
  const goesOn = kind !== 'miss' && current.status === 'in_progress';
  return (
    current.version > visit.version &&
    (goesOn || current.status === visit.status) &&
    (goesOn || current.missedReason === visit.missedReason) &&
    changedFields(visit, current).length === 0
  );
}

export const timedRecord = ({ visit, operationId, record, startedAt, tappedAt }: QueuedRecord) => ({
  ...withoutNames(record),
  id: visit.id,
  operationId,
  startedAt: startedAt ?? undefined,
  completedAt: tappedAt,
});

export function sendStep(api: Api, step: QueuedStep) {
  const { id, version } = step.visit;
  if (step.kind === 'complete') return api.completeVisit({ ...timedRecord(step), version });
  const target = { id, version, operationId: step.operationId };
  return step.kind === 'start'
    ? api.startVisit({ ...target, startedAt: step.tappedAt })
    : api.missVisit({ ...target, reason: step.reason });
}
