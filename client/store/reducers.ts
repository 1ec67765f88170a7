import { combineReducers } from '@reduxjs/toolkit';
import { sessionSlice } from './session';

export const reducer = combineReducers({
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
