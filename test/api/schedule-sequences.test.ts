import { crewOf, holdsTime, spanOf } from '@nightjar/domain/schedule/diary';
import { addDays } from '@nightjar/domain/time/dates';
import { overlaps } from '@nightjar/domain/time/spans';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listAllItems } from '../support/client';
import { at, createTeam, TODAY } from '../support/company';
import { startServer } from '../support/server';
import { commands } from './schedule-commands';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const commandNames = Object.keys(commands);

/** Three members, four dates and five start times, so that conflicts are frequent. */
const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...commandNames, 'createSeries', 'undoMoves'),
  memberIndexes: fc.shuffledSubarray([0, 1, 2], { minLength: 1, maxLength: 2 }),
  date: fc.nat(3).map((dayCount) => addDays(TODAY, dayCount)),
  startTime: fc.constantFrom('08:00', '09:00', '09:30', '13:00', '23:00'),
  durationMin: fc.constantFrom(60, 120, 480),
  selector: fc.nat(),
});

/** Binds the generated values to the members and visits that exist at this step. */
function resolveStep(step, team, { visits, unplaced }) {
  const { memberIndexes, date, startTime, durationMin, selector } = step;
  const members = [team.ana, team.ben, team.chen];
  const [technicianId, ...helperIds] = memberIndexes.map((index) => members[index].id);
  const selectItem = (items) => items[selector % items.length];
  return {
    api: team.api,
    date,
    startTime,
    visits,
    unplaced,
    selectItem,
    visit: selectItem(visits),
    seriesVisit: selectItem(visits.filter(({ seriesId }) => seriesId)),
    booking: {
      customerId: team.customer.id,
      technicianId,
      helperIds,
      startAt: at(startTime, date),
      durationMin,
      serviceType: 'Ants',
    },
  };
}

const readSchedule = async ({ api }) => ({
  visits: (await listAllItems(api.listVisits)).filter(holdsTime),
  unplaced: (await listAllItems(api.listAttention)).filter(({ kind }) => kind === 'unplaced'),
});

const findOverlaps = (visits) =>
  visits.filter((visit) =>
    visits.some(
      (other) =>
        other !== visit &&
        overlaps(spanOf(visit), spanOf(other)) &&
        crewOf(visit).some((id) => crewOf(other).includes(id)),
    ),
  );

/** A due visit is visible if it is on the schedule or listed in Needs attention. */
const countVisible = ({ visits, unplaced }, seriesId) =>
  visits.filter((visit) => visit.seriesId === seriesId).length +
  unplaced.filter(({ series }) => series.id === seriesId).length;

test(
  'no command sequence stores an overlap or loses a due visit',
  { timeout: 300_000 },
  async () => {
    const effectiveCommands = new Set();
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (steps) => {
        const company = await createTeam(server);
        const team = { ...company, chen: await company.addMember('Chen Wei') };
        const model = { expectedCounts: new Map(), undoStack: [], cancelledVisits: [] };
        let schedule = await readSchedule(team);
        for (const step of steps) {
          const runCommand = commands[step.commandName];
          if (await runCommand({ ...resolveStep(step, team, schedule), model })) {
            effectiveCommands.add(step.commandName);
          }

          schedule = await readSchedule(team);
          expect(findOverlaps(schedule.visits)).toEqual([]);
          for (const [seriesId, expectedCount] of model.expectedCounts) {
            expect(countVisible(schedule, seriesId)).toBe(expectedCount);
          }
        }
      }),
      { numRuns: 20, endOnFailure: true },
    );

    // The property would hold vacuously for a command that the server always rejected.
    expect(effectiveCommands).toEqual(new Set(commandNames));
  },
);
