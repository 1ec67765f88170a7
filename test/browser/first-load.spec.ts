import { gzipSync } from 'node:zlib';
import { expect, test } from './fixtures';
import { runningApp } from './support/web-app';

test('the first load has at most 750 kB of gzipped script', async ({ page, isMobile }) => {
  test.skip(Boolean(runningApp), 'A development bundle is neither minified nor split');
  test.skip(isMobile, 'Both projects load the same scripts');
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });

  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  const byteCounts = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThanOrEqual(750_000);
});
