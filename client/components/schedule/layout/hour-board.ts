/** Rows follow the clock, so 9:00 is in the same place on a day of 23, 24 or 25 hours. */
import { limits } from '@nightjar/domain/limits';
import type { Member } from '@nightjar/domain/model/member';
import { daysBetween, MINUTES_PER_DAY } from '@nightjar/domain/time/dates';
import { subtract, type Span } from '@nightjar/domain/time/spans';
import { toWall } from '@nightjar/domain/time/zone';
import { bottomOf, clamp, type Block, type Box, type HourBoard, type Shade } from './board';
import { loadOf, memberDay, type MemberDay, type Source } from './member-day';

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

function shadesOf(scale: Scale, { date, day, hours, absences }: MemberDay): Shade[] {
  const isBreak = ({ start, end }: Span) =>
    hours.some((period) => period.end === start) && hours.some((period) => period.start === end);
  const offHours = subtract([day], [...hours, ...absences]);
  return [
    ...offHours.map((span) => ({ ...boxOn(scale, date, span), isBreak: isBreak(span) })),
    ...absences.map((absence) => ({ ...boxOn(scale, date, absence), absence })),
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
        shades: shadesOf(scale, day),
        gaps: [],
        load: loadOf([day]),
      };
    }),
  );
  return { kind: 'hours', ...scale, lanesAre, lanes, height: 24 * hourHeight };
}

/** Half an hour before the first working hour or visit, leaving aside one from the night before. */
export function openingTop({ lanes, hourHeight, height }: HourBoard) {
  const starts = lanes.flatMap(({ blocks, shades }) => [
    ...blocks.map(({ top }) => top),
    ...shades.filter(({ top }) => top === 0).map(bottomOf),
  ]);
  const first = Math.min(...starts.filter((top) => top > 0 && top < height));
  return Math.max(0, (first < height ? first : USUAL_START_HOUR * hourHeight) - hourHeight / 2);
}
