import { View } from 'react-native';
import { Text } from './Text';

type Fact = readonly [label: string, value: string | null];

/** Labelled values; those that are blank are left out. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
  const known = facts.filter(([, value]) => value);
  if (known.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-10 gap-y-3 rounded-2xl bg-page p-3.5">
      {known.map(([label, value]) => (
        <View key={label} className="max-w-full">
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </View>
  );
}
