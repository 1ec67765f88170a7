// Adds to an exported web app the service worker that opens it with no network.
import path from 'node:path';
import { generateSW } from 'workbox-build';

const [directory] = process.argv.slice(2);

const { warnings } = await generateSW({
  globDirectory: directory,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // The default would skip the fonts, which Expo exports under assets/…/node_modules.
  globIgnores: [],
  swDest: path.join(directory, 'sw.js'),
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[-.][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//, /^\/health/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
