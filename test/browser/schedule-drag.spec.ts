import { at } from '../support/company';
import { expect, test } from './fixtures';
import {
  block,
  board,
  column,
  ghost,
  handOn,
  holdMoves,
  pointAt,
  pointIn,
  scrollOf,
} from './support/board';

const WEDNESDAY = '2027-06-16';

test('a drag moves a visit to another time and technician, and Undo puts it back', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id } = await team.book('09:00');
  await open(team.admin, '/schedule');
  const hand = await handOn(page, isMobile);

  await hand.drag(await pointAt(page, 'Ana', '09:20'), await pointAt(page, 'Ben', '11:33'));
  await expect(block(page, 'Ben', '11:15 am–12:15 pm')).toBeVisible();
  await expect(page.getByText('Harbor Bakery moved to 11:15 am with Ben')).toBeVisible();
  expect(await team.api.getVisit({ id })).toMatchObject({
    technicianId: team.ben.id,
    startAt: at('11:15'),
  });

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Move undone')).toBeVisible();
  expect(await team.api.getVisit({ id })).toMatchObject({
    technicianId: team.ana.id,
    startAt: at('09:00'),
  });

  await hand.tap(await pointIn(block(page, 'Ana', '9:00–10:00 am')));
  const sheet = page.getByRole('dialog', { name: 'Harbor Bakery' });
  await expect(sheet.getByText('Moved by Olive Owner')).toHaveCount(2);
  await expect(sheet.getByText('Technician from Ana Ruiz to Ben Okafor')).toBeVisible();
});

test('the lower edge resizes, and a drag over empty time books that length', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id } = await team.book('09:00');
  await open(team.admin, '/schedule');
  const hand = await handOn(page, isMobile);

  await hand.drag(await pointAt(page, 'Ana', '09:57'), await pointAt(page, 'Ben', '10:40'));
  await expect(page.getByText('Harbor Bakery is now 9:00–10:45 am')).toBeVisible();
  expect(await team.api.getVisit({ id })).toMatchObject({
    technicianId: team.ana.id,
    startAt: at('09:00'),
    durationMin: 105,
  });

  await hand.drag(await pointAt(page, 'Ben', '11:05'), await pointAt(page, 'Ben', '12:28'));
  await expect(page).toHaveURL(/\/book/);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    technicianId: team.ben.id,
    startAt: at('11:00'),
    durationMin: '90',
  });
});

test('a clash shows on both blocks with no request, saves nothing, and offers a swap', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const flats = await team.addCustomer('Pine Court Flats');
  const bakery = await team.book('09:00');
  const other = await team.book('11:00', { technicianId: team.ben.id, customerId: flats.id });
  await open(team.admin, '/schedule');
  const hand = await handOn(page, isMobile);
  const writes: string[] = [];
  page.on('request', (request) => request.url().includes('/visits/') && writes.push(request.url()));

  await hand.grab(await pointAt(page, 'Ana', '09:20'));
  await hand.moveTo(await pointAt(page, 'Ben', '11:50'));
  await expect(ghost(page)).toContainText('Clashes with Pine Court Flats');
  await expect(page.getByTestId('in-the-way')).toContainText('Clashes with Harbor Bakery');
  await hand.release();

  const sheet = page.getByRole('dialog', { name: 'Ben is already booked then' });
  await expect(sheet.getByRole('button', { name: '12:00 pm with Ben' })).toBeVisible();
  expect(writes).toEqual([]);
  await sheet.getByRole('button', { name: 'Swap with Pine Court Flats' }).click();
  await expect(page.getByText('swapped places')).toBeVisible();
  await expect(block(page, 'Ben', 'Harbor Bakery, 11:00 am')).toBeVisible();
  await expect(block(page, 'Ana', 'Pine Court Flats, 9:00')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Move undone')).toBeVisible();
  expect(await team.api.getVisit({ id: bakery.id })).toMatchObject({ ...bakery, version: 3 });
  expect(await team.api.getVisit({ id: other.id })).toMatchObject({ ...other, version: 3 });
});

