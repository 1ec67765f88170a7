import type { Identity, Session } from '@nightjar/domain/model/account';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Whether the device's storage has been read. */
  restored: boolean;
  current: Session | null;
  /** Why the last session ended, until the next one starts. */
  ended?: 'signedOut' | 'lapsed';
}

const initialState: SessionState = { restored: false, current: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_, { payload }: PayloadAction<Session | null>) => ({
      restored: true,
      current: payload,
    }),
    sessionStarted: (_, { payload }: PayloadAction<Session>) => ({
      restored: true,
      current: payload,
    }),
    identityChanged: (state, { payload }: PayloadAction<Partial<Identity>>) => {
      if (state.current) Object.assign(state.current, payload);
    },
    /** A slice that holds anything of the member's resets on this. */
    sessionEnded: (_, { payload }: PayloadAction<'signedOut' | 'lapsed'>) => ({
      restored: true,
      current: null,
      ended: payload,
    }),
  },
  selectors: {
    selectSession: ({ current }) => current,
    selectToken: ({ current }) => current?.token,
  },
});

export const { sessionRestored, sessionStarted, identityChanged, sessionEnded } =
  sessionSlice.actions;
export const { selectSession, selectToken } = sessionSlice.selectors;
