import type { CleanInput } from '@nightjar/domain/api/calls';
import { divideFollowing, replan, visitsIn } from '@nightjar/domain/planning/following';
import type { Replanned } from '@nightjar/domain/planning/following';
import { idsOf } from '@nightjar/domain/planning/free-time';
import type { Context } from '../context';
import { anyOf } from '../db/any-of';
import type { Action } from '../http/router';
import { checkPlaces } from '../schedule/check-places';
import { bookDates } from './book-dates';
import { checkCrew } from './check-crew';
import { lockFollowing } from './lock-following';
import { savePlan } from './queries';
import { buildOccurrences, previewOccurrences, survey, withFixes } from './survey';

async function draftChange(context: Context, changes: CleanInput<'updateFollowing'>) {
  const following = await lockFollowing(context, changes);
  const replanned = replan(following, changes, context.company.timeZone, context.now);
  const { plan, plannedOccurrences } = replanned;
  if (changes.siteId) await checkPlaces(context, [plan]);
  await checkCrew(
    context,
    [plan, ...plannedOccurrences].map(({ technicianId }) => technicianId),
    changes,
  );
  const { affected, leftAlone } = divideFollowing(following, context.now);
  return {
    ...replanned,
    from: following.anchor.date,
    plannedOccurrences: withFixes(plannedOccurrences, changes.fixes),
    replaced: affected,
    outlook: { continues: plan.nextDate !== null, leftAlone },
  };
}

/** Clears a repeat's dates from `from` on, but for those that it no longer decides about. */
async function refile({ db, company }: Context, from: string, { plan, kept, released }: Replanned) {
  const owner = { companyId: company.id, seriesId: plan.id };
  await db
    .deleteFrom('seriesDates')
    .where((eb) => eb.and(owner))
    .where('date', '>=', from)
    .execute();
  const rows = kept.map(({ visit, dismissed, ...row }) => ({
    ...row,
    ...owner,
    visitId: visit?.id,
  }));
  if (rows.length > 0) await db.insertInto('seriesDates').values(rows).execute();
  await db
    .updateTable('visits')
    .set({ seriesId: null })
    .where((eb) => eb.and(owner))
    .where('id', '=', anyOf(idsOf(visitsIn(released))))
    .execute();
}

export const previewFollowing: Action<'previewFollowing'> = async (context, changes) => {
  const { plannedOccurrences, replaced, outlook } = await draftChange(context, changes);
  const surveyed = await survey(context, plannedOccurrences, replaced);
  return { ...outlook, occurrences: await previewOccurrences(context, surveyed) };
};

export const updateFollowing: Action<'updateFollowing'> = async (context, changes) => {
  const draft = await draftChange(context, changes);
  const { plan, plannedOccurrences, replaced, outlook } = draft;
  const { notifyCustomer } = changes;
  await savePlan(context, plan);
  await refile(context, draft.from, draft);
  const booked = await bookDates(context, plan.id, plannedOccurrences, {
    replaced,
    notifyCustomer,
  });
  return { ...outlook, id: plan.id, occurrences: await buildOccurrences(context, booked) };
};
