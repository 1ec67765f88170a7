import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  test: { include: ['*.test.ts'], globalSetup: './build-release.ts', testTimeout: 60_000 },
});
