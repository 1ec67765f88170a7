import { expect, test } from 'vitest';
import { problems } from '../problems';
import { instant } from './fields';

test.each([
  '2027-06-15T13:00:00Z',
  '2027-06-15T13:00Z',
  '2027-06-15T13:00:00.000000+00:00',
  '2027-06-15T09:00-04:00',
  '2027-06-15T09:00:00-0400',
  '2027-06-15T09:00:00-04',
  '2027-06-15T18:45+0545',
])('instant parses %s to UTC', (input) => {
  expect(instant.parse(input)).toBe('2027-06-15T13:00:00.000Z');
});

test.each([
  '2027-06-15',
  '2027-06-15T09:00',
  '2027-06-15T09:00:00',
  '2027-02-30T09:00Z',
  '2027-06-15T09:00-04:',
])('instant rejects %s', (input) => {
  expect(instant.safeParse(input).error.issues[0].message).toBe(problems.instant);
});
