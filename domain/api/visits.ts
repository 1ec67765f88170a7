import * as z from 'zod';
import { cursor, dateOrInstant, id } from '../model/fields';
import { visitDetail } from '../model/record';
import { moves, newVisit, versioned, visit, visitChanges } from '../model/visit';
import { visitEvent } from '../model/visit-event';
import { defineCalls, listOf } from './define';

const rangeBound = dateOrInstant.describe(
  "An instant, or a date for its midnight in the company's zone",
);

const visitFilter = z
  .object({ from: rangeBound, to: rangeBound, technicianId: id, customerId: id, cursor })
  .partial();

const read = { method: 'GET', access: 'member', topics: ['visits'] } as const;
const write = { method: 'POST', access: 'office', output: visit, topics: ['visits'] } as const;

export const visitCalls = defineCalls({
  listVisits: {
    summary: 'Visits that overlap [from, to), by start, cancelled ones too',
    ...read,
    path: '/visits',
    input: visitFilter,
    output: listOf(visit),
  },
  getVisit: {
    summary: 'A visit with its service record',
    ...read,
    path: '/visits/:id',
    output: visitDetail,
  },
  listVisitEvents: {
    summary: 'Who changed what on a visit, newest first',
    ...read,
    path: '/visits/:id/events',
    output: listOf(visitEvent),
  },
  createVisit: {
    summary: 'Book a visit',
    ...write,
    path: '/visits',
    input: newVisit,
    creates: true,
  },
  updateVisit: {
    summary: 'Change a visit',
    ...write,
    method: 'PATCH',
    path: '/visits/:id',
    input: visitChanges,
  },
  cancelVisit: {
    summary: 'Cancel a scheduled visit',
    ...write,
    path: '/visits/:id/cancel',
    input: versioned,
  },
  restoreVisit: {
    summary: 'Undo a cancellation while the time is still free',
    ...write,
    path: '/visits/:id/restore',
    input: versioned,
  },
  moveVisits: {
    summary: 'Make several moves, all or none, judged on the end state',
    ...write,
    path: '/visits/moves',
    input: moves,
    output: listOf(visit),
  },
});
