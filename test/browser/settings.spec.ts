import { exportCalls } from '@nightjar/domain/api/owner';
import { unzipSync } from 'fflate';
import { expect, test } from './fixtures';
import { download, fillIn } from './support/actions';

test('check 12: a deletion request shows its date and can be cancelled', async ({
  page,
  company,
  open,
}) => {
  const requestedAt = async () => (await company.admin.api.getMe({})).company.deletionRequestedAt;
  await open(company.admin, '/settings');
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await expect(page.getByRole('button', { name: 'Export data first' })).toBeVisible();
  await page.getByRole('button', { name: 'Request deletion' }).click();

  const pending = page.getByText('All company data will be deleted on Jul 15, 2027');
  await expect(pending).toBeVisible();
  expect(await requestedAt()).not.toBeNull();

  await page.getByRole('button', { name: 'Cancel deletion' }).click();
  await expect(pending).toBeHidden();
  expect(await requestedAt()).toBeNull();
});

test('exports open whole in a spreadsheet, singly or all together', async ({
  page,
  company,
  open,
}) => {
  await company.addCustomer('Café Peña, Inc.');
  await open(company.admin, '/settings');
  await page.getByRole('button', { name: 'Export data' }).click();

  const csv = await download(page, 'Customers');
  expect(csv.content.toString()).toMatch(/^\uFEFF[^\uFEFF]*"Café Peña, Inc\."/);

  const zip = await download(page, 'Export everything');
  expect(zip.name).toBe('nightjar-2027-06-15.zip');
  const files = unzipSync(zip.content);
  expect(Object.keys(files)).toHaveLength(Object.keys(exportCalls).length);
  expect(Buffer.from(files[csv.name])).toEqual(csv.content);
});

test('a preference is saved, and one that fails to save goes back', async ({
  page,
  team,
  open,
}) => {
  await open(team.ana, '/settings');
  await page.getByRole('switch', { name: 'Morning summary' }).click();
  await expect.poll(async () => (await team.ana.api.getMe({})).member.digestEnabled).toBe(false);
  await expect(page.getByRole('button', { name: 'Export data' })).toHaveCount(0);

  await page.route('**/api/v1/me', (route) => route.abort());
  await page.getByRole('switch', { name: 'Visit reminders' }).click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(page.getByRole('switch', { name: 'Visit reminders' })).toBeChecked();
});

test("an admin changes the company's name and currency", async ({ page, company, open }) => {
  await open(company.admin, '/settings');
  await page.getByRole('button', { name: 'Alpha Pests' }).click();
  await fillIn(page, { 'Company name': 'Omega Pests', Currency: 'euros' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Give a three-letter currency code')).toBeVisible();

  await fillIn(page, { Currency: ' eur' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Omega Pests' })).toContainText('EUR');
});
