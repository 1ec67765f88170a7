import { readDate } from '@nightjar/domain/input/date';
import { readTime } from '@nightjar/domain/input/time';
import { addDays, minuteToClock } from '@nightjar/domain/time/dates';
import { firstWeekdayIn } from '@nightjar/domain/time/week';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { conventionsOf } from './conventions';
import { createFormat } from './format';
import './setup';

const setting = { language: 'en', zone: 'America/New_York', currency: 'USD', thisYear: 2027 };
const habits = (locale: string) => conventionsOf(locale, firstWeekdayIn(locale));
const us = createFormat(habits('en-US'), setting);
const german = createFormat(habits('de-DE'), setting);

test('the locale decides the clock, the date order and the first weekday', () => {
  const visit = { startAt: '2027-01-13T14:15:00Z', durationMin: 75 };
  expect([us.visitTime(visit), us.dateShort(visit.startAt), us.firstWeekday]).toEqual([
    '9:15–10:30 am',
    'Wed, Jan 13',
    7,
  ]);
  expect([german.visitTime(visit), german.dateShort(visit.startAt), german.firstWeekday]).toEqual([
    '9:15–10:30',
    'Wed 13 Jan',
    1,
  ]);
});

test("an instant falls on the company's day, and a date stays that date", () => {
  expect(german.dateTime('2027-06-16T01:30:00Z')).toBe('Tue 15 Jun, 21:30');
  expect(german.dateLong('2027-06-16')).toBe('Wednesday 16 June');
  expect([us.time('2027-03-14T13:00:00Z'), us.time('2027-11-07T14:00:00Z')]).toEqual([
    '9:00 am',
    '9:00 am',
  ]);
});

test('a range across noon or midnight names both halves of the day', () => {
  expect(us.clockRange('11:30', '12:30')).toBe('11:30 am–12:30 pm');
  expect(us.clockRange('23:00', '01:00')).toBe('11:00 pm–1:00 am');
  expect(us.clockRange('08:00', '24:00')).toBe('8:00 am–12:00 am');
});

test('a year is written only when it is not this one', () => {
  expect(german.dateRange('2027-01-11', '2027-01-17')).toBe('11–17 January');
  expect(us.dateRange('2028-01-30', '2028-02-05')).toBe('Jan 30 – Feb 5, 2028');
  expect(german.dateRange('2026-12-28', '2027-01-03')).toBe('28 Dec 2026 – 3 Jan 2027');
  expect(us.dateShort('2026-12-28')).toBe('Mon, Dec 28, 2026');
});

test('lengths and amounts', () => {
  expect([45, 60, 90].map(us.duration)).toEqual(['45 min', '1 h', '1 h 30 min']);
  expect([us.hours(285), us.money(125050)]).toEqual(['4.75 h', '$1,250.50']);
  expect([german.quantity(0.5, 'l'), us.quantity(1, 'unit'), us.quantity(3, 'unit')]).toEqual([
    '0,5 l',
    '1 unit',
    '3 units',
  ]);
});

test.each(['en-US', 'de-DE', 'ja-JP', 'fa-IR'])(
  'what a field shows in %s reads back the same',
  (locale) => {
    const context = { ...habits(locale), today: '2027-01-07' };
    const format = createFormat(context, setting);
    fc.assert(
      fc.property(fc.nat(1439), fc.nat(36000), (minute, days) => {
        const date = addDays('2000-01-01', days);
        expect(readTime(format.clock(minute), context).value).toBe(minuteToClock(minute));
        expect(readDate(format.date(date), context).value).toBe(date);
      }),
    );
  },
);
