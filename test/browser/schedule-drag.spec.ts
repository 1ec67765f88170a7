import { at } from '../support/company';
import { expect, test } from './fixtures';
import {
  createPointer,
  getBlock,
  getBoard,
  getColumn,
  getDragPreview,
  getPointAtTime,
  getPointInElement,
  pauseMoveRequests,
} from './support/board';

const WEDNESDAY = '2027-06-16';

test('a drag moves a visit to another time and technician, and Undo reverts it', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id } = await team.book('09:00');
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, isMobile);

  await pointer.drag(
    await getPointAtTime(page, 'Ana', '09:20'),
    await getPointAtTime(page, 'Ben', '11:33'),
  );
  await expect(getBlock(page, 'Ben', '11:15 am–12:15 pm')).toBeVisible();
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

  await pointer.tap(await getPointInElement(getBlock(page, 'Ana', '9:00–10:00 am')));
  const sheet = page.getByRole('dialog', { name: 'Harbor Bakery' });
  await expect(sheet.getByText('Moved by Olive Owner')).toHaveCount(2);
  await expect(sheet.getByText('Technician from Ana Ruiz to Ben Okafor')).toBeVisible();
});

test('the lower edge resizes, and a drag over empty time books that duration', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id } = await team.book('09:00');
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, isMobile);

  await pointer.drag(
    await getPointAtTime(page, 'Ana', '09:57'),
    await getPointAtTime(page, 'Ben', '10:40'),
  );
  await expect(page.getByText('Harbor Bakery is now 9:00–10:45 am')).toBeVisible();
  expect(await team.api.getVisit({ id })).toMatchObject({
    technicianId: team.ana.id,
    startAt: at('09:00'),
    durationMin: 105,
  });

  await pointer.drag(
    await getPointAtTime(page, 'Ben', '11:05'),
    await getPointAtTime(page, 'Ben', '12:28'),
  );
  await expect(page).toHaveURL(/\/book/);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    technicianId: team.ben.id,
    startAt: at('11:00'),
    durationMin: '90',
  });
});

test('a conflict shows on both blocks with no request, saves nothing, and offers a swap', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const flats = await team.addCustomer('Pine Court Flats');
  const bakery = await team.book('09:00');
  const other = await team.book('11:00', { technicianId: team.ben.id, customerId: flats.id });
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, isMobile);
  const requestUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/visits/') && requestUrls.push(request.url()),
  );

  await pointer.startDrag(await getPointAtTime(page, 'Ana', '09:20'));
  await pointer.moveTo(await getPointAtTime(page, 'Ben', '11:50'));
  await expect(getDragPreview(page)).toContainText('Clashes with Pine Court Flats');
  await expect(page.getByTestId('in-the-way')).toContainText('Clashes with Harbor Bakery');
  await pointer.release();

  const sheet = page.getByRole('dialog', { name: 'Ben is already booked then' });
  await expect(sheet.getByRole('button', { name: '12:00 pm with Ben' })).toBeVisible();
  expect(requestUrls).toEqual([]);
  await sheet.getByRole('button', { name: 'Swap with Pine Court Flats' }).click();
  await expect(page.getByText('swapped places')).toBeVisible();
  await expect(getBlock(page, 'Ben', 'Harbor Bakery, 11:00 am')).toBeVisible();
  await expect(getBlock(page, 'Ana', 'Pine Court Flats, 9:00')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Move undone')).toBeVisible();
  expect(await team.api.getVisit({ id: bakery.id })).toMatchObject({ ...bakery, version: 3 });
  expect(await team.api.getVisit({ id: other.id })).toMatchObject({ ...other, version: 3 });
});

