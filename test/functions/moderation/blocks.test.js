import { sendMessage } from '../../support/scenarios.js';
import { expectRefusal, setUpServer } from '../../support/server.js';
import { createUsers } from '../../support/users.js';

const server = setUpServer();
let ana;
let ben;

beforeEach(async () => {
  [ana, ben] = await createUsers(server, 2);
});

const blockUser = (blocker, { id }) => server.callFunction('blockUser', blocker, { userId: id });
const unblockUser = (blocker, { id }) =>
  server.callFunction('unblockUser', blocker, { userId: id });

test('a block refuses a first message in both directions', async () => {
  await blockUser(ben, ana);

  await expectRefusal(sendMessage(server, ana, ben), 'recipient_unavailable');
  await expectRefusal(sendMessage(server, ben, ana), 'recipient_unavailable');
});

describe('after Ben blocks Ana in a conversation', () => {
  let conversationId;

  beforeEach(async () => {
    ({ conversationId } = await sendMessage(server, ana, ben));
    await blockUser(ben, ana);
  });

  const readConversation = () => server.readDocument(`conversations/${conversationId}`);

  test('only Ana sees the conversation', async () => {
    expect(await readConversation()).toMatchObject({ visible_user_ids: [ana.id] });
  });

  test('messages are refused in both directions', async () => {
    await expectRefusal(sendMessage(server, ana, ben), 'recipient_unavailable');
    await expectRefusal(sendMessage(server, ben, ana), 'recipient_unavailable');
  });

  test('Ben’s unblock restores the conversation', async () => {
    await unblockUser(ben, ana);

    expect(await readConversation()).toMatchObject({
      visible_user_ids: [ana.id, ben.id],
      is_messaging_disabled: false,
    });
  });

  test('Ben’s unblock leaves messaging disabled while Ana blocks him', async () => {
    await blockUser(ana, ben);

    await unblockUser(ben, ana);

    await expectRefusal(sendMessage(server, ben, ana), 'recipient_unavailable');
  });

  test('Ana cannot remove Ben’s block', async () => {
    await unblockUser(ana, ben);

    await expectRefusal(sendMessage(server, ana, ben), 'recipient_unavailable');
  });
});
