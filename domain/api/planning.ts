import * as z from 'zod';
import { attentionItem, attentionKind } from '../model/attention';
import { cursor, id, operationId } from '../model/fields';
import { proposalRequest, proposedMove, undoRequest } from '../model/move-proposal';
import { opening, openingsQuery } from '../model/opening';
import { visitDetail } from '../model/record';
import {
  bookedSeries,
  endedSeries,
  followingChanges,
  newSeries,
  seriesPreview,
  seriesSummary,
} from '../model/series';
import { notifyCustomer, versioned, visit, visitFields } from '../model/visit';
import { defineCalls, listOf } from './define';

const read = { method: 'GET', access: 'office', topics: ['visits', 'timeOff', 'members'] } as const;
const trial = { ...read, method: 'POST', readOnly: true } as const;
const write = { method: 'POST', access: 'office', topics: ['visits'] } as const;

const attentionRef = z.object({ kind: attentionKind, operationId });

export const planningCalls = defineCalls({
  listOpenings: {
    summary: 'A spread of free times within working hours, best first',
    ...read,
    path: '/openings',
    input: openingsQuery,
    output: listOf(opening),
  },
  proposeMoves: {
    summary: 'Propose a new place for each scheduled visit, to be applied with /visits/moves',
    ...trial,
    path: '/move-proposals',
    input: proposalRequest,
    output: listOf(proposedMove),
  },
  undoMoves: {
    summary:
      'Atomically revert the last change to each visit, even to a time that overlaps time off',
    ...write,
    path: '/visits/moves/undo',
    input: undoRequest,
    output: listOf(visit),
  },

  previewSeries: {
    summary: 'The dates of a repeat, each with its clash and a free time nearby; books nothing',
    ...trial,
    path: '/series/preview',
    input: newSeries,
    output: seriesPreview,
  },
  createSeries: {
    summary: 'Book a repeat; a date that clashes goes to Needs attention',
    ...write,
    path: '/series',
    input: newSeries,
    output: bookedSeries,
    creates: true,
  },
  listSeries: {
    summary: "A customer's repeats that have something still to come",
    ...read,
    path: '/series',
    input: z.object({ customerId: id }),
    output: listOf(seriesSummary),
  },
  getSeries: {
    summary: 'A repeat',
    ...read,
    path: '/series/:id',
    output: seriesSummary,
  },
  endSeries: {
    summary: 'End a repeat now and cancel all its visits to come, moved ones too',
    ...write,
    path: '/series/:id/end',
    input: z.object({ operationId }),
    output: endedSeries,
  },
  previewFollowing: {
    summary: 'What changing this and the following visits would do; changes nothing',
    ...trial,
    path: '/visits/:id/following/preview',
    input: followingChanges,
    output: seriesPreview,
  },
  updateFollowing: {
    summary: 'Change this and the following visits of a repeat, but for those moved by hand',
    ...write,
    method: 'PATCH',
    path: '/visits/:id/following',
    input: followingChanges,
    output: bookedSeries,
  },
  cancelFollowing: {
    summary: 'Cancel this and the following visits, and end their repeat',
    ...write,
    path: '/visits/:id/following/cancel',
    input: versioned,
    output: endedSeries,
  },

  listAttention: {
    summary: 'What needs the office; each page holds the next items of every kind, by date',
    ...read,
    path: '/attention',
    input: z.object({ cursor }),
    output: listOf(attentionItem).extend({ count: z.int() }),
  },
  countAttention: {
    summary: 'How many things need the office',
    ...read,
    path: '/attention/count',
    output: z.object({ count: z.int(), byKind: z.partialRecord(attentionKind, z.int()) }),
  },
  dismissAttention: {
    summary: 'Take an item off the list without fixing it',
    ...write,
    path: '/attention/:id/dismiss',
    input: attentionRef,
  },
  restoreAttention: {
    summary: 'Undo a dismissal',
    ...write,
    path: '/attention/:id/restore',
    input: attentionRef,
  },
  placeRepeat: {
    summary: 'Book a date of a repeat that had found no place',
    ...write,
    path: '/attention/:id/book',
    input: visitFields
      .pick({ technicianId: true, helperIds: true, startAt: true })
      .extend({ notifyCustomer, operationId }),
    output: visit,
    creates: true,
  },
  applyHandedRecord: {
    summary: 'Complete a visit, at the given version, with the record handed in for it',
    ...write,
    path: '/attention/:id/apply',
    input: versioned,
    output: visitDetail,
  },
});
