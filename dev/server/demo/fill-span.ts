import type { Faker } from '@faker-js/faker';
import { MINUTE } from '@nightjar/domain/time/dates';
import { minutesOf, type Span } from '@nightjar/domain/time/spans';
import type { Service } from './catalogs';

const DRIVE_MIN = 15;
const SHORTEST_STOP_MIN = 30 + DRIVE_MIN;

/** Lays about `wanted` services into free time, with a drive between them and some slack. */
export function fillSpan(faker: Faker, services: readonly Service[], span: Span, wanted: number) {
  // The last stop needs no drive after it.
  let minutesLeft = minutesOf(span) + DRIVE_MIN;
  const count = Math.floor(
    Math.min(wanted + faker.number.float(), minutesLeft / SHORTEST_STOP_MIN),
  );
  const chosen = Array.from({ length: count }, (_, index) => {
    const longest = minutesLeft - DRIVE_MIN - (count - index - 1) * SHORTEST_STOP_MIN;
    const service = faker.helpers.weightedArrayElement(
      services
        .filter(({ durationMin }) => durationMin <= longest)
        .map((value) => ({ value, weight: value.weight })),
    );
    minutesLeft -= service.durationMin + DRIVE_MIN;
    return service;
  });

  // The slack stays in one piece, which leaves gaps long enough to book.
  const slackBefore = faker.number.int(count);
  let next = span.start;
  return faker.helpers.shuffle(chosen).map((service, index) => {
    const start = index === slackBefore ? next + minutesLeft * MINUTE : next;
    const end = start + service.durationMin * MINUTE;
    next = end + DRIVE_MIN * MINUTE;
    return { service, start, end };
  });
}

export const withDrives = ({ start, end }: Span): Span => ({
  start: start - DRIVE_MIN * MINUTE,
  end: end + DRIVE_MIN * MINUTE,
});
