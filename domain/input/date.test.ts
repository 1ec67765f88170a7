import fc from 'fast-check';
import { expect, test } from 'vitest';
import { date } from '../model/fields';
import { problems } from '../problems';
import { readDate } from './date';

// A Thursday.
const us = { today: '2027-01-07', monthFirst: true };
const uk = { ...us, monthFirst: false };

test.each([
  ['13 jan', '2027-01-13'],
  ['13JAN', '2027-01-13'],
  ['January 13th', '2027-01-13'],
  ['1st of August', '2027-08-01'],
  ['Wed, Jan 13, 2027', '2027-01-13'],
  ['13 sept 28', '2028-09-13'],
  ['1/13', '2027-01-13'],
  ['13.1.', '2027-01-13'],
  ['2027-03-04', '2027-03-04'],
  ['29 feb', '2028-02-29'],
  [' Tomorrow ', '2027-01-08'],
  ['today', '2027-01-07'],
  ['yesterday', '2027-01-06'],
  ['mon', '2027-01-11'],
  ['30 dec', '2026-12-30'],
])('%s is %s in any locale', (typed, value) => {
  expect(readDate(typed, us)).toEqual({ value });
  expect(readDate(typed, uk)).toEqual({ value });
});

test('the locale orders two small numbers', () => {
  expect(readDate('3/4', us).value).toBe('2027-03-04');
  expect(readDate('3/4/27', uk).value).toBe('2027-04-03');
});

test('a missing year is looked for ahead, or behind in a field about the past', () => {
  expect(readDate('13 jan', { ...us, today: '2027-11-20' }).value).toBe('2028-01-13');
  expect(readDate('1 oct', { ...us, past: true }).value).toBe('2026-10-01');
  expect(readDate('monday', { ...us, past: true }).value).toBe('2027-01-04');
});

test.each([
  '',
  '13',
  'jan',
  '31 apr',
  '2027-02-29',
  '13/13',
  '1 ju',
  '13 jan x',
  '1/2/3/4',
  'jan feb 3',
])('"%s" is refused', (typed) =>
  expect(readDate(typed, us)).toEqual({ problem: problems.typedDate }),
);

test('a year out of range is named as the cause', () => {
  expect(readDate('13 jan 1999', us)).toEqual({ problem: problems.year });
});

test('whatever is read is a date that the server takes', () => {
  const part = fc.oneof(fc.nat(40), fc.nat(), fc.constantFrom('feb', 'fri', '2027', 'x'));
  fc.assert(
    fc.property(fc.array(part, { maxLength: 4 }), fc.boolean(), (parts, monthFirst) => {
      const { value } = readDate(parts.join('/'), { ...us, monthFirst });
      return value === undefined || date.safeParse(value).success;
    }),
    { numRuns: 2000 },
  );
});
