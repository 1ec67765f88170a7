import { readTime } from '@nightjar/domain/input/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '@/i18n/device';
import { useFormat } from '@/i18n/useFormat';
import { TimePicker } from '../TimePicker';
import { DateTimeInput } from './DateTimeInput';
import type { InputFieldProps } from './TextField';

type TimeFieldProps = InputFieldProps<string> & {
  /** The time ends something, so midnight is `24:00`. */
  ends?: boolean;
};

export function TimeField({ ends, ...field }: TimeFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const normalizeMidnight = (clock: string) => (ends && clock === '00:00' ? '24:00' : clock);

  function parseTime(text: string) {
    const reading = readTime(text, device);
    return reading.value ? { value: normalizeMidnight(reading.value) } : reading;
  }

  return (
    <>
      <DateTimeInput
        parseText={parseTime}
        formatValue={format.clock}
        pickerIcon="schedule"
        pickerLabel={t('common.pickTime')}
        onOpenPicker={() => setPickerOpen(true)}
        {...field}
      />
      {isPickerOpen && (
        <TimePicker
          title={field.label}
          value={field.value || '09:00'}
          onPick={(clock) => field.onChange(normalizeMidnight(clock))}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
