import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguagePreference } from '../locales';
import type { ThemePreference } from '../theme';

interface Preferences {
  language: LanguagePreference;
  theme: ThemePreference;
}

const initialState: Preferences = { language: 'system', theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
