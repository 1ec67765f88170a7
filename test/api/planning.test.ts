import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam, TODAY } from '../support/company';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('openings go around visits and time off, by date or by instant, with a travel estimate', async () => {
  const { api, ana, book, addCustomer } = await createTeam(server);
  const near = await addCustomer('Near', { lat: 40, lng: -74 });
  const caller = await addCustomer('Caller', { lat: 40.02, lng: -74 });
  await book('08:00', { customerId: near.id });
  await api.createTimeOff({ memberId: ana.id, startAt: at('09:30'), endAt: at('15:00') });
  const criteria = { durationMin: 60, technicianId: ana.id, customerId: caller.id };
  const byDate = await api.listOpenings({ ...criteria, from: TODAY, to: TODAY });
  expect(byDate.items).toEqual(
    ['15:00', '16:00'].map((clock) => ({ technicianId: ana.id, startAt: at(clock), travelMin: 4 })),
  );
  expect(await api.listOpenings({ ...criteria, from: at('00:00'), to: at('24:00') })).toEqual(
    byDate,
  );
  expect(
    (await api.listOpenings({ ...criteria, from: '2027-01-04', to: '2027-01-08' })).items,
  ).toEqual([]);
});

test("another company's people, customers and visits are not found", async () => {
  const [{ api, book }, other] = [await createTeam(server), await createTeam(server)];
  const visitIds = [(await book('09:00')).id];
  for (const call of [
    () => api.listOpenings({ durationMin: 60, technicianId: other.ana.id }),
    () => api.listOpenings({ durationMin: 60, customerId: other.customer.id }),
    () => api.proposeMoves({ visitIds, technicianIds: [other.ana.id] }),
    () => other.api.proposeMoves({ visitIds }),
  ]) {
    expect(await refusal(call())).toMatchObject({ status: 404 });
  }
});
