import { expect, test } from 'vitest';
import { zoneOptions } from './time-zones';

test.each([
  ['America/New_York', 'New York · Eastern Time'],
  ['America/Detroit', 'New York · Eastern Time'],
  ['Asia/Calcutta', 'Kolkata · India Time'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires · Argentina Time'],
  ['Etc/GMT+5', 'GMT+5'],
])('a device in %s finds its own zone first, as "%s"', (value, label) => {
  const options = zoneOptions(value);
  expect(options[0]).toMatchObject({ value, label });
  expect(new Set(options.map((option) => option.value)).size).toBe(options.length);
});
