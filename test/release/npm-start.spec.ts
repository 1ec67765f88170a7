import { expect, test as baseTest } from '@playwright/test';
import { runMainJob } from '../browser/support/main-job';
import { createDatabase } from '../support/database';
import { startMailServer } from '../support/mail-and-relay';
import { runNpmStart } from '../support/production-server';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  async baseURL({}, use) {
    const database = await createDatabase();
    const mailServer = await startMailServer();
    const server = await runNpmStart({
      databaseUrl: database.url,
      settings: { SMTP_URL: mailServer.url, PUBLIC_URL: 'http://localhost' },
    });
    await use(server.origin);
    await server.stop();
    await Promise.all([mailServer.down(), database.drop()]);
  },
});

test('npm start serves the main job with no console error', async ({ page, browser, isMobile }) => {
  test.slow();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  await runMainJob({ page, isMobile, newDevice: () => browser.newPage() });

  expect(errors).toEqual([]);
});
