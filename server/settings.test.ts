import { readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { expect, test } from 'vitest';
import { readSettings, serverSettings } from './settings';

const example = parse(readFileSync(new URL('../.env.example', import.meta.url)));
const readExampleSettings = (changes) => readSettings(serverSettings, { ...example, ...changes });

test('.env.example lists every setting', () => {
  expect(Object.keys(example).sort()).toEqual(Object.keys(serverSettings.shape).sort());
});

test('.env.example is valid unchanged', () => {
  expect(readExampleSettings({})).toMatchObject({
    PORT: 3000,
    TRUST_PROXY: false,
    CHECKOUT_URL: undefined,
  });
});

test('the error names every missing setting', () => {
  expect(() => readSettings(serverSettings, {})).toThrow(
    /DATABASE_URL is missing.*PUBLIC_URL is.*MAIL_FROM is.*SMTP_URL is/s,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://root:secret@localhost'],
  ['PUBLIC_URL', 'http://nightjar.example.com'],
  ['PUBLIC_URL', 'pests.example.com'],
  ['CHECKOUT_URL', 'javascript:pay()'],
  ['SMTP_URL', 'user:secret@mail.example.com'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PRICE_MONTHLY_CENTS', '49.00'],
  ['TLS_KEY_FILE', 'key.pem'],
  ['TRUST_PROXY', 'nginx'],
])('%s=%s throws an error that has the name but not the value', (name, value) => {
  expect(() => readExampleSettings({ [name]: value })).toThrow(name);
  expect(() => readExampleSettings({ [name]: value })).not.toThrow(value);
});
