import { crewOf } from '@nightjar/domain/schedule/diary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useVerdict } from '../moves/useVerdict';
import { useDrag, type Drag, type DragStore } from './drag-store';

const grounds = { conflict: 'bg-conflict', warning: 'bg-warning', free: 'bg-ink' };

function Caption({ grip, by, placement }: Drag) {
  const { t } = useTranslation();
  const f = useFormat();
  const { name } = usePlaceWords();
  const { note, tone } = useVerdict(placement, grip.block?.visit);
  const hint = note ?? (by === 'keyboard' && t('schedule.drag.keys'));
  return (
    <View className={`items-center rounded-2xl px-4 py-2 shadow-lg ${grounds[tone ?? 'free']}`}>
      <Text variant="smallStrong" tone="white">
        {[
          f.dateShort(placement.startAt),
          f.visitTime(placement),
          crewOf(placement).map(name).join(', '),
        ].join(' · ')}
      </Text>
      {hint && (
        <Text variant="caption" tone="white" className="text-center">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Says where a drag stands when its ghost cannot: under a finger, off the board, or read aloud. */
export function DragCaption({ store }: { store: DragStore }) {
  const drag = useDrag(store, (current) =>
    current?.by !== 'mouse' || current.pillDate ? current : null,
  );
  return (
    <View
      aria-live="polite"
      className="pointer-events-none absolute inset-x-2 top-1.5 items-center"
    >
      {drag && <Caption {...drag} />}
    </View>
  );
}
