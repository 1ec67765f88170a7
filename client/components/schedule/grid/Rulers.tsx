import { MINUTES_PER_DAY, weekdayOf } from '@nightjar/domain/time/dates';
import { toWall } from '@nightjar/domain/time/zone';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useNow } from '@/hooks/useNow';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { bottomOf, type HourBoard, type WeekBoard } from '../layout/board';
import { LINE_HEIGHT, oneLine } from './block-styles';

type Hours = Pick<HourBoard, 'hourHeight'>;
type Days = Pick<WeekBoard, 'rows'>;

const hours = Array.from({ length: 23 }, (_, index) => index + 1);

const ruleAt = (top: number, color: string) => (
  <View
    key={top}
    className={`pointer-events-none absolute inset-x-0 h-px ${color}`}
    style={{ top }}
  />
);

export const HourLines = memo(function HourLines({ hourHeight }: Hours) {
  return hours.map((hour) => ruleAt(hour * hourHeight, 'bg-grid'));
});

export const DayLines = ({ rows }: Days) => rows.map((row) => ruleAt(bottomOf(row) - 1, 'bg-line'));

export const HourGutter = memo(function HourGutter({ hourHeight }: Hours) {
  const f = useFormat();
  return hours.map((hour) => (
    <Text
      key={hour}
      aria-hidden
      {...oneLine}
      variant="caption"
      tone="muted"
      className="absolute right-2"
      style={{ top: hour * hourHeight - LINE_HEIGHT / 2 }}
    >
      {f.hour(hour * 60)}
    </Text>
  ));
});

export const DayGutter = memo(function DayGutter({
  rows,
  onPress,
}: Days & { onPress: (date: string) => void }) {
  const f = useFormat();
  const today = useToday();
  return rows.map(({ date, top, height }) => (
    <Touchable
      key={date}
      aria-label={f.dateLong(date)}
      onPress={() => onPress(date)}
      className="absolute w-full border-b border-line web:hover:bg-page"
      style={{ top, height }}
    >
      <View className="items-center py-1 web:sticky web:top-16">
        <Text {...oneLine} variant="caption" tone={date === today ? 'brand' : 'muted'}>
          {f.weekday(weekdayOf(date), 'short')}
        </Text>
        <Text {...oneLine} variant="heading" tone={date === today ? 'brand' : 'muted'}>
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  ));
});

export function NowLine({ board, laneWidth }: { board: HourBoard; laneWidth: number }) {
  const { date, minute } = toWall(useNow(), board.zone);
  const dates = board.lanes.map((lane) => lane.date);
  const first = dates.indexOf(date);
  if (first === -1) return null;
  const place = {
    top: (minute / MINUTES_PER_DAY) * board.height - 1,
    left: first * laneWidth,
    width: (dates.lastIndexOf(date) - first + 1) * laneWidth,
  };
  return (
    <View
      testID="now-line"
      className="pointer-events-none absolute h-0.5 justify-center bg-ink/70"
      style={place}
    >
      <View className="h-2.5 w-2.5 rounded-full bg-ink" />
    </View>
  );
}
