import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reminderChanges, remindersOf } from './reminders';

const state = fc
  .record({
    crew: fc.shuffledSubarray(['ana', 'ben', 'cy'], { minLength: 1 }),
    startAt: fc.constantFrom('2027-06-15T13:00:00.000Z', '2027-06-15T18:00:00.000Z'),
    status: fc.constantFrom('scheduled', 'scheduled', 'cancelled', 'in_progress', 'missed'),
  })
  .map(({ crew: [technicianId, ...helperIds], ...rest }) => ({
    id: 'visit',
    technicianId,
    helperIds,
    ...rest,
  }));

const key = ({ memberId, sendAt }) => `${memberId} ${sendAt}`;

test('whatever happens to a visit, no reminder is left over, lost or made twice', () => {
  fc.assert(
    fc.property(fc.array(state), (states) => {
      const held = new Set();
      states.forEach((after, index) => {
        const { dropped, added } = reminderChanges(
          [{ before: states[index - 1] ?? null, after }],
          0,
        );
        expect(added.map(key).filter((reminder) => held.has(reminder))).toEqual([]);
        for (const reminder of dropped) held.delete(key(reminder));
        for (const reminder of added) held.add(key(reminder));
        expect(held).toEqual(new Set(remindersOf(after).map(key)));
      });
    }),
  );
});
