import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MESSAGE_CHANNEL_ID } from '../functions/common/chat';

const getConversationId = (notification) => notification.request.content.data?.conversationId;

/** A permission is 'granted', 'undetermined', or 'denied' once only system settings can grant it. */
export const push = {
  async getPermission() {
    return parsePermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return parsePermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createAndroidChannel();
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  },

  async unregisterDevice() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  /** `onTap` also receives the notification that started the app. */
  subscribeToNotifications({ shouldShowBanner, onTap }) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = shouldShowBanner(getConversationId(notification));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });

    function handleResponse(response) {
      const conversationId = response && getConversationId(response.notification);
      if (conversationId) {
        Notifications.clearLastNotificationResponse();
        onTap(conversationId);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },
};

// Android shows no permission dialog until the app has a channel.
async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(MESSAGE_CHANNEL_ID, {
      name: 'Messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function parsePermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
