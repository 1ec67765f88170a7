import type { Locator, Page } from '@playwright/test';
import { at, type Team } from '../../support/company';
import { button, dialog, textbox } from './locators';

/** The address of the form as an empty slot in Ana's column opens it. */
export const slotPath = (team: Team, clock: string, more: Record<string, string> = {}) =>
  `/book?${new URLSearchParams({ technicianId: team.ana.id, startAt: at(clock), ...more })}`;

export async function chooseCustomer(form: Locator, typed: string) {
  await textbox(form, 'Customer').fill(typed);
  await form.getByRole('button', { name: typed }).click();
}

/** Opens the picker behind a field and takes the row whose name holds `choice`. */
export async function choose(page: Page, label: string, choice: string) {
  await button(page, new RegExp(`^${label}(:|$)`))
    .last()
    .click();
  await dialog(page, label).getByRole('radio', { name: choice }).click();
}

/** What the server holds, by start. */
export async function savedVisits({ api }: Team, filter = {}) {
  const { items } = await api.listVisits(filter);
  return items.filter(({ status }) => status !== 'cancelled');
}

/** Keeps colleagues' changes from reaching the page, so that only the server can know of them. */
export const muteLiveUpdates = (page: Page) => page.routeWebSocket(/\/api\//, () => {});

/** The next such write reaches the server, but its reply never comes back. */
export async function loseNextReply(page: Page, path: string, method = 'POST') {
  let lost = false;
  await page.route(`**/api/v1${path}`, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}
