import { expect, test } from 'vitest';
import { checkApiUrl } from './api-url';

test.each(['https://example.com', 'http://localhost:3000', 'http://127.0.0.1', 'http://[::1]:80'])(
  'a release takes %s',
  (url) => expect(checkApiUrl(` ${url}/ `, { release: true })).toBe(url),
);

test.each([
  'http://example.com',
  'http://192.168.1.20:3000',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'http://localhost:3000@example.com',
])('only a development build takes %s', (url) => {
  expect(() => checkApiUrl(url, { release: true })).toThrow('must start with https://');
  expect(checkApiUrl(url, { release: false })).toBe(url);
});

test('a missing address names its setting', () => {
  expect(() => checkApiUrl(undefined, { release: false })).toThrow('EXPO_PUBLIC_API_URL');
});
