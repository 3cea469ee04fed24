import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import firebaseConfig from '../../firebase.test.json';

const USER_DOCUMENTS = {
  'users/ana': { status: 'active' },
  'users/ben': { status: 'active' },
  'users/cleo': { status: 'active' },
};

/** Loads firestore.rules into a project of its own. Each test starts with users ana, ben and cleo. */
export function setUpRules() {
  let environment;

  /** Writes `documents`, a map of path to data, as the server does. */
  const seedDocuments = (documents) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(
        Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)),
      );
    });

  /** Returns a client Firestore for `userId`, or a signed-out one if `userId` is null. */
  const connectClient = (userId) =>
    (userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext()
    ).firestore();

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const { host, port } = firebaseConfig.emulators.firestore;
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: { host, port, rules: await readFile('firestore.rules', 'utf8') },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(USER_DOCUMENTS);
  });

  afterAll(() => environment.cleanup());

  return { connectClient, seedDocuments };
}

export function expectAllowed(request) {
  return expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export function expectDenied(request) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
