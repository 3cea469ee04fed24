import { fillRateLimit } from '../../support/rateLimits.js';
import { createRoom, sendMessage } from '../../support/scenarios.js';
import { expectRefusal, setUpServer } from '../../support/server.js';
import { createUsers } from '../../support/users.js';

const server = setUpServer();
let ana;
let ben;
let cleo;
let message;

beforeEach(async () => {
  [ana, ben, cleo] = await createUsers(server, 3);
  message = await sendMessage(server, ana, ben, 'Buy now');
});

const blockUser = (blocker, { id }) => server.callFunction('blockUser', blocker, { userId: id });
const fileReport = (reporter, fields) =>
  server.callFunction('fileReport', reporter, { category: 'spam', ...fields });
const reportMessage = (reporter) =>
  fileReport(reporter, {
    targetType: 'message',
    targetId: message.messageId,
    conversationId: message.conversationId,
    note: 'Advert',
  });

test('stores the target, its text and the reporter', async () => {
  await reportMessage(ben);

  expect(await server.readCollection('reports')).toMatchObject([
    {
      status: 'open',
      reporter_id: ben.id,
      target_path: `conversations/${message.conversationId}/messages/${message.messageId}`,
      target_author_id: ana.id,
      excerpt: 'Buy now',
      category: 'spam',
      note: 'Advert',
    },
  ]);
});

test('accepts a report between users who block each other', async () => {
  await blockUser(ana, ben);
  await blockUser(ben, ana);

  await reportMessage(ben);
  await fileReport(ben, { targetType: 'profile', targetId: ana.id });

  expect(await server.readCollection('reports')).toHaveLength(2);
});

test('names the creator of a reported room', async () => {
  const { roomId } = await createRoom(server, ana, { members: [ben] });

  await fileReport(ben, { targetType: 'room', targetId: roomId });

  expect(await server.readCollection('reports')).toMatchObject([{ target_author_id: ana.id }]);
});

test('refuses a reporter outside the conversation', async () => {
  await expectRefusal(reportMessage(cleo), 'report_target_not_found');
});

test.each(['profile', 'message', 'room'])(
  'refuses a %s that does not exist',
  async (targetType) => {
    const report = { targetType, targetId: 'missing', conversationId: message.conversationId };

    await expectRefusal(fileReport(ben, report), 'report_target_not_found');
  },
);

test('refuses a report past the hourly limit', async () => {
  await fillRateLimit(server, 'report', ben.id);

  await expectRefusal(reportMessage(ben), 'rate_limited');
});
