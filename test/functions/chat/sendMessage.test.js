import { fillRateLimit, readRequestCount } from '../../support/rateLimits.js';
import { sendMessage } from '../../support/scenarios.js';
import { expectRefusal, setUpServer } from '../../support/server.js';
import { createUsers } from '../../support/users.js';

const server = setUpServer();
let ana;
let ben;

beforeEach(async () => {
  [ana, ben] = await createUsers(server, 2);
});

const readMessages = ({ conversationId }) =>
  server.readCollection(`conversations/${conversationId}/messages`);
const sendWithFixedId = (sender, recipient) =>
  server.callFunction('sendMessage', sender, {
    recipientId: recipient.id,
    clientId: 'fixed',
    body: 'Hi',
  });

test('stores the normalized body', async () => {
  const reply = await sendMessage(server, ana, ben, ' Hi\r\nBen ');

  expect(await readMessages(reply)).toMatchObject([{ sender_id: ana.id, body: 'Hi\nBen' }]);
});

test('creates one conversation when both people send their first message at once', async () => {
  const [reply] = await Promise.all([sendMessage(server, ana, ben), sendMessage(server, ben, ana)]);

  expect(await server.readCollection('conversations')).toHaveLength(1);
  expect(await readMessages(reply)).toHaveLength(2);
});

test('stores a repeated clientId once', async () => {
  await sendWithFixedId(ana, ben);

  expect(await readMessages(await sendWithFixedId(ana, ben))).toHaveLength(1);
});

test('counts a repeated clientId once against the hourly limit', async () => {
  await sendWithFixedId(ana, ben);

  await sendWithFixedId(ana, ben);

  expect(await readRequestCount(server, 'message', ana.id)).toBe(1);
});

test('keeps the messages of two senders who use the same clientId', async () => {
  await sendWithFixedId(ana, ben);

  expect(await readMessages(await sendWithFixedId(ben, ana))).toHaveLength(2);
});

test('confirms the retry of a stored message after a block', async () => {
  const reply = await sendWithFixedId(ana, ben);
  await server.callFunction('blockUser', ben, { userId: ana.id });

  expect(await sendWithFixedId(ana, ben)).toEqual(reply);
});

test('accepts the 60th message in an hour and refuses the 61st', async () => {
  await fillRateLimit(server, 'message', ana.id, { remainingCount: 1 });
  await sendMessage(server, ana, ben);

  await expectRefusal(sendMessage(server, ana, ben), 'rate_limited');
});

test.each([
  ['blank', ' \n '],
  ['2,001 characters', 'a'.repeat(2001)],
])('refuses a body that is %s', async (_, body) => {
  await expectRefusal(sendMessage(server, ana, ben, body), 'invalid_request');
});

test('refuses a message to the sender', async () => {
  await expectRefusal(sendMessage(server, ana, ana), 'recipient_unavailable');
});

test('refuses a first message to a person with Find me off', async () => {
  await server.updateDocument(`profiles/${ben.id}`, { find_me: false });

  await expectRefusal(sendMessage(server, ana, ben), 'recipient_unavailable');
});

test('continues a conversation after Find me is turned off', async () => {
  await sendMessage(server, ana, ben);
  await server.updateDocument(`profiles/${ben.id}`, { find_me: false });

  expect(await readMessages(await sendMessage(server, ana, ben))).toHaveLength(2);
});
