import appJson from '../app.json' with { type: 'json' };

// Config plugins shape only native builds, which are made from the root project.
// Expo Go cannot load an icon from outside this directory.
const { plugins, icon, android, ...sharedConfig } = appJson.expo;

export default {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  android: { package: android.package },
  web: { favicon: '../assets/icon.png' },
};
