import { readTime } from '@nightjar/domain/input/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '@/i18n/device';
import { useFormat } from '@/i18n/useFormat';
import { IconButton } from '../IconButton';
import { TimePicker } from '../TimePicker';
import type { InputFieldProps } from './TextField';
import { TypedField } from './TypedField';

type TimeFieldProps = InputFieldProps<string> & {
  /** The time ends something, so midnight is `24:00`. */
  ends?: boolean;
};

export function TimeField({ ends, ...field }: TimeFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const placed = (clock: string) => (ends && clock === '00:00' ? '24:00' : clock);

  function read(text: string) {
    const reading = readTime(text, device);
    return reading.value ? { value: placed(reading.value) } : reading;
  }

  return (
    <>
      <TypedField
        read={read}
        write={format.clock}
        blank=""
        unreadable=""
        trailing={
          <IconButton
            variant="quiet"
            color="muted"
            icon="schedule"
            label={t('common.pickTime')}
            onPress={() => setPicking(true)}
          />
        }
        {...field}
      />
      {picking && (
        <TimePicker
          title={field.label}
          value={field.value || '09:00'}
          onPick={(clock) => field.onChange(placed(clock))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
