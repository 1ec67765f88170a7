import { clockToMinute, MINUTES_PER_DAY } from '@nightjar/domain/time/dates';
import { expect, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

export const getBoard = (page: Page) => page.getByRole('region', { name: 'Schedule board' });

export const getColumn = (page: Page, name: string) => getBoard(page).getByRole('group', { name });

export const getColumnHeader = (page: Page, name: string) =>
  getBoard(page).getByRole('button', { name: new RegExp(`^${name},`) });

/** `name` matches the accessible name: customer, time, service, street and status, in that order. */
export const getBlock = (page: Page, columnName: string, name: string | RegExp) =>
  getColumn(page, columnName).getByRole('button', { name });

export const getDragPreview = (page: Page) => page.getByTestId('ghost').first();

export async function getBoundingBox(element: Locator) {
  await expect(element).toBeVisible();
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element.toString()} has no bounding box`);
  return box;
}

/** `heightFraction` is the vertical position in `element`: 0 is the top edge, 1 the bottom edge. */
export async function getPointInElement(element: Locator, heightFraction = 0.5): Promise<Point> {
  const { x, y, width, height } = await getBoundingBox(element);
  return { x: x + width / 2, y: y + height * heightFraction };
}

export const getPointAtTime = (page: Page, columnName: string, time: string) =>
  getPointInElement(getColumn(page, columnName), clockToMinute(time) / MINUTES_PER_DAY);

/** Returns the block's rendered `[start, end]` in minutes since midnight, rounded to 5. */
export async function getBlockMinuteRange(page: Page, columnName: string, name: string | RegExp) {
  const blockBox = await getBoundingBox(getBlock(page, columnName, name));
  const columnBox = await getBoundingBox(getColumn(page, columnName));
  const getMinuteAt = (y: number) =>
    Math.round((((y - columnBox.y) / columnBox.height) * MINUTES_PER_DAY) / 5) * 5;
  return [getMinuteAt(blockBox.y), getMinuteAt(blockBox.y + blockBox.height)];
}

export const getScrollOffset = (page: Page) =>
  getBoard(page).evaluate(({ scrollLeft, scrollTop }) => ({ x: scrollLeft, y: scrollTop }));

const MOVE_STEP_COUNT = 4;

function createMouseInput({ mouse }: Page) {
  return {
    async pressAt({ x, y }: Point) {
      await mouse.move(x, y);
      await mouse.down();
      await mouse.move(x + 8, y);
    },
    moveTo: ({ x, y }: Point) => mouse.move(x, y, { steps: MOVE_STEP_COUNT }),
    release: () => mouse.up(),
    tap: ({ x, y }: Point) => mouse.click(x, y),
  };
}

/** Dispatches trusted touch events through CDP, so that the browser can start a native scroll. */
async function createTouchInput(page: Page) {
  const session = await page.context().newCDPSession(page);
  let lastPoint: Point;
  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  }
  return {
    pressAt: (point: Point) => dispatchTouch('touchStart', (lastPoint = point)),
    async moveTo(to: Point) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const interpolateCoordinate = (from: number, end: number) =>
          from + ((end - from) * step) / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', {
          x: interpolateCoordinate(lastPoint.x, to.x),
          y: interpolateCoordinate(lastPoint.y, to.y),
        });
      }
      lastPoint = to;
    },
    release: () => dispatchTouch('touchEnd'),
    tap: ({ x, y }: Point) => page.touchscreen.tap(x, y),
  };
}

/** Uses touch input if `isMobile` is true, and mouse input otherwise. */
export async function createPointer(page: Page, isMobile: boolean) {
  const input = isMobile ? await createTouchInput(page) : createMouseInput(page);
  async function startDrag(point: Point) {
    await input.pressAt(point);
    await expect(getDragPreview(page)).toBeVisible();
  }
  async function drag(from: Point, to: Point) {
    await startDrag(from);
    await input.moveTo(to);
    await input.release();
  }
  return { ...input, startDrag, drag };
}

/** Delays requests to `/visits/moves` until the returned function is called. */
export async function pauseMoveRequests(page: Page) {
  let resumeRequests: () => void = () => undefined;
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route('**/visits/moves', (route) => resumed.then(() => route.continue()));
  return resumeRequests;
}