test('a drop on time off is rejected with the nearest free time; a past time only warns', async ({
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
  const pointer = await createPointer(page, isMobile);

  await pointer.startDrag(await getPointAtTime(page, 'Ana', '10:20'));
  await pointer.moveTo(await getPointAtTime(page, 'Ana', '09:20'));
  await expect(getDragPreview(page)).toContainText('This time has already passed');
  await pointer.moveTo(await getPointAtTime(page, 'Ben', '12:20'));
  await expect(getDragPreview(page)).toContainText('Ben has time off then');
  await pointer.release();
  await page.getByRole('button', { name: '1:00 pm with Ben' }).click();
  await expect(getBlock(page, 'Ben', '1:00–2:00 pm')).toBeVisible();
});

test('consecutive drops render optimistically and are saved in order', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id } = await team.book('09:00');
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, isMobile);
  const resumeRequests = await pauseMoveRequests(page);

  await pointer.drag(
    await getPointAtTime(page, 'Ana', '09:20'),
    await getPointAtTime(page, 'Ana', '11:20'),
  );
  await expect(getBlock(page, 'Ana', '11:00 am')).toBeVisible();
  await pointer.drag(
    await getPointAtTime(page, 'Ana', '11:20'),
    await getPointAtTime(page, 'Ben', '10:20'),
  );
  await expect(getBlock(page, 'Ben', '10:00–11:00 am')).toBeVisible();
  expect(await team.api.getVisit({ id })).toMatchObject({ version: 1 });

  resumeRequests();
  await expect
    .poll(() => team.api.getVisit({ id }))
    .toMatchObject({ technicianId: team.ben.id, startAt: at('10:00'), version: 3 });
  await expect(getBlock(page, 'Ben', '10:00–11:00 am')).toBeVisible();
});

test('dragging a helper’s block changes that helper', async ({ page, team, open, isMobile }) => {
  const { id } = await team.book('09:00', {
    technicianId: team.admin.id,
    helperIds: [team.ana.id],
  });
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, isMobile);

  await pointer.drag(
    await getPointAtTime(page, 'Ana', '09:20'),
    await getPointAtTime(page, 'Ben', '09:20'),
  );
  await expect(page.getByText('Ben now helps at Harbor Bakery')).toBeVisible();
  await expect(getBlock(page, 'Ana', 'Harbor Bakery')).toBeHidden();
  expect(await team.api.getVisit({ id })).toMatchObject({
    technicianId: team.admin.id,
    helperIds: [team.ben.id],
    startAt: at('09:00'),
  });
});

test('a visit is dragged to another day on the day strip and in both week views', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  const { id } = await team.book('09:00');
  const pollSavedVisit = () => expect.poll(() => team.api.getVisit({ id }));
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, isMobile);

  await pointer.drag(
    await getPointAtTime(page, 'Ana', '09:20'),
    await getPointInElement(page.getByRole('button', { name: 'Wednesday, June 16' })),
  );
  await expect(page.getByRole('button', { name: 'Wednesday, June 16, 1 visit' })).toBeVisible();
  await pollSavedVisit().toMatchObject({ startAt: at('09:00', WEDNESDAY) });

  await page.getByRole('radio', { name: 'Week' }).click();
  await pointer.drag(
    await getPointInElement(getBlock(page, 'Ana', 'Harbor Bakery')),
    await getPointInElement(getBlock(page, 'Ben', /^Free .* Thu/)),
  );
  await pollSavedVisit().toMatchObject({
    technicianId: team.ben.id,
    startAt: at('09:00', '2027-06-17'),
  });

  await page.goto(`/schedule?view=week&date=${WEDNESDAY}&technicianId=${team.ben.id}`);
  await pointer.drag(
    await getPointAtTime(page, 'Thursday', '09:20'),
    await getPointAtTime(page, 'Wednesday', '10:50'),
  );
  await pollSavedVisit().toMatchObject({
    technicianId: team.ben.id,
    startAt: at('10:30', WEDNESDAY),
  });
});

test('a drag held at the edge scrolls the board', async ({ page, team, open, isMobile }) => {
  const names = Array.from({ length: 12 }, (_, index) => `Tess ${String.fromCharCode(65 + index)}`);
  const lastMember = (await Promise.all(names.map((name) => team.addMember(name)))).at(-1);
  const { id } = await team.book('10:00');
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, isMobile);

  const from = await getPointAtTime(page, 'Ana', '10:20');
  await expect(getColumn(page, 'Tess L')).toHaveCount(0);
  await pointer.startDrag(from);
  const right = await getBoard(page).evaluate((element) => element.getBoundingClientRect().right);
  await pointer.moveTo({ x: right - 4, y: from.y });
  await expect
    .poll(
      () =>
        getBoard(page).evaluate(
          (element) => element.scrollWidth - element.clientWidth - element.scrollLeft,
        ),
      {
        timeout: 60_000,
      },
    )
    .toBeLessThan(1);
  await pointer.release();
  await expect
    .poll(() => team.api.getVisit({ id }))
    .toMatchObject({ technicianId: lastMember?.id, startAt: at('10:00') });
});
