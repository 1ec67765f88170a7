import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useAttentionCount } from './queries';

/** For the office. Nothing while all is well; `compact` shows the number alone. */
export function AttentionPill({ compact, className }: { compact?: boolean; className?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAttentionCount()?.count ?? 0;
  if (count === 0) return null;

  const words = t('attention.count', { count });
  return (
    <Button
      variant="warning"
      icon="notification-important"
      label={compact ? String(count) : words}
      aria-label={words}
      className={className}
      onPress={() => navigation.navigate('Attention')}
    />
  );
}
