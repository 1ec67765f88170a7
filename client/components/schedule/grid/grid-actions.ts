import type { Visit } from '@nightjar/domain/model/visit';
import type { Placement } from '@nightjar/domain/schedule/diary';
import type { VisitFormParams } from '@/app/routes';

/** What the board asks of its screen. */
export interface GridActions {
  openVisit: (visit: Visit) => void;
  openMember: (memberId: string) => void;
  openDay: (date: string) => void;
  /** Keeps the view, and turns to the day or week that holds `date`. */
  turnTo: (date: string) => void;
  book: (draft: VisitFormParams) => void;
  move: (visit: Visit, to: Placement) => void;
}
