import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { startAndCompleteVisit } from '../support/service-record';
import { fillFields, findByRole, pressElement, setUpPhone } from './support/app';
import { openLink } from './support/system';

const phone = setUpPhone();

async function openAsAdmin(path) {
  await phone.launchApp(phone.team.admin);
  await openLink(path);
}

test('the customer search filters the list', async () => {
  await phone.team.addCustomer('Maria Test');
  await openAsAdmin('customers');
  await findByRole('button', /Harbor Bakery/);
  await fillFields({ 'Search name, phone or address': 'maria' });
  await waitFor(() => expect(screen.queryByText('Harbor Bakery')).toBeNull());
  expect(screen.getByText('Maria Test')).toBeOnTheScreen();
});

test('saving a new customer opens their details', async () => {
  await openAsAdmin('customers');
  await pressElement('Add customer');
  await fillFields({ Name: 'Maria Test', Phone: '555 010 9999' });
  await pressElement('Save');
  expect(await findByRole('heading', 'Maria Test')).toBeOnTheScreen();
});

test('the report shows the revenue of completed visits', async () => {
  const { api, book } = phone.team;
  await startAndCompleteVisit(api, await book('06:00'), { priceCents: 10_000 });
  await startAndCompleteVisit(api, await book('07:00'), { priceCents: 20_000 });
  await openAsAdmin('reports');
  expect(await screen.findByText('$300.00')).toBeOnTheScreen();
});

test('a deletion request is confirmed in a sheet and shown in Settings', async () => {
  await openAsAdmin('settings');
  await pressElement(/Request data deletion/);
  await pressElement('Request deletion');
  expect(await screen.findByText(/will be deleted on .*15/)).toBeOnTheScreen();
});

test('a switch passes its label to the native view', async () => {
  await openAsAdmin('settings');
  expect(await screen.findByLabelText('Visit reminders')).toHaveProp(
    'accessibilityLabel',
    'Visit reminders',
  );
});

test.each([
  ['catalogs', 'Cockroach'],
  ['team', 'Ben Okafor'],
  ['team/:memberId', 'Working hours'],
  ['team/:memberId/hours', 'Monday'],
  ['time-off', 'Save'],
  ['find-time', 'Find a time'],
  ['move-visits', 'Move visits'],
  ['attention', 'Needs attention'],
  ['plan', 'Plan'],
  ['more', 'Catalogs'],
])('the link nightjar://%s renders its screen', async (path, expectedText) => {
  await openAsAdmin(path.replace(':memberId', phone.team.ana.id));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
