import { at, PASSWORD } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { button, dialog, group, radio, shown, textbox } from './support/locators';

test('an invite shows a code that can be copied and used, or withdrawn', async ({
  page,
  context,
  company,
  server,
  open,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const email = `sam.${company.id}@example.com`;
  await open(company.admin, '/team');
  await button(page, 'Invite member').click();
  await fillIn(page, { Email: 'wrong@example.com' });
  await page.keyboard.press('Enter');
  await button(page, 'Done').click();
  await button(page, /^wrong@example.com/).click();
  await button(page, 'Withdraw').click();
  await expect(button(page, /^wrong@example.com/)).toBeHidden();

  await button(page, 'Invite member').click();
  await fillIn(page, { Email: email });
  await radio(page, 'Scheduler').click();
  await button(page, 'Send invite').click();
  await button(page, 'Copy code').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  const { member } = await server
    .api()
    .acceptInvite({ code, email, name: 'Sam', password: PASSWORD });
  expect(member).toMatchObject({ role: 'scheduler', companyId: company.id });
});

test('an admin edits a member', async ({ page, team, open }) => {
  await open(team.admin, '/team');
  await button(page, /^Ben Okafor/).click();
  await button(page, 'Edit member').click();
  await radio(page, 'Scheduler').click();
  await fillIn(page, { 'Licence number': 'C-4471' });
  await page.getByRole('switch', { name: 'Takes visits' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'C-4471')).toBeVisible();
  expect((await team.api.listMembers({})).items).toContainEqual(
    expect.objectContaining({ id: team.ben.id, role: 'scheduler', takesVisits: false }),
  );
});

test('the last admin cannot be demoted', async ({ page, company, open }) => {
  await open(company.admin, `/team/${company.admin.id}`);
  await button(page, 'Edit member').click();
  await radio(page, 'Technician').press('Space');
  await expect(radio(page, 'Technician')).toBeChecked();
  await button(page, 'Save').click();
  await expect(dialog(page, 'Edit member').getByRole('alert')).toContainText(/admin/);
});

test('deactivating someone with visits ahead leads to moving them', async ({
  page,
  team,
  open,
}) => {
  await team.book('14:00');
  await open(team.admin, `/team/${team.ana.id}`);
  await button(page, 'Deactivate').click();
  await button(dialog(page, 'Deactivate Ana Ruiz?'), 'Deactivate').click();
  await expect(page).toHaveURL(/move-visits/);
  await expect(shown(page, 'Harbor Bakery').last()).toBeVisible();

  await page.goto(`/team/${team.ana.id}`);
  await button(page, 'Reactivate').click();
  await expect(button(page, 'Deactivate')).toBeVisible();
});

test('a scheduler sets hours with a break and copies them through the week', async ({
  page,
  team,
  open,
}) => {
  await open(await team.addMember('Sam Office', 'scheduler'), `/team/${team.ana.id}`);
  await expect(button(page, /^(Edit|Deactivate)/)).toHaveText(['Edit hours']);
  await button(page, 'Edit hours').click();
  await fillIn(page, { 'Monday start': '730', 'Monday end': '7am' });
  await button(page, 'Save').click();
  await expect(group(page, 'Monday')).toContainText('The end must come after the start');
  await fillIn(page, { 'Monday end': 'teatime' });
  await expect(group(page, 'Monday')).toContainText('Enter a time like');

  await button(group(page, 'Monday'), 'Open clock').last().click();
  await button(page, '4:00 pm').click();
  await button(group(page, 'Monday'), 'Add break').click();
  await page.getByRole('switch', { name: 'Friday' }).click();
  await button(group(page, 'Monday'), 'Copy to other days').click();
  await button(page, 'Save').click();
  await expect(group(page, 'Working hours')).toContainText(
    /Thu7:30 am–12:00 pm, 1:00–4:00 pmFriOff/,
  );
});

test('a company holiday is added, removed and brought back', async ({ page, team, open }) => {
  await open(team.admin, '/team');
  await radio(page, 'Time off').click();
  await button(page, 'Add time off').click();
  await button(page, 'Who').click();
  await radio(page, 'Everyone (company holiday)').click();
  await fillIn(page, { 'First day': '7/5', Reason: 'Summer closing' });
  await expect(textbox(page, 'Last day')).toHaveValue('Mon, Jul 5');
  await button(page, 'Open calendar').last().click();
  await button(page, 'Tuesday, July 6').click();
  await button(page, 'Save').click();

  await button(page, 'Remove Company holiday · Mon, Jul 5 – Tue, Jul 6').click();
  await expect(shown(page, 'No time off planned')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Company holiday · Summer closing')).toBeVisible();
  expect((await team.api.listTimeOff({})).items).toMatchObject([
    { memberId: null, startAt: at('00:00', '2027-07-05'), endAt: at('00:00', '2027-07-07') },
  ]);
});

test('time off over a visit, entered by keyboard, leads to moving it', async ({
  page,
  team,
  open,
}) => {
  await team.book('14:00');
  await open(team.admin, '/time-off');
  await button(page, 'Who').press('Enter');
  await expect(radio(page, 'Ana Ruiz')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(button(page, 'Who: Ana Ruiz')).toBeFocused();

  await radio(page, 'Part of a day').press('Space');
  await fillIn(page, { From: '1', Until: '17.30' });
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/move-visits/);
  expect((await team.api.listTimeOff({})).items).toMatchObject([
    { memberId: team.ana.id, startAt: at('13:00'), endAt: at('17:30') },
  ]);
});

test('a form keeps the focus, and Escape closes one layer at a time', async ({
  page,
  team,
  open,
}) => {
  await open(team.admin, `/team/${team.ana.id}`);
  await button(page, 'Add time off').press('Enter');
  const form = dialog(page, 'Add time off');
  await button(form, 'Save').press('Tab');
  await expect(button(form, 'Back')).toBeFocused();

  await button(form, /^Who/).click();
  await expect(dialog(page, 'Who')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(dialog(page, 'Who')).toBeHidden();
  await expect(form).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(form).toBeHidden();
  await expect(button(page, 'Add time off')).toBeFocused();
});
