import { connectBackend } from '../support/backend.js';
import { createEmail, createUser, waitUntilIndexed } from '../support/users.js';

import { openAppWindow } from './appWindow.js';
import { startPreview } from './previewServer.js';

const BUNDLE_TIMEOUT_MS = 600_000;
const backend = connectBackend();
let preview;

beforeAll(async () => {
  preview = await startPreview();
}, BUNDLE_TIMEOUT_MS);

afterAll(() => Promise.all([preview?.close(), backend.firestore.terminate()]));

test('a new user signs in, saves a profile and finds someone through the dev entry', async () => {
  const promptAnswers = ['Harpsichord tuner in Tallinn.', 'Harpsichord strings.', ''];
  await waitUntilIndexed(backend, await createUser(backend, { displayName: 'Kai', promptAnswers }));
  const app = await openAppWindow(preview);

  await app.signIn({ email: createEmail() });
  await app.fillField('Display name', 'Dana');
  await app.pressControl('Save');
  await app.pressControl('Agree and save');
  await app.fillField('Describe the person', 'a harpsichord tuner in Tallinn');
  await app.pressControl('Find people');

  await app.waitForControl('Kai. Writes about harpsichord, tuner, tallinn.');
  expect(app.errors).toEqual([]);
});
