import fc from 'fast-check';
import { expect, test } from 'vitest';
import { merge, subtract } from './spans';

const span = fc
  .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
  .map(([start, length]) => ({ start, end: start + length }));
const points = (spans) =>
  [...Array(60).keys()].filter((point) =>
    spans.some(({ start, end }) => start <= point && point < end),
  );

test('merging keeps the same time, in pieces that do not touch', () => {
  fc.assert(
    fc.property(fc.array(span), (spans) => {
      const merged = merge(spans);
      expect(points(merged)).toEqual(points(spans));
      expect(
        merged.every((piece, index) => index === 0 || merged[index - 1].end < piece.start),
      ).toBe(true);
    }),
  );
});

test('subtracting leaves exactly the time outside the holes', () => {
  fc.assert(
    fc.property(fc.array(span), fc.array(span), (spans, holes) => {
      const cut = points(holes);
      expect(points(subtract(spans, holes))).toEqual(
        points(spans).filter((point) => !cut.includes(point)),
      );
    }),
  );
});
