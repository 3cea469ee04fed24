import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { registerPushToken, unregisterPushToken } from '../api/notifications';

import { defineEndpoint, runMutation, serverApi } from './serverApi';
import { sessionStarted } from './sessionSlice';

const { endpoints } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    registerPushToken: build.mutation(defineEndpoint(registerPushToken)),
    unregisterPushToken: build.mutation(defineEndpoint(unregisterPushToken)),
  }),
});

/** The setting changes only once the server has accepted the change. */
export const setNotificationsEnabled = createAsyncThunk(
  'notifications/setEnabled',
  async (isEnabled, { dispatch, getState, extra: { push } }) => {
    const { registeredToken } = selectNotificationSettings(getState());
    if (isEnabled) {
      const permission = await push.requestPermission();
      dispatch(permissionChanged(permission));
      if (permission === 'granted') {
        await dispatch(runMutation(endpoints.registerPushToken)).unwrap();
      }
    } else if (registeredToken) {
      await dispatch(runMutation(endpoints.unregisterPushToken, registeredToken)).unwrap();
    }
  },
  { serializeError: (failure) => ({ reason: failure.reason ?? 'unknown' }) },
);

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    settings: { isEnabled: true, hasRequestedPermission: false, registeredToken: null },
    permission: 'undetermined',
    change: { isPending: false, failure: null },
  },
  reducers: {
    permissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { entries } }) => {
        state.settings = entries.notificationSettings ?? state.settings;
      })
      .addCase(setNotificationsEnabled.pending, (state) => {
        state.settings.hasRequestedPermission = true;
        state.change = { isPending: true, failure: null };
      })
      .addCase(setNotificationsEnabled.fulfilled, (state, { meta }) => {
        state.settings.isEnabled = meta.arg;
        state.change.isPending = false;
      })
      .addCase(setNotificationsEnabled.rejected, (state, { error }) => {
        state.change = { isPending: false, failure: error };
      })
      .addMatcher(endpoints.registerPushToken.matchFulfilled, (state, { payload: token }) => {
        state.settings.registeredToken = token;
      })
      .addMatcher(endpoints.unregisterPushToken.matchFulfilled, (state) => {
        state.settings.registeredToken = null;
      }),
  selectors: {
    selectNotificationSettings: (state) => state.settings,
    selectNotificationPermission: (state) => state.permission,
    selectNotificationChange: (state) => state.change,
    selectAreNotificationsOn: (state) => state.settings.isEnabled && state.permission === 'granted',
  },
});

const { permissionChanged } = notificationsSlice.actions;
export const {
  selectNotificationSettings,
  selectNotificationPermission,
  selectNotificationChange,
  selectAreNotificationsOn,
} = notificationsSlice.selectors;

/** The permission and the token can both change while the app is not running. */
export function syncPushToken() {
  return async (dispatch, getState, { push }) => {
    dispatch(permissionChanged(await push.getPermission()));
    if (selectAreNotificationsOn(getState()) && !selectNotificationChange(getState()).isPending) {
      await dispatch(runMutation(endpoints.registerPushToken));
    }
  };
}

/** Unregisters on the server and on the device, since one success is enough. Never rejects. */
export function releasePushToken() {
  return async (dispatch, getState, { push }) => {
    const { registeredToken } = selectNotificationSettings(getState());
    if (registeredToken) {
      await Promise.allSettled([
        dispatch(runMutation(endpoints.unregisterPushToken, registeredToken)),
        push.unregisterDevice(),
      ]);
    }
  };
}
