import { at } from '../support/company';
import { expect, test } from './fixtures';
import { download, fillIn } from './support/actions';

const figure = (page, name) => page.getByRole('group', { name, exact: true });

test.beforeEach(async ({ team, open }) => {
  const gel = await team.api.createProduct({ name: 'Roach gel', unit: 'g' });
  const [technique] = (await team.api.listTechniques({})).items;
  for (const [date, priceCents, paymentStatus] of [
    ['2027-06-08', 90_000, 'paid'],
    ['2027-06-09', 10_000, 'paid'],
    ['2027-06-14', 20_000, 'unpaid'],
    ['2027-06-15', 5000, 'waived'],
  ]) {
    const booked = await team.book('06:00', { startAt: at('06:00', date) });
    const { id, version } = await team.api.startVisit({ id: booked.id, version: booked.version });
    await team.api.completeVisit({
      id,
      version,
      priceCents,
      paymentStatus,
      pests: [{ freeText: 'Silverfish' }],
      products: [{ productId: gel.id, quantity: 20, unit: 'g' }],
      techniqueIds: [technique.id],
    });
  }
  await open(team.admin, '/reports');
});

test('check 9: the 7-day report counts a waived visit but not its price', async ({ page }) => {
  await expect(figure(page, 'Revenue')).toContainText('$300.00');
  await expect(figure(page, 'Average ticket')).toContainText('$150.00');
  await expect(figure(page, 'Completed visits')).toHaveText(/\D3$/);

  await expect(page.getByRole('img', { name: /^Wed: \$100\.00;.*Mon: \$200\.00/ })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /Ana Ruiz.*100%/,
    /Silverfish.*3 visits/,
    /Roach gel.*60\sg/,
  ]);
});

test('a report covers a preset or a custom range, and names a range that is wrong', async ({
  page,
}) => {
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(figure(page, 'Revenue')).toContainText('$1,200.00');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await fillIn(page, { From: 'june 8', To: '6/9' });
  await page.keyboard.press('Tab');
  await expect(figure(page, 'Revenue')).toContainText('$1,000.00');

  await fillIn(page, { To: '6/1' });
  await page.keyboard.press('Tab');
  await expect(page.getByRole('alert')).toContainText('The end must come after the start');
  await expect(figure(page, 'Revenue')).toBeHidden();
});

test('the whole report is shared as an image, scrolled or not', async ({ page }) => {
  const top = (await figure(page, 'Revenue').boundingBox()).y;
  const lastRow = page.getByRole('listitem').last();
  const bottom = (await lastRow.boundingBox()).y;
  await lastRow.scrollIntoViewIfNeeded();

  const { name, content } = await download(page, 'Share as image');
  expect(name).toBe('report-2027-06-09-to-2027-06-15.png');
  expect(content.toString('ascii', 1, 4)).toBe('PNG');
  const height = content.readUInt32BE(20);
  expect(height).toBeGreaterThan(bottom - top);
});
