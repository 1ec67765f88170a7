import { calls } from '@nightjar/domain/api/calls';
import { isRead, successStatus, toRequest } from '@nightjar/domain/api/define';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createPopulatedCompany } from '../support/populated-company';
import { send } from '../support/client';
import { getValue, listInputFields, replaceValue } from '../support/input-fields';
import { getSampleInput } from '../support/sample-inputs';
import { startServer } from '../support/server';
import { getTableChecksums } from '../support/tables';

const splitNames = (text) => text.trim().split(/\s+/);

// The expected access of each call, listed independently of `calls` so that an error there fails.
const publicCalls = splitNames('signUp signIn acceptInvite forgotPassword resetPassword');
const memberCalls = splitNames(`
  getMe updateMe registerDevice getPlan listMembers listTimeOff
  listCustomers getCustomer listCustomerHistory listVisits getVisit listVisitEvents
  startVisit completeVisit missVisit handOverRecord
  listPests listTechniques listProducts listServiceTypes signOut`);
const officeCalls = splitNames(`
  setWorkingHours createTimeOff deleteTimeOff
  createCustomer updateCustomer deleteCustomer createSite updateSite deleteSite
  createVisit updateVisit cancelVisit restoreVisit moveVisits undoMoves
  listOpenings proposeMoves
  previewSeries createSeries listSeries getSeries endSeries
  previewFollowing updateFollowing cancelFollowing
  listAttention countAttention dismissAttention restoreAttention placeRepeat applyHandedRecord`);
const adminCalls = splitNames(`
  updateMember listInvites createInvite revokeInvite correctRecord
  createPest updatePest deletePest createTechnique updateTechnique deleteTechnique
  createProduct updateProduct deleteProduct createServiceType updateServiceType deleteServiceType
  updateCompany requestDeletion cancelDeletion getReport
  exportCustomers exportSites exportVisits exportProductUses exportHandedRecords exportRepeats
  exportMembers exportTimeOff exportPests exportProducts exportTechniques exportServiceTypes`);
const writesWhenExpired = splitNames(
  'updateMe registerDevice updateCompany requestDeletion cancelDeletion signOut',
);
const sessionCalls = [...adminCalls, ...officeCalls, ...memberCalls];

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const sendCall = (token, name, input) => send(server.origin, token, toRequest(calls[name], input));

/** Sends all of `sessionCalls`. Each must succeed unless `getExpectedError(name)` gives an error. */
async function expectResponses(company, token, getExpectedError) {
  const [actual, expected] = [{}, {}];
  for (const name of sessionCalls) {
    const { status, body } = await sendCall(token, name, getSampleInput(company, name));
    actual[name] = status < 400 ? status : `${status} ${body.code}`;
    expected[name] = getExpectedError(name) || successStatus(calls[name]);
  }
  expect(actual).toEqual(expected);
}

const listIdFields = (name) => listInputFields(calls[name]).filter(({ type }) => type === 'uuid');

const extractIds = (value) => JSON.stringify(value ?? null).match(/[0-9a-f-]{36}/g) ?? [];

/** An unknown id gives an empty list where it is a filter, and 404 elsewhere. */
const isNotFoundOrEmpty = ({ status, body }) => status === 404 || body.items?.length === 0;

test('the access lists cover every route of the server', async () => {
  const { body } = await send(server.origin, undefined, { method: 'GET', url: '/openapi.json' });
  const operations = Object.values(body.paths).flatMap((path) => Object.values(path));
  const servedCalls = operations.map(({ operationId }) => operationId).sort();
  expect([...publicCalls, ...sessionCalls].sort()).toEqual(servedCalls);
  expect(Object.keys(calls).sort()).toEqual(servedCalls);
});

test.each([
  ['an admin', 'admin', []],
  ['a scheduler', 'scheduler', adminCalls],
  ['a technician', 'ana', [...adminCalls, ...officeCalls]],
])('%s can make the calls of their role and no other', async (_role, memberKey, forbiddenCalls) => {
  const company = await createPopulatedCompany(server);
  await expectResponses(
    company,
    company[memberKey].token,
    (name) => forbiddenCalls.includes(name) && '403 forbidden',
  );
});

test('an expired company can make every read and only the exempt writes', async () => {
  const company = await createPopulatedCompany(server);
  await server.pool.query('update companies set trial_ends_at = created_at where id = $1', [
    company.id,
  ]);
  const isAllowed = (name) => isRead(calls[name]) || writesWhenExpired.includes(name);
  await expectResponses(
    company,
    company.admin.token,
    (name) => !isAllowed(name) && '403 company_expired',
  );
});

describe('without access', () => {
  let company, otherCompany, unassignedTechnician;
  beforeAll(async () => {
    company = await createPopulatedCompany(server);
    otherCompany = await createPopulatedCompany(server);
    unassignedTechnician = await company.addMember('Cy New');
    await company.api.updateMember({ id: company.scheduler.id, active: false });
  });

  test.each([
    ['no token', () => undefined],
    ['an unknown token', () => 'unknown'],
    ["a deactivated member's token", () => company.scheduler.token],
  ])('%s gets 401 from every call and changes nothing', async (_title, getToken) => {
    const checksumsBefore = await getTableChecksums(server);
    await expectResponses(company, getToken(), () => '401 unauthenticated');
    expect(await getTableChecksums(server)).toEqual(checksumsBefore);
  });

  test("another company's id is not found, in any field of any call", async () => {
    const checksumsBefore = await getTableChecksums(server);
    const failures = [];
    for (const name of sessionCalls) {
      for (const { path } of listIdFields(name)) {
        const foreignId = getValue(getSampleInput(otherCompany, name), path);
        expect(foreignId, `the sample input of ${name} must set ${path.join('.')}`).toBeDefined();
        const input = replaceValue(getSampleInput(company, name), path, foreignId);
        const response = await sendCall(company.admin.token, name, input);
        if (!isNotFoundOrEmpty(response)) {
          failures.push(`${name} ${path.join('.')}: ${response.status}`);
        }
      }
    }
    expect(failures).toEqual([]);
    expect(await getTableChecksums(server)).toEqual(checksumsBefore);
  });

  test("a technician cannot reach a colleague's records by id", async () => {
    for (const name of memberCalls.filter((name) => listIdFields(name).length > 0)) {
      const input = getSampleInput(company, name);
      expect(await sendCall(unassignedTechnician.token, name, input), name).toSatisfy(
        isNotFoundOrEmpty,
      );
    }
  });

  test.each(['listCustomers', 'listVisits', 'listTimeOff'])(
    "an unfiltered %s shows a technician none of a colleague's records",
    async (name) => {
      expect(await unassignedTechnician.api[name]({})).toEqual({ items: [] });
    },
  );

  test("no call returns or changes another company's rows", async () => {
    const caller = await createPopulatedCompany(server);
    const foreignIds = new Set(extractIds(otherCompany));
    const checksumsBefore = await getTableChecksums(server, otherCompany.id);
    for (const name of sessionCalls) {
      const output = await caller.api[name](getSampleInput(caller, name));
      expect(
        extractIds(output).filter((id) => foreignIds.has(id)),
        name,
      ).toEqual([]);
    }
    expect(await getTableChecksums(server, otherCompany.id)).toEqual(checksumsBefore);
  });
});
