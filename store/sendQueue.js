import { isAnyOf } from '@reduxjs/toolkit';

import { sendMessage } from '../api/chat';

import { connectionChanged, foregroundChanged, selectIsOnline } from './deviceSlice';
import { messageQueued, messageRefused, messageSent, selectUnsentMessages } from './outboxSlice';
import { persistEntry } from './persistence';
import { defineEndpoint, runMutation, serverApi } from './serverApi';
import { sessionEnded, sessionStarted } from './sessionSlice';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// signed_out: the SDK sends a call without an ID token when it cannot refresh the token.
const TRANSIENT_REASONS = ['offline', 'unreachable', 'unknown', 'signed_out'];

const { endpoints } = serverApi.injectEndpoints({
  endpoints: (build) => ({ sendMessage: build.mutation(defineEndpoint(sendMessage)) }),
});

const isRetryTrigger = isAnyOf(connectionChanged, foregroundChanged, messageQueued);

function selectNextMessage(state) {
  const message = selectUnsentMessages(state).find((unsent) => unsent.state === 'pending');
  return selectIsOnline(state) ? message : undefined;
}

/** Runs one queue for each session. A new session, or the end of this one, cancels it. */
export function addSendQueueListener(startListening) {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    async effect(action, listener) {
      listener.cancelActiveListeners();
      if (sessionStarted.match(action)) {
        await runSendQueue(listener);
      }
    },
  });
}

/** Sends one message at a time, oldest first. `pause` and `condition` throw on cancellation. */
async function runSendQueue({ condition, dispatch, getState, pause, signal }) {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  while (!signal.aborted) {
    const message = selectNextMessage(getState());
    if (!message) {
      await condition((action, state) => selectNextMessage(state) !== undefined);
      continue;
    }

    await pause(dispatch(persistEntry('outbox')));
    const { error: failure } = await pause(dispatch(runMutation(endpoints.sendMessage, message)));

    if (TRANSIENT_REASONS.includes(failure?.reason)) {
      await condition(isRetryTrigger, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      dispatch(buildOutcomeAction(message, failure));
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }
}

function buildOutcomeAction(message, failure) {
  if (!failure) {
    return messageSent(message);
  }
  // The failure stays on screen, where a relative delay would become outdated.
  const retryAt = failure.retryAfterSeconds && Date.now() + failure.retryAfterSeconds * 1000;
  return messageRefused({ ...message, failure: { ...failure, retryAt } });
}
