import { randomUUID } from 'node:crypto';
import { at } from '../support/company';
import { expect, test } from './fixtures';
import { openTab, signIn, signOut } from './support/actions';
import {
  expectCached,
  loseSignal,
  press,
  service,
  shown,
  storedValues,
  visitCard,
  waitForPrefetch,
} from './support/field';

test('a visit 14 days ahead opens with its customer after a restart with no signal', async ({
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
  await loseSignal(page);

  await setClock(at('08:00', '2027-06-29'));
  await page.reload();
  await service(page, 'Oakfield School');
  await page.reload();
  await visitCard(page, 'Oakfield School').click();
  await press(page, 'Customer');
  await expect(page).toHaveURL(/\/customers\//);
  await expect(shown(page, 'Sign in at reception')).toBeVisible();
});

test('nothing of the last member’s stays on screen or in storage', async ({ page, open, team }) => {
  const secret = await team.addCustomer('Lotus Kitchen');
  await team.book('09:00', { customerId: secret.id, technicianId: team.ben.id });
  await team.book('09:00');
  await open(team.admin);
  await expectCached(page, 'Lotus Kitchen');
  const pending = new Promise((hold) =>
    page.route(
      '**/api/v1/customers',
      async (route) => hold({ route, response: await route.fetch() }),
      { times: 1 },
    ),
  );
  await openTab(page, 'Customers');
  const { route, response } = await pending;
  await signOut(page);
  expect(await storedValues(page)).not.toHaveProperty(['nightjar.cache']);

  await signIn(page, team.ana);
  await expect(visitCard(page, 'Harbor Bakery')).toBeVisible();
  await route.fulfill({ response });
  await openTab(page, 'Customers');
  await waitForPrefetch(page);
  await expect(shown(page, 'Harbor Bakery').first()).toBeVisible();
  await expect(page.getByText('Lotus Kitchen')).toHaveCount(0);
  const stored = JSON.stringify(await storedValues(page));
  for (const trace of ['Lotus Kitchen', secret.id, team.admin.token])
    expect(stored).not.toContain(trace);
});

test('after 5,000 customers are browsed, every stored value is small enough for Android', async ({
  page,
  open,
  team,
}) => {
  await team.book('09:00');
  // A stand-in for a large company's list: 500 long entries answer each search.
  await page.route(/\/api\/v1\/customers\?q=/, async (route) => {
    const q = new URL(route.request().url()).searchParams.get('q');
    const items = Array.from({ length: 500 }, (_, index) => ({
      ...team.customer,
      id: randomUUID(),
      name: `${q} no. ${index}`,
      notes: 'é'.repeat(100),
    }));
    await route.fulfill({ response: await route.fetch(), json: { items } });
  });
  await open(team.admin);
  await expectCached(page, 'Harbor Bakery');
  await openTab(page, 'Customers');
  for (let street = 0; street < 10; street++) {
    await page.getByRole('searchbox').fill(`Street ${street}`);
    await expect(shown(page, `Street ${street} no. 0`).first()).toBeVisible();
  }
  await expectCached(page, 'Street 9 no. 499');

  for (const value of Object.values(await storedValues(page))) {
    expect(Buffer.byteLength(value)).toBeLessThan(1_600_000);
  }
  await loseSignal(page);
  await page.goto('/');
  await expect(visitCard(page, 'Harbor Bakery')).toBeVisible();
});

test('an office member who becomes a technician keeps no cached office data', async ({
  page,
  open,
  team,
}) => {
  const scheduler = await team.addMember('Sam Desk', 'scheduler');
  const visit = await team.book('09:00');
  await open(scheduler, `/visits/${visit.id}`);
  await expectCached(page, 'getCustomer');
  await press(page, 'Back');

  await team.api.updateMember({ id: scheduler.id, role: 'technician' });

  await expect(shown(page, 'No visits today')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await storedValues(page)))
    .not.toContain('Harbor Bakery');
});

test('an offline sign-out in one tab signs out the other tabs', async ({
  page,
  context,
  open,
  team,
}) => {
  await open(team.admin);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(shown(otherTab, 'No visits today')).toBeVisible();
  // The server never hears of the sign-out, so the token stays valid.
  await page.route('**/api/v1/**', (route) => route.abort());

  await signOut(page);

  await expect(otherTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
