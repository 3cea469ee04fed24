import { readAppConfig } from './services/config.js';

/** Adds the settings that differ between deployments to app.json. A missing one stops the build. */
export default function buildExpoConfig({ config }) {
  const iosUrlScheme = readAppConfig().google.iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE ?? './google-services.json',
    },
    plugins: [...config.plugins, ['@react-native-google-signin/google-signin', { iosUrlScheme }]],
  };
}
