/** Has no message text or sender name: a device that signed out while offline keeps its token. */
export const PUSH_ALERT = { title: 'Somewho', body: 'You have a new message' };
