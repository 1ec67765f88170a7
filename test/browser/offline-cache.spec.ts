import { randomUUID } from 'node:crypto';
import { at } from '../support/company';
import { expect, test } from './fixtures';
import { openTab, signIn, signOut } from './support/actions';
import {
  blockApi,
  completeVisit,
  expectCachedText,
  getActiveText,
  getVisitCard,
  pressButton,
  readLocalStorage,
  waitForPrefetch,
} from './support/field';

test('a visit 14 days ahead opens with its customer after an offline restart', async ({
  page,
  open,
  team,
  setClock,
  server,
}) => {
  const school = await team.addCustomer('Oakfield School', { notes: 'Sign in at reception' });
  await team.book('09:00', { customerId: school.id, startAt: at('09:00', '2027-06-29') });
  await server.setPlan(team.id, { subStatus: 'active', planTerm: 'annual' });
  await open(team.ana);
  await waitForPrefetch(page);
  await blockApi(page);

  await setClock(at('08:00', '2027-06-29'));
  await page.reload();
  await completeVisit(page, 'Oakfield School');
  await page.reload();
  await getVisitCard(page, 'Oakfield School').click();
  await pressButton(page, 'Customer');
  await expect(page).toHaveURL(/\/customers\//);
  await expect(getActiveText(page, 'Sign in at reception')).toBeVisible();
});

test('no data of the previous member remains on screen or in storage', async ({
  page,
  open,
  team,
}) => {
  const otherCustomer = await team.addCustomer('Lotus Kitchen');
  await team.book('09:00', { customerId: otherCustomer.id, technicianId: team.ben.id });
  await team.book('09:00');
  await open(team.admin);
  await expectCachedText(page, 'Lotus Kitchen');
  const interceptedRequest = new Promise((resolve) =>
    page.route(
      '**/api/v1/customers',
      async (route) => resolve({ route, response: await route.fetch() }),
      { times: 1 },
    ),
  );
  await openTab(page, 'Customers');
  const { route, response } = await interceptedRequest;
  await signOut(page);
  expect(await readLocalStorage(page)).not.toHaveProperty(['nightjar.cache']);

  await signIn(page, team.ana);
  await expect(getVisitCard(page, 'Harbor Bakery')).toBeVisible();
  await route.fulfill({ response });
  await openTab(page, 'Customers');
  await waitForPrefetch(page);
  await expect(getActiveText(page, 'Harbor Bakery').first()).toBeVisible();
  await expect(page.getByText('Lotus Kitchen')).toHaveCount(0);
  const storageJson = JSON.stringify(await readLocalStorage(page));
  for (const privateValue of ['Lotus Kitchen', otherCustomer.id, team.admin.token])
    expect(storageJson).not.toContain(privateValue);
});

test('after 5,000 customers are browsed, every stored value is small enough for Android', async ({
  page,
  open,
  team,
}) => {
  await team.book('09:00');
  // Stubs each search response with 500 customers that have multibyte notes.
  await page.route(/\/api\/v1\/customers\?q=/, async (route) => {
    const query = new URL(route.request().url()).searchParams.get('q');
    const items = Array.from({ length: 500 }, (_, index) => ({
      ...team.customer,
      id: randomUUID(),
      name: `${query} no. ${index}`,
      notes: 'é'.repeat(100),
    }));
    await route.fulfill({ response: await route.fetch(), json: { items } });
  });
  await open(team.admin);
  await expectCachedText(page, 'Harbor Bakery');
  await openTab(page, 'Customers');
  for (let searchIndex = 0; searchIndex < 10; searchIndex++) {
    await page.getByRole('searchbox').fill(`Street ${searchIndex}`);
    await expect(getActiveText(page, `Street ${searchIndex} no. 0`).first()).toBeVisible();
  }
  await expectCachedText(page, 'Street 9 no. 499');

  for (const value of Object.values(await readLocalStorage(page))) {
    expect(Buffer.byteLength(value)).toBeLessThan(1_600_000);
  }
  await blockApi(page);
  await page.goto('/');
  await expect(getVisitCard(page, 'Harbor Bakery')).toBeVisible();
});

test('an office member who becomes a technician keeps no cached office data', async ({
  page,
  open,
  team,
}) => {
  const scheduler = await team.addMember('Sam Desk', 'scheduler');
  const visit = await team.book('09:00');
  await open(scheduler, `/visits/${visit.id}`);
  await expectCachedText(page, 'getCustomer');
  await pressButton(page, 'Back');

  await team.api.updateMember({ id: scheduler.id, role: 'technician' });

  await expect(getActiveText(page, 'No visits today')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await readLocalStorage(page)))
    .not.toContain('Harbor Bakery');
});

test('a sign-out whose request fails still signs out the other tabs', async ({
  page,
  context,
  open,
  team,
}) => {
  await open(team.admin);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(getActiveText(otherTab, 'No visits today')).toBeVisible();
  // The token stays valid on the server, so `otherTab` receives no 401.
  await page.route('**/auth/sign-out', (route) => route.abort());

  await signOut(page);

  await expect(otherTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
