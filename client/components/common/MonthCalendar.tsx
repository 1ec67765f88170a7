import { addDays, startOfWeek, weekdayOf } from '@nightjar/domain/time/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthCalendarProps {
  value?: string | null;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
}

// Always six, so that the arrows stay put from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];

const firstOfMonth = (date: string) => `${date.slice(0, 8)}01`;
const weekFrom = (start: string) => Array.from({ length: 7 }, (_, day) => addDays(start, day));

export function MonthCalendar({ value, onChange, min, max }: MonthCalendarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(value || today));
  const start = startOfWeek(month, format.firstWeekday);
  const turn = (days: number) => () => setMonth(firstOfMonth(addDays(month, days)));

  function drawDay(date: string) {
    const chosen = date === value;
    const disabled = date < (min || date) || date > (max || date);
    const inMonth = firstOfMonth(date) === month;
    const plainTone = inMonth ? 'ink' : 'muted';
    return (
      <Touchable
        key={date}
        aria-label={format.dateLong(date)}
        aria-pressed={chosen}
        disabled={disabled}
        onPress={() => onChange(date)}
        className={`h-11 w-11 shrink items-center justify-center rounded-full web:hover:bg-muted-tint ${date === today ? 'bg-brand-tint' : ''} ${disabled ? 'opacity-30' : ''}`}
      >
        {chosen && <Gradient className="absolute inset-0 rounded-full" />}
        <Text variant={inMonth ? 'strong' : 'body'} tone={chosen ? 'white' : plainTone}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between pb-2">
        <IconButton icon="chevron-left" label={t('common.previousMonth')} onPress={turn(-1)} />
        <Text variant="heading" aria-live="polite">
          {format.monthYear(month)}
        </Text>
        <IconButton icon="chevron-right" label={t('common.nextMonth')} onPress={turn(31)} />
      </View>
      <View aria-hidden className="flex-row justify-between pb-1">
        {weekFrom(start).map((date) => (
          <Text key={date} variant="small" tone="muted" className="w-11 shrink text-center">
            {format.weekday(weekdayOf(date), 'short')}
          </Text>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} className="flex-row justify-between">
          {weekFrom(addDays(start, week * 7)).map(drawDay)}
        </View>
      ))}
    </View>
  );
}
