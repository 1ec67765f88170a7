import { isBookable } from '@nightjar/domain/model/member';
import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import type { Slot } from '@nightjar/domain/model/series';
import type { Visit } from '@nightjar/domain/model/visit';
import { slotOf } from '@nightjar/domain/planning/free-time';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfferRow } from '@/components/booking/conflict/OfferRow';
import { useClashWords } from '@/components/booking/conflict/useClashWords';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Bound } from '@/components/common/fields/Bound';
import { DateField } from '@/components/common/fields/DateField';
import { MultiPickerField } from '@/components/common/fields/MultiPickerField';
import { PickerField } from '@/components/common/fields/PickerField';
import { TimeField } from '@/components/common/fields/TimeField';
import { Sheet } from '@/components/common/Sheet';
import { toMemberOption } from '@/components/team/member-option';
import { useAdjustment, type Adjustment } from './useAdjustment';

interface Props {
  move: ProposedMove;
  /** The proposal's other visits, with their proposed slots applied. */
  otherVisits: Visit[];
  /** `slot` is null to leave the visit unmoved. */
  onSelect: (slot: Slot | null) => void;
  onClose: () => void;
}

function ConflictCheck({
  adjustment,
  onSelect,
}: { adjustment: Adjustment } & Pick<Props, 'onSelect'>) {
  const { t } = useTranslation();
  const { brief, warning } = useClashWords();
  const words = usePlaceWords();
  const { placement, date, clash, alternatives, warnings } = adjustment;
  if (!placement) return null;

  return (
    <View className="gap-2">
      {clash && <Banner tone="conflict" text={brief(clash)} />}
      {alternatives.map((offer) => (
        <OfferRow
          key={offer.technicianId + offer.startAt}
          label={words.place(offer, date)}
          note={t('moves.adjust.free')}
          onPress={() => onSelect(slotOf({ ...placement, ...offer }))}
        />
      ))}
      {[...new Set(warnings.map(warning))].map((text) => (
        <Banner key={text} tone="warning" text={text} />
      ))}
    </View>
  );
}

export function AdjustSheet({ move, otherVisits, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const adjustment = useAdjustment(move, otherVisits, onSelect);
  const { form, members, clash } = adjustment;
  const options = members
    .filter((member) => isBookable(member) || crewOf(move.to ?? move.visit).includes(member.id))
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
    <Sheet title={move.visit.customerName} onClose={onClose} footer={footer}>
      <Bound form={form} name="technicianId">
        {(field) => (
          <PickerField {...field} label={t('booking.crew.technician')} options={options} />
        )}
      </Bound>
      {move.visit.helperIds.length > 0 && (
        <Bound form={form} name="helperIds">
          {(field) => (
            <MultiPickerField
              {...field}
              label={t('booking.crew.helpers')}
              placeholder={t('booking.crew.noHelpers')}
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
      <ConflictCheck adjustment={adjustment} onSelect={onSelect} />
    </Sheet>
  );
}
