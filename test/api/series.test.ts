import { problems } from '@nightjar/domain/problems';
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
  await server.db.updateTable('companies').set({ subStatus: 'active' }).execute();
});

const tuesday = (week) => addDays(TODAY, 7 * week);
const tuesdaysAt = (...clocks) => clocks.map((clock, week) => at(clock, tuesday(week)));
const ref = ({ id, version }) => ({ id, version });
const weekly = (fields = {}) => ({
  customerId: team.customer.id,
  technicianId: team.ana.id,
  durationMin: 60,
  serviceType: 'Rodent check',
  startDate: TODAY,
  startTime: '09:00',
  rule: 'FREQ=WEEKLY;COUNT=6',
  ...fields,
});
const visitsOf = async ({ id }) =>
  (await api.listVisits({})).items.filter(
    (visit) => visit.seriesId === id && visit.status !== 'cancelled',
  );
const startsOf = async (series) => (await visitsOf(series)).map(({ startAt }) => startAt);
const unplaced = async () =>
  (await api.listAttention({})).items.filter(({ kind }) => kind === 'unplaced');

/** Lets weeks go by in steps short enough for the session to last. */
async function passWeeks(weeks, servers = [server]) {
  for (let week = 3; week <= weeks; week += 3) {
    await Promise.all(servers.map((each) => each.setClock(at('06:00', tuesday(week)))));
    await api.countAttention({});
  }
}

describe('dates outside working hours', () => {
  // 15 August 2027 is a Sunday.
  const buildMonthly = (fields = {}) => weekly({ rule: 'FREQ=MONTHLY;COUNT=3', ...fields });
  const findWarned = async (input) =>
    (await api.previewSeries(input)).occurrences.filter(({ warning }) => warning);

  test('a preview warns of a Sunday and suggests the Monday', async () => {
    expect(await findWarned(buildMonthly())).toMatchObject([
      {
        date: '2027-08-15',
        warning: { code: 'outside_hours', memberId: team.ana.id },
        suggestion: { technicianId: team.ana.id, startAt: at('09:00', '2027-08-16') },
      },
    ]);
  });

  test('a preview warns of a helper’s day off', async () => {
    const workingHours = [{ weekday: 2, start: '08:00', end: '17:00' }];
    await api.setWorkingHours({ id: team.ben.id, workingHours });
    const input = buildMonthly({ rule: 'FREQ=MONTHLY;COUNT=2', helperIds: [team.ben.id] });
    expect(await findWarned(input)).toMatchObject([
      { date: '2027-07-15', warning: { memberId: team.ben.id } },
    ]);
  });

  test('a repeat that is wholly outside working hours has no warning per date', async () => {
    expect(await findWarned(buildMonthly({ startTime: '22:00' }))).toEqual([]);
  });

  test('a date with a warning is still booked', async () => {
    const series = await api.createSeries(buildMonthly());
    expect(await startsOf(series)).toContain(at('09:00', '2027-08-15'));
  });

  test('a new start time keeps a fixed date on the day that it was moved to', async () => {
    const fixes = [{ date: '2027-08-15', startAt: at('09:00', '2027-08-16') }];
    const series = await api.createSeries(buildMonthly({ fixes }));
    const [first] = await visitsOf(series);
    await api.updateFollowing({ ...ref(first), startTime: '14:00' });
    expect((await startsOf(series)).at(-1)).toBe(at('14:00', '2027-08-16'));
  });
});

