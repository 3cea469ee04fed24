/** Expo inlines only variables that are written out as process.env.EXPO_PUBLIC_NAME. */
export function readAppConfig() {
  const functionsUrl = requireValue('FUNCTIONS_URL', process.env.EXPO_PUBLIC_FUNCTIONS_URL);
  return {
    firebase: {
      apiKey: requireValue('FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireValue('FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    },
    google: {
      webClientId: requireValue(
        'GOOGLE_WEB_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      ),
      iosClientId: requireValue(
        'GOOGLE_IOS_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      ),
    },
    functionsUrl: functionsUrl.replace(/\/$/, ''),
    aiProviderName: requireValue('AI_PROVIDER_NAME', process.env.EXPO_PUBLIC_AI_PROVIDER_NAME),
    contactEmail: requireValue('CONTACT_EMAIL', process.env.EXPO_PUBLIC_CONTACT_EMAIL),
  };
}

function requireValue(name, value) {
  if (!value?.trim()) {
    throw new Error(`EXPO_PUBLIC_${name} is not set. .env.example lists every variable.`);
  }
  return value.trim();
}
