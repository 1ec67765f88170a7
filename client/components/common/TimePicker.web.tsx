import { clockToMinute, minuteToClock } from '@nightjar/domain/time/dates';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormat } from '@/i18n/useFormat';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { TimePickerProps } from './TimePicker';
import { Touchable } from './Touchable';

const ROW_HEIGHT = 50;
const hours = Array.from({ length: 24 }, (_, hour) =>
  [0, 15, 30, 45].map((minute) => minuteToClock(hour * 60 + minute)),
);

export function TimePicker({ title, value, onPick, onClose }: TimePickerProps) {
  const format = useFormat();
  const list = useRef<ScrollView>(null);
  const y = (Math.floor(clockToMinute(value) / 60) - 2.5) * ROW_HEIGHT;

  const drawTime = (clock: string) => (
    <Touchable
      key={clock}
      aria-pressed={clock === value}
      className={`h-11 flex-1 items-center justify-center rounded-full ${clock === value ? 'bg-ink' : 'bg-field hover:bg-muted-tint'}`}
      onPress={() => {
        onClose();
        onPick(clock);
      }}
    >
      <Text variant="smallStrong" tone={clock === value ? 'white' : 'ink'}>
        {format.clock(clock)}
      </Text>
    </Touchable>
  );

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <ScrollView
        ref={list}
        className="mb-5 max-h-96 px-5"
        onLayout={() => list.current?.scrollTo({ y, animated: false })}
      >
        {hours.map((quarters, hour) => (
          <View key={hour} className="flex-row items-center gap-1.5" style={{ height: ROW_HEIGHT }}>
            {quarters.map(drawTime)}
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}
