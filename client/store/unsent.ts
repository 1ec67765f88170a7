import type { serviceRecord } from '@nightjar/domain/model/record';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type * as z from 'zod';
import type { ShelfContents } from '@/services/offline/shelf';
import type { QueuedStep } from '@/services/outbox/steps';
import { sessionEnded } from './session';

/** A record as far as it has been typed. */
export type RecordDraft = Partial<z.input<typeof serviceRecord>>;

/** A mirror of what the device holds for the member. Each part is absent until it has been read. */
interface UnsentState {
  outbox?: ShelfContents<QueuedStep>;
  drafts?: ShelfContents<RecordDraft>;
}

const initialState: UnsentState = {};

export const unsentSlice = createSlice({
  name: 'unsent',
  initialState,
  reducers: {
    unsentChanged: (state, { payload }: PayloadAction<UnsentState>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectIsUnsentRead: ({ outbox, drafts }) => Boolean(outbox && drafts),
    selectHasUnsaved: ({ outbox, drafts }) => Boolean(outbox?.unsaved || drafts?.unsaved),
    selectDraft: ({ drafts }, visitId: string) => drafts?.values[visitId],
    selectSteps: createSelector(
      ({ outbox }: UnsentState) => outbox?.values,
      (values) => Object.values(values ?? {}),
    ),
  },
});

export const { unsentChanged } = unsentSlice.actions;
export const { selectIsUnsentRead, selectHasUnsaved, selectDraft, selectSteps } =
  unsentSlice.selectors;
