import type { TimeOff } from '../model/time-off';
import { createDiary } from '../schedule/diary';
import { freeSpans, type Worker } from '../schedule/hours';
import { addDays } from '../time/dates';

const SEARCH_LIMIT_DAYS = 60;

interface Availability {
  members: readonly Worker[];
  timeOff: readonly TimeOff[];
  zone: string;
}

/** The first `count` dates after `afterDate` on which a member has working hours outside time off. */
export function listWorkingDates(
  { members, timeOff, zone }: Availability,
  afterDate: string,
  count: number,
): string[] {
  const diary = createDiary([], timeOff);
  const dates: string[] = [];
  for (let offset = 1; offset <= SEARCH_LIMIT_DAYS && dates.length < count; offset++) {
    const date = addDays(afterDate, offset);
    if (members.some((member) => freeSpans(diary, member, date, zone).length > 0)) dates.push(date);
  }
  return dates;
}
