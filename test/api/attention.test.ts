import { limits } from '@nightjar/domain/limits';
import { addDays } from '@nightjar/domain/time/dates';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam, TODAY } from '../support/company';
import { startServer } from '../support/server';

let server, team, api;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  await server.setClock(at('06:00'));
  team = await createTeam(server);
  api = team.api;
});

const TOMORROW = addDays(TODAY, 1);
const toReference = ({ id, version }) => ({ id, version });
const createDayOff = (memberId, date = TODAY) =>
  api.createTimeOff({ memberId, startAt: at('00:00', date), endAt: at('24:00', date) });
async function listItems() {
  const { items } = await api.listAttention({});
  expect((await api.countAttention({})).count).toBe(items.length);
  return items;
}

test("a visit is caught, once, by a helper's time off, a holiday or a deactivation", async () => {
  const crewed = await team.book('09:00', { helperIds: [team.ben.id] });
  const next = await team.book('', { startAt: at('09:00', TOMORROW) });
  const later = await team.book('', { startAt: at('09:00', '2028-01-04') });
  expect(await listItems()).toEqual([]);
  const [sick, holiday] = [await createDayOff(team.ben.id), await createDayOff(null, TOMORROW)];
  expect(await listItems()).toMatchObject([
    { kind: 'caught', visit: crewed, clash: { memberId: team.ben.id, timeOff: sick } },
    { kind: 'caught', visit: next, clash: { timeOff: holiday } },
  ]);
  await api.updateMember({ id: team.ana.id, active: false });
  expect((await listItems()).map(({ id }) => id)).toEqual([crewed.id, next.id, later.id]);
});

test('a dismissal can be undone, and does not hide the next thing that catches the visit', async () => {
  const visit = await team.book('09:00');
  const item = { id: visit.id, kind: 'caught' };
  await createDayOff(team.ana.id);
  await api.dismissAttention(item);
  expect(await listItems()).toEqual([]);
  await api.restoreAttention(item);
  expect(await listItems()).toMatchObject([item]);

  await api.dismissAttention(item);
  await api.updateVisit({ ...toReference(visit), technicianId: team.ben.id });
  await createDayOff(team.ben.id);
  expect(await listItems()).toMatchObject([item]);
});

test('undoing a cover puts the visit back under the time off, but never over another visit', async () => {
  const cover = async (visit) =>
    (
      await api.moveVisits({ moves: [{ ...toReference(visit), technicianId: team.ben.id }] })
    ).items.map(toReference);
  const [first, second] = [
    await cover(await team.book('09:00')),
    await cover(await team.book('11:00')),
  ];
  const overlappingVisit = await team.book('11:30');
  await createDayOff(team.ana.id);
  expect(await refusal(api.undoMoves({ visits: [...first, ...second] }))).toMatchObject({
    code: 'visit_conflict',
    visit: overlappingVisit,
  });
  expect(await refusal(api.undoMoves({ visits: [toReference(overlappingVisit)] }))).toMatchObject({
    status: 400,
  });
  await api.undoMoves({ visits: first });
  expect((await listItems()).map(({ id }) => id)).toEqual([first[0].id, overlappingVisit.id]);
  expect(await refusal(api.undoMoves({ visits: first }))).toMatchObject({
    code: 'version_mismatch',
  });
});

test('a missed visit stays in sight until it is rebooked, and returns if that is cancelled', async () => {
  const missed = await team.book('09:00');
  await server.setClock(at('06:00', TOMORROW));
  expect(await listItems()).toMatchObject([{ kind: 'missed', id: missed.id }]);
  const rebooked = await team.book('', {
    startAt: at('09:00', TOMORROW),
    rebookedFromId: missed.id,
  });
  expect(await listItems()).toEqual([]);
  await api.cancelVisit(toReference(rebooked));
  expect(await listItems()).toMatchObject([{ kind: 'missed', id: missed.id }]);
});

