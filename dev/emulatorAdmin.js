import { Agent } from 'node:http';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PROJECT_ID } from './emulatorAddresses.js';

/** Returns the Admin SDK's `auth` and `firestore` for the emulators of `firebaseConfig`. */
export function connectAdmin(firebaseConfig, projectId = PROJECT_ID) {
  const { auth, firestore } = firebaseConfig.emulators;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${auth.port}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${firestore.port}`;
  // Without this variable and serviceAccountId, the SDK queries the cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  // No keep-alive: the Auth emulator closes an idle socket that a busy process may then reuse.
  const httpAgent = new Agent({ keepAlive: false });

  const app = initializeApp({ projectId, serviceAccountId, httpAgent }, projectId);
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
