import { addDays } from '@nightjar/domain/time/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { axisTicks, revenueByPeriod } from './chart-data';

const daysFrom = (first, length) =>
  Array.from({ length }, (_, index) => ({ date: addDays(first, index), revenueCents: index * 7 }));

const total = (rows) => rows.reduce((sum, { revenueCents }) => sum + revenueCents, 0);

test('the bars of any range add up to its revenue and start on its first day', () => {
  fc.assert(
    fc.property(
      fc.nat(400),
      fc.integer({ min: 1, max: 900 }),
      fc.integer({ min: 1, max: 7 }),
      (offset, length, firstWeekday) => {
        const days = daysFrom(addDays('2027-01-01', offset), length);
        const { bars } = revenueByPeriod(days, firstWeekday);
        expect(total(bars)).toBe(total(days));
        expect(bars[0].date).toBe(days[0].date);
        expect(bars.length).toBeLessThanOrEqual(31);
      },
    ),
  );
});

test("90 days are drawn as the locale's weeks", () => {
  const { period, bars } = revenueByPeriod(daysFrom('2027-03-18', 90), 7);
  expect(period).toBe('week');
  expect(bars.slice(0, 3).map(({ date }) => date)).toEqual([
    '2027-03-18',
    '2027-03-21',
    '2027-03-28',
  ]);
});

test('the axis reaches the highest bar in a few whole, round steps', () => {
  expect(axisTicks(20_000, 100)).toEqual([0, 5000, 10_000, 15_000, 20_000]);
  expect(axisTicks(0, 100)).toEqual([0, 100]);
  fc.assert(
    fc.property(fc.integer({ min: 1 }), (highest) => {
      const ticks = axisTicks(highest, 100);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(String(ticks[1])).toMatch(/^[125]00+$/);
      expect(ticks.at(-2)).toBeLessThan(highest);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(highest);
    }),
  );
});
