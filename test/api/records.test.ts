import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam } from '../support/company';
import { createRecord, ref } from '../support/gel-record';
import { startServer } from '../support/server';

let server, team, ana, record, visit;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  await server.setClock(at('10:00'));
  team = await createTeam(server);
  ana = team.ana.api;
  record = await createRecord(team);
  visit = await team.book('09:00');
});

const complete = async (fields = {}) =>
  ana.completeVisit({ ...ref(await ana.startVisit(ref(visit))), ...record, ...fields });
const saved = ({ id } = visit) => team.api.getVisit({ id });
const history = async () => (await team.api.listVisitEvents({ id: visit.id })).items;

test('check 5: a record without a pest is refused, and the visit stays in progress', async () => {
  expect(await refusal(complete({ pests: [] }))).toMatchObject({
    status: 400,
    fields: { pests: 'Record at least one pest' },
  });
  expect(await saved()).toMatchObject({ status: 'in_progress', products: [] });
});

test('check 6: a completed visit holds all that was recorded', async () => {
  const pests = [
    ...record.pests,
    { freeText: ' Drain fly ' },
    { freeText: 'cockroach' },
    ...record.pests,
  ];
  const completed = await complete({ pests, paymentStatus: 'paid', technicianNotes: 'Damp' });
  expect(completed).toMatchObject({
    status: 'completed',
    version: 3,
    pests: [{ name: 'Cockroach' }, { name: 'Drain fly', freeText: 'Drain fly' }],
    products: [{ name: 'Roach gel', quantity: 20, unit: 'g', area: 'Kitchen' }],
    techniques: [{ name: 'Baiting' }],
    priceCents: 15_000,
    paymentStatus: 'paid',
    technicianNotes: 'Damp',
    completedAt: at('10:00'),
  });
  expect(await saved()).toEqual(completed);
});

test('a price of 0, a typed pest and no product make a whole record', async () => {
  const least = { priceCents: 0, pests: [{ freeText: 'Moth' }], products: [] };
  expect(await complete(least)).toMatchObject({ status: 'completed', ...least });
});

test('the times are those of the taps, but never in the future or out of order', async () => {
  const started = await ana.startVisit({ ...ref(visit), startedAt: at('10:07') });
  expect(started.startedAt).toBe(at('10:00'));
  expect(
    await ana.completeVisit({ ...ref(started), ...record, completedAt: at('09:50') }),
  ).toMatchObject({ startedAt: at('09:50'), completedAt: at('09:50') });
});

test('a visit is started before it is completed, and completed once', async () => {
  const attempt = (seen) => refusal(ana.completeVisit({ ...ref(seen), ...record }));
  expect(await attempt(visit)).toMatchObject({ code: 'wrong_status' });
  const completed = await complete();
  expect(await attempt(completed)).toMatchObject({ code: 'wrong_status' });
  expect(await attempt(visit)).toMatchObject({ code: 'version_mismatch', visit: ref(completed) });
});

test("another company's catalog entry is not found, and nothing is stored", async () => {
  const { products } = await createRecord(await createTeam(server));
  expect(await refusal(complete({ products }))).toMatchObject({
    status: 404,
    fields: { 'products.0.productId': expect.any(String) },
  });
  expect(await saved()).toMatchObject({ status: 'in_progress', pests: [] });
});

test('an entry that was retired while the record waited is accepted', async () => {
  await team.api.updateProduct({ id: record.products[0].productId, retired: true });
  expect((await complete()).products).toMatchObject([{ name: 'Roach gel' }]);
});

test('a resend after a lost reply takes effect once', async () => {
  const send = () => ana.completeVisit({ ...ref(started), ...record, operationId: 'tap-1' });
  const started = await ana.startVisit(ref(visit));
  const [first, twin] = await Promise.all([send(), send()]);
  expect([twin, await send(), await saved()]).toEqual([first, first, first]);
  expect(first.products).toHaveLength(1);
  expect((await history()).map(({ kind }) => kind)).toEqual(['completed', 'started', 'booked']);
});

