/** Rows follow the clock, so 9:00 is in the same place on a day of 23, 24 or 25 hours. */
import { limits } from '@nightjar/domain/limits';
import type { Member } from '@nightjar/domain/model/member';
import { daysBetween, MINUTES_PER_DAY } from '@nightjar/domain/time/dates';
import { subtract, type Span } from '@nightjar/domain/time/spans';
import { toWall } from '@nightjar/domain/time/zone';
import { bottomOf, clamp, holdsY, type Block, type Box, type HourBoard, type Shade } from './board';
import { computeLoad, memberDay, type MemberDay, type Source } from './member-day';

type Scale = Pick<HourBoard, 'hourHeight' | 'zone'>;

const USUAL_START_HOUR = 8;

/** Minutes by the clock from the start of `date`; negative before it. */
export function minuteOn(date: string, instant: number, zone: string) {
  const wall = toWall(instant, zone);
  return wall.minute + (wall.date === date ? 0 : daysBetween(date, wall.date) * MINUTES_PER_DAY);
}

export const minuteAt = ({ hourHeight }: Scale, y: number) =>
  clamp((y * 60) / hourHeight, 0, MINUTES_PER_DAY);

/** The part of `span` that falls on `date`. */
export function boxOn({ hourHeight, zone }: Scale, date: string, span: Span): Box {
  const from = Math.max(0, minuteOn(date, span.start, zone));
  // Read just before the end, which may be the very moment at which the clock jumps.
  const to = Math.min(MINUTES_PER_DAY, minuteOn(date, span.end - 1, zone) + 1);
  const toPixels = (minute: number) => Math.round((minute * hourHeight) / 60);
  const top = toPixels(from);
  return { top, height: toPixels(Math.max(to, from + limits.durationMin.min)) - top };
}

function sideBySide(blocks: Block[]) {
  let group: Block[] = [];
  let bottoms: number[] = [];
  for (const block of blocks.sort((a, b) => a.top - b.top)) {
    if (bottoms.every((bottom) => bottom <= block.top)) [group, bottoms] = [[], []];
    const free = bottoms.findIndex((bottom) => bottom <= block.top);
    block.track = free === -1 ? bottoms.length : free;
    bottoms[block.track] = bottomOf(block);
    group.push(block);
    for (const neighbour of group) neighbour.tracks = bottoms.length;
  }
  return blocks;
}

/** An absence from midnight is labelled at the first working hour, where the board opens. */
function buildAbsenceShade(
  scale: Scale,
  { date, hours: [firstPeriod] }: MemberDay,
  absence: MemberDay['absences'][number],
): Shade {
  const box = boxOn(scale, date, absence);
  const workTop = firstPeriod
    ? boxOn(scale, date, firstPeriod).top
    : USUAL_START_HOUR * scale.hourHeight;
  return { ...box, absence, labelOffset: holdsY(box, workTop) ? workTop - box.top : 0 };
}

function buildShades(scale: Scale, schedule: MemberDay): Shade[] {
  const { date, day, hours, absences } = schedule;
  const isBreak = ({ start, end }: Span) =>
    hours.some((period) => period.end === start) && hours.some((period) => period.start === end);
  const offHours = subtract([day], [...hours, ...absences]);
  return [
    ...offHours.map((span) => ({ ...boxOn(scale, date, span), isBreak: isBreak(span) })),
    ...absences.map((absence) => buildAbsenceShade(scale, schedule, absence)),
  ];
}

/** Several members on one date, or one member on several. */
export function hourBoard(
  source: Source,
  members: readonly Member[],
  dates: readonly string[],
  hourHeight: number,
): HourBoard {
  const scale = { hourHeight, zone: source.zone };
  const lanesAre = dates.length > 1 ? 'dates' : 'members';
  const lanes = members.flatMap((member) =>
    dates.map((date) => {
      const day = memberDay(source, member, date);
      const blocks = day.entries.map((entry) => ({
        ...entry,
        ...boxOn(scale, date, entry),
        track: 0,
        tracks: 1,
      }));
      return {
        key: lanesAre === 'dates' ? date : member.id,
        member,
        date,
        blocks: sideBySide(blocks),
        shades: buildShades(scale, day),
        gaps: [],
        load: computeLoad([day]),
      };
    }),
  );
  return { kind: 'hours', ...scale, lanesAre, lanes, height: 24 * hourHeight };
}

/** The date and vertical position of `now`; undefined if no lane shows that date. */
export function locateNow({ lanes, hourHeight, zone }: HourBoard, now: number) {
  const { date, minute } = toWall(now, zone);
  if (!lanes.some((lane) => lane.date === date)) return undefined;
  return { date, top: Math.round((minute * hourHeight) / 60) };
}

/** The vertical extent of working hours and visits, without those that cross midnight. */
function getWorkExtent({ lanes, hourHeight, height }: HourBoard) {
  const edges = lanes
    .flatMap(({ blocks, shades }) => [
      ...blocks.filter(({ top }) => top > 0).flatMap((block) => [block.top, bottomOf(block)]),
      ...shades.flatMap((shade) => [shade.top + (shade.labelOffset ?? 0), bottomOf(shade)]),
    ])
    .filter((y) => y > 0 && y < height);
  if (edges.length === 0) edges.push(USUAL_START_HOUR * hourHeight);
  return { top: Math.min(...edges), bottom: Math.max(...edges) };
}

/**
 * Half an hour before the first work. While `now` is within the work shown, the offset grows until
 * the next two hours fit in `viewportHeight`.
 */
export function getInitialScrollTop(board: HourBoard, now: number, viewportHeight: number) {
  const { hourHeight } = board;
  const work = getWorkExtent(board);
  const workStartTop = Math.max(0, work.top - hourHeight / 2);
  const nowTop = locateNow(board, now)?.top;
  if (nowTop === undefined || nowTop > work.bottom) return workStartTop;
  const lookAhead = Math.min(2 * hourHeight, viewportHeight / 2);
  return Math.max(workStartTop, nowTop + lookAhead - viewportHeight);
}
