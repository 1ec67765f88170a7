import { at } from '../support/company';
import { expect, test } from './fixtures';
import {
  createPointer,
  getBlock,
  getBlockMinuteRange,
  getBoard,
  getColumn,
  getColumnHeader,
  getPointAtTime,
  getScrollOffset,
} from './support/board';

const createMinuteRange = (startHour: number, endHour: number) => [startHour * 60, endHour * 60];
const getSearchParams = (url: string) => Object.fromEntries(new URL(url).searchParams);

test('the day opens at working hours with a column per technician, and an empty slot opens the form', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  await team.book('09:00', { helperIds: [team.ben.id] });
  await team.book('10:00', { durationMin: 15 });
  await open(team.admin, '/schedule');

  await expect(getColumnHeader(page, 'Ana Ruiz')).toContainText('2 visits · 1.25 h');
  const name = 'Harbor Bakery, 9:00–10:00 am, Cockroach, 12 Quay St, Scheduled';
  await expect(getBlock(page, 'Ana', name)).toBeInViewport();
  await expect(getBlock(page, 'Ben', name)).toBeInViewport();
  await expect(getBlock(page, 'Ana', '10:00–10:15')).toContainText('10:00 am Harbor Bakery');
  await expect(page.getByTestId('now-marker')).toBeInViewport();

  await getBoard(page).evaluate((element) => element.scrollBy(0, 200));
  await expect(getColumnHeader(page, 'Ana Ruiz')).toBeInViewport();
  await (await createPointer(page, isMobile)).tap(await getPointAtTime(page, 'Ben', '13:40'));
  await expect(page).toHaveURL(/\/book/);
  expect(getSearchParams(page.url())).toEqual({ technicianId: team.ben.id, startAt: at('13:30') });
});

test('the team’s week offers free gaps, and a technician’s week has a column per day', async ({
  page,
  team,
  open,
}) => {
  await team.book('08:00', { startAt: at('08:00', '2027-06-16'), durationMin: 150 });
  await open(team.admin, '/schedule');
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(page).toHaveURL(/view=week/);
  await expect(getBlock(page, 'Ana', 'Harbor Bakery, Wed, Jun 16')).toBeVisible();

  await getBlock(page, 'Ana', 'Free 10:30 am–5:00 pm').click();
  await expect(page).toHaveURL(/\/book/);
  expect(getSearchParams(page.url())).toEqual({
    technicianId: team.ana.id,
    startAt: at('10:30', '2027-06-16'),
  });
  await page.goBack();

  await getColumnHeader(page, 'Ana Ruiz').click();
  await page.getByRole('button', { name: 'See the week' }).click();
  await expect(getBlock(page, 'Wednesday, June 16', 'Harbor Bakery')).toBeInViewport();
  await expect(page).toHaveURL(/technicianId/);
  await page.reload();
  expect(await getBlockMinuteRange(page, 'Wednesday, June 16', 'Harbor Bakery')).toEqual(
    createMinuteRange(8, 10.5),
  );
});

