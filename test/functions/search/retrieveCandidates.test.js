import { syncIndexFilters } from '../../../functions/src/indexing/indexFilters.js';
import { retrieveCandidates } from '../../../functions/src/search/retrieveCandidates.js';
import { hangRequest } from '../../support/faults.js';
import { createRoom } from '../../support/scenarios.js';
import {
  createIndexedUser,
  createIndexedUsers,
  saveProfile,
  TYPOGRAPHY_QUERY,
} from '../../support/search.js';
import { setUpServer } from '../../support/server.js';
import { createUser } from '../../support/users.js';

const FILLER = Array.from({ length: 60 }, (_, index) => `filler${index}`).join(' ');
const server = setUpServer();
let searcher;

beforeEach(async () => {
  searcher = await createUser(server);
});

async function retrieveIds({ query = TYPOGRAPHY_QUERY, user = searcher, roomId } = {}) {
  const { candidates } = await retrieveCandidates(server, { userId: user.id, query, roomId });
  return candidates.map(({ profile }) => profile.userId);
}

async function createUserWithoutKeywords(promptAnswers) {
  const user = await createIndexedUser(server, { promptAnswers });
  await server.updateDocument(`profiles/${user.id}`, { keywords: {} });
  return user;
}

describe.each([
  ['the profile vector', () => createUserWithoutKeywords(['Typography.', 'Designer.', 'Lisbon.'])],
  ['a sentence vector', () => createUserWithoutKeywords([TYPOGRAPHY_QUERY, FILLER, ''])],
  [
    'a keyword',
    () => createIndexedUser(server, { promptAnswers: [`Lisbon ${FILLER}`, 'Bees.', ''] }),
  ],
])('a person who is retrieved only by %s', (_, createPerson) => {
  let person;

  beforeEach(async () => {
    server.matcher.similarityFloor = 0.7;
    person = await createPerson();
  });

  test('is a candidate', async () => {
    expect(await retrieveIds()).toEqual([person.id]);
  });

  test('is not a candidate in their own search', async () => {
    expect(await retrieveIds({ user: person })).toEqual([]);
  });

  // No trigger runs here, so the index still lists the person.
  test.each([
    [
      'turning Find me off',
      () => server.updateDocument(`profiles/${person.id}`, { find_me: false }),
    ],
    ['suspension', () => server.updateDocument(`users/${person.id}`, { status: 'suspended' })],
    [
      'an unindexed edit',
      () => server.updateDocument(`profiles/${person.id}`, { index_state: 'pending' }),
    ],
    [
      'removing the text',
      () => saveProfile(server, person, { prompt_answers: ['Bees.', 'Mead.', ''] }),
    ],
    ['being blocked', () => server.callFunction('blockUser', searcher, { userId: person.id })],
    [
      'blocking the searcher',
      () => server.callFunction('blockUser', person, { userId: searcher.id }),
    ],
    ['deletion', () => server.callFunction('deleteAccount', person)],
  ])('is not a candidate after %s', async (changeName, applyChange) => {
    await applyChange();

    expect(await retrieveIds()).toEqual([]);
  });

  test('is a candidate in a room that they joined', async () => {
    const { roomId } = await createRoom(server, searcher, { members: [person] });

    expect(await retrieveIds({ roomId })).toEqual([person.id]);
  });

  test('is not a candidate in a room that they left', async () => {
    const { roomId } = await createRoom(server, searcher, { members: [person] });
    await server.callFunction('leaveRoom', person, { roomId });

    expect(await retrieveIds({ roomId })).toEqual([]);
  });
});

