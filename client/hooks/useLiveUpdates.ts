import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { connectLive } from '@/services/live-connection';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToken, sessionEnded } from '@/store/session';
import { invalidateTopics } from './invalidate-topics';
import { useServices } from './useServices';

/** Invalidates queries when the server reports a change. Mount once per session. */
export function useLiveUpdates() {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);

  useEffect(() => {
    if (!token) return;
    const connection = connectLive(apiUrl, {
      token,
      onHint: (hint) => void invalidateTopics(queryClient, hint),
      onSignedOut: () => dispatch(sessionEnded('lapsed')),
    });
    const subscriptions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isOnlineOrFocused) => isOnlineOrFocused && connection.reconnectIfClosed()),
    );
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      connection.close();
    };
  }, [apiUrl, token, queryClient, dispatch]);
}
