import type { Placement } from '@nightjar/domain/schedule/diary';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type VisitDraft = Placement & { customerName?: string };

/** Where the open visit form would put its visit, for the schedule beneath it to draw. */
export const visitDraftSlice = createSlice({
  name: 'visitDraft',
  initialState: null as VisitDraft | null,
  reducers: {
    visitDrafted: (_draft, { payload }: PayloadAction<VisitDraft | null>) => payload,
  },
});

export const { visitDrafted } = visitDraftSlice.actions;
