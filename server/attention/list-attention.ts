import { limits } from '@nightjar/domain/limits';
import type { AttentionKind } from '@nightjar/domain/model/attention';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toCursor } from '../db/pages';
import type { Action } from '../http/router';
import { selectOpenConcerns } from './concerns';
import { describeCaught, describeUnplaced, describeVisits } from './describe';
import { describeHandedRecords } from './handed-records';

export const countAttention: Action<'countAttention'> = async (context) => {
  const kinds = await selectOpenConcerns(context)
    .select(({ fn }) => ['kind', fn.countAll<number>().as('count')])
    .groupBy('kind')
    .execute();
  return {
    count: kinds.reduce((sum, { count }) => sum + count, 0),
    byKind: Object.fromEntries(kinds.map(({ kind, count }) => [kind, count])),
  };
};

/** Each kind is paged alongside the others, so that a flood of one cannot bury another. */
export const listAttention: Action<'listAttention'> = async (context, { cursor }) => {
  const seen = cursor ? readCursor(cursor, z.int32().nonnegative()) : 0;
  const upTo = seen + limits.pageSize;
  const kinds = await selectOpenConcerns(context)
    .select(['kind', sql<string[]>`array_agg(id order by at, id)`.as('ids')])
    .groupBy('kind')
    .execute();

  const page = (kind: AttentionKind) =>
    kinds.find((row) => row.kind === kind)?.ids.slice(seen, upTo) ?? [];
  return {
    items: [
      ...(await describeCaught(context, page('caught'))),
      ...(await describeUnplaced(context, page('unplaced'))),
      ...(await describeHandedRecords(context, page('handed_record'))),
      ...(await describeVisits(context, 'missed', page('missed'))),
      ...(await describeVisits(context, 'left_in_progress', page('left_in_progress'))),
    ],
    count: kinds.reduce((sum, { ids }) => sum + ids.length, 0),
    nextCursor: kinds.some(({ ids }) => ids.length > upTo) ? toCursor(upTo) : undefined,
  };
};
