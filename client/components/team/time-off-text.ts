import type { TimeOff } from '@nightjar/domain/model/time-off';
import { dateOf, daysSpan } from '@nightjar/domain/time/zone';
import type { Format } from '@/i18n/format';

/** When time off is, in the fewest words: days alone where it takes them whole. */
export function timeOffText(
  { startAt, endAt }: Pick<TimeOff, 'startAt' | 'endAt'>,
  format: Format,
) {
  const [start, end] = [Date.parse(startAt), Date.parse(endAt)];
  const [first, last] = [dateOf(start, format.zone), dateOf(end - 1, format.zone)];
  const days = daysSpan(first, last, format.zone);
  if (days.start === start && days.end === end) {
    return first === last
      ? format.dateShort(first)
      : `${format.dateShort(first)} – ${format.dateShort(last)}`;
  }
  return first === last
    ? `${format.dateShort(first)}, ${format.timeRange(start, end)}`
    : `${format.dateTime(start)} – ${format.dateTime(end)}`;
}
