import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import type { Slot } from '@nightjar/domain/model/series';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { getMoveOutcome } from '@nightjar/domain/planning/proposed-move';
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

export const outcomeTones = {
  sameTime: 'done',
  newTime: 'info',
  newDay: 'info',
  unmoved: 'warning',
} as const;

/** Two lines: the visit's slot after the move, and its slot before. */
export function MoveDescription({ move: { visit, to } }: { move: ProposedMove }) {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const words = usePlaceWords();

  function formatSlot(slot: Slot, omittedDate?: string) {
    const place = words.place(slot, omittedDate);
    const names = slot.helperIds.map(words.name).join(', ');
    return names ? t('moves.withHelpers', { place, names }) : place;
  }

  return (
    <>
      <Text>{formatSlot(to ?? visit)}</Text>
      <Text variant="small" tone={to ? 'muted' : 'warning'}>
        {to
          ? t('moves.was', { place: formatSlot(visit, dateOfVisit(to, zone)) })
          : t('moves.unmovedHint')}
      </Text>
    </>
  );
}

interface MoveCardProps {
  move: ProposedMove;
  /** The error of the last `moveVisits` call. Shown only if `move` caused it. */
  applyError: unknown;
  onPress: () => void;
}

export function MoveCard({ move, applyError, onPress }: MoveCardProps) {
  const { visit, to } = move;
  const { t } = useTranslation();
  const { brief } = useClashWords();
  const lead = useMemberLookup()((to ?? visit).technicianId);
  const outcome = getMoveOutcome(move, useFormat().zone);
  const conflict = to && conflictOf(applyError, { ...visit, ...to });

  return (
    <Card onPress={onPress}>
      <View className="flex-row items-start gap-2 pb-1">
        <Text variant="strong" className="flex-1">
          {visit.customerName}
        </Text>
        <Badge tone={outcomeTones[outcome]} label={t(`moves.outcome.${outcome}`)} />
      </View>
      <View className="flex-row items-center gap-2.5">
        <Avatar name={lead?.name ?? ''} colorIndex={lead?.colorIndex} size={36} />
        <View className="flex-1">
          <MoveDescription move={move} />
        </View>
        <Icon name="edit" size={18} color="muted" />
      </View>
      {conflict && <Banner className="mt-2" tone="conflict" text={brief(conflict)} />}
    </Card>
  );
}
