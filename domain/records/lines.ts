import { notFound } from '../api/errors';
import type { CatalogEntry, Product } from '../model/catalog';
import type { ServiceRecord, VisitDetail } from '../model/record';

type Named = Pick<CatalogEntry, 'id' | 'name'>;

/** Retired entries belong here too: a record may have waited on a phone since before. */
export interface RecordCatalogs {
  pests: readonly Named[];
  techniques: readonly Named[];
  products: readonly Pick<Product, 'id' | 'name' | 'activeIngredient' | 'registrationNumber'>[];
}

export type RecordLines = Pick<VisitDetail, 'pests' | 'products' | 'techniques'>;

function entryOf<Entry extends Named>(entries: readonly Entry[], id: string, field: string) {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw notFound('Catalog entry', field);
  return entry;
}

const onceEach = <Line>(lines: Line[], keyOf: (line: Line) => string) =>
  lines.filter((line, index) => lines.findIndex((other) => keyOf(other) === keyOf(line)) === index);

/** A record's lines with the names and numbers that `catalogs` gives their ids. */
export function recordLines(
  record: ServiceRecord,
  catalogs: RecordCatalogs,
  newId: () => string,
): RecordLines {
  const pests = record.pests.flatMap(({ pestId, freeText }, index): RecordLines['pests'] => {
    const typed = freeText ? [{ pestId: null, freeText, name: freeText }] : [];
    if (!pestId) return typed;
    const { name } = entryOf(catalogs.pests, pestId, `pests.${index}.pestId`);
    return [{ pestId, freeText: null, name }, ...typed];
  });
  const techniques = record.techniqueIds.map((techniqueId, index) => ({
    techniqueId,
    name: entryOf(catalogs.techniques, techniqueId, `techniqueIds.${index}`).name,
  }));
  const products = record.products.map(
    ({ productId, quantity, unit, area = null, mixRate = null }, index) => {
      const { name, activeIngredient, registrationNumber } = entryOf(
        catalogs.products,
        productId,
        `products.${index}.productId`,
      );
      return {
        id: newId(),
        productId,
        name,
        activeIngredient,
        registrationNumber,
        quantity,
        unit,
        area,
        mixRate,
      };
    },
  );
  const chosen = new Set(pests.flatMap(({ pestId, name }) => (pestId ? name.toLowerCase() : [])));
  const notRetyped = pests.filter(({ pestId, name }) => pestId ?? !chosen.has(name.toLowerCase()));
  return {
    pests: onceEach(notRetyped, ({ pestId, name }) => pestId ?? name.toLowerCase()),
    techniques: onceEach(techniques, ({ techniqueId }) => techniqueId),
    products,
  };
}

/** The catalogs for a correction: what the record already names stays as it was on the day. */
export const asRecorded = (catalogs: RecordCatalogs, kept: RecordLines): RecordCatalogs => ({
  pests: [
    ...kept.pests.flatMap(({ pestId, name }) => (pestId ? { id: pestId, name } : [])),
    ...catalogs.pests,
  ],
  techniques: [
    ...kept.techniques.map(({ techniqueId, name }) => ({ id: techniqueId, name })),
    ...catalogs.techniques,
  ],
  products: [
    ...kept.products.map((line) => ({ ...line, id: line.productId })),
    ...catalogs.products,
  ],
});
