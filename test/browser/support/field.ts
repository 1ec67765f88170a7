import type { Visit } from '@nightjar/domain/model/visit';
import { expect, type Page } from '@playwright/test';
import type { Team } from '../../support/company';
import { fillIn } from './actions';

export const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** Excludes the screens lower in the navigation stack, which stay in the DOM. */
export const getActiveText = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([inert] *)')).filter({ visible: true });

export const getVisitCard = (page: Page, name: string) => page.getByRole('button', { name });

export async function pickOption(page: Page, fieldLabel: string, optionLabel: string) {
  await pressButton(page, fieldLabel);
  await page.getByRole('checkbox', { name: optionLabel, exact: true }).click();
  await pressButton(page, 'Done');
}

/** Picks the one pest and the one technique that a valid record requires. */
export async function pickRequiredOptions(page: Page) {
  await pickOption(page, 'Pests', 'Cockroach');
  await pickOption(page, 'Techniques', 'Baiting');
}

/** Opens the Today card matching `cardName`, starts it, submits a minimal record and goes back. */
export async function completeVisit(page: Page, cardName: string, price = '150') {
  await getVisitCard(page, cardName).click();
  // Today has a Start button too, which belongs to the current visit.
  await expect(page.getByRole('button', { name: 'Could not service' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeHidden();
  await pressButton(page, 'Start');
  await pickRequiredOptions(page);
  await fillIn(page, { Price: price });
  await pressButton(page, 'Complete');
  await expect(page.getByRole('button', { name: 'Complete', exact: true })).toBeHidden();
  await pressButton(page, 'Back');
}

export async function addProduct(page: Page, name: string, fields: Record<string, string>) {
  await pressButton(page, 'Add product');
  await page.getByRole('radio', { name }).click();
  await fillIn(page, fields);
}

export const expectServerVisit = (team: Team, { id }: Visit, fields: Record<string, unknown>) =>
  expect.poll(() => team.api.getVisit({ id })).toMatchObject(fields);

const API_URL_PATTERN = /\/(api\/v1\/|health)/;

/**
 * Aborts the API requests of every tab. Static files still load, as a native bundle does offline.
 * Returns the function that removes the block.
 */
export async function blockApi(page: Page) {
  const context = page.context();
  await context.route(API_URL_PATTERN, (route) => route.abort());
  return async () => {
    await context.unroute(API_URL_PATTERN);
    for (const tab of context.pages()) await tab.evaluate(() => dispatchEvent(new Event('online')));
  };
}

export const readLocalStorage = (page: Page) =>
  page.evaluate((): Record<string, string> => ({ ...localStorage }));

export const expectCachedText = (page: Page, text: string) =>
  expect
    .poll(async () => (await readLocalStorage(page))['nightjar.cache']?.includes(text), {
      message: `nightjar.cache should contain "${text}"`,
    })
    .toBe(true);

/** Customer history is the last request of the offline prefetch. */
export const waitForPrefetch = (page: Page) => expectCachedText(page, 'listCustomerHistory');
