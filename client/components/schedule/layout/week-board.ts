import type { Member } from '@nightjar/domain/model/member';
import { findGaps } from '@nightjar/domain/planning/free-time';
import type { Span } from '@nightjar/domain/time/spans';
import { bottomOf, clamp, type Box, type Lane, type WeekBoard } from './board';
import { computeLoad, memberDay, type MemberDay, type Source } from './member-day';

/** Anything shorter is mostly the drive between two visits. */
const SHORTEST_GAP_MIN = 60;
const ROW_PADDING = 5;
const MIN_ROW_HEIGHT = 56;

interface WeekOptions {
  /** The height of one line in a cell. */
  pitch: number;
  /** Free time is offered from this instant on; none if it is left out. */
  freeFrom?: number;
}

type Line = MemberDay['entries'][number] | MemberDay['absences'][number] | Span;

function cellOf(source: Source, member: Member, date: string, now?: number) {
  const day = memberDay(source, member, date);
  const gapSearch = { technicianId: member.id, durationMin: SHORTEST_GAP_MIN };
  const gaps =
    now === undefined ? [] : findGaps({ ...source, members: [member], now }, gapSearch, date);
  const lines: Line[] = [...day.absences, ...day.entries, ...gaps];
  return { ...day, lines: lines.sort((a, b) => a.start - b.start) };
}

function fillCell(lane: Lane, cell: ReturnType<typeof cellOf>, row: Box, pitch: number) {
  if (cell.working.length === 0) lane.shades.push({ top: row.top, height: row.height });
  cell.lines.forEach((line, index) => {
    const box = { top: row.top + ROW_PADDING + index * pitch, height: pitch };
    if ('visit' in line) lane.blocks.push({ ...line, ...box, track: 0, tracks: 1 });
    else if ('timeOff' in line) lane.shades.push({ ...box, absence: line });
    else lane.gaps.push({ ...line, ...box });
  });
}

/** A lane per member and a row per date. Each cell lists that day's visits and free time. */
export function weekBoard(
  source: Source,
  members: readonly Member[],
  dates: readonly string[],
  { pitch, freeFrom }: WeekOptions,
): WeekBoard {
  const weeks = members.map((member) => ({
    member,
    cells: dates.map((date) => cellOf(source, member, date, freeFrom)),
  }));

  let height = 0;
  const rows = dates.map((date, index) => {
    const rowCells = weeks.flatMap(({ cells }) => cells[index] ?? []);
    const lineCount = Math.max(0, ...rowCells.map(({ lines }) => lines.length));
    const row = {
      date,
      top: height,
      height: Math.max(MIN_ROW_HEIGHT, lineCount * pitch + 2 * ROW_PADDING),
      load: computeLoad(rowCells),
    };
    height = bottomOf(row);
    return row;
  });

  const lanes = weeks.map(({ member, cells }) => {
    const empty = { blocks: [], shades: [], gaps: [] };
    const lane: Lane = {
      key: member.id,
      member,
      date: dates[0] ?? '',
      load: computeLoad(cells),
      ...empty,
    };
    rows.forEach((row, index) => cells[index] && fillCell(lane, cells[index], row, pitch));
    return lane;
  });
  return { kind: 'week', zone: source.zone, lanes, rows, pitch, height };
}

/** The day at `y`, and the line of its cells that is nearest. */
export function lineAt({ rows, pitch }: WeekBoard, y: number) {
  const row = rows.find((candidate) => y < bottomOf(candidate)) ?? rows.at(-1);
  if (!row) throw new Error('A week has days');
  const lines = Math.floor((row.height - 2 * ROW_PADDING) / pitch);
  const line = clamp(Math.floor((y - row.top - ROW_PADDING) / pitch), 0, lines - 1);
  return { date: row.date, top: row.top + ROW_PADDING + line * pitch };
}
