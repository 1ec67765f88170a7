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
import { listedCopies, newestOf } from './visit-cache';

/** Retired entries too: a draft or an old record may name one. */
export function useCatalogs() {
  const all = { withRetired: true };
  return {
    pests: usePests(all).data?.items ?? [],
    products: useProducts(all).data?.items ?? [],
    techniques: useTechniques(all).data?.items ?? [],
  };
}

/** A visit from whatever this device knows of it, as the member's unsent steps will leave it. */
export function useVisit(id: string) {
  const query = useApiQuery('getVisit', { id });
  const steps = stepsOf(useAppSelector(selectSteps), id);
  const [next] = steps;
  const known = newestOf([
    query.data,
    ...listedCopies(useQueryClient(), id),
    next?.refusal?.current,
    next?.visit,
  ]);
  const isBack = query.isSuccess && query.isFetchedAfterMount;
  const isGone =
    isRefusal(query.error, 'not_found') || (next?.refusal?.current === null && !isBack);

  return {
    query,
    steps,
    hasDraft: useAppSelector((state) => selectDraft(state, id) !== undefined),
    visit: known && withSteps(known, steps),
    /** As the server last told it; null once it is no longer this member's to see. */
    current: isGone ? null : (known ?? null),
  };
}

export type KnownVisit = ReturnType<typeof useVisit> & { visit: Visit };

/** Start, Complete and Could-not-service all go by the outbox, online or not. */
export function useTakeStep() {
  const { outbox } = useFieldWork();
  return (visit: Visit, work: Work) =>
    outbox.add(visit, { ...work, operationId: randomUUID(), tappedAt: new Date().toISOString() });
}
