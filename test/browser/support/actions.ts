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

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}
