import type { WebSocketRoute } from '@playwright/test';
import { at } from '../support/company';
import { expect, test } from './fixtures';
import {
  createPointer,
  getBlock,
  getBoard,
  getDragPreview,
  getPointAtTime,
  pauseMoveRequests,
} from './support/board';

test('two browsers race for one slot: the first write is saved, and the second gets a conflict', async ({
  page,
  team,
  open,
  newDevice,
  isMobile,
}) => {
  const flats = await team.addCustomer('Pine Court Flats');
  const bakery = await team.book('09:00');
  await team.book('10:00', { customerId: flats.id });
  await open(team.admin, '/schedule');
  const secondPage = await open(
    await team.addMember('Sam Desk', 'scheduler'),
    '/schedule',
    await newDevice(),
  );

  const resumeCallbacks = [];
  for (const [currentPage, time] of [
    [page, '09:20'],
    [secondPage, '10:20'],
  ] as const) {
    resumeCallbacks.push(await pauseMoveRequests(currentPage));
    const pointer = await createPointer(currentPage, isMobile);
    await pointer.drag(
      await getPointAtTime(currentPage, 'Ana', time),
      await getPointAtTime(currentPage, 'Ben', '12:20'),
    );
    await expect(getBlock(currentPage, 'Ben', '12:00–1:00 pm')).toBeVisible();
  }
  resumeCallbacks.pop()?.();
  await expect(secondPage.getByText('Pine Court Flats moved to 12:00 pm with Ben')).toBeVisible();
  resumeCallbacks.pop()?.();

  const sheet = page.getByRole('dialog', { name: 'Ben is already booked then' });
  await expect(sheet.getByText('Pine Court Flats', { exact: true })).toBeVisible();
  await sheet.getByRole('button', { name: 'Cancel' }).click();
  await expect(getBlock(page, 'Ben', 'Pine Court Flats, 12:00')).toBeVisible();
  await expect(getBlock(page, 'Ana', 'Harbor Bakery, 9:00')).toBeVisible();
  expect(await team.api.getVisit({ id: bakery.id })).toMatchObject(bakery);
});

test('a drop is rolled back with a message after a concurrent change', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id, version } = await team.book('09:00');
  await open(team.admin, '/schedule');
  const resumeRequests = await pauseMoveRequests(page);
  const pointer = await createPointer(page, isMobile);

  await pointer.drag(
    await getPointAtTime(page, 'Ana', '09:20'),
    await getPointAtTime(page, 'Ben', '11:20'),
  );
  await expect(getBlock(page, 'Ben', 'Harbor Bakery')).toBeVisible();
  await team.ana.api.startVisit({ id, version });
  resumeRequests();

  await expect(page.getByText('Not moved. Someone else changed this visit.')).toBeVisible();
  await expect(getBlock(page, 'Ana', /9:00–10:00 am.*In progress/)).toBeVisible();
  await expect(getBlock(page, 'Ben', 'Harbor Bakery')).toBeHidden();
});

test('changes appear live, and are refetched after the connection closes or times out', async ({
  page,
  team,
  open,
}) => {
  const sockets: WebSocketRoute[] = [];
  const blockedSockets = new Set<WebSocketRoute>();
  await page.routeWebSocket(/\/live/, (socket) => {
    sockets.push(socket);
    socket
      .connectToServer()
      .onMessage((message) => blockedSockets.has(socket) || socket.send(message));
  });
  const blockOpenSockets = () => sockets.forEach((socket) => blockedSockets.add(socket));
  await open(team.admin, '/schedule');
  await expect(getBoard(page)).toBeVisible();

  const { id, version } = await team.book('09:00');
  await expect(getBlock(page, 'Ana', /9:00.*Scheduled/)).toBeVisible();
  await team.ana.api.startVisit({ id, version });
  await expect(getBlock(page, 'Ana', /9:00.*In progress/)).toBeVisible();

  blockOpenSockets();
  await team.book('10:30');
  await sockets.at(-1)?.close();
  await expect(getBlock(page, 'Ana', '10:30')).toBeVisible();

  blockOpenSockets();
  await team.book('12:00');
  await page.clock.fastForward(60_000);
  await expect(getBlock(page, 'Ana', '12:00')).toBeVisible();
  expect(sockets.map((socket) => new URL(socket.url()).search).join('')).toBe('');
});

test('a technician has only their own column, read-only, until their session ends', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  await team.book('09:00');
  await team.book('11:00', { technicianId: team.ben.id });
  await open(team.ana, '/schedule');
  const pointer = await createPointer(page, isMobile);

  await getBlock(page, 'Ana', '9:00').press('ArrowDown');
  await pointer.tap(await getPointAtTime(page, 'Ana', '12:10'));
  await expect(getDragPreview(page)).toBeHidden();
  await expect(getBoard(page).getByRole('group')).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Add visit' })).toBeHidden();
  await getBlock(page, 'Ana', '9:00').click();
  await expect(page.getByRole('button', { name: 'Open record' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|Move|Cancel visit)$/ })).toHaveCount(0);

  await team.api.updateMember({ id: team.ana.id, active: false });
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('offline, the loaded days can be read but not changed', async ({
  page,
  context,
  team,
  open,
}) => {
  await team.book('09:00', { startAt: at('09:00', '2027-06-16') });
  await open(team.admin, '/schedule');
  const tomorrow = page.getByRole('button', { name: 'Wednesday, June 16, 1 visit' });
  await expect(tomorrow).toBeVisible();

  await context.setOffline(true);
  const notice = page.getByText('booking needs a connection');
  await expect(notice).toBeVisible();
  await tomorrow.click();
  await getBlock(page, 'Ana', '9:00').press('ArrowRight');
  await expect(getDragPreview(page)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Add visit', disabled: false })).toHaveCount(0);

  await context.setOffline(false);
  await expect(notice).toBeHidden();
  await getBlock(page, 'Ana', '9:00').press('ArrowRight');
  await expect(getDragPreview(page)).toBeVisible();
});

test('offline, a partly cached week shows its visits and names the missing day', async ({
  page,
  context,
  team,
  open,
}) => {
  await team.book('09:00');
  await page.route(
    ({ pathname, searchParams }) =>
      pathname.endsWith('/visits') && searchParams.get('from') === at('00:00', '2027-06-13'),
    (route) => route.fulfill({ status: 500 }),
  );
  await open(team.ana, '/schedule');
  await expect(page.getByRole('button', { name: /June \d+.*\d visits?$/ })).toHaveCount(6);

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(getBlock(page, 'Tuesday, June 15', 'Harbor Bakery')).toBeInViewport();
  await expect(page.getByText('Visits on Sun 13 are not saved on this device.')).toBeVisible();
});
