import { crewOf, spanOf, type Placement } from '@nightjar/domain/schedule/diary';
import { overlaps, type Span } from '@nightjar/domain/time/spans';
import { dateOf, daySpan } from '@nightjar/domain/time/zone';
import { bottomOf, type Board, type Box, type Lane, type WeekBoard } from './board';
import { boxOn } from './hour-board';
import { lineAt } from './week-board';

export type Place = Box & { index: number };

/** On the line after the visits that start earlier that day. */
function weekBox(board: WeekBoard, lane: Lane, { start }: Span): Box | undefined {
  const date = dateOf(start, board.zone);
  const row = board.rows.find((candidate) => candidate.date === date);
  if (!row) return undefined;
  const earlier = lane.blocks.filter((block) => block.date === date && block.start < start).at(-1);
  const y = earlier ? Math.min(bottomOf(earlier), bottomOf(row) - 1) : row.top;
  return { top: lineAt(board, y).top, height: board.pitch };
}

function boxIn(board: Board, lane: Lane, span: Span) {
  if (board.kind === 'week') return weekBox(board, lane, span);
  return overlaps(span, daySpan(lane.date, board.zone)) ? boxOn(board, lane.date, span) : undefined;
}

/** Where a visit would be drawn: once for each of its crew and each day that it touches. */
export function placesFor(board: Board, placement: Placement): Place[] {
  const [crew, span] = [crewOf(placement), spanOf(placement)];
  return board.lanes.flatMap((lane, index) => {
    const box = crew.includes(lane.member.id) && boxIn(board, lane, span);
    return box ? [{ ...box, index }] : [];
  });
}

/** Where a saved visit is drawn. */
export const placesOf = (board: Board, visitId: string | undefined): Place[] =>
  board.lanes.flatMap(({ blocks }, index) =>
    blocks
      .filter(({ visit }) => visit.id === visitId)
      .map(({ top, height }) => ({ top, height, index })),
  );
