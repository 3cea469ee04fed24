import apn from '@parse/node-apn';
import pRetry from 'p-retry';

import { PUSH_ALERT } from './pushAlert.js';

// Two attempts fit within the timeout of notifyRecipient.
const REQUEST_TIMEOUT_MS = 1200;
const UNREGISTERED_STATUS = 410;

class ApnsError extends Error {
  /** `failure` is an item of node-apn's `failed` list. */
  constructor(failure) {
    super('APNs did not accept the notification');
    this.status = failure.status;
    this.code = failure.response?.reason ?? failure.error.message;
  }
}

/** Returns a PushSender for iOS tokens. `providerOptions` are those of node-apn's Provider. */
export function createApnsSender({ bundleId, providerOptions }) {
  const createProvider = () =>
    new apn.Provider({ ...providerOptions, requestTimeout: REQUEST_TIMEOUT_MS });
  let currentProvider = createProvider();

  /** Returns APNs' refusal, if any. Throws if the connection fails. */
  async function sendRequest(notification, token) {
    const provider = currentProvider;
    const [failure] = (await provider.send(notification, token)).failed;
    if (!failure?.error) {
      return failure;
    }
    // Cloud Functions drops idle connections silently, and node-apn keeps using a dropped one.
    if (provider === currentProvider) {
      currentProvider = createProvider();
      provider.shutdown();
    }
    throw new ApnsError(failure);
  }

  return {
    async sendNotification({ token, conversationId }) {
      const notification = buildNotification(bundleId, conversationId);
      const refusal = await pRetry(() => sendRequest(notification, token), {
        retries: 1,
        minTimeout: 0,
      });
      if (refusal && refusal.status !== UNREGISTERED_STATUS) {
        throw new ApnsError(refusal);
      }
      return { isTokenExpired: Boolean(refusal) };
    },
  };
}

function buildNotification(bundleId, conversationId) {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    alert: PUSH_ALERT,
    sound: 'default',
    collapseId: conversationId,
    // expo-notifications reads app data from the top-level `body` object.
    payload: { body: { conversationId } },
  });
}
