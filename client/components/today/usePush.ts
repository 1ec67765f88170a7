import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateTopics } from '@/hooks/invalidate-topics';
import { useServices } from '@/hooks/useServices';

/** Read again on each return to the app, which may be from the device's settings. */
export function usePushPermission() {
  const { push } = useServices();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.requestPermission(),
    staleTime: 0,
  }).data;
}

/** Registers the device for the member's pushes, and opens the visit of one that is tapped. */
export function usePush() {
  const { api, push } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  // As a query it runs again on reconnect and on return to the app: a token can change.
  useQuery({
    queryKey: ['pushDevice'],
    queryFn: async () => api.registerDevice(await push.registerDevice()),
    enabled: usePushPermission() === 'granted',
  });

  useEffect(
    () =>
      push.onReceive(({ visitId, tapped }) => {
        void invalidateTopics(queryClient, { topics: ['visits'] });
        if (tapped && visitId) navigation.navigate('Visit', { id: visitId });
      }),
    [push, queryClient, navigation],
  );
}
