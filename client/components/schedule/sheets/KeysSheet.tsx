import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';

export function KeysSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('schedule.keys.title')} onClose={onClose}>
      <View className="gap-2.5">
        {t('schedule.keys.list', { returnObjects: true }).map(({ does, keys }) => (
          <View key={does} className="flex-row items-center gap-1.5">
            <Text className="flex-1">{does}</Text>
            {keys.map((key) => (
              <Badge key={key} label={key} tone="muted" />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
