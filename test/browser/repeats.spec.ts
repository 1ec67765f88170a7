import { at, TODAY } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { buildSlotPath, chooseCustomer, chooseOption, listSavedVisits } from './support/booking';
import { button, dialog, radio } from './support/locators';

const tuesdays = ['06-15', '06-22', '06-29', '07-06', '07-13', '07-20'].map((day) => `2027-${day}`);

const listStartTimes = async (team, filter?) =>
  (await listSavedVisits(team, filter)).map(({ startAt }) => startAt);

async function createTuesdaySeries(team) {
  const { occurrences } = await team.api.createSeries({
    customerId: team.customer.id,
    technicianId: team.ana.id,
    durationMin: 60,
    serviceType: 'Rodent control',
    startDate: TODAY,
    startTime: '09:00',
    rule: 'FREQ=WEEKLY;COUNT=6',
  });
  return occurrences.map(({ visitId }) => visitId);
}

test('sell a quarterly plan', async ({ page, open, team }) => {
  await team.book('', { startAt: at('09:00', '2027-09-15') });
  const { id: customerId } = await team.addCustomer('Maria Test');
  await open(team.admin, buildSlotPath(team, '09:00'));
  const form = dialog(page, 'New visit');
  await chooseCustomer(form, 'Maria');
  await chooseOption(page, 'Repeat', 'Quarterly');
  await expect(form).toContainText('Every 3 months on the 15th');
  await expect(form.getByRole('listitem').nth(1)).toContainText(
    /Sep 15.*Harbor Bakery.*Free: 10:00/,
  );
  await button(form, 'Accept all fixes').click();
  await expect(form).toContainText('All free');
  await button(form, 'Book plan').click();

  await expect(form).toBeHidden();
  expect((await listStartTimes(team, { customerId })).slice(0, 5)).toEqual([
    at('09:00'),
    at('10:00', '2027-09-15'),
    at('09:00', '2027-12-15'),
    at('09:00', '2028-03-15'),
    at('09:00', '2028-06-15'),
  ]);
  await page.goto(`/customers/${customerId}`);
  const plan = page.getByRole('group', { name: 'General pest control' });
  await expect(plan).toContainText(/Every 3 months on the 15th.*Next: Tue, Jun 15/);
});

test('an unresolved conflicting date is listed in Needs attention', async ({
  page,
  open,
  team,
}) => {
  await team.book('', { startAt: at('09:00', '2027-08-10') });
  const { id: customerId } = await team.addCustomer('Maria Test');
  await open(team.admin, buildSlotPath(team, '09:00', { customerId }));
  await chooseOption(page, 'Repeat', 'Weekly');
  await button(page, 'Book plan').click();
  const unresolvedDatesSheet = dialog(page, '1 date is taken');
  await expect(unresolvedDatesSheet).toContainText('Aug 10');
  await button(unresolvedDatesSheet, /^Book only the free dates/).click();

  await expect(page.getByText(/1 date waits in Needs attention/)).toBeVisible();
  expect(await team.api.countAttention({})).toEqual({ count: 1, byKind: { unplaced: 1 } });
});

test('a monthly date that falls on a Sunday is moved to the Monday', async ({
  page,
  open,
  team,
}) => {
  await open(team.admin, buildSlotPath(team, '09:00', { customerId: team.customer.id }));
  await chooseOption(page, 'Repeat', 'Monthly');
  await button(page, 'Book plan').click();
  await button(dialog(page, /dates are outside working hours$/), 'Fix and book').click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect((await listStartTimes(team))[2]).toBe(at('09:00', '2027-08-16'));
});

test('“Same weekday” keeps a monthly plan on working days', async ({ page, open, team }) => {
  await open(team.admin, buildSlotPath(team, '09:00', { customerId: team.customer.id }));
  await chooseOption(page, 'Repeat', 'Monthly');
  await radio(page, 'Same weekday').click();

  await expect(dialog(page, 'New visit')).toContainText(
    /Monthly.*Every month on the third Tuesday.*All free/,
  );
});

test('a custom repeat: last Fridays in summer, four times', async ({ page, open, team }) => {
  await open(team.admin, buildSlotPath(team, '09:00', { customerId: team.customer.id }));
  await chooseOption(page, 'Repeat', 'Custom');
  const editor = dialog(page, 'Custom repeat');
  await editor.getByRole('radio', { name: 'A weekday' }).click();
  await editor.getByRole('combobox', { name: 'Week of the month' }).selectOption({ label: 'Last' });
  await editor.getByRole('combobox', { name: 'Weekday' }).selectOption({ label: 'Friday' });
  await editor.getByRole('switch', { name: 'Only in some months' }).click();
  await button(editor, 'July').click();
  await button(editor, 'August').click();
  await editor.getByRole('radio', { name: 'After' }).click();
  await fillIn(page, { 'Number of visits': '0' });
  await button(editor, 'Done').click();
  await expect(editor.getByRole('alert')).toContainText('End after 1 to');
  await fillIn(page, { 'Number of visits': '4' });
  await expect(editor).toContainText('Every month on the last Friday, in June to August, 4 times');
  await button(editor, 'Done').click();
  await button(page, 'Book plan').click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  const fridays = ['2027-06-25', '2027-07-30', '2027-08-27', '2028-06-30'];
  expect(await listStartTimes(team)).toEqual(fridays.map((day) => at('09:00', day)));
});

test('“this and following” keeps the count and skips a moved visit', async ({
  page,
  open,
  team,
}) => {
  const ids = await createTuesdaySeries(team);
  await open(team.admin, `/book?visitId=${ids[4]}`);
  const form = dialog(page, 'Edit visit');
  await fillIn(page, { Start: '11' });
  await button(form, 'Save').click();
  await expect(form).toBeHidden();

  await page.goto(`/book?visitId=${ids[3]}`);
  await form.getByRole('radio', { name: 'This and following' }).click();
  await fillIn(page, { Start: '14.00' });
  await expect(form).toContainText('1 visit that was moved by hand stays as it is');
  await button(form, 'Save').click();
  await expect(form).toBeHidden();
  const expectedTimes = ['09:00', '09:00', '09:00', '14:00', '11:00', '14:00'];
  expect(await listStartTimes(team)).toEqual(
    expectedTimes.map((time, index) => at(time, tuesdays[index])),
  );
});

test('cancelling a visit of a series prompts for the scope', async ({ page, open, team }) => {
  const ids = await createTuesdaySeries(team);
  await open(team.admin, `/visits/${ids[1]}`);
  await button(page, 'Cancel visit').click();
  await button(page, /^This visit/).click();
  await expect(page.getByText('Visit to Harbor Bakery cancelled')).toBeVisible();

  await page.goto(`/visits/${ids[3]}`);
  await button(page, 'Cancel visit').click();
  await button(page, /^This and following/).click();
  await expect(page.getByText('Plan ended, 3 visits cancelled')).toBeVisible();
  expect(await listSavedVisits(team)).toMatchObject([{ id: ids[0] }, { id: ids[2] }]);
});

test('a plan is ended from its customer', async ({ page, open, team }) => {
  await createTuesdaySeries(team);
  await open(team.admin, `/customers/${team.customer.id}`);
  await expect(page.getByText('Every week on Tuesday, 6 times')).toBeVisible();
  await button(page, 'End plan: Rodent control').click();
  await button(page, 'End plan').click();

  await expect(page.getByText('Repeat plans')).toBeHidden();
  expect(await listSavedVisits(team)).toEqual([]);
});