test('the filter, the zoom and cancelled visits persist across a reload', async ({
  page,
  team,
  open,
}) => {
  const { id, version } = await team.book('09:00', { technicianId: team.ben.id });
  await team.api.cancelVisit({ id, version });
  await open(team.admin, '/schedule');
  const getDayHeight = () => getColumn(page, 'Ben').evaluate(({ clientHeight }) => clientHeight);
  const initialHeight = await getDayHeight();
  await expect(getBlock(page, 'Ben', 'Cancelled')).toBeHidden();

  await page.getByRole('button', { name: 'Schedule options' }).click();
  await page.getByRole('switch', { name: 'Show cancelled visits' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Technicians' }).click();
  await page.getByRole('checkbox', { name: 'Ben Okafor' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getBlock(page, 'Ben', 'Cancelled')).toBeInViewport();

  await page.reload();
  await getBlock(page, 'Ben', 'Cancelled').click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(getBlock(page, 'Ben', 'Scheduled')).toBeVisible();
  await expect(getBoard(page).getByRole('group')).toHaveCount(1);
  expect(await getDayHeight()).toBeGreaterThan(initialHeight);
});

test('a pinch zooms the hours', async ({ page, team, open, isMobile }) => {
  test.skip(!isMobile);
  await open(team.admin, '/schedule');
  const { x, y } = await getPointAtTime(page, 'Ana', '11:00');
  const getDayHeight = () => getColumn(page, 'Ana').evaluate(({ clientHeight }) => clientHeight);
  const initialHeight = await getDayHeight();

  const session = await page.context().newCDPSession(page);
  for (const distance of [40, 60, 80, 100, 130, 160]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x, y: y + offset })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(getDayHeight).toBeGreaterThan(initialHeight);
  await expect(page).toHaveURL(/\/schedule/);
});

test('the scroll position is preserved on a resize across the tab bar’s breakpoint', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  test.skip(isMobile);
  await team.book('13:00');
  await open(team.ana, '/schedule?view=week');
  await expect(getBlock(page, 'Tuesday', 'Harbor Bakery')).toBeInViewport();
  const expectedTop = (await getScrollOffset(page)).y;

  await page.setViewportSize({ width: 820, height: 900 });
  await getBoard(page).evaluate((element) => element.scrollBy(200, 0));
  await expect.poll(async () => (await getBoard(page).boundingBox())?.x).toBe(0);
  await page.setViewportSize({ width: 1440, height: 900 });
  await expect.poll(async () => (await getBoard(page).boundingBox())?.x).toBeGreaterThan(0);
  await expect.poll(async () => (await getScrollOffset(page)).y).toBe(expectedTop);
});

test('a day that fails to load offers Retry', async ({ page, team, open }) => {
  await team.book('09:00', { startAt: at('09:00', '2027-08-03') });
  await page.route('**/api/v1/visits?*', (route) => route.fulfill({ status: 500 }));
  // The live connection would refetch the day without a press on Retry.
  await page.routeWebSocket(/\/live/, () => undefined);
  await open(team.admin, '/schedule?date=2027-08-03');
  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(retry).toBeVisible();

  await page.unroute('**/api/v1/visits?*');
  await retry.click();
  await expect(getBlock(page, 'Ana', '9:00–10:00 am')).toBeInViewport();
});

test('finding a customer navigates to their next visit', async ({ page, team, open }) => {
  await team.book('20:00', { technicianId: team.admin.id, startAt: at('20:00', '2027-08-03') });
  await open(team.admin, '/schedule');

  await page.getByRole('button', { name: 'Schedule options' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'next visit' }).click();
  await page.getByRole('radio', { name: 'Harbor Bakery' }).click();
  await expect(page).toHaveURL(/date=2027-08-03/);
  await expect(getBlock(page, 'Olive', '8:00–9:00 pm')).toBeInViewport({ ratio: 0.9 });
});

test('visits affected by time off or a deactivation are labelled and keep their column', async ({
  page,
  team,
  open,
}) => {
  await team.book('09:00');
  await team.book('09:00', { technicianId: team.ben.id });
  await team.api.createTimeOff({
    memberId: team.ana.id,
    startAt: at('08:00'),
    endAt: at('12:00'),
    reason: 'Dentist',
  });
  await team.api.createTimeOff({
    memberId: null,
    startAt: at('00:00', '2027-06-16'),
    endAt: at('00:00', '2027-06-17'),
  });
  await team.api.updateMember({ id: team.ben.id, active: false });
  await open(team.admin, '/schedule');

  await expect(getBlock(page, 'Ana', 'Harbor Bakery')).toContainText('In time off');
  await expect(getColumn(page, 'Ana')).toContainText('Time off · 8:00 am–12:00 pm · Dentist');
  await expect(getBlock(page, 'Ben', 'Harbor Bakery')).toContainText('Deactivated');

  await page.getByRole('button', { name: 'Wednesday, June 16' }).click();
  await expect(getColumn(page, 'Ana').getByText('Holiday')).toBeInViewport();
  await expect(getColumn(page, 'Ben')).toBeHidden();
});

test.describe('on a device in another zone', () => {
  test.use({ timezoneId: 'Asia/Kathmandu' });

  test('9:00 is on the 9:00 row on both DST transition days', async ({ page, team, open }) => {
    for (const startAt of ['2027-03-14T13:00:00Z', '2027-11-07T14:00:00Z']) {
      await team.book('09:00', { startAt });
      await open(team.admin, `/schedule?date=${startAt.slice(0, 10)}`);
      expect(await getBlockMinuteRange(page, 'Ana', '9:00–10:00 am')).toEqual(
        createMinuteRange(9, 10),
      );
    }
  });

  test('day boundaries and slot times use the company’s time zone', async ({
    page,
    team,
    open,
    isMobile,
  }) => {
    await team.book('21:30', { startAt: '2027-06-16T01:30:00Z' });
    await team.book('23:00');
    await team.book('23:00', { technicianId: team.ben.id, durationMin: 120 });
    await open(team.admin, '/schedule');
    expect(await getBlockMinuteRange(page, 'Ana', '9:30–10:30 pm')).toEqual(
      createMinuteRange(21.5, 22.5),
    );
    expect(await getBlockMinuteRange(page, 'Ben', '11:00 pm–1:00 am')).toEqual(
      createMinuteRange(23, 24),
    );

    await page.getByRole('button', { name: 'Wednesday, June 16' }).click();
    await expect(getBlock(page, 'Ana', 'Harbor Bakery')).toHaveCount(0);
    expect(await getBlockMinuteRange(page, 'Ben', '11:00 pm–1:00 am')).toEqual(
      createMinuteRange(0, 1),
    );

    await (await createPointer(page, isMobile)).tap(await getPointAtTime(page, 'Ana', '09:10'));
    await expect(page).toHaveURL(/\/book/);
    expect(getSearchParams(page.url()).startAt).toBe('2027-06-16T13:00:00.000Z');
  });
});
