import { expect, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { at } from '../support/company';
import { fillFields, pressElement, setUpPhone } from './support/app';
import { openLink, pickDateTime, pressBack } from './support/system';

const phone = setUpPhone();

async function openVisitForm(startTime) {
  const { admin, ana, customer } = phone.team;
  await phone.launchApp(admin);
  await openLink(`book?customerId=${customer.id}&technicianId=${ana.id}&startAt=${at(startTime)}`);
  await screen.findByLabelText('Duration');
}

async function getSavedStartTimes() {
  const { items } = await phone.team.api.listVisits({});
  return items.map(({ startAt }) => startAt);
}

const expectSavedStartTimes = (expected) =>
  waitFor(async () => expect(await getSavedStartTimes()).toEqual(expected));

test("the system pickers set the start in the company's time zone", async () => {
  await openVisitForm('09:00');
  await pickDateTime(/^Date/, '2027-06-17T12:00:00Z');
  await pickDateTime(/^Start/, '2000-01-01T14:30:00Z');
  await pressElement('Book visit');
  await expectSavedStartTimes([at('14:30', '2027-06-17')]);
});

test('an overlapping booking is rejected with the conflicting visit', async () => {
  await phone.team.book('09:00');
  await openVisitForm('09:30');
  await pressElement('Book visit');
  expect(await screen.findByText(/9:00.*10:00.* overlaps by 30\smin/)).toBeOnTheScreen();
  expect(await getSavedStartTimes()).toEqual([at('09:00')]);
});

test('an alternative offered for a conflict is booked with one press', async () => {
  await phone.team.book('09:00');
  await openVisitForm('09:30');
  await pressElement('Book visit');
  await pressElement(/10:00.* with Ana/);
  await expectSavedStartTimes([at('09:00'), at('10:00')]);
});

test('Return in a text field does not submit the form', async () => {
  await openVisitForm('09:00');
  await userEvent.type(screen.getByLabelText('Price'), '90', { submitEditing: true });
  expect(await getSavedStartTimes()).toEqual([]);
});

test('declining to discard an edited form keeps its values', async () => {
  await openVisitForm('09:00');
  await fillFields({ Notes: 'Side door' });
  await pressBack();
  await pressElement('Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Side door');
});
