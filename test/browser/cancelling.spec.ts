import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { savedVisits } from './support/booking';
import { button, dialog } from './support/locators';

test('cancelling asks first, and can be undone', async ({ page, open, team }) => {
  const { id } = await team.book('09:00');
  await open(team.admin, `/visits/${id}`);
  const question = dialog(page, 'Cancel this visit?');
  await button(page, 'Cancel visit').click();
  await button(question, 'Keep visit').click();
  expect(await savedVisits(team)).toHaveLength(1);

  await button(page, 'Cancel visit').click();
  await button(question, 'Cancel visit').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Visit to Harbor Bakery restored')).toBeVisible();
  const { items } = await team.api.listVisitEvents({ id });
  expect(items.map(({ kind }) => kind)).toEqual(['restored', 'cancelled', 'booked']);
});

test('a restore into a time since taken shows the clash', async ({ page, open, team }) => {
  const { id, version } = await team.book('09:00');
  await team.api.cancelVisit({ id, version });
  await team.book('09:30', { customerId: (await team.addCustomer('Lotus Kitchen')).id });
  await open(team.admin, `/visits/${id}`);
  await button(page, /^Restore/).click();

  const refusal = dialog(page, 'Ana is already booked then');
  await expect(refusal).toContainText('Lotus Kitchen');
  await button(refusal, 'Book another time').click();
  await fillIn(page, { Start: '2pm' });
  await button(page, 'Book visit').click();
  await expect(dialog(page, 'Rebook visit')).toBeHidden();
  expect(await savedVisits(team)).toMatchObject([
    { customerName: 'Lotus Kitchen' },
    { customerName: 'Harbor Bakery', startAt: at('14:00') },
  ]);
});
