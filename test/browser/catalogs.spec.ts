import { expect, test } from './fixtures';
import { fillIn } from './support/actions';
import { button, dialog, radio, shown } from './support/locators';

test('a product is added and edited', async ({ page, company, open }) => {
  await open(company.admin, '/catalogs');
  await radio(page, 'Products')
    .or(button(page, /^Products/))
    .click();
  await expect(shown(page, 'No products yet')).toBeVisible();
  await button(page, 'Add product').click();
  await fillIn(page, { Name: 'Roach gel', 'Active ingredient': 'Fipronil' });
  await page.getByRole('combobox', { name: 'Unit' }).selectOption('g');
  await button(page, 'Save').click();

  await button(page, /^Roach gel/).click();
  await fillIn(page, { 'Registration number': '432-1259' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Fipronil · Reg. 432-1259 · Measured in g')).toBeVisible();
});

for (const restoreLabel of ['Undo', 'Bring back Roach gel']) {
  test(`a retired product is restored by "${restoreLabel}"`, async ({ page, company, open }) => {
    await company.admin.api.createProduct({ name: 'Roach gel', unit: 'g' });
    await open(company.admin, '/catalogs?list=products');
    await button(page, /^Roach gel/).click();
    await button(page, 'Retire').click();
    await expect(button(page, 'Bring back Roach gel')).toBeVisible();
    expect((await company.admin.api.listProducts({})).items).toEqual([]);

    await button(page, restoreLabel).click();
    await expect(button(page, /^Roach gel/)).toBeVisible();
  });
}

test('a service takes a length, and a price with a decimal comma', async ({
  page,
  company,
  open,
}) => {
  await open(company.admin, '/catalogs?list=serviceTypes');
  await button(page, 'Add service').click();
  await fillIn(page, { Name: 'Loft clearance', Length: '5', Price: 'lots' });
  await button(page, 'Save').click();
  await expect(dialog(page, 'Add service').getByRole('alert')).toHaveText([
    'A visit lasts 15 to 480 whole minutes',
    'Enter an amount like 150 or 19.99',
  ]);
  await fillIn(page, { Length: '105', Price: '150,50' });
  await button(page, 'Save').click();
  await expect(shown(page, '1 h 45 min · $150.50')).toBeVisible();
});

test("the server's refusal of a second cockroach shows beside the name", async ({
  page,
  company,
  open,
}) => {
  await open(company.admin, '/catalogs');
  await button(page, 'Add pest').click();
  await fillIn(page, { Name: 'cockroach' });
  await button(page, 'Save').click();
  await expect(dialog(page, 'Add pest').getByRole('alert')).toContainText(/already/);
  await expect(page.getByRole('textbox')).toHaveAttribute('aria-invalid', 'true');
});
