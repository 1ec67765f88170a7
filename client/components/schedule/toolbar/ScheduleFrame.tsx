import { isOffice } from '@nightjar/domain/rights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AttentionPill } from '@/components/attention/AttentionPill';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Fab } from '@/components/common/Fab';
import { IconButton } from '@/components/common/IconButton';
import { TabScreen } from '@/components/common/TabScreen';
import { Text } from '@/components/common/Text';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import type { DragStore } from '../drag/drag-store';
import type { Period } from '../usePeriod';
import { AttentionCorner } from './AttentionCorner';
import type { Commands } from './commands';
import { DateTitle, Stepper, TodayButton, ViewSwitch } from './controls';
import { DayStrip } from './DayStrip';
import { OfflineBanner } from './OfflineBanner';
import { useFilterLabel } from './useFilterLabel';

interface Parts {
  period: Period;
  commands: Commands;
  store: DragStore;
  sizeClass: 'phone' | 'tablet' | 'monitor';
  forOffice: boolean;
}

/** Under this window width the attention pill omits its text, so that the day strip fits. */
const FULL_PILL_WIDTH = 1420;

function getSizeClass(width: number): Parts['sizeClass'] {
  if (width < 700) return 'phone';
  return width < 1280 ? 'tablet' : 'monitor';
}

function Title({ period, commands, sizeClass }: Parts) {
  const f = useFormat();
  const { date, today, view, first, last } = period;
  const pickDate = () => commands.open('date');
  if (sizeClass === 'phone') {
    const [year, month] = date.split('-');
    const isCurrentYear = year === today.slice(0, 4);
    const text = isCurrentYear ? f.month(date) : `${f.monthName(Number(month), 'short')} ${year}`;
    return <DateTitle text={text} onPress={pickDate} />;
  }
  const day = sizeClass === 'monitor' ? f.dateLong(date) : f.dateShort(date);
  // The arrows come first, so that they stay under the pointer as the title changes length.
  return (
    <View className="flex-row items-center gap-2">
      <Stepper period={period}>
        <TodayButton period={period} />
      </Stepper>
      <View className="ml-1 shrink">
        <DateTitle text={view === 'day' ? day : f.dateRange(first, last)} onPress={pickDate} />
      </View>
    </View>
  );
}

function Actions({ period, commands: { open, findTime, addVisit }, sizeClass, forOffice }: Parts) {
  const { t } = useTranslation();
  const { isFiltered } = useFilterLabel(period);
  return (
    <>
      <ViewSwitch period={period} />
      {sizeClass !== 'phone' && (
        <IconButton
          icon="search"
          label={t('schedule.find.title')}
          onPress={() => open('customer')}
        />
      )}
      <View>
        <IconButton
          icon="tune"
          label={t('schedule.options.title')}
          onPress={() => open('options')}
        />
        {sizeClass === 'phone' && forOffice && isFiltered && (
          <View className="pointer-events-none absolute right-0 top-0 h-3 w-3 rounded-full bg-brand-end" />
        )}
      </View>
      {sizeClass === 'monitor' && forOffice && (
        <>
          <Button
            variant="outline"
            icon="event-available"
            label={t('schedule.findTime')}
            disabled={!findTime}
            onPress={findTime}
          />
          <Button
            icon="add"
            label={t('schedule.addVisit')}
            disabled={!addVisit}
            onPress={addVisit}
          />
        </>
      )}
    </>
  );
}

function SecondRow({ period, commands, store, sizeClass, forOffice }: Parts) {
  const f = useFormat();
  const { label, isFiltered } = useFilterLabel(period);
  const onPhone = sizeClass === 'phone';
  const { width } = useWindowDimensions();
  const hasFilterChip =
    forOffice && (sizeClass === 'monitor' || (sizeClass === 'tablet' && isFiltered));
  if (period.view === 'week' && !onPhone && !hasFilterChip) return null;
  return (
    <View className="flex-row items-center justify-end gap-2">
      {period.view === 'day' && (
        <DayStrip period={period} store={store} withArrows={onPhone} isFullWidth={!hasFilterChip} />
      )}
      {period.view === 'week' && onPhone && (
        <Stepper period={period}>
          <Text variant="strong" className="flex-1 text-center">
            {f.dateRange(period.first, period.last)}
          </Text>
        </Stepper>
      )}
      {hasFilterChip && (
        <Chip
          label={label}
          selected={isFiltered}
          trailingIcon="expand-more"
          onPress={() => commands.open('filter')}
        />
      )}
      {forOffice && sizeClass === 'monitor' && <AttentionPill compact={width < FULL_PILL_WIDTH} />}
    </View>
  );
}

function FloatingButtons({ period, commands: { addVisit }, sizeClass, forOffice }: Parts) {
  const { t } = useTranslation();
  if (sizeClass === 'monitor') return null;
  return (
    <>
      <View className="absolute bottom-5 left-3 flex-row gap-1.5">
        {sizeClass === 'phone' && !period.holds(period.today) && (
          <TodayButton period={period} className="shadow-md" />
        )}
      </View>
      {forOffice && <AttentionCorner />}
      {addVisit && <Fab label={t('schedule.addVisit')} onPress={addVisit} />}
    </>
  );
}

interface Props extends Pick<Parts, 'period' | 'commands' | 'store'> {
  uncachedDates: readonly string[];
  children: ReactNode;
}

/** The controls around the board, arranged for the window's width. */
export function ScheduleFrame({ uncachedDates, children, ...props }: Props) {
  const forOffice = isOffice(useSession().member.role);
  const parts = { ...props, forOffice, sizeClass: getSizeClass(useWindowDimensions().width) };
  const above = (
    <>
      <SecondRow {...parts} />
      <OfflineBanner {...{ forOffice, uncachedDates }} />
    </>
  );
  return (
    <TabScreen title={<Title {...parts} />} actions={<Actions {...parts} />} above={above}>
      {children}
      <FloatingButtons {...parts} />
    </TabScreen>
  );
}