describe('with 55 closer profiles', () => {
  // Five matching sentences each, so that they also fill the sentence query's neighbours.
  const CLOSER_TEXT = [1, 2, 3, 4, 5]
    .map((count) => TYPOGRAPHY_QUERY + '!'.repeat(count))
    .join('\n');
  let closerUsers;
  let person;

  beforeEach(async () => {
    closerUsers = await createIndexedUsers(server, 55, { promptAnswers: [CLOSER_TEXT, 'Me.', ''] });
    person = await createIndexedUser(server, {
      promptAnswers: ['Typography designer, Porto.', `Theremin ${FILLER}`, ''],
    });
  });

  const updateCloserUsers = (collectionName, fields) =>
    Promise.all(
      closerUsers.map(async ({ id }) => {
        await server.updateDocument(`${collectionName}/${id}`, fields);
        await syncIndexFilters(server, id);
      }),
    );

  test('keeps the closest 50', async () => {
    const userIds = await retrieveIds();

    expect(userIds).toHaveLength(50);
    expect(userIds).not.toContain(person.id);
  });

  test('includes the only profile with a rare word in the 50', async () => {
    const userIds = await retrieveIds({ query: `${TYPOGRAPHY_QUERY} with a theremin` });

    expect(userIds).toHaveLength(50);
    expect(userIds).toContain(person.id);
  });

  test('finds a room member whom non-members outrank', async () => {
    const { roomId } = await createRoom(server, searcher, { members: [person] });

    expect(await retrieveIds({ roomId })).toEqual([person.id]);
  });

  test.each([
    ['hidden', () => updateCloserUsers('profiles', { find_me: false })],
    ['suspended', () => updateCloserUsers('users', { status: 'suspended' })],
    [
      'blocked',
      () =>
        Promise.all(
          closerUsers.map(({ id }) => server.callFunction('blockUser', searcher, { userId: id })),
        ),
    ],
  ])('does not count %s people towards the 50', async (_, excludeCloserUsers) => {
    await excludeCloserUsers();

    expect(await retrieveIds()).toEqual([person.id]);
  });
});

test.each([
  ['a planner in SAO PAULO', 'São Paulo'],
  ['someone who knows c++', 'C++'],
  ['京都の職人を探しています', '京都で陶芸をしています'],
])('the query %j finds the text %j by keyword', async (query, text) => {
  const person = await createIndexedUser(server, {
    promptAnswers: [`${text} ${FILLER}`, 'Bees.', ''],
  });

  expect(await retrieveIds({ query })).toEqual([person.id]);
});

test('finds a room member by a word that is common only outside the room', async () => {
  const promptAnswers = [`Lisbon ${FILLER}`, 'Bees.', ''];
  const [member] = await createIndexedUsers(server, 11, { promptAnswers });
  const { roomId } = await createRoom(server, searcher, { members: [member] });

  expect(await retrieveIds({ roomId })).toEqual([member.id]);
});

test('ignores a word that over 10 profiles contain', async () => {
  await createIndexedUsers(server, 11, { promptAnswers: [`Lisbon ${FILLER}`, 'Bees.', ''] });

  expect(await retrieveIds()).toEqual([]);
});

test('ranks a person who matches both query sentences above one who matches one', async () => {
  const partialMatch = await createIndexedUser(server, {
    promptAnswers: ['Keeps bees.', 'Chess.', ''],
  });
  const fullMatch = await createIndexedUser(server, {
    promptAnswers: ['Keeps wild bees.', 'Plays jazz cello.', ''],
  });

  expect(await retrieveIds({ query: 'Keeps bees. Plays cello.' })).toEqual([
    fullMatch.id,
    partialMatch.id,
  ]);
});

test('continues with the profile vector when the sentence query times out', async () => {
  const person = await createUserWithoutKeywords([TYPOGRAPHY_QUERY, 'Fonts.', '']);
  await createUserWithoutKeywords([TYPOGRAPHY_QUERY, FILLER, '']);
  const hangingQuery = {
    where: () => hangingQuery,
    select: () => hangingQuery,
    findNearest: () => ({ get: hangRequest }),
  };
  const getCollection = server.firestore.collection.bind(server.firestore);
  server.firestore.collection = (name) =>
    name === 'sentence_embeddings' ? hangingQuery : getCollection(name);
  server.sentenceTimeoutMs = 50;

  expect(await retrieveIds()).toEqual([person.id]);
});
