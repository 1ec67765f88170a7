import { problems } from '@nightjar/domain/problems';
import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import {
  blockLiveUpdates,
  buildSlotPath,
  chooseOption,
  dropNextResponse,
  listSavedVisits,
} from './support/booking';
import { button, dialog, textbox } from './support/locators';

const RESUBMIT_LABEL = /^(Retry|Book visit|Book plan|Save)$/;

test('a double tap books once', async ({ page, open, team }) => {
  await open(team.admin, buildSlotPath(team, '09:00', { customerId: team.customer.id }));
  await button(page, 'Book visit').dblclick();

  await expect(page.getByText(/Harbor Bakery booked for/)).toBeVisible();
  expect(await listSavedVisits(team)).toHaveLength(1);
});

test('a retry after a dropped response books once', async ({ page, open, team }) => {
  await open(team.admin, buildSlotPath(team, '09:00', { customerId: team.customer.id }));
  await dropNextResponse(page, '/visits');
  await button(page, 'Book visit').click();
  await expect(page.getByText('Your earlier try did reach the schedule')).toBeVisible();
  await button(page, RESUBMIT_LABEL).click();

  await expect(page.getByText(/Harbor Bakery booked for/)).toBeVisible();
  expect(await listSavedVisits(team)).toHaveLength(1);
});

test('a time changed after a dropped response moves the visit that was booked', async ({
  page,
  open,
  team,
}) => {
  await open(team.admin, buildSlotPath(team, '09:00', { customerId: team.customer.id }));
  await dropNextResponse(page, '/visits');
  await button(page, 'Book visit').click();
  await expect(page.getByText('Your earlier try did reach the schedule')).toBeVisible();
  await fillIn(page, { Start: '2:30pm' });
  await button(page, RESUBMIT_LABEL).click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([{ startAt: at('14:30') }]);
});

test('retrying an edit after a dropped response causes no version conflict', async ({
  page,
  open,
  team,
}) => {
  const { id } = await team.book('09:00');
  await open(team.admin, `/book?visitId=${id}`);
  await dropNextResponse(page, `/visits/${id}`, 'PATCH');
  await fillIn(page, { Start: '11' });
  await button(page, 'Save').click();
  await button(page, 'Retry').click();

  await expect(dialog(page, 'Edit visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([{ startAt: at('11:00'), version: 2 }]);
});

test('retrying a plan after a dropped response creates one series', async ({
  page,
  open,
  team,
}) => {
  const customerId = team.customer.id;
  await open(team.admin, buildSlotPath(team, '09:00', { customerId }));
  await chooseOption(page, 'Repeat', 'Quarterly');
  await dropNextResponse(page, '/series');
  await button(page, 'Book plan').click();
  await button(page, 'Retry').click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect((await team.api.listSeries({ customerId })).items).toMatchObject([{ unplacedCount: 0 }]);
});

for (const liveUpdates of ['enabled', 'blocked']) {
  test(`concurrent edits are merged with live updates ${liveUpdates}`, async ({
    page,
    open,
    team,
  }) => {
    const { id, version } = await team.book('09:00', { notes: 'Side door' });
    if (liveUpdates === 'blocked') await blockLiveUpdates(page);
    await open(team.admin, `/book?visitId=${id}`);
    await fillIn(page, { Duration: '90', Notes: 'Side door\nBring the ladder' });
    await team.api.updateVisit({ id, version, startAt: at('14:00'), notes: 'Side door\nDog' });
    await button(page, 'Save').click();

    const reviewBanner = page.getByRole('status').filter({ hasText: 'Updated elsewhere — review' });
    await expect(reviewBanner).toContainText(/Start changed to: Tue, Jun 15, 2:00/);
    await expect(textbox(page, 'Start')).toHaveValue(/2:00/);
    await button(page, 'Save').click();
    await expect(dialog(page, 'Edit visit')).toBeHidden();
    expect(await listSavedVisits(team)).toMatchObject([
      { startAt: at('14:00'), durationMin: 90, notes: 'Side door\nDog\nBring the ladder' },
    ]);
  });
}

test('an offline form shows a notice and keeps its values', async ({
  page,
  context,
  open,
  team,
}) => {
  await open(team.admin, buildSlotPath(team, '09:00', { customerId: team.customer.id }));
  const form = dialog(page, 'New visit');
  await fillIn(page, { Notes: 'Side door' });
  await context.setOffline(true);
  await expect(form.getByText('Booking needs a connection')).toBeVisible();
  const failedRequest = page.waitForEvent(
    'requestfailed',
    (request) => request.method() === 'POST',
  );
  await button(form, 'Book visit').click();
  await failedRequest;
  expect(await listSavedVisits(team)).toEqual([]);

  await context.setOffline(false);
  await expect(form.getByText('Booking needs a connection')).toBeHidden();
  await button(form, RESUBMIT_LABEL).last().click();
  await expect(form).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([{ notes: 'Side door' }]);
});

test('closing a dirty form requires confirmation', async ({ page, open, team }) => {
  await open(team.admin, '/book');
  await fillIn(page, { Notes: 'Side door' });
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Notes')).toHaveValue('Side door');

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(dialog(page, 'New visit')).toBeHidden();
});

test('a 429 for the confirmation email shows its message', async ({ page, open, team }) => {
  const customer = await team.addCustomer('Jo Whitfield', { email: 'jo@example.com' });
  const message = problems.confirmationLimit;
  const json = { code: 'rate_limited', message, fields: { notifyCustomer: message } };
  await page.route('**/api/v1/visits', (route) => route.fulfill({ status: 429, json }));
  await open(team.admin, buildSlotPath(team, '09:00', { customerId: customer.id }));

  await page.getByRole('checkbox', { name: 'Email a confirmation' }).click();
  await button(page, 'Book visit').click();

  await expect(page.getByText(message)).toBeInViewport();
});
