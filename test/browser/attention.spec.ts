import { at, TODAY } from '../support/company';
import { expect, test } from './fixtures';
import { button, dialog, group, textbox } from './support/locators';

const getPanel = (page) => dialog(page, 'Needs attention');
const expectEmptyList = (page) => expect(page.getByText('Nothing needs attention')).toBeVisible();

test('visits that overlap time off leave the list when moved and return on Undo', async ({
  page,
  team,
  open,
}) => {
  await team.book('09:00');
  await team.book('11:00');
  await team.api.createTimeOff({ memberId: team.ana.id, startAt: at('00:00'), endAt: at('24:00') });
  await open(team.admin, '/schedule');

  await button(page, '2 need attention').click();
  await button(page, 'Move all').click();
  await button(page, 'Move 2 visits').click();
  await expectEmptyList(page);

  await button(page, 'Undo').click();
  await expect(getPanel(page)).toContainText('Ana has time off');
  await expect(group(getPanel(page), 'Harbor Bakery')).toHaveCount(2);
});

test('an unplaced repeat is booked at the suggested time or at an opening', async ({
  page,
  team,
  open,
}) => {
  const series = {
    customerId: team.customer.id,
    technicianId: team.ana.id,
    durationMin: 60,
    serviceType: 'Ants',
    startDate: TODAY,
    startTime: '09:00',
    rule: 'FREQ=WEEKLY;COUNT=2',
  };
  await team.api.createSeries(series);
  const { id } = await team.api.createSeries(series);
  await open(team.admin, '/attention');

  const cards = group(getPanel(page), 'Harbor Bakery');
  await button(cards.first(), /^10:00.* with Ana/).click();
  await expect(cards).toHaveCount(1);
  await button(cards, 'Find a time').click();
  await button(dialog(page, 'Find a time'), /Ben/).first().click();
  await expectEmptyList(page);
  expect(await team.api.getSeries({ id })).toMatchObject({ futureVisitCount: 2, unplacedCount: 0 });
});

test('a dismissed item returns on Undo', async ({ page, team, open }) => {
  const { id, version } = await team.book('07:00');
  await team.ana.api.missVisit({ id, version, reason: 'Dog in the yard' });
  await open(team.admin, '/attention');

  await button(page, 'Dismiss').click();
  await expectEmptyList(page);
  await button(page, 'Undo').click();
  await expect(getPanel(page)).toContainText('Dog in the yard');
});

test('a missed visit is rebooked', async ({ page, team, open }) => {
  const { id, version } = await team.book('07:00');
  await team.ana.api.missVisit({ id, version, reason: 'Dog in the yard' });
  await open(team.admin, '/attention');

  await button(getPanel(page), 'Rebook').click();
  await textbox(page, 'Start').fill('2pm');
  await button(page, /^Book/).click();
  await expectEmptyList(page);
});

test('a handed-over record is shown in full and applied to its visit', async ({
  page,
  team,
  open,
}) => {
  const { id, version } = await team.book('07:00');
  await team.api.cancelVisit({ id, version });
  const techniqueIds = [(await team.api.listTechniques({})).items[0].id];
  await team.ana.api.handOverRecord({
    id,
    pests: [{ freeText: 'Pharaoh ant' }],
    techniqueIds,
    priceCents: 15000,
    technicianNotes: 'Behind the oven',
  });
  await open(team.admin, '/attention');

  await button(page, 'Read the record').click();
  await expect(dialog(page, 'Record for Harbor Bakery')).toContainText(
    /cancelled.*Pharaoh ant.*\$150\.00.*Behind the oven/s,
  );
  await button(page, 'Apply to visit').click();
  await expectEmptyList(page);
  expect(await team.api.getVisit({ id })).toMatchObject({ status: 'completed', priceCents: 15000 });
});
