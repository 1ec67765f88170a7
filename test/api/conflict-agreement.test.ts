import { findConflict } from '@nightjar/domain/schedule/conflicts';
import { createDiary } from '@nightjar/domain/schedule/diary';
import { MINUTE, toIso } from '@nightjar/domain/time/dates';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { at, createTeam } from '../support/company';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

// Ten hours across a midnight and the hour that the clocks repeat.
const evening = Date.parse(at('20:00', '2027-11-06'));

test("the app's check and the server give the same verdict on generated schedules", async () => {
  const { id, api, admin, ana, ben, book } = await createTeam(server);
  const step = fc.record({
    kind: fc.constantFrom('book', 'book', 'book', 'move', 'move', 'toggle', 'timeOff'),
    pick: fc.nat(),
    crew: fc.shuffledSubarray([admin.id, ana.id, ben.id], { minLength: 1, maxLength: 2 }),
    start: fc.nat(40).map((quarter) => evening + quarter * 15 * MINUTE),
    durationMin: fc.constantFrom(15, 30, 50, 60, 120),
  });
  const verdicts = new Set();

  async function take({ kind, pick, crew: [technicianId, ...helperIds], start, durationMin }) {
    const placement = { technicianId, helperIds, startAt: toIso(start), durationMin };
    if (kind === 'timeOff') {
      const endAt = toIso(start + durationMin * MINUTE);
      return api.createTimeOff({
        memberId: pick % 4 ? technicianId : null,
        startAt: placement.startAt,
        endAt,
      });
    }
    const { items: visits } = await api.listVisits({});
    const diary = createDiary(visits, (await api.listTimeOff({})).items);
    const visit = kind === 'book' ? undefined : visits[pick % visits.length];
    const ref = visit && { id: visit.id, version: visit.version };
    const agree = async (asked, call) => {
      const foreseen = findConflict(diary, asked);
      const refused = await call.then(
        () => undefined,
        (error) => error.body ?? Promise.reject(error),
      );
      expect([refused?.code, refused?.visit]).toEqual([foreseen?.code, foreseen?.visit]);
      verdicts.add(refused?.code ?? 'saved');
    };
    if (!visit) return agree(placement, book('09:00', placement));
    if (visit.status === 'cancelled') return agree(visit, api.restoreVisit(ref));
    if (kind === 'toggle') return api.cancelVisit(ref);
    return agree({ ...ref, ...placement }, api.moveVisits({ moves: [{ ...ref, ...placement }] }));
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps) => {
      await server.db.deleteFrom('visits').where('companyId', '=', id).execute();
      await server.db.deleteFrom('timeOff').where('companyId', '=', id).execute();
      for (const next of steps) await take(next);
    }),
    { numRuns: 20 },
  );
  expect([...verdicts].sort()).toEqual(['saved', 'time_off', 'visit_conflict']);
}, 180_000);
