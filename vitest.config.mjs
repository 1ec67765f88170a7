import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('client', import.meta.url)) } },
  test: {
    include: ['{domain,client,server,dev,test/api,test/contract}/**/*.test.ts'],
    setupFiles: ['test/support/property-seed.ts'],
    // More workers can exceed PostgreSQL's default max_connections of 100.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
