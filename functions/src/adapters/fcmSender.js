import { MESSAGE_CHANNEL_ID } from '../../common/chat.js';

import { PUSH_ALERT } from './pushAlert.js';

/** Returns a PushSender for Android tokens. `messaging` is firebase-admin's FCM client. */
export function createFcmSender(messaging) {
  return {
    async sendNotification({ token, conversationId }) {
      try {
        await messaging.send(buildMessage(token, conversationId));
        return { isTokenExpired: false };
      } catch (error) {
        if (error.code === 'messaging/registration-token-not-registered') {
          return { isTokenExpired: true };
        }
        throw error;
      }
    },
  };
}

function buildMessage(token, conversationId) {
  return {
    token,
    notification: PUSH_ALERT,
    // expo-notifications reads app data from `body`, and a foreground notification's tag from `tag`.
    data: { body: JSON.stringify({ conversationId }), tag: conversationId },
    android: {
      priority: 'high',
      notification: { channelId: MESSAGE_CHANNEL_ID, tag: conversationId },
    },
  };
}
