import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { choose, chooseCustomer, muteLiveUpdates, savedVisits, slotPath } from './support/booking';
import { button, dialog, textbox } from './support/locators';

test('check 3: a booking over a visit is refused, and shows that visit', async ({
  page,
  open,
  team,
}) => {
  await team.book('09:00');
  await team.addCustomer('Maria Test');
  await open(team.admin, '/book');
  const form = dialog(page, 'New visit');
  await chooseCustomer(form, 'Maria');
  await choose(page, 'Technician', 'Ana Ruiz');
  await fillIn(page, { Start: '930', Duration: '30', Notes: 'Side door' });
  await expect(form.getByRole('alert')).toContainText('Ana is at Harbor Bakery');
  await button(form, 'Book visit').click();

  const refusal = dialog(page, 'Ana is already booked then');
  await expect(refusal).toContainText(/9:00.*10:00.* overlaps by 30\smin/);
  await expect(refusal).toContainText('Harbor Bakery');
  await expect(button(refusal, / with /)).toHaveText([
    /10:00.* with Ana.*right after/,
    /8:30.* with Ana.*right before/,
    /9:30.* with Ben.*same time/,
  ]);
  await button(refusal, 'Cancel').click();
  await button(form, 'Book visit').click();
  await button(refusal, 'Change time').click();
  await expect(textbox(form, 'Start')).toBeFocused();
  await expect(textbox(form, 'Notes')).toHaveValue('Side door');
  expect(await savedVisits(team)).toHaveLength(1);
});

test('a clash shows while typing, without asking the server', async ({ page, open, team }) => {
  await team.book('14:00');
  await open(team.admin, slotPath(team, '14:30'));
  const clash = dialog(page, 'New visit').getByRole('alert');
  await expect(clash).toBeVisible();
  await page.route('**/api/v1/**', () => {});

  await fillIn(page, { Start: '3pm' });
  await expect(clash).toBeHidden();
  await fillIn(page, { Start: '13.30' });
  await expect(clash).toContainText('Harbor Bakery');
  await fillIn(page, { Duration: '30' });
  await expect(clash).toBeHidden();
});

test('the server refuses a clash that the app did not know of', async ({ page, open, team }) => {
  const { id: customerId } = await team.addCustomer('Maria Test');
  await muteLiveUpdates(page);
  await open(team.admin, `/book?customerId=${customerId}&technicianId=${team.ana.id}`);
  await expect(button(page, /^Free at/).first()).toBeVisible();
  await fillIn(page, { Start: '9:30', Notes: 'Side door' });
  await team.book('09:00');
  const answer = page.waitForResponse((response) => response.status() === 409);
  await button(page, 'Book visit').click();
  await answer;

  const refusal = dialog(page, 'Ana is already booked then');
  await expect(refusal).toContainText('Harbor Bakery');
  await button(refusal, /right after/).click();
  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await savedVisits(team, { customerId })).toMatchObject([
    { startAt: at('10:00'), notes: 'Side door' },
  ]);
});

test('time off refuses a booking, and offers a colleague or another day', async ({
  page,
  open,
  team,
}) => {
  const wholeDay = { startAt: at('00:00'), endAt: at('00:00', '2027-06-16') };
  await team.api.createTimeOff({ memberId: team.ana.id, ...wholeDay, reason: 'Training' });
  await open(team.admin, slotPath(team, '10:00', { customerId: team.customer.id }));
  await button(page, 'Book visit').click();

  const refusal = dialog(page, 'Ana has time off then');
  await expect(refusal).toContainText('Training');
  await expect(button(refusal, /10:00.* with Ben/)).toBeVisible();
  await button(refusal, /Wed, Jun 16, 10:00.* with Ana/).click();
  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await savedVisits(team)).toMatchObject([{ startAt: at('10:00', '2027-06-16') }]);
});

test('a visit does not clash with itself, only with the next', async ({ page, open, team }) => {
  const { id } = await team.book('09:00');
  await team.book('10:30', { customerId: (await team.addCustomer('Lotus Kitchen')).id });
  await open(team.admin, `/book?visitId=${id}`);
  const form = dialog(page, 'Edit visit');
  await fillIn(page, { Start: '9:45' });
  await expect(form.getByRole('alert')).toContainText('Lotus Kitchen');
  await fillIn(page, { Start: '9:15' });
  await button(form, 'Save').click();

  await expect(page.getByText(/Harbor Bakery moved to .*9:15/)).toBeVisible();
  expect(await team.api.getVisit({ id })).toMatchObject({ startAt: at('09:15') });
});
