import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { OpeningsFinder, type FinderProps } from './OpeningsFinder';

export function FindTimeSheet({ onClose, ...finder }: FinderProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('booking.find.title')} onClose={onClose}>
      {/* The minimum height keeps the filters from moving when the number of results changes. */}
      <View className="min-h-[700px]">
        <OpeningsFinder {...finder} />
      </View>
    </Sheet>
  );
}
