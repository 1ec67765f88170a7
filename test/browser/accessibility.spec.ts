import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { startAndCompleteVisit } from '../support/service-record';
import { at, type Team } from '../support/company';
import { expect, test } from './fixtures';
import { button, dialog } from './support/locators';

// Playwright compiles the client workspace as CommonJS.
const { screens: screenTitles } = createRequire(import.meta.url)('../../client/i18n/en/screens.ts');

const signedOutPaths = {
  SignIn: '/sign-in',
  SignUp: '/sign-up',
  Join: '/join',
  ResetPassword: '/reset-password',
};

const getMemberPaths = ({ customerId = '', memberId = '', visitId = '' } = {}) => ({
  Today: '/',
  Schedule: '/schedule',
  Customers: '/customers',
  Reports: '/reports',
  Catalogs: '/catalogs',
  Team: '/team',
  Settings: '/settings',
  More: '/more',
  Customer: `/customers/${customerId}`,
  CustomerForm: `/customers/form?id=${customerId}`,
  Member: `/team/${memberId}`,
  WorkingHours: `/team/${memberId}/hours`,
  TimeOffForm: `/time-off?memberId=${memberId}`,
  VisitForm: `/book?customerId=${customerId}&technicianId=${memberId}&startAt=${at('11:30')}`,
  FindTime: '/find-time',
  MoveVisits: `/move-visits?technicianId=${memberId}`,
  Attention: '/attention',
  Plan: '/plan',
  Visit: `/visits/${visitId}`,
});

/** Creates a completed, a started, a scheduled and a conflicting visit, so no screen is empty. */
async function seedVisits({ api, ana, ben, customer, book }: Team) {
  await startAndCompleteVisit(api, await book('06:00'));
  const { id, version } = await book('08:00');
  await api.startVisit({ id, version });
  await book('11:00');
  await book('09:00', { technicianId: ben.id });
  await api.createTimeOff({ memberId: ben.id, startAt: at('09:00'), endAt: at('12:00') });
  return { customerId: customer.id, memberId: ana.id, visitId: id };
}

async function findSeriousViolations(page: Page, selector = 'html') {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .include(selector)
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Navigates through the History API, which avoids reloading the app for each screen. */
async function expectAccessibleScreens(page: Page, paths: Record<string, string>) {
  await expect(page.getByRole('button').first()).toBeVisible();
  for (const [name, path] of Object.entries(paths)) {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await expect(page).toHaveTitle(`${screenTitles[name]} · Nightjar`);
    expect.soft(await findSeriousViolations(page), name).toEqual([]);
  }
}

// The type checker requires a title for every registered screen.
test('every screen has a path in this file', () => {
  const checkedNames = Object.keys({ ...signedOutPaths, ...getMemberPaths() });
  expect(checkedNames.sort()).toEqual(Object.keys(screenTitles).sort());
});

test('signed-out screens have no serious axe violation', async ({ page }) => {
  await page.goto('/');
  await expectAccessibleScreens(page, signedOutPaths);
});

test('member screens have no serious axe violation', async ({ page, team, open }) => {
  test.slow();
  const paths = getMemberPaths(await seedVisits(team));
  await open(team.admin);
  await expectAccessibleScreens(page, paths);
});

test('the plan gate has no serious axe violation', async ({ page, company, open, setClock }) => {
  await setClock(at('09:00', '2027-06-23'));
  await open(company.admin);
  await expect(page).toHaveURL('/plan');
  await expectAccessibleScreens(page, { Plan: '/plan', Settings: '/settings' });
});

test('picker sheets have no serious axe violation', async ({ page, team, open }) => {
  await open(team.admin, `/book?customerId=${team.customer.id}`);
  for (const [buttonName, title] of [
    [/^Technician/, 'Technician'],
    ['Open calendar', 'Date'],
    ['Open clock', 'Start'],
  ] as const) {
    await button(page, buttonName).click();
    await expect(dialog(page, title)).toBeVisible();
    expect.soft(await findSeriousViolations(page, '[aria-modal]'), title).toEqual([]);
    await button(dialog(page, title), 'Close').click();
  }
});
