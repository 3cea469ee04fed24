import { readFile } from 'node:fs/promises';

import { FieldValue } from 'firebase-admin/firestore';

import { createFirestorePhotoStore } from '../../functions/src/adapters/firestorePhotoStore.js';
import { findDocumentsContaining } from '../support/database.js';
import { sendMessage } from '../support/scenarios.js';
import { getUserIds } from '../support/search.js';
import { expectRefusal, setUpServer } from '../support/server.js';

// In the fixture, Ana searched for Ben and wrote to him, both are in a room, and Cleo blocks Ben.
const [ana, ben, cleo] = ['ana', 'ben', 'cleo'].map((id) => ({ id }));
const server = setUpServer();

function reviveFirestoreValue(field, value) {
  if (field === 'embedding') {
    return FieldValue.vector(value);
  }
  if (field === 'bytes') {
    return Buffer.from(value, 'base64');
  }
  return field.endsWith('_at') ? new Date(value) : value;
}

beforeEach(async () => {
  const { firestore } = server;
  const fixtureText = await readFile('test/functions/storedFormat.v1.json', 'utf8');
  const documents = Object.entries(JSON.parse(fixtureText, reviveFirestoreValue));
  await Promise.all(documents.map(([path, data]) => firestore.doc(path).set(data)));
  server.photoStore = createFirestorePhotoStore({ firestore });
});

test('a version 1 profile is found by its vectors', async () => {
  Object.assign(server.matcher, { embeddingModel: 'fixture', embedTexts: async () => [[1, 0]] });

  // The query has only stop words, so no keyword can find the profile.
  const reply = await server.callFunction('search', ana, {
    query: 'anyone who can',
    roomId: 'room',
  });

  expect(getUserIds(reply)).toEqual(['ben']);
});

test('a version 1 profile opens whole', async () => {
  expect(await server.callFunction('getProfile', ana, { userId: 'ben' })).toMatchObject({
    displayName: 'Ben',
    photoUrl: expect.stringContaining('/photo/'),
    promptAnswers: ['I teach cello.', 'Bows.', ''],
    sharedRooms: [{ roomId: 'room', name: 'Makers' }],
  });
});

test('a version 1 photo is readable', async () => {
  const [photoId] = await server.photoStore.listIds('ben');

  expect((await server.photoStore.read(photoId)).toString('hex')).toBe('ffd8ff');
});

test('a version 1 search reopens with its reason', async () => {
  const { results } = await server.callFunction('getSearchResults', ana, { searchId: 'search' });

  expect(results).toMatchObject([{ userId: 'ben', reason: 'Writes about teach, cello.' }]);
});

test('the retry of a version 1 message stores no second one', async () => {
  await server.callFunction('sendMessage', ana, {
    recipientId: 'ben',
    clientId: 'client',
    body: 'Hello',
  });

  expect((await server.firestore.collectionGroup('messages').get()).size).toBe(1);
});

test('a version 1 push token receives a notification', async () => {
  await sendMessage(server, ben, ana);

  expect(server.pushSender.sentNotifications).toMatchObject([{ token: 'token', platform: 'ios' }]);
});

test('a version 1 block holds', async () => {
  const request = server.callFunction('getProfile', cleo, { userId: 'ben' });

  await expectRefusal(request, 'profile_unavailable');
});

test('a version 1 room code admits a member', async () => {
  await server.callFunction('joinRoom', cleo, { code: 'P4TN8R' });

  expect(await server.readDocument('rooms/room')).toMatchObject({ member_count: 3 });
});

test('a version 1 account is deleted completely', async () => {
  await server.callFunction('deleteAccount', ben);

  expect(await findDocumentsContaining(server, ['ben'])).toEqual([]);
});
