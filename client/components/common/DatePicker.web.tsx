import type { DatePickerProps } from './DatePicker';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

export function DatePicker({ title, onPick, onClose, ...calendar }: DatePickerProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        {...calendar}
        onChange={(date) => {
          onClose();
          onPick(date);
        }}
      />
    </Sheet>
  );
}
