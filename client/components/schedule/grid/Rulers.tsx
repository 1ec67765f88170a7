import { weekdayOf } from '@nightjar/domain/time/dates';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { colors } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { bottomOf, type HourBoard, type WeekBoard } from '../layout/board';
import { LINE_HEIGHT, oneLine } from './block-styles';
import { LoadBar } from './LoadBar';

type Hours = Pick<HourBoard, 'hourHeight'>;
type Days = Pick<WeekBoard, 'rows'>;

const hours = Array.from({ length: 23 }, (_, index) => index + 1);

const renderGridLine = (top: number, color: string) => (
  <View
    key={top}
    className={`pointer-events-none absolute inset-x-0 h-px ${color}`}
    style={{ top }}
  />
);

export const HourLines = memo(function HourLines({ hourHeight }: Hours) {
  return hours.map((hour) => renderGridLine(hour * hourHeight, 'bg-grid'));
});

export const DayLines = ({ rows }: Days) =>
  rows.map((row) => renderGridLine(bottomOf(row) - 1, 'bg-line'));

export const HourGutter = memo(function HourGutter({
  hourHeight,
  nowTop = -Infinity,
}: Hours & { nowTop?: number }) {
  const f = useFormat();
  const isClearOfNowMarker = (hour: number) => Math.abs(hour * hourHeight - nowTop) > LINE_HEIGHT;
  return hours.filter(isClearOfNowMarker).map((hour) => (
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
  return rows.map(({ date, top, height, load }) => (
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
        {load.count > 0 && <LoadBar {...load} color={colors.muted} className="mt-0.5 w-8" />}
      </View>
    </Touchable>
  ));
});

export const NowLine = ({ top }: { top: number }) => (
  <View
    className="pointer-events-none absolute -left-px right-0 h-0.5 bg-ink"
    style={{ top: top - 1 }}
  />
);

/** Labels the now line in the gutter, where no block can cover it. */
export function NowMarker({ top }: { top: number }) {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      testID="now-marker"
      className="absolute left-1.5 right-0 h-5 items-center justify-center rounded-full bg-ink"
      style={{ top: top - 10 }}
    >
      <Text {...oneLine} variant="captionStrong" tone="white">
        {t('schedule.now')}
      </Text>
    </View>
  );
}
