/** What a change to a visit amounts to: what must be checked, and what its history says. */
import { invalid, notFound } from '../api/errors';
import { isBookable, type Member } from '../model/member';
import type { Visit, VisitState, VisitStatus } from '../model/visit';
import type { VisitEvent } from '../model/visit-event';
import { problems } from '../problems';
import { crewOf, holdsTime } from './diary';
import { changedFields, pickFields, type EditableField } from './edits';

export interface VisitChange {
  /** null for a new visit. */
  before: Visit | null;
  after: VisitState;
  /** Its service record was replaced, which the visit's own fields need not show. */
  corrected?: boolean;
}

const placementFields = ['technicianId', 'helperIds', 'startAt', 'durationMin'] as const;

const touches = ({ before, after }: VisitChange, fields: readonly EditableField[]) =>
  before !== null && changedFields(before, after).some((field) => fields.includes(field));

const wasHeld = ({ before }: VisitChange) => before !== null && holdsTime(before);

export const isChange = ({ before, after, corrected = false }: VisitChange) =>
  corrected ||
  before?.status !== after.status ||
  before.missedReason !== after.missedReason ||
  before.seriesId !== after.seriesId ||
  changedFields(before, after).length > 0;

export const isMove = (change: VisitChange) => touches(change, ['technicianId', 'startAt']);

export const claimsTime = (change: VisitChange) =>
  holdsTime(change.after) && (!wasHeld(change) || touches(change, placementFields));

export const claimsPlace = (change: VisitChange) =>
  holdsTime(change.after) && (!wasHeld(change) || touches(change, ['customerId', 'siteId']));

/** Someone who no longer takes visits keeps those they have; a leaver's cannot get a new time. */
export function canGo({ before, after }: VisitChange, member: Member) {
  if (!before || !crewOf(before).includes(member.id)) return isBookable(member);
  return member.active || (holdsTime(before) && before.startAt === after.startAt);
}

/** Throws unless the crew are different people among `members`, each of whom can be sent. */
export function assertCrewCanGo(change: VisitChange, members: readonly Member[]) {
  const { technicianId, helperIds } = change.after;
  if (helperIds.includes(technicianId)) throw invalid({ helperIds: problems.leadIsHelper });
  for (const memberId of crewOf(change.after)) {
    const field = memberId === technicianId ? 'technicianId' : 'helperIds';
    const member = members.find(({ id }) => id === memberId);
    if (!member) throw notFound('Technician', field);
    if (!canGo(change, member)) throw invalid({ [field]: problems.takesNoVisits });
  }
}

const kindByNewStatus = {
  scheduled: 'restored',
  in_progress: 'started',
  completed: 'completed',
  cancelled: 'cancelled',
  missed: 'missed',
} as const satisfies Record<VisitStatus, VisitEvent['kind']>;

export function describeChange({
  before,
  after,
}: VisitChange): Pick<VisitEvent, 'kind' | 'before' | 'after'> {
  if (!before) return { kind: 'booked', before: {}, after: pickFields(after, placementFields) };
  const fields = changedFields(before, after);
  const edit = after.status === 'completed' ? 'corrected' : 'changed';
  return {
    kind: before.status === after.status ? edit : kindByNewStatus[after.status],
    before: pickFields(before, fields),
    after: pickFields(after, fields),
  };
}
