import '@/i18n/setup';
import { patternToRule, ruleToPattern } from '@nightjar/domain/planning/pattern';
import { t } from 'i18next';
import { expect, test } from 'vitest';
import { dateFormats } from '@/i18n/format-dates';
import { repeatValues, toPattern, toValues } from './repeat-values';
import { ruleWords } from './rule-words';

const startDate = '2027-06-15';
const words = ruleWords(t, dateFormats({ monthFirst: false }, 'en', 'UTC', 2027));

const rules = {
  'FREQ=DAILY;INTERVAL=10;COUNT=3': 'Every 10 days, 3 times',
  'FREQ=WEEKLY;BYDAY=TU': 'Every week on Tuesday',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE,FR': 'Every 2 weeks on Monday, Wednesday and Friday',
  'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR': 'Every week on Monday to Friday',
  'FREQ=MONTHLY;INTERVAL=3;BYMONTHDAY=22': 'Every 3 months on the 22nd',
  'FREQ=MONTHLY;BYMONTHDAY=11;UNTIL=20280131': 'Every month on the 11th, until 31 Jan 2028',
  'FREQ=MONTHLY;BYMONTHDAY=-1': 'Every month on the last day',
  'FREQ=MONTHLY;BYMONTH=1,2,11,12;BYDAY=-1FR':
    'Every month on the last Friday, in November to February',
  'FREQ=YEARLY;BYMONTH=4,10;BYDAY=2TU': 'Every year on the second Tuesday of April and October',
};

test.each(Object.entries(rules))('%s reads “%s”', (rule, text) => {
  expect(words.series({ rule, startDate })).toBe(text);
});

test('a rule that says more than the editor can is not misquoted', () => {
  const rule = 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1';
  expect(words.series({ rule, startDate })).toBe('On a custom schedule');
});

test.each(Object.keys(rules))('%s passes through the editor unchanged', (rule) => {
  const values = repeatValues(startDate).parse(toValues(ruleToPattern(rule, startDate), startDate));
  expect(patternToRule(toPattern(values), startDate)).toBe(rule);
});
