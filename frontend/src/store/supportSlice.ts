import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SupportMessage } from '@standbook/domain';

const initialState: SupportMessage = { topic: 'question', message: '' };

/** The support message that the user has typed and not yet sent. */
export const supportSlice = createSlice({
  name: 'support',
  initialState,
  reducers: {
    supportDraftChanged: (_state, { payload }: PayloadAction<SupportMessage>) =>
      payload,
    supportDraftCleared: () => initialState,
  },
  selectors: {
    selectSupportDraft: (state) => state,
    selectHasSupportDraft: (state) => state.message.trim() !== '',
  },
});

export const { supportDraftChanged, supportDraftCleared } =
  supportSlice.actions;
export const { selectSupportDraft, selectHasSupportDraft } =
  supportSlice.selectors;
