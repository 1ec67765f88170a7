import { at } from '../support/company';
import { expect, test } from './fixtures';
import { download, fillIn, openTab } from './support/actions';

const AFTER_TRIAL = at('09:00', '2027-06-22');
const gate = (page) => page.getByText('Your free trial has ended', { exact: true });

test('check 10: adding a customer after the trial is blocked by the plan gate', async ({
  page,
  server,
  company,
  open,
}) => {
  await open(company.admin, '/customers');
  await page
    .getByRole('button', { name: /^Add .*customer/i })
    .first()
    .click();
  await fillIn(page, { Name: 'Maria Test' });
  await page.waitForLoadState('networkidle');
  await server.setClock(AFTER_TRIAL);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(gate(page)).toBeVisible();
  await expect(page).toHaveURL('/plan');
  expect((await company.admin.api.listCustomers({})).items).toEqual([]);
});

test('an expired company reaches only the plans, Settings and export, until it pays', async ({
  page,
  team,
  open,
  setClock,
}) => {
  await setClock(AFTER_TRIAL);
  await open(team.admin, '/schedule');
  await expect(gate(page)).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);

  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await page.getByRole('button', { name: 'Export data' }).click();
  expect((await download(page, 'Customers')).name).toBe('customers.csv');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: /^Plan/ }).click();

  await page.getByRole('button', { name: 'Choose annual' }).click();
  await expect(page.getByRole('region', { name: 'Schedule board' })).toBeVisible();
  expect((await team.api.getMe({})).company).toMatchObject({
    subStatus: 'active',
    planTerm: 'annual',
  });
});

test('the gate closes by itself, and sends a technician to an admin', async ({
  page,
  team,
  open,
  setClock,
}) => {
  await open(team.ana);
  await expect(page.getByText('No visits today')).toBeVisible();
  await setClock(AFTER_TRIAL);
  await page.clock.fastForward('01:00');

  await expect(page.getByText('Only an admin can choose a plan')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Settings/]);
});

test('a failed checkout says so and changes nothing', async ({ page, company, open }) => {
  await page.route('**/dev/plan', (route) => route.abort());
  await open(company.admin, '/plan');
  await page.getByRole('button', { name: 'Choose monthly' }).click();

  await expect(page.getByRole('alert')).toContainText('Try again');
  await expect(page.getByText('7 days left', { exact: true })).toBeVisible();
});

test('a checkout that ends without a payment shows a message', async ({ page, company, open }) => {
  await page.route('**/dev/plan', (route) => route.fulfill({ json: {} }));
  await open(company.admin, '/plan');
  await page.getByRole('button', { name: 'Choose monthly' }).click();

  await expect(page.getByText('Your payment has not arrived yet')).toBeVisible();
  await expect(page.getByText('7 days left', { exact: true })).toBeVisible();
});

test('an overdue payment is announced while the app stays open to use', async ({
  page,
  server,
  company,
  open,
}) => {
  await server.setPlan(company.id, { subStatus: 'past_due', planTerm: 'monthly' });
  await open(company.admin);
  await openTab(page, 'Reports');
  await page.getByRole('link', { name: 'Payment overdue. Access ends in 7 days' }).click();
  await expect(page.getByText('You keep full access until Jun 22, 2027')).toBeVisible();

  await page.getByRole('button', { name: 'Already paid?' }).click();
  await expect(page.getByText('No payment has been recorded yet')).toBeVisible();
});
