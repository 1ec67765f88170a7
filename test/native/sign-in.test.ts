import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { PASSWORD } from '../support/company';
import { fillFields, findByRole, pressElement, setUpPhone } from './support/app';

const phone = setUpPhone();

async function signIn(password = PASSWORD) {
  await phone.launchApp();
  await fillFields({ Email: phone.team.ana.member.email, Password: password });
  await pressElement('Sign in');
}

test('a valid password opens Today', async () => {
  await signIn();
  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
});

test('a wrong password shows an error', async () => {
  await signIn('not the password');
  expect(await screen.findByText(/email or password/i)).toBeOnTheScreen();
});

test('the session persists across a restart', async () => {
  await signIn();
  await findByRole('heading', 'Today');
  screen.unmount();
  await phone.launchApp();
  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
});

test('Return in the password field signs in', async () => {
  await phone.launchApp();
  await fillFields({ Email: phone.team.ana.member.email });
  await userEvent.type(screen.getByLabelText('Password'), PASSWORD, { submitEditing: true });
  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
});
