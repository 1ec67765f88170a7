import { remindersOf } from '@nightjar/domain/notifications/reminders';
import { describeChange } from '@nightjar/domain/schedule/changes';
import { scheduledVisit } from '@nightjar/domain/schedule/edits';
import { DAY, HOUR, MINUTE, toIso } from '@nightjar/domain/time/dates';
import type { Generation } from './generation';
import { insertRows, type Row } from './insert-rows';
import type { Stop } from './plan-stops';

const officeNotes = [
  'Call 15 minutes ahead.',
  'Heard scratching in the walls at night.',
  'Tenant will let you in.',
  'Bring the long ladder.',
  'Wants a quote for a yearly plan.',
];
const findings = [
  'Less activity than last time.',
  'Sealed a gap around the utility pipe.',
  'Advised keeping food in closed containers.',
  'Damp under the sink; suggested a plumber.',
  'Check again in two weeks.',
];
const missedReasons = ['Nobody home', 'Gate locked', 'Rained out'];
const nowhere = { addressLine: null, city: null, postalCode: null, lat: null, lng: null };

function toVisit({ company, faker, now }: Generation, stop: Stop) {
  const { helpers, datatype, number } = faker;
  const { service, customer, technician, status } = stop;
  const site = datatype.boolean(0.4) ? customer.site : null;
  const done = status === 'completed';
  const begun = done || status === 'in_progress';
  const payment = helpers.weightedArrayElement([
    { value: 'paid', weight: 30 },
    { value: 'unpaid', weight: now - stop.end < 14 * DAY ? 20 : 1 },
    { value: 'waived', weight: 1 },
  ] as const);
  return {
    ...scheduledVisit({
      ...stop,
      companyId: company.id,
      customerId: customer.id,
      siteId: site?.id,
      technicianId: technician.id,
      startAt: toIso(stop.start),
      durationMin: service.durationMin,
      serviceType: service.name,
      priceCents: service.priceCents,
      notes: datatype.boolean(0.15) ? helpers.arrayElement(officeNotes) : null,
    }),
    ...(done ? (site ?? customer).place : nowhere),
    status,
    startedAt: begun ? toIso(Math.min(now, stop.start + number.int(8) * MINUTE)) : null,
    completedAt: done ? toIso(stop.end - number.int(10) * MINUTE) : null,
    paymentStatus: done ? payment : 'unpaid',
    licenceNumber: done ? technician.licenceNumber : null,
    technicianNotes: done && datatype.boolean(0.4) ? helpers.arrayElement(findings) : null,
    missedReason: status === 'missed' ? helpers.arrayElement(missedReasons) : null,
  } satisfies Row<'visits'>;
}

type DemoVisit = ReturnType<typeof toVisit>;

function buildVisitEvents({ faker, now }: Generation, visit: DemoVisit, schedulerId: string) {
  const { companyId, id: visitId, technicianId, status } = visit;
  const bookedAt =
    Math.min(now, Date.parse(visit.startAt)) - faker.number.int({ min: 1, max: 12 }) * DAY;
  const steps = [
    ['booked', schedulerId, toIso(bookedAt)],
    ['cancelled', schedulerId, status === 'cancelled' && toIso(bookedAt + HOUR)],
    ['missed', technicianId, status === 'missed' && visit.startAt],
    ['started', technicianId, visit.startedAt],
    ['completed', technicianId, visit.completedAt],
  ] as const;
  const booking = describeChange({ before: null, after: visit });
  return steps.flatMap(([kind, memberId, at]) =>
    at
      ? {
          companyId,
          visitId,
          kind,
          memberId,
          at,
          before: {},
          after: kind === 'booked' ? booking.after : {},
        }
      : [],
  );
}

const comingReminders = ({ company, now }: Generation, visits: readonly DemoVisit[]) =>
  visits
    .flatMap(remindersOf)
    .filter(({ sendAt }) => sendAt > now)
    .map((reminder) => ({ ...reminder, companyId: company.id, sendAt: toIso(reminder.sendAt) }));

async function storeRecords({ db, company, faker }: Generation, completed: readonly Stop[]) {
  const { helpers, number } = faker;
  const lines = <Line>(draw: (service: Stop['service']) => Line[]) =>
    completed.flatMap(({ id: visitId, service }) =>
      draw(service).map((line, position) => ({
        ...line,
        companyId: company.id,
        visitId,
        position,
      })),
    );
  const oneOrTwo = <Entry>(entries: Entry[]) => helpers.arrayElements(entries, { min: 1, max: 2 });

  const pests = lines(({ pests }) => oneOrTwo(pests).map(({ id, name }) => ({ pestId: id, name })));
  const techniques = lines(({ techniques }) =>
    oneOrTwo(techniques).map(({ id, name }) => ({ techniqueId: id, name })),
  );
  const products = lines(({ product: { id, retired, ...facts }, dose, areas }) => [
    {
      ...facts,
      productId: id,
      quantity: dose * number.int({ min: 1, max: 4 }),
      area: helpers.arrayElement(areas),
    },
  ]);
  await insertRows(db, 'visitPests', pests);
  await insertRows(db, 'visitTechniques', techniques);
  await insertRows(db, 'productUses', products);
}

/** Writes the rows that booking and servicing these stops would have left. */
export async function storeStops(
  generation: Generation,
  stops: readonly Stop[],
  schedulerId: string,
) {
  const { db } = generation;
  const visits = stops.map((stop) => toVisit(generation, stop));
  await insertRows(db, 'visits', visits);
  await insertRows(
    db,
    'visitEvents',
    visits.flatMap((visit) => buildVisitEvents(generation, visit, schedulerId)),
  );
  await insertRows(db, 'reminders', comingReminders(generation, visits));
  await storeRecords(
    generation,
    stops.filter(({ status }) => status === 'completed'),
  );
}
