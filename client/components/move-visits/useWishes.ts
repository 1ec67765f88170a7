import type { ProposalRequest } from '@nightjar/domain/model/move-proposal';
import type { Visit } from '@nightjar/domain/model/visit';
import { dateOfVisit, idsOf } from '@nightjar/domain/planning/free-time';
import { addDays, datesBetween, weekdayOf } from '@nightjar/domain/time/dates';
import { useState } from 'react';
import { useBookableMembers } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import type { Scope } from './queries';

const DAYS_OFFERED = 5;

interface Choices {
  way?: 'cover' | 'days';
  /** Kept this way round so that a visit booked meanwhile arrives ticked. */
  unticked: string[];
  technicianIds: string[];
  dates: string[];
}

/** What the office has ticked and chosen, and the request that it amounts to. */
export function useWishes(scope: Scope, visits: readonly Visit[]) {
  const { zone } = useFormat();
  const today = useToday();
  const members = useBookableMembers();
  const [choices, setChoices] = useState<Choices>({ unticked: [], technicianIds: [], dates: [] });

  const { technicianId, from, to } = scope;
  const colleagues = members.filter(({ id }) => id !== technicianId);
  const isWholeTeam = !technicianId && !scope.visitIds;
  const way = choices.way ?? (isWholeTeam || colleagues.length === 0 ? 'days' : 'cover');

  const last = visits.at(-1);
  const after = [today, last ? dateOfVisit(last, zone) : today].sort()[1] ?? today;
  const nextDays = datesBetween(addDays(after, 1), addDays(after, 7 * DAYS_OFFERED))
    .filter((date) =>
      members.some(({ workingHours }) =>
        workingHours.some(({ weekday }) => weekday === weekdayOf(date)),
      ),
    )
    .slice(0, DAYS_OFFERED);

  const { unticked, technicianIds, dates } = choices;
  const request: ProposalRequest = {
    visitIds: idsOf(visits).filter((id) => !unticked.includes(id)),
    away: technicianId ? { memberId: technicianId, from, to } : undefined,
    ...(way === 'days'
      ? { dates: dates.length > 0 ? dates : nextDays }
      : { technicianIds: technicianIds.length > 0 ? technicianIds : undefined }),
  };
  const choose = (changes: Partial<Choices>) => setChoices((old) => ({ ...old, ...changes }));
  return { ...choices, way, colleagues, nextDays, request, choose };
}

export type Wishes = ReturnType<typeof useWishes>;
