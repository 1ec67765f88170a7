import type { Visit } from '@nightjar/domain/model/visit';
import { findConflict, type Conflict } from '@nightjar/domain/schedule/conflicts';
import { createDiary, type Placement } from '@nightjar/domain/schedule/diary';
import { isRefusal } from '@/services/errors';

/** The server's refusal of `placement`, in the form that the app's own check gives. */
export function conflictOf(error: unknown, placement: Placement): Conflict<Visit> | null {
  if (!isRefusal(error, 'visit_conflict', 'time_off')) return null;
  const { visit, timeOff } = error.body;
  return findConflict(createDiary(visit ? [visit] : [], timeOff ? [timeOff] : []), placement);
}
