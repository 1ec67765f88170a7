import { readDate } from '@nightjar/domain/input/date';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '@/i18n/device';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { DatePicker } from '../DatePicker';
import { IconButton } from '../IconButton';
import type { InputFieldProps } from './TextField';
import { TypedField } from './TypedField';

type DateFieldProps = InputFieldProps<string> & {
  /** Bounds for the calendar. What is typed is for the form's schema to judge. */
  min?: string;
  max?: string;
  /** A date typed without its year lies behind today. */
  past?: boolean;
};

export function DateField({ min, max, past, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const read = (text: string) => readDate(text, { today, past, monthFirst: device.monthFirst });
  // The year is spelt out wherever editing the short form would land in another one.
  const write = (date: string) =>
    read(format.dateShort(date)).value === date ? format.dateShort(date) : format.date(date);

  return (
    <>
      <TypedField
        read={read}
        write={write}
        blank=""
        unreadable=""
        trailing={
          <IconButton
            variant="quiet"
            color="muted"
            icon="event"
            label={t('common.pickDate')}
            onPress={() => setPicking(true)}
          />
        }
        {...field}
      />
      {picking && (
        <DatePicker
          title={field.label}
          value={field.value}
          min={min}
          max={max}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
