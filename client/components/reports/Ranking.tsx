import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';

interface Row {
  name: string;
  value: string;
  note?: string;
  /** The length of the row's bar, from 0 to 1. */
  share?: number;
}

export function Ranking({ title, rows, empty }: { title: string; rows: Row[]; empty?: string }) {
  return (
    <Card className="shrink grow basis-72 gap-3">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {rows.length === 0 && <Text tone="muted">{empty}</Text>}
      <View role="list" aria-label={title} className="gap-3">
        {rows.map(({ name, value, note, share }, index) => (
          <View key={index} accessible role="listitem" className="gap-1">
            <View className="flex-row justify-between gap-3">
              <Text className="flex-1">{name}</Text>
              <Text variant="strong">{value}</Text>
            </View>
            {share !== undefined && (
              <View className="h-1.5 rounded-full bg-muted-tint">
                <View
                  className="h-1.5 rounded-full bg-muted"
                  style={{ width: `${share * 100}%` }}
                />
              </View>
            )}
            {note !== undefined && (
              <Text variant="small" tone="muted">
                {note}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
