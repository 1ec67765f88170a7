import type { Occurrence } from '@nightjar/domain/model/series';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useClashWords } from '../conflict/useClashWords';
import { usePlaceWords } from '../usePlaceWords';

interface Props {
  occurrence: Occurrence;
  /** Its suggestion has been accepted. */
  fixed?: boolean;
  action?: ReactNode;
}

/** One date of a repeat: free, or with its clash and the free time nearby. */
export function OccurrenceRow({ occurrence, fixed, action }: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  const { brief } = useClashWords();
  const { place } = usePlaceWords();
  const { startAt, clash, suggestion } = occurrence;
  const taken = clash && !fixed;
  const instead = suggestion && { place: place(suggestion, dateOfVisit(occurrence, f.zone)) };

  return (
    <View role="listitem" className="flex-row items-center gap-2 py-1.5">
      <View className="self-start pt-0.5">
        <Icon name={taken ? 'warning' : 'check'} size={18} color={taken ? 'conflict' : 'done'} />
      </View>
      <View className="flex-1">
        <Text>{f.dateShort(startAt)}</Text>
        {taken && (
          <Text variant="small" tone="conflict">
            {brief(clash)}
          </Text>
        )}
        {clash && (
          <Text variant="small" tone={fixed ? 'done' : 'muted'}>
            {instead
              ? t(fixed ? 'repeats.preview.moved' : 'repeats.preview.free', instead)
              : t('repeats.preview.noFix')}
          </Text>
        )}
      </View>
      {clash ? action : <Text tone="muted">{f.time(startAt)}</Text>}
    </View>
  );
}
