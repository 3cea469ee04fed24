import apn from '@parse/node-apn';

import { MESSAGE_CHANNEL_ID } from '../../common/chat.js';

// No message text or sender name: a device that signed out while offline still has its token.
const ALERT = { title: 'Somewho', body: 'You have a new message' };

/**
 * Returns a PushSender on FCM (`messaging`, from firebase-admin) and APNs (`apnsProvider`).
 * `send({ token, platform, conversationId })` resolves to `{ isTokenExpired }`.
 */
export function createPushSender({ messaging, apnsProvider, iosBundleId }) {
  async function sendWithFcm(token, conversationId) {
    try {
      await messaging.send({
        token,
        notification: ALERT,
        // expo-notifications reads app data from this JSON string.
        data: { body: JSON.stringify({ conversationId }) },
        android: {
          priority: 'high',
          notification: { channelId: MESSAGE_CHANNEL_ID, tag: conversationId },
        },
      });
      return { isTokenExpired: false };
    } catch (error) {
      if (error.code === 'messaging/registration-token-not-registered') {
        return { isTokenExpired: true };
      }
      throw error;
    }
  }

  async function sendWithApns(token, conversationId) {
    const notification = new apn.Notification({
      topic: iosBundleId,
      pushType: 'alert',
      alert: ALERT,
      sound: 'default',
      collapseId: conversationId,
      // expo-notifications reads app data from the top-level `body` object.
      payload: { body: { conversationId } },
    });
    const [failure] = (await apnsProvider.send(notification, token)).failed;
    if (failure && failure.status !== 410) {
      const error = new Error('APNs did not accept the notification');
      throw Object.assign(error, { status: failure.status, code: failure.response?.reason });
    }
    return { isTokenExpired: Boolean(failure) };
  }

  const sendersByPlatform = { android: sendWithFcm, ios: sendWithApns };
  return {
    send: ({ token, platform, conversationId }) =>
      sendersByPlatform[platform](token, conversationId),
  };
}
