import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function createFirebaseServices(config, { persistence, appName, firestoreSettings }) {
  const app = initializeApp(config.firebase, appName);
  // Eager collection drops a document with its last listener, so none outlives a sign-out.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { localCache, ...firestoreSettings }),
    functions: getFunctions(app, config.functionsUrl),
  };
}
