import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/services/errors';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none. Data outlives a failed refresh unless it is gone. */
export function QueryView<Data>({
  query,
  isEmpty,
  empty,
  skeleton,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { data, error, fetchStatus } = query;

  if (data !== undefined && !isRefusal(error, 'not_found', 'forbidden')) {
    return isEmpty?.(data) ? empty : children(data);
  }
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        picture="offline"
        title={t('errors.offlineTitle')}
        message={t('errors.offlineUncached')}
      />
    );
  }
  if (error && fetchStatus === 'idle') return <ErrorState error={error} onRetry={query.refetch} />;
  return skeleton ?? <Skeleton />;
}
