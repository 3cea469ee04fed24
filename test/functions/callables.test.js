import * as fc from 'fast-check';

import { dumpDatabase } from '../support/database.js';
import { PNG_BASE64 } from '../support/images.js';
import { expectRefusal, setUpServer } from '../support/server.js';
import { createUser, createUsers } from '../support/users.js';

/** The required fields of each callable, with valid values. */
const PAYLOADS = {
  archiveRoom: { roomId: 'id' },
  blockUser: { userId: 'id' },
  createRoom: { name: 'Porto Makers' },
  deleteAccount: {},
  deletePhoto: {},
  deleteSearch: { searchId: 'id' },
  ensureUser: {},
  fileReport: { targetType: 'message', targetId: 'id', conversationId: 'id', category: 'spam' },
  getProfile: { userId: 'id' },
  getSearchResults: { searchId: 'id' },
  joinRoom: { code: 'P4TN8R' },
  leaveRoom: { roomId: 'id' },
  registerPushToken: { token: 'token', platform: 'ios' },
  requestCode: { email: 'ana@example.com' },
  rotateRoomCode: { roomId: 'id' },
  search: { query: 'a typography designer' },
  sendMessage: { recipientId: 'id', clientId: 'id', body: 'Hi' },
  unblockUser: { userId: 'id' },
  unregisterPushToken: { token: 'token' },
  uploadPhoto: { imageBase64: PNG_BASE64 },
  verifyCode: { email: 'ana@example.com', code: '012345' },
};
const CALLABLE_NAMES = Object.keys(PAYLOADS);
const USER_CALLABLE_NAMES = CALLABLE_NAMES.filter(
  (name) => !['requestCode', 'verifyCode'].includes(name),
);
const OVERSIZE_TEXT = 'a'.repeat(8_000_000);
const server = setUpServer();

function buildInvalidPayloads(payload) {
  const nonObject = fc.oneof(fc.integer(), fc.boolean(), fc.array(fc.string()));
  const invalidValue = fc.oneof(
    nonObject,
    fc.object(),
    fc.constantFrom(undefined, null, '', OVERSIZE_TEXT),
  );
  const invalidId = fc.oneof(
    fc.tuple(fc.string(), fc.string()).map((parts) => parts.join('/')),
    fc.constantFrom('..', '__id__'),
  );
  const invalidFields = Object.keys(payload).map((field) =>
    (field.endsWith('Id') ? fc.oneof(invalidValue, invalidId) : invalidValue).map((value) => ({
      ...payload,
      [field]: value,
    })),
  );
  return fc.oneof(nonObject, ...invalidFields);
}

test('PAYLOADS lists every callable', () => {
  const names = Object.keys(server.functions).filter(
    (name) => server.functions[name].__endpoint.callableTrigger,
  );

  expect(names.sort()).toEqual(CALLABLE_NAMES);
});

test.each(CALLABLE_NAMES)('%s refuses invalid payloads and changes nothing', async (name) => {
  const user = await createUser(server);
  const documentsBefore = await dumpDatabase(server.firestore);

  await fc.assert(
    fc.asyncProperty(buildInvalidPayloads(PAYLOADS[name]), (payload) =>
      expect(server.callFunction(name, user, payload)).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { reason: expect.any(String) },
      }),
    ),
    { seed: 1, numRuns: 60 },
  );

  expect(await dumpDatabase(server.firestore)).toEqual(documentsBefore);
});

test.each([
  ['createRoom', 'name'],
  ['createRoom', 'description'],
  ['fileReport', 'note'],
  ['search', 'query'],
  ['sendMessage', 'body'],
])('%s stores a %s that ends in half an emoji without that half', async (name, field) => {
  const [user, { id }] = await createUsers(server, 2);
  const references = { recipientId: id, targetType: 'profile', targetId: id };

  await server.callFunction(name, user, {
    ...PAYLOADS[name],
    ...references,
    [field]: 'Keeps bees \uD83D',
  });

  expect(Object.values(await dumpDatabase(server.firestore))).toContainEqual(
    expect.objectContaining({ [field]: 'Keeps bees' }),
  );
});

describe.each(USER_CALLABLE_NAMES)('%s', (name) => {
  const callAs = (user) => server.callFunction(name, user, PAYLOADS[name]);

  test('refuses a signed-out caller', () => expectRefusal(callAs(null), 'signed_out'));

  test('refuses a deleted user', () =>
    expectRefusal(callAs({ id: 'deleted' }), 'account_not_found'));

  test('refuses a suspended user', async () => {
    await expectRefusal(
      callAs(await createUser(server, { status: 'suspended' })),
      'account_suspended',
    );
  });
});

test.each(USER_CALLABLE_NAMES.filter((name) => name !== 'deleteAccount'))(
  '%s refuses a user who is being deleted',
  async (name) => {
    const user = await createUser(server, { status: 'deleting' });

    await expectRefusal(server.callFunction(name, user, PAYLOADS[name]), 'account_deleting');
  },
);

test.each(['search', 'uploadPhoto', 'createRoom', 'joinRoom', 'sendMessage'])(
  '%s refuses a user without a profile',
  async (name) => {
    await server.firestore.doc('users/new-user').set({ status: 'active' });

    await expectRefusal(
      server.callFunction(name, { id: 'new-user' }, PAYLOADS[name]),
      'profile_required',
    );
  },
);
