import { randomUUID } from 'node:crypto';
import type { Session } from '@nightjar/domain/model/account';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { at, createCompany, createTeam, type Team } from '../support/company';
import { reachServer, withOwnServer, type AppServer } from './support/app-server';
import { runningApp, webRoot } from './support/web-app';

export { expect };

interface Fixtures {
  /** Where the browser's and the server's clocks start. Both run on from there. */
  now: string;
  /** Console and page errors that the test provokes. Any other fails it. */
  expectedErrors: RegExp | undefined;
  /** A new company with only its admin. */
  company: Awaited<ReturnType<typeof createCompany>>;
  /** A new company with two technicians and a customer. */
  team: Team;
  /** Opens the app signed in, in `page` unless another is given. */
  open: (person: Session, path?: string, where?: Page) => Promise<Page>;
  /** A page in another browser, which shares no storage with the first. */
  newDevice: () => Promise<Page>;
  /** Sets the clock of the server, which runs the jobs then due, and of every browser. */
  setClock: (now: string) => Promise<void>;
  devices: {
    all: BrowserContext[];
    add: (context: BrowserContext, now: string | number) => Promise<void>;
  };
}

/** Chromium's own line about each refused or failed request. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Runs before every page load but acts once, so that a sign-out outlasts a reload. */
function storeSession({ token, member, company, once }: Session & { once: string }) {
  if (!location.protocol.startsWith('http') || sessionStorage.getItem(once)) return;
  sessionStorage.setItem(once, 'done');
  localStorage.setItem('nightjar.token', token);
  localStorage.setItem('nightjar.identity', JSON.stringify({ member, company }));
}

export const test = base.extend<Fixtures, { server: AppServer }>({
  now: [at('08:00'), { option: true }],
  expectedErrors: [undefined, { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    ({}, use) => (runningApp ? use(reachServer(runningApp)) : withOwnServer(webRoot, use)),
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.appUrl),

  devices: [
    async ({ server, context, now, expectedErrors }, use) => {
      const all: BrowserContext[] = [];
      const errors: string[] = [];
      async function add(device: BrowserContext, time: string | number) {
        all.push(device);
        device.on('weberror', (thrown) =>
          errors.push(thrown.error().stack || thrown.error().message),
        );
        device.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
        await device.clock.install({ time });
      }

      await server.setClock(now);
      await add(context, now);
      await use({ all, add });
      const unexpected = errors.filter(
        (text) => !NETWORK_NOISE.test(text) && !expectedErrors?.test(text),
      );
      await Promise.all(all.slice(1).map((device) => device.close()));
      expect(unexpected, 'errors in the browser').toEqual([]);
    },
    { auto: true },
  ],

  company: async ({ server }, use) => use(await createCompany(server)),

  team: async ({ server }, use) => use(await createTeam(server)),

  open: ({ page }, use) =>
    use(async ({ token, member, company }, path = '/', where = page) => {
      await where.addInitScript(storeSession, { token, member, company, once: randomUUID() });
      await where.goto(path);
      return where;
    }),

  newDevice: ({ browser, devices, page }, use) =>
    use(async () => {
      const device = await browser.newContext();
      await devices.add(device, await page.evaluate(() => Date.now()));
      return device.newPage();
    }),

  setClock: ({ server, devices }, use) =>
    use(async (now) => {
      await server.setClock(now);
      await Promise.all(devices.all.map(({ clock }) => clock.setSystemTime(now)));
    }),
});
