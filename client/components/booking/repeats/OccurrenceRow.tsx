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
  /** The repeat's lead, whom a suggestion need not name. */
  technicianId: string;
  /** Its suggestion has been accepted. */
  fixed?: boolean;
  action?: ReactNode;
}

const icons = { conflict: 'error-outline', warning: 'warning-amber', done: 'check' } as const;

/** One date of a repeat: free, or with its clash or warning and the suggested time. */
export function OccurrenceRow({ occurrence, technicianId, fixed, action }: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  const clashWords = useClashWords();
  const words = usePlaceWords();
  const { startAt, clash, warning, suggestion } = occurrence;
  const problem = clash ? clashWords.brief(clash) : warning && clashWords.warning(warning);
  const problemTone = clash ? 'conflict' : 'warning';
  const tone = problem && !fixed ? problemTone : 'done';
  const formatSlot = suggestion?.technicianId === technicianId ? words.formatStart : words.place;
  const suggested = suggestion && {
    place: formatSlot(suggestion, dateOfVisit(occurrence, f.zone)),
  };
  const unfixableKey = clash ? 'repeats.preview.noFix' : 'conflict.nothingNear';

  return (
    <View role="listitem" className="flex-row items-center gap-2 py-1.5">
      <View className="self-start pt-0.5">
        <Icon name={icons[tone]} size={18} color={tone} />
      </View>
      <View className="flex-1">
        <Text>{f.dateShort(startAt)}</Text>
        {tone !== 'done' && (
          <Text variant="small" tone={tone}>
            {problem}
          </Text>
        )}
        {problem !== undefined && (
          <Text variant="small" tone={fixed ? 'done' : 'muted'}>
            {suggested
              ? t(fixed ? 'repeats.preview.moved' : 'repeats.preview.free', suggested)
              : t(unfixableKey)}
          </Text>
        )}
      </View>
      {problem ? action : <Text tone="muted">{f.time(startAt)}</Text>}
    </View>
  );
}
