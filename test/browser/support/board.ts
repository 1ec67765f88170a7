import { clockToMinute, MINUTES_PER_DAY } from '@nightjar/domain/time/dates';
import { expect, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

export const board = (page: Page) => page.getByRole('region', { name: 'Schedule board' });

export const column = (page: Page, name: string) => board(page).getByRole('group', { name });

export const columnHeader = (page: Page, name: string) =>
  board(page).getByRole('button', { name: new RegExp(`^${name},`) });

/** A block is named by its customer, time, service, street and status, in that order. */
export const block = (page: Page, columnName: string, name: string | RegExp) =>
  column(page, columnName).getByRole('button', { name });

export const ghost = (page: Page) => page.getByTestId('ghost').first();

async function boxOf(element: Locator) {
  await expect(element).toBeVisible();
  const box = await element.boundingBox();
  if (!box) throw new Error('The element has gone');
  return box;
}

/** `down` is how far down the element, from 0 to 1. */
export async function pointIn(element: Locator, down = 0.5): Promise<Point> {
  const { x, y, width, height } = await boxOf(element);
  return { x: x + width / 2, y: y + height * down };
}

export const pointAt = (page: Page, columnName: string, clock: string) =>
  pointIn(column(page, columnName), clockToMinute(clock) / MINUTES_PER_DAY);

/** The minutes of the day that a block covers on screen. */
export async function rowsOf(page: Page, columnName: string, name: string | RegExp) {
  const shown = await boxOf(block(page, columnName, name));
  const day = await boxOf(column(page, columnName));
  const toMinute = (y: number) =>
    Math.round((((y - day.y) / day.height) * MINUTES_PER_DAY) / 5) * 5;
  return [toMinute(shown.y), toMinute(shown.y + shown.height)];
}

export const scrollOf = (page: Page) =>
  board(page).evaluate(({ scrollLeft, scrollTop }) => ({ x: scrollLeft, y: scrollTop }));

const STEPS = 4;

function mouseOf({ mouse }: Page) {
  return {
    async down({ x, y }: Point) {
      await mouse.move(x, y);
      await mouse.down();
      await mouse.move(x + 8, y);
    },
    moveTo: ({ x, y }: Point) => mouse.move(x, y, { steps: STEPS }),
    release: () => mouse.up(),
    tap: ({ x, y }: Point) => mouse.click(x, y),
  };
}

/** Real touches, which the browser may turn into a scroll as it would a finger's. */
async function fingerOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  let last: Point;
  async function touch(type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  }
  return {
    down: (point: Point) => touch('touchStart', (last = point)),
    async moveTo(to: Point) {
      for (let step = 1; step <= STEPS; step++) {
        const along = (from: number, end: number) => from + ((end - from) * step) / STEPS;
        await touch('touchMove', { x: along(last.x, to.x), y: along(last.y, to.y) });
      }
      last = to;
    },
    release: () => touch('touchEnd'),
    tap: ({ x, y }: Point) => page.touchscreen.tap(x, y),
  };
}

/** A finger on a phone, else a mouse. */
export async function handOn(page: Page, isMobile: boolean) {
  const pointer = isMobile ? await fingerOf(page) : mouseOf(page);
  async function grab(point: Point) {
    await pointer.down(point);
    await expect(ghost(page)).toBeVisible();
  }
  async function drag(from: Point, to: Point) {
    await grab(from);
    await pointer.moveTo(to);
    await pointer.release();
  }
  return { ...pointer, grab, drag };
}

/** Keeps the page's moves from the server until the returned function is called. */
export async function holdMoves(page: Page) {
  let release: () => void = () => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/visits/moves', (route) => released.then(() => route.continue()));
  return release;
}
