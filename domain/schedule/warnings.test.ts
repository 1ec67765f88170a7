import { expect, test } from 'vitest';
import { createDiary } from './diary';
import { freeSpans } from './hours';
import { distanceKm, travelMinutes } from './travel';
import { findWarnings } from './warnings';

const at = (clock) => `2027-06-15T${clock}:00-04:00`;
const nowhere = { lat: null, lng: null, postalCode: null };
const quay = { ...nowhere, lat: 41.8, lng: -71.4 };
const farm = { ...nowhere, lat: 41.9, lng: -71.4 };
const ana = {
  id: 'ana',
  workingHours: [
    { weekday: 2, start: '08:00', end: '12:00' },
    { weekday: 2, start: '13:00', end: '17:00' },
  ],
};
const hour = (clock) => ({ technicianId: 'ana', startAt: at(clock), durationMin: 60 });
const diary = createDiary([{ ...hour('09:00'), ...quay, id: 'a', status: 'scheduled' }], []);
const around = { diary, members: [ana], zone: 'America/New_York', now: Date.parse(at('07:30')) };

test.each([
  ['10:00', quay, []],
  ['10:00', nowhere, []],
  ['10:00', farm, ['tight_travel']],
  ['08:00', farm, ['tight_travel']],
  ['10:30', farm, []],
  ['11:30', quay, ['outside_hours']],
  ['16:00', quay, []],
  ['07:00', quay, ['past', 'outside_hours']],
])('an hour from %s at %j warns of %j', (clock, place, codes) => {
  expect(findWarnings(around, hour(clock), place).map(({ code }) => code)).toEqual(codes);
});

test('travel is estimated from coordinates, else from a shared postal code', () => {
  expect(distanceKm(quay, farm)).toBeCloseTo(11.12, 1);
  expect(travelMinutes(quay, farm)).toBe(19);
  expect(
    travelMinutes({ ...nowhere, postalCode: 'sw1a 1aa' }, { ...quay, postalCode: 'SW1A1AA' }),
  ).toBe(10);
  expect(travelMinutes(nowhere, nowhere)).toBeNull();
});

test('free time is working time less breaks and visits', () => {
  expect(freeSpans(diary, ana, '2027-06-15', around.zone)).toEqual(
    [
      ['08:00', '09:00'],
      ['10:00', '12:00'],
      ['13:00', '17:00'],
    ].map(([start, end]) => ({ start: Date.parse(at(start)), end: Date.parse(at(end)) })),
  );
});
