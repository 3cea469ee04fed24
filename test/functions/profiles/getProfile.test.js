import { createRoom, sendMessage } from '../../support/scenarios.js';
import { expectRefusal, setUpServer } from '../../support/server.js';
import { createUser, createUsers, FINDABLE_ANSWERS } from '../../support/users.js';

const server = setUpServer();
const getProfile = (viewer, person) =>
  server.callFunction('getProfile', viewer, { userId: person.id });

test('returns only the public fields', async () => {
  const [viewer, person] = await createUsers(server, 2);

  expect(await getProfile(viewer, person)).toEqual({
    displayName: person.displayName,
    photoUrl: null,
    promptAnswers: FINDABLE_ANSWERS,
    longText: '',
    sharedRooms: [],
    conversationId: expect.any(String),
  });
});

test.each(['pending', 'failed'])(
  'returns a profile whose index_state is %s',
  async (indexState) => {
    const [viewer, person] = await createUsers(server, 2);
    await server.updateDocument(`profiles/${person.id}`, { index_state: indexState });

    expect(await getProfile(viewer, person)).toMatchObject({ displayName: person.displayName });
  },
);

test('returns the id of the existing conversation', async () => {
  const [viewer, person] = await createUsers(server, 2);
  const { conversationId } = await sendMessage(server, person, viewer);

  expect(await getProfile(viewer, person)).toMatchObject({ conversationId });
});

test('lists only the rooms that both people are in', async () => {
  const [viewer, person] = await createUsers(server, 2);
  const { roomId } = await createRoom(server, person, { name: 'Shared', members: [viewer] });
  await createRoom(server, person, { name: 'Private' });

  expect((await getProfile(viewer, person)).sharedRooms).toEqual([{ roomId, name: 'Shared' }]);
});

test.each([{ findMe: false }, { status: 'suspended' }, { promptAnswers: ['One answer', '', ''] }])(
  'refuses a person with %j',
  async (fields) => {
    const person = await createUser(server, fields);

    await expectRefusal(getProfile(await createUser(server), person), 'profile_unavailable');
  },
);

test('refuses both sides of a block', async () => {
  const [blocker, blocked] = await createUsers(server, 2);
  await server.callFunction('blockUser', blocker, { userId: blocked.id });

  await expectRefusal(getProfile(blocker, blocked), 'profile_unavailable');
  await expectRefusal(getProfile(blocked, blocker), 'profile_unavailable');
});
