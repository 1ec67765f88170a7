import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type ColorName, colors } from './theme';

export function Spinner({ color = 'muted', className }: { color?: ColorName; className?: string }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[color]}
      className={className}
    />
  );
}
