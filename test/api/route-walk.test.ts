import { calls } from '@nightjar/domain/api/calls';
import { isRead, successStatus, toRequest } from '@nightjar/domain/api/define';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createBusyCompany } from '../support/busy-company';
import { send } from '../support/client';
import { inputFields, valueAt, withValue } from '../support/input-fields';
import { sampleInputs } from '../support/sample-inputs';
import { startServer } from '../support/server';
import { tableChecksums } from '../support/tables';

const words = (text) => text.trim().split(/\s+/);

// Who may call what, written down apart from the API's own table so that a slip there shows.
const anyone = words('signUp signIn acceptInvite forgotPassword resetPassword');
const members = words(`
  getMe updateMe registerDevice getPlan listMembers listTimeOff
  listCustomers getCustomer listCustomerHistory listVisits getVisit listVisitEvents
  startVisit completeVisit missVisit handOverRecord
  listPests listTechniques listProducts listServiceTypes signOut`);
const office = words(`
  setWorkingHours createTimeOff deleteTimeOff
  createCustomer updateCustomer deleteCustomer createSite updateSite deleteSite
  createVisit updateVisit cancelVisit restoreVisit moveVisits listOpenings proposeMoves
  previewSeries createSeries listSeries getSeries endSeries
  previewFollowing updateFollowing cancelFollowing
  listAttention countAttention dismissAttention restoreAttention placeRepeat applyHandedRecord`);
const admins = words(`
  updateMember listInvites createInvite revokeInvite correctRecord
  createPest updatePest deletePest createTechnique updateTechnique deleteTechnique
  createProduct updateProduct deleteProduct createServiceType updateServiceType deleteServiceType
  updateCompany requestDeletion cancelDeletion getReport
  exportCustomers exportSites exportVisits exportProductUses exportHandedRecords exportRepeats
  exportMembers exportTimeOff exportPests exportProducts exportTechniques exportServiceTypes`);
const writesWhenExpired = words('updateMe registerDevice updateCompany requestDeletion cancelDeletion signOut');
const signedIn = [...admins, ...office, ...members];

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const call = (token, name, input) => send(server.origin, token, toRequest(calls[name], input));

/** Makes every call that needs a session, signing out last, and compares how each was answered. */
async function walk(company, token, expectedRefusal) {
  const answers = {};
  for (const name of signedIn) {
    const { status, body } = await call(token, name, sampleInputs(company)(name));
    answers[name] = status < 400 ? status : `${status} ${body.code}`;
  }
  const expected = signedIn.map((name) => [name, expectedRefusal(name) || successStatus(calls[name])]);
  expect(answers).toEqual(Object.fromEntries(expected));
}

test('the walk leaves out no route that the server has', async () => {
  const { body } = await send(server.origin, undefined, { method: 'GET', url: '/openapi.json' });
  const served = Object.values(body.paths).flatMap((path) => Object.values(path).map(({ operationId }) => operationId));
  expect([...anyone, ...signedIn].sort()).toEqual(served.sort());
  expect(Object.keys(calls).sort()).toEqual(served);
});

test('no session, a made-up one and a deactivated member reach nothing', async () => {
  const company = await createBusyCompany(server);
  await company.api.updateMember({ id: company.scheduler.id, active: false });
  const before = await tableChecksums(server);
  for (const token of [undefined, 'made-up', company.scheduler.token]) {
    await walk(company, token, () => '401 unauthenticated');
  }
  expect(await tableChecksums(server)).toEqual(before);
});

test.each([
  ['an admin', 'admin', []],
  ['a scheduler', 'scheduler', admins],
  ['a technician', 'ana', [...admins, ...office]],
])('%s can make the calls of their role and no other', async (_role, person, forbidden) => {
  const company = await createBusyCompany(server);
  await walk(company, company[person].token, (name) => forbidden.includes(name) && '403 forbidden');
});

test('an expired company can read, and write only what lets it leave', async () => {
  const company = await createBusyCompany(server);
  await server.pool.query('update companies set trial_ends_at = created_at where id = $1', [company.id]);
  await walk(company, company.admin.token, (name) => !isRead(calls[name]) && !writesWhenExpired.includes(name) && '403 company_expired');
});

const idFields = (name) => inputFields(calls[name]).filter(({ schema }) => schema.format === 'uuid');

/** As a filter, an unknown id finds nothing. Anywhere else it is 404. */
const findsNothing = ({ status, body }) => status === 404 || body.items?.length === 0;

test("another company's id finds nothing, in any field of any call", async () => {
  const [ours, theirs] = [await createBusyCompany(server), await createBusyCompany(server)];
  const before = await tableChecksums(server);
  const found = [];
  for (const name of signedIn) {
    for (const { path } of idFields(name)) {
      const foreign = valueAt(sampleInputs(theirs)(name), path);
      expect(foreign, `the sample for ${name} needs ${path.join('.')}`).toBeDefined();
      const input = withValue(sampleInputs(ours)(name), path, foreign);
      const answer = await call(ours.admin.token, name, input);
      if (!findsNothing(answer)) found.push(`${name} ${path.join('.')}: ${answer.status}`);
    }
  }
  expect(found).toEqual([]);
  expect(await tableChecksums(server)).toEqual(before);
});

test("no call shows or changes another company's rows", async () => {
  const [ours, theirs] = [await createBusyCompany(server), await createBusyCompany(server)];
  const theirIds = new RegExp(JSON.stringify(theirs).match(/[0-9a-f-]{36}/g).join('|'));
  const before = await tableChecksums(server, theirs.id);
  for (const name of signedIn) {
    const answer = await ours.api[name](sampleInputs(ours)(name));
    expect(JSON.stringify(answer ?? null), name).not.toMatch(theirIds);
  }
  expect(await tableChecksums(server, theirs.id)).toEqual(before);
});

test("a technician finds nothing of a colleague's by its id", async () => {
  const company = await createBusyCompany(server);
  const newcomer = await company.addMember('Cy New');
  for (const name of members.filter((name) => idFields(name).length > 0)) {
    expect(await call(newcomer.token, name, sampleInputs(company)(name)), name).toSatisfy(findsNothing);
  }
});
