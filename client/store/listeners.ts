import { createListenerMiddleware, type TypedStartListening } from '@reduxjs/toolkit';
import { forgetSharedFiles } from '@/services/files/share-file';
import { wipeStoredCache } from '@/services/offline/stored-cache';
import { forgetSession, saveSession } from '@/services/saved-session';
import type { RootState } from './reducers';
import { keepSchedulePreferences } from './schedule-preferences';
import { selectSession, sessionEnded } from './session';

export type Listen = TypedStartListening<RootState>;

function keepSessionOnDevice(listen: Listen) {
  listen({
    predicate: (_, state, before) =>
      before.session.restored && selectSession(state) !== selectSession(before),
    effect: async (_, store) => {
      const session = selectSession(store.getState());
      await (session ? saveSession(session) : forgetSession());
    },
  });
}

/** What happens outside the store when it changes. */
export function createListeners() {
  const { middleware, startListening } = createListenerMiddleware<RootState>();
  keepSessionOnDevice(startListening);
  keepSchedulePreferences(startListening);
  startListening({ actionCreator: sessionEnded, effect: forgetSharedFiles });
  startListening({ actionCreator: sessionEnded, effect: wipeStoredCache });
  return middleware;
}
