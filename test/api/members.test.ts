import { problems } from '@nightjar/domain/problems';
import { addDays } from '@nightjar/domain/time/dates';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { listFulfilled, refusal } from '../support/client';
import { at, createCompany, PASSWORD, TODAY } from '../support/company';
import { listMailsTo, startServer } from '../support/server';

let server, company, admin, publicApi;
beforeAll(async () => {
  server = await startServer();
  publicApi = server.api();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await server.setClock(at('06:00'));
  company = await createCompany(server);
  admin = company.admin;
});

describe('invites', () => {
  const createInvite = () =>
    admin.api.createInvite({ email: `sam+${admin.member.email}`, role: 'scheduler' });
  const acceptInvite = ({ code, email }) =>
    publicApi.acceptInvite({ code, email, name: 'Sam', password: PASSWORD });
  const expectRejection = async (invite) =>
    expect((await refusal(acceptInvite(invite))).fields).toEqual({ code: problems.inviteCode });

  test('the mailed link adds its recipient with the invited role', async () => {
    const { email } = await createInvite();
    const [mail] = await listMailsTo(server, email);
    const link = new URL(/https:\S+/.exec(mail.text)[0]);
    expect(link.origin + link.pathname).toBe('https://nightjar.example.com/join');
    expect(await acceptInvite(Object.fromEntries(link.searchParams))).toMatchObject({
      member: { companyId: company.id, role: 'scheduler', takesVisits: false },
    });
  });

  test('an invite is rejected for any other email', async () => {
    await expectRejection({ ...(await createInvite()), email: 'other@example.com' });
  });

  test('an invite is accepted exactly once', async () => {
    const invite = await createInvite();
    expect(await listFulfilled([acceptInvite(invite), acceptInvite(invite)])).toHaveLength(1);
    await expectRejection(invite);
  });

  test('an accepted invite is not listed', async () => {
    await acceptInvite(await createInvite());
    expect((await admin.api.listInvites({})).items).toEqual([]);
  });

  test('a replaced invite is rejected', async () => {
    const replacedInvite = await createInvite();
    await createInvite();
    await expectRejection(replacedInvite);
  });

  test('a revoked invite is rejected', async () => {
    const { id } = await createInvite();
    await expectRejection(await admin.api.revokeInvite({ id }));
  });

  test('an invite expires after 7 days', async () => {
    const invite = await createInvite();
    await server.setClock(at('06:00', addDays(TODAY, 7)));
    await expectRejection(invite);
  });

  test('a member cannot be invited again', async () => {
    expect((await refusal(admin.api.createInvite(admin.member))).fields).toEqual({
      email: problems.alreadyMember,
    });
  });
});

describe('members', () => {
  test('are sorted by name, ignoring case and accents', async () => {
    for (const name of ['zoe', 'Émile', 'Fay']) await company.addMember(name);
    const { items } = await admin.api.listMembers({});
    expect(items.map(({ name }) => name)).toEqual(['Émile', 'Fay', 'Olive Owner', 'zoe']);
  });

  describe('after deactivation', () => {
    let ana;
    const signIn = () => publicApi.signIn({ email: ana.member.email, password: PASSWORD });
    const setActive = (active) => admin.api.updateMember({ id: ana.id, active });
    beforeEach(async () => {
      ana = await company.addMember('Ana Ruiz');
      await setActive(false);
    });

    test('cannot sign in', async () => {
      expect((await refusal(signIn())).status).toBe(401);
    });

    test('get no session back when reactivated', async () => {
      await setActive(true);
      expect((await refusal(ana.api.getMe({}))).status).toBe(401);
    });

    test('can sign in when reactivated', async () => {
      await setActive(true);
      expect((await signIn()).member.id).toBe(ana.id);
    });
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

  test('concurrent demotions of all admins leave one admin', async () => {
    const admins = [admin];
    while (admins.length < 6) admins.push(await company.addMember('Admin', 'admin'));
    expect(
      await listFulfilled(admins.map(({ id, api }) => api.updateMember({ id, role: 'scheduler' }))),
    ).toHaveLength(5);
    const { items } = await admin.api.listMembers({});
    expect(items.filter(({ role }) => role === 'admin')).toHaveLength(1);
  });
});
