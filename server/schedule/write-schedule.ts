import type { Visit } from '@nightjar/domain/model/visit';
import { claimsPlace, isChange, type VisitChange } from '@nightjar/domain/schedule/changes';
import { crewOf, spanOf } from '@nightjar/domain/schedule/diary';
import { toIso } from '@nightjar/domain/time/dates';
import { cover } from '@nightjar/domain/time/spans';
import type { CompanyContext } from '../context';
import { publish } from '../live/publish';
import { notifyOfChanges } from '../notifications/notify-of-changes';
import { byId, findVisits } from '../visits/find-visits';
import { checkPlaces } from './check-places';
import { checkTimes, type CheckOptions } from './check-times';
import { storeChanges, type StoreOptions } from './store-changes';

export interface WriteOptions extends CheckOptions, StoreOptions {
  notifyCustomer?: boolean;
}

function publishChanges(context: CompanyContext, changes: readonly VisitChange[]) {
  const states = changes.flatMap(({ before, after }) => (before ? [before, after] : [after]));
  const { start, end } = cover(states.map(spanOf));
  const hint = { topics: ['visits'] as const, from: toIso(start), to: toIso(end) };
  return publish(context, hint, [...new Set(states.flatMap(crewOf))]);
}

/**
 * The one way in which visits are booked and changed: checked on the end state, then saved with
 * their history and announced, in the caller's transaction. Each `before` comes from `lockVisits`.
 * Returns the visits as saved, in the order given.
 */
export async function writeSchedule(
  context: CompanyContext,
  requested: readonly VisitChange[],
  options: WriteOptions = {},
): Promise<Visit[]> {
  const ids = requested.map(({ after }) => after.id);
  const changes = requested.filter(isChange);
  if (changes.length === 0) return findVisits(context, ids);

  await checkPlaces(
    context,
    changes.filter(claimsPlace).map(({ after }) => after),
  );
  await checkTimes(context, changes, options);
  await storeChanges(context, changes, options);
  const saved = await findVisits(context, ids);
  await notifyOfChanges(context, changes, saved, options.notifyCustomer);
  await publishChanges(context, changes);
  return saved;
}

export const writeVisit = async (
  context: CompanyContext,
  change: VisitChange,
  options?: WriteOptions,
) => byId(await writeSchedule(context, [change], options))(change.after.id);
