import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { buildSlotPath, chooseCustomer, chooseOption, listSavedVisits } from './support/booking';
import { button, dialog, textbox } from './support/locators';

test('check 4: a visit that starts as another ends is saved', async ({ page, open, team }) => {
  await team.book('09:00');
  await team.addCustomer('Maria Test');
  await open(team.admin, '/book');
  const form = dialog(page, 'New visit');
  await chooseCustomer(form, 'Maria');
  await chooseOption(page, 'Technician', 'Ana Ruiz');
  await fillIn(page, { Start: '10' });
  await button(form, 'Book visit').click();

  await expect(page.getByText(/Maria Test booked for Tue, Jun 15, 10:00.* with Ana/)).toBeVisible();
  expect(await listSavedVisits(team)).toMatchObject([
    { customerName: 'Harbor Bakery' },
    {
      customerName: 'Maria Test',
      technicianId: team.ana.id,
      startAt: at('10:00'),
      durationMin: 60,
    },
  ]);
});

test('an empty form shows validation errors and saves nothing', async ({ page, open, team }) => {
  await open(team.admin, '/book?date=soon&startAt=never');
  await fillIn(page, { Duration: '5' });
  await button(page, 'Book visit').click();

  await expect(page.getByText('This is required')).toHaveCount(3);
  await expect(page.getByText('A visit lasts 15 to 480 whole minutes')).toBeVisible();
  expect(await listSavedVisits(team)).toEqual([]);
});

test('a new customer is added, booked and emailed from one form', async ({
  page,
  open,
  team,
  server,
}) => {
  const email = `${team.id}@example.com`;
  await open(team.admin, buildSlotPath(team, '11:00'));
  await fillIn(page, { Notes: 'Gate code 4411', Customer: 'Jo Whitfield' });
  await button(page, 'Add a new customer').click();
  await fillIn(page, { Email: email });
  await button(page, 'Add customer').click();
  await button(page, /^Service/).click();
  await page.getByRole('searchbox').fill('Moles');
  await button(page, 'Use “Moles”').click();
  await page.getByRole('checkbox', { name: 'Email a confirmation' }).click();
  await button(page, 'Book visit').click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([
    { customerName: 'Jo Whitfield', serviceType: 'Moles', notes: 'Gate code 4411' },
  ]);
  const listCustomerEmails = async () =>
    (await server.outbox()).mails.filter(({ to }) => to === email);
  await expect.poll(listCustomerEmails).toHaveLength(1);
});

test('the service sets the duration and price, and the site sets the address', async ({
  page,
  open,
  team,
}) => {
  const customerId = team.customer.id;
  await team.api.createServiceType({ name: 'Fumigation', durationMin: 150, priceCents: 42000 });
  await team.api.createSite({ customerId, label: 'Warehouse', addressLine: '3 Dock Rd' });
  await open(team.admin, buildSlotPath(team, '09:00', { customerId }));
  await chooseOption(page, 'Site', 'Warehouse');
  await chooseOption(page, 'Service', 'Fumigation');
  await button(page, 'Book visit').click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([
    { addressLine: '3 Dock Rd', durationMin: 150, priceCents: 42000 },
  ]);
});

test('a deleted site causes a field error', async ({ page, open, team }) => {
  const customerId = team.customer.id;
  const { id: siteId } = await team.api.createSite({
    customerId,
    label: 'Warehouse',
    addressLine: '3 Dock Rd',
  });
  await team.api.deleteSite({ id: siteId });
  await open(team.admin, buildSlotPath(team, '09:00', { customerId, siteId }));
  await button(page, 'Book visit').click();

  await expect(dialog(page, 'New visit').getByRole('alert')).toContainText('Choose one');
});

test('the arrow keys and Enter pick a customer', async ({ page, open, team }) => {
  await team.addCustomer('Harbor Hotel');
  await open(team.admin, buildSlotPath(team, '09:00'));
  await fillIn(page, { Customer: 'harbor' });
  await expect(button(page, /^Harbor Hotel/)).toBeVisible();
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);

  await expect(button(page, 'Change customer')).toBeVisible();
  await expect(dialog(page, 'New visit')).toContainText('Harbor Hotel');
});

