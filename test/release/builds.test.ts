import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';
import { DEMO_PASSWORD, demoLogins } from '@nightjar/dev/server/demo/logins';
import { problems } from '@nightjar/domain/problems';
import { describe, expect, test } from 'vitest';

const REPOSITORY_ROOT = resolve(import.meta.dirname, '../..');

// ASCII string literals survive minification, and Hermes bytecode stores them byte for byte.
const markersBySourceDirectory = {
  'dev/app': ['/dev/plan', 'nightjar.dev.'],
  'dev/server': ['/dev/clock', '/dev/outbox', 'postgres:postgres@'],
  'dev/server/demo': [DEMO_PASSWORD, 'Port Alder', 'Olivia Hart', 'Ana Ruiz', 'Perimax'],
  'test/memory-server': ['In-memory '],
  'test/support': ['moths at dusk', 'Harbor Bakery'],
};
const forbiddenStrings = [
  ...Object.values(markersBySourceDirectory).flat(),
  ...Object.values(demoLogins()),
];

/** The subset of `strings` that occurs in any file below `directory`. */
function findStrings(directory, strings) {
  const contents = readdirSync(join(REPOSITORY_ROOT, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));
  return strings.filter((string) => contents.some((content) => content.includes(string)));
}

test.each(Object.entries(markersBySourceDirectory))(
  'control: the search finds the markers of %s in that directory',
  (directory, markers) => {
    expect(findStrings(directory, markers)).toEqual(markers);
  },
);

describe.each([
  ['web', 'client/dist/web'],
  ['iOS', 'client/dist/phones/_expo/static/js/ios'],
  ['Android', 'client/dist/phones/_expo/static/js/android'],
  ['server', 'server/dist'],
])('the %s build', (_target, outputDirectory) => {
  test('control: holds production strings that the search finds', () => {
    const productionStrings = ['/auth/accept-invite', problems.pestNeeded];
    expect(findStrings(outputDirectory, productionStrings)).toEqual(productionStrings);
  });

  test('holds no stand-in, demo data or test login', () => {
    expect(findStrings(outputDirectory, forbiddenStrings)).toEqual([]);
  });
});

test('the server build holds modules of no workspace but server and domain', () => {
  const outputDirectory = join(REPOSITORY_ROOT, 'server/dist');
  const { sources } = JSON.parse(readFileSync(join(outputDirectory, 'main.js.map'), 'utf8'));
  const workspaces = sources
    .map((source) => relative(REPOSITORY_ROOT, resolve(outputDirectory, source)).split(sep))
    .filter((segments) => !segments.includes('node_modules'))
    .map(([workspace]) => workspace);
  expect(new Set(workspaces)).toEqual(new Set(['server', 'domain']));
});
