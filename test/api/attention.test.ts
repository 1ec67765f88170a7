import { limits } from '@nightjar/domain/limits';
import { addDays } from '@nightjar/domain/time/dates';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam, TODAY } from '../support/company';
import { ref } from '../support/gel-record';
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
const createDayOff = (memberId, date = TODAY) =>
  api.createTimeOff({ memberId, startAt: at('00:00', date), endAt: at('24:00', date) });
async function listItems() {
  const { items } = await api.listAttention({});
  expect((await api.countAttention({})).count).toBe(items.length);
  return items;
}

const listItemIds = async () => (await listItems()).map(({ id }) => id);

describe('a visit with an unavailable crew member', () => {
  let crewVisit, tomorrowVisit, nextYearVisit;
  beforeEach(async () => {
    crewVisit = await team.book('09:00', { helperIds: [team.ben.id] });
    tomorrowVisit = await team.book('', { startAt: at('09:00', TOMORROW) });
    nextYearVisit = await team.book('', { startAt: at('09:00', '2028-01-04') });
  });

  test('control: nothing is listed while everyone is available', async () => {
    expect(await listItems()).toEqual([]);
  });

  test("is listed for a helper's time off", async () => {
    const timeOff = await createDayOff(team.ben.id);
    expect(await listItems()).toMatchObject([
      { kind: 'caught', visit: crewVisit, clash: { memberId: team.ben.id, timeOff } },
    ]);
  });

  test('is listed for a company holiday', async () => {
    const timeOff = await createDayOff(null, TOMORROW);
    expect(await listItems()).toMatchObject([
      { kind: 'caught', visit: tomorrowVisit, clash: { timeOff } },
    ]);
  });

  test('is listed once for a deactivation, even if it also overlaps time off', async () => {
    await createDayOff(team.ben.id);
    await createDayOff(null, TOMORROW);
    await api.updateMember({ id: team.ana.id, active: false });
    expect(await listItemIds()).toEqual([crewVisit.id, tomorrowVisit.id, nextYearVisit.id]);
  });
});

describe('a dismissed item', () => {
  let visit, item;
  beforeEach(async () => {
    visit = await team.book('09:00');
    item = { id: visit.id, kind: 'caught' };
    await createDayOff(team.ana.id);
    await api.dismissAttention(item);
  });

  test('is not listed', async () => {
    expect(await listItems()).toEqual([]);
  });

  test('can be restored', async () => {
    await api.restoreAttention(item);
    expect(await listItems()).toMatchObject([item]);
  });

  test('is listed again when the visit overlaps other time off', async () => {
    await api.updateVisit({ ...ref(visit), technicianId: team.ben.id });
    await createDayOff(team.ben.id);
    expect(await listItems()).toMatchObject([item]);
  });
});

describe('undoMoves', () => {
  async function bookAndReassignVisit(clock) {
    const move = { ...ref(await team.book(clock)), technicianId: team.ben.id };
    const { items } = await api.moveVisits({ moves: [move] });
    return ref(items[0]);
  }

  test('restores a placement that overlaps time off', async () => {
    const visit = await bookAndReassignVisit('09:00');
    await createDayOff(team.ana.id);
    await api.undoMoves({ visits: [visit] });
    expect(await listItemIds()).toEqual([visit.id]);
  });

  test('restores nothing if one placement overlaps another visit', async () => {
    const visits = [await bookAndReassignVisit('09:00'), await bookAndReassignVisit('11:00')];
    const overlappingVisit = await team.book('11:30');
    await createDayOff(team.ana.id);
    expect(await refusal(api.undoMoves({ visits }))).toMatchObject({
      code: 'visit_conflict',
      visit: overlappingVisit,
    });
    expect(await listItemIds()).toEqual([overlappingVisit.id]);
  });

  test('rejects a visit that was never changed', async () => {
    const visits = [ref(await team.book('11:30'))];
    expect(await refusal(api.undoMoves({ visits }))).toMatchObject({ status: 400 });
  });

  test('rejects a stale version', async () => {
    const visits = [await bookAndReassignVisit('09:00')];
    await api.undoMoves({ visits });
    expect(await refusal(api.undoMoves({ visits }))).toMatchObject({ code: 'version_mismatch' });
  });
});

