import type { AttentionOf } from '@nightjar/domain/model/attention';
import type { Slot } from '@nightjar/domain/model/series';
import { dateOfVisit, idsOf } from '@nightjar/domain/planning/free-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfferRow } from '@/components/booking/conflict/OfferRow';
import { useClashWords } from '@/components/booking/conflict/useClashWords';
import { FindTimeSheet } from '@/components/booking/find-time/FindTimeSheet';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { toastOutcome } from '@/components/common/toast';
import { useBookableMembers } from '@/components/team/queries';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOperationId } from '@/hooks/useOperationId';
import { useFormat } from '@/i18n/useFormat';
import { ItemCard } from './ItemCard';

export function UnplacedCard({ item }: { item: AttentionOf<'unplaced'> }) {
  const { id, series, customerName, clash, suggestion } = item;
  const { t } = useTranslation();
  const { zone } = useFormat();
  const words = usePlaceWords();
  const { brief } = useClashWords();
  const { operationId } = useOperationId();
  const place = useApiMutation('placeRepeat');
  const [finding, setFinding] = useState(false);

  const { durationMin, customerId, siteId } = series;
  const helperIds = idsOf(useBookableMembers()).filter((member) =>
    series.helperIds.includes(member),
  );
  const book = (slot: Slot) =>
    toastOutcome(
      place.mutateAsync({ id, ...slot, operationId }),
      t('attention.booked', { customer: customerName, place: words.place(slot) }),
    );

  return (
    <ItemCard
      item={item}
      note={clash ? brief(clash) : t('attention.unbooked')}
      fix={{
        label: t('booking.find.title'),
        icon: 'event-available',
        onPress: () => setFinding(true),
      }}
    >
      {suggestion && (
        <View className="pt-2">
          <OfferRow
            label={words.place(suggestion, dateOfVisit(item, zone))}
            note={t('attention.book')}
            onPress={() => void book(suggestion)}
          />
        </View>
      )}
      {finding && (
        <FindTimeSheet
          criteria={{ durationMin, customerId, siteId, helperIds }}
          from={dateOfVisit(item, zone)}
          onClose={() => setFinding(false)}
          onPick={({ technicianId, startAt }) => {
            setFinding(false);
            void book({ technicianId, startAt, helperIds });
          }}
        />
      )}
    </ItemCard>
  );
}
