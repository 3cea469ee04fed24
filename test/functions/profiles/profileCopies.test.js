import { syncProfileCopies } from '../../../functions/src/profiles/profileCopies.js';
import { sendMessage } from '../../support/scenarios.js';
import { setUpServer } from '../../support/server.js';
import { createUsers } from '../../support/users.js';

const server = setUpServer();

async function renameUser(user, displayName) {
  await server.updateDocument(`profiles/${user.id}`, { display_name: displayName });
  await syncProfileCopies(server, user.id);
}

test('copies a new name to a conversation', async () => {
  const [ana, ben] = await createUsers(server, 2);
  await sendMessage(server, ana, ben);

  await renameUser(ana, 'Ana Silva');

  expect(await server.readCollection('conversations')).toMatchObject([
    { participants: { [ana.id]: { display_name: 'Ana Silva' } } },
  ]);
});

test('copies a new name to a block', async () => {
  const [ana, ben] = await createUsers(server, 2);
  await server.callFunction('blockUser', ben, { userId: ana.id });

  await renameUser(ana, 'Ana Silva');

  expect(await server.readCollection('blocks')).toMatchObject([
    { blocked_profile: { display_name: 'Ana Silva' } },
  ]);
});
