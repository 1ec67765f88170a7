import { IconButton } from '../IconButton';
import type { DateTimeInputProps } from './DateTimeInput';
import { TypedField } from './TypedField';

/** In a browser a date or time is typed, and a trailing button opens the picker. */
export function DateTimeInput({
  parseText,
  formatValue,
  pickerIcon,
  pickerLabel,
  onOpenPicker,
  ...field
}: DateTimeInputProps) {
  return (
    <TypedField
      read={parseText}
      write={formatValue}
      blank=""
      unreadable=""
      trailing={
        <IconButton
          variant="quiet"
          color="muted"
          icon={pickerIcon}
          label={pickerLabel}
          onPress={onOpenPicker}
        />
      }
      {...field}
    />
  );
}
