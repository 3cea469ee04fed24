export function createFakePushSender() {
  const sentNotifications = [];
  return {
    sentNotifications,
    async sendNotification(notification) {
      sentNotifications.push(notification);
      return { isTokenExpired: false };
    },
  };
}
