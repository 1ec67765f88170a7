import type { ProposalRequest } from '@nightjar/domain/model/move-proposal';
import type { Visit } from '@nightjar/domain/model/visit';
import { dateOfVisit, idsOf } from '@nightjar/domain/planning/free-time';
import { listWorkingDates } from '@nightjar/domain/planning/working-dates';
import { useState } from 'react';
import { useBookableMembers, useUpcomingTimeOff } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import type { MoveScope } from './queries';

const SUGGESTED_DATE_COUNT = 5;

export const moveStrategies = ['reassign', 'reschedule'] as const;

interface OptionValues {
  strategy: (typeof moveStrategies)[number];
  /** Exclusions are stored, so that a visit booked while the screen is open starts selected. */
  deselectedIds: string[];
  technicianIds: string[];
  dates: string[];
}

/** Working dates after both today and `lastVisit`: those of `technicianId`, else the team's. */
function useSuggestedDates(lastVisit: Visit | undefined, technicianId: string | undefined) {
  const { zone } = useFormat();
  const today = useToday();
  const bookableMembers = useBookableMembers();
  const timeOff = useUpcomingTimeOff().data?.items ?? [];

  const technician = bookableMembers.find(({ id }) => id === technicianId);
  const members = technician ? [technician] : bookableMembers;
  const lastDate = lastVisit ? dateOfVisit(lastVisit, zone) : today;
  const afterDate = lastDate > today ? lastDate : today;
  return listWorkingDates({ members, timeOff, zone }, afterDate, SUGGESTED_DATE_COUNT);
}

/** The state of the selection step, and the proposal request built from it. */
export function useMoveOptions({ technicianId, visitIds, from, to }: MoveScope, visits: Visit[]) {
  const [values, setValues] = useState<OptionValues>({
    strategy: (technicianId ?? visitIds) ? 'reassign' : 'reschedule',
    deselectedIds: [],
    technicianIds: [],
    dates: [],
  });
  const { strategy, deselectedIds, technicianIds, dates } = values;
  const selectedVisits = visits.filter(({ id }) => !deselectedIds.includes(id));
  const suggestedDates = useSuggestedDates(selectedVisits.at(-1) ?? visits.at(-1), technicianId);

  const request: ProposalRequest =
    strategy === 'reschedule'
      ? { visitIds: idsOf(selectedVisits), dates: dates.length > 0 ? dates : suggestedDates }
      : {
          visitIds: idsOf(selectedVisits),
          away: technicianId ? { memberId: technicianId, from, to } : undefined,
          technicianIds: technicianIds.length > 0 ? technicianIds : undefined,
        };

  return {
    ...values,
    suggestedDates,
    request,
    updateValues: (changes: Partial<OptionValues>) =>
      setValues((current) => ({ ...current, ...changes })),
  };
}

export type MoveOptions = ReturnType<typeof useMoveOptions>;
