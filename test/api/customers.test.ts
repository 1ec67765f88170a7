import { problems } from '@nightjar/domain/problems';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildWeeklySeries } from '../support/populated-company';
import { refusal } from '../support/client';
import { at, createTeam } from '../support/company';
import { startAndCompleteVisit } from '../support/service-record';
import { startServer } from '../support/server';

let server, team;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const newTeam = async () => void (team = await createTeam(server));

async function allPages(list, input) {
  const { items, nextCursor: cursor } = await list(input);
  return cursor ? [...items, ...(await allPages(list, { ...input, cursor }))] : items;
}
const names = async (filter = {}, api = team.api) =>
  (await allPages(api.listCustomers, filter)).map(({ name }) => name);

describe('search', () => {
  beforeAll(async () => {
    await newTeam();
    await team.addCustomer('Café Peña, Inc.', { phone: '06 12 34 56 78', city: 'Łódź' });
    await team.addCustomer('Mary O’Brien-Smith', {
      addressLine: '4 Hauptstraße',
      postalCode: 'SW1A 1AA',
    });
    await team.addCustomer('100% Clean_Co\\!');
  });

  test.each([
    [
      'Café Peña, Inc.',
      ['cafe pena', ' PEÑA   café ', 'pen\u0303a', 'lodz', '+33 6 12 34 56 78', '06 12 34 56'],
    ],
    [
      'Harbor Bakery',
      [
        '5550102030',
        '555.010.2030',
        '+1 (555) 010-2030',
        '010-20',
        'quay st. bakery',
        'harbor-bakery',
      ],
    ],
    [
      'Mary O’Brien-Smith',
      ["o'brien", 'obrien', 'Smith, Mary', 'hauptstrasse', 'sw1a1aa', 'SW1A 1AA'],
    ],
    ['100% Clean_Co\\!', ['%', '％', '_', '\\', '!']],
  ])('finds %s', async (name, queries) => {
    for (const q of queries) expect(await names({ q }), q).toEqual([name]);
  });

  test.each(['h_rbor', 'h%r', 'harbor cafe', '555 010 9999'])('finds nobody for %s', async (q) => {
    expect(await names({ q })).toEqual([]);
  });

  test("follows a customer's sites as they come, change and go", async () => {
    const labels = ['Windmill', 'Granary', 'Depot', 'Kiosk'];
    const [{ id }] = await Promise.all(
      labels.map((label) => team.api.createSite({ customerId: team.customer.id, label })),
    );
    expect(await names({ q: `harbor ${labels.join(' ')}` })).toEqual(['Harbor Bakery']);
    await team.api.updateSite({ id, addressLine: '9 Élm Row' });
    expect(await names({ q: 'elm row' })).toEqual(['Harbor Bakery']);
    await team.api.deleteSite({ id });
    expect(await names({ q: 'windmill' })).toEqual([]);
  });

  test('pages hold every match once and in order, for common and rare terms', async () => {
    await newTeam();
    await team.api.deleteCustomer({ id: team.customer.id });
    const all = Array.from(
      { length: 1300 },
      (_, n) => `${1000 + Math.floor(n / 3)} ${n < 1200 ? 'Ash' : 'Yew'}`,
    );
    await server.pool.query(
      `insert into customers (company_id, name, type, created_at, updated_at)
       select $1, unnest($2::text[]), 'residential', $3, $3`,
      [team.id, all, at('06:00')],
    );
    for (const q of ['', 'Ash', 'Yew', '7']) {
      expect(await names({ q })).toEqual(all.filter((name) => name.includes(q)));
    }
  });
});

