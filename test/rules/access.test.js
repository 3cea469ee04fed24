import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';

// Ana created the room and Ben joined it. Ana and Ben have a conversation. Cleo is a third user.
const READABLE_BY_ANA = {
  'searches/search': { user_id: 'ana' },
  'rooms/room': { creator_id: 'ana' },
  'room_members/room_ana': { room_id: 'room', user_id: 'ana' },
  'room_codes/P4TN8R': { room_id: 'room' },
  'conversations/chat': { visible_user_ids: ['ana', 'ben'] },
  'conversations/chat/messages/message': { sender_id: 'ana', body: 'Hi' },
  'read_markers/chat_ana': { user_id: 'ana' },
  'blocks/ana_cleo': { blocker_id: 'ana', blocked_id: 'cleo' },
};
const SERVER_ONLY = {
  'searches/search/results/1': { user_id: 'ana' },
  'sentence_embeddings/ana': { user_id: 'ana' },
  'reports/ana': { reporter_id: 'ana' },
  'photos/ana': { user_id: 'ana' },
  'push_tokens/ana': { user_id: 'ana' },
  'rate_limits/ana': { entries: [] },
  'sign_in_codes/ana': { failure_count: 1 },
};
const DOCUMENTS = {
  ...READABLE_BY_ANA,
  ...SERVER_ONLY,
  'users/ana': { status: 'active' },
  'room_members/room_ben': { room_id: 'room', user_id: 'ben' },
};

const { connectClient, seedDocuments } = setUpRules();
const getReference = (userId, path) => doc(connectClient(userId), path);
const readDocument = (userId, path) => getDoc(getReference(userId, path));
const listDocuments = (userId, path, ...filters) =>
  getDocs(query(collection(connectClient(userId), path), ...filters));

beforeEach(() => seedDocuments(DOCUMENTS));

describe.each(Object.keys(READABLE_BY_ANA))('reading %s', (path) => {
  test('allows Ana', () => expectAllowed(readDocument('ana', path)));

  test.each(['cleo', null])('denies user %s', (userId) => expectDenied(readDocument(userId, path)));

  test('denies Ana while she is suspended', async () => {
    await seedDocuments({ 'users/ana': { status: 'suspended' } });

    await expectDenied(readDocument('ana', path));
  });
});

test.each(Object.keys(SERVER_ONLY))('denies reading %s', (path) =>
  expectDenied(readDocument('ana', path)),
);

describe.each(Object.entries(DOCUMENTS))('writing %s', (path, data) => {
  test('denies a create', () => expectDenied(setDoc(getReference('ana', `${path}2`), data)));

  test('denies an update', () => expectDenied(updateDoc(getReference('ana', path), data)));

  test('denies a delete', () => expectDenied(deleteDoc(getReference('ana', path))));
});

describe('users', () => {
  test('a suspended user reads their own status', async () => {
    await seedDocuments({ 'users/ana': { status: 'suspended' } });

    await expectAllowed(readDocument('ana', 'users/ana'));
  });

  test('a user cannot read another user’s status', () =>
    expectDenied(readDocument('ben', 'users/ana')));

  test('a deleted user cannot recreate their document', () =>
    expectDenied(setDoc(getReference('deleted', 'users/deleted'), { status: 'active' })));
});

describe('rooms', () => {
  const inRoom = where('room_id', '==', 'room');

  test('a member reads the room', () => expectAllowed(readDocument('ben', 'rooms/room')));

  test('the creator looks up the code', () =>
    expectAllowed(listDocuments('ana', 'room_codes', inRoom)));

  test('a member cannot look up the code', () =>
    expectDenied(listDocuments('ben', 'room_codes', inRoom)));

  test('a member cannot read the code', () =>
    expectDenied(readDocument('ben', 'room_codes/P4TN8R')));

  test('an unused code is denied like a used one', () =>
    expectDenied(readDocument('ben', 'room_codes/AAAAAA')));

  test('a member lists their own memberships', () =>
    expectAllowed(listDocuments('ben', 'room_members', where('user_id', '==', 'ben'))));

  test('a member cannot list the other members', () =>
    expectDenied(listDocuments('ben', 'room_members', inRoom)));

  test('the creator cannot list rooms', () =>
    expectDenied(listDocuments('ana', 'rooms', where('creator_id', '==', 'ana'))));

  test('a user cannot create their own membership', () =>
    expectDenied(
      setDoc(getReference('cleo', 'room_members/room_cleo'), { room_id: 'room', user_id: 'cleo' }),
    ));
});

describe('conversations', () => {
  const visibleToAna = where('visible_user_ids', 'array-contains', 'ana');

  test('a user lists their own', () =>
    expectAllowed(listDocuments('ana', 'conversations', visibleToAna)));

  test('a third user cannot list them', () =>
    expectDenied(listDocuments('cleo', 'conversations', visibleToAna)));

  test('a third user cannot list the messages', () =>
    expectDenied(listDocuments('cleo', 'conversations/chat/messages')));

  describe('after Ben blocks Ana', () => {
    beforeEach(() => seedDocuments({ 'conversations/chat': { visible_user_ids: ['ana'] } }));

    test('Ana lists the messages', () =>
      expectAllowed(listDocuments('ana', 'conversations/chat/messages')));

    test('Ben cannot list the messages', () =>
      expectDenied(listDocuments('ben', 'conversations/chat/messages')));
  });
});
