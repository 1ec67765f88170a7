import { useDebounced } from '@/components/common/useDebounced';

/** On a good connection a step waits for a blink, which is no reason to shift the screen. */
export const useHasLasted = (waiting: boolean) => useDebounced(waiting, 1500) && waiting;
