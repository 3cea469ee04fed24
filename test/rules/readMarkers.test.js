import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';

const { connectClient, seedDocuments } = setUpRules();

function writeMarker(userId, { ownerId = userId, ...fields } = {}) {
  return setDoc(doc(connectClient(userId), `read_markers/chat_${ownerId}`), {
    conversation_id: 'chat',
    user_id: ownerId,
    last_read_at: serverTimestamp(),
    ...fields,
  });
}

beforeEach(() => seedDocuments({ 'conversations/chat': { visible_user_ids: ['ana', 'ben'] } }));

test('allows a participant to create their marker', () => expectAllowed(writeMarker('ana')));

test('allows a participant to update their marker', async () => {
  await writeMarker('ana');

  await expectAllowed(writeMarker('ana'));
});

test('denies a user outside the conversation', () => expectDenied(writeMarker('cleo')));

test('denies a suspended participant', async () => {
  await seedDocuments({ 'users/ana': { status: 'suspended' } });

  await expectDenied(writeMarker('ana'));
});

test.each([
  ['the other participant’s marker', { ownerId: 'ben' }],
  ['the other participant’s document id', { ownerId: 'ben', user_id: 'ana' }],
  ['a client time', { last_read_at: new Date(0) }],
  ['an extra field', { note: 'text' }],
])('denies %s', (_, fields) => expectDenied(writeMarker('ana', fields)));
