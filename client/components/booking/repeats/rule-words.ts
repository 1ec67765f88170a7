import { LAST, monthOf, ruleToPattern } from '@nightjar/domain/planning/pattern';
import type { MonthDay, RepeatPattern } from '@nightjar/domain/planning/pattern';
import type { Series } from '@nightjar/domain/model/series';
import type { TFunction } from 'i18next';

export const weeksOfMonth = [
  { nth: 1, name: 'first' },
  { nth: 2, name: 'second' },
  { nth: 3, name: 'third' },
  { nth: 4, name: 'fourth' },
  { nth: LAST, name: 'last' },
] as const;

interface Names {
  weekday: (weekday: number, length: 'long') => string;
  monthName: (month: number, length: 'long') => string;
  date: (date: string) => string;
}

const SHORTEST_RUN = 3;

/** Puts repeats into words: "Every 3 months on the second Tuesday, 4 times". */
export function ruleWords(t: TFunction, names: Names) {
  /** "March and May", or "October to March" for a run, which may wrap round the `cycle`. */
  function list(values: readonly number[], cycle: number, nameOf: (value: number) => string) {
    const [first, ...moreRuns] = values.filter((value) => !values.includes(value - 1 || cycle));
    const last = values.find((value) => !values.includes((value % cycle) + 1));
    if (first && last && moreRuns.length === 0 && values.length >= SHORTEST_RUN) {
      return t('repeats.words.run', { first: nameOf(first), last: nameOf(last) });
    }
    const named = [...values].sort((a, b) => a - b).map(nameOf);
    const final = named.pop() ?? '';
    return named.length > 0
      ? t('repeats.words.and', { most: named.join(', '), last: final })
      : final;
  }

  function monthDay(day: MonthDay) {
    if (day.kind === 'weekday') {
      const week = weeksOfMonth.find(({ nth }) => nth === day.nth)?.name ?? 'last';
      return t(`repeats.words.${week}`, { weekday: names.weekday(day.weekday, 'long') });
    }
    if (day.day === LAST) return t('repeats.words.lastDay');
    // Hermes has no Intl.PluralRules, so the irregular ordinals are listed by day.
    return t('repeats.words.date', { day: day.day, context: String(day.day) });
  }

  function withDays({ unit, every, ...on }: RepeatPattern) {
    const rule = t(`repeats.words.${unit}`, { count: every });
    if (unit === 'day') return rule;
    const days =
      unit === 'week'
        ? list(on.weekdays, 7, (weekday) => names.weekday(weekday, 'long'))
        : monthDay(on.monthDay);
    return t('repeats.words.on', { rule, days });
  }

  function withMonths(repeat: RepeatPattern, startDate: string) {
    const rule = withDays(repeat);
    const chosen = repeat.months.length > 0 ? repeat.months : [monthOf(startDate)];
    const months = list(chosen, 12, (month) => names.monthName(month, 'long'));
    if (repeat.unit === 'year') return t('repeats.words.of', { rule, months });
    return repeat.months.length % 12 === 0 ? rule : t('repeats.words.onlyIn', { rule, months });
  }

  function pattern(repeat: RepeatPattern, startDate: string): string {
    const rule = withMonths(repeat, startDate);
    const { end } = repeat;
    if (end.kind === 'on') return t('repeats.words.until', { rule, date: names.date(end.date) });
    return end.kind === 'after' ? t('repeats.words.times', { rule, count: end.count }) : rule;
  }

  function series({ rule, startDate }: Pick<Series, 'rule' | 'startDate'>) {
    const repeat = ruleToPattern(rule, startDate);
    return repeat ? pattern(repeat, startDate) : t('repeats.words.special');
  }

  return { monthDay, pattern, series };
}
