import { at } from '../support/company';
import { expect, test as base } from './fixtures';
import { fillIn } from './support/actions';
import {
  addProduct,
  expectServerVisit,
  getActiveText,
  pickOption,
  pickRequiredOptions,
  pressButton,
} from './support/field';

const test = base.extend({
  /** An in-progress visit assigned to Ana. Also creates the product "Roach gel". */
  visit: async ({ team }, use) => {
    await team.api.createProduct({ name: 'Roach gel', unit: 'g', activeIngredient: 'Fipronil' });
    const { id, version } = await team.book('08:00', { priceCents: 9900 });
    await use(await team.ana.api.startVisit({ id, version }));
  },

  /** `visit`, completed with 0.5 g of the product for $99, unpaid. */
  completedVisit: async ({ team, visit }, use) => {
    const [product] = (await team.api.listProducts({})).items;
    const [technique] = (await team.api.listTechniques({})).items;
    await use(
      await team.ana.api.completeVisit({
        id: visit.id,
        version: visit.version,
        pests: [{ freeText: 'Moths' }],
        products: [{ productId: product.id, quantity: 0.5, unit: 'g' }],
        techniqueIds: [technique.id],
        priceCents: 9900,
      }),
    );
  },
});

test('check 5: completing with no pests shows an error and leaves the visit in progress', async ({
  page,
  open,
  team,
  visit,
}) => {
  await open(team.ana, `/visits/${visit.id}`);
  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('99.00');
  await pickOption(page, 'Techniques', 'Baiting');
  await page.getByRole('textbox', { name: 'Technician notes' }).fill('Nothing seen');
  await pressButton(page, 'Complete');

  await expect(getActiveText(page, 'Record at least one pest')).toBeInViewport();
  await expectServerVisit(team, visit, { status: 'in_progress' });
});

test('check 6: a completed record is locked, and shows in the customer’s history', async ({
  page,
  open,
  team,
  visit,
}) => {
  await open(team.ana, `/visits/${visit.id}`);
  await pickOption(page, 'Pests', 'Cockroach');
  await addProduct(page, 'Roach gel', { Quantity: '20', 'Area treated': 'Kitchen' });
  await pickOption(page, 'Techniques', 'Baiting');
  await fillIn(page, { Price: '150.00' });
  await pressButton(page, 'Complete');
  await expect(getActiveText(page, 'This record is locked')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await pressButton(page, 'Customer');
  const entry = page.getByRole('button', { name: 'Completed' });
  await expect(entry).toContainText(/Cockroach.*Roach gel 20\sg.*Baiting/);
  await expect(entry).toContainText('$150');
});

test('a draft is restored after a restart', async ({ page, open, team, visit }) => {
  await open(team.ana, `/visits/${visit.id}`);
  await pressButton(page, 'Pests');
  await page.getByRole('searchbox').fill('Booklice');
  await pressButton(page, 'Add “Booklice”');
  await pressButton(page, 'Done');
  await pickOption(page, 'Techniques', 'Baiting');
  await addProduct(page, 'Roach gel', { Quantity: '7' });
  await pressButton(page, 'Remove Roach gel');
  await page.reload();

  await addProduct(page, 'Roach gel', {
    'Mix rate': '1:10',
    'Technician notes': 'Damp cellar',
    Quantity: '12',
  });
  await page.getByRole('radio', { name: 'Paid', exact: true }).click();
  await page.reload();

  await pressButton(page, 'Complete');
  await expectServerVisit(team, visit, {
    pests: [{ freeText: 'Booklice' }],
    products: [{ quantity: 12, mixRate: '1:10' }],
    paymentStatus: 'paid',
    technicianNotes: 'Damp cellar',
  });
});

test('Enter in a field does not submit the record', async ({ page, open, team, visit }) => {
  await open(team.ana, `/visits/${visit.id}`);
  await pickRequiredOptions(page);

  await page.getByRole('textbox', { name: 'Price' }).press('Enter');

  await fillIn(page, { 'Technician notes': 'Typed after Enter' });
  await pressButton(page, 'Complete');
  await expectServerVisit(team, visit, { technicianNotes: 'Typed after Enter' });
});

test('a decimal comma is accepted in the quantity and the price', async ({
  page,
  open,
  team,
  visit,
}) => {
  await open(team.ana, `/visits/${visit.id}`);
  await pickRequiredOptions(page);
  await addProduct(page, 'Roach gel', { Quantity: '0,5', Price: '150,50' });
  await pressButton(page, 'Complete');
  await expectServerVisit(team, visit, { priceCents: 15_050, products: [{ quantity: 0.5 }] });
});

test('the office completes a visit left in progress from Needs attention', async ({
  page,
  open,
  team,
  visit,
  setClock,
}) => {
  await setClock(at('09:00', '2027-06-16'));
  await open(team.admin, '/attention');
  await pressButton(page, 'Open visit');
  await pressButton(page, 'Fill in the record');
  await pickRequiredOptions(page);
  await pressButton(page, 'Complete');

  await expectServerVisit(team, visit, { status: 'completed' });
});

test('an admin corrects a record twice before the visit is refetched', async ({
  page,
  open,
  team,
  completedVisit,
}) => {
  await open(team.admin, `/visits/${completedVisit.id}`);
  await expect(getActiveText(page, /\$99(\.00)? · Unpaid/)).toBeVisible();
  // GET requests stay pending, so the new version can only come from the correction's response.
  await page.route(`**/api/v1/visits/${completedVisit.id}`, async (route) => {
    if (route.request().method() !== 'GET') await route.continue();
  });

  for (const [price, priceCents] of [
    ['19.99', 1999],
    ['1,250', 125_000],
  ]) {
    await pressButton(page, 'Correct record');
    await fillIn(page, { Price: price });
    await pressButton(page, 'Save');
    await expectServerVisit(team, completedVisit, { priceCents, products: [{ quantity: 0.5 }] });
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('an admin marks a completed visit as paid', async ({ page, open, team, completedVisit }) => {
  await open(team.admin, `/visits/${completedVisit.id}`);

  await pressButton(page, 'Mark as paid');

  await expect(getActiveText(page, /\$99(\.00)? · Paid/)).toBeVisible();
});

test('"Could not service" requires a reason', async ({ page, open, team, visit }) => {
  await open(team.ana, `/visits/${visit.id}`);
  await pressButton(page, 'Could not service');
  await pressButton(page, 'Mark as missed');
  await expect(getActiveText(page, 'This is required')).toBeVisible();
  await pressButton(page, 'Nobody home');
  await pressButton(page, 'Mark as missed');
  await expectServerVisit(team, visit, { status: 'missed', missedReason: 'Nobody home' });
});

test('the office rebooks a missed visit from its screen', async ({ page, open, team, visit }) => {
  await team.ana.api.missVisit({ id: visit.id, version: visit.version, reason: 'Nobody home' });
  await open(team.admin, `/visits/${visit.id}`);

  await pressButton(page, 'Rebook');

  await expect(page).toHaveURL(/\/book.*as=rebook/);
});

test('a failed storage write shows an alert and does not prevent sending the record', async ({
  page,
  open,
  team,
  visit,
}) => {
  await open(team.ana, `/visits/${visit.id}`);
  await pickOption(page, 'Pests', 'Cockroach');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await pickOption(page, 'Techniques', 'Baiting');
  await expect(page.getByRole('alert').first()).toContainText('could not save your work');

  await pressButton(page, 'Complete');
  await expectServerVisit(team, visit, { status: 'completed' });
});
