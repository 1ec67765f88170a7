import { at } from '../support/company';
import { expect, test } from './fixtures';
import { expectServerVisit, getActiveText, getVisitCard, pressButton } from './support/field';

test('a technician sees today’s visits as lead or helper, in start order', async ({
  page,
  open,
  team,
}) => {
  await team.book('11:00', {
    serviceType: 'Termites',
    technicianId: team.ben.id,
    helperIds: [team.ana.id],
  });
  await team.book('09:00', { serviceType: 'Wasps', technicianId: team.ben.id });
  await team.book('09:00', { serviceType: 'Moths', startAt: at('09:00', '2027-06-16') });
  await team.book('09:00', { serviceType: 'Ants' });
  await open(team.ana);

  await expect(getVisitCard(page, 'Harbor Bakery')).toHaveText([/Ants/, /Termites.*Ben Okafor/]);
  await expect(getVisitCard(page, 'Ants')).toContainText('Scheduled');
  await expect(page.getByRole('button', { name: /^(Map|Call)$/ })).toHaveCount(2);
});

test('a technician starts the current visit from its card', async ({ page, open, team }) => {
  const visit = await team.book('09:00', { serviceType: 'Ants', notes: 'Ring twice' });
  await team.book('11:00');
  await open(team.ana);

  await pressButton(page, 'Start');
  await expect(page.getByRole('heading', { name: 'Service record' })).toBeVisible();
  await expect(getActiveText(page, 'Ring twice')).toBeVisible();
  await expectServerVisit(team, visit, { status: 'in_progress' });

  await pressButton(page, 'Back');
  await expect(getVisitCard(page, 'Ants')).toContainText('In progress');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
});

test('the office adds a visit for the technician selected in the filter', async ({
  page,
  open,
  team,
}) => {
  await team.book('09:00');
  await open(team.admin);
  await expect(getVisitCard(page, 'Harbor Bakery')).toContainText('Ana Ruiz');

  await page.getByRole('button', { name: /^Ben Okafor/ }).click();
  await expect(getActiveText(page, 'No visits today')).toBeVisible();
  await pressButton(page, 'Add visit');
  await expect(page).toHaveURL(new RegExp(`/book.*technicianId=${team.ben.id}`));
});

test('a technician’s empty day has no "Add visit" button', async ({ page, open, team }) => {
  await team.book('09:00');
  await open(team.ben);

  await expect(getActiveText(page, 'No visits today')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add visit' })).toBeHidden();
});

test('check 11: a visit booked 70 minutes ahead is pushed 10 minutes later, and a tap opens it', async ({
  page,
  open,
  team,
  server,
  setClock,
}) => {
  const registrationResponse = page.waitForResponse(
    (response) => response.url().endsWith('/devices') && response.status() === 201,
  );
  await open(team.ana);
  const { token } = await (await registrationResponse).json();
  const visit = await team.book('09:10');
  const getReminders = async () =>
    (await server.outbox()).pushes.filter(
      (push) => push.token === token && push.data.kind === 'reminder',
    );

  await setClock(at('08:05'));
  expect(await getReminders()).toEqual([]);
  await setClock(at('08:10'));
  expect(await getReminders()).toMatchObject([{ data: { visitId: visit.id } }]);

  await page.evaluate((visitId) => globalThis.localPush.fire({ visitId, tapped: true }), visit.id);
  await expect(page.getByRole('heading', { name: 'Harbor Bakery' })).toBeVisible();
});

test('denied notifications show a banner', async ({ page, open, team }) => {
  await open(team.ana);
  await expect(getActiveText(page, 'No visits today')).toBeVisible();
  await expect(getActiveText(page, 'Notifications are off')).toBeHidden();

  await page.evaluate(() => globalThis.localPush.setDenied(true));
  await page.reload();
  await expect(getActiveText(page, 'Notifications are off')).toBeVisible();
});

test('the setup checklist leads a new company from its first customer to the visit form', async ({
  page,
  open,
  company,
}) => {
  await open(company.admin);
  const checklist = page.getByRole('group', { name: 'Get started' });
  await expect(checklist).toContainText('0 of 4 done');

  await company.addCustomer('Maria Test');
  await expect(checklist).toContainText('1 of 4 done');

  await checklist.getByRole('button', { name: 'Book your first visit' }).click();
  await expect(page).toHaveURL(/\/book/);
});
