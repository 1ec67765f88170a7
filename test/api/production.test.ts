import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { limits } from '@nightjar/domain/limits';
import { connect } from '@nightjar/server/db/connect';
import { generate } from 'selfsigned';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { refusal } from '../support/client';
import { createCompany, PASSWORD } from '../support/company';
import { createDatabase } from '../support/database';
import { startMailServer } from '../support/mail-and-relay';
import { buildProductionServer } from '../support/production-server';

const SCRIPT_PATH = `/_expo/static/js/web/index-${'0123abcd'.repeat(4)}.js`;
const INDEX_HTML = '<!doctype html><title>Nightjar</title>';

let build, database, db, pool, mailServer, serverA, serverB;

async function writeBuildFile(path, content) {
  await mkdir(dirname(join(build.outputDirectory, path)), { recursive: true });
  await writeFile(join(build.outputDirectory, path), content);
}
const startServer = (settings = {}) =>
  build.start({ databaseUrl: database.url, settings: { SMTP_URL: mailServer.url, ...settings } });
const pollValue = (getValue) => expect.poll(getValue, { timeout: 30_000 });

beforeAll(async () => {
  [build, database, mailServer] = await Promise.all([
    buildProductionServer(),
    createDatabase(),
    startMailServer(),
  ]);
  ({ db, pool } = connect(database.url));
  await writeBuildFile('.env', 'TRUST_PROXY=loopback');
  await writeBuildFile('client/dist/web/index.html', INDEX_HTML);
  await writeBuildFile(`client/dist/web${SCRIPT_PATH}`, 'void 0;'.repeat(1000));
  [serverA, serverB] = await Promise.all([startServer(), startServer()]);
});
afterAll(async () => {
  await Promise.all([serverA?.stop(), serverB?.stop(), db.destroy()]);
  await Promise.all([build.remove(), database.drop(), mailServer.down()]);
});

test('an invite created with a session from the other server is mailed', async () => {
  const { admin } = await createCompany(serverA);
  await serverB.api(admin.token).createInvite({ email: 'ana@example.com', role: 'technician' });
  await pollValue(() => mailServer.received).toMatchObject([{ to: ['ana@example.com'] }]);
});

test('the dev routes do not exist', async () => {
  expect((await fetch(`${serverA.origin}/dev/outbox`)).status).toBe(404);
});

test('an invalid setting fails startup with an error that names it', async () => {
  await expect(startServer({ PORT: 'eighty' })).rejects.toThrow(/PORT must be a port number$/);
});

test('the plan command activates a company', async () => {
  const { admin, id } = await createCompany(serverA);
  const options = { cwd: build.outputDirectory, env: { DATABASE_URL: database.url } };
  await promisify(execFile)(process.execPath, ['set-plan.js', id, 'active', 'annual'], options);
  expect(await admin.api.getPlan({})).toMatchObject({ subStatus: 'active', planTerm: 'annual' });
});

