import { randomUUID } from 'node:crypto';

import { getFunctionsUrl } from '../../dev/emulatorAddresses.js';
import firebaseConfig from '../../firebase.test.json';
import { connectBackend } from '../support/backend.js';
import { PNG_BASE64 } from '../support/images.js';
import { SERVER_SETTINGS } from '../support/settings.js';
import { createUser } from '../support/users.js';

const backend = connectBackend();
const fetchPath = (path) => fetch(`${getFunctionsUrl(firebaseConfig)}/${path}`);

afterAll(() => backend.firestore.terminate());

test.each(['somewho://join/P4TN8R', ...Object.values(SERVER_SETTINGS.storeLinks)])(
  'the invite page of any well-formed code links to %s',
  async (url) => {
    const response = await fetchPath('invite/p4tn8r');

    expect(await response.text()).toContain(`href="${url}"`);
  },
);

test.each([
  'invite',
  'invite/P4TN8',
  'invite/%3Cb%3Eabc',
  'photo/..%2Fusers',
  `photo/${randomUUID()}`,
])('answers 404 to invalid path %#', async (path) => {
  expect((await fetchPath(path)).status).toBe(404);
});

test('serves an uploaded photo at its URL', async () => {
  const { photoUrl } = await backend.callFunction('uploadPhoto', await createUser(backend), {
    imageBase64: PNG_BASE64,
  });

  expect((await fetch(photoUrl)).headers.get('content-type')).toBe('image/jpeg');
});
