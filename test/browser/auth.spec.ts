import { PASSWORD } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn, openTab, signIn, signOut } from './support/actions';

const freshEmail = () => `${crypto.randomUUID()}@example.com`;
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('check 1: a new company has an empty Today and 7 days left', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create a company' }).click();
  await expect(page.getByRole('button', { name: 'Time zone' })).toContainText('New York');
  await fillIn(page, {
    'Company name': 'Alpha Pests',
    'Your name': 'Olive Owner',
    Email: freshEmail(),
    Password: PASSWORD,
  });
  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(page.getByText('No visits today')).toBeVisible();
  await expect(page).toHaveURL('/');
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Plan/ }).click();
  await expect(page).toHaveTitle('Plan · Nightjar');
  await expect(page.getByText('7 days left', { exact: true })).toBeVisible();
});

test('sign-up names each mistake, keeps what was typed and takes a zone found by city', async ({
  page,
  server,
  company,
}) => {
  await page.goto('/sign-up');
  const submit = page.getByRole('button', { name: 'Start free trial' });
  await fillIn(page, { 'Your name': 'Tex', Email: 'tex', Password: 'short' });
  await submit.click();
  await expect(page.getByRole('alert')).toContainText([
    'This is required',
    'Enter an email address',
    'Use 8 to 200',
  ]);

  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('houston');
  await page.getByRole('radio', { name: 'Central Time' }).click();
  await fillIn(page, {
    'Company name': 'Lone Star',
    Email: company.admin.member.email,
    Password: PASSWORD,
  });
  await submit.click();
  await expect(page.getByRole('alert')).toContainText(/already/);

  const email = freshEmail();
  await fillIn(page, { Email: ` ${email.toUpperCase()} ` });
  await submit.click();
  await expect(heading(page, 'Today')).toBeVisible();
  const session = await server.api().signIn({ email, password: PASSWORD });
  expect(session.company).toMatchObject({ name: 'Lone Star', timeZone: 'America/Chicago' });
});

test('a wrong password is told, and a session outlasts a reload until sign-out', async ({
  page,
  server,
  company,
}) => {
  await page.goto('/sign-in');
  await signIn(page, company.admin, 'not the password');
  await expect(page.getByRole('alert')).toContainText('The email or password is wrong');

  await fillIn(page, { Password: PASSWORD });
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Today')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
  const token = await page.evaluate(() => localStorage.getItem('nightjar.token'));

  await signOut(page);
  await expect(page).toHaveURL('/sign-in');
  await expect
    .poll(() =>
      server
        .api(token)
        .getMe({})
        .catch(({ status }) => status),
    )
    .toBe(401);
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('an invite link fills in the code and the address', async ({ page, company }) => {
  const { code, email } = await company.admin.api.createInvite({
    email: `ana+${freshEmail()}`,
    role: 'technician',
  });
  await page.goto(`/join?${new URLSearchParams({ code, email })}`);
  await fillIn(page, { 'Your name': 'Ana Ruiz', Password: PASSWORD });
  await page.getByRole('button', { name: 'Join team' }).click();

  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page).toHaveURL('/');
  const { items } = await company.admin.api.listMembers({});
  expect(items[0]).toMatchObject({ name: 'Ana Ruiz', email, role: 'technician' });
});

test('a forgotten password is reset with the emailed code', async ({ page, server, company }) => {
  const { email } = company.admin.member;
  await page.goto('/sign-in');
  await fillIn(page, { Email: email });
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();

  await fillIn(page, { 'Code from the email': 'WRONG123', 'New password': 'beetles at dawn' });
  await page.getByRole('button', { name: 'Set new password' }).click();
  await expect(page.getByRole('alert')).toContainText(/code/);

  const mail = (await server.outbox()).mails.findLast(({ to }) => to === email);
  await fillIn(page, { 'Code from the email': /password: (\w+)/.exec(mail.text)[1].toLowerCase() });
  await page.getByRole('button', { name: 'Set new password' }).click();
  await expect(heading(page, 'Today')).toBeVisible();
  await server.api().signIn({ email, password: 'beetles at dawn' });
});

test('a 401 returns to sign-in and leaves nothing of the member behind', async ({
  page,
  team,
  open,
}) => {
  // With a live connection the app would hear of the session's end before any call met it.
  await page.routeWebSocket(/\/live$/, () => {});
  await team.book('09:00');
  await open(team.admin);
  await expect(page.getByText('Harbor Bakery')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await team.api.signOut({});
  await openTab(page, 'Reports');

  await expect(page.getByText('Your session has ended. Sign in again to carry on.')).toBeVisible();
  await expect(page.getByText('Harbor Bakery')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Harbor Bakery|Olive Owner|Alpha Pests|${team.admin.token}`));
});

test('a late 401 for the last member does not sign out the next', async ({ page, team, open }) => {
  const pending = new Promise((hold) => page.route('**/api/v1/reports?*', hold));
  await open(team.admin, '/reports');
  const request = await pending;
  await signOut(page);
  await signIn(page, team.ana);
  await expect(heading(page, 'Today')).toBeVisible();

  await request.fulfill({ status: 401, json: { code: 'unauthenticated', message: 'Sign in' } });
  await openTab(page, 'Settings');
  await expect(heading(page, 'Notifications')).toBeVisible();
});
