import { hangRequest, rejectRequest } from '../../support/faults.js';
import { sendMessage } from '../../support/scenarios.js';
import { setUpServer } from '../../support/server.js';
import { createUsers } from '../../support/users.js';

const DEVICE = { token: 'device-token', platform: 'ios' };
const server = setUpServer();
let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await createUsers(server, 2);
  await server.callFunction('registerPushToken', recipient, DEVICE);
});

test('passes the sender adapter the conversation id and nothing of the message', async () => {
  const { conversationId } = await sendMessage(server, sender, recipient);

  expect(server.pushSender.sentNotifications).toEqual([{ ...DEVICE, conversationId }]);
});

test('notifies once for a repeated clientId', async () => {
  const message = { recipientId: recipient.id, clientId: 'fixed', body: 'Hi' };

  await server.callFunction('sendMessage', sender, message);
  await server.callFunction('sendMessage', sender, message);

  expect(server.pushSender.sentNotifications).toHaveLength(1);
});

test.each([
  [
    0,
    'its owner unregisters it',
    () => server.callFunction('unregisterPushToken', recipient, DEVICE),
  ],
  [
    0,
    'another account registers it',
    () => server.callFunction('registerPushToken', sender, DEVICE),
  ],
  [
    1,
    'another account tries to unregister it',
    () => server.callFunction('unregisterPushToken', sender, DEVICE),
  ],
])('sends %d notifications to a token after %s', async (expectedCount, _, changeToken) => {
  await changeToken();

  await sendMessage(server, sender, recipient);

  expect(server.pushSender.sentNotifications).toHaveLength(expectedCount);
});

test('deletes an expired token', async () => {
  server.pushSender.sendNotification = async () => ({ isTokenExpired: true });

  await sendMessage(server, sender, recipient);

  expect(await server.readCollection('push_tokens')).toEqual([]);
});

test.each([
  ['fails', rejectRequest],
  ['hangs', hangRequest],
])('completes the send when the push %s', async (_, sendNotification) => {
  server.pushSender.sendNotification = sendNotification;

  expect(await sendMessage(server, sender, recipient)).toHaveProperty('messageId');
});
