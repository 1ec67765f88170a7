import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { DatePicker } from '@/components/common/DatePicker';
import { Field } from '@/components/common/fields/Field';
import { MultiPickerField } from '@/components/common/fields/MultiPickerField';
import { Segmented } from '@/components/common/Segmented';
import { toggled } from '@/components/common/toggled';
import { toMemberOption } from '@/components/team/member-option';
import { useBookableMembers } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import type { MoveScope } from './queries';
import { moveStrategies, type MoveOptions } from './useMoveOptions';

function DateChips({ options: { dates, suggestedDates, updateValues } }: { options: MoveOptions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addDate(date: string) {
    setIsPickerOpen(false);
    updateValues({ dates: [...new Set([...dates, date])] });
  }

  return (
    <Field label={t('moves.days')} hint={t('moves.daysHint')}>
      <View role="group" aria-label={t('moves.days')} className="flex-row flex-wrap gap-2">
        {suggestedDates.length > 0 && (
          <Chip
            label={t('moves.nextDays', { count: suggestedDates.length })}
            selected={dates.length === 0}
            onPress={() => updateValues({ dates: [] })}
          />
        )}
        {[...new Set([...suggestedDates, ...dates])].sort().map((date) => (
          <Chip
            key={date}
            gradient
            label={suggestedDates.includes(date) ? format.dayPill(date) : format.dateShort(date)}
            aria-label={format.dateLong(date)}
            selected={dates.includes(date)}
            onPress={() => updateValues({ dates: toggled(dates, date) })}
          />
        ))}
        <Chip
          icon="calendar-month"
          label={t('moves.otherDay')}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          title={t('moves.otherDay')}
          value={suggestedDates[0] ?? today}
          min={today}
          onPick={addDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

export function MoveOptionFields({ scope, options }: { scope: MoveScope; options: MoveOptions }) {
  const { t } = useTranslation();
  const { strategy, technicianIds, updateValues } = options;
  const substitutes = useBookableMembers().filter(({ id }) => id !== scope.technicianId);
  // A technician scope without `to` is a leaver's, whose visits can only be reassigned.
  const canReschedule = !scope.technicianId || scope.to !== undefined;
  return (
    <>
      {canReschedule && (
        <Segmented
          label={t('moves.strategy.label')}
          options={moveStrategies.map((value) => ({ value, label: t(`moves.strategy.${value}`) }))}
          value={strategy}
          onChange={(value) => updateValues({ strategy: value })}
        />
      )}
      {strategy === 'reschedule' ? (
        <DateChips options={options} />
      ) : (
        <MultiPickerField
          label={t('moves.substitutes')}
          placeholder={t('moves.anyone')}
          hint={t('moves.substitutesHint')}
          options={substitutes.map(toMemberOption)}
          value={technicianIds}
          onChange={(value) => updateValues({ technicianIds: value })}
        />
      )}
    </>
  );
}