test('time off refuses a drop and offers the nearest free time; the past only warns', async ({
  page,
  team,
  open,
  isMobile,
  setClock,
}) => {
  await team.book('10:00');
  await team.api.createTimeOff({ memberId: team.ben.id, startAt: at('11:00'), endAt: at('13:00') });
  await setClock(at('09:30'));
  await open(team.admin, '/schedule');
  const hand = await handOn(page, isMobile);

  await hand.grab(await pointAt(page, 'Ana', '10:20'));
  await hand.moveTo(await pointAt(page, 'Ana', '09:20'));
  await expect(ghost(page)).toContainText('This time has already passed');
  await hand.moveTo(await pointAt(page, 'Ben', '12:20'));
  await expect(ghost(page)).toContainText('Ben has time off then');
  await hand.release();
  await page.getByRole('button', { name: '1:00 pm with Ben' }).click();
  await expect(block(page, 'Ben', '1:00–2:00 pm')).toBeVisible();
});

test('drops show before the server answers, and quick ones all land in order', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id } = await team.book('09:00');
  await open(team.admin, '/schedule');
  const hand = await handOn(page, isMobile);
  const release = await holdMoves(page);

  await hand.drag(await pointAt(page, 'Ana', '09:20'), await pointAt(page, 'Ana', '11:20'));
  await expect(block(page, 'Ana', '11:00 am')).toBeVisible();
  await hand.drag(await pointAt(page, 'Ana', '11:20'), await pointAt(page, 'Ben', '10:20'));
  await expect(block(page, 'Ben', '10:00–11:00 am')).toBeVisible();
  expect(await team.api.getVisit({ id })).toMatchObject({ version: 1 });

  release();
  await expect
    .poll(() => team.api.getVisit({ id }))
    .toMatchObject({ technicianId: team.ben.id, startAt: at('10:00'), version: 3 });
  await expect(block(page, 'Ben', '10:00–11:00 am')).toBeVisible();
});

test('dragging a helper’s block changes that helper', async ({ page, team, open, isMobile }) => {
  const { id } = await team.book('09:00', {
    technicianId: team.admin.id,
    helperIds: [team.ana.id],
  });
  await open(team.admin, '/schedule');
  const hand = await handOn(page, isMobile);

  await hand.drag(await pointAt(page, 'Ana', '09:20'), await pointAt(page, 'Ben', '09:20'));
  await expect(page.getByText('Ben now helps at Harbor Bakery')).toBeVisible();
  await expect(block(page, 'Ana', 'Harbor Bakery')).toBeHidden();
  expect(await team.api.getVisit({ id })).toMatchObject({
    technicianId: team.admin.id,
    helperIds: [team.ben.id],
    startAt: at('09:00'),
  });
});

test('a visit goes to another day by the strip, and in either week', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id } = await team.book('09:00');
  const saved = () => expect.poll(() => team.api.getVisit({ id }));
  await open(team.admin, '/schedule');
  const hand = await handOn(page, isMobile);

  await hand.drag(
    await pointAt(page, 'Ana', '09:20'),
    await pointIn(page.getByRole('button', { name: 'Wednesday, June 16' })),
  );
  await expect(page.getByRole('button', { name: 'Wednesday, June 16, 1 visit' })).toBeVisible();
  await saved().toMatchObject({ startAt: at('09:00', WEDNESDAY) });

  await page.getByRole('radio', { name: 'Week' }).click();
  await hand.drag(
    await pointIn(block(page, 'Ana', 'Harbor Bakery')),
    await pointIn(block(page, 'Ben', /^Free .* Thu/)),
  );
  await saved().toMatchObject({ technicianId: team.ben.id, startAt: at('09:00', '2027-06-17') });

  await page.goto(`/schedule?view=week&date=${WEDNESDAY}&technicianId=${team.ben.id}`);
  await hand.drag(
    await pointAt(page, 'Thursday', '09:20'),
    await pointAt(page, 'Wednesday', '10:50'),
  );
  await saved().toMatchObject({ technicianId: team.ben.id, startAt: at('10:30', WEDNESDAY) });
});

