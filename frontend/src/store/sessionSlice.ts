import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The signed-in user. The token stays out of Redux, in secure storage. */
export interface Session {
  userId: string;
  email: string;
  name: string;
}

export type SessionEndReason = 'signedOut' | 'expired';

interface SessionState {
  current: Session | null;
  /** True when the server ended the last session with a 401. */
  isExpired: boolean;
}

const initialState: SessionState = { current: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionUpdated: (_state, { payload }: PayloadAction<Session>) => ({
      current: payload,
      isExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<SessionEndReason>) => ({
      current: null,
      isExpired: payload === 'expired',
    }),
  },
  selectors: {
    selectSession: (state) => state.current,
    selectIsSessionExpired: (state) => state.isExpired,
  },
});

export const { sessionEnded, sessionUpdated } = sessionSlice.actions;
export const { selectIsSessionExpired, selectSession } = sessionSlice.selectors;
