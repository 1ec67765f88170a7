import type { Visit } from '@nightjar/domain/model/visit';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { usePests, useProducts, useTechniques } from '@/components/catalogs/queries';
import { useApiQuery } from '@/hooks/useApiQuery';
import { isRefusal } from '@/services/errors';
import { stepsOf, withSteps, type Work } from '@/services/outbox/steps';
import { useAppSelector } from '@/store/hooks';
import { selectDraft, selectSteps } from '@/store/unsent';
import { useFieldWork } from './offline/field-work';
import { findListedCopies, findNewestCopy } from './visit-cache';

/** Retired entries too: a draft or an old record may name one. */
export function useCatalogs() {
  const all = { withRetired: true };
  return {
    pests: usePests(all).data?.items ?? [],
    products: useProducts(all).data?.items ?? [],
    techniques: useTechniques(all).data?.items ?? [],
  };
}

/** The newest copy of visit `id` on this device, with the member's queued steps applied. */
export function useVisit(id: string) {
  const query = useApiQuery('getVisit', { id });
  const steps = stepsOf(useAppSelector(selectSteps), id);
  const [nextStep] = steps;
  // Compared by version, because each keystroke stores a new draft object.
  const draftVisit = useAppSelector(
    (state) => selectDraft(state, id)?.visit,
    (previous, next) => previous?.version === next?.version,
  );
  const newestCopy = findNewestCopy([
    query.data,
    ...findListedCopies(useQueryClient(), id),
    nextStep?.refusal?.current,
    nextStep?.visit,
    draftVisit,
  ]);
  const isRefetched = query.isSuccess && query.isFetchedAfterMount;
  const isOutOfScope =
    isRefusal(query.error, 'not_found') || (nextStep?.refusal?.current === null && !isRefetched);

  return {
    query,
    steps,
    hasDraft: draftVisit !== undefined,
    visit: newestCopy && withSteps(newestCopy, steps),
    /** Without the queued steps; null if the visit is outside the member's scope. */
    current: isOutOfScope ? null : (newestCopy ?? null),
  };
}

export type KnownVisit = ReturnType<typeof useVisit> & { visit: Visit };

/** Start, Complete and Could-not-service all go by the outbox, online or not. */
export function useTakeStep() {
  const { outbox } = useFieldWork();
  return (visit: Visit, work: Work) =>
    outbox.add(visit, { ...work, operationId: randomUUID(), tappedAt: new Date().toISOString() });
}
