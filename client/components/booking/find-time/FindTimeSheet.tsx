import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { OpeningsFinder, type FinderProps } from './OpeningsFinder';

export function FindTimeSheet({ onClose, ...finder }: FinderProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Sheet title={t('booking.find.title')} onClose={onClose}>
      {/* The minimum height keeps the filters from moving when the number of results changes. */}
      <View style={{ minHeight: height }}>
        <OpeningsFinder {...finder} />
      </View>
    </Sheet>
  );
}
