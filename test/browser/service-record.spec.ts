import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { addProduct, expectOnServer, press, shown, tick } from './support/field';

const record = test.extend({
  /** Ana's visit, in progress, in a company that stocks one gel. */
  visit: async ({ team }, use) => {
    await team.api.createProduct({ name: 'Roach gel', unit: 'g', activeIngredient: 'Fipronil' });
    const { id, version } = await team.book('08:00', { priceCents: 9900 });
    await use(await team.ana.api.startVisit({ id, version }));
  },
});

record(
  'check 5: completing with no pests shows an error and leaves the visit in progress',
  async ({ page, open, team, visit }) => {
    await open(team.ana, `/visits/${visit.id}`);
    await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('99.00');
    await tick(page, 'Techniques', 'Baiting');
    await page.getByRole('textbox', { name: 'Technician notes' }).fill('Nothing seen');
    await press(page, 'Complete');

    await expect(shown(page, 'Record at least one pest')).toBeInViewport();
    await expectOnServer(team, visit, { status: 'in_progress' });
  },
);

record(
  'check 6: a completed record is locked, and shows in the customer’s history',
  async ({ page, open, team, visit }) => {
    await open(team.ana, `/visits/${visit.id}`);
    await tick(page, 'Pests', 'Cockroach');
    await addProduct(page, 'Roach gel', { Quantity: '20', 'Area treated': 'Kitchen' });
    await tick(page, 'Techniques', 'Baiting');
    await fillIn(page, { Price: '150.00' });
    await press(page, 'Complete');
    await expect(shown(page, 'This record is locked')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);

    await press(page, 'Customer');
    const entry = page.getByRole('button', { name: 'Completed' });
    await expect(entry).toContainText(/Cockroach.*Roach gel 20\sg.*Baiting/);
    await expect(entry).toContainText('$150');
  },
);

record(
  'a draft outlives a restart, and Enter does not complete it',
  async ({ page, open, team, visit }) => {
    await open(team.ana, `/visits/${visit.id}`);
    await press(page, 'Pests');
    await page.getByRole('searchbox').fill('Booklice');
    await press(page, 'Add “Booklice”');
    await press(page, 'Done');
    await tick(page, 'Techniques', 'Baiting');
    await addProduct(page, 'Roach gel', { Quantity: '7' });
    await press(page, 'Remove Roach gel');
    await page.reload();

    await addProduct(page, 'Roach gel', {
      'Mix rate': '1:10',
      'Technician notes': 'Damp cellar',
      Quantity: '12',
    });
    await page.keyboard.press('Enter');
    await page.getByRole('radio', { name: 'Paid', exact: true }).click();
    await page.reload();

    await press(page, 'Complete');
    await expectOnServer(team, visit, {
      pests: [{ freeText: 'Booklice' }],
      products: [{ quantity: 12, mixRate: '1:10' }],
      paymentStatus: 'paid',
      technicianNotes: 'Damp cellar',
    });
  },
);

record(
  'a decimal comma is read as typed, and an admin corrects the record and marks it paid',
  async ({ page, open, team, visit }) => {
    await open(team.admin, `/visits/${visit.id}`);
    await press(page, 'Fill in the record');
    await tick(page, 'Pests', 'Cockroach');
    await tick(page, 'Techniques', 'Baiting');
    await addProduct(page, 'Roach gel', { Quantity: '0,5', Price: '150,50' });
    await press(page, 'Complete');
    await expectOnServer(team, visit, { priceCents: 15_050, products: [{ quantity: 0.5 }] });

    for (const [Price, priceCents] of [
      ['19.99', 1999],
      ['1,250', 125_000],
    ]) {
      await press(page, 'Correct record');
      await fillIn(page, { Price });
      await press(page, 'Save');
      await expectOnServer(team, visit, { priceCents, products: [{ quantity: 0.5 }] });
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await press(page, 'Mark as paid');
    await expect(shown(page, /\$1,250(\.00)? · Paid/)).toBeVisible();
  },
);

record(
  '"Could not service" needs a reason, and the office rebooks from there',
  async ({ page, open, team, visit, newDevice }) => {
    await open(team.ana, `/visits/${visit.id}`);
    await press(page, 'Could not service');
    await press(page, 'Mark as missed');
    await expect(shown(page, 'This is required')).toBeVisible();
    await press(page, 'Nobody home');
    await press(page, 'Mark as missed');
    await expectOnServer(team, visit, { status: 'missed', missedReason: 'Nobody home' });

    const office = await open(team.admin, `/visits/${visit.id}`, await newDevice());
    await press(office, 'Rebook');
    await expect(office).toHaveURL(/\/book.*as=rebook/);
  },
);

record(
  'a device that cannot store says so, and the record still reaches the office',
  async ({ page, open, team, visit }) => {
    await open(team.ana, `/visits/${visit.id}`);
    await tick(page, 'Pests', 'Cockroach');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await tick(page, 'Techniques', 'Baiting');
    await expect(page.getByRole('alert').first()).toContainText('could not save your work');

    await press(page, 'Complete');
    await expectOnServer(team, visit, { status: 'completed' });
  },
);
