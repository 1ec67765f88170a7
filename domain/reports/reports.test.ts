import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildReport } from './build-report';
import { figuresOf, sum } from './figures';
import { productTotals } from './product-totals';

test('visits give the same figures one by one as added up', () => {
  const alike = fc.record({
    status: fc.constantFrom('completed', 'missed'),
    paymentStatus: fc.constantFrom('paid', 'unpaid', 'waived'),
    priceCents: fc.nat(1_000_000),
    count: fc.integer({ min: 1, max: 5 }),
  });
  fc.assert(
    fc.property(fc.array(alike), (groups) => {
      const added = groups.map((group) => ({
        ...group,
        priceCents: group.priceCents * group.count,
      }));
      const single = groups.flatMap((group) => Array(group.count).fill({ ...group, count: 1 }));
      expect(figuresOf(added)).toEqual(figuresOf(single));
    }),
  );
});

test('product totals keep every millilitre, gram and piece, each in one line', () => {
  const unit = fc.constantFrom('ml', 'l', 'g', 'kg', 'unit');
  const use = fc.record({
    unit,
    quantity: fc.integer({ min: 1, max: 99_999 }).map((n) => n / 100),
  });
  fc.assert(
    fc.property(fc.array(use), unit, (uses, catalogUnit) => {
      const totals = productTotals(
        uses.map((one) => ({ ...one, productId: 'gel', name: 'Gel', catalogUnit })),
      );
      for (const sizes of [{ ml: 1, l: 1000 }, { g: 1, kg: 1000 }, { unit: 1 }]) {
        const amounts = (lines) =>
          lines
            .filter((line) => line.unit in sizes)
            .map((line) => line.quantity * sizes[line.unit]);
        expect(amounts(totals).length).toBeLessThan(2);
        expect(sum(amounts(totals))).toBeCloseTo(sum(amounts(uses)), 4);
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
