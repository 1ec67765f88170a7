import { focusManager, type QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { toastError } from '@/components/common/toast';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { onWriteInOtherTab } from '@/services/offline/other-tabs';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectHasUnsaved } from '@/store/unsent';
import { createFieldWork, FieldWorkContext, UNSENT_PREFIX, useFieldWork } from './field-work';
import { useCacheResetOnRoleChange } from './useCacheResetOnRoleChange';
import { useCrossTabSignOut } from './useCrossTabSignOut';
import { useFetchAhead } from './useFetchAhead';
import { useOutboxSender } from './useOutboxSender';

/** Runs the background work of offline mode while a member is signed in. */
function OfflineSync() {
  const { t } = useTranslation();
  const { load } = useFieldWork();
  useEffect(() => {
    // A load also retries failed writes: on focus the member may have freed storage, and on
    // unmount the end of the session has removed the query cache.
    const reloadStorage = () => void load();
    reloadStorage();
    const unsubscribeFromTabs = onWriteInOtherTab(UNSENT_PREFIX, reloadStorage);
    const unsubscribeFromFocus = focusManager.subscribe(reloadStorage);
    return () => {
      unsubscribeFromTabs();
      unsubscribeFromFocus();
      reloadStorage();
    };
  }, [load]);

  const hasUnsaved = useAppSelector(selectHasUnsaved);
  useEffect(() => {
    if (hasUnsaved) toastError(t('record.unsaved'));
  }, [hasUnsaved, t]);

  useCacheResetOnRoleChange();
  useCrossTabSignOut();
  useOutboxSender();
  useFetchAhead();
  return null;
}

/** Provides the member's query client, backed by the device, and their drafts and outbox. */
export function OfflineScope({
  queryClient,
  children,
}: PropsWithChildren<{ queryClient: QueryClient }>) {
  const { api } = useServices();
  const store = useAppStore();
  const { member } = useSession();
  const [fieldWork] = useState(() => createFieldWork(member.id, { api, store, queryClient }));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={fieldWork.persistOptions}>
      <FieldWorkContext value={fieldWork}>
        <OfflineSync />
        {children}
      </FieldWorkContext>
    </PersistQueryClientProvider>
  );
}
