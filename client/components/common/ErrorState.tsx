import { useTranslation } from 'react-i18next';
import { errorText } from '@/i18n/errors';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="offline"
      title={t('errors.loadTitle')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
