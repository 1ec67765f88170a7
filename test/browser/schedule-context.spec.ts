import { expect, test } from './fixtures';
import {
  createPointer,
  getBoundingBox,
  getColumnHeader,
  getDragPreview,
  getPointAtTime,
  getPointInElement,
  getScrollOffset,
} from './support/board';
import { button, dialog } from './support/locators';

test('closing a technician’s menu keeps the scroll offset', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  await open(team.admin, '/schedule');
  const header = getColumnHeader(page, 'Ana Ruiz');
  const headerCenter = await getPointInElement(header);
  const expectedOffset = await getScrollOffset(page);
  expect(expectedOffset.y).toBeGreaterThan(0);

  const pointer = await createPointer(page, isMobile);
  await pointer.tap(headerCenter);
  await button(dialog(page, 'Ana Ruiz'), 'Close').click();

  await expect(header).toBeFocused();
  expect(await getScrollOffset(page)).toEqual(expectedOffset);
});

test('a draft in the last column scrolls out from under the side panel', async ({
  page,
  team,
  open,
  isMobile,
}) => {
  test.skip(isMobile, 'The form covers the whole screen');
  await open(team.admin, '/schedule');
  const pointer = await createPointer(page, isMobile);
  await pointer.tap(await getPointAtTime(page, 'Olive', '10:00'));

  await expect(getDragPreview(page)).toBeVisible();
  await expect(async () => {
    const panelBox = await getBoundingBox(dialog(page, 'New visit'));
    const draftBox = await getBoundingBox(getDragPreview(page));
    expect(draftBox.x + draftBox.width).toBeLessThanOrEqual(panelBox.x);
  }).toPass({ timeout: 15_000 });
});

test('Find a time starts at the date in view', async ({ page, team, open }) => {
  await open(team.admin, '/schedule?date=2027-07-06');
  await expect(getColumnHeader(page, 'Ana Ruiz')).toBeVisible();

  await page.keyboard.press('f');

  await expect(dialog(page, 'Find a time')).toContainText('July 6–19');
});
