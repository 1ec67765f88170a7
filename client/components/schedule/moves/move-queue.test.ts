import { at, visit } from '@nightjar/domain/planning/sample-teams.test-data';
import { assertVersion } from '@nightjar/domain/schedule/status';
import { expect, test } from 'vitest';
import { createMoveQueue } from './move-queue';

const seen = visit('ana', '09:00', 60, { version: 1 });

function setUp() {
  const stored = { ...seen };
  const send = createMoveQueue({
    async moveVisits({ moves: [move] }) {
      assertVersion(stored, move.version);
      if (move.startAt === at('13:00')) throw new Error('Taken');
      return { items: [{ ...Object.assign(stored, move, { version: move.version + 1 }) }] };
    },
  });
  return { stored, moveTo: (clock) => send([{ ...seen, startAt: at(clock) }]) };
}

test('moves made before the last was answered land in order, past a refused one', async () => {
  const { stored, moveTo } = setUp();
  const results = await Promise.allSettled(['10:00', '13:00', '11:00', '12:00'].map(moveTo));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'fulfilled']);
  expect(stored).toMatchObject({ startAt: at('12:00'), version: 4 });
});

test('a colleague’s change between two moves is not overwritten', async () => {
  const { stored, moveTo } = setUp();
  await moveTo('10:00');
  stored.version += 1;
  await expect(moveTo('09:00')).rejects.toMatchObject({ code: 'version_mismatch' });
});
