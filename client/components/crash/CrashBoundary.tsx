import { QueryClientContext, type QueryClient } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useContext, useState, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Mark } from '@/components/common/Mark';
import { Text } from '@/components/common/Text';
import { useServices } from '@/hooks/useServices';

/**
 * A screen that throws on cached data unmounts before it can refetch, so it would throw again.
 * Removing the queries instead would also delete the offline cache. Those restored from storage
 * and unused since launch have no `queryFn`.
 */
const refetchInactiveQueries = (queryClient: QueryClient) =>
  queryClient.refetchQueries({
    type: 'inactive',
    predicate: ({ options }) => options.queryFn !== undefined,
  });

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  // Undefined in the root boundary and before sign-in.
  const queryClient = useContext(QueryClientContext);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRender() {
    setIsRetrying(true);
    if (queryClient) await refetchInactiveQueries(queryClient);
    setIsRetrying(false);
    resetErrorBoundary();
  }

  return (
    <View role="alert" className="flex-1 items-center justify-center gap-3 bg-page p-8">
      <Mark size={56} />
      <Text variant="title" role="heading" className="text-center">
        {t('shell.crash.title')}
      </Text>
      <Text tone="muted" className="text-center">
        {t('shell.crash.message')}
      </Text>
      <View className="mt-3 flex-row flex-wrap justify-center gap-2">
        <Button
          variant="outline"
          label={t('shell.crash.restart')}
          onPress={() => reloadAppAsync()}
        />
        <Button label={t('shell.crash.retry')} busy={isRetrying} onPress={retryRender} />
      </View>
    </View>
  );
}

export function CrashBoundary({ children }: PropsWithChildren) {
  const { crash } = useServices();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={crash.report}>
      {children}
    </ErrorBoundary>
  );
}
