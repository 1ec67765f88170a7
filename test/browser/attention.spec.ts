import { at, TODAY } from '../support/company';
import { expect, test } from './fixtures';

const press = (scope, name) => scope.getByRole('button', { name }).click();
const list = (page) => page.getByRole('dialog', { name: 'Needs attention' });
const expectAllClear = (page) => expect(page.getByText('Nothing needs attention')).toBeVisible();

test('visits caught by time off are moved from the list', async ({ page, team, open }) => {
  await team.book('09:00');
  await team.book('11:00');
  await open(team.admin, '/schedule');
  await team.api.createTimeOff({ memberId: team.ana.id, startAt: at('00:00'), endAt: at('24:00') });

  await press(page, '2 need attention');
  await expect(list(page).getByText('Ana has time off')).toBeVisible();
  for (const name of ['Move all', 'Find places', 'Move 2 visits']) await press(page, name);
  await expectAllClear(page);
});

test('a repeat with no place is booked in one tap, or at a time found for it', async ({ page, team, open }) => {
  const repeat = { customerId: team.customer.id, technicianId: team.ana.id, durationMin: 60, serviceType: 'Ants', startDate: TODAY, startTime: '09:00', rule: 'FREQ=WEEKLY;COUNT=2' };
  await team.api.createSeries(repeat);
  const { id } = await team.api.createSeries(repeat);
  await open(team.admin, '/attention');

  const cards = list(page).getByRole('group', { name: 'Harbor Bakery' });
  await press(cards.first(), /^10:00.* with Ana/);
  await expect(cards).toHaveCount(1);
  await press(cards, 'Find a time');
  await page.getByRole('dialog', { name: 'Find a time' }).getByRole('button', { name: /Ben/ }).first().click();
  await expectAllClear(page);
  expect(await team.api.getSeries({ id })).toMatchObject({ futureVisitCount: 2, unplacedCount: 0 });
});

test('a missed visit is dismissed, brought back, and rebooked', async ({ page, team, open }) => {
  const { id, version } = await team.book('07:00');
  await team.ana.api.missVisit({ id, version, reason: 'Dog in the yard' });
  await open(team.admin, '/attention');

  await press(page, 'Dismiss');
  await expectAllClear(page);
  await press(page, 'Undo');
  await expect(list(page).getByText('Dog in the yard')).toBeVisible();

  await press(page, 'Rebook');
  await page.getByRole('textbox', { name: 'Start' }).fill('2pm');
  await press(page, /^Book/);
  await expectAllClear(page);
});

test('a handed record is read whole and applied to its visit', async ({ page, team, open }) => {
  const { id, version } = await team.book('07:00');
  await team.api.cancelVisit({ id, version });
  const techniqueIds = [(await team.api.listTechniques({})).items[0].id];
  await team.ana.api.handOverRecord({ id, pests: [{ freeText: 'Pharaoh ant' }], techniqueIds, priceCents: 15000, technicianNotes: 'Behind the oven' });
  await open(team.admin, '/attention');

  await press(page, 'Read the record');
  await expect(page.getByRole('dialog', { name: 'Record for Harbor Bakery' })).toContainText(/cancelled.*Pharaoh ant.*\$150\.00.*Behind the oven/s);
  await press(page, 'Apply to visit');
  await expectAllClear(page);
  expect(await team.api.getVisit({ id })).toMatchObject({ status: 'completed', priceCents: 15000 });
});
