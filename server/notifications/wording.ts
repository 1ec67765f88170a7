/** What the messages say. Months are named and hours have AM or PM, which nobody can misread. */
import type { Company } from '@nightjar/domain/model/company';
import { addressText } from '@nightjar/domain/model/place';
import type { Visit } from '@nightjar/domain/model/visit';
import type { News } from '@nightjar/domain/notifications/news';
import { MINUTE } from '@nightjar/domain/time/dates';
import { dateOf, toWall } from '@nightjar/domain/time/zone';

const dayFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});
const fullDayFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'full', timeZone: 'UTC' });
const timeFormat = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });

const day = ({ startAt }: Visit, zone: string, format = dayFormat) =>
  format.format(Date.parse(dateOf(Date.parse(startAt), zone)));

const time = ({ startAt }: Visit, zone: string) =>
  timeFormat.format(toWall(Date.parse(startAt), zone).minute * MINUTE);

const dotted = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

const atMost = (most: number, lines: string[]) =>
  (lines.length > most ? [...lines.slice(0, most), `and ${lines.length - most} more`] : lines).join(
    '\n',
  );

export const reminderWords = (visit: Visit, zone: string) => ({
  title: `Visit at ${time(visit, zone)}`,
  body: dotted(visit.customerName, visit.serviceType, addressText(visit)),
});

const headlines = {
  added: 'New visit',
  moved: 'Visit moved',
  updated: 'Visit updated',
  reassigned: 'Visit reassigned',
  cancelled: 'Visit cancelled',
} satisfies Record<News['kind'], string>;

export function newsWords(news: readonly [News, ...News[]], zone: string) {
  const line = ({ kind, visit }: News) =>
    `${visit.customerName}, ${kind === 'moved' ? 'now ' : ''}${day(visit, zone)} at ${time(visit, zone)}`;
  if (news.length === 1) return { title: headlines[news[0].kind], body: line(news[0]) };
  return {
    title: `${news.length} changes to your schedule`,
    body: atMost(
      3,
      news.map((item) => `${headlines[item.kind]}: ${line(item)}`),
    ),
  };
}

/** `crewNames` makes it the team's day instead of the reader's own. */
export function digestWords(
  visits: readonly [Visit, ...Visit[]],
  zone: string,
  crewNames?: (visit: Visit) => string,
) {
  const [first] = visits;
  const count = visits.length === 1 ? '1 visit' : `${visits.length} visits`;
  const line = (visit: Visit) =>
    dotted(
      time(visit, zone),
      visit.customerName,
      visit.serviceType,
      addressText(visit),
      crewNames?.(visit),
    );
  return {
    title: `${crewNames ? 'The team has' : 'You have'} ${count} today`,
    body: `${day(first, zone)} starts at ${time(first, zone)} with ${first.customerName}`,
    details: visits.map(line).join('\n'),
  };
}

/** For the customer, who sees neither notes nor prices. */
export function confirmationWords(
  visits: readonly [Visit, ...Visit[]],
  { name, timeZone }: Company,
  moved: boolean,
) {
  const [first] = visits;
  const when = (visit: Visit) =>
    `${day(visit, timeZone, fullDayFormat)} at ${time(visit, timeZone)}`;
  const lines = visits.map((visit) => dotted(when(visit), visit.serviceType, addressText(visit)));
  const yours = visits.length === 1 ? 'Your visit has' : 'Your visits have';
  const happened = `${yours} been ${moved ? 'rescheduled' : 'booked'}`;
  return {
    subject: `${name}: ${happened}`,
    text: [
      `Hello ${first.customerName},`,
      `${happened} for:`,
      atMost(12, lines),
      `To change anything, please contact ${name} directly. Replies to this email do not reach them.`,
    ].join('\n\n'),
  };
}
