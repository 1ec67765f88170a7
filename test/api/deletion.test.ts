import { purgeCompanies } from '@nightjar/server/company/purge';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createPopulatedCompany } from '../support/populated-company';
import { refusal } from '../support/client';
import { at, createCompany, PASSWORD } from '../support/company';
import { startServer } from '../support/server';
import { getTableChecksums } from '../support/tables';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(() => server.setClock(at('06:00')));

const IN_30_DAYS = '2027-07-15';

async function fillEveryTable(company) {
  await company.book('20:00', {
    rebookedFromId: company.visits.toRebook.id,
    siteId: company.site.id,
  });
  await server.api().forgotPassword(company.ben.member);
}

const listEmptyTables = async ({ id }) =>
  Object.entries(await getTableChecksums(server, id)).flatMap(([table, checksum]) =>
    checksum ? [] : [table],
  );

test('the purge empties every table of the company, and touches no other', async () => {
  const [purgedCompany, otherCompany] = [
    await createPopulatedCompany(server),
    await createPopulatedCompany(server),
  ];
  await purgedCompany.api.requestDeletion({});
  await server.setClock(at('07:00'));
  await otherCompany.api.requestDeletion({});
  for (const company of [purgedCompany, otherCompany]) await fillEveryTable(company);
  expect(await listEmptyTables(purgedCompany), 'tables that this test does not fill').toEqual([]);
  const checksumsBefore = await getTableChecksums(server, otherCompany.id);

  const runPurge = () =>
    purgeCompanies({ db: server.db, now: Date.parse(at('06:00', IN_30_DAYS)) });
  await Promise.all([runPurge(), runPurge()]);
  expect((await listEmptyTables(purgedCompany)).sort()).toEqual(
    Object.keys(checksumsBefore).sort(),
  );
  expect(await getTableChecksums(server, otherCompany.id)).toEqual(checksumsBefore);
});

describe('a deletion request', () => {
  let api, member;
  beforeEach(async () => {
    ({ api, member } = (await createCompany(server)).admin);
    await api.requestDeletion({});
    await server.setClock(at('05:59', IN_30_DAYS));
  });

  test('is returned by getMe', async () => {
    expect((await api.getMe({})).company.deletionRequestedAt).toBe(at('06:00'));
  });

  test('keeps its date when repeated', async () => {
    expect((await api.requestDeletion({})).deletionRequestedAt).toBe(at('06:00'));
  });

  test('deletes the accounts after 30 days', async () => {
    await server.setClock(at('06:00', IN_30_DAYS));
    const { email } = member;
    expect((await refusal(server.api().signIn({ email, password: PASSWORD }))).status).toBe(401);
    expect((await createCompany(server, { email })).id).not.toBe(member.companyId);
  });

  test('can be cancelled', async () => {
    await api.cancelDeletion({});
    await server.setClock(at('12:00', IN_30_DAYS));
    expect((await api.getMe({})).company.deletionRequestedAt).toBeNull();
  });
});
