import { readDate } from '@nightjar/domain/input/date';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '@/i18n/device';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { DatePicker } from '../DatePicker';
import { DateTimeInput } from './DateTimeInput';
import type { InputFieldProps } from './TextField';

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
  const [isPickerOpen, setPickerOpen] = useState(false);
  const parseDate = (text: string) =>
    readDate(text, { today, past, monthFirst: device.monthFirst });
  // Include the year if the short format would parse to a different one.
  const formatDate = (date: string) =>
    parseDate(format.dateShort(date)).value === date ? format.dateShort(date) : format.date(date);

  return (
    <>
      <DateTimeInput
        parseText={parseDate}
        formatValue={formatDate}
        pickerIcon="event"
        pickerLabel={t('common.pickDate')}
        onOpenPicker={() => setPickerOpen(true)}
        {...field}
      />
      {isPickerOpen && (
        <DatePicker
          title={field.label}
          value={field.value}
          min={min}
          max={max}
          onPick={field.onChange}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
