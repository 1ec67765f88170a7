import { problems } from '@nightjar/domain/problems';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildWeeklySeries } from '../support/populated-company';
import { listAllItems, refusal } from '../support/client';
import { at, createTeam } from '../support/company';
import { startAndCompleteVisit } from '../support/service-record';
import { startServer } from '../support/server';

let server, team;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const resetTeam = async () => void (team = await createTeam(server));

const listNames = async (filter = {}, api = team.api) =>
  (await listAllItems(api.listCustomers, filter)).map(({ name }) => name);

describe('search', () => {
  beforeAll(async () => {
    await resetTeam();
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
    for (const q of queries) expect(await listNames({ q }), q).toEqual([name]);
  });

  test.each(['h_rbor', 'h%r', 'harbor cafe', '555 010 9999'])('finds nobody for %s', async (q) => {
    expect(await listNames({ q })).toEqual([]);
  });

  test('indexes sites that are created concurrently', async () => {
    const labels = ['Windmill', 'Granary', 'Depot', 'Kiosk'];
    await Promise.all(
      labels.map((label) => team.api.createSite({ customerId: team.customer.id, label })),
    );
    expect(await listNames({ q: `harbor ${labels.join(' ')}` })).toEqual(['Harbor Bakery']);
  });

  test('indexes an updated site', async () => {
    const { id } = await team.api.createSite({ customerId: team.customer.id, label: 'Annex' });
    await team.api.updateSite({ id, addressLine: '9 Élm Row' });
    expect(await listNames({ q: 'elm row' })).toEqual(['Harbor Bakery']);
  });

  test('does not match a deleted site', async () => {
    const { id } = await team.api.createSite({ customerId: team.customer.id, label: 'Boathouse' });
    await team.api.deleteSite({ id });
    expect(await listNames({ q: 'boathouse' })).toEqual([]);
  });

  test('pages hold every match once and in order, for common and rare terms', async () => {
    await resetTeam();
    await team.api.deleteCustomer({ id: team.customer.id });
    const allNames = Array.from(
      { length: 1300 },
      (_, index) => `${1000 + Math.floor(index / 3)} ${index < 1200 ? 'Ash' : 'Yew'}`,
    );
    await server.pool.query(
      `insert into customers (company_id, name, type, created_at, updated_at)
       select $1, unnest($2::text[]), 'residential', $3, $3`,
      [team.id, allNames, at('06:00')],
    );
    for (const q of ['', 'Ash', 'Yew', '7']) {
      expect(await listNames({ q })).toEqual(allNames.filter((name) => name.includes(q)));
    }
  });
});

