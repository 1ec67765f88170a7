import { ApiError, invalid } from '../api/errors';
import type { Role } from '../model/member';
import type { Visit, VisitState, VisitStatus } from '../model/visit';
import { trackedFields, type TrackedFields } from '../model/visit-event';
import { problems } from '../problems';
import { isOffice } from '../rights';
import { assertVersion, wrongStatus } from './status';

export type EditableField = keyof TrackedFields;

const allFields = trackedFields.keyof().options;
const details = ['durationMin', 'serviceType', 'notes', 'priceCents', 'paymentStatus'] as const;

/** Once a visit has begun, its customer, lead and start are a matter of record. */
const fieldsByStatus: Record<VisitStatus, readonly EditableField[]> = {
  scheduled: allFields,
  in_progress: [...details, 'helperIds'],
  completed: details,
  missed: ['durationMin', 'notes'],
  cancelled: ['notes'],
};

/** On a completed visit a scheduler has only the length, and may only shorten it. */
export function editableFields(role: Role, status: VisitStatus): readonly EditableField[] {
  if (!isOffice(role)) return [];
  return status === 'completed' && role !== 'admin' ? ['durationMin'] : fieldsByStatus[status];
}

export const canMove = (role: Role, status: VisitStatus) =>
  editableFields(role, status).includes('startAt');

/** The fields to which `after` gives another value than `before` has. */
export const changedFields = (before: TrackedFields, after: TrackedFields) =>
  allFields.filter(
    (field) =>
      after[field] !== undefined && JSON.stringify(after[field]) !== JSON.stringify(before[field]),
  );

export const pickFields = (
  source: TrackedFields,
  fields: readonly EditableField[],
): TrackedFields => Object.fromEntries(fields.map((field) => [field, source[field]]));

/** A helper who is made the lead stops being a helper, and a site stays with its customer. */
export function applyEdits<V extends Required<TrackedFields>>(visit: V, edits: TrackedFields): V {
  const next = { ...visit, ...pickFields(edits, changedFields(visit, edits)) };
  if (!edits.helperIds) next.helperIds = visit.helperIds.filter((id) => id !== next.technicianId);
  if (edits.siteId === undefined && next.customerId !== visit.customerId) next.siteId = null;
  return next;
}

/** Throws `forbidden`, `wrong_status` or `invalid` unless `role` may apply `edits` to `visit`. */
function assertMayEdit(role: Role, visit: Visit, edits: TrackedFields) {
  const changed = changedFields(visit, edits);
  const fixed = changed.find((field) => !fieldsByStatus[visit.status].includes(field));
  const allowed = editableFields(role, visit.status);
  const lengthened = (edits.durationMin ?? 0) > visit.durationMin;
  const locked = visit.status === 'completed' && role !== 'admin';
  if (locked && (lengthened || changed.some((field) => !allowed.includes(field)))) {
    throw new ApiError('forbidden', 'Only an admin can change a completed visit');
  }
  if (fixed) throw wrongStatus(visit, `change ${fixed} on`);
  if (visit.status === 'completed' && edits.priceCents === null) {
    throw invalid({ priceCents: problems.required });
  }
}

/** The visit once `role` has made `edits` to the version of it that they saw. */
export function editedVisit(role: Role, visit: Visit, edits: TrackedFields & { version: number }) {
  assertVersion(visit, edits.version);
  assertMayEdit(role, visit, edits);
  return applyEdits(visit, edits);
}

type Booking = Pick<
  VisitState,
  'id' | 'companyId' | 'customerId' | 'technicianId' | 'startAt' | 'durationMin' | 'serviceType'
> &
  Partial<
    Pick<
      VisitState,
      'siteId' | 'helperIds' | 'notes' | 'priceCents' | 'seriesId' | 'rebookedFromId'
    >
  >;

/** A visit as it is when just booked. */
export const scheduledVisit = (booking: Booking): VisitState => ({
  id: booking.id,
  companyId: booking.companyId,
  customerId: booking.customerId,
  siteId: booking.siteId ?? null,
  technicianId: booking.technicianId,
  helperIds: booking.helperIds ?? [],
  startAt: booking.startAt,
  durationMin: booking.durationMin,
  serviceType: booking.serviceType,
  notes: booking.notes ?? null,
  priceCents: booking.priceCents ?? null,
  seriesId: booking.seriesId ?? null,
  rebookedFromId: booking.rebookedFromId ?? null,
  status: 'scheduled',
  paymentStatus: 'unpaid',
  startedAt: null,
  completedAt: null,
  missedReason: null,
  version: 1,
});
