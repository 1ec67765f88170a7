import { randomUUID } from 'node:crypto';
import { invalid } from '@nightjar/domain/api/errors';
import { place } from '@nightjar/domain/model/place';
import type { VisitDetail } from '@nightjar/domain/model/record';
import { problems } from '@nightjar/domain/problems';
import { recordLines } from '@nightjar/domain/records/lines';
import { completedVisit, missedVisit, startedVisit } from '@nightjar/domain/records/steps';
import { isOffice } from '@nightjar/domain/rights';
import {
  assertCrewCanGo,
  claimsPlace,
  claimsTime,
  describeChange,
  isChange,
  type VisitChange,
} from '@nightjar/domain/schedule/changes';
import { conflictError, findEndStateConflict } from '@nightjar/domain/schedule/conflicts';
import { crewOf, spanOf, timeOffSpan } from '@nightjar/domain/schedule/diary';
import { editedVisit, scheduledVisit } from '@nightjar/domain/schedule/edits';
import { afterStep } from '@nightjar/domain/schedule/status';
import { toIso } from '@nightjar/domain/time/dates';
import { resolveRange } from '@nightjar/domain/time/range';
import { overlaps } from '@nightjar/domain/time/spans';
import { withId, type Caller, type Handlers } from './tenant';

export const visibleVisits = ({ tenant, member }: Caller) =>
  tenant.visits
    .filter((visit) => isOffice(member.role) || crewOf(visit).includes(member.id))
    .sort((a, b) => a.startAt.localeCompare(b.startAt));

/** The visit as `change` would store it. Throws if its customer or crew cannot be booked. */
function buildVisit({ tenant }: Caller, change: VisitChange): VisitDetail {
  const { before, after } = change;
  const customer = withId(tenant.customers, after.customerId, 'Customer');
  if (claimsPlace(change) && customer.archived) {
    throw invalid({ customerId: problems.customerArchived });
  }
  if (claimsTime(change)) assertCrewCanGo(change, tenant.members);
  return {
    pests: [],
    products: [],
    techniques: [],
    technicianNotes: null,
    licenceNumber: null,
    siteLabel: null,
    accessNotes: null,
    ...after,
    ...place.parse(customer),
    customerName: customer.name,
    customerPhone: customer.phone,
    version: (before?.version ?? 0) + 1,
  };
}

/** Stores all of `requestedChanges` or none, checking the end state for conflicts. */
function saveChanges(caller: Caller, requestedChanges: VisitChange[]) {
  const { tenant, member, now } = caller;
  const changes = requestedChanges
    .filter(isChange)
    .map((change) => ({ ...change, after: buildVisit(caller, change) }));
  const placedVisits = changes.filter(claimsTime).map(({ after }) => after);
  const conflict = findEndStateConflict(tenant.visits, tenant.timeOff, placedVisits);
  if (conflict) throw conflictError(conflict);

  for (const change of changes) {
    const visit = change.after;
    tenant.visits = [...tenant.visits.filter(({ id }) => id !== visit.id), visit];
    tenant.events.unshift({
      ...describeChange(change),
      id: tenant.events.length,
      visitId: visit.id,
      memberId: member.id,
      at: toIso(now),
    });
  }
}

function saveVisit(caller: Caller, change: VisitChange) {
  saveChanges(caller, [change]);
  return withId(caller.tenant.visits, change.after.id, 'Visit');
}

function changeVisit(
  caller: Caller,
  id: string,
  transform: (visit: VisitDetail) => VisitChange['after'],
) {
  const before = withId(visibleVisits(caller), id, 'Visit');
  return saveVisit(caller, { before, after: transform(before) });
}

export const visitHandlers: Handlers = {
  listVisits(caller, { from, to, technicianId, customerId }) {
    const range = resolveRange({ from, to }, caller.tenant.company.timeZone);
    const items = visibleVisits(caller)
      .filter((visit) => overlaps(spanOf(visit), range))
      .filter((visit) => !technicianId || crewOf(visit).includes(technicianId))
      .filter((visit) => !customerId || visit.customerId === customerId);
    return { items };
  },
  getVisit: (caller, { id }) => withId(visibleVisits(caller), id, 'Visit'),
  listVisitEvents(caller, input) {
    const { id } = withId(visibleVisits(caller), input.id, 'Visit');
    return { items: caller.tenant.events.filter(({ visitId }) => visitId === id) };
  },
  createVisit: (caller, input) =>
    saveVisit(caller, {
      before: null,
      after: scheduledVisit({ ...input, id: randomUUID(), companyId: caller.member.companyId }),
    }),
  updateVisit: (caller, input) =>
    changeVisit(caller, input.id, (visit) => editedVisit(caller.member.role, visit, input)),
  moveVisits(caller, { moves }) {
    const changes = moves.map((move) => {
      const before = withId(visibleVisits(caller), move.id, 'Visit');
      return { before, after: editedVisit(caller.member.role, before, move) };
    });
    saveChanges(caller, changes);
    return { items: moves.map(({ id }) => withId(caller.tenant.visits, id, 'Visit')) };
  },
  cancelVisit: (caller, { id, version }) =>
    changeVisit(caller, id, (visit) => afterStep('cancel', visit, version)),
  restoreVisit: (caller, { id, version }) =>
    changeVisit(caller, id, (visit) => afterStep('restore', visit, version)),
  startVisit: (caller, input) =>
    changeVisit(caller, input.id, (visit) => startedVisit(visit, input, caller.now)),
  missVisit: (caller, input) => changeVisit(caller, input.id, (visit) => missedVisit(visit, input)),
  completeVisit: (caller, input) =>
    changeVisit(caller, input.id, (visit) => ({
      ...completedVisit(visit, input, caller.now),
      ...recordLines(input, caller.tenant, randomUUID),
      technicianNotes: input.technicianNotes ?? null,
    })),
  listTimeOff: ({ tenant, member }, { from, to }) => ({
    items: tenant.timeOff
      .filter((off) =>
        overlaps(timeOffSpan(off), resolveRange({ from, to }, tenant.company.timeZone)),
      )
      .filter((off) => isOffice(member.role) || (off.memberId ?? member.id) === member.id),
  }),
  createTimeOff({ tenant }, input) {
    const timeOff = { reason: null, ...input, id: randomUUID(), companyId: tenant.company.id };
    tenant.timeOff.push(timeOff);
    return timeOff;
  },
};
