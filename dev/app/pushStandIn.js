import uuid from 'react-native-uuid';

/** Replaces services/push.js, which throws in Expo Go. A request yields `requestedPermission`. */
export function createPushStandIn(requestedPermission) {
  const token = uuid.v4();
  let permission = 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = requestedPermission;
      return permission;
    },
    getToken: async () => ({ token, platform: 'android' }),
    unregisterDevice: async () => {},
    subscribeToNotifications: () => () => {},
  };
}
