import { API_PREFIX } from '@nightjar/domain/api/define';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam } from '../support/company';
import { startServer } from '../support/server';

let server, team;
beforeAll(async () => {
  server = await startServer();
  team = await createTeam(server);
});
afterAll(() => server.stop());

test('a booking treats null in an optional field as omitted', async () => {
  const nulls = { notes: null, siteId: null, helperIds: null, operationId: null };
  expect(await team.book('07:00', nulls)).toMatchObject({
    notes: null,
    siteId: null,
    helperIds: [],
  });
});

test('a move leaves the fields that are null unchanged', async () => {
  const { id, version } = await team.book('09:00');
  const move = { id, version, technicianId: null, startAt: null, durationMin: 30 };
  expect((await team.api.moveVisits({ moves: [move] })).items).toMatchObject([
    { technicianId: team.ana.id, startAt: at('09:00'), durationMin: 30 },
  ]);
});

test('a new customer may have a null lat and no lng', async () => {
  expect(await team.addCustomer('Maria Test', { lat: null })).toMatchObject({
    lat: null,
    lng: null,
  });
});

test("dates as from and to mean midnight in the company's zone", async () => {
  const lateVisit = await team.book('21:30', { startAt: '2027-06-21T01:30Z' });
  const listVisits = async (from, to) => (await team.api.listVisits({ from, to })).items;
  expect(await listVisits('2027-06-20', '2027-06-21')).toEqual([lateVisit]);
  expect(await listVisits('2027-06-21', '2027-06-22')).toEqual([]);
});

test('a range from a date to an earlier instant is rejected', async () => {
  const request = team.api.listVisits({ from: '2027-06-20', to: '2027-06-20T02:00Z' });
  expect(await refusal(request)).toMatchObject({ status: 400, fields: { to: expect.any(String) } });
});

test('an empty query parameter counts as omitted', async () => {
  const visit = await team.book('11:00');
  const filter = { from: at('11:00'), to: at('12:00'), technicianId: '', customerId: '' };
  expect((await team.api.listVisits(filter)).items).toEqual([visit]);
});

test.each([undefined, 'application/json', 'application/x-www-form-urlencoded'])(
  'a POST without a body is accepted with content-type %s',
  async (contentType) => {
    const response = await fetch(`${server.origin}${API_PREFIX}/company/deletion`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${team.admin.token}`,
        ...(contentType && { 'content-type': contentType }),
      },
    });
    expect(response.status).toBe(200);
  },
);
