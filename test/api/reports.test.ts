import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam, TODAY } from '../support/company';
import { startAndCompleteVisit, findByName } from '../support/service-record';
import { startServer } from '../support/server';

let server, team;
beforeAll(async () => void (server = await startServer({ now: at('20:00') })));
afterAll(() => server.stop());
beforeEach(async () => void (team = await createTeam(server)));

const addCompletedVisit = async (clock, record, booking) =>
  startAndCompleteVisit(team.api, await team.book(clock, booking), record);
const getWeekReport = () => team.api.getReport({ from: '2027-06-09', to: TODAY });

test('a waived visit is counted, but is not in revenue or the average', async () => {
  await addCompletedVisit('09:00', { priceCents: 10_000, paymentStatus: 'paid' });
  await addCompletedVisit('10:00', { priceCents: 20_000, paymentStatus: 'unpaid' });
  await addCompletedVisit('11:00', { priceCents: 5000, paymentStatus: 'waived' });
  expect(await getWeekReport()).toMatchObject({
    revenueCents: 30_000,
    averageTicketCents: 15_000,
    completedCount: 3,
  });
});

test('without completed or missed visits there is no average and no rate', async () => {
  await team.book('09:00', { priceCents: 100 });
  await team.api.cancelVisit(await team.book('10:00', { priceCents: 100 }));
  expect(await getWeekReport()).toMatchObject({
    revenueCents: 0,
    averageTicketCents: null,
    completionRate: null,
    days: { length: 7 },
    technicians: [],
  });
});

test('completion counts for the lead, and not for a helper', async () => {
  await addCompletedVisit('09:00', {}, { helperIds: [team.ben.id] });
  for (const { id: technicianId } of [team.ana, team.ben]) {
    const visit = await team.book('10:00', { technicianId, priceCents: 100 });
    await team.api.missVisit({ ...visit, reason: 'Locked' });
  }
  expect((await getWeekReport()).technicians).toMatchObject([
    { name: 'Ana Ruiz', completionRate: 0.5, revenueCents: 15_000 },
    { name: 'Ben Okafor', completionRate: 0, revenueCents: 0 },
  ]);
});

test("a visit counts on the company's day of its start, also when the clocks change", async () => {
  const starts = ['13T04:45', '13T05:00', '14T04:45', '14T05:00', '15T03:45', '15T04:00'];
  for (const [index, start] of starts.entries()) {
    await addCompletedVisit(
      '09:00',
      { priceCents: 10 ** index },
      { startAt: `2027-03-${start}:00Z`, durationMin: 15 },
    );
  }
  expect((await team.api.getReport({ from: '2027-03-13', to: '2027-03-14' })).days).toMatchObject([
    { date: '2027-03-13', revenueCents: 110 },
    { date: '2027-03-14', revenueCents: 11_000 },
  ]);
});

test('product quantities are summed per dimension (volume or mass)', async () => {
  const { id: productId } = await team.api.createProduct({ name: 'Spray', unit: 'l' });
  const buildUse = (quantity, unit) => ({ productId, quantity, unit });
  await addCompletedVisit('09:00', { products: [buildUse(0.1, 'l'), buildUse(20, 'g')] });
  await addCompletedVisit('10:00', { products: [buildUse(200, 'ml')] });
  expect((await getWeekReport()).products).toMatchObject([buildUse(20, 'g'), buildUse(0.3, 'l')]);
});

test('a pest counts once per visit, under its current name', async () => {
  const { id: pestId } = findByName(await team.api.listPests({}), 'Ant');
  await addCompletedVisit('09:00', { pests: [{ pestId }] });
  await team.api.updatePest({ id: pestId, name: 'Black ant' });
  await addCompletedVisit('10:00', { pests: [{ pestId }, { freeText: 'Bat' }] });
  await addCompletedVisit('11:00', { pests: [{ freeText: 'black ant' }] });
  await addCompletedVisit('12:00', { pests: [{ pestId }, { pestId }, { freeText: 'BLACK ANT' }] });
  expect((await getWeekReport()).topPests).toMatchObject([
    { name: 'Black ant', count: 4 },
    { name: 'Bat', count: 1 },
  ]);
});

test.each([['2027-06-16'], ['2020-01-01']])('a range from %s to today is refused', async (from) => {
  expect((await refusal(team.api.getReport({ from, to: TODAY }))).fields).toHaveProperty('to');
});
