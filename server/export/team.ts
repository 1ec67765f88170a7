import type { WorkingPeriod } from '@nightjar/domain/model/working-hours';
import type { Context } from '../context';
import { selectMembers } from '../team/members';
import { selectTimeOff } from '../time-off/queries';
import { fields, listed, nameOf, times } from './columns';
import { streamCsv } from './stream-csv';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const periodText = ({ weekday, start, end }: WorkingPeriod) =>
  `${WEEKDAYS[weekday - 1]} ${start}-${end}`;

export const exportMembers = (context: Context) =>
  streamCsv(context.db, selectMembers(context), {
    ...fields('id', 'name', 'email', 'role', 'active', 'takesVisits', 'licenceNumber'),
    workingHours: ({ workingHours }) => listed(workingHours.map(periodText)),
  });

export const exportTimeOff = (context: Context) =>
  streamCsv(
    context.db,
    selectTimeOff(context).select(nameOf(context, 'members', 'memberId').as('memberName')),
    {
      ...fields('id', 'memberId', 'memberName'),
      ...times(context, 'startAt', 'endAt'),
      ...fields('reason'),
    },
  );
