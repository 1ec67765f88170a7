import { addDays } from '@nightjar/domain/time/dates';
import { at, TODAY } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';

const THURSDAY = addDays(TODAY, 2);

const button = (page, name) => page.getByRole('button', { name }).last();

/** Presses buttons in turn, so that a task's taps can be counted in its test. */
async function tap(page, ...names) {
  for (const name of names) await button(page, name).click();
}

const places = async ({ api }) =>
  (await api.listVisits({})).items.map(({ technicianId, startAt }) => [technicianId, startAt]);

test('cover for a sick technician in five taps, and undo it', async ({ page, team, open }) => {
  const { ana, ben, admin } = team;
  await team.book('09:00');
  await team.book('13:00');
  await team.book('13:30', { technicianId: ben.id });
  await team.book('08:30', { technicianId: admin.id });
  const before = await places(team);
  await open(admin, '/schedule');

  await tap(page, /^Ana Ruiz,/, 'Add time off', 'Save', 'Find places');
  await expect(page.getByText('All 2 visits keep their times')).toBeVisible();
  await tap(page, 'Move 2 visits');

  const blocksOf = (name) => page.getByRole('group', { name }).getByRole('button', { name: /^Harbor Bakery/ });
  await expect(page.getByText('2 visits moved')).toBeVisible();
  await expect(blocksOf('Ana Ruiz')).toHaveCount(0);
  expect(await places(team)).toEqual([[admin.id, at('08:30')], [ben.id, at('09:00')], [admin.id, at('13:00')], [ben.id, at('13:30')]]);

  await tap(page, 'Undo');
  await expect(button(page, '2 need attention')).toBeVisible();
  expect(await places(team)).toEqual(before);
});

test('move a rained-out day and tell the customers in six taps', async ({ page, team, open, server }) => {
  const email = `${team.id}@example.com`;
  const school = await team.addCustomer('Oakfield School', { email });
  await team.book('09:00');
  await team.book('11:00', { technicianId: team.ben.id, customerId: school.id });
  await open(team.admin, '/schedule');

  await tap(page, 'Schedule options', 'Move the whole day');
  await button(page.getByRole('group', { name: 'To which days' }), /^Thursday/).click();
  await tap(page, 'Find places');
  await page.getByRole('checkbox', { name: 'Email customers their new time' }).click();
  await tap(page, 'Move 2 visits');

  await expect(page.getByText('2 visits moved')).toBeVisible();
  expect(await places(team)).toEqual([[team.ana.id, at('09:00', THURSDAY)], [team.ben.id, at('11:00', THURSDAY)]]);
  await expect.poll(async () => (await server.outbox()).mails.filter(({ to }) => to === email)).toHaveLength(1);
});

test('tick some visits, and adjust one with the conflict check', async ({ page, team, open }) => {
  const school = await team.addCustomer('Oakfield School');
  await team.book('09:00');
  await team.book('11:00', { customerId: school.id });
  await team.book('15:00');
  await open(team.admin, `/move-visits?technicianId=${team.ana.id}`);

  await page.getByRole('checkbox', { name: /3:00/ }).click();
  await tap(page, 'Find places', /Oakfield School/);
  await fillIn(page, { Start: '930' });
  await expect(page.getByRole('alert')).toContainText('Ben is at Harbor Bakery');
  await expect(button(page, 'Use this')).toBeDisabled();
  await tap(page, /^10:00.* with Ben/, 'Move 2 visits');

  await expect(page.getByText('2 visits moved')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await places(team)).toEqual([[team.ben.id, at('09:00')], [team.ben.id, at('10:00')], [team.ana.id, at('15:00')]]);
});

test('a proposal that a colleague has overtaken moves nothing, and is found again', async ({ page, team, open }) => {
  await team.book('09:00');
  await team.book('11:00');
  await open(team.admin, `/move-visits?technicianId=${team.ana.id}`);
  await tap(page, 'Find places');
  await expect(button(page, 'Move 2 visits')).toBeVisible();

  await team.book('11:30', { technicianId: team.ben.id });
  const before = await places(team);
  await tap(page, 'Move 2 visits');
  await expect(page.getByText('Ben is at Harbor Bakery')).toBeVisible();
  expect(await places(team)).toEqual(before);

  await tap(page, 'Find again');
  await expect(button(page, /11:00.* with Olive/)).toBeVisible();
  await tap(page, 'Move 2 visits');
  await expect(page.getByText('2 visits moved')).toBeVisible();
});
