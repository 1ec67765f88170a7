import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildReport } from './build-report';
import { figuresOf, sum } from './figures';
import { productTotals } from './product-totals';

test('figuresOf is the same for grouped and ungrouped visits', () => {
  const groupArbitrary = fc.record({
    status: fc.constantFrom('completed', 'missed'),
    paymentStatus: fc.constantFrom('paid', 'unpaid', 'waived'),
    priceCents: fc.nat(1_000_000),
    count: fc.integer({ min: 1, max: 5 }),
  });
  fc.assert(
    fc.property(fc.array(groupArbitrary), (groups) => {
      const groupedTallies = groups.map((group) => ({
        ...group,
        priceCents: group.priceCents * group.count,
      }));
      const singleTallies = groups.flatMap((group) =>
        Array(group.count).fill({ ...group, count: 1 }),
      );
      expect(figuresOf(groupedTallies)).toEqual(figuresOf(singleTallies));
    }),
  );
});

test('productTotals sums each dimension (volume, mass, count) into one line', () => {
  const unit = fc.constantFrom('ml', 'l', 'g', 'kg', 'unit');
  const productUseArbitrary = fc.record({
    unit,
    quantity: fc.integer({ min: 1, max: 99_999 }).map((hundredths) => hundredths / 100),
  });
  fc.assert(
    fc.property(fc.array(productUseArbitrary), unit, (uses, catalogUnit) => {
      const totals = productTotals(
        uses.map((use) => ({ ...use, productId: 'gel', name: 'Gel', catalogUnit })),
      );
      for (const unitFactors of [{ ml: 1, l: 1000 }, { g: 1, kg: 1000 }, { unit: 1 }]) {
        const listBaseQuantities = (lines) =>
          lines
            .filter((line) => line.unit in unitFactors)
            .map((line) => line.quantity * unitFactors[line.unit]);
        expect(listBaseQuantities(totals).length).toBeLessThan(2);
        expect(sum(listBaseQuantities(totals))).toBeCloseTo(sum(listBaseQuantities(uses)), 4);
      }
    }),
  );
});

test('topPests excludes "No activity found"', () => {
  const pests = [
    { name: 'No activity found', count: 9 },
    { name: 'Ant', count: 2 },
  ];
  const tallies = { byDay: [], byTechnician: [], products: [], pests };
  const report = buildReport({ from: '2027-06-15', to: '2027-06-15' }, tallies);
  expect(report.topPests).toEqual([{ name: 'Ant', count: 2 }]);
});
