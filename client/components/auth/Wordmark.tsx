import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '@/components/common/Mark';
import { Text } from '@/components/common/Text';

export function Wordmark({ size }: { size: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Mark size={size} />
      <Text variant="strong" style={{ fontSize: size * 0.58, lineHeight: size }}>
        {t('common.appName')}
      </Text>
    </View>
  );
}
