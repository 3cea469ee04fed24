import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from '../../../services/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notification = { request: { content: { data: { conversationId: 'chat' } } } };

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expectedPermission);
});

test('creates a channel on Android only', async () => {
  await push.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('reports the notification that started the app', () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  push.subscribeToNotifications({ onTap });

  expect(onTap).toHaveBeenCalledWith('chat');
});

test('hides the banner when shouldShowBanner returns false', async () => {
  push.subscribeToNotifications({ shouldShowBanner: (id) => id !== 'chat' });

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification(notification)).toMatchObject({ shouldShowBanner: false });
});
