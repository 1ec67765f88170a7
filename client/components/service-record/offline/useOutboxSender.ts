import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/reducers';
import { selectSteps } from '@/store/unsent';
import { useFieldWork } from './field-work';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

const selectWaitingIds = (state: RootState) =>
  selectSteps(state)
    .flatMap(({ operationId, refusal }) => (refusal ? [] : [operationId]))
    .sort()
    .join();

/**
 * Sends when a step is added, when the network or the plan returns, and on return to the app.
 * In between it keeps trying, since a device can be wrong about being offline.
 */
export function useOutboxSender() {
  const { outbox } = useFieldWork();
  const waitingIds = useAppSelector(selectWaitingIds);
  const online = useOnline();
  const { subStatus } = useSession().company;

  useEffect(() => {
    if (!waitingIds) return;
    let timer: ReturnType<typeof setTimeout>;
    function send(pause: number) {
      void outbox.flush();
      timer = setTimeout(() => send(Math.min(2 * pause, LONGEST_PAUSE_MS)), pause);
    }
    send(FIRST_PAUSE_MS);
    const unsubscribe = focusManager.subscribe((focused) => focused && void outbox.flush());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [outbox, waitingIds, online, subStatus]);
}
