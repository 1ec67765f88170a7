import { randomUUID } from 'node:crypto';
import { clockToMinute, MINUTE } from '@nightjar/domain/time/dates';
import { daySpan, toInstant, toWall } from '@nightjar/domain/time/zone';
import { hasOnCrew, overlapping, selectVisits } from '@nightjar/server/visits/select-visits';
import type { Generation } from './generation';
import type { Stop, Workload } from './plan-stops';
import { storeStops } from './store-stops';
import type { Team } from './team';

const EARLIEST_START = clockToMinute('18:00');
const LATEST_START = clockToMinute('23:00');

/** The full hour after `now`, clamped to the evening of `today`. */
function getEveningStart({ now, today, company }: Generation) {
  const nextHour = (Math.floor(toWall(now, company.timeZone).minute / 60) + 1) * 60;
  const minute = Math.min(Math.max(nextHour, EARLIEST_START), LATEST_START);
  return toInstant(today, minute, company.timeZone);
}

const findScheduledVisitToday = (generation: Generation, technicianId: string) =>
  selectVisits(generation)
    .where(hasOnCrew(technicianId))
    .where(overlapping(daySpan(generation.today, generation.company.timeZone)))
    .where('v.status', '=', 'scheduled')
    .executeTakeFirst();

/**
 * Books the first technician, who has the test login, an evening visit to a business if no
 * scheduled visit is left today. That login then has a visit to start at any hour.
 */
export async function addAfterHoursVisit(
  generation: Generation,
  { scheduler, technicians, customers, services }: Team & Pick<Workload, 'customers' | 'services'>,
) {
  const [technician] = technicians;
  const [service] = services;
  const customer = customers.findLast(({ type }) => type === 'commercial');
  if (!technician || !service || !customer) return;
  if (await findScheduledVisitToday(generation, technician.id)) return;

  const start = getEveningStart(generation);
  const stop: Stop = {
    id: randomUUID(),
    start,
    end: start + service.durationMin * MINUTE,
    service,
    customer,
    technician,
    helperIds: [],
    status: 'scheduled',
  };
  await storeStops(generation, [stop], scheduler.id);
}
