import { limits } from '@nightjar/domain/limits';
import { id, instant } from '@nightjar/domain/model/fields';
import { DAY, HOUR, toIso } from '@nightjar/domain/time/dates';
import { resolveRange } from '@nightjar/domain/time/range';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../db/pages';
import type { Action } from '../http/router';
import { endsAfter, hasOnCrew, selectVisits } from './select-visits';

export const visitCursor = z.tuple([instant, id]);

// A month in which the clocks go back is a little longer than its days.
const WHOLE_RANGE = limits.wholeRangeDays * DAY + 2 * HOUR;

export const listVisits: Action<'listVisits'> = async (context, filter) => {
  const { from, to, technicianId, customerId, cursor } = filter;
  const { start, end } = resolveRange(filter, context.company.timeZone);
  let query = selectVisits(context).orderBy('v.startAt').orderBy('v.id');
  if (from) query = query.where(endsAfter(start));
  if (to) query = query.where('v.startAt', '<', toIso(end));
  if (technicianId) query = query.where(hasOnCrew(technicianId));
  if (customerId) query = query.where('v.customerId', '=', customerId);
  if (cursor) {
    const [startAt, visitId] = readCursor(cursor, visitCursor);
    query = query.where(sql<boolean>`(v.start_at, v.id) > (${startAt}, ${visitId})`);
  }
  if (end - start <= WHOLE_RANGE) {
    return { items: await query.execute() };
  }
  const rows = await query.limit(limits.visitPageSize + 1).execute();
  return toPage(rows, limits.visitPageSize, (visit) => [visit.startAt, visit.id]);
};
