import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { choose, loseNextReply, muteLiveUpdates, savedVisits, slotPath } from './support/booking';
import { button, dialog, textbox } from './support/locators';

const tryAgain = /^(Retry|Book visit|Book plan|Save)$/;

test('a double tap books once', async ({ page, open, team }) => {
  await open(team.admin, slotPath(team, '09:00', { customerId: team.customer.id }));
  await button(page, 'Book visit').dblclick();

  await expect(page.getByText(/Harbor Bakery booked for/)).toBeVisible();
  expect(await savedVisits(team)).toHaveLength(1);
});

test('a retry after a lost reply books once', async ({ page, open, team }) => {
  await open(team.admin, slotPath(team, '09:00', { customerId: team.customer.id }));
  await loseNextReply(page, '/visits');
  await button(page, 'Book visit').click();
  await expect(page.getByText('Your earlier try did reach the schedule')).toBeVisible();
  await button(page, tryAgain).click();

  await expect(page.getByText(/Harbor Bakery booked for/)).toBeVisible();
  expect(await savedVisits(team)).toHaveLength(1);
});

test('a time changed after a lost reply moves the visit that was booked', async ({
  page,
  open,
  team,
}) => {
  await open(team.admin, slotPath(team, '09:00', { customerId: team.customer.id }));
  await loseNextReply(page, '/visits');
  await button(page, 'Book visit').click();
  await expect(page.getByText('Your earlier try did reach the schedule')).toBeVisible();
  await fillIn(page, { Start: '2:30pm' });
  await button(page, tryAgain).click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect(await savedVisits(team)).toMatchObject([{ startAt: at('14:30') }]);
});

test('an edit whose reply was lost is not taken for a colleague’s', async ({
  page,
  open,
  team,
}) => {
  const { id } = await team.book('09:00');
  await open(team.admin, `/book?visitId=${id}`);
  await loseNextReply(page, `/visits/${id}`, 'PATCH');
  await fillIn(page, { Start: '11' });
  await button(page, 'Save').click();
  await button(page, 'Retry').click();

  await expect(dialog(page, 'Edit visit')).toBeHidden();
  expect(await savedVisits(team)).toMatchObject([{ startAt: at('11:00'), version: 2 }]);
});

test('a plan whose reply was lost is booked once', async ({ page, open, team }) => {
  const customerId = team.customer.id;
  await open(team.admin, slotPath(team, '09:00', { customerId }));
  await choose(page, 'Repeat', 'Quarterly');
  await loseNextReply(page, '/series');
  await button(page, 'Book plan').click();
  await button(page, 'Retry').click();

  await expect(dialog(page, 'New visit')).toBeHidden();
  expect((await team.api.listSeries({ customerId })).items).toMatchObject([{ unplacedCount: 0 }]);
});

for (const told of ['told', 'not told']) {
  test(`two people’s edits are both kept, the app ${told} in between`, async ({
    page,
    open,
    team,
  }) => {
    const { id, version } = await team.book('09:00', { notes: 'Side door' });
    if (told === 'not told') await muteLiveUpdates(page);
    await open(team.admin, `/book?visitId=${id}`);
    await fillIn(page, { Duration: '90', Notes: 'Side door\nBring the ladder' });
    await team.api.updateVisit({ id, version, startAt: at('14:00'), notes: 'Side door\nDog' });
    await button(page, 'Save').click();

    const review = page.getByRole('status').filter({ hasText: 'Updated elsewhere — review' });
    await expect(review).toContainText(/Start changed to: Tue, Jun 15, 2:00/);
    await expect(textbox(page, 'Start')).toHaveValue(/2:00/);
    await button(page, 'Save').click();
    await expect(dialog(page, 'Edit visit')).toBeHidden();
    expect(await savedVisits(team)).toMatchObject([
      { startAt: at('14:00'), durationMin: 90, notes: 'Side door\nDog\nBring the ladder' },
    ]);
  });
}

test('offline, the form says so and keeps what was typed', async ({
  page,
  context,
  open,
  team,
}) => {
  await open(team.admin, slotPath(team, '09:00', { customerId: team.customer.id }));
  const form = dialog(page, 'New visit');
  await fillIn(page, { Notes: 'Side door' });
  await context.setOffline(true);
  await expect(form.getByText('Booking needs a connection')).toBeVisible();
  const failed = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await button(form, 'Book visit').click();
  await failed;
  expect(await savedVisits(team)).toEqual([]);

  await context.setOffline(false);
  await expect(form.getByText('Booking needs a connection')).toBeHidden();
  await button(form, tryAgain).last().click();
  await expect(form).toBeHidden();
  expect(await savedVisits(team)).toMatchObject([{ notes: 'Side door' }]);
});

test('leaving a form with something typed asks first', async ({ page, open, team }) => {
  await open(team.admin, '/book');
  await fillIn(page, { Notes: 'Side door' });
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Notes')).toHaveValue('Side door');

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(dialog(page, 'New visit')).toBeHidden();
});