test('a record keeps the facts of its day, also through a correction, which is logged', async () => {
  await team.api.updateMember({ id: team.ana.id, licenceNumber: 'L-1' });
  const completed = await complete();
  await team.api.updateMember({ id: team.ana.id, licenceNumber: 'L-2' });
  await team.api.updateCustomer({ id: team.customer.id, addressLine: '1 New Rd' });
  await team.api.updatePest({ id: record.pests[0].pestId, name: 'Roach' });
  await team.api.updateProduct({
    id: record.products[0].productId,
    name: 'New gel',
    registrationNumber: '2',
  });
  expect(await saved()).toEqual(completed);

  const dust = await team.api.createProduct({ name: 'Dust', unit: 'g' });
  const products = [
    { ...record.products[0], quantity: 0.5 },
    { productId: dust.id, quantity: 5, unit: 'g' },
  ];
  const correction = { ...ref(completed), ...record, products };
  expect(await refusal(ana.correctRecord(correction))).toMatchObject({ status: 403 });
  expect(await team.api.correctRecord(correction)).toMatchObject({
    version: 4,
    licenceNumber: 'L-1',
    addressLine: '12 Quay St',
    completedAt: completed.completedAt,
    pests: [{ name: 'Cockroach' }],
    products: [{ name: 'Roach gel', registrationNumber: '100-1', quantity: 0.5 }, { name: 'Dust' }],
  });
  expect((await history())[0]).toMatchObject({ kind: 'corrected', memberId: team.admin.id });
});

test('a visit that could not be serviced is missed, until someone starts it after all', async () => {
  const missed = await ana.missVisit({ ...ref(visit), reason: 'Nobody home' });
  expect(missed).toMatchObject({ status: 'missed', missedReason: 'Nobody home', version: 2 });
  expect(await ana.startVisit(ref(missed))).toMatchObject({
    status: 'in_progress',
    missedReason: null,
  });
});

describe('the sweep', () => {
  test('marks a scheduled visit missed 12 hours after its end, and leaves its version', async () => {
    const begun = await ana.startVisit(ref(await team.book('07:00')));
    await server.setClock(at('21:59'));
    expect((await saved()).status).toBe('scheduled');
    await server.setClock(at('22:00'));
    await server.setClock(at('23:00'));
    expect(await saved()).toMatchObject({ status: 'missed', version: 1 });
    expect(await history()).toMatchObject([{ kind: 'missed', memberId: null }, { kind: 'booked' }]);
    expect((await saved(begun)).status).toBe('in_progress');
  });

  test('does not stand in the way of work that was done offline', async () => {
    await server.setClock(at('09:00', '2027-06-18'));
    expect((await saved()).status).toBe('missed');
    const taps = { startedAt: at('09:02'), completedAt: at('09:55') };
    expect(await complete(taps)).toMatchObject({ status: 'completed', ...taps });
  });
});

describe('handing a record to the office', () => {
  const handOver = (person) =>
    person.api.handOverRecord({ id: visit.id, ...record, operationId: 'tap-1' });
  const handed = () =>
    server.db.selectFrom('handedRecords').selectAll().where('visitId', '=', visit.id).execute();

  test('works once for a technician whose visit was given away', async () => {
    await team.api.updateVisit({ ...ref(visit), technicianId: team.ben.id });
    await handOver(team.ana);
    await handOver(team.ana);
    expect(await handed()).toMatchObject([{ memberId: team.ana.id, record, resolvedAt: null }]);
    expect(await saved()).toMatchObject({ status: 'scheduled', version: 2 });
  });

  test('works for an office member who was never on the crew', async () => {
    await team.api.cancelVisit(ref(visit));
    await handOver(team.admin);
    expect(await handed()).toMatchObject([{ memberId: team.admin.id }]);
  });

  test('works for a helper who was taken off, and not before they were ever on', async () => {
    expect(await refusal(handOver(team.ben))).toMatchObject({ status: 404 });
    const crewed = await team.api.updateVisit({ ...ref(visit), helperIds: [team.ben.id] });
    await team.api.updateVisit({ ...ref(crewed), helperIds: [] });
    await handOver(team.ben);
    expect(await handed()).toMatchObject([{ memberId: team.ben.id }]);
  });
});
