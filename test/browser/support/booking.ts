import type { Locator, Page } from '@playwright/test';
import { at, type Team } from '../../support/company';
import { button, dialog, textbox } from './locators';

/** Returns the visit form's URL path for an empty slot at `startTime` in Ana's column. */
export const buildSlotPath = (
  team: Team,
  startTime: string,
  extraParams: Record<string, string> = {},
) =>
  `/book?${new URLSearchParams({ technicianId: team.ana.id, startAt: at(startTime), ...extraParams })}`;

export async function chooseCustomer(form: Locator, query: string) {
  await textbox(form, 'Customer').fill(query);
  await form.getByRole('button', { name: query }).click();
}

/** Opens the picker of the field `label`, and selects the option whose name contains `optionName`. */
export async function chooseOption(page: Page, label: string, optionName: string) {
  await button(page, new RegExp(`^${label}(:|$)`))
    .last()
    .click();
  await dialog(page, label).getByRole('radio', { name: optionName }).click();
}

/** Returns the non-cancelled visits that match `filter`, sorted by `startAt`. */
export async function listSavedVisits({ api }: Team, filter = {}) {
  const { items } = await api.listVisits(filter);
  return items.filter(({ status }) => status !== 'cancelled');
}

/** Stubs the live WebSocket, so that other clients' writes do not invalidate the cache of `page`. */
export const blockLiveUpdates = (page: Page) => page.routeWebSocket(/\/api\//, () => {});

/** Forwards the next `method` request for `path` to the server, then aborts it in the browser. */
export async function dropNextResponse(page: Page, path: string, method = 'POST') {
  let isDropped = false;
  await page.route(`**/api/v1${path}`, async (route) => {
    if (isDropped || route.request().method() !== method) return route.fallback();
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}
