import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import { DAY } from '../time/dates';
import { clearable, id, instant, line, operationId, stored } from './fields';

export const timeOff = z.object({
  id: stored.id,
  companyId: stored.id,
  memberId: stored.id.nullable().describe('null for a company holiday, which holds for everyone'),
  startAt: stored.instant,
  endAt: stored.instant,
  reason: stored.text,
});
export type TimeOff = z.infer<typeof timeOff>;

export const newTimeOff = z
  .object({
    memberId: id.nullable(),
    startAt: instant,
    endAt: instant,
    reason: clearable(line),
    operationId,
  })
  .refine(({ startAt, endAt }) => endAt > startAt, {
    path: ['endAt'],
    error: problems.endBeforeStart,
  })
  .refine(
    ({ startAt, endAt }) => !(Date.parse(endAt) - Date.parse(startAt) > limits.timeOffDays * DAY),
    { path: ['endAt'], error: problems.timeOffTooLong },
  );
