import { isOffice } from '@nightjar/domain/rights';
import { useMemo, useState } from 'react';
import type { TabProps } from '@/app/routes';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/hooks/useSession';
import { useStableCallback } from '@/hooks/useStableCallback';
import { BoardStatus } from './BoardStatus';
import { createDragStore } from './drag/drag-store';
import { Grid } from './grid/Grid';
import type { GridActions } from './grid/grid-actions';
import { useMoves } from './moves/useMoves';
import { KnownContext } from './moves/useVerdict';
import { instantsOf } from './queries';
import { ScheduleSheets, type OpenSheet } from './sheets/ScheduleSheets';
import type { Commands } from './toolbar/commands';
import { ScheduleFrame } from './toolbar/ScheduleFrame';
import { useBoard } from './useBoard';
import { useDaysAround } from './useDaysAround';
import { usePeriod } from './usePeriod';
import { useShortcuts } from './useShortcuts';

export function ScheduleScreen(props: TabProps<'Schedule'>) {
  const { navigation, route } = props;
  const isOnline = useOnline();
  const editable = isOffice(useSession().member.role) && isOnline;
  const period = usePeriod(props);
  const { date, today, technicianId } = period;
  const { board, uncachedDates, ...status } = useBoard(period, editable);
  const known = useDaysAround(period, status.isLoaded);
  const [store] = useState(createDragStore);
  const [sheet, setSheet] = useState<OpenSheet>();
  const moves = useMoves(known, (refused) => setSheet({ kind: 'refused', refused }));
  const isEmpty = status.isLoaded && board.lanes.length === 0;

  const commands: Commands = {
    open: (kind) => setSheet({ kind }),
    ...(editable &&
      !isEmpty && {
        addVisit: () => navigation.navigate('VisitForm', { date, technicianId }),
        findTime: () => navigation.navigate('FindTime', { date, technicianId }),
        moveDay: () => navigation.navigate('MoveVisits', instantsOf(date, date, board.zone)),
        undo: () => moves.undo(),
      }),
  };
  useShortcuts(period, commands, store);

  const move = useStableCallback(moves.move);
  const openDay = useStableCallback((day: string) =>
    period.go({ date: day, view: 'day', technicianId: undefined }),
  );
  const turnTo = useStableCallback((day: string) => period.holds(day) || period.go({ date: day }));
  const actions = useMemo<GridActions>(
    () => ({
      move,
      openDay,
      turnTo,
      book: (draft) => navigation.navigate('VisitForm', draft),
      openVisit: (visit) => setSheet({ kind: 'visit', visit }),
      openMember: (memberId) => setSheet({ kind: 'member', memberId }),
    }),
    [move, openDay, turnTo, navigation],
  );

  return (
    <KnownContext value={known}>
      <ScheduleFrame {...{ period, commands, store, uncachedDates }}>
        <BoardStatus {...status} isEmpty={isEmpty}>
          <Grid
            {...{ board, store, date, today, editable, actions }}
            isLoaded={status.isLoaded}
            spotlight={period.visitId ? route.params : undefined}
          />
        </BoardStatus>
      </ScheduleFrame>
      {sheet && (
        <ScheduleSheets
          {...{ sheet, period, commands, moves, editable }}
          visits={known.visits}
          onClose={() => setSheet(undefined)}
        />
      )}
    </KnownContext>
  );
}