describe('a missed visit', () => {
  let missedVisit;
  const rebookVisit = () =>
    team.book('', { startAt: at('09:00', TOMORROW), rebookedFromId: missedVisit.id });
  beforeEach(async () => {
    missedVisit = await team.book('09:00');
    await server.setClock(at('06:00', TOMORROW));
  });

  test('is listed until it is rebooked', async () => {
    expect(await listItems()).toMatchObject([{ kind: 'missed', id: missedVisit.id }]);
    await rebookVisit();
    expect(await listItems()).toEqual([]);
  });

  test('is listed again if its replacement is cancelled', async () => {
    await api.cancelVisit(ref(await rebookVisit()));
    expect(await listItems()).toMatchObject([{ kind: 'missed', id: missedVisit.id }]);
  });
});

test('a dismissed missed visit is listed again after a second failed attempt', async () => {
  const missed = await team.ana.api.missVisit({
    ...ref(await team.book('06:00')),
    reason: 'Nobody home',
  });
  await api.dismissAttention({ id: missed.id, kind: 'missed' });

  const started = await team.ana.api.startVisit(ref(missed));
  await team.ana.api.missVisit({ ...ref(started), reason: 'Nobody home' });

  expect(await listItems()).toMatchObject([{ kind: 'missed', id: missed.id }]);
});

test('a visit still in progress hours after its end is listed', async () => {
  const visit = await team.book('06:00');
  await team.ana.api.startVisit(ref(visit));
  await server.setClock(at('08:00'));
  expect(await listItems()).toEqual([]);
  await server.setClock(at('11:00'));
  expect(await listItems()).toMatchObject([{ kind: 'left_in_progress', id: visit.id }]);
});

test('each kind is paginated separately, so the first page has every kind', async () => {
  await team.ana.api.missVisit({ ...ref(await team.book('06:00')), reason: 'Nobody home' });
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
  const firstPage = await api.listAttention({});
  const secondPage = await api.listAttention({ cursor: firstPage.nextCursor });
  expect(firstPage.count).toBe(limits.pageSize + 2);
  expect(firstPage.items.at(-1).kind).toBe('missed');
  expect(secondPage).toEqual({
    count: firstPage.count,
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

  describe('for a cancelled visit', () => {
    const expectedRecord = {
      pests: [{ name: 'Pharaoh ant' }],
      products: [{ name: 'Roach gel', quantity: 20 }],
      priceCents: 15000,
      technicianNotes: 'Behind the oven',
      completedAt: at('05:50'),
    };
    let visit, item;
    const applyRecord = () => api.applyHandedRecord({ id: item.id, version: visit.version });
    beforeEach(async () => {
      visit = await api.cancelVisit(ref(await team.book('05:00')));
      await team.ana.api.handOverRecord({ id: visit.id, ...record, completedAt: at('05:50') });
      [item] = await listItems();
    });

    test('is listed with all its fields', () => {
      expect(item).toMatchObject({
        kind: 'handed_record',
        memberId: team.ana.id,
        record: expectedRecord,
      });
    });

    test('completes the visit when applied', async () => {
      expect(await applyRecord()).toMatchObject({ status: 'completed', ...expectedRecord });
    });

    test('is removed once applied', async () => {
      await applyRecord();
      expect(await listItems()).toEqual([]);
      expect(await refusal(applyRecord())).toMatchObject({ status: 404 });
    });
  });

  test("replaces a completed visit's record only for an admin", async () => {
    const started = await api.startVisit(ref(await team.book('05:00')));
    const { id, version } = await api.completeVisit({
      ...ref(started),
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
