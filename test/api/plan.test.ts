import { runPlanCommand } from '@nightjar/server/plan/plan-command';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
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

const runCommand = (...args) => runPlanCommand({ db: server.db, now: server.clock() }, args);

async function getPlanAt(clock, date) {
  await server.setClock(at(clock, date));
  const { subStatus, daysLeft } = await team.api.getPlan({});
  return [subStatus, daysLeft];
}

test('a trial counts its days down, rounding up, and then expires', async () => {
  expect(await getPlanAt('06:01', '2027-06-15')).toEqual(['trialing', 7]);
  expect(await getPlanAt('05:59', '2027-06-22')).toEqual(['trialing', 1]);
  expect(await getPlanAt('06:00', '2027-06-22')).toEqual(['expired', null]);
});

describe('an expired company', () => {
  const writes = [
    () => team.addCustomer('Maria Test'),
    () => team.api.updateCompany({ name: 'Beta', thirdPartyConsent: true }),
    () => team.api.updateCompany({ currency: 'eur' }),
    () => team.api.updateMe({ name: 'Olivia' }),
  ];
  beforeEach(() => server.setClock(at('06:00', '2027-06-22')));

  test('cannot add a customer or change a name or the currency', async () => {
    for (const sendWrite of writes)
      expect((await refusal(sendWrite())).code).toBe('company_expired');
  });

  test('can change thirdPartyConsent', async () => {
    expect(await team.api.updateCompany({ thirdPartyConsent: true })).toMatchObject({
      thirdPartyConsent: true,
      subStatus: 'expired',
    });
  });

  test('can write again once it has a plan', async () => {
    await runCommand(team.id, 'active', 'annual');
    for (const sendWrite of writes) await sendWrite();
    expect((await team.api.getMe({})).company).toMatchObject({ name: 'Beta', currency: 'EUR' });
  });
});

test('an unpaid plan lasts 7 days from the first failed payment', async () => {
  await runCommand(team.admin.member.email.toUpperCase(), 'past_due', 'monthly');
  expect(await getPlanAt('06:00', '2027-06-20')).toEqual(['past_due', 2]);
  await team.addCustomer('Maria Test');
  expect(await runCommand(team.id, 'past_due')).toBe(
    `"Alpha Pests" (${team.id}): past_due, term monthly`,
  );
  expect(await getPlanAt('06:00', '2027-06-22')).toEqual(['expired', null]);
});

test('a company cannot set its own plan', async () => {
  const changes = {
    subStatus: 'active',
    planTerm: 'annual',
    trialEndsAt: at('06:00', '2030-01-01'),
  };
  expect(await team.api.updateCompany(changes)).toEqual(team.admin.company);
});

test('the plan command rejects invalid arguments without changing the plan', async () => {
  await expect(runCommand()).rejects.toThrow('Usage');
  await expect(runCommand(team.id, 'paid')).rejects.toThrow('Usage');
  await expect(runCommand(team.id, 'active')).rejects.toThrow('needs a term');
  await expect(runCommand('no@example.com', 'expired')).rejects.toThrow('No company');
  expect(await runCommand(team.id)).toContain('trialing, term none');
});

test('without CHECKOUT_URL, the plan has a contact email instead of checkout URLs', async () => {
  expect(await team.api.getPlan({})).toMatchObject({
    contactEmail: 'hello@example.com',
    offers: Array(3).fill({ checkoutUrl: null }),
  });
});

describe('with CHECKOUT_URL', () => {
  const settings = { CHECKOUT_URL: 'https://pay.example.com/?shop=1', PRICE_ANNUAL_CENTS: '30000' };
  let checkoutServer;
  beforeAll(async () => {
    checkoutServer = await startServer({ databaseUrl: server.databaseUrl, settings });
  });
  afterAll(() => checkoutServer.stop());

  const getAnnualOffer = async ({ token }) =>
    (await checkoutServer.api(token).getPlan({})).offers[2];

  test('an admin gets the price and the checkout URL from the settings', async () => {
    expect(await getAnnualOffer(team.admin)).toEqual({
      term: 'annual',
      priceCents: 30_000,
      checkoutUrl: `https://pay.example.com/?shop=1&company=${team.id}&term=annual`,
    });
  });

  test('a technician gets no checkout URL', async () => {
    expect((await getAnnualOffer(team.ana)).checkoutUrl).toBeNull();
  });
});
