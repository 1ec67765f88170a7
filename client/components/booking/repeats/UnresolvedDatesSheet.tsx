import type { Occurrence } from '@nightjar/domain/model/series';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { OccurrenceRow } from './OccurrenceRow';

interface Props {
  occurrences: readonly Occurrence[];
  technicianId: string;
  onAnswer: (answer: 'fix' | 'leave' | null) => void;
}

/** Asks what to do before a repeat is saved with dates that clash or are outside working hours. */
export function UnresolvedDatesSheet({ occurrences, technicianId, onAnswer }: Props) {
  const { t } = useTranslation();
  const count = occurrences.length;
  const clashCount = occurrences.filter(({ clash }) => clash).length;
  const cancel = () => onAnswer(null);

  function getTitle() {
    if (clashCount === count) return t('repeats.preview.clashes', { count });
    return t(clashCount === 0 ? 'repeats.preview.warnings' : 'repeats.preview.problems', { count });
  }

  const footer = (
    <View className="flex-1 gap-2">
      {clashCount > 0 && (
        <Text variant="small" tone="muted" className="text-center">
          {t('repeats.preview.toAttention')}
        </Text>
      )}
      <Button
        variant="outline"
        label={t(clashCount > 0 ? 'repeats.preview.bookRest' : 'repeats.preview.bookAnyway')}
        onPress={() => onAnswer('leave')}
      />
      <View className="flex-row gap-2">
        <Button
          large
          className="flex-1"
          variant="outline"
          label={t('common.cancel')}
          onPress={cancel}
        />
        {occurrences.some(({ suggestion }) => suggestion) && (
          <Button
            large
            className="flex-1"
            label={t('repeats.preview.fixAndBook')}
            onPress={() => onAnswer('fix')}
          />
        )}
      </View>
    </View>
  );
  return (
    <Sheet title={getTitle()} onClose={cancel} footer={footer}>
      <View role="list">
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.date}
            occurrence={occurrence}
            technicianId={technicianId}
          />
        ))}
      </View>
    </Sheet>
  );
}
