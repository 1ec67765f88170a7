import { clock, date } from '@nightjar/domain/model/fields';
import { newTimeOff } from '@nightjar/domain/model/time-off';
import { workingPeriod } from '@nightjar/domain/model/working-hours';
import { clockToMinute, toIso } from '@nightjar/domain/time/dates';
import { toInstant } from '@nightjar/domain/time/zone';
import * as z from 'zod';

export const EVERYONE = 'everyone';

const typed = z.object({
  memberId: z.string(),
  firstDay: date,
  lastDay: z.string(),
  from: z.string(),
  until: z.string(),
  reason: z.string(),
});

/** Only the fields on screen are checked. */
const eitherLength = z.discriminatedUnion('wholeDays', [
  typed.extend({ wholeDays: z.literal(true), lastDay: date }),
  typed.extend({ wholeDays: z.literal(false), from: clock, until: workingPeriod.shape.end }),
]);

/** Turns the form's days and times into time off, with each objection beside its own field. */
export const timeOffForm = (zone: string) =>
  eitherLength.transform(
    ({ memberId, wholeDays, firstDay, lastDay, from, until, reason }, context) => {
      const at = (day: string, time: string) => toIso(toInstant(day, clockToMinute(time), zone));
      const { data, error } = newTimeOff.safeParse({
        memberId: memberId === EVERYONE ? null : memberId,
        startAt: at(firstDay, wholeDays ? '00:00' : from),
        endAt: wholeDays ? at(lastDay, '24:00') : at(firstDay, until),
        reason,
      });
      const fields: Record<PropertyKey, string> = {
        startAt: 'firstDay',
        endAt: wholeDays ? 'lastDay' : 'until',
      };
      for (const { path, message } of error?.issues ?? []) {
        context.addIssue({ code: 'custom', message, path: path.map((key) => fields[key] ?? key) });
      }
      return data ?? z.NEVER;
    },
  );
