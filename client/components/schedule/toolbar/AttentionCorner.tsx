import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAttentionCount } from '@/components/attention/queries';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { oneLine } from '../grid/block-styles';

/** The attention count in the board's top-left corner, for a toolbar too narrow for the pill. */
export function AttentionCorner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAttentionCount()?.count;
  if (!count) return null;
  return (
    <Touchable
      aria-label={t('attention.count', { count })}
      onPress={() => navigation.navigate('Attention')}
      className="absolute left-1 top-3 h-11 w-11 items-center justify-center rounded-2xl bg-warning-tint"
    >
      <Icon name="notification-important" size={18} color="warning" />
      <Text {...oneLine} variant="captionStrong" tone="warning">
        {count}
      </Text>
    </Touchable>
  );
}
