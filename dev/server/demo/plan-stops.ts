import { randomUUID } from 'node:crypto';
import type { Member } from '@nightjar/domain/model/member';
import type { VisitStatus } from '@nightjar/domain/model/visit';
import type { Diary } from '@nightjar/domain/schedule/diary';
import { freeSpans } from '@nightjar/domain/schedule/hours';
import { daysBetween } from '@nightjar/domain/time/dates';
import { contains, minutesOf, subtract, type Span } from '@nightjar/domain/time/spans';
import { daySpan } from '@nightjar/domain/time/zone';
import type { Service } from './catalogs';
import type { DemoCustomer } from './customers';
import { fillSpan, withDrives } from './fill-span';
import type { Generation } from './generation';

/** A visit, before it is turned into rows. */
export interface Stop extends Span {
  id: string;
  service: Service;
  customer: DemoCustomer;
  technician: Member;
  helperIds: string[];
  status: VisitStatus;
  rebookedFromId?: string;
}

export interface Workload {
  technicians: readonly Member[];
  customers: readonly DemoCustomer[];
  services: readonly Service[];
  /** What is on the schedule already. */
  diary: Diary;
  dates: readonly string[];
  visits: number;
}

const CREW_JOB_MIN = 90;
const RECENT_DAYS = 4;

/** The past and the coming week are full; after that the bookings thin out. */
const fullness = (daysAhead: number) => Math.max(0.3, Math.min(1, 1.15 - daysAhead / 45));

/** Each technician goes round and round the customers of one strip of the town. */
function divideTown({ faker }: Generation, { technicians, customers }: Workload) {
  const westToEast = customers.toSorted((a, b) => a.place.lng - b.place.lng);
  const share = customers.length / technicians.length;
  function* goRound(index: number): Generator<DemoCustomer, never> {
    const strip = westToEast.slice(Math.floor(index * share), Math.ceil((index + 1) * share));
    const order = faker.helpers.shuffle(strip);
    for (;;) yield* order;
  }
  return technicians.map((technician, index) => ({
    technician,
    round: goRound(index),
    toRebook: new Array<Stop>(),
  }));
}

function drawStatus({ faker, now }: Generation, span: Span, mayBeMissed: boolean): VisitStatus {
  if (faker.datatype.boolean(0.025)) return 'cancelled';
  if (span.start > now) return 'scheduled';
  if (span.end > now) return 'in_progress';
  return mayBeMissed && faker.datatype.boolean(0.03) ? 'missed' : 'completed';
}

/** Yields the stops of each technician's day, which overlap neither each other nor anything in the diary. */
export function* planStops(generation: Generation, workload: Workload) {
  const { faker, today, company } = generation;
  const { technicians, services, diary, dates } = workload;
  const freeTime = (technician: Member, date: string) =>
    subtract(
      freeSpans(diary, technician, date, company.timeZone),
      diary.visitsOf(technician.id, daySpan(date, company.timeZone)).map(withDrives),
    );
  const demand = (span: Span, date: string) => minutesOf(span) * fullness(daysBetween(today, date));
  const totalDemand = dates
    .flatMap((date) =>
      technicians.flatMap((member) => freeTime(member, date)).map((span) => demand(span, date)),
    )
    .reduce((sum, minutes) => sum + minutes, 0);

  const territories = divideTown(generation, workload);
  const looseEnds: VisitStatus[] = ['missed', 'in_progress', 'missed'];

  for (const date of dates) {
    const daysAgo = daysBetween(date, today);
    const routes = faker.helpers
      .shuffle(territories)
      .map((territory) => ({ ...territory, free: freeTime(territory.technician, date) }));
    const takeHelper = (span: Span) => {
      const route = routes.find(({ free }) => free.some((gap) => contains(gap, span)));
      if (route) route.free = subtract(route.free, [withDrives(span)]);
      return route ? [route.technician.id] : [];
    };

    for (const { technician, round, toRebook, free } of routes) {
      const stops = free
        .splice(0)
        .flatMap((span) =>
          fillSpan(faker, services, span, (workload.visits * demand(span, date)) / totalDemand),
        )
        .map((slot): Stop => {
          const status = drawStatus(generation, slot, daysAgo > 2 * RECENT_DAYS);
          const missed = status === 'cancelled' ? undefined : toRebook.pop();
          const needsCrew =
            slot.service.durationMin >= CREW_JOB_MIN && faker.datatype.boolean(0.15);
          return {
            ...slot,
            id: randomUUID(),
            technician,
            helperIds: needsCrew ? takeHelper(slot) : [],
            customer: missed?.customer ?? round.next().value,
            rebookedFromId: missed?.id,
            status,
          };
        });
      toRebook.push(...stops.filter(({ status }) => status === 'missed'));
      const last = stops.at(-1);
      if (last && daysAgo > 0 && daysAgo <= RECENT_DAYS)
        last.status = looseEnds.pop() ?? last.status;
      yield stops;
    }
  }
}
