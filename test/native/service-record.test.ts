import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fillFields, findByRole, pressElement, setUpPhone } from './support/app';

const phone = setUpPhone();

async function selectOption(field, name) {
  await pressElement(field);
  await pressElement(name, 'checkbox');
  await pressElement('Done');
}

async function startAndFillRecord() {
  await pressElement('Start');
  await selectOption('Pests', 'Cockroach');
  await selectOption('Techniques', 'Baiting');
}

const expectSavedVisit = ({ id }, expected) =>
  waitFor(async () => expect(await phone.team.api.getVisit({ id })).toMatchObject(expected));

async function launchAndGoOffline() {
  await phone.launchApp(phone.team.ana);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('nightjar.cache')).toContain('getCustomer'),
  );
  phone.setOnline(false);
}

test('a record without a pest fails validation', async () => {
  const visit = await phone.team.book('08:00');
  await phone.launchApp(phone.team.ana);
  await pressElement('Start');
  await pressElement('Complete');
  expect(await screen.findByText('Record at least one pest')).toBeOnTheScreen();
  await expectSavedVisit(visit, { status: 'in_progress' });
});

test('a completed record is saved and locked', async () => {
  await phone.team.api.createProduct({ name: 'Roach gel', unit: 'g' });
  const visit = await phone.team.book('08:00');
  await phone.launchApp(phone.team.ana);
  await startAndFillRecord();
  await pressElement('Add product');
  await pressElement('Roach gel', 'radio');
  await fillFields({ Quantity: '0,5', Price: '150,50' });
  await pressElement('Complete');

  expect(await screen.findByText(/This record is locked/)).toBeOnTheScreen();
  await expectSavedVisit(visit, { priceCents: 15_050, products: [{ quantity: 0.5, unit: 'g' }] });
});

test('offline, a draft and its queued record persist across restarts', async () => {
  const visit = await phone.team.book('08:00', { priceCents: 9900 });
  await launchAndGoOffline();
  await startAndFillRecord();
  screen.unmount();

  await phone.launchApp();
  await pressElement('Continue');
  await pressElement('Complete');
  await screen.findByText(/Saved on this device/);
  screen.unmount();

  await phone.launchApp();
  expect(await screen.findByText('Offline · 1 record saved on this device')).toBeOnTheScreen();
  phone.setOnline(true);
  await expectSavedVisit(visit, { status: 'completed', pests: [{ name: 'Cockroach' }] });
});

test('a record whose visit changed can be edited and sent again', async () => {
  const visit = await phone.team.book('08:00', { priceCents: 9900 });
  await launchAndGoOffline();
  await startAndFillRecord();
  await pressElement('Complete');
  await phone.team.api.updateVisit({ id: visit.id, version: 1, priceCents: 12_000 });
  phone.setOnline(true);

  expect(await screen.findByText(/^Was: \$99/)).toBeOnTheScreen();
  await pressElement('Edit record');
  await fillFields({ Price: '120' });
  await pressElement('Complete');
  await expectSavedVisit(visit, {
    status: 'completed',
    priceCents: 12_000,
    pests: [{ name: 'Cockroach' }],
  });
});

test('a draft is kept when a helper completes the visit first', async () => {
  const { team } = phone;
  const { id } = await team.book('08:00', { helperIds: [team.ben.id], priceCents: 0 });
  await phone.launchApp(team.ana);
  await startAndFillRecord();
  const techniqueIds = [(await team.api.listTechniques({})).items[0].id];
  await team.ben.api.completeVisit({
    id,
    version: 2,
    pests: [{ freeText: 'Moths' }],
    techniqueIds,
    priceCents: 0,
  });
  screen.unmount();

  await phone.launchApp();
  await pressElement(/Completed/);
  expect(await screen.findByText(/Someone else completed this visit/)).toBeOnTheScreen();
  await pressElement('Complete');
  expect(await findByRole('button', 'Hand to office')).toBeOnTheScreen();
});

test('"Could not service" marks the visit missed, with its reason', async () => {
  const visit = await phone.team.book('08:00');
  await phone.launchApp(phone.team.ana);
  await pressElement(/Harbor Bakery/);
  await pressElement('Could not service');
  await fillFields({ Reason: 'Gate locked' });
  await pressElement('Mark as missed');
  await expectSavedVisit(visit, { status: 'missed', missedReason: 'Gate locked' });
});
