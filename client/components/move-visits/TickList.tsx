import { limits } from '@nightjar/domain/limits';
import type { Visit } from '@nightjar/domain/model/visit';
import { dateOfVisit, idsOf } from '@nightjar/domain/planning/free-time';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { CardList } from '@/components/common/CardList';
import { CheckboxRow, CheckMark } from '@/components/common/CheckboxRow';
import { dotted } from '@/components/common/dotted';
import { Text } from '@/components/common/Text';
import { toggled } from '@/components/common/toggled';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import type { Scope } from './queries';
import type { Wishes } from './useWishes';
import { WishFields } from './WishFields';

interface Props {
  scope: Scope;
  visits: Visit[];
  wishes: Wishes;
}

export function TickList({ scope, visits, wishes }: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  const words = usePlaceWords();
  const memberOf = useMemberLookup();
  const { unticked, request, choose } = wishes;

  const [first = '', ...laterDays] = [
    ...new Set(visits.map((visit) => dateOfVisit(visit, f.zone))),
  ].sort();
  const last = laterDays.at(-1);
  const who = scope.technicianId
    ? memberOf(scope.technicianId)?.name
    : !scope.visitIds && t('moves.everyone');

  const header = (
    <View className="gap-4 pb-1 pt-1">
      <Text role="heading" aria-level={2} variant="heading">
        {dotted(who, last ? f.dateRange(first, last) : f.dateLong(first))}
      </Text>
      <WishFields wishes={wishes} />
      {visits.length === limits.moves && (
        <Banner text={t('moves.firstBatch', { count: limits.moves })} />
      )}
      <CheckboxRow
        className="px-[15px]"
        label={t('moves.tickAll', { count: visits.length })}
        value={request.visitIds.length === visits.length}
        onChange={(all) => choose({ unticked: all ? [] : idsOf(visits) })}
      />
    </View>
  );

  function renderItem({ item: visit }: { item: Visit }) {
    const ticked = !unticked.includes(visit.id);
    const others = crewOf(visit).some((id) => id !== scope.technicianId);
    return (
      <Card
        role="checkbox"
        aria-checked={ticked}
        onPress={() => choose({ unticked: toggled(unticked, visit.id) })}
      >
        <View className="flex-row items-center gap-3">
          <CheckMark checked={ticked} />
          <View className="flex-1">
            <Text variant="strong">{visit.customerName}</Text>
            <Text variant="small">
              {dotted(
                last && f.dateShort(visit.startAt),
                f.visitTime(visit),
                others && crewOf(visit).map(words.name).join(', '),
              )}
            </Text>
            <Text variant="small" tone="muted">
              {dotted(visit.serviceType, visit.addressLine)}
            </Text>
          </View>
        </View>
      </Card>
    );
  }

  return (
    <CardList
      data={visits}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
}