describe('a customer', () => {
  let id;
  beforeEach(async () => {
    await newTeam();
    id = team.customer.id;
  });

  test('keeps the fields that a change leaves out, and loses those left blank', async () => {
    const changed = await team.api.updateCustomer({ id, phone: ' ', city: ' Alder ' });
    expect(changed).toEqual({ ...team.customer, phone: null, city: 'Alder' });
  });

  test('check 7: is seen by a technician only through their own visits, helping included', async () => {
    const { ana, ben, book } = team;
    const helped = await team.addCustomer('Helped');
    const bens = await team.addCustomer('Only Ben');
    const own = await book('09:00');
    await book('08:00', { technicianId: ben.id });
    await book('10:00', { technicianId: ben.id, customerId: helped.id, helperIds: [ana.id] });
    await book('11:00', { technicianId: ben.id, customerId: bens.id });
    expect(await names({}, ana.api)).toEqual(['Harbor Bakery', 'Helped']);
    expect(await names({ q: 'only' }, ana.api)).toEqual([]);
    expect((await refusal(ana.api.getCustomer({ id: bens.id }))).status).toBe(404);
    expect(await ana.api.getCustomer({ id })).toMatchObject({ visitCount: 1, nextVisit: own });
    expect((await ana.api.listCustomerHistory({ id, upcoming: true })).items).toMatchObject([own]);
  });

  test('shows the last and next visits, and who usually comes', async () => {
    const on = (date, { id: technicianId }) =>
      team.book('09:00', { startAt: at('09:00', date), technicianId });
    await on('2027-03-01', team.ben);
    await on('2027-04-01', team.ben);
    const last = await startAndCompleteVisit(team.api, await on('2027-05-03', team.ana));
    await team.api.cancelVisit(await on('2027-06-01', team.ana));
    const nextVisit = await on('2027-07-01', team.admin);
    expect(await team.api.getCustomer({ id })).toMatchObject({
      visitCount: 5,
      futureVisitCount: 1,
      lastVisit: { id: last.id },
      nextVisit,
      usualTechnicianId: team.ben.id,
    });
    expect((await team.api.listCustomerHistory({ id })).items).toMatchObject([
      { status: 'cancelled' },
      last,
      {},
      {},
    ]);
  });

  test('has a history that pages back, and coming visits that page ahead', async () => {
    const plan = {
      ...buildWeeklySeries(team, '09:00'),
      startDate: '2027-04-16',
      rule: 'FREQ=DAILY;COUNT=120',
    };
    const starts = (list) => list.map(({ startAt }) => startAt);
    const all = starts((await team.api.createSeries(plan)).occurrences);
    const listed = async (upcoming) =>
      starts(await allPages(team.api.listCustomerHistory, { id, upcoming }));
    expect(await listed(false)).toEqual(all.slice(0, 60).reverse());
    expect(await listed(true)).toEqual(all.slice(60));
  });

  test('without visits is deleted, sites and all', async () => {
    await team.api.createSite({ customerId: id, label: 'Mill' });
    expect((await team.api.deleteCustomer({ id })).deleted).toBe(true);
    expect((await refusal(team.api.getCustomer({ id }))).status).toBe(404);
  });

  test('with visits is archived, keeps them, and can be restored', async () => {
    const nextVisit = await team.book('09:00');
    expect(await team.api.deleteCustomer({ id })).toMatchObject({ deleted: false, archived: true });
    expect([await names(), await names({ archived: true })]).toEqual([[], ['Harbor Bakery']]);
    await team.api.updateCustomer({ id, archived: false });
    expect(await team.api.getCustomer({ id })).toMatchObject({ archived: false, nextVisit });
  });

  test('can have future visits cancelled and repeats ended on being archived', async () => {
    await team.book('05:00');
    await team.book('09:00');
    await team.api.createSeries({ ...buildWeeklySeries(team, '09:00'), rule: 'FREQ=MONTHLY' });
    await team.api.deleteCustomer({ id, cancelFuture: true });
    const { items } = await team.api.listVisits({ customerId: id });
    expect(items.filter(({ status }) => status !== 'cancelled')).toMatchObject([
      { startAt: at('05:00') },
    ]);
    expect((await team.api.listSeries({ customerId: id })).items).toEqual([]);
  });

  test('is left with no visit when archiving races with bookings', async () => {
    const bookings = ['09:00', '10:00', '11:00'].map((clock) =>
      team.book(clock).then(
        () => 201,
        ({ status }) => status,
      ),
    );
    await team.api.deleteCustomer({ id, cancelFuture: true });
    expect(await Promise.all(bookings)).not.toContain(500);
    const { items } = await team.api.listVisits({});
    expect(items.filter(({ status }) => status === 'scheduled')).toEqual([]);
  });

  test('keeps a site while a visit there is still to come', async () => {
    const site = await team.api.createSite({ customerId: id, label: 'Mill', city: 'Alder' });
    const visit = await team.book('09:00', { siteId: site.id });
    expect((await refusal(team.api.deleteSite({ id: site.id }))).fields).toEqual({
      id: problems.siteInUse,
    });
    await team.api.cancelVisit(visit);
    await team.api.deleteSite({ id: site.id });
    expect((await team.api.getCustomer({ id })).sites).toEqual([]);
    expect(await team.api.getVisit({ id: visit.id })).toMatchObject({
      siteLabel: 'Mill',
      city: 'Alder',
    });
  });
});
