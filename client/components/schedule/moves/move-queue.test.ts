import { at, visit } from '@nightjar/domain/planning/sample-teams.test-data';
import { assertVersion } from '@nightjar/domain/schedule/status';
import { expect, test } from 'vitest';
import { createMoveQueue } from './move-queue';

const cachedVisit = visit('ana', '09:00', 60, { version: 1 });

function createFixture() {
  const storedVisit = { ...cachedVisit };
  const sendMoves = createMoveQueue({
    async moveVisits({ moves: [move] }) {
      assertVersion(storedVisit, move.version);
      if (move.startAt === at('13:00')) throw new Error(`Conflict at startAt ${move.startAt}`);
      return { items: [{ ...Object.assign(storedVisit, move, { version: move.version + 1 }) }] };
    },
  });
  return {
    stored: storedVisit,
    moveVisitTo: (time) => sendMoves([{ ...cachedVisit, startAt: at(time) }]),
  };
}

test('queued moves are saved in order, and a rejected move does not block later ones', async () => {
  const { stored: storedVisit, moveVisitTo } = createFixture();
  const results = await Promise.allSettled(['10:00', '13:00', '11:00', '12:00'].map(moveVisitTo));
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
    'fulfilled',
  ]);
  expect(storedVisit).toMatchObject({ startAt: at('12:00'), version: 4 });
});

test('a concurrent update between two moves is not overwritten', async () => {
  const { stored: storedVisit, moveVisitTo } = createFixture();
  await moveVisitTo('10:00');
  storedVisit.version += 1;
  await expect(moveVisitTo('09:00')).rejects.toMatchObject({ code: 'version_mismatch' });
});
