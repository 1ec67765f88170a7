import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { listSavedVisits } from './support/booking';
import { button, dialog } from './support/locators';

test('cancelling requires confirmation, and can be undone', async ({ page, open, team }) => {
  const { id } = await team.book('09:00');
  await open(team.admin, `/visits/${id}`);
  const confirmDialog = dialog(page, 'Cancel this visit?');
  await button(page, 'Cancel visit').click();
  await button(confirmDialog, 'Keep visit').click();
  expect(await listSavedVisits(team)).toHaveLength(1);

  await button(page, 'Cancel visit').click();
  await button(confirmDialog, 'Cancel visit').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Visit to Harbor Bakery restored')).toBeVisible();
  const { items } = await team.api.listVisitEvents({ id });
  expect(items.map(({ kind }) => kind)).toEqual(['restored', 'cancelled', 'booked']);
});

test('restoring a visit into an occupied slot shows the conflict', async ({ page, open, team }) => {
  const { id, version } = await team.book('09:00');
  await team.api.cancelVisit({ id, version });
  await team.book('09:30', { customerId: (await team.addCustomer('Lotus Kitchen')).id });
  await open(team.admin, `/visits/${id}`);
  await button(page, /^Restore/).click();

  const conflictSheet = dialog(page, 'Ana is already booked then');
  await expect(conflictSheet).toContainText('Lotus Kitchen');
  await button(conflictSheet, 'Book another time').click();
  await fillIn(page, { Start: '2pm' });
  await button(page, 'Book visit').click();
  await expect(dialog(page, 'Rebook visit')).toBeHidden();
  expect(await listSavedVisits(team)).toMatchObject([
    { customerName: 'Lotus Kitchen' },
    { customerName: 'Harbor Bakery', startAt: at('14:00') },
  ]);
});
