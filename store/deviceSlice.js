import { createSlice } from '@reduxjs/toolkit';

import { findInviteCode } from '../functions/common/roomCode';

/** The only state that outlives a sign-out. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true, inviteCode: null, refreshCount: 0 },
  reducers: {
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    linkOpened(state, { payload: url }) {
      state.inviteCode = findInviteCode(url) ?? state.inviteCode;
    },
    inviteClosed(state) {
      state.inviteCode = null;
    },
    /** Restarts every subscription. A listener that failed does not recover by itself. */
    refreshRequested(state) {
      state.refreshCount += 1;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectInviteCode: (state) => state.inviteCode,
    selectRefreshCount: (state) => state.refreshCount,
  },
});

export const { connectionChanged, foregroundChanged, linkOpened, inviteClosed, refreshRequested } =
  deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectInviteCode, selectRefreshCount } =
  deviceSlice.selectors;

export function watchDevice() {
  return (dispatch, getState, { device }) => {
    const unsubscribeFunctions = [
      device.subscribeToConnection((isOnline) => dispatch(connectionChanged(isOnline))),
      device.subscribeToForeground((isForeground) => dispatch(foregroundChanged(isForeground))),
      device.subscribeToLinks((url) => dispatch(linkOpened(url))),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
