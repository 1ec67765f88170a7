import { defaultWorkingHours, workingHours } from '@nightjar/domain/model/working-hours';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { copiedFrom, periodsOn, withBreak, withDay, withoutBreak, withoutDay } from './week-edits';

type Week = typeof defaultWorkingHours;

test('the first break is lunch, and removing it restores the day', () => {
  const week = withBreak(defaultWorkingHours, 1) ?? [];
  expect(periodsOn(week, 1)).toMatchObject([
    { start: '08:00', end: '12:00' },
    { start: '13:00', end: '17:00' },
  ]);
  expect(withoutBreak(week, 1)).toEqual(defaultWorkingHours);
});

test('copying a day leaves days off alone', () => {
  const week = copiedFrom(withBreak(defaultWorkingHours, 1) ?? [], 1);
  expect([5, 6].map((weekday) => periodsOn(week, weekday).length)).toEqual([2, 0]);
});

test('no run of edits makes a week that the server would refuse', () => {
  const edit = fc.constantFrom(
    copiedFrom,
    (week: Week, day: number) => withBreak(week, day) ?? week,
    (week: Week, day: number) => (periodsOn(week, day).length ? withoutDay : withDay)(week, day),
  );
  const run = fc.array(fc.tuple(edit, fc.integer({ min: 1, max: 7 })), { size: 'medium' });
  fc.assert(
    fc.property(run, (edits) => {
      const week = edits.reduce((before, [apply, day]) => apply(before, day), defaultWorkingHours);
      return workingHours.safeParse(week).success;
    }),
  );
});
