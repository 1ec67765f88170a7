import { expect, test } from 'vitest';
import { getVisitId } from './get-visit-id';

const data = { kind: 'reminder', visitId: '3f1c2a9e-5b7d-4c80-9a16-2e4f6b8d0c13' };

// The shapes that the native serializers of expo-notifications produce.
test.each([
  ['Android in the background', { content: { data }, trigger: { type: 'push' } }],
  ['Android in the foreground', { content: { data }, trigger: { remoteMessage: { data } } }],
  ['iOS', { content: { data: null }, trigger: { type: 'push', payload: data } }],
])('the visit id is read from a push received by %s', (_, request) => {
  expect(getVisitId({ request })).toBe(data.visitId);
});

test('a digest has no visit id', () => {
  const request = { content: { data: { kind: 'digest' } }, trigger: { type: 'push' } };

  expect(getVisitId({ request })).toBeUndefined();
});
