import type { Locator, Page } from '@playwright/test';

const byRole =
  (role: Parameters<Page['getByRole']>[0]) => (within: Page | Locator, name: string | RegExp) =>
    within.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const dialog = byRole('dialog');
export const group = byRole('group');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const textbox = byRole('textbox');

/** Text on screen; covered screens stay in the page. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });
