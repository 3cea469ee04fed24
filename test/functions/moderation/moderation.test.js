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

const blockUser = (blocker, { id }) => server.call('blockUser', blocker, { userId: id });
const unblockUser = (blocker, { id }) => server.call('unblockUser', blocker, { userId: id });
const readConversation = () => server.readDocument(`conversations/${message.conversationId}`);
const fileReport = (reporter, fields) =>
  server.call('fileReport', reporter, { category: 'spam', ...fields });
const reportMessage = (reporter) =>
  fileReport(reporter, {
    targetType: 'message',
    targetId: message.messageId,
    conversationId: message.conversationId,
    note: 'Advert',
  });

describe('blocks', () => {
  test('hide the conversation from the blocker only', async () => {
    await blockUser(ben, ana);

    expect(await readConversation()).toMatchObject({ visible_user_ids: [ana.id] });
  });

  test('stop messages in both directions', async () => {
    await blockUser(ben, ana);

    await expectRefusal(sendMessage(server, ana, ben), 'recipient_unavailable');
    await expectRefusal(sendMessage(server, ben, ana), 'recipient_unavailable');
  });

  test('stop a first message in both directions', async () => {
    await blockUser(ben, cleo);

    await expectRefusal(sendMessage(server, cleo, ben), 'recipient_unavailable');
    await expectRefusal(sendMessage(server, ben, cleo), 'recipient_unavailable');
  });

  test('end with an unblock', async () => {
    await blockUser(ben, ana);

    await unblockUser(ben, ana);

    expect(await readConversation()).toMatchObject({
      visible_user_ids: [ana.id, ben.id],
      is_messaging_disabled: false,
    });
  });

  test('keep messaging off when both block and one unblocks', async () => {
    await blockUser(ben, ana);
    await blockUser(ana, ben);

    await unblockUser(ben, ana);

    await expectRefusal(sendMessage(server, ben, ana), 'recipient_unavailable');
  });

  test('cannot be lifted by the blocked person', async () => {
    await blockUser(ben, ana);

    await unblockUser(ana, ben);

    await expectRefusal(sendMessage(server, ana, ben), 'recipient_unavailable');
  });
});

describe('fileReport', () => {
  test('stores what a moderator needs', async () => {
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

  test('works across blocks in both directions', async () => {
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
});
