import { patternToRule, ruleToPattern } from '@nightjar/domain/planning/pattern';
import { expect, test } from 'vitest';
import { getPatternFor } from './repeat-choice';

const [TUESDAY, WEDNESDAY] = ['2027-06-15', '2027-06-16'];

function getRuleAfterDateChange(rule) {
  const choice = { pattern: ruleToPattern(rule, TUESDAY), startDate: TUESDAY };
  return patternToRule(getPatternFor(choice, WEDNESDAY), WEDNESDAY);
}

test.each([
  ['FREQ=WEEKLY;BYDAY=TU,FR', 'FREQ=WEEKLY;BYDAY=WE,FR'],
  ['FREQ=MONTHLY;BYMONTHDAY=15', 'FREQ=MONTHLY;BYMONTHDAY=16'],
  ['FREQ=MONTHLY;BYDAY=3TU', 'FREQ=MONTHLY;BYDAY=3WE'],
])('%s follows the start date that it described', (rule, expected) => {
  expect(getRuleAfterDateChange(rule)).toBe(expected);
});

test.each(['FREQ=WEEKLY;BYDAY=FR', 'FREQ=MONTHLY;BYMONTHDAY=1', 'FREQ=MONTHLY;BYDAY=-1FR'])(
  '%s keeps days that were selected independently of the start date',
  (rule) => expect(getRuleAfterDateChange(rule)).toBe(rule),
);
