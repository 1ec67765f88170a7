import { invalid } from '@nightjar/domain/api/errors';
import type { Fix, HoursWarning, Occurrence } from '@nightjar/domain/model/series';
import type { Visit } from '@nightjar/domain/model/visit';
import { detailsOf, type PlannedOccurrence } from '@nightjar/domain/planning/following';
import { idsOf, slotOf } from '@nightjar/domain/planning/free-time';
import {
  checkDates,
  findHoursWarnings,
  LEEWAY_DAYS,
  listCandidateDates,
  staysPut,
  suggestPlacements,
} from '@nightjar/domain/planning/occurrences';
import type { Checked, Due, Reservations } from '@nightjar/domain/planning/occurrences';
import { problems } from '@nightjar/domain/problems';
import { crewOf, spanOf, type Placement } from '@nightjar/domain/schedule/diary';
import { cover } from '@nightjar/domain/time/spans';
import { dateOf } from '@nightjar/domain/time/zone';
import type { CompanyContext } from '../context';
import { findTeammates, loadTeam, teamWith } from '../openings/load-team';
import { visitsInTheWay } from '../schedule/check-times';
import { findVisits } from '../visits/find-visits';

export type Surveyed = Checked<PlannedOccurrence, Visit>;

/** Fixed dates go last, so that a fix never takes the time of a date that needs none. */
export function withFixes(
  plannedOccurrences: readonly PlannedOccurrence[],
  fixes: readonly Fix[] = [],
): PlannedOccurrence[] {
  const fixed = fixes.map(({ date, startAt, ...crew }, index) => {
    const due = plannedOccurrences.find((candidate) => candidate.date === date);
    if (!due) throw invalid({ [`fixes.${index}.date`]: problems.notARepeatDate });
    return { ...due, ...detailsOf(due, crew), startAt };
  });
  return [
    ...plannedOccurrences.filter((due) => !fixes.some(({ date }) => date === due.date)),
    ...fixed,
  ];
}

/** The team with just those visits that stand where `placements` would, but for `leaving`. */
export async function teamInTheWay(
  context: CompanyContext,
  placements: readonly Placement[],
  leaving: readonly string[] = [],
) {
  const ids = idsOf(await visitsInTheWay(context, placements));
  const visits = await findVisits(
    context,
    ids.filter((id) => !leaving.includes(id)),
  );
  return teamWith(context, visits, cover(placements.map(spanOf)));
}

/** Finds each date's clash. `replaced` are the visits that the repeat is about to move or drop. */
export async function survey(
  context: CompanyContext,
  plannedOccurrences: readonly PlannedOccurrence[],
  replaced: readonly Visit[] = [],
): Promise<Surveyed[]> {
  const staying = plannedOccurrences.filter((due) =>
    replaced.some((visit) => staysPut(visit, due)),
  );
  const moving = plannedOccurrences.filter((due) => !staying.includes(due));
  const leaving = idsOf(replaced).filter((id) => !staying.some((due) => due.id === id));
  const checked = moving.length
    ? checkDates(await teamInTheWay(context, moving, leaving), moving)
    : [];
  return [...staying.map((due) => ({ due })), ...checked].sort((a, b) =>
    a.due.date.localeCompare(b.due.date),
  );
}

/** Finds placements near `unplaced`, trying their own crews first, which loads fewer rows. */
export async function findSuggestions(
  context: CompanyContext,
  unplaced: readonly Due[],
  reservations: Reservations,
) {
  const today = dateOf(context.now, context.company.timeZone);
  const found = new Map<Due, Placement>();
  const crewIds = [...new Set(unplaced.flatMap(crewOf))];
  const searches = [{ days: LEEWAY_DAYS, memberIds: crewIds }, { days: 0 }, { days: LEEWAY_DAYS }];
  for (const { days, memberIds } of searches) {
    const remaining = unplaced.filter((due) => !found.has(due));
    if (remaining.length === 0) break;
    const team = await loadTeam(
      context,
      remaining.flatMap((due) => listCandidateDates(due, today, days)),
      memberIds,
    );
    const places = [...reservations.places, ...found.values()];
    suggestPlacements(team, remaining, { ...reservations, places }, days).forEach((place, due) =>
      found.set(due, place),
    );
  }
  return (due: Due) => {
    const place = found.get(due);
    return place && slotOf(place);
  };
}

/** Each date with its clash or its entry in `warnings`, and a suggestion if it has either. */
export async function buildOccurrences(
  context: CompanyContext,
  surveyed: readonly Surveyed[],
  warnings: ReadonlyMap<Due, HoursWarning> = new Map(),
): Promise<Occurrence[]> {
  const dues = surveyed.map(({ due }) => due);
  const flagged = surveyed.flatMap(({ due, clash }) => (clash || warnings.has(due) ? due : []));
  const getSuggestion = await findSuggestions(context, flagged, {
    places: dues.filter((due) => !flagged.includes(due)),
    dates: dues.map(({ date }) => date),
  });
  return surveyed.map(({ due, clash }) => ({
    date: due.date,
    startAt: due.startAt,
    ...(clash ? { clash } : { visitId: due.id, warning: warnings.get(due) }),
    suggestion: getSuggestion(due),
  }));
}

/** `buildOccurrences`, with a warning on the dates that fall outside working hours. */
export async function previewOccurrences(context: CompanyContext, surveyed: readonly Surveyed[]) {
  const team = { members: await findTeammates(context), zone: context.company.timeZone };
  const dues = surveyed.map(({ due }) => due);
  return buildOccurrences(context, surveyed, findHoursWarnings(team, dues));
}
