import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clock } from '../model/fields';
import { problems } from '../problems';
import { readTime } from './time';

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['1430', '14:30'],
  ['2:30pm', '14:30'],
  [' 2:30\u202fP.M. ', '14:30'],
  ['2p', '14:00'],
  ['14.30', '14:30'],
  ['14h30', '14:30'],
  ['14:30 pm', '14:30'],
  ['02:30', '02:30'],
  ['12', '12:00'],
  ['12am', '00:00'],
  ['12:15 pm', '12:15'],
  ['24:00', '00:00'],
  ['Noon', '12:00'],
  ['midnight', '00:00'],
])('%s is %s on either clock', (typed, value) => {
  expect(readTime(typed, { uses24Hours: true })).toEqual({ value });
  expect(readTime(typed, { uses24Hours: false })).toEqual({ value });
});

test('a bare early hour is the afternoon on a 12-hour clock only', () => {
  expect(readTime('2:30', { uses24Hours: false }).value).toBe('14:30');
  expect(readTime('7', { uses24Hours: false }).value).toBe('07:00');
  expect(readTime('2:30', { uses24Hours: true }).value).toBe('02:30');
});

test.each(['', '25', '9:60', '9:5', '9.5', '24:01', '14am', '0pm', '12345', '-9', 'soon'])(
  '"%s" is refused',
  (typed) =>
    expect(readTime(typed, { uses24Hours: true })).toEqual({ problem: problems.typedTime }),
);

test('whatever is read is a real time', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{0,2}[:. ]?\d{0,2} ?[ap]?m?$/),
      fc.boolean(),
      (typed, uses24Hours) => {
        const { value } = readTime(typed, { uses24Hours });
        return value === undefined || clock.safeParse(value).success;
      },
    ),
  );
});
