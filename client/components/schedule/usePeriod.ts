import { addDays, startOfWeek } from '@nightjar/domain/time/dates';
import type { TabParams, TabProps } from '@/app/routes';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';

type Params = NonNullable<TabParams['Schedule']>;

/** The day or week in view. It lives in the route, and so in a browser's address. */
export function usePeriod({ route: { params }, navigation }: TabProps<'Schedule'>) {
  const today = useToday();
  const { date = today, view = 'day', technicianId, visitId } = params ?? {};
  const { firstWeekday } = useFormat();
  const weekStart = startOfWeek(date, firstWeekday);
  const weekEnd = addDays(weekStart, 6);
  const [first, last] = view === 'day' ? [date, date] : [weekStart, weekEnd];
  const go = (changes: Params) =>
    navigation.setParams({ date, view, visitId: undefined, ...changes });

  /** A week opens on its first day, or on today if it contains today. */
  function stepPeriod(direction: 1 | -1) {
    if (view === 'day') return go({ date: addDays(date, direction) });
    const targetStart = addDays(weekStart, 7 * direction);
    go({ date: targetStart === startOfWeek(today, firstWeekday) ? today : targetStart });
  }

  return {
    ...{ date, view, first, last, weekStart, weekEnd, today, technicianId, visitId, go },
    holds: (other: string) => first <= other && other <= last,
    stepPeriod,
    setView: (next: typeof view) => go({ view: next, technicianId: undefined }),
  };
}
export type Period = ReturnType<typeof usePeriod>;
