import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { button, dialog, group, heading, shown, textbox } from './support/locators';

test('check 2: a new customer is listed and has no visits yet', async ({
  page,
  company,
  open,
  isMobile,
}) => {
  await open(company.admin, '/customers');
  await button(page, 'Add your first customer').click();
  await fillIn(page, { Name: 'Maria Test', Phone: '555 01' });
  await page.getByRole('combobox', { name: 'Type' }).selectOption('Residential');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a phone number of 7 to 20 digits')).toBeVisible();

  await fillIn(page, { Phone: '555 010 4477' });
  await button(page, 'Save').click();
  await expect(heading(page, 'Maria Test')).toBeVisible();
  await expect(shown(page, 'No visits yet')).toBeVisible();
  if (isMobile) await button(page, 'Back').click();
  await expect(button(page, /^Maria Test/)).toContainText('555 010 4477');
});

test('check 7: a technician lists only the customers of their own visits', async ({
  page,
  team,
  open,
}) => {
  const other = await team.addCustomer('Lotus Kitchen');
  await team.book('09:00');
  await team.book('09:00', { customerId: other.id, technicianId: team.ben.id });

  await open(team.ana, '/customers');
  await expect(button(page, /Harbor Bakery|Lotus Kitchen/)).toHaveText([/Harbor Bakery/]);
  await button(page, /^Harbor Bakery/).click();
  await expect(button(page, 'Call')).toBeVisible();
  await expect(button(page, /^(Add|Edit|Archive|Schedule visit)/)).toHaveCount(0);

  await page.goto(`/customers/${other.id}`);
  await expect(shown(page, 'you do not have access')).toBeVisible();
});

test('the list is searched, and loads more as it scrolls', async ({ page, team, open }) => {
  await Promise.all(Array.from({ length: 60 }, (_, n) => team.addCustomer(`Flat ${100 + n}`)));
  await team.addCustomer('Café Peña');
  await open(team.admin, '/customers');

  await button(page, /^Café Peña/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^Harbor Bakery/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  const search = page.getByRole('searchbox');
  await search.fill('cafe pena');
  await expect(button(page, /^(Café|Flat|Harbor)/)).toHaveText([/Café Peña/]);
  await search.fill('0102030');
  await expect(button(page, /^(Café|Flat|Harbor)/)).toHaveText([/Harbor Bakery/]);
  await search.fill('zebra');
  await expect(shown(page, 'Nothing matches “zebra”')).toBeVisible();
});

test('upcoming visits precede the service records, which are sorted newest first', async ({
  page,
  team,
  open,
}) => {
  const gel = await team.api.createProduct({ name: 'Roach gel', unit: 'g' });
  const technique = await team.api.createTechnique({ name: 'Spot baiting' });
  for (const date of ['2027-06-01', '2027-06-08']) {
    const visit = await team.book('09:00', { startAt: at('09:00', date) });
    const { id, version } = await team.ana.api.startVisit({ id: visit.id, version: visit.version });
    await team.ana.api.completeVisit({
      id,
      version,
      pests: [{ freeText: 'Firebrat' }],
      products: [{ productId: gel.id, quantity: 20, unit: 'g' }],
      techniqueIds: [technique.id],
      priceCents: 15000,
    });
  }
  await team.book('14:00');

  await open(team.admin, `/customers/${team.customer.id}`);
  await expect(button(page, /^Tue, Jun/)).toHaveText([
    /Jun 15, 2:00\spm.*Scheduled/,
    /Jun 8.*Completed.*Ana Ruiz.*Firebrat.*Roach gel 20\sg.*Spot baiting.*\$150\.00 · Unpaid/,
    /Jun 1,/,
  ]);
});

test("an edit outlasts a stray Escape and a failed save, and keeps a colleague's change", async ({
  page,
  team,
  open,
}) => {
  const { id } = team.customer;
  await open(team.admin, `/customers/${id}`);
  await button(page, 'Edit customer').click();
  await fillIn(page, { City: 'Portland', Latitude: '43,661' });
  await team.api.updateCustomer({ id, notes: 'Ring twice' });

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Give both latitude and longitude')).toBeVisible();
  await fillIn(page, { Longitude: '-70.255' });

  await page.route(`**/api/v1/customers/${id}`, (route) => route.abort());
  await button(page, 'Save').click();
  await expect(dialog(page, 'Edit customer')).toContainText('The server cannot be reached');
  await expect(textbox(page, 'City')).toHaveValue('Portland');

  await page.unrouteAll();
  await button(page, 'Save').click();
  await expect(shown(page, '12 Quay St, Portland')).toBeVisible();
  expect(await team.api.getCustomer({ id })).toMatchObject({ lat: 43.661, notes: 'Ring twice' });
});

test('a site is added, edited and removed', async ({ page, team, open }) => {
  await open(team.admin, `/customers/${team.customer.id}`);
  await button(page, 'Add site').click();
  await fillIn(page, { 'Site name': 'Flour store', Address: '3 Mill Way' });
  await button(page, 'Save').click();
  await button(page, 'Edit Flour store').click();
  await fillIn(page, { 'Access notes': 'Gate code 4471' });
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(group(page, 'Flour store')).toContainText(/3 Mill Way.*Gate code 4471/);

  await button(page, 'Remove Flour store').click();
  await button(page, 'Remove').click();
  await expect(group(page, 'Flour store')).toBeHidden();
});

for (const [choice, status] of [
  ['cancel', 'cancelled'],
  ['keep', 'scheduled'],
]) {
  test(`archiving can ${choice} future visits, and is undone by Restore`, async ({
    page,
    team,
    open,
  }) => {
    const { id } = await team.book('14:00');
    await open(team.admin, `/customers/${team.customer.id}`);
    await button(page, 'Archive').click();
    await button(page, `Archive and ${choice} visits`).click();
    await expect(shown(page, 'This customer is archived')).toBeVisible();
    expect(await team.api.getVisit({ id })).toMatchObject({ status });

    await page.goto('/customers');
    await button(page, 'Archived').click();
    await button(page, /^Harbor Bakery/).click();
    await button(page, 'Restore').click();
    await expect(button(page, 'Schedule visit')).toBeVisible();
  });
}

test('a customer without visits is deleted outright', async ({ page, team, open }) => {
  await open(team.admin, '/customers');
  await button(page, /^Harbor Bakery/).click();
  await button(page, 'Delete customer').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No customers yet')).toBeVisible();
  expect((await team.api.listCustomers({ archived: true })).items).toEqual([]);
});

test('a list that fails to load offers Retry', async ({ page, team, open }) => {
  await page.route('**/api/v1/customers', (route) => route.abort());
  await open(team.admin, '/customers');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, /^Harbor Bakery/)).toBeVisible();
});