test('warnings update as the fields change, and do not block saving', async ({
  page,
  open,
  team,
}) => {
  await team.book('09:00');
  await open(team.admin, buildSlotPath(team, '11:00', { customerId: team.customer.id }));
  await expect(page.getByText(/Already booked that day: 9:00.* with Ana/)).toBeVisible();
  await fillIn(page, { Start: '6am' });
  await expect(page.getByText('This time has already passed')).toBeVisible();
  await expect(page.getByText('Outside Ana’s working hours')).toBeVisible();
  await button(page, 'Book visit').click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([
    { startAt: at('06:00') },
    { startAt: at('09:00') },
  ]);
});

test('a conflict with a helper’s visit offers a time when the helper is free', async ({
  page,
  open,
  team,
}) => {
  await team.book('09:00', { technicianId: team.ben.id });
  const { id: customerId } = await team.addCustomer('Oakfield School');
  await open(team.admin, buildSlotPath(team, '09:30', { customerId }));
  await button(page, 'Helpers').click();
  await expect(page.getByRole('checkbox', { name: /Olive Owner.*Free then/ })).toBeVisible();
  await page.getByRole('checkbox', { name: /Ben Okafor.*At Harbor Bakery/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Book visit').click();
  await button(dialog(page, 'Ben is already booked then'), /10:00.* with Ana/).click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await listSavedVisits(team, { customerId })).toMatchObject([
    { technicianId: team.ana.id, helperIds: [team.ben.id], startAt: at('10:00') },
  ]);
});

test('a follow-up is prefilled from its source visit, two weeks later', async ({
  page,
  open,
  team,
}) => {
  const sourceVisit = await team.book('09:00');
  await open(team.admin, `/book?sourceId=${sourceVisit.id}&as=followUp`);
  await button(page, 'Book visit').click();

  await expect(dialog(page, 'Follow-up visit')).toBeHidden();
  expect((await listSavedVisits(team))[1]).toMatchObject({
    customerId: sourceVisit.customerId,
    technicianId: team.ana.id,
    startAt: at('09:00', '2027-06-29'),
    serviceType: 'Follow-up',
    durationMin: 30,
  });
});

test('rebooking a missed visit creates a linked visit', async ({ page, open, team }) => {
  const { id, version } = await team.book('08:00', { notes: 'Ring twice' });
  await team.ana.api.missVisit({ id, version, reason: 'Nobody home' });
  await open(team.admin, `/book?sourceId=${id}&as=rebook`);
  await button(page, /^Free at 9:00/).click();
  await button(page, 'Book visit').click();

  await expect(dialog(page, 'Rebook visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([
    { id, status: 'missed' },
    { rebookedFromId: id, startAt: at('09:00'), notes: 'Ring twice' },
  ]);
});

test('a started visit keeps its start, and can still be shortened', async ({
  page,
  open,
  team,
}) => {
  const { id, version } = await team.book('08:00');
  await team.ana.api.startVisit({ id, version });
  await open(team.admin, `/book?visitId=${id}`);
  await expect(page.getByText('This visit has started')).toBeVisible();
  await expect(textbox(page, 'Start')).toBeHidden();
  await fillIn(page, { Duration: '30' });
  await button(page, 'Save').click();

  await expect(dialog(page, 'Edit visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([{ status: 'in_progress', durationMin: 30 }]);
});

test.describe('on a device in Kathmandu', () => {
  test.use({ timezoneId: 'Asia/Kathmandu' });

  test('typed dates and times are the company’s', async ({ page, open, team }) => {
    await open(team.admin, `/book?customerId=${team.customer.id}&technicianId=${team.ana.id}`);
    await fillIn(page, { Date: 'june 15', Start: '9' });
    await button(page, 'Book visit').click();

    await expect(dialog(page, 'New visit')).toBeHidden();
    expect(await listSavedVisits(team)).toMatchObject([{ startAt: '2027-06-15T13:00:00.000Z' }]);
  });
});
