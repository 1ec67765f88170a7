import { crewOf, spanOf, type Placement } from '../schedule/diary';
import { toIso } from '../time/dates';
import { contains, minutesOf } from '../time/spans';
import { daySpan } from '../time/zone';
import {
  dateOfVisit,
  findNearestFree,
  gapsFor,
  idsOf,
  nearestStarts,
  type Team,
} from './free-time';

const gapsOf = (team: Team, technicianId: string, { id, durationMin }: Placement, date: string) =>
  gapsFor(team, { id, durationMin, technicianId }, date);

function freeAmong(team: Team, placement: Placement, memberIds: readonly string[]) {
  const [span, date] = [spanOf(placement), dateOfVisit(placement, team.zone)];
  return memberIds.filter((id) =>
    gapsOf(team, id, placement, date).some((gap) => contains(gap, span)),
  );
}

/** Those of `candidates` who could join a visit where it stands, the least busy that day first. */
export function freeColleagues(team: Team, placement: Placement, candidates: readonly string[]) {
  const day = daySpan(dateOfVisit(placement, team.zone), team.zone);
  const loadOf = (id: string) =>
    team.diary.visitsOf(id, day).reduce((sum, time) => sum + minutesOf(time), 0);
  return freeAmong(team, placement, candidates)
    .filter((id) => !crewOf(placement).includes(id))
    .map((id) => ({ id, load: loadOf(id) }))
    .sort((a, b) => a.load - b.load)
    .map(({ id }) => id);
}

/** The placement with each of `leaving` replaced by the substitute at the same index. */
export function substitute(
  placement: Placement,
  leaving: readonly string[],
  substitutes: readonly string[],
): Placement {
  const swap = (id: string) => substitutes[leaving.indexOf(id)] ?? id;
  return {
    ...placement,
    technicianId: swap(placement.technicianId),
    helperIds: placement.helperIds?.map(swap),
  };
}

/** The closest time on `date` at which a full crew can be had, keeping those who are free then. */
function nearestWithSubstitutes(
  team: Team,
  placement: Placement,
  date: string,
  candidates: readonly string[],
): Placement | null {
  const crew = crewOf(placement);
  const gaps = [...crew, ...candidates].flatMap((id) => gapsOf(team, id, placement, date));
  const starts = new Set(nearestStarts(team, placement, date, gaps).map(({ start }) => start));
  for (const start of starts) {
    const moved = { ...placement, startAt: toIso(start) };
    const staying = freeAmong(team, moved, crew);
    const leaving = crew.filter((id) => !staying.includes(id));
    const substitutes = freeColleagues(team, moved, candidates);
    if (substitutes.length >= leaving.length) return substitute(moved, leaving, substitutes);
  }
  return null;
}

/** A place on the first of `dates` that has one: with its own crew if possible, else with others. */
export function findNearbyPlace(
  team: Team,
  placement: Placement,
  dates: readonly string[],
  candidates: readonly string[] = idsOf(team.members),
): Placement | null {
  for (const date of dates) {
    const place =
      findNearestFree(team, placement, [date]) ??
      nearestWithSubstitutes(team, placement, date, candidates);
    if (place) return place;
  }
  return null;
}
