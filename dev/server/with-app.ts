import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { loadDemo } from './demo/load-demo';
import { DEMO_PASSWORD, demoLogins } from './demo/logins';
import { launchDevServer } from './launch';

const { server, appPort } = await launchDevServer(({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  ')}`),
);
await loadDemo({ db: server.db, now: server.clock() });

const expo = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--port', `${appPort}`],
  {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise each screen that loads on demand waits for a bundle of its own.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_API_URL: server.origin,
      ...process.env,
    },
  },
);
process.once('exit', () => expo.kill());
expo.once('exit', (code) => process.exit(code ?? 0));

const logins = demoLogins();
console.log(`
Nightjar:  http://localhost:${appPort}
Its API:   ${server.origin}

Test logins, all with the password ${DEMO_PASSWORD}
  Admin       ${logins.admin}
  Scheduler   ${logins.scheduler}
  Technician  ${logins.technician}
`);
