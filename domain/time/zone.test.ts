import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, HOUR, MINUTE, minuteToClock, startOfWeek, toIso } from './dates';
import { daySpan, isTimeZone, toInstant, toWall } from './zone';

const NEW_YORK = 'America/New_York';
// Clocks that change at midnight, by half an hour, never, and at odd offsets.
const zone = fc.constantFrom(
  NEW_YORK,
  'Europe/Berlin',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Chatham',
);
const changeDay = fc.constantFrom(
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-09-26',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
);
const instant = fc
  .tuple(changeDay, fc.integer({ min: -100, max: 100 }))
  .map(([date, quarters]) => Date.parse(date) + quarters * 15 * MINUTE);

describe('wall-clock time', () => {
  test.each([
    ['2027-03-14T13:00:00Z', '2027-03-14', '09:00'],
    ['2027-11-07T14:00:00Z', '2027-11-07', '09:00'],
    ['2027-06-16T01:30:00Z', '2027-06-15', '21:30'],
  ])('%s reads %s %s in New York', (iso, date, clock) => {
    const wall = toWall(Date.parse(iso), NEW_YORK);
    expect([wall.date, minuteToClock(wall.minute)]).toEqual([date, clock]);
  });

  test('a missing hour moves on and a doubled hour takes the earlier', () => {
    expect(toIso(toInstant('2027-03-14', 150, NEW_YORK))).toBe('2027-03-14T07:30:00.000Z');
    expect(toIso(toInstant('2027-11-07', 90, NEW_YORK))).toBe('2027-11-07T05:30:00.000Z');
  });

  test.each([
    ['2027-03-14', 23],
    ['2027-06-15', 24],
    ['2027-11-07', 25],
  ])('%s lasts %i hours', (date, hours) => {
    const { start, end } = daySpan(date, NEW_YORK);
    expect((end - start) / HOUR).toBe(hours);
  });

  test('agrees with Intl around clock changes, and converts back', () => {
    fc.assert(
      fc.property(instant, zone, (time, timeZone) => {
        const { date, minute } = toWall(time, timeZone);
        expect(`${date} ${minuteToClock(minute)}:00`).toBe(
          new Date(time).toLocaleString('sv-SE', { timeZone }),
        );
        const back = toInstant(date, minute, timeZone);
        expect(back).toBeLessThanOrEqual(time);
        expect(toWall(back, timeZone)).toEqual({ date, minute });
      }),
      { numRuns: 2000 },
    );
  });

  test('days hold their own instants and leave no gap', () => {
    fc.assert(
      fc.property(instant, zone, (time, timeZone) => {
        const { date } = toWall(time, timeZone);
        const { start, end } = daySpan(date, timeZone);
        expect(start <= time && time < end).toBe(true);
        expect(daySpan(addDays(date, 1), timeZone).start).toBe(end);
      }),
      { numRuns: 2000 },
    );
  });
});

test.each([
  ['America/Argentina/Buenos_Aires', true],
  ['Asia/Kolkata', true],
  ['UTC', true],
  ['Mars/Base', false],
  ['+05:00', false],
  ['', false],
])('%j as a time zone: %s', (name, valid) => expect(isTimeZone(name)).toBe(valid));

test('a week starts on the given weekday', () => {
  expect(startOfWeek('2027-06-13', 1)).toBe('2027-06-07');
  expect(startOfWeek('2027-06-13', 7)).toBe('2027-06-13');
});
