import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { getBlock, getDragPreview } from './support/board';

test.describe('by keyboard', () => {
  test.skip(({ isMobile }) => isMobile);

  test('arrows move and resize a visit, which keeps the focus, and Ctrl+Z undoes it', async ({
    page,
    team,
    open,
  }) => {
    const visit = await team.book('09:00');
    await team.book('08:15', { technicianId: team.ben.id });
    await open(team.admin, '/schedule');
    const liveRegion = page.locator('[aria-live]', { hasText: 'Tue, Jun 15' });

    await getBlock(page, 'Ana', '9:00').press('ArrowRight');
    await expect(liveRegion).toContainText('Clashes with Harbor Bakery');
    for (const key of ['ArrowDown', 'ArrowDown', 'Shift+ArrowDown']) await page.keyboard.press(key);
    await expect(liveRegion).toContainText('9:30–10:45 am · Ben');
    await page.keyboard.press('Enter');
    await expect(getBlock(page, 'Ben', '9:30–10:45 am')).toBeFocused();
    await expect(page.getByText('moved to 9:30 am with Ben')).toBeVisible();

    await page.keyboard.press('Control+z');
    await expect
      .poll(() => team.api.getVisit({ id: visit.id }))
      .toMatchObject({ ...visit, version: 3 });
    await getBlock(page, 'Ana', '9:00').press('Enter');
    await expect(page.getByRole('dialog', { name: 'Harbor Bakery' })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(getBlock(page, 'Ana', '9:00')).toBeFocused();
  });

  test('Page Down moves a visit to the next day, and Escape cancels the move', async ({
    page,
    team,
    open,
  }) => {
    const { id } = await team.book('09:00');
    await open(team.admin, '/schedule');

    await getBlock(page, 'Ana', '9:00').press('PageDown');
    await expect(page).toHaveURL(/date=2027-06-16/);
    await page.keyboard.press('Escape');
    await expect(page).toHaveURL(/date=2027-06-15/);
    await expect(getDragPreview(page)).toBeHidden();
    await expect(getBlock(page, 'Ana', '9:00')).toBeFocused();

    for (const key of ['PageDown', 'PageDown', 'Enter']) await page.keyboard.press(key);
    await expect
      .poll(() => team.api.getVisit({ id }))
      .toMatchObject({ startAt: at('09:00', '2027-06-17'), version: 2 });
  });

  test('single-key shortcuts navigate, except in a text field', async ({ page, team, open }) => {
    await team.book('09:00');
    await open(team.admin, '/schedule');
    await expect(getBlock(page, 'Ana', '9:00')).toBeVisible();

    for (const [key, expectedQuery] of [
      ['j', 'date=2027-06-16&view=day'],
      ['w', 'date=2027-06-16&view=week'],
      ['k', 'date=2027-06-06&view=week'],
      ['t', 'date=2027-06-15&view=week'],
    ] as const) {
      await page.keyboard.press(key);
      await expect(page).toHaveURL(`/schedule?${expectedQuery}`);
    }
    await page.keyboard.press('/');
    const search = page.getByRole('dialog').locator('input');
    await search.pressSequentially('jd');
    await expect(search).toHaveValue('jd');
    await expect(page).toHaveURL('/schedule?date=2027-06-15&view=week');
  });
});

test('the Move sheet moves, resizes and swaps visits', async ({ page, team, open }) => {
  const flats = await team.addCustomer('Pine Court Flats');
  await team.book('09:00');
  await team.book('11:00', { customerId: flats.id });
  await open(team.admin, '/schedule');
  async function moveVisit(fields: Record<string, string>) {
    await getBlock(page, 'Ana', 'Harbor Bakery').click();
    await page.getByRole('button', { name: 'Move', exact: true }).click();
    await fillIn(page, fields);
    await page.getByRole('button', { name: 'Move visit' }).click();
  }

  await moveVisit({ Start: '930', Duration: '45' });
  await expect(getBlock(page, 'Ana', 'Harbor Bakery, 9:30–10:15 am')).toBeVisible();

  await moveVisit({ Start: '11' });
  await page.getByRole('button', { name: 'Swap with Pine Court Flats' }).click();
  await expect(page.getByText('swapped places')).toBeVisible();
  await expect(getBlock(page, 'Ana', 'Harbor Bakery, 11:00–11:45 am')).toBeVisible();
  await expect(getBlock(page, 'Ana', 'Pine Court Flats, 9:30–10:30 am')).toBeVisible();
});
