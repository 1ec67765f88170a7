import type { Occurrence } from '@nightjar/domain/model/series';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { OfferRow } from '../conflict/OfferRow';
import { OccurrenceRow } from './OccurrenceRow';

interface Props {
  taken: readonly Occurrence[];
  onAnswer: (answer: 'fix' | 'leave' | null) => void;
}

/** Asked before a repeat is saved with dates that still clash. */
export function TakenDatesSheet({ taken, onAnswer }: Props) {
  const { t } = useTranslation();
  const count = taken.length;
  const back = () => onAnswer(null);

  const footer = (
    <>
      <Button
        large
        className="flex-1"
        variant="outline"
        label={t('common.cancel')}
        onPress={back}
      />
      {taken.some(({ suggestion }) => suggestion) && (
        <Button
          large
          className="flex-1"
          label={t('repeats.preview.fixAndBook')}
          onPress={() => onAnswer('fix')}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('repeats.preview.clashes', { count })} onClose={back} footer={footer}>
      <View className="gap-3">
        <View role="list">
          {taken.map((occurrence) => (
            <OccurrenceRow key={occurrence.date} occurrence={occurrence} />
          ))}
        </View>
        <OfferRow
          label={t('repeats.preview.bookRest')}
          note={t('repeats.preview.toAttention', { count })}
          onPress={() => onAnswer('leave')}
        />
      </View>
    </Sheet>
  );
}
