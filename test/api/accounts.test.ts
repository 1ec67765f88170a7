import { DAY, toIso } from '@nightjar/domain/time/dates';
import { problems } from '@nightjar/domain/problems';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createCompany, PASSWORD } from '../support/company';
import { startServer } from '../support/server';
import { getTableChecksums } from '../support/tables';

let server, company, admin, visitor;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  await server.setClock(at('06:00'));
  company = await createCompany(server);
  admin = company.admin;
  visitor = server.api();
});

const wait = (days) => server.setClock(toIso(server.clock() + days * DAY));
const mailsTo = async (email) => (await server.outbox()).mails.filter(({ to }) => to === email);
const successes = async (calls) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled');

describe('signing up and in', () => {
  test('a new company is on trial, can book its founder, and has catalogs', async () => {
    expect(await admin.api.getMe({})).toMatchObject({
      member: { role: 'admin', takesVisits: true, workingHours: { length: 5 } },
      company: {
        subStatus: 'trialing',
        trialEndsAt: at('06:00', '2027-06-22'),
        thirdPartyConsent: false,
      },
    });
    const names = async (list) => (await list({})).items.map(({ name }) => name);
    expect(await names(admin.api.listPests)).toEqual(
      expect.arrayContaining(['Cockroach', 'No activity found']),
    );
    expect(await names(admin.api.listTechniques)).toEqual(
      expect.arrayContaining(['Baiting', 'Inspection']),
    );
    expect(await names(admin.api.listProducts)).toEqual([]);
  });

  test('an address has one account, whatever its case, even in a race', async () => {
    const emails = ['twin@example.com', ' Twin@Example.com ', 'TWIN@example.com'];
    expect(
      await successes(emails.map((email) => createCompany(server, { email, companyName: 'Twin' }))),
    ).toHaveLength(1);
    expect((await server.pool.query("select from companies where name = 'Twin'")).rowCount).toBe(1);
    expect((await refusal(createCompany(server, { email: emails[0] }))).fields).toEqual({
      email: problems.emailTaken,
    });
  });

  test('any real zone is taken, and no other', async () => {
    const timeZone = 'America/Argentina/Buenos_Aires';
    expect((await createCompany(server, { timeZone })).admin.company.timeZone).toBe(timeZone);
    expect((await refusal(createCompany(server, { timeZone: 'Mars/Base' }))).fields).toEqual({
      timeZone: problems.timeZone,
    });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await refusal(visitor.signIn({ email: admin.member.email, password: 'guess' }));
    expect(wrong.status).toBe(401);
    expect(await refusal(visitor.signIn({ email: 'no@example.com', password: PASSWORD }))).toEqual(
      wrong,
    );
  });

  test('a password works however the keyboard composes its accents', async () => {
    const { member } = (await createCompany(server, { password: 'caf\u00e9 at dusk' })).admin;
    expect(
      await visitor.signIn({ email: member.email, password: 'cafe\u0301 at dusk' }),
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
      (await visitor.signIn({ email: admin.member.email, password: PASSWORD })).token,
    );
    await phone.registerDevice({ token: 'a phone', platform: 'ios' });
    await phone.signOut({});
    expect((await refusal(phone.getMe({}))).status).toBe(401);
    expect((await getTableChecksums(server, company.id)).devices).toBeNull();
    expect((await admin.api.getMe({})).member.id).toBe(admin.id);
  });

  test('a session lasts 30 days from its last use', async () => {
    for (let month = 0; month < 2; month++) {
      await wait(29);
      await admin.api.getMe({});
    }
    await wait(30);
    expect((await refusal(admin.api.getMe({}))).status).toBe(401);
  });

  test('what has lapsed is deleted', async () => {
    await admin.api.createInvite({ email: 'late@example.com', role: 'admin' });
    await company.addCustomer('Maria Test', { operationId: 'once' });
    await visitor.forgotPassword({ email: admin.member.email });
    const kept = async () => {
      const sums = await getTableChecksums(server, company.id);
      return ['reset_codes', 'invites', 'sessions', 'operations'].filter((table) => sums[table]);
    };
    expect(await kept()).toHaveLength(4);
    await wait(31);
    expect(await kept()).toEqual(['operations']);
    await wait(60);
    expect(await kept()).toEqual([]);
  });
});

