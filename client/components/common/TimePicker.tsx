import { SystemPicker } from './SystemPicker';

export interface TimePickerProps {
  title: string;
  value: string;
  onPick: (clock: string) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

export function TimePicker({ value, onPick, ...props }: TimePickerProps) {
  return (
    <SystemPicker
      {...props}
      mode="time"
      initial={new Date(`2000-01-01T${value}:00Z`)}
      onPick={(picked) => onPick(picked.toISOString().slice(11, 16))}
    />
  );
}
