import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { refusal, send } from '../support/client';
import { at, createTeam } from '../support/company';
import { startServer } from '../support/server';

let server, team;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => void (team = await createTeam(server)));

const stored = async () => (await team.api.listVisits({})).items;
const post = (fields) =>
  send(server.origin, team.admin.token, {
    method: 'POST',
    url: '/visits',
    data: {
      customerId: team.customer.id,
      technicianId: team.ana.id,
      startAt: at('09:00'),
      durationMin: 60,
      serviceType: 'Wasps',
      ...fields,
    },
  });

describe('bookings that race', () => {
  test.each([
    [10, 5],
    [50, 1],
  ])('of %i at once, %i min apart, one is saved and the rest name it', async (count, step) => {
    const answers = await Promise.all(
      Array.from({ length: count }, (_, index) =>
        post({ startAt: at(`09:${String(index * step).padStart(2, '0')}`) }),
      ),
    );
    const [winner, ...others] = await stored();
    expect(others).toEqual([]);
    expect(answers.map(({ status }) => status).sort()).toEqual([
      201,
      ...Array(count - 1).fill(409),
    ]);
    for (const { body } of answers.filter(({ status }) => status === 409)) {
      expect(body).toMatchObject({ code: 'visit_conflict', visit: winner });
    }
  });

  test('crews that name each other in opposite order do not deadlock', async () => {
    const { ana, ben } = team;
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        post(
          index % 2
            ? { technicianId: ana.id, helperIds: [ben.id] }
            : { technicianId: ben.id, helperIds: [ana.id] },
        ),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  test('a double tap and a later retry book once', async () => {
    const [first, second] = await Promise.all([
      post({ operationId: 'tap' }),
      post({ operationId: 'tap' }),
    ]);
    const retry = await post({ operationId: 'tap' });
    expect([first.status, second.status, retry.status]).toEqual([201, 201, 201]);
    expect([second.body, retry.body]).toEqual([first.body, first.body]);
    expect(await stored()).toEqual([first.body]);
  });

  test('a retry with other details does not book a second visit', async () => {
    await post({ operationId: 'tap' });
    const { status, body } = await post({ operationId: 'tap', startAt: at('14:00') });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['operationId']]);
    expect(await stored()).toHaveLength(1);
  });

  test('a refused booking leaves its operation free for the corrected one', async () => {
    await team.book('09:00');
    expect((await post({ operationId: 'tap' })).status).toBe(409);
    expect((await post({ operationId: 'tap', startAt: at('10:00') })).status).toBe(201);
  });
});

test('a visit that encloses another is refused; its neighbours are not', async () => {
  const short = await team.book('09:15', { durationMin: 15 });
  expect(await refusal(team.book('09:00'))).toMatchObject({ status: 409, visit: short });
  await team.book('09:00', { durationMin: 15 });
  await team.book('09:30', { durationMin: 30 });
  expect(await stored()).toHaveLength(3);
});

test('a helper is as busy as the lead, and sees the visit', async () => {
  const { ben } = team;
  const visit = await team.book('09:00', { helperIds: [ben.id] });
  expect(await refusal(team.book('09:30', { technicianId: ben.id }))).toMatchObject({
    code: 'visit_conflict',
    visit,
  });
  expect((await ben.api.listVisits({})).items).toEqual([visit]);
  expect((await team.api.listVisits({ technicianId: ben.id })).items).toEqual([visit]);
});

test('the database itself refuses an overlap, for a helper too', async () => {
  await team.book('09:00');
  const other = await team.book('09:30', { technicianId: team.ben.id });
  await expect(
    sql`update visits set helper_ids = ${[team.ana.id]} where id = ${other.id}`.execute(server.db),
  ).rejects.toMatchObject({ constraint: 'no_double_booking' });
});

test('a visit across midnight is on both days; one that ends at midnight is on one', async () => {
  const late = await team.book('23:00', { startAt: at('23:00', '2027-06-20'), durationMin: 120 });
  const flush = await team.book('23:00', { startAt: at('23:00', '2027-06-17') });
  const day = async (from, to) =>
    (await team.api.listVisits({ from: at('00:00', from), to: at('00:00', to) })).items;
  expect(await day('2027-06-20', '2027-06-21')).toEqual([late]);
  expect(await day('2027-06-21', '2027-06-22')).toEqual([late]);
  expect((await post({ startAt: at('00:30', '2027-06-21') })).body).toMatchObject({ visit: late });
  expect(await day('2027-06-17', '2027-06-18')).toEqual([flush]);
  expect(await day('2027-06-18', '2027-06-19')).toEqual([]);
});

test('an instant is the same in any offset', async () => {
  const { body } = await post({ startAt: '2027-06-15T18:45:00+05:45' });
  expect(body.startAt).toBe('2027-06-15T13:00:00.000Z');
});

test('the past and the night only warn, so they save', async () => {
  expect((await post({ startAt: at('03:00', '2027-06-13') })).status).toBe(201);
});

test('bad input names its field and stores nothing', async () => {
  const scheduler = await team.addMember('Sam Desk', 'scheduler');
  for (const [field, value] of [
    ['startAt', '2027-06-15T09:00:00'],
    ['startAt', '2027-02-30T09:00:00Z'],
    ['startAt', '9999-06-15T09:00:00Z'],
    ['durationMin', 14],
    ['durationMin', 481],
    ['durationMin', 30.5],
    ['serviceType', '   '],
    ['notes', 'a\0b'],
    ['customerId', 'nope'],
    ['technicianId', undefined],
    ['technicianId', scheduler.id],
    ['helperIds', [team.ana.id]],
    ['helperIds', [team.ben.id, team.ben.id.toUpperCase()]],
  ]) {
    const { status, body } = await post({ [field]: value });
    expect([status, body.code, Object.keys(body.fields)]).toEqual([400, 'invalid', [field]]);
  }
  expect(await stored()).toEqual([]);
});

describe('time off', () => {
  const morning = { startAt: at('08:00'), endAt: at('12:00') };

  test('refuses that member until it is removed', async () => {
    const timeOff = await team.api.createTimeOff({ ...morning, memberId: team.ana.id });
    expect(await refusal(team.book('11:30'))).toMatchObject({
      status: 409,
      code: 'time_off',
      timeOff,
    });
    expect(
      (await refusal(team.book('09:00', { technicianId: team.ben.id, helperIds: [team.ana.id] })))
        .code,
    ).toBe('time_off');
    await team.book('12:00');
    await team.book('09:00', { technicianId: team.ben.id });
    await team.api.deleteTimeOff({ id: timeOff.id });
    await team.book('09:00');
    expect(await stored()).toHaveLength(3);
  });

  test("a holiday refuses everyone; a technician sees it, but not a colleague's leave", async () => {
    const holiday = await team.api.createTimeOff({ ...morning, memberId: null });
    await team.api.createTimeOff({ ...morning, memberId: team.ana.id, reason: 'Dentist' });
    expect(await refusal(team.book('09:00', { technicianId: team.ben.id }))).toMatchObject({
      timeOff: holiday,
    });
    expect((await team.ben.api.listTimeOff({})).items).toEqual([holiday]);
    expect((await team.ben.api.listTimeOff({ memberId: team.ana.id })).items).toEqual([holiday]);
  });
});
