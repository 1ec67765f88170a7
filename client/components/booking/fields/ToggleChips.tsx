import { View } from 'react-native';
import { Field } from '@/components/common/fields/Field';
import { Text } from '@/components/common/Text';
import { toggled } from '@/components/common/toggled';
import { Touchable } from '@/components/common/Touchable';
import { useFormat } from '@/i18n/useFormat';

interface Props {
  label: string;
  value: readonly number[];
  onChange: (value: number[]) => void;
  error?: string;
}

interface Choices {
  rows: readonly (readonly number[])[];
  getName: (choice: number, length: 'short' | 'long') => string;
}

export const oneTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

export const weekFrom = (firstWeekday: number) =>
  oneTo(7).map((nth) => ((firstWeekday + nth - 2) % 7) + 1);

/** A grid of equal-width toggles. `Chip` is too wide for seven in a row on a phone. */
function ToggleChips({ label, value, onChange, error, rows, getName }: Props & Choices) {
  function renderToggle(choice: number) {
    const selected = value.includes(choice);
    return (
      <Touchable
        key={choice}
        aria-label={getName(choice, 'long')}
        aria-pressed={selected}
        accessibilityState={{ selected }}
        onPress={() => onChange(toggled(value, choice))}
        className={`min-h-11 min-w-11 grow items-center justify-center rounded-full border ${selected ? 'border-ink bg-ink' : 'border-line bg-white'}`}
      >
        <Text variant="smallStrong" tone={selected ? 'white' : 'ink'}>
          {getName(choice, 'short')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} className="gap-1">
        {rows.map((row) => (
          <View key={row.join()} className="flex-row flex-wrap gap-1">
            {row.map(renderToggle)}
          </View>
        ))}
      </View>
    </Field>
  );
}

export function WeekdayChips(props: Props) {
  const f = useFormat();
  return <ToggleChips {...props} rows={[weekFrom(f.firstWeekday)]} getName={f.weekday} />;
}

const MONTH_ROWS = [oneTo(6), oneTo(12).slice(6)];

export function MonthChips(props: Props) {
  return <ToggleChips {...props} rows={MONTH_ROWS} getName={useFormat().monthName} />;
}
