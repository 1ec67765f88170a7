// Usage: node build.js [output folder]
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['main.ts', 'set-plan.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  // Our own workspaces are TypeScript, so they go into the bundle.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@nightjar/')),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
});
