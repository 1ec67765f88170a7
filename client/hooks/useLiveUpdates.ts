import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { connectLive } from '@/services/live-connection';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToken, sessionEnded } from '@/store/session';
import { invalidateTopics } from './invalidate-topics';
import { useServices } from './useServices';

/** Refreshes what is on screen whenever a colleague changes it. Mount once per member. */
export function useLiveUpdates() {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);

  useEffect(() => {
    if (!token) return;
    const live = connectLive(apiUrl, {
      token,
      onHint: (hint) => void invalidateTopics(queryClient, hint),
      onSignedOut: () => dispatch(sessionEnded('lapsed')),
    });
    const subscriptions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isBack) => isBack && live.wake()),
    );
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      live.close();
    };
  }, [apiUrl, token, queryClient, dispatch]);
}
