import { addDays, startOfWeek } from '@nightjar/domain/time/dates';
import type { TabParams, TabProps } from '@/app/routes';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';

type Params = NonNullable<TabParams['Schedule']>;

/** The day or week in view. It lives in the route, and so in a browser's address. */
export function usePeriod({ route: { params }, navigation }: TabProps<'Schedule'>) {
  const today = useToday();
  const { date = today, view = 'day', technicianId, visitId } = params ?? {};
  const weekStart = startOfWeek(date, useFormat().firstWeekday);
  const weekEnd = addDays(weekStart, 6);
  const [first, last] = view === 'day' ? [date, date] : [weekStart, weekEnd];
  const go = (changes: Params) =>
    navigation.setParams({ date, view, visitId: undefined, ...changes });

  return {
    ...{ date, view, first, last, weekStart, weekEnd, today, technicianId, visitId, go },
    holds: (other: string) => first <= other && other <= last,
    step: (direction: 1 | -1) => go({ date: addDays(date, direction * (view === 'day' ? 1 : 7)) }),
    setView: (next: typeof view) => go({ view: next, technicianId: undefined }),
  };
}
export type Period = ReturnType<typeof usePeriod>;
