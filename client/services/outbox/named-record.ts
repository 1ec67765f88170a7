import type { HandedRecord } from '@nightjar/domain/model/attention';
import type { ServiceRecord } from '@nightjar/domain/model/record';

/** A record with names beside its ids, so that it can be read without the catalogs. */
export type NamedRecord = Omit<HandedRecord, 'startedAt' | 'completedAt'>;

export const withoutNames = (record: NamedRecord): ServiceRecord => ({
  pests: record.pests.map(({ pestId, freeText }) => ({ pestId, freeText })),
  products: record.products.map(({ productId, quantity, unit, area, mixRate }) => ({
    productId,
    quantity,
    unit,
    area,
    mixRate,
  })),
  techniqueIds: record.techniques.map(({ techniqueId }) => techniqueId),
  priceCents: record.priceCents ?? 0,
  paymentStatus: record.paymentStatus,
  technicianNotes: record.technicianNotes,
});
