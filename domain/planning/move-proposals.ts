/** Proposes new, mutually non-overlapping placements for a set of visits. */
import { isBookable } from '../model/member';
import type { ProposalRequest } from '../model/move-proposal';
import { crewOf, spanOf, type Booked, type Placement } from '../schedule/diary';
import { addDays, datesBetween, toIso } from '../time/dates';
import { contains, merge, overlaps, type Span } from '../time/spans';
import { daySpan } from '../time/zone';
import { createDraft, type Draft } from './draft';
import {
  dateOfVisit,
  datesAround,
  findNearestFree,
  idsOf,
  findNearestStarts,
  type Team,
} from './free-time';
import { fillSeats } from './seating';
import { findNearbyPlace, listFreeColleagues, substitute } from './substitutes';

interface ProposalOptions extends Omit<ProposalRequest, 'visitIds'> {
  nearbyDays?: number;
}
type Movable = Booked & { customerId: string };
export type Placements = Map<string, Placement>;

/** How far from its own day a visit may be moved, unless the office picks the days. */
export const NEARBY_DAYS = 14;
const OVERFLOW_DAYS = 28;

const getAwaySpan = ({ from, to }: NonNullable<ProposalOptions['away']>): Span => ({
  start: from ? Date.parse(from) : 0,
  end: to ? Date.parse(to) : Infinity,
});

/** Those on a visit who are away, have time off, or no longer take visits. */
function listAbsentMemberIds(
  { diary, members }: Team,
  visit: Booked,
  away: ProposalOptions['away'],
): string[] {
  const span = spanOf(visit);
  return crewOf(visit).filter(
    (id) =>
      (id === away?.memberId && overlaps(getAwaySpan(away), span)) ||
      diary.timeOffOf(id, span).length > 0 ||
      !members.some((member) => member.id === id && isBookable(member)),
  );
}

function createDraftWithout(team: Team, away: ProposalOptions['away']): Draft {
  const draft = createDraft(team);
  if (away) draft.blockOut(away.memberId, getAwaySpan(away));
  return draft;
}

/** Runs each strategy on every visit that has no placement yet, before the next strategy. */
function applyStrategies(
  draft: Draft,
  visits: readonly Booked[],
  strategies: ((visit: Booked) => Placement | null | undefined)[],
  placements: Placements = new Map(),
): Placements {
  for (const findPlacement of strategies) {
    for (const visit of visits.filter(({ id }) => !placements.has(id))) {
      const placement = findPlacement(visit);
      if (!placement) continue;
      draft.pencilIn(placement);
      placements.set(visit.id, placement);
    }
  }
  return placements;
}

/** Keeps customers' times with substitutes, and takes the nearest opening where nobody is free. */
function reassignVisits(
  team: Team,
  visits: readonly Movable[],
  options: ProposalOptions,
): Placements {
  const { away, technicianIds, nearbyDays = NEARBY_DAYS } = options;
  const draft = createDraftWithout(team, away);
  const candidates = technicianIds ?? idsOf(team.members);
  const vacancies = visits.map((visit) => {
    const absent = listAbsentMemberIds(team, visit, away);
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

  const placements: Placements = new Map();
  const lastSubstitute = new Map<string, string | undefined>();
  for (const interval of merge(visits.map(spanOf))) {
    const overlapping = vacancies
      .filter(({ span }) => contains(interval, span))
      .map(({ visit, span, leaving }) => {
        // Prefers the substitute already assigned to this customer's previous visit.
        const isKnown = (id: string) => Number(id === lastSubstitute.get(visit.customerId));
        const free = listFreeColleagues(draft, visit, candidates).sort(
          (a, b) => isKnown(b) - isKnown(a),
        );
        return { visit, leaving, seats: leaving.map(() => ({ ...span, candidates: free })) };
      });
    const seating = fillSeats(overlapping.map(({ seats }) => seats));
    for (const { visit, leaving, seats } of overlapping) {
      const substituteIds = seats.flatMap((seat) => seating.get(seat) ?? []);
      if (substituteIds.length === 0) continue;
      lastSubstitute.set(visit.customerId, substituteIds[0]);
      applyStrategies(
        draft,
        [visit],
        [() => substitute(visit, leaving, substituteIds)],
        placements,
      );
    }
  }

  const nearby = (visit: Booked) =>
    findNearbyPlace(
      draft,
      visit,
      datesAround(dateOfVisit(visit, team.zone), nearbyDays),
      candidates,
    );
  return applyStrategies(draft, visits, [nearby], placements);
}

/** The `OVERFLOW_DAYS` dates after the last of `dates`; none unless `allowLaterDates` is set. */
export function listOverflowDates({ dates = [], allowLaterDates }: ProposalOptions): string[] {
  const lastDate = [...dates].sort().at(-1);
  if (!lastDate || !allowLaterDates) return [];
  return datesBetween(addDays(lastDate, 1), addDays(lastDate, OVERFLOW_DAYS));
}

/** Prefers the same crew and time of day, then the same crew, then any crew. */
function placeOnDates(
  team: Team,
  visits: readonly Booked[],
  dates: string[],
  options: ProposalOptions,
) {
  const draft = createDraftWithout(team, options.away);
  const listSameTimeDates = (visit: Booked) =>
    dates.filter((date) => findNearestStarts(draft, visit, date)[0]?.offset === 0);
  const placements = applyStrategies(draft, visits, [
    (visit) => findNearestFree(draft, visit, listSameTimeDates(visit)),
    (visit) => findNearestFree(draft, visit, dates),
    (visit) => findNearbyPlace(draft, visit, dates, options.technicianIds),
  ]);
  return { draft, placements };
}

/** Longest first and each starting at midnight, which makes `placeOnDates` first-fit decreasing. */
const toPackingOrder = (visits: readonly Booked[], zone: string) =>
  visits
    .map((visit) => ({ ...visit, startAt: toIso(daySpan(dateOfVisit(visit, zone), zone).start) }))
    .sort((a, b) => b.durationMin - a.durationMin);

/** Keeps times of day, unless ignoring them fits more visits on `dates`. */
function rescheduleVisits(
  team: Team,
  visits: readonly Booked[],
  dates: string[],
  options: ProposalOptions,
): Placements {
  const preferred = placeOnDates(team, visits, dates, options);
  if (preferred.placements.size === visits.length) return preferred.placements;

  const packed = placeOnDates(team, toPackingOrder(visits, team.zone), dates, options);
  const { draft, placements } =
    packed.placements.size > preferred.placements.size ? packed : preferred;
  const overflowDates = listOverflowDates(options);
  const findLaterPlacement = (visit: Booked) =>
    findNearbyPlace(draft, visit, overflowDates, options.technicianIds);
  return applyStrategies(draft, visits, [findLaterPlacement], placements);
}

/**
 * Maps the id of each visit that can be moved to its new placement. The visits' current slots are
 * never reused, so any subset of the result can be applied without the rest.
 */
export function proposePlacements(
  team: Team,
  visits: readonly Movable[],
  options: ProposalOptions,
): Placements {
  const sortedVisits = [...visits].sort((a, b) => a.startAt.localeCompare(b.startAt));
  return options.dates
    ? rescheduleVisits(team, sortedVisits, [...options.dates].sort(), options)
    : reassignVisits(team, sortedVisits, options);
}
