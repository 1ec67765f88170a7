import { purgeCompanies } from '@nightjar/server/company/purge';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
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

const tablesWithout = async ({ id }) =>
  Object.entries(await getTableChecksums(server, id)).flatMap(([table, sum]) =>
    sum ? [] : [table],
  );

test('the purge empties every table of the company, and touches no other', async () => {
  const [leaving, staying] = [
    await createPopulatedCompany(server),
    await createPopulatedCompany(server),
  ];
  await leaving.api.requestDeletion({});
  await server.setClock(at('07:00'));
  await staying.api.requestDeletion({});
  for (const company of [leaving, staying]) await fillEveryTable(company);
  expect(await tablesWithout(leaving), 'tables that this test does not fill').toEqual([]);
  const before = await getTableChecksums(server, staying.id);

  const purge = () => purgeCompanies({ db: server.db, now: Date.parse(at('06:00', IN_30_DAYS)) });
  await Promise.all([purge(), purge()]);
  expect((await tablesWithout(leaving)).sort()).toEqual(Object.keys(before).sort());
  expect(await getTableChecksums(server, staying.id)).toEqual(before);
});

test('a company goes 30 days after it first asked, and its addresses are free again', async () => {
  const { api, member } = (await createCompany(server)).admin;
  await api.requestDeletion({});
  await server.setClock(at('05:59', IN_30_DAYS));
  expect((await api.requestDeletion({})).deletionRequestedAt).toBe(at('06:00'));
  await server.setClock(at('06:00', IN_30_DAYS));
  const { email } = member;
  expect((await refusal(server.api().signIn({ email, password: PASSWORD }))).status).toBe(401);
  expect((await createCompany(server, { email })).id).not.toBe(member.companyId);
});

test('check 12: a request for deletion shows, and can be cancelled', async () => {
  const { api } = (await createCompany(server)).admin;
  await api.requestDeletion({});
  await server.setClock(at('05:59', IN_30_DAYS));
  expect((await api.getMe({})).company.deletionRequestedAt).toBe(at('06:00'));
  await api.cancelDeletion({});
  await server.setClock(at('12:00', IN_30_DAYS));
  expect((await api.getMe({})).company.deletionRequestedAt).toBeNull();
});
