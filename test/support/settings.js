export const TEST_CACHE_DIRECTORY = '.cache/test';
export const MAIL_DIRECTORY = `${TEST_CACHE_DIRECTORY}/mail`;
export const PHOTO_DIRECTORY = `${TEST_CACHE_DIRECTORY}/photos`;

export const SMTP_SETTINGS = {
  host: '127.0.0.1',
  port: 2625,
  from: 'Somewho <hello@somewho.example>',
};

export const SERVER_SETTINGS = {
  signInCodeKey: 'test-sign-in-code-key',
  storeLinks: {
    appStoreUrl: 'https://app-store.example/somewho',
    playStoreUrl: 'https://play-store.example/somewho',
  },
};
