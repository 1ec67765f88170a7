import { combineReducers } from '@reduxjs/toolkit';
import { sessionSlice } from './session';
import { visitDraftSlice } from './visit-draft';

export const reducer = combineReducers({
  session: sessionSlice.reducer,
  visitDraft: visitDraftSlice.reducer,
import { unsentSlice } from './unsent';

export const reducer = combineReducers({
  session: sessionSlice.reducer,
  unsent: unsentSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
