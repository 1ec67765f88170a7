import type { Visit } from '@nightjar/domain/model/visit';

/** Why no work can be saved to the visit any more, if that is so. */
export function obstacleOf(current: Visit | null) {
  if (!current) return 'gone';
  return current.status === 'cancelled' || current.status === 'completed' ? current.status : null;
}
