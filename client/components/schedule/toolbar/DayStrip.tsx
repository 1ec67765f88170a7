import { crewOf, holdsTime } from '@nightjar/domain/schedule/diary';
import { addDays, datesBetween, daysBetween } from '@nightjar/domain/time/dates';
import { useQuery } from '@tanstack/react-query';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useFormat } from '@/i18n/useFormat';
import { useDrag, type DragStore } from '../drag/drag-store';
import { dayVisitsQuery } from '../queries';
import { useChosenIds } from '../useBoard';
import type { Period } from '../usePeriod';

interface PillProps {
  date: string;
  isChosen: boolean;
  isToday: boolean;
  memberIds: readonly string[];
  store: DragStore;
  onPress: (date: string) => void;
}

const DayPill = memo(function DayPill({
  date,
  isChosen,
  isToday,
  memberIds,
  store,
  onPress,
}: PillProps) {
  const { t } = useTranslation();
  const f = useFormat();
  const isTarget = useDrag(store, (drag) => drag?.pillDate === date);
  // The screen fetches the week once its own day has come.
  const { data } = useQuery({ ...dayVisitsQuery(useServices().api, date, f.zone), enabled: false });
  const count = data?.items.filter(
    (visit) =>
      holdsTime(visit) &&
      (memberIds.length === 0 || crewOf(visit).some((id) => memberIds.includes(id))),
  ).length;
  const spoken = [
    f.dateLong(date),
    isToday && t('common.today'),
    count !== undefined && t('schedule.visits', { count }),
  ];

  return (
    <View
      collapsable={false}
      ref={(view) => void (view ? store.pills.set(date, view) : store.pills.delete(date))}
    >
      <Chip
        gradient={!isTarget}
        selected={isChosen || isTarget}
        label={f.dayPill(date)}
        count={count || undefined}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onPress(date)}
      />
      {isToday && !isChosen && (
        <View className="pointer-events-none absolute inset-0 rounded-full border border-brand-end" />
      )}
    </View>
  );
});

interface StripProps {
  period: Period;
  store: DragStore;
  /** For a toolbar with no room for arrows of its own. */
  withArrows: boolean;
  /** Extends the strip over the toolbar's padding, so that only the screen's edge clips it. */
  isFullWidth: boolean;
}

export function DayStrip({ period, store, withArrows, isFullWidth }: StripProps) {
  const { t } = useTranslation();
  const { date, today, weekStart, weekEnd } = period;
  const memberIds = useChosenIds(period);
  const onPress = useStableCallback((day: string) => period.go({ date: day }));
  const scroller = useRef<ScrollView>(null);
  const widths = useRef({ view: 0, content: 0 });

  const showChosen = useStableCallback((measured?: Partial<typeof widths.current>) => {
    const { view, content } = Object.assign(widths.current, measured);
    const middle = ((daysBetween(weekStart, date) + 1) / 8) * content;
    if (content > view)
      scroller.current?.scrollTo({ x: Math.max(0, middle - view / 2), animated: false });
  });
  useEffect(() => showChosen(), [showChosen, date]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      className={isFullWidth ? '-mx-4 flex-1' : 'flex-1'}
      contentContainerClassName={isFullWidth ? 'gap-1.5 px-4' : 'gap-1.5'}
      onLayout={({ nativeEvent }) => showChosen({ view: nativeEvent.layout.width })}
      onContentSizeChange={(content) => showChosen({ content })}
    >
      {withArrows && (
        <IconButton
          icon="chevron-left"
          label={t('schedule.previous.week')}
          onPress={() => onPress(addDays(weekStart, -1))}
        />
      )}
      {datesBetween(weekStart, weekEnd).map((day) => (
        <DayPill
          key={day}
          date={day}
          isChosen={day === date}
          isToday={day === today}
          {...{ memberIds, store, onPress }}
        />
      ))}
      {withArrows && (
        <IconButton
          icon="chevron-right"
          label={t('schedule.next.week')}
          onPress={() => onPress(addDays(weekEnd, 1))}
        />
      )}
    </ScrollView>
  );
}
