import * as z from 'zod';
import { stored } from './fields';
import { visitDetail } from './record';
import { clash, series, slot } from './series';
import { visit } from './visit';

export const attentionKind = z.enum([
  'caught',
  'unplaced',
  'handed_record',
  'missed',
  'left_in_progress',
]);
export type AttentionKind = z.infer<typeof attentionKind>;

const item = <Kind extends AttentionKind>(kind: Kind) =>
  z.object({ kind: z.literal(kind), id: stored.id });

/** A record that a technician could not save to its visit, with names for its ids. */
export const handedRecord = visitDetail.pick({
  pests: true,
  products: true,
  techniques: true,
  priceCents: true,
  paymentStatus: true,
  technicianNotes: true,
  startedAt: true,
  completedAt: true,
});
export type HandedRecord = z.infer<typeof handedRecord>;

export const attentionItem = z.discriminatedUnion('kind', [
  item('caught').extend({ visit, clash }),
  item('unplaced').extend({
    series,
    customerName: z.string(),
    startAt: stored.instant,
    clash: clash.optional().describe('Left out once the time has come free'),
    suggestion: slot.optional(),
  }),
  item('handed_record').extend({
    visit,
    memberId: stored.id,
    handedAt: stored.instant,
    record: handedRecord,
  }),
  item('missed').extend({ visit }),
  item('left_in_progress').extend({ visit }),
]);
export type AttentionItem = z.infer<typeof attentionItem>;
export type AttentionOf<Kind extends AttentionKind> = Extract<AttentionItem, { kind: Kind }>;
