import { base, en, Faker } from '@faker-js/faker';
import { TRIAL_DAYS } from '@nightjar/domain/plan';
import { createDiary } from '@nightjar/domain/schedule/diary';
import { addDays, datesBetween, DAY, toIso } from '@nightjar/domain/time/dates';
import { dateOf } from '@nightjar/domain/time/zone';
import type { PublicContext } from '@nightjar/server/context';
import { selectVisits } from '@nightjar/server/visits/select-visits';
import { addAfterHoursVisit } from './after-hours-visit';
import { addCatalogs } from './catalogs';
import { addCustomers } from './customers';
import type { Generation } from './generation';
import { demoLogins } from './logins';
import { planStops, type Stop } from './plan-stops';
import { addRepeats } from './repeats';
import { storeStops } from './store-stops';
import { addTeam, addTimeOff } from './team';

const defaultShape = {
  seed: 1,
  name: 'Port Alder Pest Control',
  timeZone: 'America/New_York',
  /** Of the members' addresses, so each company in a database needs its own. */
  mailDomain: 'example.com',
  technicians: 5,
  customers: 480,
  /** Beside those of repeats. Met to within a few percent, up to ten a day for each technician. */
  visits: 2700,
  repeats: 0,
  daysBack: 120,
  daysAhead: 42,
};
export type CompanyShape = typeof defaultShape;

const VISITS_PER_INSERT = 2000;

/** Generates a company with past and future visits around `now`, in the caller's transaction. */
export async function generateCompany(
  { db, now }: PublicContext,
  overrides: Partial<CompanyShape> = {},
) {
  const shape = { ...defaultShape, ...overrides };
  const founded = now - (shape.daysBack + 14) * DAY;
  const company = await db
    .insertInto('companies')
    .values({
      name: shape.name,
      timeZone: shape.timeZone,
      createdAt: toIso(founded),
      trialEndsAt: toIso(founded + TRIAL_DAYS * DAY),
      planTerm: 'annual',
      subStatus: 'active',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const faker = new Faker({ locale: [en, base], seed: shape.seed });
  const today = dateOf(now, company.timeZone);
  const generation: Generation = { db, now, company, faker, today };

  const team = await addTeam(generation, shape.technicians, shape.mailDomain);
  const timeOff = await addTimeOff(generation, team);
  const services = await addCatalogs(generation);
  const customers = await addCustomers(generation, shape.customers);
  await addRepeats(generation, team, services, customers.slice(0, shape.repeats));

  const diary = createDiary(await selectVisits(generation).execute(), timeOff);
  const dates = datesBetween(addDays(today, -shape.daysBack), addDays(today, shape.daysAhead));
  const workload = { ...team, customers, services, diary, dates, visits: shape.visits };
  const batch: Stop[] = [];
  const flushBatch = () => storeStops(generation, batch.splice(0), team.scheduler.id);
  for (const stops of planStops(generation, workload)) {
    if (batch.push(...stops) >= VISITS_PER_INSERT) await flushBatch();
  }
  await flushBatch();
  await addAfterHoursVisit(generation, { ...team, customers, services });
  return { company, ...team, logins: demoLogins(shape.mailDomain) };
}
