import { getFunctionsUrl } from '../../dev/emulatorAddresses.js';
import { connectAdmin } from '../../dev/emulatorAdmin.js';
import { createFilePhotoStore } from '../../dev/filePhotoStore.js';
import firebaseConfig from '../../firebase.test.json' with { type: 'json' };
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createFakeMailer } from '../fakes/fakeMailer.js';
import { createFakeMatcher } from '../fakes/fakeMatcher.js';
import { createFakePushSender } from '../fakes/fakePushSender.js';

import { PHOTO_DIRECTORY, SERVER_SETTINGS } from './settings.js';

/**
 * Returns admin access to an emulator project, by default the one that the app uses. The object is
 * also the `dependencies` of functions that run in this process, so a test can replace an adapter.
 */
export function connectBackend({ projectId, photoDirectory = PHOTO_DIRECTORY } = {}, backend = {}) {
  const functions = createFunctions(backend);
  return Object.assign(backend, SERVER_SETTINGS, connectAdmin(firebaseConfig, projectId), {
    functions,
    photoStore: createFilePhotoStore({
      directory: photoDirectory,
      functionsUrl: getFunctionsUrl(firebaseConfig),
    }),
    mailer: createFakeMailer(),
    matcher: createFakeMatcher(),
    pushSender: createFakePushSender(),

    /** Calls a callable as `user`, or signed out if `user` is null. */
    callFunction: (name, user, data = {}) =>
      functions[name].run({ data, auth: user ? { uid: user.id } : undefined }),
    readDocument: async (path) => (await backend.firestore.doc(path).get()).data(),
    readCollection: async (path) =>
      (await backend.firestore.collection(path).get()).docs.map((snapshot) => snapshot.data()),
    updateDocument: (path, fields) => backend.firestore.doc(path).update(fields),
  });
}
