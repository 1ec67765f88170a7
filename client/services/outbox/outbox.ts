import type { Api } from '@nightjar/domain/api/calls';
import type { ErrorCode } from '@nightjar/domain/api/errors';
import type { VisitDetail } from '@nightjar/domain/model/record';
import type { Visit } from '@nightjar/domain/model/visit';
import { isRefusal } from '../errors';
import type { MapChanges, PersistentMap } from '../offline/persistent-map';
import { isUnaffected, sendStep, stepsOf, type QueuedStep, type Refusal, type Work } from './steps';

/** Sending the same again would not help. After any other failure the step simply waits. */
const finalCodes: ErrorCode[] = [
  'version_mismatch',
  'wrong_status',
  'not_found',
  'forbidden',
  'invalid',
  'too_large',
];

interface Dependencies {
  api: Api;
  storedSteps: PersistentMap<QueuedStep>;
  /** Whether the outbox's member is still the one whose token the API sends. */
  isSignedIn: () => boolean;
  /** Runs before the step leaves the outbox, so that the visit never shows its older state. */
  onSent: (step: QueuedStep, saved: VisitDetail) => Promise<unknown>;
}

type Tap = Work & Pick<QueuedStep, 'operationId' | 'tappedAt'>;

const deleteSteps = (steps: QueuedStep[]): MapChanges<QueuedStep> =>
  steps.map(({ operationId }) => [operationId, null]);

/** Bases `steps` on `visit`. A leading start step is deleted if `visit` is already in progress. */
const rebaseSteps = (steps: QueuedStep[], visit: Visit): MapChanges<QueuedStep> =>
  steps.map((step, index) => {
    const isRedundant = index === 0 && step.kind === 'start' && visit.status === 'in_progress';
    return [step.operationId, isRedundant ? null : { ...step, visit, refusal: undefined }];
  });

/**
 * One member's unsent steps. Those of a visit go in order, and visits do not wait for each other.
 * A step may be sent twice, by another tab or after a lost answer; its `operationId` makes the
 * server repeat the first answer.
 */
export function createOutbox({ api, storedSteps, isSignedIn, onSent }: Dependencies) {
  const sending = new Map<string, Promise<void>>();

  const updateSteps = (
    visitId: string,
    getChanges: (steps: QueuedStep[]) => MapChanges<QueuedStep>,
  ) => storedSteps.update((allSteps) => getChanges(stepsOf(allSteps, visitId)));

  /** Applies `getChanges`, unless another tab has already handled the response to `step`. */
  const applyResponse = (
    step: QueuedStep,
    getChanges: (laterSteps: QueuedStep[]) => MapChanges<QueuedStep>,
  ) =>
    updateSteps(step.visit.id, ([first, ...laterSteps]) =>
      first?.operationId === step.operationId && first.visit.version === step.visit.version
        ? getChanges(laterSteps)
        : [],
    );

  const findVisit = (id: string) =>
    api.getVisit({ id }).catch((error: unknown) => {
      if (isRefusal(error, 'not_found')) return null;
      throw error;
    });

  async function send(step: QueuedStep) {
    try {
      const saved = await sendStep(api, step);
      await onSent(step, saved);
      await applyResponse(step, (laterSteps) => [
        ...rebaseSteps(laterSteps, saved),
        ...deleteSteps([step]),
      ]);
    } catch (thrown) {
      if (!isRefusal(thrown, ...finalCodes)) throw thrown;
      const { visit, ...error } = thrown.body;
      const current = visit ?? (await findVisit(step.visit.id));
      const refusal: Refusal = { error, current };
      await applyResponse(step, (laterSteps) =>
        current && isUnaffected(step, current)
          ? rebaseSteps([step, ...laterSteps], current)
          : [[step.operationId, { ...step, refusal }]],
      );
    }
  }

  async function sendInOrder(visitId: string) {
    try {
      for (;;) {
        const [next] = stepsOf(await storedSteps.load(), visitId);
        if (!next || next.refusal || !isSignedIn()) return;
        await send(next);
      }
    } finally {
      sending.delete(visitId);
    }
  }

  return {
    /** Sends all that can go. What fails stays for the next flush. */
    async flush() {
      for (const { visit } of await storedSteps.load()) {
        if (!sending.has(visit.id)) sending.set(visit.id, sendInOrder(visit.id));
      }
      await Promise.allSettled([...sending.values()]);
    },

    add: (visit: Visit, tap: Tap) =>
      updateSteps(visit.id, (steps) => {
        const last = steps.at(-1);
        const isDuplicateStart = tap.kind === 'start' && last?.kind === 'start';
        if (isDuplicateStart) return [];
        const position = (last?.position ?? 0) + 1;
        return [[tap.operationId, { ...tap, position, visit: last?.visit ?? visit }]];
      }),

    /** The member has reviewed the visit as it now is, and their steps may go on top of it. */
    accept: (current: Visit) => updateSteps(current.id, (steps) => rebaseSteps(steps, current)),

    remove: (visitId: string, which: (step: QueuedStep) => boolean = () => true) =>
      updateSteps(visitId, (steps) => deleteSteps(steps.filter(which))),
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