test('a drag held at the edge scrolls the board', async ({ page, team, open, isMobile }) => {
  const names = Array.from({ length: 12 }, (_, index) => `Tess ${String.fromCharCode(65 + index)}`);
  const last = (await Promise.all(names.map((name) => team.addMember(name)))).at(-1);
  const { id } = await team.book('10:00');
  await open(team.admin, '/schedule');
  const hand = await handOn(page, isMobile);

  const from = await pointAt(page, 'Ana', '10:20');
  await expect(column(page, 'Tess L')).toHaveCount(0);
  await hand.grab(from);
  const right = await board(page).evaluate((element) => element.getBoundingClientRect().right);
  await hand.moveTo({ x: right - 4, y: from.y });
  await expect
    .poll(() => board(page).evaluate((el) => el.scrollWidth - el.clientWidth - el.scrollLeft), {
      timeout: 60_000,
    })
    .toBeLessThan(1);
  await hand.release();
  await expect
    .poll(() => team.api.getVisit({ id }))
    .toMatchObject({ technicianId: last?.id, startAt: at('10:00') });
});

test.describe('with a mouse', () => {
  test.skip(({ isMobile }) => isMobile);

  test('a visit lands under the pointer after scrolling in mid-drag', async ({
    page,
    team,
    open,
  }) => {
    await team.book('10:00');
    await open(team.admin, '/schedule');
    const hand = await handOn(page, false);
    const from = await pointAt(page, 'Ana', '10:20');
    const twoHours = (await pointAt(page, 'Ana', '12:20')).y - from.y;

    await hand.grab(from);
    await page.mouse.wheel(0, twoHours);
    await expect(ghost(page)).toContainText('12:00–1:00 pm');
    await hand.release();
    await expect(page.getByText('moved to 12:00 pm with Ana')).toBeVisible();
  });

  test('the click that follows a slow drop does not open the visit', async ({
    page,
    team,
    open,
  }) => {
    await team.book('09:00');
    await team.book('11:00');
    await open(team.admin, '/schedule');
    await page.evaluate(() =>
      window.addEventListener('mouseup', () => {
        const deadline = Date.now() + 500;
        while (Date.now() < deadline);
      }),
    );
    const mouse = await handOn(page, false);

    await mouse.drag(await pointAt(page, 'Ana', '09:20'), await pointAt(page, 'Ana', '11:20'));
    await expect(page.getByRole('dialog', { name: 'Ana is already booked then' })).toBeVisible();
  });

  test('Escape abandons a drag, and a started visit does not drag', async ({
    page,
    team,
    open,
  }) => {
    const started = await team.ana.api.startVisit({
      id: (await team.book('08:00')).id,
      version: 1,
    });
    const { id } = await team.book('10:00');
    await open(team.admin, '/schedule');
    const hand = await handOn(page, false);

    await hand.grab(await pointAt(page, 'Ana', '10:20'));
    await hand.moveTo(await pointAt(page, 'Ben', '12:20'));
    await page.keyboard.press('Escape');
    await hand.moveTo(await pointAt(page, 'Ben', '13:20'));
    await expect(ghost(page)).toBeHidden();
    await hand.release();

    await hand.down(await pointIn(block(page, 'Ana', 'In progress')));
    await hand.moveTo(await pointAt(page, 'Ben', '12:20'));
    await expect(ghost(page)).toBeHidden();
    await hand.release();

    await block(page, 'Ana', '10:00–11:00 am').click();
    await expect(page.getByText('Booked by Olive Owner')).toBeVisible();
    expect(await team.api.getVisit({ id })).toMatchObject({ version: 1 });
    expect(await team.api.getVisit({ id: started.id })).toMatchObject({ version: started.version });
  });
});

test('a swipe that starts on a block scrolls', async ({ page, team, open, isMobile }) => {
  test.skip(!isMobile);
  const { id } = await team.book('12:00');
  await open(team.admin, '/schedule');
  const finger = await handOn(page, true);
  const from = await pointAt(page, 'Ana', '12:20');
  const before = await scrollOf(page);

  // With the clock stopped, a slow machine cannot turn the swipe into a long press.
  await page.clock.pauseAt(at('08:10'));
  await finger.down(from);
  await finger.moveTo({ x: from.x, y: from.y - 200 });
  await page.clock.runFor(1000);
  await expect(ghost(page)).toBeHidden();
  await finger.release();
  await page.clock.resume();

  await expect.poll(async () => (await scrollOf(page)).y).toBeGreaterThan(before.y + 100);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await team.api.getVisit({ id })).toMatchObject({ version: 1 });
});
