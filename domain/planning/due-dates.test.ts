import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../api/errors';
import { problems } from '../problems';
import { addDays, toIso } from '../time/dates';
import { dueDates, firstDueDates, startOn } from './due-dates';
import {
  LAST,
  monthDayChoices,
  patternToRule,
  plainPattern,
  getRepeatPresets,
  ruleToPattern,
  shiftPattern,
} from './pattern';
import { rule as ruleSchema } from './rule';

const ZONE = 'America/New_York';
const expand = (startDate, rule, startTime = '09:00') =>
  firstDueDates({ startDate, startTime, rule: ruleSchema.parse(rule) }, ZONE, startDate);
const dates = (...repeat) => expand(...repeat).dates;
const instants = (startDate, rule, startTime) =>
  dates(startDate, rule, startTime).map((date) =>
    toIso(startOn(date, { startTime }, ZONE)).slice(5, 16),
  );

test('a repeat keeps its wall-clock time across a clock change', () => {
  expect(instants('2027-03-09', 'FREQ=WEEKLY;COUNT=3', '09:00')).toEqual([
    '03-09T14:00',
    '03-16T13:00',
    '03-23T13:00',
  ]);
});

test('a visit in a missing hour is not dropped, and one in a doubled hour is the earlier', () => {
  expect(instants('2027-03-07', 'FREQ=WEEKLY;COUNT=2', '02:30')[1]).toBe('03-14T07:30');
  expect(instants('2027-10-31', 'FREQ=WEEKLY;COUNT=2', '01:30')[1]).toBe('11-07T05:30');
});

test.each(['', ';BYMONTHDAY=31', ';BYMONTHDAY=-1', ';BYMONTHDAY=28,29,30,31;BYSETPOS=-1'])(
  'FREQ=MONTHLY%s from the 31st loses no short month',
  (more) => {
    expect(dates('2027-12-31', `FREQ=MONTHLY;COUNT=5${more}`).slice(1)).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  },
);

test('yearly from 29 February comes every year', () => {
  expect(dates('2028-02-29', 'FREQ=YEARLY;COUNT=5').map((date) => date.slice(2))).toEqual([
    '28-02-29',
    '29-02-28',
    '30-02-28',
    '31-02-28',
    '32-02-29',
  ]);
});

test('the last Friday is not always the fourth', () => {
  expect(dates('2027-02-26', 'FREQ=MONTHLY;BYDAY=-1FR')[2]).toBe('2027-04-30');
  expect(dates('2027-02-26', 'FREQ=MONTHLY;BYDAY=4FR')[2]).toBe('2027-04-23');
});

test.each([
  ['20270323', 3],
  ['20270323T130000Z', 3],
  ['20270323T125900Z', 2],
  ['20270323T090000', 3],
  ['20270323T085900', 2],
])('UNTIL=%s leaves %i Tuesdays at 09:00', (until, count) => {
  expect(dates('2027-03-09', `FREQ=WEEKLY;UNTIL=${until}`)).toHaveLength(count);
});

test('an endless repeat is booked over a year ahead and knows its next date', () => {
  const { dates: booked, next } = expand('2027-03-09', 'FREQ=WEEKLY');
  expect(booked.at(-1) > '2028-03-09').toBe(true);
  expect(next).toBe(addDays(booked.at(-1), 7));
  expect(expand('2027-03-09', 'FREQ=YEARLY;INTERVAL=3;BYMONTH=1')).toEqual({
    dates: ['2030-01-09'],
    next: '2033-01-09',
  });
});

