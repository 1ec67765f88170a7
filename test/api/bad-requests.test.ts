import { calls } from '@nightjar/domain/api/calls';
import { API_PREFIX, pathIds, takesBody, toRequest } from '@nightjar/domain/api/define';
import { limits } from '@nightjar/domain/limits';
import { toCursor } from '@nightjar/server/db/pages';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createPopulatedCompany } from '../support/populated-company';
import { send } from '../support/client';
import { getValue, listInputFields, replaceValue } from '../support/input-fields';
import { getSampleInput } from '../support/sample-inputs';
import { startServer } from '../support/server';
import { failCommits, getTableChecksums } from '../support/tables';

let server, company;
beforeAll(async () => {
  server = await startServer();
  company = await createPopulatedCompany(server);
});
afterAll(() => server.stop());

const callsWithInput = Object.entries(calls).filter(([, call]) => listInputFields(call).length > 0);

const sendAsAdmin = (call, input) =>
  send(server.origin, company.admin.token, toRequest(call, input));

const formatFailure = (path, value, { status, body }) =>
  `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}: ${status} ${body.message?.slice(0, 80)}`;

describe('an invalid value gets a 400 that names its field, and nothing is stored', () => {
  const TOO_LONG = 'x'.repeat(limits.notesLength + 1);
  const invalidStrings = ['a\0b', TOO_LONG];
  const invalidNumbers = [1e308, -1e308, 2 ** 53, 2 ** 31, 'many'];
  const invalidValuesByType = {
    string: invalidStrings,
    uuid: [...invalidStrings, '42', "' or 1=1 --", 'gggggggg-0000-0000-0000-000000000000'],
    date: [...invalidStrings, '2027-02-30', '0000-01-01', '9999-12-31', '15/06/2027'],
    'date-time': [
      ...invalidStrings,
      '2027-02-30T09:00:00Z',
      '2027-06-15T09:00:00',
      '2027-06-15T25:00:00Z',
      '2027-06-15T09:00:00+99:00',
      '0000-01-01T00:00:00Z',
      '+275760-09-13T00:00:00Z',
    ],
    number: invalidNumbers,
    integer: [...invalidNumbers, 30.5],
    boolean: ['perhaps', 2],
    array: ['a\0b', 7, {}],
    object: ['a\0b', 7, []],
  };

  function listInvalidValues(call, { path, type }, sample) {
    const values = invalidValuesByType[type];
    // A URL carries only well-formed strings, so the values below cannot be sent in one.
    if (!takesBody(call) || pathIds(call).includes(path[0])) return values;
    // Only its hash is stored, so a password may hold any character.
    if (path[0] === 'password') return [TOO_LONG, 7, {}];
    if (type === 'array') {
      return [...values, Array(limits.moves + 1).fill(getValue(sample, [...path, 0]))];
    }
    const isString = values.includes(TOO_LONG);
    return isString ? [...values, 'a\uD800b', 7, true, {}, ['a']] : [...values, [[]]];
  }

  const hasFieldError = ({ fields = {} }, path) =>
    Object.keys(fields).some((key) => key.startsWith(path.join('.')));

  test.each(callsWithInput)('%s', async (name, call) => {
    const sample = getSampleInput(company, name);
    const checksumsBefore = await getTableChecksums(server);
    const failures = [];
    for (const field of listInputFields(call)) {
      for (const value of listInvalidValues(call, field, sample)) {
        const response = await sendAsAdmin(call, replaceValue(sample, field.path, value));
        if (response.status !== 400 || !hasFieldError(response.body, field.path)) {
          failures.push(formatFailure(field.path, value, response));
        }
      }
    }
    expect(failures).toEqual([]);
    expect(await getTableChecksums(server)).toEqual(checksumsBefore);
  });
});

describe('every call that takes a body rejects', () => {
  const JSON_TYPE = 'application/json';
  const callsWithBody = callsWithInput.filter(([, call]) => takesBody(call));

  test.each([
    ['truncated JSON', '{"name":', JSON_TYPE, '400 invalid'],
    ['an array', '[]', JSON_TYPE, '400 invalid'],
    ['a string', '"text"', JSON_TYPE, '400 invalid'],
    ['a __proto__ key', '{"__proto__":{"role":"admin"}}', JSON_TYPE, '400 invalid'],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), JSON_TYPE, '400 invalid'],
    ['a form', 'name=x', 'application/x-www-form-urlencoded', '400 invalid'],
    ['an oversized body', `"${'x'.repeat(limits.bodyBytes)}"`, JSON_TYPE, '413 too_large'],
  ])('%s', async (_title, payload, contentType, expected) => {
    const headers = { authorization: `Bearer ${company.admin.token}`, 'content-type': contentType };
    for (const [name, call] of callsWithBody) {
      const { method, url } = toRequest(call, getSampleInput(company, name));
      const response = await server.app.inject({ method, url: API_PREFIX + url, headers, payload });
      expect(`${response.statusCode} ${response.json().code}`, name).toBe(expected);
    }
  });
});

describe('a boundary value, whether valid or not, never gets a 500', () => {
  const NIL_UUID = '00000000-0000-0000-0000-000000000000';
  const boundaryNumbers = [0, -1, 1, 5e-324, 0.1 + 0.2, 480, 1e6, 1e9, 2 ** 31 - 1];
  const boundaryValuesByType = {
    string: [
      '',
      ' ',
      '%_\\',
      "'; --",
      '{"}',
      '\\u0000',
      '𝒜\u202E\u0301',
      'ﷺ'.repeat(120),
      toCursor(['\0', NIL_UUID]),
    ],
    uuid: [NIL_UUID],
    date: ['2000-01-01', '2100-12-31', '2028-02-29'],
    'date-time': [
      '2000-01-01T00:00:00+23:59',
      '2100-12-31T23:59:59.999999999-23:59',
      '2027-11-07T05:30:00.5Z',
    ],
    number: boundaryNumbers,
    integer: boundaryNumbers,
    boolean: [true, false],
    array: [[]],
    object: [{}],
  };

  // A stored write would make later values fail early, as with `wrong_status` on a completed visit.
  // With commits failing, each valid write runs in full, is rolled back and gets a 503.
  beforeAll(() => {
    server.app.log.level = 'silent';
    return failCommits(server);
  });

  test('control: a valid write is rolled back with a 503', async () => {
    const response = await sendAsAdmin(calls.createCustomer, { name: 'Corner Deli' });
    expect(response.status).toBe(503);
  });

  test.each(callsWithInput)('%s', async (name, call) => {
    const sample = getSampleInput(company, name);
    const failures = [];
    for (const { path, type } of listInputFields(call)) {
      for (const value of [...boundaryValuesByType[type], null, undefined]) {
        const response = await sendAsAdmin(call, replaceValue(sample, path, value));
        if (response.status === 500) failures.push(formatFailure(path, value, response));
      }
    }
    expect(failures).toEqual([]);
  });
});
