import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/fields/Field';
import { toggled } from '@/components/common/toggled';
import { useFormat } from '@/i18n/useFormat';

interface Props {
  label: string;
  value: readonly number[];
  onChange: (value: number[]) => void;
  error?: string;
}

interface Choices {
  choices: readonly number[];
  nameOf: (choice: number, length: 'short' | 'long') => string;
}

export const oneTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

export const weekFrom = (firstWeekday: number) =>
  oneTo(7).map((nth) => ((firstWeekday + nth - 2) % 7) + 1);

function ToggleChips({ label, value, onChange, error, choices, nameOf }: Props & Choices) {
  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={nameOf(choice, 'short')}
            aria-label={nameOf(choice, 'long')}
            selected={value.includes(choice)}
            onPress={() => onChange(toggled(value, choice))}
          />
        ))}
      </View>
    </Field>
  );
}

export function WeekdayChips(props: Props) {
  const f = useFormat();
  return <ToggleChips {...props} choices={weekFrom(f.firstWeekday)} nameOf={f.weekday} />;
}

export function MonthChips(props: Props) {
  return <ToggleChips {...props} choices={oneTo(12)} nameOf={useFormat().monthName} />;
}
