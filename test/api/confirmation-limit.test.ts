import { API_PREFIX } from '@nightjar/domain/api/define';
import { limits } from '@nightjar/domain/limits';
import { problems } from '@nightjar/domain/problems';
import { DAY, toIso } from '@nightjar/domain/time/dates';
import { createThrottle } from '@nightjar/server/auth/throttle';
import { connect } from '@nightjar/server/db/connect';
import { runPlanCommand } from '@nightjar/server/plan/plan-command';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { createCompany } from '../support/company';
import { createDatabase } from '../support/database';
import { startMailServer } from '../support/mail-and-relay';
import { buildProductionServer } from '../support/production-server';

const { trial: TRIAL_LIMIT, paid: PAID_LIMIT } = limits.confirmationsPerDay;

let build, database, db, pool, mailServer, server, company;

// The dev server has no throttle, so these tests run the production build.
beforeAll(async () => {
  build = await buildProductionServer();
  database = await createDatabase();
  mailServer = await startMailServer();
  ({ db, pool } = connect(database.url));
  server = await build.start({ databaseUrl: database.url, settings: { SMTP_URL: mailServer.url } });
});
afterAll(async () => {
  await Promise.all([server.stop(), db.destroy()]);
  await Promise.all([build.remove(), database.drop(), mailServer.down()]);
});
beforeEach(async () => {
  company = await createCompany(server);
});

const consumeQuota = (mailCount, subStatus = 'trialing') =>
  createThrottle(pool).countConfirmations({ id: company.id, subStatus }, mailCount);

async function buildBooking({ admin, addCustomer }, daysAhead = 3) {
  const customer = await addCustomer('Maria Test', { email: 'maria@example.com' });
  return {
    customerId: customer.id,
    technicianId: admin.id,
    startAt: toIso(Date.now() + daysAhead * DAY),
    durationMin: 60,
    serviceType: 'Ants',
    notifyCustomer: true,
  };
}

async function bookVisit({ daysAhead = 3, notifyCustomer = true } = {}) {
  const booking = await buildBooking(company, daysAhead);
  return company.admin.api.createVisit({ ...booking, notifyCustomer });
}

describe('a trial company with one confirmation left', () => {
  beforeEach(() => consumeQuota(TRIAL_LIMIT - 1));

  test('can send exactly one', async () => {
    await bookVisit();
    expect((await refusal(bookVisit({ daysAhead: 4 }))).status).toBe(429);
  });

  test('still has it after a move that needs two is rejected', async () => {
    const moves = [];
    for (const daysAhead of [4, 5]) {
      const { id, version, startAt } = await bookVisit({ daysAhead, notifyCustomer: false });
      moves.push({ id, version, startAt: toIso(Date.parse(startAt) + 7 * DAY) });
    }
    const request = company.admin.api.moveVisits({ moves, notifyCustomer: true });
    expect((await refusal(request)).status).toBe(429);
    expect((await bookVisit()).status).toBe('scheduled');
  });
});

describe('a trial company with no confirmation left', () => {
  beforeEach(() => consumeQuota(TRIAL_LIMIT));

  test('gets a 429 that says to save without the email', async () => {
    const response = await fetch(`${server.origin}${API_PREFIX}/visits`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${company.admin.token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(await buildBooking(company)),
    });
    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toMatch(/^[1-9]\d*$/);
    expect(await response.json()).toEqual({
      code: 'rate_limited',
      message: problems.confirmationLimit,
      fields: { notifyCustomer: problems.confirmationLimit },
    });
  });

  test('stores no visit for the rejected request', async () => {
    await refusal(bookVisit());
    expect((await company.admin.api.listVisits({})).items).toEqual([]);
  });

  test('can book without the email', async () => {
    expect((await bookVisit({ notifyCustomer: false })).status).toBe('scheduled');
  });

  test('does not affect another company', async () => {
    const otherCompany = await createCompany(server);
    const visit = await otherCompany.admin.api.createVisit(await buildBooking(otherCompany));
    expect(visit.status).toBe('scheduled');
  });
});

test('a company with a plan has the higher limit', async () => {
  await runPlanCommand({ db, now: Date.now() }, [company.id, 'active', 'annual']);
  await consumeQuota(PAID_LIMIT - 1, 'active');
  await bookVisit();
  expect((await refusal(bookVisit({ daysAhead: 4 }))).status).toBe(429);
});
