import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { createFirebaseServices } from '../../services/firebase.js';
import { getFunctionsUrl, LOOPBACK_HOST, PROJECT_ID } from '../emulatorAddresses.js';

/** Returns `config` and the Firebase clients for the emulators of a firebase.*.json file. */
export function createEmulatorServices(firebaseConfig, { host = LOOPBACK_HOST, ...clientOptions }) {
  const config = {
    firebase: { apiKey: 'emulator', projectId: PROJECT_ID },
    functionsUrl: getFunctionsUrl(firebaseConfig, host),
    aiProviderName: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME ?? 'a local test model',
    contactEmail: 'hello@somewho.example',
  };
  const clients = createFirebaseServices(config, clientOptions);
  const { auth, firestore } = firebaseConfig.emulators;
  connectAuthEmulator(clients.auth, `http://${host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestore.port);
  return { config, ...clients };
}

/** The Auth emulator accepts plain JSON claims as an Apple or Google ID token. */
export function createProviderToken(email) {
  return JSON.stringify({ sub: email, email, email_verified: true });
}
