import { expect, test } from 'vitest';
import { slotOf } from './free-time';
import { createProposedMove, getMoveOutcome } from './proposed-move';
import { at, MONDAY, visit, ZONE } from './sample-teams.test-data';

const current = visit('ana', '09:00');

test.each([
  [{}, 'unmoved'],
  [{ technicianId: 'ben' }, 'sameTime'],
  [{ helperIds: ['ben'] }, 'sameTime'],
  [{ startAt: at('23:00') }, 'newTime'],
  [{ startAt: at('09:00', MONDAY) }, 'newDay'],
])('a slot that differs by %o has the outcome %s', (changes, expected) => {
  const move = createProposedMove(current, { ...slotOf(current), ...changes });
  expect(getMoveOutcome(move, ZONE)).toBe(expected);
});
