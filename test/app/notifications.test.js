import { screen, waitFor } from '@testing-library/react-native';

import {
  findControl,
  openChat,
  openSetting,
  pressControl,
  sendText,
} from '../support/phone/actions';
import { createConversation } from '../support/phone/people';
import { backend, startAppAs } from '../support/phone/phone';

const TOGGLE_LABEL = 'Message notifications';
let conversation;
let phone;

beforeEach(async () => {
  conversation = await createConversation();
  phone = await startAppAs(conversation.ben);
});

function expectTokenCount(expectedCount) {
  const tokens = backend.firestore
    .collection('push_tokens')
    .where('user_id', '==', conversation.ben.id);
  return waitFor(async () => expect((await tokens.get()).size).toBe(expectedCount));
}

test('asks for permission only after the first message is sent', async () => {
  await openChat(conversation.ana);
  expect(phone.push.requestPermission).not.toHaveBeenCalled();

  await sendText('Hi');

  await expectTokenCount(1);
});

test.each([TOGGLE_LABEL, 'Sign out'])('pressing "%s" removes a registered token', async (label) => {
  await openSetting(TOGGLE_LABEL);
  await screen.findByRole('switch', { name: TOGGLE_LABEL, checked: true, busy: false });
  await expectTokenCount(1);

  await pressControl(label);

  await expectTokenCount(0);
});

test('leaves the toggle off, with a settings link, when permission is denied', async () => {
  phone.push.requestPermission.mockResolvedValue('denied');

  await openSetting(TOGGLE_LABEL);

  await findControl('Allow notifications in settings');
  expect(await findControl(TOGGLE_LABEL)).not.toBeChecked();
});

test('opens the conversation of the notification that started the app', async () => {
  phone.push.subscribeToNotifications.mockImplementationOnce(({ onTap }) =>
    onTap(conversation.conversationId),
  );

  await phone.restartApp();

  expect(await findControl('They wrote: Hello')).toBeOnTheScreen();
});

test('shows a banner for every chat except the open one', async () => {
  await openChat(conversation.ana);

  const [{ shouldShowBanner }] = phone.push.subscribeToNotifications.mock.lastCall;
  expect([conversation.conversationId, 'other'].filter(shouldShowBanner)).toEqual(['other']);
});
