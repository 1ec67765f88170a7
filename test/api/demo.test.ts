import { generateCompany } from '@nightjar/dev/server/demo/generate-company';
import { loadDemo } from '@nightjar/dev/server/demo/load-demo';
import { DEMO_PASSWORD, demoLogins } from '@nightjar/dev/server/demo/logins';
import { addDays, datesBetween, toIso } from '@nightjar/domain/time/dates';
import { dateOf, daySpan } from '@nightjar/domain/time/zone';
import { hasOnCrew, overlapping, selectVisits } from '@nightjar/server/visits/select-visits';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { at, TODAY, ZONE } from '../support/company';
import { startServer } from '../support/server';

const CLOCK_CHANGE_SUNDAY = '2027-03-14';

let server;
beforeAll(async () => {
  server = await startServer({ now: at('11:00', CLOCK_CHANGE_SUNDAY) });
});
afterAll(() => server.stop());

describe('the demo', () => {
  beforeAll(async () => {
    const context = { db: server.db, now: server.clock() };
    await Promise.all([loadDemo(context), loadDemo(context)]);
  });

  async function signIn(email) {
    const session = await server.api().signIn({ email, password: DEMO_PASSWORD });
    return { ...session, api: server.api(session.token) };
  }

  test('is stored once when two servers load it concurrently', async () => {
    const companies = server.db.selectFrom('companies').select(['name', 'subStatus']);
    expect(await companies.execute()).toEqual([
      { name: 'Port Alder Pest Control', subStatus: 'active' },
    ]);
  });

  test('sends no message while loading', async () => {
    expect(await server.outbox()).toEqual({ pushes: [], mails: [] });
  });

  test.each(Object.entries(demoLogins()))(
    'has visits for the %s login on each day of the first week',
    async (role, email) => {
      const { api, member, company } = await signIn(email);
      expect(member.role).toBe(role);
      const today = dateOf(server.clock(), company.timeZone);
      for (const date of datesBetween(today, addDays(today, 6))) {
        const { start, end } = daySpan(date, company.timeZone);
        const { items } = await api.listVisits({ from: toIso(start), to: toIso(end) });
        expect(items, date).not.toEqual([]);
      }
    },
  );

  test('has a service record on exactly the completed visits', async () => {
    const { rows } = await server.pool.query(`
      select distinct status from visits v
      where exists (select from visit_pests where company_id = v.company_id and visit_id = v.id)
        <> (status = 'completed')`);
    expect(rows).toEqual([]);
  });

  test("has each visit's original time and technician in its history", async () => {
    const { api } = await signIn(demoLogins().admin);
    const { items } = await api.listVisits({ from: toIso(server.clock()) });
    const [{ id, startAt, durationMin, technicianId }] = items;
    expect((await api.listVisitEvents({ id })).items.at(-1)).toMatchObject({
      kind: 'booked',
      after: { startAt, durationMin, technicianId },
    });
  });

  test('has items that need attention', async () => {
    const { api } = await signIn(demoLogins().scheduler);
    expect((await api.countAttention({})).byKind).toMatchObject({
      caught: expect.any(Number),
      missed: 2,
      left_in_progress: 1,
    });
  });
});

describe('generateCompany', () => {
  const smallShape = { customers: 40, visits: 120, daysBack: 3, daysAhead: 3 };
  let companyCount = 0;

  async function generateSmallCompany({ now = at('06:00', TODAY), seed = 1 }) {
    const mailDomain = `company${++companyCount}.example.com`;
    const context = { db: server.db, now: Date.parse(now) };
    const generated = await generateCompany(context, { ...smallShape, seed, mailDomain });
    return { ...generated, visitQuery: selectVisits({ ...context, company: generated.company }) };
  }

  describe.each([
    ['Monday', '00:05', '2027-06-14'],
    ['Tuesday', '07:30', '2027-06-15'],
    ['Wednesday', '12:15', '2027-06-16'],
    ['Thursday', '16:55', '2027-06-17'],
    ['Friday', '20:10', '2027-06-18'],
    ['Saturday', '10:00', '2027-06-19'],
    ['Sunday', '23:55', '2027-06-20'],
  ])('on %s at %s', (_weekday, clock, date) => {
    let company;
    beforeAll(async () => {
      company = await generateSmallCompany({ now: at(clock, date) });
    });

    const listVisitsToday = ({ id }) =>
      company.visitQuery
        .where(hasOnCrew(id))
        .where(overlapping(daySpan(date, ZONE)))
        .execute();

    test('gives every technician visits that day', async () => {
      for (const technician of company.technicians) {
        expect(await listVisitsToday(technician), technician.name).not.toEqual([]);
      }
    });

    test('leaves the technician login a visit to start', async () => {
      const login = company.technicians.find(({ email }) => email === company.logins.technician);
      expect((await listVisitsToday(login)).map(({ status }) => status)).toContain('scheduled');
    });
  });

  async function generateVisitKeys(seed) {
    const visits = await (await generateSmallCompany({ seed })).visitQuery.execute();
    return visits.map((visit) => visit.startAt + visit.serviceType + visit.addressLine).sort();
  }

  test('is determined by its seed', async () => {
    const visitKeys = await generateVisitKeys(7);
    expect(await generateVisitKeys(7)).toEqual(visitKeys);
    expect(await generateVisitKeys(8)).not.toEqual(visitKeys);
  });

  test('meets the requested visit count to within 10%', async () => {
    const { length: visitCount } = await generateVisitKeys(7);
    expect(Math.abs(visitCount / smallShape.visits - 1)).toBeLessThan(0.1);
  });
});
