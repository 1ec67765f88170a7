import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Api } from '@nightjar/domain/api/calls';
import { ApiError } from '@nightjar/domain/api/errors';
import type { Visit } from '@nightjar/domain/model/visit';
import { DAY, MINUTE, toIso } from '@nightjar/domain/time/dates';
import fc from 'fast-check';
import type { Reachable, Team } from './company';

const WORKER_COUNT = 8;
const COMMAND_COUNT = 20_000;
const SLOTS_PER_WEEK = 672;
const RETRY_DELAY_MS = 50;

type Write = (api: Api) => Promise<Visit>;

/**
 * Books, moves and cancels visits concurrently within one future week. A request that fails with
 * a network error or a 503 is retried on the next of `servers`, with the same `operationId`.
 */
export function startMixedLoad(servers: readonly Reachable[], { admin, ana, ben, customer }: Team) {
  /** The latest version of each visit that a server has acknowledged. */
  const acknowledgedVisits = new Map<string, Visit>();
  const counts = { saved: 0, conflicts: 0, retries: 0 };
  const unexpectedErrors: unknown[] = [];
  const weekStart = Math.ceil(Date.now() / DAY + 3) * DAY;
  const commands = fc.sample(
    fc.record({
      kind: fc.constantFrom('book', 'book', 'move', 'move', 'cancel'),
      randomIndex: fc.noBias(fc.nat()),
      crewIds: fc.shuffledSubarray([admin.id, ana.id, ben.id], { minLength: 1, maxLength: 2 }),
      slotIndex: fc.noBias(fc.nat(SLOTS_PER_WEEK)),
    }),
    COMMAND_COUNT,
  );

  function createWrite({
    kind,
    randomIndex,
    crewIds,
    slotIndex,
  }: (typeof commands)[number]): Write {
    const [technicianId = admin.id, ...helperIds] = crewIds;
    const operationId = randomUUID();
    const startAt = toIso(weekStart + slotIndex * 15 * MINUTE);
    const placement = { technicianId, helperIds, startAt, operationId };
    const visit = [...acknowledgedVisits.values()][randomIndex % acknowledgedVisits.size];
    if (!visit || kind === 'book') {
      const service = { customerId: customer.id, durationMin: 60, serviceType: 'Ants' };
      return (api) => api.createVisit({ ...placement, ...service });
    }
    const { id, version } = visit;
    if (kind === 'cancel') return (api) => api.cancelVisit({ id, version, operationId });
    return (api) => api.updateVisit({ id, version, ...placement });
  }

  function recordSavedVisit(visit: Visit) {
    counts.saved++;
    const knownVersion = acknowledgedVisits.get(visit.id)?.version ?? 0;
    if (visit.version > knownVersion) acknowledgedVisits.set(visit.id, visit);
  }

  async function sendWithRetries(write: Write, serverIndex: number): Promise<void> {
    const server = servers[serverIndex % servers.length];
    if (!server) throw new Error('servers must not be empty');
    try {
      recordSavedVisit(await write(server.api(admin.token)));
    } catch (error) {
      const status = error instanceof ApiError ? error.status : undefined;
      const isNetworkError = error instanceof TypeError;
      if (status === 409) {
        counts.conflicts++;
      } else if (status === 503 || isNetworkError) {
        counts.retries++;
        await sleep(RETRY_DELAY_MS);
        await sendWithRetries(write, serverIndex + 1);
      } else {
        unexpectedErrors.push(error);
      }
    }
  }

  async function runWorker() {
    for (let command = commands.pop(); command; command = commands.pop()) {
      await sendWithRetries(createWrite(command), command.randomIndex);
    }
  }

  const workers = Array.from({ length: WORKER_COUNT }, runWorker);
  return {
    acknowledgedVisits,
    counts,
    unexpectedErrors,
    async stop() {
      commands.length = 0;
      await Promise.all(workers);
    },
  };
}
