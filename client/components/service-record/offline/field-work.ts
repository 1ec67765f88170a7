import type { Api } from '@nightjar/domain/api/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createShelf } from '@/services/offline/shelf';
import { storedCacheOptions } from '@/services/offline/stored-cache';
import { createOutbox } from '@/services/outbox/outbox';
import { isRecord, type QueuedStep } from '@/services/outbox/steps';
import { selectSession } from '@/store/session';
import type { AppStore } from '@/store/store';
import { unsentChanged, type RecordDraft } from '@/store/unsent';
import { showSavedVisit } from '../visit-cache';

export const UNSENT_PREFIX = 'nightjar.unsent.';

/** One member's drafts, outbox and stored cache, tied to the store and to what is on screen. */
export function createFieldWork(
  memberId: string,
  { api, store, queryClient }: { api: Api; store: AppStore; queryClient: QueryClient },
) {
  const isSignedIn = () => selectSession(store.getState())?.member.id === memberId;

  const shelfFor = <Value>(part: 'drafts' | 'outbox') =>
    createShelf<Value>(AsyncStorage, `${UNSENT_PREFIX}${memberId}.${part}.`, (contents) => {
      if (isSignedIn()) store.dispatch(unsentChanged({ [part]: contents }));
    });
  const drafts = shelfFor<RecordDraft>('drafts');
  const steps = shelfFor<QueuedStep>('outbox');

  const outbox = createOutbox({
    api,
    shelf: steps,
    isSignedIn,
    async onSent(step, saved) {
      showSavedVisit(queryClient, saved);
      if (isRecord(step)) await drafts.set(saved.id, null);
    },
  });

  return {
    drafts,
    outbox,
    load: () => Promise.all([drafts.load(), steps.load()]),
    persistOptions: storedCacheOptions(memberId, isSignedIn),
  };
}

export const FieldWorkContext = createContext<ReturnType<typeof createFieldWork> | null>(null);

export function useFieldWork() {
  const fieldWork = use(FieldWorkContext);
  if (!fieldWork) throw new Error('useFieldWork needs an OfflineScope');
  return fieldWork;
}
