import { DAY, toIso } from '@nightjar/domain/time/dates';
import { problems } from '@nightjar/domain/problems';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { listFulfilled, refusal } from '../support/client';
import { at, createCompany, PASSWORD } from '../support/company';
import { listMailsTo, startServer } from '../support/server';
import { getTableChecksums } from '../support/tables';

let server, company, admin, publicApi;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  await server.setClock(at('06:00'));
  company = await createCompany(server);
  admin = company.admin;
  publicApi = server.api();
});

const advanceDays = (days) => server.setClock(toIso(server.clock() + days * DAY));

describe('signing up and in', () => {
  test('a new company is on trial, with a bookable admin', async () => {
    expect(await admin.api.getMe({})).toMatchObject({
      member: { role: 'admin', takesVisits: true, workingHours: { length: 5 } },
      company: {
        subStatus: 'trialing',
        trialEndsAt: at('06:00', '2027-06-22'),
        thirdPartyConsent: false,
      },
    });
  });

  test('a new company has the starter catalogs', async () => {
    const listNames = async (list) => (await list({})).items.map(({ name }) => name);
    expect(await listNames(admin.api.listPests)).toEqual(
      expect.arrayContaining(['Cockroach', 'No activity found']),
    );
    expect(await listNames(admin.api.listTechniques)).toEqual(
      expect.arrayContaining(['Baiting', 'Inspection']),
    );
    expect(await listNames(admin.api.listProducts)).toEqual([]);
  });

  test('concurrent sign-ups with one email in different case create one company', async () => {
    const emails = ['twin@example.com', ' Twin@Example.com ', 'TWIN@example.com'];
    expect(
      await listFulfilled(
        emails.map((email) => createCompany(server, { email, companyName: 'Twin' })),
      ),
    ).toHaveLength(1);
    expect((await server.pool.query("select from companies where name = 'Twin'")).rowCount).toBe(1);
  });

  test('a registered email is rejected', async () => {
    expect((await refusal(createCompany(server, { email: admin.member.email }))).fields).toEqual({
      email: problems.emailTaken,
    });
  });

  test('an IANA time zone is accepted', async () => {
    const timeZone = 'America/Argentina/Buenos_Aires';
    expect((await createCompany(server, { timeZone })).admin.company.timeZone).toBe(timeZone);
  });

  test('an unknown time zone is rejected', async () => {
    expect((await refusal(createCompany(server, { timeZone: 'Mars/Base' }))).fields).toEqual({
      timeZone: problems.timeZone,
    });
  });

  test('a wrong password and an unknown email get the same response', async () => {
    const wrongPasswordError = await refusal(
      publicApi.signIn({ email: admin.member.email, password: 'guess' }),
    );
    expect(wrongPasswordError.status).toBe(401);
    expect(
      await refusal(publicApi.signIn({ email: 'no@example.com', password: PASSWORD })),
    ).toEqual(wrongPasswordError);
  });

  test('a password matches in either Unicode normalization form', async () => {
    const { member } = (await createCompany(server, { password: 'caf\u00e9 at dusk' })).admin;
    expect(
      await publicApi.signIn({ email: member.email, password: 'cafe\u0301 at dusk' }),
    ).toMatchObject({ member });
  });

  test('passwords are stored under Argon2id, and tokens as hashes', async () => {
    const { rows } = await server.pool.query(
      `select password_hash from users join sessions using (company_id)
       where token_hash = sha256(convert_to($1, 'utf8'))`,
      [admin.token],
    );
    expect(rows).toEqual([
      { password_hash: expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2/) },
    ]);
  });

  test('signing out ends that session and its device, and no other', async () => {
    const phone = server.api(
      (await publicApi.signIn({ email: admin.member.email, password: PASSWORD })).token,
    );
    await phone.registerDevice({ token: 'a phone', platform: 'ios' });
    await phone.signOut({});
    expect((await refusal(phone.getMe({}))).status).toBe(401);
    expect((await getTableChecksums(server, company.id)).devices).toBeNull();
    expect((await admin.api.getMe({})).member.id).toBe(admin.id);
  });

  test('a session lasts 30 days from its last use', async () => {
    for (let month = 0; month < 2; month++) {
      await advanceDays(29);
      await admin.api.getMe({});
    }
    await advanceDays(30);
    expect((await refusal(admin.api.getMe({}))).status).toBe(401);
  });

  test('expired rows are deleted', async () => {
    await admin.api.createInvite({ email: 'late@example.com', role: 'admin' });
    await company.addCustomer('Maria Test', { operationId: 'once' });
    await publicApi.forgotPassword({ email: admin.member.email });
    const listNonEmptyTables = async () => {
      const checksums = await getTableChecksums(server, company.id);
      return ['reset_codes', 'invites', 'sessions', 'operations'].filter(
        (table) => checksums[table],
      );
    };
    expect(await listNonEmptyTables()).toHaveLength(4);
    await advanceDays(31);
    expect(await listNonEmptyTables()).toEqual(['operations']);
    await advanceDays(60);
    expect(await listNonEmptyTables()).toEqual([]);
  });
});

describe('a forgotten password', () => {
  const password = 'a new password';
  async function requestCode({ email }) {
    await publicApi.forgotPassword({ email });
    return {
      email,
      password,
      code: /\b[A-Z2-9]{8}\b/.exec((await listMailsTo(server, email)).at(-1).text)[0],
    };
  }

  const expectedError = { status: 400, fields: { code: problems.resetCode } };

  test('the mailed code replaces the password', async () => {
    const reset = await requestCode(admin.member);
    await publicApi.resetPassword(reset);
    expect((await refusal(publicApi.signIn({ ...reset, password: PASSWORD }))).status).toBe(401);
    expect((await publicApi.signIn(reset)).member.id).toBe(admin.id);
  });

  test('a code typed in lower case with separators is accepted exactly once', async () => {
    const reset = await requestCode(admin.member);
    const input = { ...reset, code: reset.code.toLowerCase().replace(/..../, ' $&-') };
    expect(await listFulfilled([1, 2, 3].map(() => publicApi.resetPassword(input)))).toHaveLength(
      1,
    );
  });

  test('a reset ends the existing sessions', async () => {
    await publicApi.resetPassword(await requestCode(admin.member));
    expect((await refusal(admin.api.getMe({}))).status).toBe(401);
  });

  test('a code is rejected for any other email', async () => {
    const reset = await requestCode((await company.addMember('Ana Ruiz')).member);
    for (const email of [admin.member.email, 'no@example.com']) {
      expect(await refusal(publicApi.resetPassword({ ...reset, email }))).toMatchObject(
        expectedError,
      );
    }
  });

  test('a code expires after 30 minutes', async () => {
    const reset = await requestCode(admin.member);
    await server.setClock(at('06:30'));
    expect(await refusal(publicApi.resetPassword(reset))).toMatchObject(expectedError);
  });

  test('a request for an unknown email succeeds and sends no mail', async () => {
    await publicApi.forgotPassword({ email: 'no@example.com' });
    expect(await listMailsTo(server, 'no@example.com')).toEqual([]);
  });
});
