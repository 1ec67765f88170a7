import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fillIn, find, press, setUpPhone } from './support/app';

const phone = setUpPhone();

async function tick(field, name) {
  await press(field);
  await press(name, 'checkbox');
  await press('Done');
}

async function startAndFill() {
  await press('Start');
  await tick('Pests', 'Cockroach');
  await tick('Techniques', 'Baiting');
}

const expectOnServer = ({ id }, fields) =>
  waitFor(async () => expect(await phone.team.api.getVisit({ id })).toMatchObject(fields));

async function launchAndLoseSignal() {
  await phone.launch(phone.team.ana);
  await waitFor(async () => expect(await AsyncStorage.getItem('nightjar.cache')).toContain('getCustomer'));
  phone.setSignal(false);
}

test('a record is checked, completed and then locked', async () => {
  await phone.team.api.createProduct({ name: 'Roach gel', unit: 'g' });
  const visit = await phone.team.book('08:00');
  await phone.launch(phone.team.ana);
  await press('Start');
  await press('Complete');
  expect(await screen.findByText('Record at least one pest')).toBeOnTheScreen();
  await expectOnServer(visit, { status: 'in_progress' });

  await tick('Pests', 'Cockroach');
  await tick('Techniques', 'Baiting');
  await press('Add product');
  await press('Roach gel', 'radio');
  await fillIn({ Quantity: '0,5', Price: '150,50' });
  await press('Complete');

  expect(await screen.findByText(/This record is locked/)).toBeOnTheScreen();
  await expectOnServer(visit, { priceCents: 15_050, products: [{ quantity: 0.5, unit: 'g' }] });
});

test('with no signal, a draft and then its record outlive restarts', async () => {
  const visit = await phone.team.book('08:00', { priceCents: 9900 });
  await launchAndLoseSignal();
  await startAndFill();
  screen.unmount();

  await phone.launch();
  await press('Continue');
  await press('Complete');
  await screen.findByText(/Saved on this device/);
  screen.unmount();

  await phone.launch();
  expect(await screen.findByText('Offline · 1 record saved on this device')).toBeOnTheScreen();
  phone.setSignal(true);
  await expectOnServer(visit, { status: 'completed', pests: [{ name: 'Cockroach' }] });
});

test('a record whose visit changed can be edited and sent again', async () => {
  const visit = await phone.team.book('08:00', { priceCents: 9900 });
  await launchAndLoseSignal();
  await startAndFill();
  await press('Complete');
  await phone.team.api.updateVisit({ id: visit.id, version: 1, priceCents: 12_000 });
  phone.setSignal(true);

  expect(await screen.findByText(/^Was: \$99/)).toBeOnTheScreen();
  await press('Edit record');
  await fillIn({ Price: '120' });
  await press('Complete');
  await expectOnServer(visit, { status: 'completed', priceCents: 12_000, pests: [{ name: 'Cockroach' }] });
});

test('a draft stays when a crewmate completes the visit first', async () => {
  const { team } = phone;
  const { id } = await team.book('08:00', { helperIds: [team.ben.id], priceCents: 0 });
  await phone.launch(team.ana);
  await startAndFill();
  const techniqueIds = [(await team.api.listTechniques({})).items[0].id];
  await team.ben.api.completeVisit({ id, version: 2, pests: [{ freeText: 'Moths' }], techniqueIds, priceCents: 0 });
  screen.unmount();

  await phone.launch();
  await press(/Completed/);
  expect(await screen.findByText(/Someone else completed this visit/)).toBeOnTheScreen();
  await press('Complete');
  expect(await find('button', 'Hand to office')).toBeOnTheScreen();
});

test('"Could not service" marks the visit missed, with its reason', async () => {
  const visit = await phone.team.book('08:00');
  await phone.launch(phone.team.ana);
  await press(/Harbor Bakery/);
  await press('Could not service');
  await fillIn({ Reason: 'Gate locked' });
  await press('Mark as missed');
  await expectOnServer(visit, { status: 'missed', missedReason: 'Gate locked' });
});
