import { EventEmitter } from 'node:events';

import { PNG_BASE64 } from '../support/images';

export function createMemoryStorage(entries = {}) {
  const items = new Map(Object.entries(entries));
  return {
    items,
    getAllKeys: async () => Array.from(items.keys()),
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

/** Returns the app's device services, and `events`, on which a test emits system events. */
export function createFakeDevice() {
  const events = new EventEmitter();
  const createSubscriber = (eventName) => (listener) => {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  };
  const push = {
    getPermission: jest.fn(async () => 'undetermined'),
    requestPermission: jest.fn(async () => {
      push.getPermission.mockResolvedValue('granted');
      return 'granted';
    }),
    getToken: jest.fn().mockResolvedValue({ token: crypto.randomUUID(), platform: 'ios' }),
    unregisterDevice: jest.fn(),
    subscribeToNotifications: jest.fn(),
  };

  return {
    events,
    push,
    storage: createMemoryStorage(),
    images: { getSource: (uri) => ({ uri }), clearCache: jest.fn() },
    credentials: {
      requestAppleTokens: jest.fn(),
      requestGoogleIdToken: jest.fn(),
      revokeAppleToken: jest.fn().mockResolvedValue({ isCancelled: false }),
    },
    photoPicker: {
      requestPermission: jest.fn().mockResolvedValue(true),
      pickPhoto: jest.fn().mockResolvedValue({ uri: 'file:///photo.jpg', base64: PNG_BASE64 }),
      getPendingPhoto: jest.fn().mockResolvedValue(null),
    },
    device: {
      subscribeToConnection: createSubscriber('connection'),
      subscribeToForeground: createSubscriber('foreground'),
      subscribeToLinks: createSubscriber('link'),
      openSettings: jest.fn(),
      shareText: jest.fn(),
    },
  };
}
