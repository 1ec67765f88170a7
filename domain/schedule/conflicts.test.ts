import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE, toIso } from '../time/dates';
import { findCatch, findConflict, findEndStateConflict } from './conflicts';
import { createDiary } from './diary';

const at = (clock) => `2027-06-15T${clock}:00.000Z`;
const visit = (id, clock, fields = {}) => ({
  id,
  technicianId: 'ana',
  helperIds: [],
  startAt: at(clock),
  durationMin: 60,
  status: 'scheduled',
  ...fields,
});
const away = (memberId, from, to) => ({ id: 'off', memberId, startAt: at(from), endAt: at(to) });

test('a conflict is a shared person and a shared quarter hour, and nothing else', () => {
  const anyVisit = fc
    .record({
      id: fc.uuid(),
      crew: fc.shuffledSubarray(['ana', 'ben', 'chen', 'dara'], { minLength: 1, maxLength: 2 }),
      first: fc.nat(40),
      length: fc.integer({ min: 1, max: 8 }),
      status: fc.constantFrom('scheduled', 'in_progress', 'completed', 'missed', 'cancelled'),
    })
    .map(({ crew: [technicianId, ...helperIds], first, length, ...rest }) => ({
      ...rest,
      technicianId,
      helperIds,
      startAt: toIso(Date.parse(at('08:00')) + first * 15 * MINUTE),
      durationMin: length * 15,
      cells: [technicianId, ...helperIds].flatMap((who) =>
        Array.from({ length }, (_, step) => `${who} ${first + step}`),
      ),
    }));
  fc.assert(
    fc.property(fc.array(anyVisit, { maxLength: 8 }), anyVisit, (visits, draft) => {
      const hit = visits.filter(
        ({ status, cells }) =>
          status !== 'cancelled' && cells.some((cell) => draft.cells.includes(cell)),
      );
      const conflict = findConflict(createDiary(visits, []), { ...draft, id: undefined });
      if (hit.length === 0) expect(conflict).toBeNull();
      else expect(hit).toContain(conflict?.visit);
    }),
    { numRuns: 1000 },
  );
});

test('says who clashes and by how much', () => {
  const diary = createDiary([visit('a', '09:00', { technicianId: 'ben' })], []);
  expect(findConflict(diary, visit('b', '09:40', { helperIds: ['ben'] }))).toMatchObject({
    memberId: 'ben',
    overlapMin: 20,
    visit: { id: 'a' },
  });
});

test('a swap is judged on where the visits end up', () => {
  const visits = [visit('a', '09:00'), visit('b', '10:00')];
  expect(findEndStateConflict(visits, [], [visit('a', '10:00'), visit('b', '09:00')])).toBeNull();
  expect(
    findEndStateConflict(visits, [], [visit('a', '13:00'), visit('b', '13:30')]),
  ).toMatchObject({ changed: { id: 'a' }, visit: { id: 'b' } });
});

describe('time off over a saved visit', () => {
  const caught = visit('a', '09:00');
  const diary = createDiary([caught], [away('ana', '08:00', '12:00')]);

  test('catches it while it is scheduled', () => {
    expect(findCatch(diary, caught, () => true)).toMatchObject({
      code: 'time_off',
      memberId: 'ana',
    });
    expect(findCatch(diary, caught, () => false)).toMatchObject({ code: 'deactivated' });
    expect(findCatch(diary, { ...caught, status: 'completed' }, () => false)).toBeNull();
  });

  test('lets it be shortened, but not stretched or shifted within the time off', () => {
    expect(findConflict(diary, { ...caught, durationMin: 30 })).toBeNull();
    expect(findConflict(diary, { ...caught, durationMin: 90 })?.code).toBe('time_off');
    expect(findConflict(diary, visit('a', '09:15'))?.code).toBe('time_off');
    expect(findConflict(diary, visit('a', '12:00'))).toBeNull();
  });
});
