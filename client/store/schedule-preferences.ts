import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { Listen } from './listeners';
import { sessionEnded, sessionRestored } from './session';

/** The height of an hour at each zoom. */
export const HOUR_HEIGHTS = [64, 80, 112, 176] as const;

const preferences = z.object({
  /** Empty for everyone. */
  technicianIds: z.array(z.string()).catch([]),
  hourHeight: z.literal(HOUR_HEIGHTS).catch(80),
  showCancelled: z.boolean().catch(false),
});
export type SchedulePreferences = z.infer<typeof preferences>;

export const schedulePreferencesSlice = createSlice({
  name: 'schedulePreferences',
  initialState: () => preferences.parse({}),
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<SchedulePreferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => preferences.parse({})),
});

export const { preferencesChanged } = schedulePreferencesSlice.actions;

const STORAGE_KEY = 'schedule-preferences';

export function keepSchedulePreferences(listen: Listen) {
  listen({
    actionCreator: sessionRestored,
    effect: async (_, store) => {
      const saved = await AsyncStorage.getItem(STORAGE_KEY);
      if (saved) store.dispatch(preferencesChanged(preferences.parse(JSON.parse(saved))));
    },
  });
  listen({
    actionCreator: preferencesChanged,
    effect: (_, store) =>
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(store.getState().schedulePreferences)),
  });
  listen({ actionCreator: sessionEnded, effect: () => AsyncStorage.removeItem(STORAGE_KEY) });
}
