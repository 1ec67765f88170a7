import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import type { Slot } from '@nightjar/domain/model/series';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { conflictOf } from '@/components/booking/conflict/conflict-of';
import { useClashWords } from '@/components/booking/conflict/useClashWords';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { outcomeOf } from './outcome';

const tones = { sameTime: 'done', newTime: 'info', newDay: 'info', stays: 'warning' } as const;

interface Props {
  row: ProposedMove;
  /** Why the last try to apply the proposal failed; shown here if this move was the cause. */
  refusal: unknown;
  onPress: () => void;
}

export function MoveCard({ row, refusal, onPress }: Props) {
  const { visit, to } = row;
  const { t } = useTranslation();
  const words = usePlaceWords();
  const { brief } = useClashWords();
  const lead = useMemberLookup()((to ?? visit).technicianId);
  const outcome = outcomeOf(row, useFormat().zone);
  const conflict = to && conflictOf(refusal, { ...visit, ...to });

  function describe(slot: Slot) {
    const place = words.place(slot);
    const names = slot.helperIds.map(words.name).join(', ');
    return names ? t('moves.withHelpers', { place, names }) : place;
  }

  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar name={lead?.name ?? ''} colorIndex={lead?.colorIndex} size={36} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" className="flex-1">
              {visit.customerName}
            </Text>
            <Badge tone={tones[outcome]} label={t(`moves.outcome.${outcome}`)} />
            <Icon name="edit" size={18} color="muted" />
          </View>
          <Text>{describe(to ?? visit)}</Text>
          <Text variant="small" tone={to ? 'muted' : 'warning'}>
            {to ? t('moves.was', { place: describe(visit) }) : t('moves.noPlace')}
          </Text>
        </View>
      </View>
      {conflict && <Banner className="mt-2" tone="conflict" text={brief(conflict)} />}
    </Card>
  );
}
