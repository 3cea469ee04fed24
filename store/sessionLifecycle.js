import { isRejectedWithValue } from '@reduxjs/toolkit';
import pTimeout from 'p-timeout';

import { signOutUser, subscribeToUserId, subscribeToUserStatus } from '../api/auth';
import { clearEntries, readEntries } from '../caching/accountStorage';

import { authApi } from './authEndpoints';
import { createSubscription } from './createSubscription';
import { releasePushToken } from './notificationsSlice';
import { runMutation } from './serverApi';
import {
  selectIsSessionEnding,
  selectSessionStatus,
  selectUserId,
  sessionEnded,
  sessionEnding,
  sessionStarted,
  statusConfirmed,
  verificationFailed,
  verificationStarted,
} from './sessionSlice';

const TOKEN_RELEASE_TIMEOUT_MS = 4000;
const STATUSES_BY_REASON = {
  account_suspended: 'suspended',
  account_deleting: 'deleting',
  account_not_found: null,
};

export const watchUserStatus = createSubscription('session/userStatus', subscribeToUserStatus);

export function watchAuthState() {
  return (dispatch, getState, services) =>
    subscribeToUserId(services, (userId) => dispatch(userId ? startSession(userId) : endSession()));
}

export function startSession(userId) {
  return async (dispatch, getState, { storage }) => {
    dispatch(sessionStarted({ userId, entries: await readEntries(storage, userId) }));
    if (selectSessionStatus(getState()) === 'verifying') {
      await dispatch(verifySession());
    }
  };
}

export function verifySession() {
  return async (dispatch, getState) => {
    dispatch(verificationStarted());
    const { error } = await dispatch(runMutation(authApi.endpoints.ensureUser));
    if (selectSessionStatus(getState()) === 'verifying') {
      dispatch(error ? verificationFailed(error) : statusConfirmed('active'));
    }
  };
}

/**
 * The one teardown for sign-out, suspension and deletion. `failure` is shown on Welcome.
 * `sessionEnded` resets the store, which unmounts every listener and stops the send queue.
 */
export function endSession(failure) {
  return async (dispatch, getState, services) => {
    if (selectIsSessionEnding(getState()) || selectSessionStatus(getState()) === 'signedOut') {
      return;
    }
    dispatch(sessionEnding());
    // Needs the ID token, so it comes first. `message: false` resolves at the timeout.
    await pTimeout(dispatch(releasePushToken()), {
      milliseconds: TOKEN_RELEASE_TIMEOUT_MS,
      message: false,
    });
    dispatch(sessionEnded(failure));
    await Promise.all([
      signOutUser(services),
      clearEntries(services.storage),
      services.images.clearCache(),
    ]);
  };
}

/** Ends the session when the user document, or any refusal, shows that the account is closed. */
export function addSessionListeners(startListening) {
  startListening({
    actionCreator: watchUserStatus.received,
    effect: ({ payload }, { dispatch }) => dispatch(applyUserStatus(payload.data)),
  });
  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) && action.payload.reason in STATUSES_BY_REASON,
    effect: ({ payload }, { dispatch }) =>
      dispatch(applyUserStatus(STATUSES_BY_REASON[payload.reason])),
  });
  startListening({
    matcher: authApi.endpoints.deleteAccount.matchFulfilled,
    effect: (action, { dispatch }) => dispatch(endSession()),
  });
}

function applyUserStatus(status) {
  return async (dispatch, getState) => {
    if (!selectUserId(getState())) {
      return;
    }
    if (status === 'active' || status === 'deleting') {
      dispatch(statusConfirmed(status));
    } else {
      await dispatch(endSession(status === null ? null : { reason: 'account_suspended' }));
    }
  };
}
