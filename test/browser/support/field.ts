import type { Visit } from '@nightjar/domain/model/visit';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Team } from '../../support/company';
import { fillIn } from './actions';

export const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();

/** Covered screens stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([inert] *)')).filter({ visible: true });

export const visitCard = (page: Page, name: string) => page.getByRole('button', { name });

export async function tick(page: Page, field: string, name: string) {
  await press(page, field);
  await page.getByRole('checkbox', { name, exact: true }).click();
  await press(page, 'Done');
}

/** Opens a visit from Today, starts it, completes it with the least that counts, and goes back. */
export async function service(page: Page, card: string, price = '150') {
  await visitCard(page, card).click();
  await press(page, 'Start');
  await tick(page, 'Pests', 'Cockroach');
  await tick(page, 'Techniques', 'Baiting');
  await fillIn(page, { Price: price });
  await press(page, 'Complete');
  await expect(page.getByRole('button', { name: 'Complete', exact: true })).toBeHidden();
  await press(page, 'Back');
}

export async function addProduct(page: Page, name: string, fields: Record<string, string>) {
  await press(page, 'Add product');
  await page.getByRole('radio', { name }).click();
  await fillIn(page, fields);
}

export const expectOnServer = (team: Team, { id }: Visit, fields: Record<string, unknown>) =>
  expect.poll(() => team.api.getVisit({ id })).toMatchObject(fields);

const OUR_SERVER = /\/(api\/v1\/|health)/;

/** As on a phone with no signal: the app itself still opens. Returns the way back online. */
export async function loseSignal(page: Page) {
  const device = page.context();
  await device.route(OUR_SERVER, (route) => route.abort());
  return async () => {
    await device.unroute(OUR_SERVER);
    for (const tab of device.pages()) await tab.evaluate(() => dispatchEvent(new Event('online')));
  };
}

export const storedValues = (page: Page) =>
  page.evaluate((): Record<string, string> => ({ ...localStorage }));

export const expectCached = (page: Page, text: string) =>
  expect.poll(async () => (await storedValues(page))['nightjar.cache']?.includes(text)).toBe(true);

/** Customer history is the last request of the offline prefetch. */
export const waitForPrefetch = (page: Page) => expectCached(page, 'listCustomerHistory');
