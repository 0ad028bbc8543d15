import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The signed-in user. The token stays out of Redux, in secure storage. */
export interface Session {
  userId: string;
  email: string;
  name: string;
}

interface PendingLink {
  pathname: string;
  params: Record<string, string | string[]>;
}

interface SessionState {
  current: Session | null;
  /** True after a 401. `current` stays set, so that open screens keep their state. */
  isExpired: boolean;
  /** The deep link that was opened while signed out, to continue after sign-in. */
  pendingLink: PendingLink | null;
}

const initialState: SessionState = {
  current: null,
  isExpired: false,
  pendingLink: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionUpdated: (state, { payload }: PayloadAction<Session>) => ({
      ...state,
      current: payload,
      isExpired: false,
    }),
    sessionExpired(state) {
      state.isExpired = true;
    },
    sessionEnded: () => initialState,
    pendingLinkSaved(state, { payload }: PayloadAction<PendingLink>) {
      state.pendingLink = payload;
    },
  },
  selectors: {
    selectSession: (state) => state.current,
    selectIsSessionExpired: (state) => state.isExpired,
    selectPendingLink: (state) => state.pendingLink,
  },
});

export const {
  pendingLinkSaved,
  sessionEnded,
  sessionExpired,
  sessionUpdated,
} = sessionSlice.actions;
export const { selectIsSessionExpired, selectPendingLink, selectSession } =
  sessionSlice.selectors;
