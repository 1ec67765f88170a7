import { groupBy } from '../group-by';
import type { Unit } from '../model/catalog';
import type { Report } from '../model/report';
import { sum } from './figures';

type ProductTotal = Report['products'][number];

/** An amount used, with the product's name and unit as the catalog now has them. */
export type ProductTally = ProductTotal & { catalogUnit: Unit };

const measures: Record<Unit, { base: Unit; size: number }> = {
  ml: { base: 'ml', size: 1 },
  l: { base: 'ml', size: 1000 },
  g: { base: 'g', size: 1 },
  kg: { base: 'g', size: 1000 },
  unit: { base: 'unit', size: 1 },
};

const withoutFloatNoise = (value: number) => Number(value.toPrecision(12));

/** Adds ml to l and g to kg, in the catalog's unit where that is of the kind, never across kinds. */
export function productTotals(tallies: readonly ProductTally[]): ProductTotal[] {
  const kinds = groupBy(tallies, ({ productId, unit }) => `${productId} ${measures[unit].base}`);
  return [...kinds.values()]
    .map((uses) => {
      const [{ productId, name, catalogUnit, unit: usedUnit }] = uses;
      const { base } = measures[usedUnit];
      const unit = measures[catalogUnit].base === base ? catalogUnit : base;
      const inBase = sum(uses.map((use) => use.quantity * measures[use.unit].size));
      return { productId, name, quantity: withoutFloatNoise(inBase / measures[unit].size), unit };
    })
    .sort((a, b) => a.name.localeCompare(b.name) || a.unit.localeCompare(b.unit));
}