describe('a rule', () => {
  test('is read as people paste it', () => {
    expect(ruleSchema.parse(' rrule:count=06; freq=weekly; byday=tu, fr; ')).toBe(
      'FREQ=WEEKLY;BYDAY=TU,FR;COUNT=6',
    );
  });

  test.each([
    ['FREQ=HOURLY', 'ruleTooOften'],
    ['FREQ=SECONDLY;COUNT=2', 'ruleTooOften'],
    ['FREQ=DAILY;BYHOUR=9,15', 'ruleTooOften'],
    ['FREQ=DAILY;BYMINUTE=30', 'ruleSetsTime'],
    ['FREQ=DAILY;INTERVAL=0', 'ruleInterval'],
    ['FREQ=DAILY;COUNT=99999999999999999999', 'ruleCount'],
    ['FREQ=DAILY;COUNT=2;UNTIL=20280101', 'ruleTwoEnds'],
    ['FREQ=DAILY;FREQ=WEEKLY', 'rule'],
    ['FREQ=WEEKLY;BYDAY=2TU', 'rule'],
    ['FREQ=MONTHLY;BYMONTHDAY=32', 'rule'],
    ['FREQ=MONTHLY;RSCALE=HEBREW', 'rule'],
    ['FREQ=DAILY\nRDATE:20270101', 'rule'],
    ['every week', 'rule'],
    ['', 'required'],
  ])('%j is refused with its cause', (text, problem) => {
    expect(ruleSchema.safeParse(text).error?.issues[0].message).toBe(problems[problem]);
  });

  test.each([
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'ruleNeverMatches'],
    ['FREQ=DAILY;INTERVAL=7;BYDAY=MO', 'ruleNeverMatches'],
    ['FREQ=MONTHLY;INTERVAL=12;BYMONTH=5', 'ruleNeverMatches'],
    ['FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20', 'ruleNeverMatches'],
    ['FREQ=WEEKLY;UNTIL=20270308', 'ruleEndsBeforeStart'],
  ])('%s has no date and says so', (text, problem) => {
    expect(() => dates('2027-03-09', text)).toThrow(problems[problem]);
  });

  test('of any shape gives rising dates or a refusal, and extends without shifting them', () => {
    const numbers = (max) =>
      fc.uniqueArray(fc.integer({ min: -max, max }), { minLength: 1, maxLength: 4 });
    const anyRule = fc
      .record(
        {
          FREQ: fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
          INTERVAL: fc.integer({ min: 1, max: 14 }),
          BYMONTH: fc.subarray([1, 2, 4, 7, 12], { minLength: 1 }),
          BYMONTHDAY: numbers(31),
          BYYEARDAY: numbers(366),
          BYWEEKNO: numbers(53),
          BYSETPOS: numbers(3),
          BYDAY: fc.subarray(['MO', 'TU', 'SU', '-1FR', '5WE'], { minLength: 1, maxLength: 2 }),
          COUNT: fc.integer({ min: 1, max: 1000 }),
        },
        { requiredKeys: ['FREQ'] },
      )
      .chain(({ FREQ, ...rest }) =>
        fc.subarray(Object.entries(rest)).map((some) => [['FREQ', FREQ], ...some]),
      )
      .map((parts) => parts.map(([key, value]) => `${key}=${value}`).join(';'))
      .filter((text) => ruleSchema.safeParse(text).success);
    fc.assert(
      fc.property(anyRule, (rule) => {
        let first;
        try {
          first = expand('2027-01-31', rule);
        } catch (error) {
          return void expect(error).toBeInstanceOf(ApiError);
        }
        expect(first.dates).toEqual([...new Set(first.dates)].sort());
        expect(first.dates[0] >= '2027-01-31').toBe(true);
        const repeat = { startDate: '2027-01-31', startTime: '09:00', rule };
        const more = dueDates(repeat, ZONE, (_, index) => index <= first.dates.length).dates;
        expect(more).toEqual(first.dates.concat(first.next ?? []));
      }),
      { numRuns: 200 },
    );
  });
});

describe('a pattern', () => {
  const anyDate = fc.nat(1500).map((days) => addDays('2027-01-01', days));
  const anyPattern = anyDate.chain((date) =>
    fc
      .record({
        unit: fc.constantFrom('day', 'week', 'month', 'year'),
        every: fc.integer({ min: 1, max: 6 }),
        monthDay: fc.constantFrom(...monthDayChoices(date)),
        end: fc.constantFrom(
          { kind: 'never' },
          { kind: 'after', count: 4 },
          { kind: 'on', date: addDays(date, 90) },
        ),
      })
      .map((chosen) => [{ ...plainPattern(chosen.unit, chosen.every, date), ...chosen }, date]),
  );

  test('survives the trip through its rule, and starts on its start date wherever that moves', () => {
    fc.assert(
      fc.property(anyPattern, fc.nat(40), ([pattern, date], shift) => {
        const rule = patternToRule(pattern, date);
        const read = ruleToPattern(rule, date);
        expect(patternToRule(read, date)).toBe(rule);
        expect(dates(date, rule)[0]).toBe(date);
        const later = addDays(date, shift);
        expect(dates(later, patternToRule(shiftPattern(read, date, later), later))[0]).toBe(later);
      }),
    );
  });

  test('has presets, and offers both "fourth" and "last" where both hold', () => {
    expect(patternToRule(getRepeatPresets('2027-02-26').quarterly, '2027-02-26')).toBe(
      'FREQ=MONTHLY;INTERVAL=3;BYMONTHDAY=26',
    );
    expect(monthDayChoices('2027-02-26').map(({ nth }) => nth)).toEqual([undefined, 4, LAST]);
  });

  test('is not made of a rule that it would misstate', () => {
    expect(ruleToPattern('FREQ=MONTHLY;BYMONTHDAY=1,15', '2027-03-01')).toBeNull();
    expect(ruleToPattern('FREQ=MONTHLY;BYDAY=MO', '2027-03-01')).toBeNull();
  });
});
