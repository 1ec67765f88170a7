import { useEffect } from 'react';
import { onWriteInOtherTab } from '@/services/offline/other-tabs';
import { tokenStore } from '@/services/token-store';
import { useAppDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/session';

const STORAGE_PREFIX = 'nightjar.';

/**
 * Ends the session when another browser tab deletes the token. After an offline sign-out no 401
 * arrives, so this tab would keep showing the member's data and write it back to storage.
 */
export function useCrossTabSignOut() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    async function endSessionIfTokenDeleted() {
      if (!(await tokenStore.read())) dispatch(sessionEnded('signedOut'));
    }
    return onWriteInOtherTab(STORAGE_PREFIX, () => void endSessionIfTokenDeleted());
  }, [dispatch]);
}
