import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test as base, expect } from './fixtures';
import { openTab } from './support/actions';
import { BUGSNAG_KEY, BUGSNAG_PATH, runningApp } from './support/web-app';

const test = base.extend({
  /** What a mock of Bugsnag on loopback has received. */
  reports: async ({ context }, use) => {
    const reports = [];
    const mock = createServer(async (request, response) => {
      reports.push({ headers: request.headers, body: await text(request) });
      response.end('OK');
    }).listen(0, '127.0.0.1');
    await once(mock, 'listening');
    const url = `http://127.0.0.1:${mock.address().port}`;
    await context.route(BUGSNAG_PATH, (route) => route.continue({ url }));
    await use(reports);
    mock.close().closeAllConnections();
  },
});

test.skip(Boolean(runningApp), 'Only the export has a Bugsnag key');
test.use({ expectedErrors: /Maria Test|TypeError/ });

async function throwUncaughtError(page, name) {
  const thrown = page.waitForEvent('pageerror');
  await page.evaluate((name) => {
    queueMicrotask(() => {
      throw Object.assign(new Error('No key for Maria Test\n at 12 Quay St'), { name });
    });
  }, name);
  await thrown;
}

async function toggleConsent(page) {
  const refreshed = page.waitForResponse('**/api/v1/me');
  await page.getByRole('switch', { name: 'Share crash reports' }).click();
  await refreshed;
}

test('a report, with ids only, is sent only while consent is on', async ({
  page,
  company,
  open,
  reports,
}) => {
  const getErrorClasses = () =>
    reports.map(({ body }) => JSON.parse(body).events[0].exceptions[0].errorClass);
  const throwUntilReported = (name) =>
    expect(async () => {
      await throwUncaughtError(page, name);
      expect(getErrorClasses()).toContain(name);
    }).toPass();

  await open(company.admin, '/settings?q=Maria');
  await expect(page.getByRole('switch', { name: 'Share crash reports' })).not.toBeChecked();
  await page.waitForLoadState('networkidle');
  await throwUncaughtError(page, 'BeforeConsentError');
  await toggleConsent(page);
  await throwUntilReported('WithConsentError');
  await toggleConsent(page);
  await throwUncaughtError(page, 'AfterWithdrawalError');
  await toggleConsent(page);
  await throwUntilReported('WithConsentAgainError');

  expect(new Set(getErrorClasses())).toEqual(
    new Set(['WithConsentError', 'WithConsentAgainError']),
  );
  expect(reports[0].headers['bugsnag-api-key']).toBe(BUGSNAG_KEY);
  expect(JSON.parse(reports[0].body).events[0]).toMatchObject({
    unhandled: true,
    user: { id: company.admin.id },
    metaData: { company: { id: company.id } },
  });
  for (const secret of ['Maria', 'Quay', 'Olive', 'Alpha', '@example', company.admin.token]) {
    expect(JSON.stringify(reports)).not.toContain(secret);
  }
});

test('Try again recovers from a malformed response while Bugsnag is unreachable', async ({
  page,
  company,
  open,
}) => {
  await company.admin.api.updateCompany({ thirdPartyConsent: true });
  await page.route(BUGSNAG_PATH, (route) => route.abort());
  await open({ ...company.admin, ...(await company.admin.api.getMe({})) });
  await page.route('**/api/v1/reports?*', (route) =>
    route.fulfill({ json: { completedCount: 1, from: '2027-06-09', to: '2027-06-15' } }),
  );
  const reported = page.waitForRequest(BUGSNAG_PATH);
  await openTab(page, 'Reports');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  const [exception] = (await reported).postDataJSON().events[0].exceptions;
  expect(exception.stacktrace[0].file).toMatch(/\.js$/);

  await page.unroute('**/api/v1/reports?*');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Nothing to report yet')).toBeVisible();
});
