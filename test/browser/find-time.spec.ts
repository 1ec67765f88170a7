import { at } from '../support/company';
import { expect, test } from './fixtures';
import { chooseCustomer, chooseOption, listSavedVisits } from './support/booking';
import { button, dialog, radio } from './support/locators';

const getOpenings = (page) => page.getByRole('group', { name: 'Free times' }).getByRole('button');

test.beforeEach(({ team }) => team.api.updateMember({ id: team.admin.id, takesVisits: false }));

test('book the soonest visit for a caller', async ({ page, open, team }) => {
  await team.book('08:00', { durationMin: 180 });
  await team.book('08:00', { durationMin: 120, technicianId: team.ben.id });
  const { id: customerId } = await team.addCustomer('Maria Test');
  await open(team.admin, '/find-time');
  await chooseCustomer(dialog(page, 'Find a time'), 'Maria');
  await getOpenings(page).first().click();
  await button(page, 'Book visit').click();

  await expect(page.getByText(/Maria Test booked for .*10:00.* with Ben/)).toBeVisible();
  expect(await listSavedVisits(team, { customerId })).toMatchObject([
    { technicianId: team.ben.id, startAt: at('10:00') },
  ]);
});

test('a visit is moved to a Thursday afternoon with one technician', async ({
  page,
  open,
  team,
}) => {
  const { id } = await team.book('09:00');
  const thursday = '2027-06-17';
  await team.book('', {
    technicianId: team.ben.id,
    startAt: at('12:00', thursday),
    durationMin: 120,
  });
  await open(team.admin, `/book?visitId=${id}`);
  await button(dialog(page, 'Edit visit'), 'Find a time').click();
  await chooseOption(page, 'Technician', 'Ben Okafor');
  await radio(page, 'Afternoon').click();
  await button(page, /^Dates and weekdays/).click();
  await button(page, 'Thursday').click();
  await expect(getOpenings(page).first()).toHaveAccessibleName(
    /^Thursday, June 17, 2:00.* Ben Okafor/,
  );
  await getOpenings(page).first().click();
  await button(page, 'Save').click();

  await expect(dialog(page, 'Edit visit')).toBeHidden();
  expect(await team.api.getVisit({ id })).toMatchObject({
    technicianId: team.ben.id,
    startAt: at('14:00', thursday),
  });
});

test('“Least travel” ranks an opening next to a nearby visit first', async ({
  page,
  open,
  team,
}) => {
  const caller = await team.addCustomer('Maria Test', { lat: 40.7, lng: -74 });
  const near = await team.addCustomer('Next Door', { lat: 40.71, lng: -74 });
  const far = await team.addCustomer('Over The Hill', { lat: 40.9, lng: -74 });
  await team.book('09:00', { customerId: far.id });
  await team.book('', {
    customerId: near.id,
    technicianId: team.ben.id,
    startAt: at('09:00', '2027-06-18'),
  });
  await open(team.admin, `/find-time?customerId=${caller.id}`);
  await page.getByRole('radio', { name: 'Least travel' }).click();

  await expect(getOpenings(page).first()).toHaveAccessibleName(
    /^Friday, June 18.* Ben Okafor.* drive/,
  );
  await expect(page.getByText('straight-line estimates')).toBeVisible();
});

test('an empty result offers a search of later dates', async ({ page, open, team }) => {
  await team.api.createTimeOff({
    memberId: null,
    startAt: at('00:00'),
    endAt: at('00:00', '2027-07-01'),
  });
  await open(team.admin, '/find-time');
  await button(page, 'Look further ahead').click();

  await expect(getOpenings(page).first()).toHaveAccessibleName(/^Thursday, July 1,/);
});
