import { waitFor } from '@testing-library/react-native';

import { rejectRequest } from '../support/faults';
import {
  confirmDeletion,
  expectText,
  fillField,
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

async function expectAccountDeleted() {
  await findControl('Continue with email');
  expect(await backend.readDocument(`users/${user.id}`)).toBeUndefined();
}

test.each([
  ['sign-out', () => openSetting('Sign out')],
  ['suspension', () => setStatus('suspended')],
  ['deletion on another device', () => backend.call('deleteAccount', user)],
])('%s leaves nothing on the phone', async (_, closeAccount) => {
  await closeAccount();

  await findControl('Continue with email');
  await waitFor(() => expect(phone.readStorage()).toBe('[]'));
  expect(phone.images.clearCache).toHaveBeenCalled();
});

test('a lifted suspension restores the account', async () => {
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

test('Find me stays on when the change cannot reach the server', async () => {
  await phone.setOnline(false);

  await openSetting('Find me');

  await expectText(/You’re offline/);
  expect(await findControl('Find me')).toBeChecked();
});

test('deletion is disabled until DELETE is typed', async () => {
  await openSetting('Delete account');

  await fillField('Type DELETE to confirm', 'DELET');

  expect(await findControl('Delete my account')).toBeDisabled();
});

test('deletion is refused offline', async () => {
  await phone.setOnline(false);
  await openSetting('Delete account');

  await fillField('Type DELETE to confirm', 'DELETE');

  await expectText('Connect to delete your account');
  expect(await findControl('Delete my account')).toBeDisabled();
});

test('an interrupted deletion can be finished after a restart', async () => {
  await setStatus('deleting');
  await phone.restartApp();

  await pressControl('Finish deleting');

  await expectAccountDeleted();
});

test('deletion tries to revoke an Apple token, and proceeds if that fails', async () => {
  await backend.auth.updateUser(user.id, {
    providerToLink: { providerId: 'apple.com', uid: user.id },
  });
  phone.credentials.revokeAppleToken.mockImplementation(rejectRequest);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await phone.restartApp();
  await openSetting('Delete account');

  await confirmDeletion();

  await expectAccountDeleted();
  expect(phone.credentials.revokeAppleToken).toHaveBeenCalled();
});

test.each(['{"version":1,"da', 'null', '{"version":1,"data":42}'])(
  'the app starts when every stored entry is %s',
  async (text) => {
    await phone.quitApp();
    const keys = (await phone.storage.getAllKeys()).filter((key) => key.startsWith('somewho/'));
    keys.forEach((key) => phone.storage.setItem(key, text));
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});

    await phone.startApp();

    expect(await findControl('Inbox, 1 unread')).toBeOnTheScreen();
    warnSpy.mockRestore();
  },
);

test('the app starts signed out when the stored session is corrupt', async () => {
  await phone.quitApp();
  const key = (await phone.storage.getAllKeys()).find((name) =>
    name.startsWith('firebase:authUser'),
  );
  await phone.storage.setItem(key, '{"uid":');

  await phone.startApp();

  expect(await findControl('Continue with email')).toBeOnTheScreen();
});
