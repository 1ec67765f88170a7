import type { CatalogEntry, Product } from '@nightjar/domain/model/catalog';
import type { ServiceRecord, VisitDetail } from '@nightjar/domain/model/record';

/** A record with names beside its ids, so that it can be read without the catalogs. */
export interface NamedRecord extends Pick<
  VisitDetail,
  'pests' | 'techniques' | 'priceCents' | 'paymentStatus' | 'technicianNotes'
> {
  products: Omit<VisitDetail['products'][number], 'id'>[];
}

export interface Catalogs {
  pests: CatalogEntry[];
  products: Product[];
  techniques: CatalogEntry[];
}

export const nameIn = (catalog: readonly CatalogEntry[], id?: string | null) =>
  catalog.find((entry) => entry.id === id)?.name ?? '';

export const withNames = (record: ServiceRecord, catalogs: Catalogs): NamedRecord => ({
  pests: record.pests.map(({ pestId = null, freeText = null }) => ({
    pestId,
    freeText,
    name: freeText ?? nameIn(catalogs.pests, pestId),
  })),
  products: record.products.map(({ area = null, mixRate = null, ...line }) => {
    const product = catalogs.products.find(({ id }) => id === line.productId);
    const { name = '', activeIngredient = null, registrationNumber = null } = product ?? {};
    return { ...line, area, mixRate, name, activeIngredient, registrationNumber };
  }),
  techniques: record.techniqueIds.map((techniqueId) => ({
    techniqueId,
    name: nameIn(catalogs.techniques, techniqueId),
  })),
  priceCents: record.priceCents,
  paymentStatus: record.paymentStatus ?? 'unpaid',
  technicianNotes: record.technicianNotes ?? null,
});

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
