import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_FROM = 900;

const isWide = () => Dimensions.get('window').width >= WIDE_FROM;

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether there is room for the left rail, side panels, and a list beside its detail. */
export const useIsWide = () => useSyncExternalStore(subscribe, isWide);
