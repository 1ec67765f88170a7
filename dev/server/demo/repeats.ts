import { monthDayChoices, patternToRule, plainPattern } from '@nightjar/domain/planning/pattern';
import { addDays, clockToMinute, minuteToClock, weekdayOf } from '@nightjar/domain/time/dates';
import { createSeries } from '@nightjar/server/series/create-series';
import type { Service } from './catalogs';
import type { DemoCustomer } from './customers';
import type { Generation } from './generation';
import type { Team } from './team';

/** Such as "the second Tuesday", so that a plan stays on a working day. */
function ruleByWeekday(months: number, startDate: string) {
  const [byDate, monthDay = byDate] = monthDayChoices(startDate);
  return patternToRule({ ...plainPattern('month', months, startDate), monthDay }, startDate);
}

/** Sells each of `customers` a plan, as the office would. A date that clashes needs attention. */
export async function addRepeats(
  generation: Generation,
  team: Team,
  services: readonly Service[],
  customers: readonly DemoCustomer[],
) {
  const { helpers, number } = generation.faker;
  const context = { ...generation, member: team.scheduler, sessionId: '' };
  // From the day after tomorrow, since sooner visits would be news to their technicians.
  const dates = Array.from({ length: 28 }, (_, index) => addDays(generation.today, index + 2));

  for (const customer of customers) {
    const { id: technicianId, workingHours } = helpers.arrayElement(team.technicians);
    const { weekday, start } = helpers.arrayElement(workingHours);
    const startDate = helpers.arrayElement(dates.filter((date) => weekdayOf(date) === weekday));
    const { name, durationMin, priceCents } = helpers.arrayElement(
      services.filter((service) => service.durationMin === 60),
    );
    const months = customer.type === 'commercial' ? 1 : helpers.arrayElement([2, 3, 3]);
    await createSeries(context, {
      customerId: customer.id,
      technicianId,
      serviceType: name,
      durationMin,
      priceCents,
      startDate,
      startTime: minuteToClock(clockToMinute(start) + 90 * number.int(1)),
      rule: ruleByWeekday(months, startDate),
    });
  }
}
