/** Finds new places for visits that cannot stay as they are. No two of its proposals clash. */
import { isBookable } from '../model/member';
import type { ProposalRequest } from '../model/move-proposal';
import { crewOf, spanOf, type Booked, type Placement } from '../schedule/diary';
import { toIso } from '../time/dates';
import { contains, merge, overlaps, type Span } from '../time/spans';
import { daySpan } from '../time/zone';
import { createDraft, type Draft } from './draft';
import {
  dateOfVisit,
  datesAround,
  findNearestFree,
  idsOf,
  nearestStarts,
  type Team,
} from './free-time';
import { fillSeats } from './seating';
import { findNearbyPlace, freeColleagues, substitute } from './substitutes';

interface Wishes extends Omit<ProposalRequest, 'visitIds'> {
  nearbyDays?: number;
}
type Movable = Booked & { customerId: string };
export type Places = Map<string, Placement>;

/** How far from its own day a visit may be moved, unless the office picks the days. */
export const NEARBY_DAYS = 14;

const awaySpan = ({ from, to }: NonNullable<Wishes['away']>): Span => ({
  start: from ? Date.parse(from) : 0,
  end: to ? Date.parse(to) : Infinity,
});

/** Those on a visit who are away, have time off, or no longer take visits. */
function absentFrom({ diary, members }: Team, visit: Booked, away: Wishes['away']): string[] {
  const span = spanOf(visit);
  return crewOf(visit).filter(
    (id) =>
      (id === away?.memberId && overlaps(awaySpan(away), span)) ||
      diary.timeOffOf(id, span).length > 0 ||
      !members.some((member) => member.id === id && isBookable(member)),
  );
}

function draftWithout(team: Team, away: Wishes['away']): Draft {
  const draft = createDraft(team);
  if (away) draft.blockOut(away.memberId, awaySpan(away));
  return draft;
}

/** Tries each way of placing on all the visits still without a place, before the next way. */
function placeInTurn(
  draft: Draft,
  visits: readonly Booked[],
  ways: ((visit: Booked) => Placement | null | undefined)[],
  places: Places = new Map(),
): Places {
  for (const way of ways) {
    for (const visit of visits.filter(({ id }) => !places.has(id))) {
      const place = way(visit);
      if (!place) continue;
      draft.pencilIn(place);
      places.set(visit.id, place);
    }
  }
  return places;
}

/** Keeps customers' times with substitutes, and takes the nearest opening where nobody is free. */
function cover(team: Team, visits: readonly Movable[], wishes: Wishes): Places {
  const { away, technicianIds, nearbyDays = NEARBY_DAYS } = wishes;
  const draft = draftWithout(team, away);
  const candidates = technicianIds ?? idsOf(team.members);
  const vacancies = visits.map((visit) => {
    const absent = absentFrom(team, visit, away);
    // With no absence to explain the move, the lead is taken to be unable to work that day.
    if (absent.length === 0 && !technicianIds?.includes(visit.technicianId)) {
      draft.blockOut(visit.technicianId, daySpan(dateOfVisit(visit, team.zone), team.zone));
    }
    return {
      visit,
      span: spanOf(visit),
      leaving: absent.length > 0 ? absent : [visit.technicianId],
    };
  });

  const places: Places = new Map();
  const lastSubstitute = new Map<string, string | undefined>();
  for (const stretch of merge(visits.map(spanOf))) {
    const rivals = vacancies
      .filter(({ span }) => contains(stretch, span))
      .map(({ visit, span, leaving }) => {
        // A customer sees the same new face each time, where that person is free.
        const isKnown = (id: string) => Number(id === lastSubstitute.get(visit.customerId));
        const free = freeColleagues(draft, visit, candidates).sort(
          (a, b) => isKnown(b) - isKnown(a),
        );
        return { visit, leaving, seats: leaving.map(() => ({ ...span, candidates: free })) };
      });
    const seating = fillSeats(rivals.map(({ seats }) => seats));
    for (const { visit, leaving, seats } of rivals) {
      const takers = seats.flatMap((seat) => seating.get(seat) ?? []);
      if (takers.length === 0) continue;
      lastSubstitute.set(visit.customerId, takers[0]);
      placeInTurn(draft, [visit], [() => substitute(visit, leaving, takers)], places);
    }
  }

  const nearby = (visit: Booked) =>
    findNearbyPlace(
      draft,
      visit,
      datesAround(dateOfVisit(visit, team.zone), nearbyDays),
      candidates,
    );
  return placeInTurn(draft, visits, [nearby], places);
}

/** Keeps crews and times of day where it can; packs the days tight where that fits more in. */
function moveToDays(
  team: Team,
  visits: readonly Booked[],
  dates: string[],
  wishes: Wishes,
): Places {
  const attempt = (queue: readonly Booked[]) => {
    const draft = draftWithout(team, wishes.away);
    const hasOwnTime = (visit: Booked, date: string) =>
      nearestStarts(draft, visit, date)[0]?.offset === 0;
    return placeInTurn(draft, queue, [
      (visit) =>
        findNearestFree(
          draft,
          visit,
          dates.filter((date) => hasOwnTime(visit, date)),
        ),
      (visit) => findNearestFree(draft, visit, dates),
      (visit) => findNearbyPlace(draft, visit, dates, wishes.technicianIds),
    ]);
  };
  const familiar = attempt(visits);
  if (familiar.size === visits.length) return familiar;

  const dawn = (visit: Booked) => toIso(daySpan(dateOfVisit(visit, team.zone), team.zone).start);
  const packed = attempt(
    visits
      .map((visit) => ({ ...visit, startAt: dawn(visit) }))
      .sort((a, b) => b.durationMin - a.durationMin),
  );
  return packed.size > familiar.size ? packed : familiar;
}

/**
 * A new place for each visit that can have one, by visit id. The times that the visits now hold
 * are given to no other, so any part of the proposal can be applied without the rest.
 */
export function findNewPlaces(team: Team, visits: readonly Movable[], wishes: Wishes): Places {
  const inOrder = [...visits].sort((a, b) => a.startAt.localeCompare(b.startAt));
  return wishes.dates
    ? moveToDays(team, inOrder, [...wishes.dates].sort(), wishes)
    : cover(team, inOrder, wishes);
}
