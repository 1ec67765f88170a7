import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import {
  blockLiveUpdates,
  buildSlotPath,
  chooseCustomer,
  chooseOption,
  listSavedVisits,
} from './support/booking';
import { button, dialog, textbox } from './support/locators';

test('check 3: an overlapping booking is rejected with the conflicting visit', async ({
  page,
  open,
  team,
}) => {
  await team.book('09:00');
  await team.addCustomer('Maria Test');
  await open(team.admin, '/book');
  const form = dialog(page, 'New visit');
  await chooseCustomer(form, 'Maria');
  await chooseOption(page, 'Technician', 'Ana Ruiz');
  await fillIn(page, { Start: '930', Duration: '30', Notes: 'Side door' });
  await expect(form.getByRole('alert')).toContainText('Ana is at Harbor Bakery');
  await button(form, 'Book visit').click();

  const conflictSheet = dialog(page, 'Ana is already booked then');
  await expect(conflictSheet).toContainText(/9:00.*10:00.* overlaps by 30\smin/);
  await expect(conflictSheet).toContainText('Harbor Bakery');
  await expect(button(conflictSheet, / with /)).toHaveText([
    /10:00.* with Ana.*right after/,
    /8:30.* with Ana.*right before/,
    /9:30.* with Ben.*same time/,
  ]);
  await button(conflictSheet, 'Cancel').click();
  await button(form, 'Book visit').click();
  await button(conflictSheet, 'Change time').click();
  await expect(textbox(form, 'Start')).toBeFocused();
  await expect(textbox(form, 'Notes')).toHaveValue('Side door');
  expect(await listSavedVisits(team)).toHaveLength(1);
});

test('a conflict is shown while typing, without a server response', async ({
  page,
  open,
  team,
}) => {
  await team.book('14:00');
  await open(team.admin, buildSlotPath(team, '14:30'));
  const conflictAlert = dialog(page, 'New visit').getByRole('alert');
  await expect(conflictAlert).toBeVisible();
  await page.route('**/api/v1/**', () => {});

  await fillIn(page, { Start: '3pm' });
  await expect(conflictAlert).toBeHidden();
  await fillIn(page, { Start: '13.30' });
  await expect(conflictAlert).toContainText('Harbor Bakery');
  await fillIn(page, { Duration: '30' });
  await expect(conflictAlert).toBeHidden();
});

test('the server rejects a conflict with a visit that is not in the client cache', async ({
  page,
  open,
  team,
}) => {
  const { id: customerId } = await team.addCustomer('Maria Test');
  await blockLiveUpdates(page);
  await open(team.admin, `/book?customerId=${customerId}&technicianId=${team.ana.id}`);
  await expect(button(page, /^Free at/).first()).toBeVisible();
  await fillIn(page, { Start: '9:30', Notes: 'Side door' });
  await team.book('09:00');
  const conflictResponse = page.waitForResponse((response) => response.status() === 409);
  await button(page, 'Book visit').click();
  await conflictResponse;

  const conflictSheet = dialog(page, 'Ana is already booked then');
  await expect(conflictSheet).toContainText('Harbor Bakery');
  await button(conflictSheet, /right after/).click();
  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await listSavedVisits(team, { customerId })).toMatchObject([
    { startAt: at('10:00'), notes: 'Side door' },
  ]);
});

test('a booking during time off is rejected, with another technician or day offered', async ({
  page,
  open,
  team,
}) => {
  const wholeDay = { startAt: at('00:00'), endAt: at('00:00', '2027-06-16') };
  await team.api.createTimeOff({ memberId: team.ana.id, ...wholeDay, reason: 'Training' });
  await open(team.admin, buildSlotPath(team, '10:00', { customerId: team.customer.id }));
  await button(page, 'Book visit').click();

  const conflictSheet = dialog(page, 'Ana has time off then');
  await expect(conflictSheet).toContainText('Training');
  await expect(button(conflictSheet, /10:00.* with Ben/)).toBeVisible();
  await button(conflictSheet, /Wed, Jun 16, 10:00.* with Ana/).click();
  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([{ startAt: at('10:00', '2027-06-16') }]);
});

test('an edited visit conflicts with the next visit but not with itself', async ({
  page,
  open,
  team,
}) => {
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
