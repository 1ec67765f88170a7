import { problems } from '@nightjar/domain/problems';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Chip } from '@/components/common/Chip';
import { DateField } from '@/components/common/fields/DateField';
import { Picker } from '@/components/common/Picker';
import { Segmented } from '@/components/common/Segmented';
import { useBookableMembers } from '@/components/team/queries';
import { problemText } from '@/i18n/errors';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { WeekdayChips } from '../fields/ToggleChips';
import { usePlaceWords } from '../usePlaceWords';
import { fortnightFrom, type Filters } from './openings-search';

interface Props {
  value: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

const ANYONE = 'anyone';
const PARTS_OF_DAY = [undefined, 'morning', 'afternoon'] as const;

function TechnicianChip({ value: { technicianId }, onChange }: Props) {
  const { t } = useTranslation();
  const { name } = usePlaceWords();
  const [open, setOpen] = useState(false);
  const options = useBookableMembers().map((member) => ({
    value: member.id,
    label: member.name,
    leading: <Avatar name={member.name} colorIndex={member.colorIndex} size={36} />,
  }));
  const label = t('booking.crew.technician');
  const chosen = technicianId ? name(technicianId) : t('booking.find.anyone');

  return (
    <>
      <Chip
        className="shrink grow"
        trailingIcon="expand-more"
        label={chosen}
        aria-label={t('common.labelled', { label, value: chosen })}
        selected={technicianId !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker
          title={label}
          options={[{ value: ANYONE, label: t('booking.find.anyone') }, ...options]}
          selected={[technicianId ?? ANYONE]}
          onPick={(id) => onChange({ technicianId: id === ANYONE ? undefined : id })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function DayFilters({ value: { from, to, weekdays }, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <View className="flex-row gap-3">
        <DateField
          className="flex-1"
          label={t('booking.find.from')}
          min={today}
          value={from}
          onChange={(date) => onChange(date > to ? fortnightFrom(date) : { from: date })}
        />
        <DateField
          className="flex-1"
          label={t('booking.find.to')}
          min={from || today}
          value={to}
          onChange={(date) => onChange({ to: date })}
          error={to !== '' && to < from ? problemText(problems.endBeforeStart) : undefined}
        />
      </View>
      <WeekdayChips
        label={t('booking.find.weekdays')}
        value={weekdays}
        onChange={(chosen) => onChange({ weekdays: chosen })}
      />
    </>
  );
}

export function OpeningFilters(props: Props) {
  const { value, onChange } = props;
  const { t } = useTranslation();
  const f = useFormat();
  const [daysOpen, setDaysOpen] = useState(false);
  const label = t('booking.find.days');
  const days = [
    value.from && value.to ? f.dateRange(value.from, value.to) : label,
    ...value.weekdays.map((weekday) => f.weekday(weekday, 'short')),
  ].join(', ');

  return (
    <>
      <View className="flex-row gap-2">
        <TechnicianChip {...props} />
        <Chip
          className="shrink grow"
          label={days}
          trailingIcon={daysOpen ? 'expand-less' : 'expand-more'}
          aria-label={t('common.labelled', { label, value: days })}
          aria-expanded={daysOpen}
          selected={value.weekdays.length > 0}
          onPress={() => setDaysOpen(!daysOpen)}
        />
      </View>
      {daysOpen && <DayFilters {...props} />}
      <Segmented
        label={t('booking.find.partOfDay')}
        options={PARTS_OF_DAY.map((part) => ({
          value: part,
          label: t(`booking.find.${part ?? 'anyTime'}`),
        }))}
        value={value.partOfDay}
        onChange={(partOfDay) => onChange({ partOfDay })}
      />
    </>
  );
}
