import type { Visit } from '@nightjar/domain/model/visit';
import type { Placement } from '@nightjar/domain/schedule/diary';
import { createContext, use } from 'react';
import { useMoveWords } from './useMoveWords';
import { judge, type Known } from './verdict';

/** The days around those on screen, against which a placement is judged with no request. */
export const KnownContext = createContext<Known | null>(null);

export function useVerdict(placement: Placement, visit?: Visit) {
  const known = use(KnownContext);
  const verdict = known ? judge(known, placement, visit) : {};
  const note = useMoveWords().verdict(verdict);
  const severity = verdict.warning ? 'warning' : 'conflict';
  return { conflict: verdict.conflict, note, tone: note ? severity : undefined } as const;
}
