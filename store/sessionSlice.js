import { createSlice } from '@reduxjs/toolkit';

/** `status` is 'loading', 'signedOut', 'verifying', 'active' or 'deleting'. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', userId: null, failure: null, isEnding: false },
  reducers: {
    /** `entries` is the account's stored data, from which each slice restores its part. */
    sessionStarted(state, { payload: { userId, entries } }) {
      state.userId = userId;
      // A stored profile shows that the user document exists, so the app can open offline.
      state.status = entries.profile ? 'active' : 'verifying';
    },
    verificationStarted(state) {
      state.failure = null;
    },
    verificationFailed(state, { payload: failure }) {
      state.failure = failure;
    },
    statusConfirmed(state, { payload: status }) {
      state.status = status;
    },
    sessionEnding(state) {
      state.isEnding = true;
    },
    sessionEnded(state, { payload: failure }) {
      state.status = 'signedOut';
      state.failure = failure ?? null;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectUserId: (state) => state.userId,
    selectSessionFailure: (state) => state.failure,
    selectIsSessionEnding: (state) => state.isEnding,
  },
});

export const {
  sessionStarted,
  verificationStarted,
  verificationFailed,
  statusConfirmed,
  sessionEnding,
  sessionEnded,
} = sessionSlice.actions;
export const { selectSessionStatus, selectUserId, selectSessionFailure, selectIsSessionEnding } =
  sessionSlice.selectors;
