import type { Member } from '@nightjar/domain/model/member';
import type { Visit } from '@nightjar/domain/model/visit';
import { QUARTER_HOUR, roundUp } from '@nightjar/domain/planning/free-time';
import { isOffice } from '@nightjar/domain/rights';
import { crewOf, holdsTime } from '@nightjar/domain/schedule/diary';
import { datesBetween } from '@nightjar/domain/time/dates';
import { daysSpan } from '@nightjar/domain/time/zone';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useTeamDays } from '@/components/booking/queries';
import { useMembers } from '@/components/team/queries';
import { useIsWide } from '@/hooks/useIsWide';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/hooks/useSession';
import { useStableList } from '@/hooks/useStableList';
import { hourBoard } from './layout/hour-board';
import { membersInView } from './layout/member-day';
import { weekBoard } from './layout/week-board';
import type { Period } from './usePeriod';
import { usePreferences } from './usePreferences';

const MOUSE_LINE_HEIGHT = 26;
const TOUCH_LINE_HEIGHT = 46;

/** Whose visits the schedule is narrowed to; empty for everyone's. */
export function useChosenIds({ technicianId }: Period) {
  const { member } = useSession();
  const { technicianIds } = usePreferences();
  const only = isOffice(member.role) ? technicianId : member.id;
  return useStableList(only ? [only] : technicianIds);
}

/** A filter never hides the visit that was asked for, nor leaves the board empty. */
function narrow(members: Member[], chosenIds: readonly string[], sought?: Visit) {
  const chosen = members.filter(({ id }) => chosenIds.includes(id));
  if (chosen.length === 0) return members;
  if (!sought || crewOf(sought).some((id) => chosenIds.includes(id))) return chosen;
  return members.filter((member) => chosen.includes(member) || member.id === sought.technicianId);
}

export function useBoard(period: Period, editable: boolean) {
  const { first, last, visitId } = period;
  const { member: me } = useSession();
  const isOnline = useOnline();
  const team = useMembers();
  const { diary, visits, members, zone, now, ...days } = useTeamDays(first, last);
  const { hourHeight, showCancelled } = usePreferences();
  const chosenIds = useChosenIds(period);
  const pitch = useIsWide() && Platform.OS === 'web' ? MOUSE_LINE_HEIGHT : TOUCH_LINE_HEIGHT;
  const freeFrom = editable ? roundUp(now, QUARTER_HOUR) : undefined;

  const board = useMemo(() => {
    const sought = visits.find(({ id }) => id === visitId);
    const cancelled = showCancelled ? visits.filter((visit) => !holdsTime(visit)) : [];
    const source = { diary, cancelled, members, zone };
    const shown = isOffice(me.role)
      ? narrow(membersInView(source, daysSpan(first, last, zone)), chosenIds, sought)
      : [me];
    const dates = datesBetween(first, last);
    return dates.length > 1 && shown.length > 1
      ? weekBoard(source, shown, dates, { pitch, freeFrom })
      : hourBoard(source, shown, dates, hourHeight);
  }, [
    diary,
    visits,
    members,
    me,
    zone,
    first,
    last,
    chosenIds,
    visitId,
    showCancelled,
    hourHeight,
    pitch,
    freeFrom,
  ]);

  // Offline, a week is shown as long as one of its days is cached.
  const isCached = !isOnline && days.missingDates.length < datesBetween(first, last).length;
  const hasMembers = team.data !== undefined || !isOffice(me.role);
  return {
    board,
    isLoaded: (days.isLoaded || isCached) && hasMembers,
    uncachedDates: isCached ? days.missingDates : [],
    error: days.error ?? (team.data ? null : team.error),
    retry: () => {
      days.retry();
      if (!team.data) void team.refetch();
    },
  };
}
