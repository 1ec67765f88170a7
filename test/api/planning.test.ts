import { ApiError } from '@nightjar/domain/api/errors';
import { slotOf } from '@nightjar/domain/planning/free-time';
import { crewOf, holdsTime, spanOf } from '@nightjar/domain/schedule/diary';
import { addDays } from '@nightjar/domain/time/dates';
import { overlaps } from '@nightjar/domain/time/spans';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam, TODAY } from '../support/company';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const ref = ({ id, version }) => ({ id, version });

test('openings go around visits and time off, by date or by instant, with a travel estimate', async () => {
  const { api, ana, book, addCustomer } = await createTeam(server);
  const near = await addCustomer('Near', { lat: 40, lng: -74 });
  const caller = await addCustomer('Caller', { lat: 40.02, lng: -74 });
  await book('08:00', { customerId: near.id });
  await api.createTimeOff({ memberId: ana.id, startAt: at('09:30'), endAt: at('15:00') });
  const wanted = { durationMin: 60, technicianId: ana.id, customerId: caller.id };
  const byDate = await api.listOpenings({ ...wanted, from: TODAY, to: TODAY });
  expect(byDate.items).toEqual(
    ['15:00', '16:00'].map((clock) => ({ technicianId: ana.id, startAt: at(clock), travelMin: 4 })),
  );
  expect(await api.listOpenings({ ...wanted, from: at('00:00'), to: at('24:00') })).toEqual(byDate);
  expect(
    (await api.listOpenings({ ...wanted, from: '2027-01-04', to: '2027-01-08' })).items,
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

const anyStep = fc.record({
  act: fc.constantFrom(
    'book',
    'opening',
    'repeat',
    'repeat',
    'move',
    'following',
    'shift',
    'sick',
    'rain',
    'cancel',
    'undo',
    'place',
  ),
  crew: fc.shuffledSubarray([0, 1, 2], { minLength: 1, maxLength: 2 }),
  date: fc.nat(3).map((day) => addDays(TODAY, day)),
  clock: fc.constantFrom('08:00', '09:00', '09:30', '13:00', '23:00'),
  durationMin: fc.constantFrom(60, 120, 480),
  pick: fc.nat(),
});

/** Plays office work against the server, remembering how many visits each repeat owes. */
function office({ api, customer, admin, ana, ben }) {
  const owed = new Map();
  const undos = [];
  const owe = (seriesId, more) => seriesId && owed.set(seriesId, (owed.get(seriesId) ?? 0) + more);

  async function move(list) {
    const { items } = await api.moveVisits({
      moves: list.map(({ visit, to }) => ({ ...ref(visit), ...to })),
    });
    const back = items.map((moved, index) => ({ ...ref(moved), ...slotOf(list[index].visit) }));
    undos.push(() => api.moveVisits({ moves: back }));
  }
  async function applyProposal(visits, wishes) {
    if (visits.length === 0) return;
    const { items } = await api.proposeMoves({ visitIds: visits.map(({ id }) => id), ...wishes });
    if (items.some(({ to }) => to)) await move(items.filter(({ to }) => to));
  }
  /** What the office asks for may be refused. What the server itself offered may not. */
  const mayRefuse = (call) =>
    call?.catch((error) => {
      if (!(error instanceof ApiError) || ![400, 409].includes(error.status)) throw error;
    });

  async function play({ act, crew, date, clock, durationMin, pick }, scheduled, unplaced) {
    const [technicianId, ...helperIds] = crew.map((index) => [ana, ben, admin][index].id);
    const slot = { technicianId, helperIds, startAt: at(clock, date) };
    const job = { ...slot, customerId: customer.id, durationMin, serviceType: 'Ants' };
    const one = (list) => list[pick % list.length];
    const [visit, repeating] = [one(scheduled), one(scheduled.filter(({ seriesId }) => seriesId))];
    const thatDay = scheduled.filter(
      ({ startAt }) => startAt >= at('00:00', date) && startAt < at('24:00', date),
    );
    const acts = {
      book: () => mayRefuse(api.createVisit(job)),
      move: () => visit && mayRefuse(move([{ visit, to: slot }])),
      undo: () => mayRefuse(undos.pop()?.()),
      following: () =>
        repeating &&
        api.updateFollowing({
          ...ref(repeating),
          technicianId,
          helperIds,
          durationMin,
          startTime: clock,
        }),
      shift: () =>
        repeating && mayRefuse(api.updateFollowing({ ...ref(repeating), startDate: date })),
      rain: () => applyProposal(thatDay, { dates: [addDays(date, 1), addDays(date, 3)] }),
      async opening() {
        const { items } = await api.listOpenings({
          from: date,
          durationMin,
          helperIds: helperIds.join(),
        });
        await api.createVisit({ ...job, ...one(items) });
      },
      async repeat() {
        const input = {
          ...job,
          startDate: date,
          startTime: clock,
          rule: `FREQ=DAILY;INTERVAL=${1 + (pick % 3)};COUNT=4`,
        };
        const { occurrences } = await api.previewSeries(input);
        const fixes = occurrences
          .filter(({ suggestion }) => suggestion && pick % 2)
          .map((due) => ({ date: due.date, ...due.suggestion }));
        const series = await api.createSeries({ ...input, fixes });
        const clashes = (list) => list.filter(({ clash }) => clash).length;
        expect(clashes(series.occurrences)).toBe(clashes(occurrences) - fixes.length);
        owe(series.id, 4);
      },
      async sick() {
        await api.createTimeOff({
          memberId: technicianId,
          startAt: at('00:00', date),
          endAt: at('24:00', date),
        });
        await applyProposal(thatDay.filter((each) => crewOf(each).includes(technicianId)));
      },
      async cancel() {
        if (!visit) return;
        const cancelled = await api.cancelVisit(ref(visit));
        owe(visit.seriesId, -1);
        undos.push(() => api.restoreVisit(ref(cancelled)).then(() => owe(visit.seriesId, 1)));
      },
      async place() {
        for (const { id, suggestion } of unplaced)
          if (suggestion) await api.placeRepeat({ id, ...suggestion });
      },
    };
    await acts[act]();
  }
  return { owed, play };
}

test(
  'no run of office work stores an overlap or loses a due date, and every offer can be taken',
  { timeout: 300_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(anyStep, { minLength: 15, maxLength: 30 }), async (steps) => {
        const team = await createTeam(server);
        const { owed, play } = office(team);
        let [held, unplaced] = [[], []];
        for (const step of steps) {
          await play(step, held, unplaced);
          held = (await team.api.listVisits({})).items.filter(holdsTime);
          unplaced = (await team.api.listAttention({})).items.filter(
            ({ kind }) => kind === 'unplaced',
          );

          const clash = (a, b) =>
            a !== b &&
            overlaps(spanOf(a), spanOf(b)) &&
            crewOf(a).some((id) => crewOf(b).includes(id));
          expect(held.filter((a) => held.some((b) => clash(a, b)))).toEqual([]);
          const inSight = [
            ...held.map(({ seriesId }) => seriesId),
            ...unplaced.map(({ series }) => series.id),
          ];
          for (const [id, count] of owed)
            expect(inSight.filter((seen) => seen === id)).toHaveLength(count);
        }
      }),
      { numRuns: 20, endOnFailure: true },
    );
  },
);