test('a dismissed missed visit is listed again after a second failed attempt', async () => {
  const missed = await team.ana.api.missVisit({
    ...toReference(await team.book('06:00')),
    reason: 'Nobody home',
  });
  await api.dismissAttention({ id: missed.id, kind: 'missed' });

  const started = await team.ana.api.startVisit(toReference(missed));
  await team.ana.api.missVisit({ ...toReference(started), reason: 'Nobody home' });

  expect(await listItems()).toMatchObject([{ kind: 'missed', id: missed.id }]);
});

test('a visit is left in progress once it has run hours over', async () => {
  const visit = await team.book('06:00');
  await team.ana.api.startVisit(toReference(visit));
  await server.setClock(at('08:00'));
  expect(await listItems()).toEqual([]);
  await server.setClock(at('11:00'));
  expect(await listItems()).toMatchObject([{ kind: 'left_in_progress', id: visit.id }]);
});

test('a flood of one kind is paged and buries no other', async () => {
  await team.ana.api.missVisit({ ...toReference(await team.book('06:00')), reason: 'Nobody home' });
  const { customerId, technicianId, durationMin, serviceType } = await team.book('07:00');
  await api.createSeries({
    customerId,
    technicianId,
    durationMin,
    serviceType,
    startDate: TODAY,
    startTime: '09:00',
    rule: `FREQ=DAILY;COUNT=${limits.pageSize}`,
  });
  await api.updateMember({ id: team.ana.id, active: false });
  const first = await api.listAttention({});
  const second = await api.listAttention({ cursor: first.nextCursor });
  expect(first.count).toBe(limits.pageSize + 2);
  expect(first.items.at(-1).kind).toBe('missed');
  expect(second).toEqual({
    count: first.count,
    items: [expect.objectContaining({ kind: 'caught' })],
  });
});

describe('a handed record', () => {
  let record;
  beforeEach(async () => {
    const gel = await api.createProduct({ name: 'Roach gel', unit: 'g' });
    record = {
      pests: [{ freeText: 'Pharaoh ant' }],
      products: [{ productId: gel.id, quantity: 20, unit: 'g' }],
      techniqueIds: [(await api.listTechniques({})).items[0].id],
      priceCents: 15000,
      technicianNotes: 'Behind the oven',
    };
  });

  test('is read whole and completes its cancelled visit, once', async () => {
    const cancelled = await api.cancelVisit(toReference(await team.book('05:00')));
    await team.ana.api.handOverRecord({ id: cancelled.id, ...record, completedAt: at('05:50') });
    const whole = {
      pests: [{ name: 'Pharaoh ant' }],
      products: [{ name: 'Roach gel', quantity: 20 }],
      priceCents: 15000,
      technicianNotes: 'Behind the oven',
      completedAt: at('05:50'),
    };
    const [item] = await listItems();
    expect(item).toMatchObject({ kind: 'handed_record', memberId: team.ana.id, record: whole });

    const apply = () => api.applyHandedRecord({ id: item.id, version: cancelled.version });
    expect(await apply()).toMatchObject({ status: 'completed', ...whole });
    expect(await listItems()).toEqual([]);
    expect(await refusal(apply())).toMatchObject({ status: 404 });
  });

  test("replaces a completed visit's record only for an admin", async () => {
    const started = await api.startVisit(toReference(await team.book('05:00')));
    const { id, version } = await api.completeVisit({
      ...toReference(started),
      ...record,
      priceCents: 1,
    });
    await team.ana.api.handOverRecord({ id, ...record });
    const scheduler = await team.addMember('Sam Office', 'scheduler');
    const item = { id: (await listItems())[0].id, version };
    expect(await refusal(scheduler.api.applyHandedRecord(item))).toMatchObject({ status: 403 });
    expect(await api.applyHandedRecord(item)).toMatchObject({ priceCents: 15000 });
  });
});
