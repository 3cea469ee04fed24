import { fireEvent } from '@testing-library/react-native';

import { PNG_BASE64 } from '../support/images';
import {
  confirmDeletion,
  expectNoText,
  expectText,
  findControl,
  openChat,
  openSetting,
  pressControl,
  searchFor,
  sendText,
} from '../support/phone/actions';
import { createConversation, createDesigner } from '../support/phone/people';
import { backend, startAppAs } from '../support/phone/phone';
import { sendMessage } from '../support/scenarios';
import { createUsers } from '../support/users';

test('4. a block empties the blocker’s Inbox and removes them from the other’s search', async () => {
  const [ana] = await createUsers(backend, 1);
  const designer = await createDesigner();
  await sendMessage(backend, ana, designer);
  await startAppAs(designer);

  await openChat(ana);
  await pressControl('More options');
  await pressControl('Block');
  await pressControl('Block this person');

  await expectText('No conversations yet');
  await startAppAs(ana);
  await searchFor(designer.query);
  await expectText('Try describing what they have done or know');
});

test('5. unblocking from Settings brings the conversation back', async () => {
  const { ana, ben } = await createConversation();
  await backend.callFunction('blockUser', ben, { userId: ana.id });
  await startAppAs(ben);

  await openSetting('Blocked people');
  await pressControl('Unblock Ana');
  await expectText('You haven’t blocked anyone');
  await pressControl('Back');

  await openChat(ana);
  expect(await findControl('They wrote: Hello')).toBeOnTheScreen();
});

// The 3-second bound is measured by `npm run bench`, as "send after reconnect".
test('8. an offline message is pending, and reaches the other device on reconnect', async () => {
  const { ana, ben } = await createConversation();
  const otherPhone = await startAppAs(ana);
  await openChat(ben);
  const phone = await startAppAs(ben);
  await openChat(ana);

  await phone.setOnline(false);
  await sendText('On my way');
  await expectText('Pending');
  await phone.setOnline(true);

  await otherPhone.screen.findByLabelText('They wrote: On my way');
  await expectNoText('Pending');
});

test('9. deleting an account signs out, removes its data and leaves "Deleted user"', async () => {
  const { ana, ben } = await createConversation();
  await backend.callFunction('uploadPhoto', ana, { imageBase64: PNG_BASE64 });
  await startAppAs(ana);

  await openSetting('Delete account');
  await confirmDeletion();

  await findControl('Continue with email');
  expect(await backend.readDocument(`users/${ana.id}`)).toBeUndefined();
  expect(await backend.readDocument(`profiles/${ana.id}`)).toBeUndefined();
  expect(await backend.photoStore.listIds(ana.id)).toEqual([]);
  await startAppAs(ben);
  await openChat({ displayName: 'Deleted user' });
  await expectText('This account was deleted');
  await expectNoText('Hello');
});

test('11. reporting a message as spam creates an open report', async () => {
  const { ana, ben, messageId } = await createConversation();
  await startAppAs(ben);
  await openChat(ana);

  fireEvent(await findControl('They wrote: Hello'), 'longPress');
  await pressControl('Report');
  await pressControl('Spam');
  await pressControl('Submit report');

  await expectText("Thanks, we'll review");
  expect(await backend.readCollection('reports')).toContainEqual(
    expect.objectContaining({ target_id: messageId, category: 'spam', status: 'open' }),
  );
});
