import { expect, test } from 'vitest';
import { dayOff, FRIDAY, MONDAY, team } from './sample-teams.test-data';
import { listWorkingDates } from './working-dates';

const TUESDAY = '2027-03-16';

test('skips dates without working hours', () => {
  expect(listWorkingDates(team({}), FRIDAY, 2)).toEqual([MONDAY, TUESDAY]);
});

test('skips a company holiday', () => {
  expect(listWorkingDates(team({ timeOff: [dayOff(null, MONDAY)] }), FRIDAY, 1)).toEqual([TUESDAY]);
});

test('keeps a date on which only one member has time off', () => {
  expect(listWorkingDates(team({ timeOff: [dayOff('ana', MONDAY)] }), FRIDAY, 1)).toEqual([MONDAY]);
});

test('returns no dates for a team without members', () => {
  expect(listWorkingDates(team({ size: 0 }), FRIDAY, 1)).toEqual([]);
});
