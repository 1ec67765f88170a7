import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import { clock } from './fields';

export const workingPeriod = z.object({
  weekday: z.int().min(1).max(7).describe('1 for Monday to 7 for Sunday'),
  start: clock,
  end: z.union([clock, z.literal('24:00')], problems.clock),
});
export type WorkingPeriod = z.infer<typeof workingPeriod>;

/** A week of wall-clock periods. The gap between two periods of one day is a break. */
export const workingHours = z
  .array(workingPeriod)
  .max(limits.workingPeriods, { abort: true })
  .superRefine((periods, context) => {
    periods.forEach(({ weekday, start, end }, index) => {
      const overlapped = periods
        .slice(0, index)
        .some((other) => other.weekday === weekday && other.start < end && start < other.end);
      if (end <= start) {
        context.addIssue({
          code: 'custom',
          path: [index, 'end'],
          message: problems.endBeforeStart,
        });
      } else if (overlapped) {
        context.addIssue({
          code: 'custom',
          path: [index, 'start'],
          message: problems.hoursOverlap,
        });
      }
    });
  });

export const defaultWorkingHours: WorkingPeriod[] = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  start: '08:00',
  end: '17:00',
}));
