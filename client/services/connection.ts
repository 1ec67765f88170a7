import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

/** Tells React Query when our server comes within reach and when the app returns to the front. */
export function watchConnection(apiUrl: string) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  if (Platform.OS === 'web') {
    // In Chromium, NetInfo hears of changes in the link's quality but not of these events.
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => void NetInfo.refresh());
    }
  }

  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
