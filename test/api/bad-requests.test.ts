import { calls } from '@nightjar/domain/api/calls';
import { API_PREFIX, pathIds, takesBody, toRequest } from '@nightjar/domain/api/define';
import { limits } from '@nightjar/domain/limits';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createBusyCompany } from '../support/busy-company';
import { send } from '../support/client';
import { inputFields, valueAt, withValue } from '../support/input-fields';
import { sampleInputs } from '../support/sample-inputs';
import { startServer } from '../support/server';
import { tableChecksums } from '../support/tables';

let server, company;
beforeAll(async () => {
  server = await startServer();
  company = await createBusyCompany(server);
});
afterAll(() => server.stop());

const badText = ['a\0b', 'x'.repeat(limits.notesLength + 1)];
const badNumbers = [1e308, -1e308, 2 ** 53, 2 ** 31, 'many'];
const badByKind = {
  string: badText,
  uuid: [...badText, '42', "' or 1=1 --", 'gggggggg-0000-0000-0000-000000000000'],
  date: [...badText, '2027-02-30', '0000-01-01', '9999-12-31', '15/06/2027'],
  'date-time': [...badText, '2027-02-30T09:00:00Z', '2027-06-15T09:00:00', '2027-06-15T25:00:00Z', '2027-06-15T09:00:00+99:00', '0000-01-01T00:00:00Z', '+275760-09-13T00:00:00Z'],
  number: badNumbers,
  integer: [...badNumbers, 30.5],
  boolean: ['perhaps', 2],
  array: ['a\0b', 7],
  object: ['a\0b', 7, []],
};

/** Values that the field can never take. A query string carries only text, and whole characters. */
function badValues(call, { path, schema }, sample) {
  const values = badByKind[schema.format] ?? badByKind[schema.type];
  if (!takesBody(call) || pathIds(call).includes(path[0])) return values;
  // Only its hash is stored, so a password may hold any character.
  if (path[0] === 'password') return [badText[1], 7, {}];
  if (schema.type === 'array') {
    return [...values, {}, Array(limits.moves + 1).fill(valueAt(sample, [...path, 0]))];
  }
  return schema.type === 'string' ? [...values, 'a\uD800b', 7, true, {}, ['a']] : [...values, [[]]];
}

const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';
const oddNumbers = [0, -1, 1, 5e-324, 0.1 + 0.2, 480, 1e6, 1e9, 2 ** 31 - 1];
const oddByKind = {
  string: ['', ' ', '%_\\', "'; --", '{"}', '\\u0000', '𝒜\u202E\u0301', 'ﷺ'.repeat(120), asCursor(['\0', NIL])],
  uuid: [NIL],
  date: ['2000-01-01', '2100-12-31', '2028-02-29'],
  'date-time': ['2000-01-01T00:00:00+23:59', '2100-12-31T23:59:59.999999999-23:59', '2027-11-07T05:30:00.5Z'],
  number: oddNumbers,
  integer: oddNumbers,
  boolean: [true],
  array: [[]],
  object: [{}],
};

/** Values at the edges, which the field may or may not take. */
const oddValues = ({ schema }) => [...(oddByKind[schema.format] ?? oddByKind[schema.type]), null, undefined];

const attempt = (call, input) => send(server.origin, company.admin.token, toRequest(call, input));

const describeTry = (path, value, { status, body }) =>
  `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}: ${status} ${body.message}`;

const withInput = Object.entries(calls).filter(([, call]) => inputFields(call).length > 0);

describe('a bad value gets a 400 that names its field, and nothing is stored', () => {
  test.each(withInput)('%s', async (name, call) => {
    const sample = sampleInputs(company)(name);
    const before = await tableChecksums(server);
    const faults = [];
    for (const field of inputFields(call)) {
      for (const value of badValues(call, field, sample)) {
        const answer = await attempt(call, withValue(sample, field.path, value));
        const named = Object.keys(answer.body.fields ?? {}).some((key) => key.startsWith(field.path.join('.')));
        if (answer.status !== 400 || !named) faults.push(describeTry(field.path, value, answer));
      }
    }
    expect(faults).toEqual([]);
    expect(await tableChecksums(server)).toEqual(before);
  });
});

describe('a body that is not a JSON object is refused', () => {
  const bodies = [
    ['{"name":', 400],
    ['[]', 400],
    ['"text"', 400],
    ['{"__proto__":{"role":"admin"}}', 400],
    ['['.repeat(100_000) + ']'.repeat(100_000), 400],
    [JSON.stringify({ notes: 'x'.repeat(limits.bodyBytes) }), 413],
    ['name=x', 400, 'application/x-www-form-urlencoded'],
  ];
  test.each(withInput.filter(([, call]) => takesBody(call)))('%s', async (name, call) => {
    const { method, url } = toRequest(call, sampleInputs(company)(name));
    for (const [payload, status, type = 'application/json'] of bodies) {
      const headers = { authorization: `Bearer ${company.admin.token}`, 'content-type': type };
      const answer = await server.app.inject({ method, url: API_PREFIX + url, headers, payload });
      expect([answer.statusCode, answer.json().code], payload.slice(0, 30)).toEqual([status, status === 413 ? 'too_large' : 'invalid']);
    }
  });
});

describe('an odd value is taken or refused, and never breaks the server', () => {
  test.each(withInput)('%s', async (name, call) => {
    const fields = inputFields(call);
    const version = fields.find(({ path }) => path.at(-1) === 'version');
    const faults = [];
    for (const field of fields) {
      for (const value of oddValues(field)) {
        const input = withValue(sampleInputs(company)(name), field.path, value);
        let answer = await attempt(call, input);
        if (answer.body.code === 'version_mismatch') {
          answer = await attempt(call, withValue(input, version.path, answer.body.visit.version));
        }
        if (answer.status >= 500) faults.push(describeTry(field.path, value, answer));
      }
    }
    expect(faults).toEqual([]);
  });
});
