import { at } from '../support/company';
import { expect, test } from './fixtures';
import { expectOnServer, press, shown, visitCard } from './support/field';

test('a technician sees their own day in order, helping included, and starts from it', async ({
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
  const first = await team.book('09:00', { serviceType: 'Ants', notes: 'Ring twice' });
  await open(team.ana);

  await expect(visitCard(page, 'Harbor Bakery')).toHaveText([
    /Scheduled.*Ants/,
    /Termites.*Ben Okafor/,
  ]);
  await expect(page.getByRole('button', { name: /^(Map|Call)$/ })).toHaveCount(2);
  await press(page, 'Start');
  await expect(page.getByRole('heading', { name: 'Service record' })).toBeVisible();
  await expect(shown(page, 'Ring twice')).toBeVisible();
  await expectOnServer(team, first, { status: 'in_progress' });

  await press(page, 'Back');
  await expect(visitCard(page, 'Ants')).toContainText('In progress');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
});

test('the office sees everyone, filters by technician, and can add a visit to an empty day', async ({
  page,
  open,
  team,
  newDevice,
}) => {
  await team.book('09:00');
  await open(team.admin);
  await expect(visitCard(page, 'Harbor Bakery')).toContainText('Ana Ruiz');

  await page.getByRole('button', { name: /^Ben Okafor/ }).click();
  await expect(shown(page, 'No visits today')).toBeVisible();
  await press(page, 'Add visit');
  await expect(page).toHaveURL(new RegExp(`/book.*technicianId=${team.ben.id}`));

  const bens = await open(team.ben, '/', await newDevice());
  await expect(shown(bens, 'No visits today')).toBeVisible();
  await expect(bens.getByRole('button', { name: 'Add visit' })).toBeHidden();
});

test('check 11: a visit booked 70 minutes ahead is pushed 10 minutes later, and a tap opens it', async ({
  page,
  open,
  team,
  server,
  setClock,
}) => {
  const registered = page.waitForResponse(
    (answer) => answer.url().endsWith('/devices') && answer.status() === 201,
  );
  await open(team.ana);
  const { token } = await (await registered).json();
  const visit = await team.book('09:10');
  const reminders = async () =>
    (await server.outbox()).pushes.filter(
      (push) => push.token === token && push.data.kind === 'reminder',
    );

  await setClock(at('08:05'));
  expect(await reminders()).toEqual([]);
  await setClock(at('08:10'));
  expect(await reminders()).toMatchObject([{ data: { visitId: visit.id } }]);

  await page.evaluate((visitId) => globalThis.localPush.fire({ visitId, tapped: true }), visit.id);
  await expect(page.getByRole('heading', { name: 'Harbor Bakery' })).toBeVisible();
});

test('denied notifications show a banner', async ({ page, open, team }) => {
  await open(team.ana);
  await expect(shown(page, 'No visits today')).toBeVisible();
  await expect(shown(page, 'Notifications are off')).toBeHidden();

  await page.evaluate(() => globalThis.localPush.setDenied(true));
  await page.reload();
  await expect(shown(page, 'Notifications are off')).toBeVisible();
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
