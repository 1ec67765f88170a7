import { limits } from '@nightjar/domain/limits';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam } from '../support/company';
import { startServer } from '../support/server';

let server, team;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => void (team = await createTeam(server)));

const ref = ({ id, version }) => ({ id, version });
const edit = (visit, fields, who = team.admin) => who.api.updateVisit({ ...ref(visit), ...fields });
const stored = async () => (await team.api.listVisits({})).items;

test('a moved visit does not clash with itself', async () => {
  const a = await team.book('09:00');
  const b = await team.book('10:30');
  const moved = await edit(a, { startAt: at('09:15') });
  expect(moved).toEqual({ ...a, startAt: at('09:15'), version: 2 });
  expect(await refusal(edit(moved, { startAt: at('09:45') }))).toMatchObject({
    code: 'visit_conflict',
    visit: b,
  });
});

test('a new technician, helper or length is checked like a booking', async () => {
  const a = await team.book('09:00');
  const next = await team.book('10:00');
  const bens = await team.book('09:30', { technicianId: team.ben.id });
  expect((await refusal(edit(a, { technicianId: team.ben.id }))).visit).toEqual(bens);
  expect((await refusal(edit(a, { helperIds: [team.ben.id] }))).visit).toEqual(bens);
  expect((await refusal(edit(a, { durationMin: 75 }))).visit).toEqual(next);
  expect(await stored()).toEqual([a, bens, next]);
});

test('cancelling frees the time, and can be undone while it is free', async () => {
  const cancelled = await team.api.cancelVisit(ref(await team.book('09:00')));
  const taker = await team.book('09:30');
  expect(await refusal(team.api.restoreVisit(ref(cancelled)))).toMatchObject({
    code: 'visit_conflict',
    visit: taker,
  });
  expect((await refusal(team.api.cancelVisit(ref(cancelled)))).code).toBe('wrong_status');
  await team.api.cancelVisit(ref(taker));
  expect(await team.api.restoreVisit(ref(cancelled))).toMatchObject({
    status: 'scheduled',
    version: 3,
  });
});

test('of two edits to one version, the second is shown the first', async () => {
  const visit = await team.book('09:00');
  const [first, second] = await Promise.allSettled([
    edit(visit, { notes: 'Dog' }),
    edit(visit, { notes: 'Cat' }),
  ]);
  expect((first.reason ?? second.reason).body).toMatchObject({
    code: 'version_mismatch',
    visit: first.value ?? second.value,
  });
});

test('an edit leaves other fields alone, and a blank clears its own', async () => {
  const visit = await team.book('09:00', {
    notes: 'Gate code 12',
    priceCents: 9000,
    helperIds: [team.ben.id],
  });
  const renamed = await edit(visit, { serviceType: ' Rodents ' });
  expect(renamed).toEqual({ ...visit, serviceType: 'Rodents', version: 2 });
  expect((await edit(renamed, { notes: '' })).notes).toBeNull();
});

test("a leaver's visit can be noted and handed on, but not given a new time", async () => {
  const visit = await team.book('09:00');
  await team.api.updateMember({ id: team.ana.id, active: false });
  expect((await refusal(edit(visit, { startAt: at('11:00') }))).fields).toHaveProperty(
    'technicianId',
  );
  const noted = await edit(visit, { notes: 'Call first' });
  expect((await edit(noted, { technicianId: team.ben.id })).technicianId).toBe(team.ben.id);
});

test('history says who changed what', async () => {
  const sam = await team.addMember('Sam Desk', 'scheduler');
  const moved = await edit(
    await team.book('09:00'),
    { startAt: at('14:00'), durationMin: 60 },
    sam,
  );
  await team.api.cancelVisit(ref(moved));
  const { items } = await team.api.listVisitEvents({ id: moved.id });
  expect(items.map(({ kind, memberId }) => [kind, memberId])).toEqual([
    ['cancelled', team.admin.id],
    ['changed', sam.id],
    ['booked', team.admin.id],
  ]);
  expect([items[1].before, items[1].after]).toEqual([
    { startAt: at('09:00') },
    { startAt: at('14:00') },
  ]);
});

test('a begun visit keeps its time; once completed, a scheduler can only shorten it', async () => {
  const sam = await team.addMember('Sam Desk', 'scheduler');
  const started = await team.ana.api.startVisit(ref(await team.book('06:00')));
  expect((await refusal(edit(started, { startAt: at('07:00') }))).code).toBe('wrong_status');
  const [technique] = (await team.api.listTechniques({})).items;
  const done = await team.ana.api.completeVisit({
    ...ref(started),
    pests: [{ freeText: 'Ants' }],
    techniqueIds: [technique.id],
    priceCents: 100,
  });
  expect((await refusal(team.book('06:30'))).code).toBe('visit_conflict');
  expect((await refusal(edit(done, { priceCents: 1 }, sam))).status).toBe(403);
  expect((await refusal(edit(done, { durationMin: 90 }, sam))).status).toBe(403);
  const shortened = await edit(done, { durationMin: 30 }, sam);
  expect((await team.book('06:30')).status).toBe('scheduled');
  expect((await edit(shortened, { paymentStatus: 'paid' })).paymentStatus).toBe('paid');
});

describe('several moves', () => {
  test('two visits swap times and technicians', async () => {
    const a = await team.book('09:00');
    const b = await team.book('10:00', { technicianId: team.ben.id });
    const place = ({ technicianId, startAt }) => ({ technicianId, startAt });
    const { items } = await team.api.moveVisits({
      moves: [
        { ...ref(a), ...place(b) },
        { ...ref(b), ...place(a) },
      ],
    });
    expect(items).toEqual([
      { ...a, ...place(b), version: 2 },
      { ...b, ...place(a), version: 2 },
    ]);
  });

  test('one bad move saves none', async () => {
    const visits = [await team.book('09:00'), await team.book('10:00'), await team.book('11:00')];
    const [a, b] = visits;
    const withGoodMove = (move) =>
      refusal(team.api.moveVisits({ moves: [{ ...ref(a), startAt: at('14:00') }, move] }));
    expect((await withGoodMove({ ...ref(b), startAt: at('11:30') })).code).toBe('visit_conflict');
    expect((await withGoodMove({ ...ref(b), startAt: at('14:30') })).code).toBe('visit_conflict');
    expect((await withGoodMove({ id: b.id, version: 7, startAt: at('16:00') })).code).toBe(
      'version_mismatch',
    );
    expect((await withGoodMove({ ...ref(a), startAt: at('16:00') })).code).toBe('invalid');
    expect(await stored()).toEqual(visits);
  });
});

test('a month comes whole; a longer range comes in pages that miss nothing', async () => {
  const count = limits.visitPageSize + 20;
  await sql`
    insert into visits (company_id, customer_id, technician_id, start_at, duration_min, service_type)
    select ${team.id}, ${team.customer.id}, who, ${at('09:00')}::timestamptz + step * interval '1 hour', 30, 'Check'
    from generate_series(1, ${count / 2}::int) step, unnest(${[team.ana.id, team.ben.id]}::uuid[]) who`.execute(
    server.db,
  );
  const month = await team.api.listVisits({ from: at('00:00'), to: at('00:00', '2027-07-16') });
  expect([month.items.length, month.nextCursor]).toEqual([count, undefined]);
  const first = await team.api.listVisits({});
  const second = await team.api.listVisits({ cursor: first.nextCursor });
  expect(second.nextCursor).toBeUndefined();
  expect([...first.items, ...second.items]).toEqual(month.items);
});
