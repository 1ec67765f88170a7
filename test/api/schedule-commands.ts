import { ApiError } from '@nightjar/domain/api/errors';
import { dateOfVisit, idsOf, slotOf } from '@nightjar/domain/planning/free-time';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { addDays } from '@nightjar/domain/time/dates';
import { expect } from 'vitest';
import { at, ZONE } from '../support/company';
import { ref } from '../support/gel-record';

const OCCURRENCE_COUNT = 4;

/** Resolves to undefined if `request` fails with `status`. Not for slots the server suggested. */
const ignoreRejection = (request, status = 409) =>
  request.catch((error) => {
    if (!(error instanceof ApiError) || error.status !== status) throw error;
  });

function addExpectedCount({ expectedCounts }, seriesId, difference) {
  expectedCounts.set(seriesId, (expectedCounts.get(seriesId) ?? 0) + difference);
}

async function createVisit({ api, model, booking }, overrides = {}) {
  await api.createVisit({ ...booking, ...overrides });
  addExpectedCount(model, null, 1);
  return true;
}

async function applyMoves({ api, model }, moves) {
  const { items } = await api.moveVisits({
    moves: moves.map(({ visit, to }) => ({ ...ref(visit), ...to })),
  });
  model.undoStack.push(async () => {
    const restored = await api.undoMoves({ visits: items.map(ref) });
    expect(restored.items.map(slotOf)).toEqual(moves.map(({ visit }) => slotOf(visit)));
    return true;
  });
  return true;
}

async function applyProposal(step, visits, options = {}) {
  if (visits.length === 0) return false;
  const { items } = await step.api.proposeMoves({ visitIds: idsOf(visits), ...options });
  const moves = items.filter(({ to }) => to);
  return moves.length > 0 && applyMoves(step, moves);
}

const listClashDates = (occurrences) =>
  occurrences.filter(({ clash }) => clash).map(({ date }) => date);
const filterByDate = (visits, date) => visits.filter((visit) => dateOfVisit(visit, ZONE) === date);
const filterByMember = (visits, id) => visits.filter((visit) => crewOf(visit).includes(id));

/**
 * Each command calls the API, updates `model`, and resolves to a truthy value if it took effect.
 * `model.expectedCounts` maps a series id (null for single visits) to the number of visits due.
 */
export const commands = {
  bookVisit: (step) => ignoreRejection(createVisit(step)),

  async bookOpening(step) {
    const { api, date, booking, selectItem } = step;
    const { durationMin, helperIds } = booking;
    const { items } = await api.listOpenings({
      from: date,
      durationMin,
      helperIds: helperIds.join(),
    });
    return createVisit(step, selectItem(items));
  },

  async createSeries({ api, model, booking, date, startTime, selectItem }) {
    const rule = `FREQ=DAILY;INTERVAL=${selectItem([1, 2, 3])};COUNT=${OCCURRENCE_COUNT}`;
    const input = { ...booking, startDate: date, startTime, rule };
    const { occurrences } = await api.previewSeries(input);
    const fixes = occurrences
      .filter(({ suggestion }) => suggestion && selectItem([true, false]))
      .map((occurrence) => ({ date: occurrence.date, ...occurrence.suggestion }));
    const series = await api.createSeries({ ...input, fixes });

    const unfixed = occurrences.filter((item) => !fixes.some((fix) => fix.date === item.date));
    expect(listClashDates(series.occurrences)).toEqual(listClashDates(unfixed));
    addExpectedCount(model, series.id, OCCURRENCE_COUNT);
    return true;
  },

  updateFollowing({ api, seriesVisit, booking, startTime }) {
    const { technicianId, helperIds, durationMin } = booking;
    const changes = { technicianId, helperIds, durationMin, startTime };
    return seriesVisit && api.updateFollowing({ ...ref(seriesVisit), ...changes });
  },

  shiftFollowing: ({ api, seriesVisit, date }) =>
    seriesVisit &&
    ignoreRejection(api.updateFollowing({ ...ref(seriesVisit), startDate: date }), 400),

  async bookUnplaced({ api, unplaced }) {
    const bookable = unplaced.filter(({ suggestion }) => suggestion);
    for (const { id, suggestion } of bookable) await api.placeRepeat({ id, ...suggestion });
    return bookable.length > 0;
  },

  moveVisit(step) {
    const { visit, booking } = step;
    if (!visit || visit.startAt === booking.startAt) return false;
    return ignoreRejection(applyMoves(step, [{ visit, to: slotOf(booking) }]));
  },

  moveDay(step) {
    const { visits, date, selectItem } = step;
    const dates = [addDays(date, selectItem([0, 1, 2])), addDays(date, 3)];
    const allowLaterDates = selectItem([true, false]);
    return applyProposal(step, filterByDate(visits, date), { dates, allowLaterDates });
  },

  async addTimeOff(step) {
    const { api, visits, date, booking } = step;
    const memberId = booking.technicianId;
    await api.createTimeOff({ memberId, startAt: at('00:00', date), endAt: at('24:00', date) });
    return applyProposal(step, filterByMember(filterByDate(visits, date), memberId));
  },

  /** Reactivates the member afterwards, so that later steps can book any crew. */
  async deactivateMember(step) {
    const { api, visits, booking } = step;
    const id = booking.technicianId;
    await api.updateMember({ id, active: false });
    const isApplied = await applyProposal(step, filterByMember(visits, id));
    await api.updateMember({ id, active: true });
    return isApplied;
  },

  async cancelVisit({ api, model, visit }) {
    if (!visit) return false;
    model.cancelledVisits.push(await api.cancelVisit(ref(visit)));
    addExpectedCount(model, visit.seriesId, -1);
    return true;
  },

  async restoreVisit({ api, model }) {
    const visit = model.cancelledVisits.pop();
    const restored = visit && (await ignoreRejection(api.restoreVisit(ref(visit))));
    if (restored) addExpectedCount(model, visit.seriesId, 1);
    return restored;
  },

  undoMoves({ model }) {
    const undoLastMove = model.undoStack.pop();
    return undoLastMove && ignoreRejection(undoLastMove());
  },
};
