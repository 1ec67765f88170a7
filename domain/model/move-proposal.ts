import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import { date, id, ids, instant, isDistinct, version } from './fields';
import { slot } from './series';
import { moves, visit } from './visit';

export const proposalRequest = z.object({
  visitIds: ids(limits.moves).min(1, problems.required),
  away: z
    .object({ memberId: id, from: instant.optional(), to: instant.optional() })
    .optional()
    .describe('Someone to plan without, as if they had time off; without `to`, for good'),
  technicianIds: ids(limits.moves).optional().describe('Who may take over; anyone if left out'),
  dates: z
    .array(date)
    .min(1, problems.required)
    .max(limits.proposalDates)
    .optional()
    .describe('Move the visits to these days instead of keeping their times'),
  allowLaterDates: z
    .boolean()
    .optional()
    .describe('Visits that do not fit on `dates` may move to the 28 days after the last one'),
});
export type ProposalRequest = z.infer<typeof proposalRequest>;

export const proposedMove = z.object({
  visit,
  to: slot.nullable().describe('null where no place was found'),
});
export type ProposedMove = z.infer<typeof proposedMove>;

export const undoRequest = moves.omit({ moves: true }).extend({
  visits: z
    .array(z.object({ id, version }))
    .min(1, problems.required)
    .max(limits.moves)
    .refine((visits) => isDistinct(visits.map((entry) => entry.id)), problems.listedTwice),
});