test('with TLS_CERT_FILE, the server accepts only TLS', async () => {
  const altNames = [{ type: 7, ip: '127.0.0.1' }];
  const keyPair = await generate(undefined, {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  await writeBuildFile('cert.pem', keyPair.cert);
  await writeBuildFile('key.pem', keyPair.private);
  const tlsServer = await startServer({ TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' });
  onTestFinished(() => tlsServer.stop());
  const [response] = await once(
    get(`${tlsServer.origin}/health`, { ca: keyPair.cert }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toBe('max-age=31536000');
  await expect(fetch(`${tlsServer.origin.replace('https', 'http')}/health`)).rejects.toThrow();
});

describe('the web app', () => {
  const fetchPage = (path) => fetch(serverA.origin + path, { headers: { accept: 'text/html' } });

  test.each(['/', '/schedule?date=2027-06-15'])(
    '%s returns index.html with its cache and security headers',
    async (path) => {
      const response = await fetchPage(path);
      expect(await response.text()).toBe(INDEX_HTML);
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'cache-control': 'no-cache',
        'content-security-policy': expect.stringContaining("script-src 'self';"),
        'referrer-policy': 'no-referrer',
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test('a hashed file is compressed, and cached as immutable', async () => {
    const response = await fetch(serverA.origin + SCRIPT_PATH);
    expect(await response.text()).toHaveLength(7000);
    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test('an unknown file or route returns 404 instead of index.html', async () => {
    const responses = [
      fetchPage('/api/v1/nothing'),
      ...['/old.js', '/.env', '/..%2f..%2f..%2f.env'].map((path) => fetch(serverA.origin + path)),
    ];
    expect((await Promise.all(responses)).map(({ status }) => status)).toEqual([
      404, 404, 404, 404,
    ]);
  });
});

describe('attempts', () => {
  const [OFFICE_IP, HOME_IP] = ['192.0.2.1', '192.0.2.2'];
  const postAuth = (server, clientIp, call, body) =>
    fetch(`${server.origin}/api/v1/auth/${call}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': clientIp,
        'x-forwarded-proto': 'https',
      },
      body: JSON.stringify(body),
    });

  test.each([
    ['sign-in', 'wrongPassword'],
    ['accept-invite', 'wrongCode'],
    ['reset-password', 'wrongCode'],
    ['forgot-password', 'resetMail'],
  ])('at %s are limited across servers, also when concurrent', async (call, kind) => {
    const body = {
      email: `${call}@example.com`,
      password: 'only a guess',
      code: 'ABCD2345',
      name: 'X',
    };
    const length = limits.attempts[kind].perPerson + 4;
    const responses = await Promise.all(
      Array.from({ length }, (_, index) =>
        postAuth(index % 2 ? serverA : serverB, HOME_IP, call, body),
      ),
    );
    const limitedResponses = responses.filter(({ status }) => status === 429);
    expect(limitedResponses).toHaveLength(4);
    expect(limitedResponses[0].headers.get('retry-after')).toMatch(/^[1-9]\d*$/);
    expect((await limitedResponses[0].json()).code).toBe('rate_limited');
  });

  describe('that exceed the limit for an email and an IP address', () => {
    const { perPerson, perSource } = limits.attempts.wrongPassword;
    const signIn = async ({ member }, clientIp, password = PASSWORD) =>
      (await postAuth(serverA, clientIp, 'sign-in', { email: member.email, password })).status;
    let owner, colleague;
    beforeAll(async () => {
      const company = await createCompany(serverA);
      [owner, colleague] = [company.admin, await company.addMember('Ana Ruiz')];
      for (let count = 0; count <= perSource; count++) await signIn(owner, OFFICE_IP, 'forgotten');
    });

    test('block that email only from that address', async () => {
      expect([await signIn(owner, OFFICE_IP), await signIn(owner, HOME_IP)]).toEqual([429, 200]);
    });

    test('do not block a colleague at that address', async () => {
      for (let count = 0; count <= perPerson; count++) {
        expect(await signIn(colleague, OFFICE_IP)).toBe(200);
      }
    });
  });
});

test('the log holds ids, and no token, search or stored value', async () => {
  const { admin, id, addCustomer } = await createCompany(serverA);
  await admin.api.listCustomers({ q: 'Secret' });
  await fetch(`${serverA.origin}/Secret?code=Secret`);
  // PostgreSQL quotes the row when the first check fails, and the value when the second does.
  await pool.query(
    'alter table customers add constraint broken check (city is null and notes::int > 0)',
  );
  onTestFinished(() => pool.query('alter table customers drop constraint broken'));
  for (const fields of [{ city: 'Secret' }, { notes: 'Secret\n    at Secret' }]) {
    expect((await refusal(addCustomer('Secret', fields))).status).toBe(500);
  }
  await pollValue(() => serverA.log.join()).toMatch(/23514.*broken.*22P02/);
  expect(serverA.log.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ companyId: id, route: '/api/v1/customers', statusCode: 200 }),
  );
  for (const secret of ['Secret', admin.token, admin.member.email, PASSWORD]) {
    expect(serverA.log.join()).not.toContain(secret);
  }
});

test('SIGTERM closes the listener and drains the requests in flight', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop('SIGKILL'));
  const { addCustomer } = await createCompany(server);
  const lockClient = await pool.connect();
  await lockClient.query('begin; lock table customers');
  const pendingRequest = addCustomer('Maria Test');
  const blockedInsertQuery = `select from pg_stat_activity
    where datname = current_database() and query like 'insert into "customers"%' and state = 'active'`;
  await pollValue(async () => (await pool.query(blockedInsertQuery)).rowCount).toBe(1);

  const exitCode = server.stop();
  await pollValue(() => fetch(`${server.origin}/health`).catch(() => 'refused')).toBe('refused');
  lockClient.release(true);
  expect((await pendingRequest).name).toBe('Maria Test');
  expect(await exitCode).toBe(0);
});
