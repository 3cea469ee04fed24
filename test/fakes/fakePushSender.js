export function createFakePushSender() {
  const sentNotifications = [];
  return {
    sentNotifications,
    async send(notification) {
      sentNotifications.push(notification);
      return { isTokenExpired: false };
    },
  };
}