describe('a new repeat', () => {
  test('reports a taken ninth date, books the rest, and keeps that date in sight', async () => {
    const taken = await team.book('', { startAt: at('08:30', tuesday(8)) });
    const input = weekly({ rule: 'FREQ=WEEKLY;COUNT=12' });
    const preview = await api.previewSeries(input);
    const suggestion = {
      technicianId: team.ana.id,
      helperIds: [],
      startAt: at('09:30', tuesday(8)),
    };
    const clashing = {
      startAt: at('09:00', tuesday(8)),
      clash: { code: 'visit_conflict', visit: taken },
      suggestion,
    };
    expect(preview.occurrences.filter(({ clash }) => clash)).toMatchObject([clashing]);
    expect((await api.listVisits({})).items).toEqual([taken]);

    const series = await api.createSeries(input);
    expect(series.occurrences.map(({ visitId }) => Boolean(visitId))).toEqual(
      preview.occurrences.map(({ clash }) => !clash),
    );
    const items = await unplaced();
    expect(items).toMatchObject([clashing]);

    const twins = await Promise.allSettled(
      ['09:30', '15:00'].map((clock) =>
        api.placeRepeat({ id: items[0].id, ...suggestion, startAt: at(clock, tuesday(8)) }),
      ),
    );
    expect(twins.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await visitsOf(series)).toHaveLength(12);
    expect(await unplaced()).toEqual([]);
  });

  test('takes all the fixes of its preview, around holidays and a long absence', async () => {
    const off = (memberId, from, to) =>
      api.createTimeOff({ memberId, startAt: at('00:00', from), endAt: at('24:00', to) });
    await off(null, tuesday(1), tuesday(1));
    await off(team.ana.id, addDays(tuesday(3), -5), addDays(tuesday(3), 5));
    const { occurrences } = await api.previewSeries(weekly());
    const fixes = occurrences.flatMap(({ date, suggestion }) =>
      suggestion ? { date, ...suggestion } : [],
    );
    expect(fixes).toMatchObject([
      { technicianId: team.ana.id, startAt: at('09:00', addDays(tuesday(1), 1)) },
      { technicianId: team.ben.id, startAt: at('09:00', tuesday(3)) },
    ]);
    expect(await visitsOf(await api.createSeries(weekly({ fixes })))).toHaveLength(6);
  });

  test('shares its dates with a racing twin and loses none', async () => {
    const both = await Promise.all([api.createSeries(weekly()), api.createSeries(weekly())]);
    expect(
      both.flatMap(({ occurrences }) => occurrences).filter(({ visitId }) => visitId),
    ).toHaveLength(6);
    expect(await unplaced()).toHaveLength(6);
  });

  test.each([
    [{ rule: 'FREQ=HOURLY' }, { rule: problems.ruleTooOften }],
    [{ rule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30' }, { rule: problems.ruleNeverMatches }],
    [{ startDate: '2001-01-01' }, { startDate: problems.repeatBackdated }],
    [
      { fixes: [{ date: '2027-06-16', startAt: at('10:00') }] },
      { 'fixes.0.date': problems.notARepeatDate },
    ],
  ])('with %j is refused and stores nothing', async (wrong, fields) => {
    expect(await refusal(api.createSeries(weekly(wrong)))).toMatchObject({ status: 400, fields });
    expect((await api.listSeries({ customerId: team.customer.id })).items).toEqual([]);
  });
});

describe('this and following', () => {
  let series, visits;
  beforeEach(async () => {
    series = await api.createSeries(weekly());
    visits = await visitsOf(series);
  });

  test('keeps the count: six visits and six reminders', async () => {
    await api.updateFollowing({ ...ref(visits[3]), startTime: '14:00' });
    const starts = await startsOf(series);
    expect(starts).toEqual(tuesdaysAt('09:00', '09:00', '09:00', '14:00', '14:00', '14:00'));
    await team.ana.api.registerDevice({ token: team.ana.id, platform: 'ios' });
    for (const week of [0, 1, 2, 3, 4, 5]) {
      for (const clock of ['08:00', '13:00']) await server.setClock(at(clock, tuesday(week)));
      await team.ana.api.listMembers({});
    }
    const { pushes } = await server.outbox();
    const reminders = pushes.filter(
      ({ token, data }) => token === team.ana.id && data.kind === 'reminder',
    );
    expect(reminders.map(({ data }) => data.visitId)).toEqual(visits.map(({ id }) => id));
  });

  test('leaves a hand-moved visit alone, but not one whose move was undone', async () => {
    const moved = await api.updateVisit({ ...ref(visits[2]), startAt: at('11:00', tuesday(2)) });
    const undone = await api.updateVisit({ ...ref(visits[3]), technicianId: team.ben.id });
    await api.updateVisit({ ...ref(undone), technicianId: team.ana.id });
    const { leftAlone } = await api.updateFollowing({ ...ref(visits[1]), startTime: '14:00' });
    expect(leftAlone).toEqual([moved]);
    expect(await startsOf(series)).toEqual(
      tuesdaysAt('09:00', '14:00', '11:00', '14:00', '14:00', '14:00'),
    );
  });

  test('reaches past an earlier split, and changes only what it names', async () => {
    await api.updateFollowing({ ...ref(visits[4]), startTime: '14:00' });
    await api.updateFollowing({ ...ref(visits[3]), notes: 'Use the side door' });
    expect((await visitsOf(series)).slice(2, 5)).toMatchObject([
      { notes: null },
      { notes: 'Use the side door', startAt: at('09:00', tuesday(3)) },
      { notes: 'Use the side door', startAt: at('14:00', tuesday(4)) },
    ]);
  });

  test('to another weekday keeps the count, and a cancelled visit does not return', async () => {
    await api.cancelVisit(ref(visits[4]));
    const thursday = (week) => addDays(tuesday(week), 2);
    await api.updateFollowing({ ...ref(visits[2]), startDate: thursday(2) });
    await passWeeks(3);
    expect(await startsOf(series)).toEqual(
      [tuesday(0), tuesday(1), thursday(2), thursday(3), thursday(5)].map((date) =>
        at('09:00', date),
      ),
    );
  });

  test('under another rule cancels what it has no date for', async () => {
    await api.updateFollowing({ ...ref(visits[1]), rule: 'FREQ=MONTHLY;COUNT=2' });
    const { items } = await api.listVisits({});
    expect(
      items.filter(({ status }) => status === 'scheduled').map(({ startAt }) => startAt),
    ).toEqual([TODAY, '2027-06-22', '2027-07-22'].map((date) => at('09:00', date)));
  });

  test('sends a date whose new time is taken to Needs attention, as its preview says', async () => {
    await team.book('', { startAt: at('14:00', tuesday(4)) });
    const change = { ...ref(visits[3]), startTime: '14:00' };
    const preview = await api.previewFollowing(change);
    expect(await visitsOf(series)).toEqual(visits);
    expect(await api.updateFollowing(change)).toEqual({ ...preview, id: series.id });
    expect(await unplaced()).toMatchObject([{ startAt: at('14:00', tuesday(4)) }]);
    expect(await visitsOf(series)).toHaveLength(5);
    expect(await refusal(api.updateFollowing(change))).toMatchObject({ code: 'version_mismatch' });
  });

  test('cancels all but the hand-moved, which ending the plan cancels too', async () => {
    const moved = await api.updateVisit({ ...ref(visits[4]), technicianId: team.ben.id });
    expect(await api.cancelFollowing(ref(visits[2]))).toEqual({
      cancelledCount: 3,
      leftAlone: [moved],
    });
    await server.setClock(at('12:00'));
    expect(await api.endSeries({ id: series.id })).toMatchObject({ cancelledCount: 2 });
    expect(await visitsOf(series)).toEqual([visits[0]]);
    expect((await api.listSeries({ customerId: team.customer.id })).items).toEqual([]);
  });
});

describe('as time passes, an endless repeat', () => {
  let series, visits;
  beforeEach(async () => {
    series = await api.createSeries(weekly({ rule: 'FREQ=WEEKLY' }));
    visits = await visitsOf(series);
  });
  const added = async () =>
    (await visitsOf(series)).filter(({ id }) => !visits.some((old) => old.id === id));
  const nextTuesdays = (list) =>
    list.map((_, index) => at('09:00', tuesday(visits.length + index)));

  test('stays a year ahead on two servers, and a moved or cancelled visit does not return', async () => {
    await api.updateVisit({ ...ref(visits.at(-2)), startAt: at('15:00', tuesday(20)) });
    await api.cancelVisit(ref(visits.at(-1)));
    const second = await startServer({ databaseUrl: server.databaseUrl });
    await passWeeks(12, [server, second]).finally(() => second.stop());
    const starts = (await added()).map(({ startAt }) => startAt);
    expect(starts).toEqual(nextTuesdays(starts));
    expect(starts.at(-1) > at('09:00', tuesday(12 + 52))).toBe(true);
  });

  test('books nothing more once it is cancelled', async () => {
    await api.cancelFollowing(ref(visits[1]));
    await passWeeks(6);
    expect(await added()).toEqual([]);
  });

  test.each([
    ['its technician has left', () => api.updateMember({ id: team.ana.id, active: false })],
    ['its customer is archived', () => api.deleteCustomer({ id: team.customer.id })],
  ])('shows its new dates as unplaced when %s', async (_, happen) => {
    await happen();
    await passWeeks(6);
    const starts = (await unplaced()).map(({ startAt }) => startAt);
    expect(starts.length).toBeGreaterThan(3);
    expect(starts).toEqual(nextTuesdays(starts));
  });

  test.each([false, true])(
    "goes on with whoever took over a leaver's visits (still active: %s)",
    async (active) => {
      await api.updateMember({ id: team.ana.id, active });
      const { items } = await api.proposeMoves({
        visitIds: visits.map(({ id }) => id),
        away: { memberId: team.ana.id },
      });
      await api.moveVisits({ moves: items.map(({ visit, to }) => ({ ...ref(visit), ...to })) });
      expect(await api.getSeries({ id: series.id })).toMatchObject({ technicianId: team.ben.id });
      await passWeeks(6);
      expect(new Set((await added()).map(({ technicianId }) => technicianId))).toEqual(
        new Set([team.ben.id]),
      );
      expect(await unplaced()).toEqual([]);
    },
  );
});
