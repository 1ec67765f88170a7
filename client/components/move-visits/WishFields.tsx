import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { DatePicker } from '@/components/common/DatePicker';
import { Field } from '@/components/common/fields/Field';
import { MultiPickerField } from '@/components/common/fields/MultiPickerField';
import { Segmented } from '@/components/common/Segmented';
import { toggled } from '@/components/common/toggled';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { memberOption } from './member-option';
import type { Wishes } from './useWishes';

const ways = ['cover', 'days'] as const;

function DayChips({ wishes: { dates, nextDays, choose } }: { wishes: Wishes }) {
  const { t } = useTranslation();
  const f = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  function add(date: string) {
    setPicking(false);
    choose({ dates: [...new Set([...dates, date])] });
  }

  return (
    <Field label={t('moves.days')}>
      <View role="group" aria-label={t('moves.days')} className="flex-row flex-wrap gap-2">
        <Chip
          label={t('moves.nextDays', { count: nextDays.length })}
          selected={dates.length === 0}
          onPress={() => choose({ dates: [] })}
        />
        {[...new Set([...nextDays, ...dates])].sort().map((date) => (
          <Chip
            key={date}
            gradient
            label={nextDays.includes(date) ? f.dayPill(date) : f.dateShort(date)}
            aria-label={f.dateLong(date)}
            selected={dates.includes(date)}
            onPress={() => choose({ dates: toggled(dates, date) })}
          />
        ))}
        <Chip icon="calendar-month" label={t('moves.otherDay')} onPress={() => setPicking(true)} />
      </View>
      {picking && (
        <DatePicker
          title={t('moves.otherDay')}
          value={nextDays[0] ?? today}
          min={today}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

export function WishFields({ wishes }: { wishes: Wishes }) {
  const { t } = useTranslation();
  const { way, colleagues, technicianIds, choose } = wishes;
  return (
    <>
      <Segmented
        label={t('moves.way.label')}
        options={ways.map((value) => ({ value, label: t(`moves.way.${value}`) }))}
        value={way}
        onChange={(chosen) => choose({ way: chosen })}
      />
      {way === 'days' ? (
        <DayChips wishes={wishes} />
      ) : (
        <MultiPickerField
          label={t('moves.takers')}
          placeholder={t('moves.anyone')}
          hint={t('moves.takersHint')}
          options={colleagues.map(memberOption)}
          value={technicianIds}
          onChange={(chosen) => choose({ technicianIds: chosen })}
        />
      )}
    </>
  );
}
