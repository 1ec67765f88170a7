import { useEffect } from 'react';
import { onWriteInOtherTab } from '@/services/offline/other-tabs';
import { useAppDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/session';
import { TOKEN_KEY } from '@/services/token-key';

/**
 * Ends the session when another browser tab deletes the token. After an offline sign-out no 401
 * arrives, so this tab would keep showing the member's data and write it back to storage.
 */
export function useCrossTabSignOut() {
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      onWriteInOtherTab(TOKEN_KEY, (newValue) => {
        if (newValue === null) dispatch(sessionEnded('signedOut'));
      }),
    [dispatch],
  );
}
