import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createMemoryServer } from '../memory-server/memory-server';
import { refusal } from '../support/client';
import { at, createTeam, PASSWORD, TODAY } from '../support/company';
import { startServer } from '../support/server';

describe.each([
  ['the real server', startServer],
  ['the in-memory server', createMemoryServer],
])('%s', (_name, start) => {
  let server, team;
  beforeAll(async () => void (server = await start()));
  afterAll(() => server.stop?.());
  beforeEach(async () => {
    await server.setClock(at('06:00'));
    team = await createTeam(server);
  });

  const ref = ({ id, version }) => ({ id, version });
  const named = ({ items }, name) => items.find((entry) => entry.name === name).id;
  const begin = async (clock) => team.ana.api.startVisit(ref(await team.book(clock)));
  const complete = async (visit, fields) =>
    team.ana.api.completeVisit({
      ...ref(visit),
      pests: [{ pestId: named(await team.api.listPests({}), 'Cockroach') }],
      techniqueIds: [named(await team.api.listTechniques({}), 'Baiting')],
      priceCents: 15000,
      ...fields,
    });

  test('signs up into a 7-day trial, signs in and signs out', async () => {
    const { member, company } = team.admin;
    expect(company).toMatchObject({
      name: 'Alpha Pests',
      subStatus: 'trialing',
      trialEndsAt: at('06:00', '2027-06-22'),
    });
    expect(member).toMatchObject({ role: 'admin', takesVisits: true });
    const email = ` ${member.email.toUpperCase()} `;
    expect((await refusal(server.api().signIn({ email, password: 'not this one' }))).status).toBe(
      401,
    );
    const api = server.api((await server.api().signIn({ email, password: PASSWORD })).token);
    expect(await api.getMe({})).toEqual({ member, company });
    await api.signOut({});
    expect((await refusal(api.getMe({}))).code).toBe('unauthenticated');
  });

  test('accepts an invite once, from its own address', async () => {
    const { code, email } = await team.api.createInvite({
      email: `sam.${team.id}@example.com`,
      role: 'scheduler',
    });
    const accept = (address) =>
      server.api().acceptInvite({ code, email: address, name: 'Sam', password: PASSWORD });
    expect((await refusal(accept('other@example.com'))).fields).toHaveProperty('code');
    expect((await accept(email)).member).toMatchObject({
      companyId: team.id,
      role: 'scheduler',
      takesVisits: false,
    });
    expect((await refusal(accept(email))).fields).toHaveProperty('code');
  });

  test('saves, checks and finds customers', async () => {
    const { id } = await team.addCustomer('Café Peña');
    const saved = await team.api.updateCustomer({ id, phone: '555.010.9988' });
    expect((await team.api.listCustomers({ q: 'PENA cafe' })).items).toEqual([saved]);
    expect((await team.api.listCustomers({ q: '(555) 010-9988' })).items).toEqual([saved]);
    const { fields } = await refusal(team.addCustomer(' ', { phone: '123', email: 'nope' }));
    expect(Object.keys(fields)).toEqual(['name', 'phone', 'email']);
  });

  test('refuses an overlap with the clashing visit, and takes the next hour', async () => {
    const visit = await team.book('09:00');
    const refused = await refusal(team.book('09:30', { durationMin: 30 }));
    expect([refused.status, refused.code, refused.visit]).toEqual([409, 'visit_conflict', visit]);
    const next = await team.book('10:00');
    expect((await team.api.listVisits({ from: at('09:59'), to: at('10:01') })).items).toEqual([
      visit,
      next,
    ]);
  });

  test('refuses a stale version with the visit as it now is', async () => {
    const visit = await team.book('09:00');
    const noted = await team.api.updateVisit({ ...ref(visit), notes: 'Dog' });
    expect(await refusal(team.api.cancelVisit(ref(visit)))).toMatchObject({
      code: 'version_mismatch',
      visit: noted,
    });
  });

  test('refuses a booking in time off', async () => {
    const timeOff = await team.api.createTimeOff({
      memberId: team.ana.id,
      startAt: at('08:00'),
      endAt: at('12:00'),
    });
    expect(await refusal(team.book('09:00'))).toMatchObject({ code: 'time_off', timeOff });
  });

  test('shows a technician only their own visits and customers', async () => {
    const { id } = await team.book('09:00');
    await team.addCustomer('Lotus Kitchen');
    expect((await team.ana.api.listCustomers({})).items).toEqual([team.customer]);
    expect((await team.ben.api.listCustomers({})).items).toEqual([]);
    expect((await refusal(team.ben.api.getVisit({ id }))).status).toBe(404);
    expect((await refusal(team.ana.api.createCustomer({ name: 'Mine' }))).status).toBe(403);
  });

  test('completes only with a whole record, and once', async () => {
    const visit = await begin('06:00');
    expect((await refusal(complete(visit, { pests: [] }))).fields).toHaveProperty('pests');
    expect((await team.api.getVisit({ id: visit.id })).status).toBe('in_progress');
    const gel = await team.api.createProduct({ name: 'Gel bait', unit: 'g' });
    const record = {
      operationId: 'once',
      products: [{ productId: gel.id, quantity: 20, unit: 'g' }],
    };
    expect(await complete(visit, record)).toEqual(await complete(visit, record));
    expect(await team.api.getVisit({ id: visit.id })).toMatchObject({
      status: 'completed',
      version: 3,
      pests: [{ name: 'Cockroach' }],
      products: [{ name: 'Gel bait', quantity: 20, unit: 'g' }],
      techniques: [{ name: 'Baiting' }],
    });
  });

  test('sweeps a visit to missed 12 hours after its end, keeping its version', async () => {
    const { id } = await team.book('09:00');
    await server.setClock(at('21:59'));
    expect((await team.api.getVisit({ id })).status).toBe('scheduled');
    await server.setClock(at('23:00'));
    expect(await team.api.getVisit({ id })).toMatchObject({ status: 'missed', version: 1 });
  });

  test('leaves a waived visit out of revenue and the average ticket', async () => {
    await complete(await begin('01:00'), { priceCents: 10000, paymentStatus: 'paid' });
    await complete(await begin('02:00'), { priceCents: 20000, paymentStatus: 'unpaid' });
    await complete(await begin('03:00'), { priceCents: 5000, paymentStatus: 'waived' });
    expect(await team.api.getReport({ from: '2027-06-09', to: TODAY })).toMatchObject({
      completedCount: 3,
      revenueCents: 30000,
      averageTicketCents: 15000,
      topPests: [{ name: 'Cockroach', count: 3 }],
    });
  });

  test('lets an expired company read, export and ask for deletion, but not write', async () => {
    const later = at('06:00', '2027-06-22');
    await server.setClock(later);
    expect((await refusal(team.addCustomer('Late'))).code).toBe('company_expired');
    expect(await team.api.exportCustomers({})).toContain('Harbor Bakery');
    expect(await team.api.requestDeletion({})).toMatchObject({
      subStatus: 'expired',
      deletionRequestedAt: later,
    });
    expect((await team.api.cancelDeletion({})).deletionRequestedAt).toBeNull();
  });

  test('swaps two visits in one call', async () => {
    const [first, second] = [await team.book('09:00'), await team.book('10:00')];
    const moves = [
      { ...ref(first), startAt: second.startAt },
      { ...ref(second), startAt: first.startAt },
    ];
    expect((await team.api.moveVisits({ moves })).items).toMatchObject([
      { id: first.id, startAt: at('10:00') },
      { id: second.id, startAt: at('09:00') },
    ]);
  });

  test('applies no move if one of them conflicts', async () => {
    const visits = [await team.book('09:00'), await team.book('10:00')];
    const moves = visits.map((visit) => ({ ...ref(visit), startAt: at('14:00') }));
    expect((await refusal(team.api.moveVisits({ moves }))).code).toBe('visit_conflict');
    expect((await team.api.listVisits({})).items).toEqual(visits);
  });

  test("refuses to clear a completed visit's price", async () => {
    const visit = await complete(await begin('09:00'));
    const request = team.api.updateVisit({ ...ref(visit), priceCents: null });
    expect((await refusal(request)).fields).toHaveProperty('priceCents');
  });
});
