import type { Visit } from '@nightjar/domain/model/visit';

/** Why the server rejects every step for `current`, or null if it accepts them. */
export function getBlockingReason(current: Visit | null) {
  if (!current) return 'gone';
  return current.status === 'cancelled' || current.status === 'completed' ? current.status : null;
}
