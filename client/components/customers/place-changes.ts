import type { Place } from '@nightjar/domain/model/place';
import { changedFields } from '@/components/common/fields/changed-fields';

/** What was edited in a customer or site. Coordinates only ever change as a pair. */
export function placeChanges<Values extends Partial<Place>>(
  before: Partial<Record<keyof Values, unknown>> | undefined,
  after: Values,
) {
  const changes = changedFields(before, after);
  const moved = 'lat' in changes || 'lng' in changes;
  return moved ? { ...changes, lat: after.lat, lng: after.lng } : changes;
}
