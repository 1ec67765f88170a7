import { addDays } from '@nightjar/domain/time/dates';
import { at, TODAY } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { button, dialog, group } from './support/locators';

const THURSDAY = addDays(TODAY, 2);

const getPanel = (page) => dialog(page, 'Move visits');

const listSlots = async ({ api }) =>
  (await api.listVisits({})).items.map(({ technicianId, startAt }) => [technicianId, startAt]);

test('a sick technician is covered in four taps', async ({ page, team, open }) => {
  const { ben, admin } = team;
  await team.book('09:00');
  await team.book('13:00');
  await team.book('13:30', { technicianId: ben.id });
  await team.book('08:30', { technicianId: admin.id });
  await open(admin, '/schedule');

  await button(page, /^Ana Ruiz,/).click();
  await button(page, 'Add time off').click();
  await button(page, 'Save').click();
  await expect(getPanel(page)).toContainText('All 2 visits keep their times');
  await button(page, 'Move 2 visits').click();

  await expect(page.getByText('2 visits moved')).toBeVisible();
  expect(await listSlots(team)).toEqual([
    [admin.id, at('08:30')],
    [ben.id, at('09:00')],
    [admin.id, at('13:00')],
    [ben.id, at('13:30')],
  ]);
});

test('a rained-out day is moved and its customers are emailed', async ({
  page,
  team,
  open,
  server,
}) => {
  const email = `${team.id}@example.com`;
  const school = await team.addCustomer('Oakfield School', { email });
  await team.book('09:00');
  await team.book('11:00', { technicianId: team.ben.id, customerId: school.id });
  await open(team.admin, '/schedule');

  await button(page, /^Schedule options/).click();
  await button(page, /^Move the whole day/).click();
  await button(group(page, 'To which days'), /^Thursday/).click();
  await button(page, 'Review 2 moves').click();
  await page.getByRole('checkbox', { name: 'Email customers their new time' }).click();
  await button(page, 'Move 2 visits').click();

  await expect(group(getPanel(page), 'Harbor Bakery')).toContainText('(555) 010-2030');
  expect(await listSlots(team)).toEqual([
    [team.ana.id, at('09:00', THURSDAY)],
    [team.ben.id, at('11:00', THURSDAY)],
  ]);
  await expect
    .poll(async () => (await server.outbox()).mails.filter(({ to }) => to === email))
    .toHaveLength(1);
});

test('Undo on the result step moves the visits back', async ({ page, team, open }) => {
  await team.book('09:00');
  await open(team.admin, '/move-visits');
  await button(page, 'Review 1 move').click();
  await button(page, 'Move 1 visit').click();

  await button(getPanel(page), 'Undo').click();

  await expect(getPanel(page)).toBeHidden();
  expect(await listSlots(team)).toEqual([[team.ana.id, at('09:00')]]);
});

test('only selected visits move, and an adjustment is checked against the other moves', async ({
  page,
  team,
  open,
}) => {
  const school = await team.addCustomer('Oakfield School');
  await team.book('09:00');
  await team.book('11:00', { customerId: school.id });
  await team.book('15:00');
  await team.api.updateMember({ id: team.admin.id, takesVisits: false });
  await open(team.admin, `/move-visits?technicianId=${team.ana.id}`);

  await page.getByRole('checkbox', { name: /3:00/ }).click();
  await button(page, 'Review 2 moves').click();
  await button(getPanel(page), /Oakfield School/).click();
  const sheet = dialog(page, 'Oakfield School');
  await fillIn(page, { Start: '930' });
  await expect(sheet.getByRole('alert')).toContainText('Ben is at Harbor Bakery');
  await expect(button(sheet, 'Use this')).toBeDisabled();
  await button(sheet, /^10:00.* with Ben/).click();
  await button(page, 'Move 2 visits').click();

  await expect(page.getByText('2 visits moved')).toBeVisible();
  expect(await listSlots(team)).toEqual([
    [team.ben.id, at('09:00')],
    [team.ben.id, at('10:00')],
    [team.ana.id, at('15:00')],
  ]);
});

test('an outdated proposal moves nothing and can be requested again', async ({
  page,
  team,
  open,
}) => {
  await team.book('09:00');
  await team.book('11:00');
  await open(team.admin, `/move-visits?technicianId=${team.ana.id}&step=review`);
  await expect(button(page, 'Move 2 visits')).toBeVisible();

  await team.book('11:30', { technicianId: team.ben.id });
  const expectedSlots = await listSlots(team);
  await button(page, 'Move 2 visits').click();
  await expect(page.getByText('Ben is at Harbor Bakery')).toBeVisible();
  expect(await listSlots(team)).toEqual(expectedSlots);

  await button(page, 'Find again').click();
  await expect(button(getPanel(page), /11:00.* with Olive/)).toBeVisible();
  await button(page, 'Move 2 visits').click();
  await expect(page.getByText('2 visits moved')).toBeVisible();
});
