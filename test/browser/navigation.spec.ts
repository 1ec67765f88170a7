import { expect, test } from './fixtures';
import { openTab, signIn } from './support/actions';

const menu = (page) => page.getByRole('navigation').getByRole('link', { name: /^\w+$/ });
const endingIn = (names) => names.split(' ').map((name) => new RegExp(`${name}$`));

test('the menu follows the role as it changes', async ({ page, team, open, isMobile }) => {
  await open(team.ana, '/reports');
  await expect(page).toHaveTitle('Today · Nightjar');

  for (const [role, bar, rail] of [
    ['technician', 'More', 'Settings'],
    ['admin', 'Reports More', 'Reports Catalogs Team Settings'],
    ['scheduler', 'More', 'Team Settings'],
  ]) {
    await team.api.updateMember({ id: team.ana.id, role });
    await expect(menu(page)).toHaveText(
      endingIn(`Today Schedule Customers ${isMobile ? bar : rail}`),
    );
  }
});

test('screens have addresses and titles, and Back, Forward and reload follow them', async ({
  page,
  company,
  open,
}) => {
  async function expectAt(path, title) {
    await expect(page).toHaveURL(path);
    await expect(page).toHaveTitle(`${title} · Nightjar`);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  }

  await open(company.admin);
  await openTab(page, 'Reports');
  await expectAt('/reports', 'Reports');
  await page.goBack();
  await expectAt('/', 'Today');
  await page.goForward();
  await expectAt('/reports', 'Reports');

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Plan/ }).click();
  await expectAt('/plan', 'Plan');
  await page.reload();
  await expectAt('/plan', 'Plan');
  await page.goBack();
  await expectAt('/settings', 'Settings');

  await page.goto('/no-such-screen');
  await expectAt('/', 'Today');
});

test('a deep link to a form persists through sign-in and a reload', async ({ page, team }) => {
  await page.goto(`/book?customerId=${team.customer.id}&date=soon&durationMin=long`);
  await signIn(page, team.admin);
  const customer = page.getByRole('dialog').getByText('Harbor Bakery');
  await expect(customer).toBeVisible();
  await page.reload();
  await expect(customer).toBeVisible();

  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await expect(page).toHaveURL('/');
  await expect(page.getByText('No visits today')).toBeVisible();
});

test('the Tab key stays out of screens that are covered', async ({ page, company, open }) => {
  await open(company.admin, '/settings');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await openTab(page, 'Reports');
  await expect(page.getByText('Nothing to report yet')).toBeVisible();

  for (let press = 0; press < 20; press++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});

test('a slow call shows that it is loading, then offers Retry after one time-out', async ({
  page,
  company,
  open,
}) => {
  let tries = 0;
  await page.route('**/api/v1/reports?*', (route) => void (++tries > 1 && route.continue()));
  await open(company.admin, '/reports');
  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();

  await expect(page.getByText('The server is taking too long')).toBeVisible({ timeout: 60_000 });
  expect(tries).toBe(1);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing to report yet')).toBeVisible();
});
