import type { Api } from '@nightjar/domain/api/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createPersistentMap } from '@/services/offline/persistent-map';
import { storedCacheOptions } from '@/services/offline/stored-cache';
import { createOutbox } from '@/services/outbox/outbox';
import { isRecord, type QueuedStep } from '@/services/outbox/steps';
import { selectSession } from '@/store/session';
import type { AppStore } from '@/store/store';
import { unsentChanged, type RecordDraft } from '@/store/unsent';
import { cacheSavedVisit } from '../visit-cache';

export const UNSENT_PREFIX = 'nightjar.unsent.';

/** Creates the drafts, outbox and cache persister of `memberId`, bound to `store` and `queryClient`. */
export function createFieldWork(
  memberId: string,
  { api, store, queryClient }: { api: Api; store: AppStore; queryClient: QueryClient },
) {
  const isSignedIn = () => selectSession(store.getState())?.member.id === memberId;

  const createMemberMap = <Value>(name: 'drafts' | 'outbox') =>
    createPersistentMap<Value>(AsyncStorage, `${UNSENT_PREFIX}${memberId}.${name}.`, (snapshot) => {
      if (isSignedIn()) store.dispatch(unsentChanged({ [name]: snapshot }));
    });
  const drafts = createMemberMap<RecordDraft>('drafts');
  const storedSteps = createMemberMap<QueuedStep>('outbox');

  const outbox = createOutbox({
    api,
    storedSteps,
    isSignedIn,
    async onSent(step, saved) {
      cacheSavedVisit(queryClient, saved);
      if (isRecord(step)) await drafts.set(saved.id, null);
    },
  });

  return {
    drafts,
    outbox,
    load: () => Promise.all([drafts.load(), storedSteps.load()]),
    persistOptions: storedCacheOptions(memberId, isSignedIn),
  };
}

export const FieldWorkContext = createContext<ReturnType<typeof createFieldWork> | null>(null);

export function useFieldWork() {
  const fieldWork = use(FieldWorkContext);
  if (!fieldWork) throw new Error('useFieldWork needs an OfflineScope');
  return fieldWork;
}
