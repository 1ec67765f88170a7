import Client from '@bugsnag/core/client';
import axios from 'axios';
import { beforeEach, expect, test, vi } from 'vitest';
import { createBugsnagCrash, MAX_REPORTS_PER_LAUNCH } from './bugsnag-crash';
import { loadBugsnag } from './load-bugsnag';

vi.mock('axios', () => ({ default: { post: vi.fn(async () => undefined) } }));
// The core client has the SDK's real stack parser, and none of its platform plugins.
vi.mock('./load-bugsnag', () => ({
  loadBugsnag: vi.fn(async () => ({ createClient: (options) => new Client(options) })),
}));

const settings = { apiKey: 'a'.repeat(32), url: '/mock-bugsnag', appVersion: '1.0.0' };
const ids = { memberId: 'member-1', companyId: 'company-1' };

async function reportErrors(errors) {
  const crash = createBugsnagCrash(settings);
  crash.allow(ids);
  for (const error of errors) crash.report(error);
  await vi.waitFor(() => expect(axios.post).toHaveBeenCalled());
  return axios.post.mock.calls.map(([, payload]) => payload);
}

beforeEach(() => vi.clearAllMocks());

test('the SDK is not loaded without consent', () => {
  createBugsnagCrash(settings).report(new Error('failed'));
  expect(loadBugsnag).not.toHaveBeenCalled();
});

test('the SDK is not loaded without an API key', () => {
  createBugsnagCrash({ ...settings, apiKey: undefined }).allow(ids);
  expect(loadBugsnag).not.toHaveBeenCalled();
});

test('a report has the error class and the stack frames', async () => {
  const [payload] = await reportErrors([new RangeError('out of range')]);
  const [{ errorClass, stacktrace }] = payload.events[0].exceptions;
  expect(errorClass).toBe('RangeError');
  expect(stacktrace[0].file).toMatch(/bugsnag-crash\.test\.ts$/);
});

test.each([
  ['the message', new Error('No key for Maria')],
  ['a message line shaped like a frame', new Error('Bad note:\n at Maria Test 09:30:15')],
  ['the cause', new Error('failed', { cause: new Error('No key for Maria') })],
  ['a thrown string', 'Maria Test'],
  ['the name of a thrown object', { name: 'Maria', message: 'Ring twice' }],
])('a report omits user input in %s', async (_, error) => {
  expect(JSON.stringify(await reportErrors([error]))).not.toContain('Maria');
});

test('reports stop at MAX_REPORTS_PER_LAUNCH', async () => {
  const errors = Array.from({ length: 50 }, () => new Error('failed'));
  expect(await reportErrors(errors)).toHaveLength(MAX_REPORTS_PER_LAUNCH);
});
