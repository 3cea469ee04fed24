import { createApnsSender } from './apnsSender.js';
import { createFcmSender } from './fcmSender.js';

/**
 * Returns a PushSender: `sendNotification({ token, platform, conversationId })`, which resolves to
 * `{ isTokenExpired }`.
 */
export function createPushSender({ messaging, apnsConfig }) {
  const sendersByPlatform = {
    android: createFcmSender(messaging),
    ios: createApnsSender(apnsConfig),
  };
  return {
    sendNotification: (notification) =>
      sendersByPlatform[notification.platform].sendNotification(notification),
  };
}
