import type { QueryClient } from '@tanstack/react-query';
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
import { useFetchAhead } from './useFetchAhead';
import { useOutboxSender } from './useOutboxSender';

function KeepInStep() {
  const { t } = useTranslation();
  const { load } = useFieldWork();
  useEffect(() => {
    void load();
    return onWriteInOtherTab(UNSENT_PREFIX, () => void load());
  }, [load]);

  const hasUnsaved = useAppSelector(selectHasUnsaved);
  useEffect(() => {
    if (hasUnsaved) toastError(t('record.unsaved'));
  }, [hasUnsaved, t]);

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
        <KeepInStep />
        {children}
      </FieldWorkContext>
    </PersistQueryClientProvider>
  );
}
