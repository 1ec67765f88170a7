import { invalid } from '@nightjar/domain/api/errors';
import { idsOf } from '@nightjar/domain/planning/free-time';
import { problems } from '@nightjar/domain/problems';
import { editedVisit } from '@nightjar/domain/schedule/edits';
import { assertVersion } from '@nightjar/domain/schedule/status';
import { anyOf } from '../db/any-of';
import type { Action } from '../http/router';
import { writeSchedule } from '../schedule/write-schedule';
import { byId, lockVisits } from '../visits/find-visits';

/** Reads the previous values from `visitEvents`, so a caller cannot use it to bypass time off. */
export const undoMoves: Action<'undoMoves'> = async (context, { visits, notifyCustomer }) => {
  const getVisit = byId(await lockVisits(context, idsOf(visits)));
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
    const [before, lastEvent] = [getVisit(id), lastEvents.get(id)];
    assertVersion(before, version);
    if (lastEvent?.kind !== 'changed') {
      throw invalid({ [`visits.${index}.id`]: problems.nothingToUndo });
    }
    return {
      before,
      after: editedVisit(context.member.role, before, { ...lastEvent.before, version }),
    };
  });
  return { items: await writeSchedule(context, changes, { notifyCustomer, isUndo: true }) };
};
