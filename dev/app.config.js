import appJson from '../app.json' with { type: 'json' };

// Config plugins shape only native builds, which are made from the root project.
const { plugins, android, ...sharedConfig } = appJson.expo;

export default {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  android: { package: android.package },
  web: { favicon: '../assets/icon.png' },
};
