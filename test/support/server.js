import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectAdmin } from '../../dev/emulatorAdmin.js';
import { createFilePhotoStore } from '../../dev/filePhotoStore.js';
import firebaseConfig from '../../firebase.test.json';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createFakeMailer } from '../fakes/fakeMailer.js';
import { createFakeMatcher } from '../fakes/fakeMatcher.js';
import { createFakePushSender } from '../fakes/fakePushSender.js';

import { SERVER_SETTINGS } from './settings.js';

/**
 * Runs the functions in the test's process, on an empty emulator project for each test.
 *
 * The returned object is the functions' `dependencies`, so a test can replace an adapter on it.
 * Triggers do not fire in these projects: a test calls the trigger's handler itself.
 */
export function setUpServer() {
  const server = {
    /** Calls a callable as `user`, or signed out if `user` is null. */
    call: (name, user, data = {}) =>
      server.functions[name].run({ data, auth: user ? { uid: user.id } : undefined }),
    readDocument: async (documentPath) => (await server.firestore.doc(documentPath).get()).data(),
    readCollection: async (collectionPath) => {
      const { docs } = await server.firestore.collection(collectionPath).get();
      return docs.map((snapshot) => snapshot.data());
    },
  };
  server.functions = createFunctions(server);

  beforeEach(async () => {
    const photoDirectory = await mkdtemp(path.join(tmpdir(), 'somewho-photos-'));
    Object.assign(server, SERVER_SETTINGS, connectAdmin(firebaseConfig, `demo-${randomUUID()}`), {
      photoDirectory,
      photoStore: createFilePhotoStore({
        directory: photoDirectory,
        functionsUrl: 'https://functions.example',
      }),
      mailer: createFakeMailer(),
      matcher: createFakeMatcher(),
      pushSender: createFakePushSender(),
    });
  });

  afterEach(async () => {
    await server.firestore.terminate();
    await rm(server.photoDirectory, { recursive: true });
  });

  return server;
}

/** Asserts that `call` rejects with an HttpsError whose details.reason is `reason`. */
export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

/** Waits for all `calls` and counts them by outcome: 'fulfilled', or the refusal's reason. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(calls)) {
    const outcome = error?.details?.reason ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
