import { problems } from '@nightjar/domain/problems';
import { expect, test } from 'vitest';
import { EVERYONE, timeOffForm } from './time-off-form';

const typed = {
  memberId: EVERYONE,
  wholeDays: true,
  firstDay: '2027-03-14',
  lastDay: '2027-03-14',
  from: '',
  until: '',
  reason: '',
};
const read = (changes = {}) => timeOffForm('America/New_York').safeParse({ ...typed, ...changes });

test('a whole day runs from midnight to midnight, even when the clocks change', () => {
  expect(read().data).toEqual({
    memberId: null,
    startAt: '2027-03-14T05:00:00.000Z',
    endAt: '2027-03-15T04:00:00.000Z',
    reason: null,
  });
});

test.each([
  [{ memberId: '' }, 'memberId', problems.required],
  [{ firstDay: '' }, 'firstDay', problems.required],
  [{ lastDay: '2027-03-13' }, 'lastDay', problems.endBeforeStart],
  [{ lastDay: '2029-03-13' }, 'lastDay', problems.timeOffTooLong],
  [
    { wholeDays: false, lastDay: '', from: '14:00', until: '09:00' },
    'until',
    problems.endBeforeStart,
  ],
])('%o is refused at %s', (changes, field, message) => {
  expect(read(changes).error?.issues[0]).toMatchObject({ path: [field], message });
});
