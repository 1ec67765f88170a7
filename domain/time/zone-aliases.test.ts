import { IANAZone } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import { isTimeZone, toWall } from './zone';
import { zoneAliasPairs } from './zone-aliases';

/** Simulates an engine whose `Intl` rejects `unsupportedName`. */
function rejectZoneName(unsupportedName: string) {
  const { isValidZone } = IANAZone;
  vi.spyOn(IANAZone, 'isValidZone').mockImplementation(
    (name) => name !== unsupportedName && isValidZone(name),
  );
}

const getCanonicalName = (timeZone: string) =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

afterEach(() => {
  vi.restoreAllMocks();
  IANAZone.resetCache();
});

test('both names of each pair identify the same zone', () => {
  const mismatches = zoneAliasPairs.filter(([a, b]) => getCanonicalName(a) !== getCanonicalName(b));
  expect(mismatches).toEqual([]);
});

test.each([
  ['America/Indianapolis', 9 * 60],
  ['Asia/Kolkata', 18 * 60 + 30],
])('toWall converts to %s on an engine that knows only its alias', (zone, minute) => {
  rejectZoneName(zone);
  expect(toWall(Date.parse('2027-06-15T13:00:00Z'), zone)).toEqual({ date: '2027-06-15', minute });
});

test('isTimeZone accepts a name that the engine knows only by its alias', () => {
  rejectZoneName('Asia/Kolkata');
  expect(isTimeZone('Asia/Kolkata')).toBe(true);
});
