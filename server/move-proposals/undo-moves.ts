import { invalid } from '@nightjar/domain/api/errors';
import { idsOf } from '@nightjar/domain/planning/free-time';
import { problems } from '@nightjar/domain/problems';
import { editedVisit } from '@nightjar/domain/schedule/edits';
import { assertVersion } from '@nightjar/domain/schedule/status';
import { anyOf } from '../db/any-of';
import type { Action } from '../http/router';
import { writeSchedule } from '../schedule/write-schedule';
import { byId, lockVisits } from '../visits/find-visits';

/** The old places come from each visit's history, so this is no way to book over time off. */
export const undoMoves: Action<'undoMoves'> = async (context, { visits, notifyCustomer }) => {
  const current = byId(await lockVisits(context, idsOf(visits)));
  const events = await context.db
    .selectFrom('visitEvents')
    .distinctOn('visitId')
    .select(['visitId', 'kind', 'before'])
    .where('companyId', '=', context.company.id)
    .where('visitId', '=', anyOf(idsOf(visits)))
    .orderBy('visitId')
    .orderBy('id', 'desc')
    .execute();
  const lastEvents = new Map(events.map((event) => [event.visitId, event]));

  const changes = visits.map(({ id, version }, index) => {
    const [before, last] = [current(id), lastEvents.get(id)];
    assertVersion(before, version);
    if (last?.kind !== 'changed') throw invalid({ [`visits.${index}.id`]: problems.nothingToUndo });
    return { before, after: editedVisit(context.member.role, before, { ...last.before, version }) };
  });
  return { items: await writeSchedule(context, changes, { notifyCustomer, puttingBack: true }) };
};
