import { instant, line, operationId } from '../model/fields';
import { serviceRecord, visitDetail } from '../model/record';
import { versioned } from '../model/visit';
import { problems } from '../problems';
import { defineCalls } from './define';

const tappedAt = instant.optional().describe('When the technician tapped, if earlier than now');

const step = { method: 'POST', access: 'member', output: visitDetail, topics: ['visits'] } as const;

const timedRecord = serviceRecord.extend({ startedAt: tappedAt, completedAt: tappedAt });

export const recordCalls = defineCalls({
  startVisit: {
    summary: 'Start a scheduled or missed visit',
    ...step,
    path: '/visits/:id/start',
    input: versioned.extend({ startedAt: tappedAt }),
  },
  completeVisit: {
    summary: 'Complete a visit with its service record',
    ...step,
    path: '/visits/:id/complete',
    input: timedRecord.extend(versioned.shape),
  },
  missVisit: {
    summary: 'Report that a visit could not be serviced',
    ...step,
    path: '/visits/:id/miss',
    input: versioned.extend({ reason: line.min(1, problems.required) }),
  },
  correctRecord: {
    summary: "Replace a completed visit's record; the change is logged",
    ...step,
    method: 'PUT',
    path: '/visits/:id/record',
    access: 'admin',
    input: serviceRecord.extend(versioned.shape),
  },
  handOverRecord: {
    summary:
      'Hand the office a record whose visit was cancelled, reassigned or completed meanwhile',
    method: 'POST',
    path: '/visits/:id/hand-over',
    access: 'member',
    input: timedRecord.extend({ operationId }),
    topics: ['visits'],
  },
});
