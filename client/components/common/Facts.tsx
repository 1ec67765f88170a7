import { View } from 'react-native';
import { Fact } from './Fact';

type Entry = readonly [label: string, value: string | null];

/** Labelled values; those that are blank are left out. */
export function Facts({ facts }: { facts: readonly Entry[] }) {
  const known = facts.filter(([, value]) => value);
  if (known.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-10 gap-y-3 rounded-2xl bg-page p-3.5">
      {known.map(([label, value]) => (
        <Fact key={label} label={label}>
          {value}
        </Fact>
      ))}
    </View>
  );
}
