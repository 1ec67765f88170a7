import { watchConnection } from '@/services/connection';
import { createHttpApi } from '@/services/http-api';
import { selectToken, sessionEnded } from '@/store/session';
import { createStore } from '@/store/store';

/** The store, and an API that calls as the member whose session the store holds. */
export function connect(apiUrl: string) {
  const store = createStore();
  const api = createHttpApi(apiUrl, {
    currentToken: () => selectToken(store.getState()),
    onLapsed: () => store.dispatch(sessionEnded('lapsed')),
  });
  watchConnection(apiUrl);
  return { store, api, apiUrl };
}
