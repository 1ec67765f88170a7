import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addOverscan, getVisibleRange, laneWidthFor, offsetShowing } from './viewport';

const anyViewport = fc.record({
  x: fc.integer({ min: 0, max: 8000 }),
  y: fc.integer({ min: 0, max: 3000 }),
  width: fc.integer({ min: 260, max: 2500 }),
  height: fc.integer({ min: 300, max: 1400 }),
});

test.each([
  ['visible range', getVisibleRange],
  [
    'overscan range of a day',
    (viewport, laneWidth) => addOverscan(getVisibleRange(viewport, laneWidth), 'hours'),
  ],
  [
    'overscan range of a week',
    (viewport, laneWidth) => addOverscan(getVisibleRange(viewport, laneWidth), 'week'),
  ],
])('the %s covers the viewport', (_name, getRange) => {
  fc.assert(
    fc.property(anyViewport, (viewport) => {
      const laneWidth = laneWidthFor(viewport.width, 50);
      const { firstLane, lastLane, top, bottom } = getRange(viewport, laneWidth);
      expect(firstLane * laneWidth).toBeLessThanOrEqual(viewport.x);
      expect((lastLane + 1) * laneWidth).toBeGreaterThan(viewport.x + viewport.width);
      expect(top).toBeLessThanOrEqual(viewport.y);
      expect(bottom).toBeGreaterThanOrEqual(viewport.y + viewport.height);
    }),
  );
});

test.each([
  ['hours', 7],
  ['week', 3],
])('the overscan range of board kind %s adds at most %i lanes', (boardKind, extraLaneCount) => {
  fc.assert(
    fc.property(anyViewport, (viewport) => {
      const laneWidth = laneWidthFor(viewport.width, 50);
      const { firstLane, lastLane } = addOverscan(getVisibleRange(viewport, laneWidth), boardKind);
      expect(lastLane - firstLane).toBeLessThan(viewport.width / laneWidth + extraLaneCount);
    }),
  );
});

const anyBox = fc.record({
  index: fc.integer({ min: 0, max: 49 }),
  top: fc.integer({ min: 0, max: 1900 }),
  height: fc.integer({ min: 16, max: 200 }),
});

test('offsetShowing puts the whole box inside the viewport', () => {
  fc.assert(
    fc.property(anyViewport, anyBox, (viewport, box) => {
      const offset = offsetShowing(viewport, box, 150);
      expect(box.index * 150 - offset.x).toSatisfy(
        (left) => left >= 0 && left + 150 <= viewport.width,
      );
      expect(box.top - offset.y).toSatisfy(
        (top) => top >= 0 && top + box.height <= viewport.height,
      );
    }),
  );
});

test('offsetShowing is idempotent', () => {
  fc.assert(
    fc.property(anyViewport, anyBox, (viewport, box) => {
      const offset = offsetShowing(viewport, box, 150);
      expect(offsetShowing({ ...viewport, ...offset }, box, 150)).toEqual(offset);
    }),
  );
});
