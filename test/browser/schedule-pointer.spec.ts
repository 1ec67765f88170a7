import { at } from '../support/company';
import { expect, test } from './fixtures';
import {
  createPointer,
  getBlock,
  getDragPreview,
  getPointAtTime,
  getPointInElement,
  getScrollOffset,
} from './support/board';

test.describe('with a mouse', () => {
  test.skip(({ isMobile }) => isMobile);

  test('a visit is dropped under the pointer after scrolling in mid-drag', async ({
    page,
    team,
    open,
  }) => {
    await team.book('10:00');
    await open(team.admin, '/schedule');
    const pointer = await createPointer(page, false);
    const from = await getPointAtTime(page, 'Ana', '10:20');
    const twoHourHeight = (await getPointAtTime(page, 'Ana', '12:20')).y - from.y;

    await pointer.startDrag(from);
    await page.mouse.wheel(0, twoHourHeight);
    await expect(getDragPreview(page)).toContainText('12:00–1:00 pm');
    await pointer.release();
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
    const mouse = await createPointer(page, false);

    await mouse.drag(
      await getPointAtTime(page, 'Ana', '09:20'),
      await getPointAtTime(page, 'Ana', '11:20'),
    );
    await expect(page.getByRole('dialog', { name: 'Ana is already booked then' })).toBeVisible();
  });

  test('Escape cancels a drag, and a started visit does not drag', async ({ page, team, open }) => {
    const started = await team.ana.api.startVisit({
      id: (await team.book('08:00')).id,
      version: 1,
    });
    const { id } = await team.book('10:00');
    await open(team.admin, '/schedule');
    const pointer = await createPointer(page, false);

    await pointer.startDrag(await getPointAtTime(page, 'Ana', '10:20'));
    await pointer.moveTo(await getPointAtTime(page, 'Ben', '12:20'));
    await page.keyboard.press('Escape');
    await pointer.moveTo(await getPointAtTime(page, 'Ben', '13:20'));
    await expect(getDragPreview(page)).toBeHidden();
    await pointer.release();

    await pointer.pressAt(await getPointInElement(getBlock(page, 'Ana', 'In progress')));
    await pointer.moveTo(await getPointAtTime(page, 'Ben', '12:20'));
    await expect(getDragPreview(page)).toBeHidden();
    await pointer.release();

    await getBlock(page, 'Ana', '10:00–11:00 am').click();
    await expect(page.getByText('Booked by Olive Owner')).toBeVisible();
    expect(await team.api.getVisit({ id })).toMatchObject({ version: 1 });
    expect(await team.api.getVisit({ id: started.id })).toMatchObject({ version: started.version });
  });
});

test('a swipe that starts on a block scrolls', async ({ page, team, open, isMobile }) => {
  test.skip(!isMobile);
  const { id } = await team.book('12:00');
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, true);
  const from = await getPointAtTime(page, 'Ana', '12:20');
  const initialOffset = await getScrollOffset(page);

  // With the clock stopped, a slow machine cannot turn the swipe into a long press.
  await page.clock.pauseAt(at('08:10'));
  await pointer.pressAt(from);
  await pointer.moveTo({ x: from.x, y: from.y - 200 });
  await page.clock.runFor(1000);
  await expect(getDragPreview(page)).toBeHidden();
  await pointer.release();
  await page.clock.resume();

  await expect
    .poll(async () => (await getScrollOffset(page)).y)
    .toBeGreaterThan(initialOffset.y + 100);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await team.api.getVisit({ id })).toMatchObject({ version: 1 });
});
