import { reloadAppAsync } from 'expo';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Mark } from '@/components/common/Mark';
import { Text } from '@/components/common/Text';
import { useServices } from '@/hooks/useServices';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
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
        <Button label={t('shell.crash.retry')} onPress={() => resetErrorBoundary()} />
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
