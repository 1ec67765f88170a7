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

const SCRIPT = `/_expo/static/js/web/index-${'0123abcd'.repeat(4)}.js`;
const PAGE = '<!doctype html><title>Nightjar</title>';

let build, database, db, pool, mail, one, two;

async function write(path, content) {
  await mkdir(dirname(join(build.outputDirectory, path)), { recursive: true });
  await writeFile(join(build.outputDirectory, path), content);
}
const start = (settings = {}) =>
  build.start({ databaseUrl: database.url, settings: { SMTP_URL: mail.url, ...settings } });
const eventually = (read) => expect.poll(read, { timeout: 30_000 });

beforeAll(async () => {
  [build, database, mail] = await Promise.all([
    buildProductionServer(),
    createDatabase(),
    startMailServer(),
  ]);
  ({ db, pool } = connect(database.url));
  await write('.env', 'TRUST_PROXY=loopback');
  await write('client/dist/web/index.html', PAGE);
  await write(`client/dist/web${SCRIPT}`, 'void 0;'.repeat(1000));
  [one, two] = await Promise.all([start(), start()]);
});
afterAll(async () => {
  await Promise.all([one?.stop(), two?.stop(), db.destroy()]);
  await Promise.all([build.remove(), database.drop(), mail.down()]);
});

test('two servers started at once on an empty database share sessions and send mail', async () => {
  const { admin } = await createCompany(one);
  await two.api(admin.token).createInvite({ email: 'ana@example.com', role: 'technician' });
  await eventually(() => mail.received).toMatchObject([{ to: ['ana@example.com'] }]);
  expect((await fetch(`${one.origin}/dev/outbox`)).status).toBe(404);
});

test('a wrong setting stops the start, by name', async () => {
  await expect(start({ PORT: 'eighty' })).rejects.toThrow(/PORT must be a port number$/);
});

test('the plan command activates a company', async () => {
  const { admin, id } = await createCompany(one);
  const options = { cwd: build.outputDirectory, env: { DATABASE_URL: database.url } };
  await promisify(execFile)(process.execPath, ['set-plan.js', id, 'active', 'annual'], options);
  expect(await admin.api.getPlan({})).toMatchObject({ subStatus: 'active', planTerm: 'annual' });
});

test('given a certificate, it speaks TLS and nothing else', async () => {
  const altNames = [{ type: 7, ip: '127.0.0.1' }];
  const pair = await generate(undefined, {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  await write('cert.pem', pair.cert);
  await write('key.pem', pair.private);
  const secure = await start({ TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' });
  onTestFinished(() => secure.stop());
  const [response] = await once(get(`${secure.origin}/health`, { ca: pair.cert }), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toBe('max-age=31536000');
  await expect(fetch(`${secure.origin.replace('https', 'http')}/health`)).rejects.toThrow();
});

describe('the web app', () => {
  const open = (path) => fetch(one.origin + path, { headers: { accept: 'text/html' } });

  test.each(['/', '/schedule?date=2027-06-15'])(
    '%s is the page, checked anew each time',
    async (path) => {
      const response = await open(path);
      expect(await response.text()).toBe(PAGE);
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'cache-control': 'no-cache',
        'content-security-policy': expect.stringContaining("script-src 'self';"),
        'referrer-policy': 'no-referrer',
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test('a hashed file is compressed, and cached for good', async () => {
    const response = await fetch(one.origin + SCRIPT);
    expect(await response.text()).toHaveLength(7000);
    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test('a missing file or call is 404, not the page', async () => {
    const answers = [
      open('/api/v1/nothing'),
      ...['/old.js', '/.env', '/..%2f..%2f..%2f.env'].map((path) => fetch(one.origin + path)),
    ];
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

describe('attempts', () => {
  const [OFFICE, HOME] = ['192.0.2.1', '192.0.2.2'];
  const post = (server, from, call, body) =>
    fetch(`${server.origin}/api/v1/auth/${call}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': from,
        'x-forwarded-proto': 'https',
      },
      body: JSON.stringify(body),
    });

  test.each([
    ['sign-in', 'wrongPassword'],
    ['accept-invite', 'wrongCode'],
    ['reset-password', 'wrongCode'],
    ['forgot-password', 'resetMail'],
  ])('at %s are limited across servers, also when sent at once', async (call, kind) => {
    const guess = {
      email: `${call}@example.com`,
      password: 'only a guess',
      code: 'ABCD2345',
      name: 'X',
    };
    const length = limits.attempts[kind].perPerson + 4;
    const answers = await Promise.all(
      Array.from({ length }, (_, n) => post(n % 2 ? one : two, HOME, call, guess)),
    );
    const limited = answers.filter(({ status }) => status === 429);
    expect(limited).toHaveLength(4);
    expect(limited[0].headers.get('retry-after')).toMatch(/^[1-9]\d*$/);
    expect((await limited[0].json()).code).toBe('rate_limited');
  });

  test('by one person hold up neither their office nor themselves at home', async () => {
    const company = await createCompany(one);
    const [owner, colleague] = [company.admin, await company.addMember('Ana Ruiz')];
    const signIn = async ({ member }, from, password = PASSWORD) =>
      (await post(one, from, 'sign-in', { email: member.email, password })).status;
    const { perPerson, perSource } = limits.attempts.wrongPassword;
    for (let n = 0; n <= perSource; n++) await signIn(owner, OFFICE, 'forgotten');
    expect([await signIn(owner, OFFICE), await signIn(owner, HOME)]).toEqual([429, 200]);
    for (let n = 0; n <= perPerson; n++) expect(await signIn(colleague, OFFICE)).toBe(200);
  });
});

test('the log holds ids, and no token, search or stored value', async () => {
  const { admin, id, addCustomer } = await createCompany(one);
  await admin.api.listCustomers({ q: 'Secret' });
  await fetch(`${one.origin}/Secret?code=Secret`);
  // PostgreSQL quotes the row when the first check fails, and the value when the second does.
  await pool.query(
    'alter table customers add constraint broken check (city is null and notes::int > 0)',
  );
  onTestFinished(() => pool.query('alter table customers drop constraint broken'));
  for (const fields of [{ city: 'Secret' }, { notes: 'Secret\n    at Secret' }]) {
    expect((await refusal(addCustomer('Secret', fields))).status).toBe(500);
  }
  await eventually(() => one.log.join()).toMatch(/23514.*broken.*22P02/);
  expect(one.log.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ companyId: id, route: '/api/v1/customers', statusCode: 200 }),
  );
  for (const secret of ['Secret', admin.token, admin.member.email, PASSWORD]) {
    expect(one.log.join()).not.toContain(secret);
  }
});

test('SIGTERM lets a save under way finish, and takes no new connection', async () => {
  const leaving = await start();
  onTestFinished(() => leaving.stop('SIGKILL'));
  const { addCustomer } = await createCompany(leaving);
  const blocker = await pool.connect();
  await blocker.query('begin; lock table customers');
  const saving = addCustomer('Maria Test');
  const waiting = `select from pg_stat_activity
    where datname = current_database() and query like 'insert into "customers"%' and state = 'active'`;
  await eventually(async () => (await pool.query(waiting)).rowCount).toBe(1);

  const exitCode = leaving.stop();
  await eventually(() => fetch(`${leaving.origin}/health`).catch(() => 'refused')).toBe('refused');
  blocker.release(true);
  expect((await saving).name).toBe('Maria Test');
  expect(await exitCode).toBe(0);
});