describe('a forgotten password', () => {
  const password = 'a new password';
  async function requestCode({ email }) {
    await visitor.forgotPassword({ email });
    return { email, password, code: /\b[A-Z2-9]{8}\b/.exec((await mailsTo(email)).at(-1).text)[0] };
  }

  test('the mailed code sets a new one, once, and ends other sessions', async () => {
    const reset = await requestCode(admin.member);
    const typed = { ...reset, code: reset.code.toLowerCase().replace(/..../, ' $&-') };
    expect(await successes([1, 2, 3].map(() => visitor.resetPassword(typed)))).toHaveLength(1);
    expect((await refusal(admin.api.getMe({}))).status).toBe(401);
    expect((await refusal(visitor.signIn({ ...reset, password: PASSWORD }))).status).toBe(401);
    expect((await visitor.signIn(reset)).member.id).toBe(admin.id);
  });

  test('a code is good for its own account only, and for half an hour', async () => {
    const { member } = await company.addMember('Ana Ruiz');
    const reset = await requestCode(member);
    const refused = { status: 400, fields: { code: problems.resetCode } };
    for (const email of [admin.member.email, 'no@example.com']) {
      expect(await refusal(visitor.resetPassword({ ...reset, email }))).toMatchObject(refused);
    }
    await server.setClock(at('06:30'));
    expect(await refusal(visitor.resetPassword(reset))).toMatchObject(refused);
  });

  test('an unknown address is answered like any other, and gets no mail', async () => {
    await visitor.forgotPassword({ email: 'no@example.com' });
    expect(await mailsTo('no@example.com')).toEqual([]);
  });
});

describe('invites', () => {
  const invite = () =>
    admin.api.createInvite({ email: `sam+${admin.member.email}`, role: 'scheduler' });
  const accept = ({ code, email }) =>
    visitor.acceptInvite({ code, email, name: 'Sam', password: PASSWORD });
  const expectRefused = async (given) =>
    expect((await refusal(accept(given))).fields).toEqual({ code: problems.inviteCode });

  test("the mail's link lets its addressee join once, in the given role", async () => {
    const { email } = await invite();
    const link = new URL(/https:\S+/.exec((await mailsTo(email))[0].text)[0]);
    expect(link.origin + link.pathname).toBe('https://nightjar.example.com/join');
    const given = Object.fromEntries(link.searchParams);
    await expectRefused({ ...given, email: 'other@example.com' });
    expect(await successes([accept(given), accept(given)])).toMatchObject([
      { value: { member: { companyId: company.id, role: 'scheduler', takesVisits: false } } },
    ]);
    await expectRefused(given);
    expect((await admin.api.listInvites({})).items).toEqual([]);
  });

  test('one that was replaced, withdrawn or left for 7 days is refused', async () => {
    const [replaced, withdrawn] = [await invite(), await invite()];
    await expectRefused(replaced);
    await expectRefused(await admin.api.revokeInvite({ id: withdrawn.id }));
    const left = await invite();
    await wait(7);
    await expectRefused(left);
  });

  test('a member cannot be invited again', async () => {
    expect((await refusal(admin.api.createInvite(admin.member))).fields).toEqual({
      email: problems.alreadyMember,
    });
  });
});

describe('members', () => {
  test('are listed by name, whatever its case and accents', async () => {
    for (const name of ['zoe', 'Émile', 'Fay']) await company.addMember(name);
    const { items } = await admin.api.listMembers({});
    expect(items.map(({ name }) => name)).toEqual(['Émile', 'Fay', 'Olive Owner', 'zoe']);
  });

  test('deactivation ends access, and reactivation brings no session back', async () => {
    const { id, api, member } = await company.addMember('Ana Ruiz');
    const signIn = () => visitor.signIn({ email: member.email, password: PASSWORD });
    await admin.api.updateMember({ id, active: false });
    expect((await refusal(signIn())).status).toBe(401);
    await admin.api.updateMember({ id, active: true });
    expect((await refusal(api.getMe({}))).status).toBe(401);
    expect((await signIn()).member.id).toBe(id);
  });

  test('nobody can raise their own role', async () => {
    const { api, id } = await company.addMember('Ana Ruiz');
    const changes = { id: admin.id, role: 'admin', pushEnabled: false };
    expect(await api.updateMe(changes)).toMatchObject({
      id,
      role: 'technician',
      pushEnabled: false,
    });
  });

  test.each([
    ['active', false],
    ['role', 'scheduler'],
  ])('the last admin cannot set %s to %s', async (field, value) => {
    const { fields } = await refusal(admin.api.updateMember({ id: admin.id, [field]: value }));
    expect(fields).toEqual({ [field]: problems.lastAdmin });
  });

  test('when all admins step down at once, one stays', async () => {
    const all = [admin];
    while (all.length < 6) all.push(await company.addMember('Admin', 'admin'));
    expect(
      await successes(all.map(({ id, api }) => api.updateMember({ id, role: 'scheduler' }))),
    ).toHaveLength(5);
    const { items } = await admin.api.listMembers({});
    expect(items.filter(({ role }) => role === 'admin')).toHaveLength(1);
  });
});