describe('a customer', () => {
  let id;
  beforeEach(async () => {
    await resetTeam();
    id = team.customer.id;
  });

  test('keeps omitted fields and clears blank ones on update', async () => {
    const changed = await team.api.updateCustomer({ id, phone: ' ', city: ' Alder ' });
    expect(changed).toEqual({ ...team.customer, phone: null, city: 'Alder' });
  });

  describe('read by a technician', () => {
    let ownVisit, colleagueCustomer;
    beforeEach(async () => {
      const { ana, ben, book } = team;
      const helpedCustomer = await team.addCustomer('Helped');
      colleagueCustomer = await team.addCustomer('Only Ben');
      ownVisit = await book('09:00');
      await book('08:00', { technicianId: ben.id });
      await book('10:00', {
        technicianId: ben.id,
        customerId: helpedCustomer.id,
        helperIds: [ana.id],
      });
      await book('11:00', { technicianId: ben.id, customerId: colleagueCustomer.id });
    });

    test('is visible only if they lead or help on one of its visits', async () => {
      const { api } = team.ana;
      expect(await listNames({}, api)).toEqual(['Harbor Bakery', 'Helped']);
      expect(await listNames({ q: 'only' }, api)).toEqual([]);
      expect((await refusal(api.getCustomer({ id: colleagueCustomer.id }))).status).toBe(404);
    });

    test('has only their own visits', async () => {
      const { api } = team.ana;
      expect(await api.getCustomer({ id })).toMatchObject({ visitCount: 1, nextVisit: ownVisit });
      expect((await api.listCustomerHistory({ id, upcoming: true })).items).toMatchObject([
        ownVisit,
      ]);
    });
  });

  describe('with past and future visits', () => {
    let lastVisit, nextVisit;
    const bookVisit = (date, { id: technicianId }) =>
      team.book('09:00', { startAt: at('09:00', date), technicianId });
    beforeEach(async () => {
      await bookVisit('2027-03-01', team.ben);
      await bookVisit('2027-04-01', team.ben);
      lastVisit = await startAndCompleteVisit(team.api, await bookVisit('2027-05-03', team.ana));
      await team.api.cancelVisit(await bookVisit('2027-06-01', team.ana));
      nextVisit = await bookVisit('2027-07-01', team.admin);
    });

    test('has a summary of them', async () => {
      expect(await team.api.getCustomer({ id })).toMatchObject({
        visitCount: 5,
        futureVisitCount: 1,
        lastVisit: { id: lastVisit.id },
        nextVisit,
        usualTechnicianId: team.ben.id,
      });
    });

    test('lists the past ones, latest first', async () => {
      const { items } = await team.api.listCustomerHistory({ id });
      expect(items).toMatchObject([{ status: 'cancelled' }, lastVisit, {}, {}]);
    });
  });

  test('has history pages ordered away from now, for past and upcoming visits', async () => {
    const plan = {
      ...buildWeeklySeries(team, '09:00'),
      startDate: '2027-04-16',
      rule: 'FREQ=DAILY;COUNT=120',
    };
    const getStarts = (visits) => visits.map(({ startAt }) => startAt);
    const allStarts = getStarts((await team.api.createSeries(plan)).occurrences);
    const listHistoryStarts = async (upcoming) =>
      getStarts(await listAllItems(team.api.listCustomerHistory, { id, upcoming }));
    expect(await listHistoryStarts(false)).toEqual(allStarts.slice(0, 60).reverse());
    expect(await listHistoryStarts(true)).toEqual(allStarts.slice(60));
  });

  test('with a site and no visits is deleted', async () => {
    await team.api.createSite({ customerId: id, label: 'Mill' });
    expect((await team.api.deleteCustomer({ id })).deleted).toBe(true);
    expect((await refusal(team.api.getCustomer({ id }))).status).toBe(404);
  });

  test('with visits is archived instead of deleted', async () => {
    await team.book('09:00');
    expect(await team.api.deleteCustomer({ id })).toMatchObject({ deleted: false, archived: true });
    expect([await listNames(), await listNames({ archived: true })]).toEqual([
      [],
      ['Harbor Bakery'],
    ]);
  });

  test('is restored with its visits', async () => {
    const nextVisit = await team.book('09:00');
    await team.api.deleteCustomer({ id });
    await team.api.updateCustomer({ id, archived: false });
    expect(await team.api.getCustomer({ id })).toMatchObject({ archived: false, nextVisit });
  });

  test('has no future work after archiving with cancelFuture', async () => {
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

  describe('with a future visit at a site', () => {
    let site, visit;
    beforeEach(async () => {
      site = await team.api.createSite({ customerId: id, label: 'Mill', city: 'Alder' });
      visit = await team.book('09:00', { siteId: site.id });
    });

    test('cannot have that site deleted until the visit is cancelled', async () => {
      const { fields } = await refusal(team.api.deleteSite({ id: site.id }));
      expect(fields).toEqual({ id: problems.siteInUse });
      await team.api.cancelVisit(visit);
      await team.api.deleteSite({ id: site.id });
      expect((await team.api.getCustomer({ id })).sites).toEqual([]);
    });

    test("keeps a deleted site's address on the visit", async () => {
      await team.api.cancelVisit(visit);
      await team.api.deleteSite({ id: site.id });
      expect(await team.api.getVisit({ id: visit.id })).toMatchObject({
        siteLabel: 'Mill',
        city: 'Alder',
      });
    });
  });
});
