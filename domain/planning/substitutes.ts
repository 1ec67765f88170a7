import { crewOf, spanOf, type Placement } from '../schedule/diary';
import { toIso } from '../time/dates';
import { contains, minutesOf } from '../time/spans';
import { daySpan } from '../time/zone';
import {
  dateOfVisit,
  findNearestFree,
  findGaps,
  idsOf,
  findNearestStarts,
  type Team,
} from './free-time';

const findMemberGaps = (
  team: Team,
  technicianId: string,
  { id, durationMin }: Placement,
  date: string,
) => findGaps(team, { id, durationMin, technicianId }, date);

function filterFreeMembers(team: Team, placement: Placement, memberIds: readonly string[]) {
  const [span, date] = [spanOf(placement), dateOfVisit(placement, team.zone)];
  return memberIds.filter((id) =>
    findMemberGaps(team, id, placement, date).some((gap) => contains(gap, span)),
  );
}

/** The `candidates` who are free during `placement`, sorted by booked minutes on its date. */
export function listFreeColleagues(
  team: Team,
  placement: Placement,
  candidates: readonly string[],
) {
  const day = daySpan(dateOfVisit(placement, team.zone), team.zone);
  const getBookedMinutes = (id: string) =>
    team.diary.visitsOf(id, day).reduce((sum, time) => sum + minutesOf(time), 0);
  return filterFreeMembers(team, placement, candidates)
    .filter((id) => !crewOf(placement).includes(id))
    .map((id) => ({ id, load: getBookedMinutes(id) }))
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

/** The closest start on `date` with a full crew, replacing only the members who are busy then. */
function findNearestWithSubstitutes(
  team: Team,
  placement: Placement,
  date: string,
  candidates: readonly string[],
): Placement | null {
  const crew = crewOf(placement);
  const gaps = [...crew, ...candidates].flatMap((id) => findMemberGaps(team, id, placement, date));
  const starts = new Set(findNearestStarts(team, placement, date, gaps).map(({ start }) => start));
  for (const start of starts) {
    const moved = { ...placement, startAt: toIso(start) };
    const freeIds = filterFreeMembers(team, moved, crew);
    const busyIds = crew.filter((id) => !freeIds.includes(id));
    const substitutes = listFreeColleagues(team, moved, candidates);
    if (substitutes.length >= busyIds.length) return substitute(moved, busyIds, substitutes);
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
      findNearestWithSubstitutes(team, placement, date, candidates);
    if (place) return place;
  }
  return null;
}
