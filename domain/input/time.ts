import { problems } from '../problems';
import { minuteToClock } from '../time/dates';
import { type Reading, tidy } from './reading';

const pattern = /^(\d{1,2}?)(?:[:.,h ]?(\d{2}))? ?(?:h|([ap])\.? ?(?:m\.?)?)?$/;
const named = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);

/** On a 12-hour clock, a bare hour up to this one means the afternoon: nobody books 2 am. */
const LAST_AFTERNOON_HOUR = 6;

/** Reads `9`, `930`, `2:30pm` or `14.30` as `HH:MM`. */
export function readTime(
  typed: string,
  { uses24Hours }: { uses24Hours: boolean },
): Reading<string> {
  const text = tidy(typed);
  const [, hourText, minuteText = '0', period] = pattern.exec(named.get(text) ?? text) ?? [];
  let hour = Number(hourText);
  const minute = Number(minuteText);
  const contradicts = period === 'a' ? hour > 12 : period === 'p' && hour % 24 === 0;
  if (!hourText || minute > 59 || hour * 60 + minute > 24 * 60 || contradicts) {
    return { problem: problems.typedTime };
  }
  if (period) hour = (hour % 12) + (period === 'p' ? 12 : 0);
  else if (!uses24Hours && !hourText.startsWith('0') && hour <= LAST_AFTERNOON_HOUR) hour += 12;
  return { value: minuteToClock((hour % 24) * 60 + minute) };
}
