import { utcDate } from '@nightjar/domain/time/dates';
import { useToday } from '@/i18n/useToday';
import { SystemPicker } from './SystemPicker';

export interface DatePickerProps {
  title: string;
  value?: string | null;
  min?: string;
  max?: string;
  onPick: (date: string) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

const noonOn = (date: string) => new Date(`${date}T12:00:00Z`);

export function DatePicker({ value, min, max, onPick, ...props }: DatePickerProps) {
  const today = useToday();
  return (
    <SystemPicker
      {...props}
      mode="date"
      initial={noonOn(value || today)}
      minimumDate={min ? noonOn(min) : undefined}
      maximumDate={max ? noonOn(max) : undefined}
      onPick={(picked) => onPick(utcDate(picked.getTime()))}
    />
  );
}
