import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addOverscan, getVisibleRange, laneWidthFor, offsetShowing } from './viewport';

const between = (min, max) => fc.integer({ min, max });
const anyViewport = fc.record({
  x: between(0, 8000),
  y: between(0, 3000),
  width: between(260, 2500),
  height: between(300, 1400),
});

test.each([
  ['visible range', getVisibleRange],
  [
    'overscan range of a day',
    (view, laneWidth) => addOverscan(getVisibleRange(view, laneWidth), 'hours'),
  ],
  [
    'overscan range of a week',
    (view, laneWidth) => addOverscan(getVisibleRange(view, laneWidth), 'week'),
  ],
])('the %s covers the viewport', (_name, getRange) => {
  fc.assert(
    fc.property(anyViewport, (view) => {
      const laneWidth = laneWidthFor(view.width, 50);
      const { firstLane, lastLane, top, bottom } = getRange(view, laneWidth);
      expect(firstLane * laneWidth).toBeLessThanOrEqual(view.x);
      expect((lastLane + 1) * laneWidth).toBeGreaterThan(view.x + view.width);
      expect(top).toBeLessThanOrEqual(view.y);
      expect(bottom).toBeGreaterThanOrEqual(view.y + view.height);
    }),
  );
});

test.each([
  ['hours', 7],
  ['week', 3],
])('the overscan range of board kind %s adds at most %i lanes', (boardKind, extraLaneCount) => {
  fc.assert(
    fc.property(anyViewport, (view) => {
      const laneWidth = laneWidthFor(view.width, 50);
      const { firstLane, lastLane } = addOverscan(getVisibleRange(view, laneWidth), boardKind);
      expect(lastLane - firstLane).toBeLessThan(view.width / laneWidth + extraLaneCount);
    }),
  );
});

test('scrolling to a place shows it whole, and then stays put', () => {
  const anyPlace = fc.record({
    index: between(0, 49),
    top: between(0, 1900),
    height: between(16, 200),
  });
  fc.assert(
    fc.property(anyViewport, anyPlace, (from, place) => {
      const offset = offsetShowing(from, place, 150);
      expect(place.index * 150 - offset.x).toSatisfy(
        (left) => left >= 0 && left + 150 <= from.width,
      );
      expect(place.top - offset.y).toSatisfy(
        (top) => top >= 0 && top + place.height <= from.height,
      );
      expect(offsetShowing({ ...from, ...offset }, place, 150)).toEqual(offset);
    }),
  );
});
