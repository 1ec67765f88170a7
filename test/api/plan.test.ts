import { runPlanCommand } from '@nightjar/server/plan/plan-command';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam } from '../support/company';
import { startServer } from '../support/server';

let server, team;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  await server.setClock(at('06:00'));
  team = await createTeam(server);
});

const operator = (...words) => runPlanCommand({ db: server.db, now: server.clock() }, words);

async function planAt(clock, date) {
  await server.setClock(at(clock, date));
  const { subStatus, daysLeft } = await team.api.getPlan({});
  return [subStatus, daysLeft];
}

test('a trial counts its days down, rounding up, and then expires', async () => {
  expect(await planAt('06:01', '2027-06-15')).toEqual(['trialing', 7]);
  expect(await planAt('05:59', '2027-06-22')).toEqual(['trialing', 1]);
  expect(await planAt('06:00', '2027-06-22')).toEqual(['expired', null]);
});

test('check 10: an expired company can add no customer and change no name, until it has a plan', async () => {
  await planAt('06:00', '2027-06-22');
  const writes = [
    () => team.addCustomer('Maria Test'),
    () => team.api.updateCompany({ name: 'Beta', thirdPartyConsent: true }),
    () => team.api.updateCompany({ currency: 'eur' }),
    () => team.api.updateMe({ name: 'Olivia' }),
  ];
  for (const write of writes) expect((await refusal(write())).code).toBe('company_expired');
  expect(await team.api.updateCompany({ thirdPartyConsent: true })).toMatchObject({
    thirdPartyConsent: true,
    subStatus: 'expired',
  });
  await operator(team.id, 'active', 'annual');
  for (const write of writes) await write();
  expect((await team.api.getMe({})).company).toMatchObject({ name: 'Beta', currency: 'EUR' });
});

test('an unpaid plan lasts 7 days from the first failed payment', async () => {
  await operator(team.admin.member.email.toUpperCase(), 'past_due', 'monthly');
  expect(await planAt('06:00', '2027-06-20')).toEqual(['past_due', 2]);
  await team.addCustomer('Maria Test');
  expect(await operator(team.id, 'past_due')).toBe(
    `"Alpha Pests" (${team.id}): past_due, term monthly`,
  );
  expect(await planAt('06:00', '2027-06-22')).toEqual(['expired', null]);
});

test('a company cannot set its own plan', async () => {
  const wish = { subStatus: 'active', planTerm: 'annual', trialEndsAt: at('06:00', '2030-01-01') };
  expect(await team.api.updateCompany(wish)).toEqual(team.admin.company);
});

test("the operator's mistakes are explained, and change nothing", async () => {
  await expect(operator()).rejects.toThrow('Usage');
  await expect(operator(team.id, 'paid')).rejects.toThrow('Usage');
  await expect(operator(team.id, 'active')).rejects.toThrow('needs a term');
  await expect(operator('no@example.com', 'expired')).rejects.toThrow('No company');
  expect(await operator(team.id)).toContain('trialing, term none');
});

test('prices and checkout come from the settings, and checkout is for admins', async () => {
  expect(await team.api.getPlan({})).toMatchObject({
    contactEmail: 'hello@example.com',
    offers: Array(3).fill({ checkoutUrl: null }),
  });
  const settings = { CHECKOUT_URL: 'https://pay.example.com/?shop=1', PRICE_ANNUAL_CENTS: '30000' };
  const selling = await startServer({ databaseUrl: server.databaseUrl, settings });
  onTestFinished(selling.stop);
  const annual = async ({ token }) => (await selling.api(token).getPlan({})).offers[2];
  expect(await annual(team.admin)).toEqual({
    term: 'annual',
    priceCents: 30_000,
    checkoutUrl: `https://pay.example.com/?shop=1&company=${team.id}&term=annual`,
  });
  expect((await annual(team.ana)).checkoutUrl).toBeNull();
});
