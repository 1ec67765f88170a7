import { combineReducers } from '@reduxjs/toolkit';
import { schedulePreferencesSlice } from './schedule-preferences';
import { sessionSlice } from './session';
import { unsentSlice } from './unsent';
import { visitDraftSlice } from './visit-draft';

export const reducer = combineReducers({
  schedulePreferences: schedulePreferencesSlice.reducer,
  session: sessionSlice.reducer,
  unsent: unsentSlice.reducer,
  visitDraft: visitDraftSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
