import { readFile } from 'node:fs/promises';
import type { Session } from '@nightjar/domain/model/account';
import { expect, type Page } from '@playwright/test';
import { PASSWORD } from '../../support/company';

/** Opens a tab from the rail, the bottom bar or the list under "More". */
export async function openTab(page: Page, name: string) {
  const menu = page.getByRole('navigation');
  await expect(menu).toBeVisible();
  const link = menu.getByRole('link', { name, exact: true });
  if (await link.isVisible()) return link.click();
  await menu.getByRole('link', { name: 'More' }).click();
  await page.getByRole('button', { name, exact: true }).click();
}

/** Fills each field, found by its exact label. */
export async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function signIn(page: Page, { member }: Session, password = PASSWORD) {
  await fillIn(page, { Email: member.email, Password: password });
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** `expectedWarning` is text in the confirmation dialog, if one is expected. */
export async function signOut(page: Page, expectedWarning?: string) {
  await openTab(page, 'Settings');
  const button = page.getByRole('button', { name: 'Sign out' });
  await button.click();
  if (expectedWarning) {
    await expect(page.getByText(expectedWarning)).toBeVisible();
    await button.last().click();
  }
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

/** Presses a button and returns the file that the browser saves. */
export async function download(page: Page, button: string) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  const file = await started;
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

/** Waits until the service worker holds the whole app. Needs `serviceWorkers: 'allow'`. */
export const waitUntilInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', undefined, {
    // Workbox precaches the files sequentially, which can exceed `actionTimeout` under load.
    timeout: 90_000,
  });
