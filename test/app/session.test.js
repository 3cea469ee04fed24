import { waitFor } from '@testing-library/react-native';

import {
  expectText,
  findControl,
  openChat,
  openSetting,
  pressControl,
  sendText,
} from '../support/phone/actions';
import { createConversation, readMessageBodies } from '../support/phone/people';
import { backend, startAppAs } from '../support/phone/phone';
import { signInWithEmail } from '../support/phone/signIn';
import { createUser } from '../support/users';

let conversation;
let user;
let phone;

beforeEach(async () => {
  conversation = await createConversation();
  user = conversation.ben;
  phone = await startAppAs(user);
});

const setStatus = (status) => backend.updateDocument(`users/${user.id}`, { status });

test.each([
  ['sign-out', () => openSetting('Sign out')],
  ['suspension', () => setStatus('suspended')],
  ['deletion on another device', () => backend.callFunction('deleteAccount', user)],
])('%s clears the phone’s stored data', async (_, closeAccount) => {
  await closeAccount();

  await findControl('Continue with email');
  await waitFor(() => expect(phone.readStorage()).toBe('[]'));
  expect(phone.images.clearCache).toHaveBeenCalled();
});

test('a user whose status is set back to active gets their data back', async () => {
  await setStatus('suspended');
  await expectText('Account suspended');
  await setStatus('active');

  await signInWithEmail(user.email);

  expect(await findControl('Inbox, 1 unread')).toBeOnTheScreen();
});

test('a second account neither sees nor sends the first one’s queued message', async () => {
  await openChat(conversation.ana);
  await phone.setOnline(false);
  await sendText('Private');
  await pressControl('Back');
  await openSetting('Sign out');
  await pressControl('Sign out anyway');
  await findControl('Continue with email');
  await phone.setOnline(true);

  await signInWithEmail((await createUser(backend)).email);

  await pressControl('Inbox');
  await expectText('No conversations yet');
  expect(await readMessageBodies(conversation.conversationId)).toEqual(['Hello']);
});
