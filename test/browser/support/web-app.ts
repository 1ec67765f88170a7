import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const { APP_URL, API_URL, WEB_ROOT } = process.env;

/** Set both to test against what `npm run dev` is serving, with no export. */
export const runningApp = APP_URL && API_URL ? { appUrl: APP_URL, apiUrl: API_URL } : undefined;

/** Set it to reuse an earlier export. */
export const webRoot = WEB_ROOT ?? fileURLToPath(new URL('../../../dev/dist', import.meta.url));

export const BUGSNAG_KEY = '0123456789abcdef0123456789abcdef';
/** On the page's own origin, so that no test can reach the real service. */
export const BUGSNAG_PATH = '/api/bugsnag';

export default function exportWebApp() {
  if (runningApp || WEB_ROOT) return;
  execFileSync('npm', ['run', 'export', '--workspace', '@nightjar/dev'], {
    cwd: new URL('../../..', import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: '',
      EXPO_PUBLIC_BUGSNAG_KEY: BUGSNAG_KEY,
      EXPO_PUBLIC_BUGSNAG_URL: BUGSNAG_PATH,
    },
  });
}
