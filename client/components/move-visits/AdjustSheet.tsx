import { isBookable } from '@nightjar/domain/model/member';
import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import type { Slot } from '@nightjar/domain/model/series';
import type { Visit } from '@nightjar/domain/model/visit';
import { slotOf } from '@nightjar/domain/planning/free-time';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfferRow } from '@/components/booking/conflict/OfferRow';
import { useClashWords } from '@/components/booking/conflict/useClashWords';
import { FindTimeSheet } from '@/components/booking/find-time/FindTimeSheet';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { dotted } from '@/components/common/dotted';
import { Bound } from '@/components/common/fields/Bound';
import { DateField } from '@/components/common/fields/DateField';
import { MultiPickerField } from '@/components/common/fields/MultiPickerField';
import { PickerField } from '@/components/common/fields/PickerField';
import { TimeField } from '@/components/common/fields/TimeField';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { toMemberOption } from '@/components/team/member-option';
import { useFormat } from '@/i18n/useFormat';
import { useAdjustment, type Adjustment } from './useAdjustment';

interface AdjustSheetProps {
  move: ProposedMove;
  /** The proposal's other visits, with their proposed slots applied. */
  otherVisits: Visit[];
  /** `slot` is null to leave the visit unmoved. */
  onSelect: (slot: Slot | null) => void;
  onClose: () => void;
}

function ConflictCheck({ adjustment: { clash, warnings } }: { adjustment: Adjustment }) {
  const { brief, warning } = useClashWords();
  if (clash) return <Banner tone="conflict" text={brief(clash)} />;
  return [...new Set(warnings.map(warning))].map((text) => (
    <Banner key={text} tone="warning" text={text} />
  ));
}

function Alternatives({
  adjustment,
  onSelect,
}: { adjustment: Adjustment } & Pick<AdjustSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const words = usePlaceWords();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { placement, date, alternatives, setOpening } = adjustment;
  if (!placement) return null;

  const { id, durationMin, customerId, siteId, helperIds } = placement;
  return (
    <View className="gap-2">
      {alternatives.map((alternative) => (
        <OfferRow
          key={alternative.technicianId + alternative.startAt}
          label={words.place(alternative, date)}
          note={t('moves.adjust.free')}
          onPress={() => onSelect(slotOf({ ...placement, ...alternative }))}
        />
      ))}
      <Button
        variant="quiet"
        icon="event-available"
        label={t('booking.find.title')}
        onPress={() => setIsSearchOpen(true)}
      />
      {isSearchOpen && (
        <FindTimeSheet
          criteria={{ visitId: id, durationMin, customerId, siteId, helperIds }}
          from={date}
          onClose={() => setIsSearchOpen(false)}
          onPick={(opening) => {
            setIsSearchOpen(false);
            setOpening(opening);
          }}
        />
      )}
    </View>
  );
}

export function AdjustSheet({ move, otherVisits, onSelect, onClose }: AdjustSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const adjustment = useAdjustment(move, otherVisits, onSelect);
  const { form, members, clash } = adjustment;
  const { visit, to } = move;
  const options = members
    .filter((member) => isBookable(member) || crewOf(to ?? visit).includes(member.id))
    .map(toMemberOption);

  const footer = (
    <>
      <Button
        large
        variant="outline"
        className="flex-1"
        label={t('moves.adjust.leave')}
        onPress={() => onSelect(null)}
      />
      <Button
        large
        className="flex-1"
        label={t('moves.adjust.use')}
        disabled={Boolean(clash)}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet title={visit.customerName} onClose={onClose} footer={footer}>
      <Text variant="small" tone="muted">
        {dotted(visit.serviceType, format.duration(visit.durationMin), visit.addressLine)}
      </Text>
      <Bound form={form} name="technicianId">
        {(field) => (
          <PickerField {...field} label={t('booking.crew.technician')} options={options} />
        )}
      </Bound>
      {visit.helperIds.length > 0 && (
        <Bound form={form} name="helperIds">
          {(field) => (
            <MultiPickerField
              {...field}
              label={t('booking.crew.helpers')}
              placeholder={t('booking.crew.addHelper')}
              options={options}
            />
          )}
        </Bound>
      )}
      <View className="flex-row gap-2">
        <Bound form={form} name="date">
          {(field) => <DateField {...field} className="flex-1" label={t('moves.adjust.date')} />}
        </Bound>
        <Bound form={form} name="time">
          {(field) => <TimeField {...field} className="flex-1" label={t('moves.adjust.start')} />}
        </Bound>
      </View>
      <ConflictCheck adjustment={adjustment} />
      <Alternatives adjustment={adjustment} onSelect={onSelect} />
    </Sheet>
  );
}
