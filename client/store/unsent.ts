import type { serviceRecord } from '@nightjar/domain/model/record';
import type { Visit } from '@nightjar/domain/model/visit';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type * as z from 'zod';
import type { MapSnapshot } from '@/services/offline/persistent-map';
import type { QueuedStep } from '@/services/outbox/steps';
import { sessionEnded } from './session';

/** The record form's values, not yet validated. */
export type RecordValues = Partial<z.input<typeof serviceRecord>>;

export interface RecordDraft {
  /** Lets the draft open after the visit has left the cache or the member's scope. */
  visit: Visit;
  values: RecordValues;
}

/** Mirrors the member's entries in device storage. Each property is undefined until loaded. */
interface UnsentState {
  outbox?: MapSnapshot<QueuedStep>;
  drafts?: MapSnapshot<RecordDraft>;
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
    selectDrafts: createSelector(
      ({ drafts }: UnsentState) => drafts?.values,
      (values) => Object.values(values ?? {}),
    ),
    selectSteps: createSelector(
      ({ outbox }: UnsentState) => outbox?.values,
      (values) => Object.values(values ?? {}),
    ),
  },
});

export const { unsentChanged } = unsentSlice.actions;
export const { selectIsUnsentRead, selectHasUnsaved, selectDraft, selectDrafts, selectSteps } =
  unsentSlice.selectors;

/** The number of visits that have a draft or a queued step. */
export const selectUnsentVisitCount = createSelector(
  [selectDrafts, selectSteps],
  (drafts, steps) => new Set([...drafts, ...steps].map(({ visit }) => visit.id)).size,
);
