import { execFileSync } from 'node:child_process';
import { appendFile, cp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createCompany } from '../support/company';
import { expect, test } from './fixtures';
import { openTab, waitUntilInstalled } from './support/actions';
import { withOwnServer } from './support/app-server';
import { runningApp, webRoot } from './support/web-app';

test.skip(Boolean(runningApp), 'Only the export has a service worker');
test.use({ serviceWorkers: 'allow' });

const builder = fileURLToPath(new URL('../../client/build-service-worker.mjs', import.meta.url));

test('the app opens signed in with no network, on screens never seen before too', async ({
  page,
  context,
  company,
  open,
}) => {
  await open(company.admin);
  await waitUntilInstalled(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);

  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Alpha Pests' })).toBeVisible();
  const fonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)].map(({ status }) => status),
  );
  expect(new Set(fonts)).toEqual(new Set(['loaded']));
  await openTab(page, 'Reports');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Nothing to report yet')).toBeVisible();
});

test('a new release is offered, and runs once it is accepted', async ({
  page,
  open,
  now,
}, testInfo) => {
  test.slow(true, 'Starts a second server and runs the Workbox build');
  const copy = testInfo.outputPath('web');
  await cp(webRoot, copy, { recursive: true });

  await withOwnServer(copy, async (server) => {
    await server.setClock(now);
    await open((await createCompany(server)).admin, server.appUrl);
    await waitUntilInstalled(page);
    const offer = page.getByText('A new version of Nightjar is ready');
    await expect(offer).toBeHidden();

    await appendFile(`${copy}/index.html`, '<template id="next-release"></template>');
    execFileSync(process.execPath, [builder, copy]);
    await page.reload();
    await expect(offer).toBeVisible();
    await expect(page.locator('#next-release')).not.toBeAttached();

    await page.getByRole('button', { name: 'Reload' }).click();
    await expect(page.locator('#next-release')).toBeAttached();
    await expect(page.getByText('No visits today')).toBeVisible();
    await expect(offer).toBeHidden();
  });
  await rm(copy, { recursive: true });
});
