import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

/**
 * An id that stays the same across double taps and retries, so that a write takes effect once.
 * A screen that stays open after a success renews it for the next write.
 */
export function useOperationId() {
  const [operationId, setOperationId] = useState(randomUUID);
  const renew = useCallback(() => setOperationId(randomUUID()), []);
  return { operationId, renew };
}
