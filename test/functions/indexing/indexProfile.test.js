import { handleProfileSave } from '../../../functions/src/indexing/indexProfile.js';
import { reindexProfiles } from '../../../functions/src/indexing/reindexProfiles.js';
import { rejectRequest, runDuringNextCall } from '../../support/faults.js';
import { fillRateLimit } from '../../support/rateLimits.js';
import { createRoom } from '../../support/scenarios.js';
import { createIndexedUser, saveProfile } from '../../support/search.js';
import { setUpServer } from '../../support/server.js';
import { createUser } from '../../support/users.js';

const server = setUpServer();
const readProfile = (user) => server.readDocument(`profiles/${user.id}`);
const readSentences = () => server.readCollection('sentence_embeddings');

test('stores the answers joined with the long text', async () => {
  const user = await createIndexedUser(server, {
    promptAnswers: ['Bees.', '', 'Café.'],
    longText: 'Mead.',
  });

  expect(await readProfile(user)).toMatchObject({ indexed_text: 'Bees.\nCafé.\nMead.' });
});

test('stores the folded keywords', async () => {
  const user = await createIndexedUser(server, { promptAnswers: ['Bees.', '', 'Café.'] });

  expect((await readProfile(user)).keywords).toEqual({ bees: true, cafe: true });
});

test('leaves a profile with one answer pending', async () => {
  const user = await createIndexedUser(server, { promptAnswers: ['Bees.', '', ''] });

  expect(await readProfile(user)).toMatchObject({ index_state: 'pending' });
});

test('sends the provider nothing of a profile with one answer', async () => {
  await createIndexedUser(server, { promptAnswers: ['Bees.', '', ''] });

  expect(server.matcher.embeddedTexts).toEqual([]);
});

test('removes the vectors of a profile that is no longer findable', async () => {
  const user = await createIndexedUser(server);

  await saveProfile(server, user, { prompt_answers: ['Bees.', '', ''] });

  expect(await readProfile(user)).not.toHaveProperty('embedding');
  expect(await readSentences()).toEqual([]);
});

test('does not embed unchanged text again', async () => {
  const user = await createIndexedUser(server);
  server.matcher.embedTexts = rejectRequest;

  await saveProfile(server, user, { display_name: 'New name' });

  expect(await readProfile(user)).toMatchObject({ index_state: 'indexed' });
});

test('embeds only the whole text and the new sentence after an edit', async () => {
  const user = await createIndexedUser(server, { promptAnswers: ['Bees.', 'Honey.', ''] });
  server.matcher.embeddedTexts.length = 0;

  await saveProfile(server, user, { prompt_answers: ['Bees.', 'Mead.', ''] });

  expect(server.matcher.embeddedTexts).toEqual(['Bees.\nMead.', 'Mead.']);
});

test('deletes the vector of a removed sentence', async () => {
  const user = await createIndexedUser(server, { promptAnswers: ['Bees.', 'Honey.', 'Mead.'] });

  await saveProfile(server, user, { prompt_answers: ['Bees.', 'Honey.', ''] });

  expect(await readSentences()).toHaveLength(2);
});

test('recovers from a transient provider error', async () => {
  runDuringNextCall(server.matcher, 'embedTexts', rejectRequest);

  const user = await createIndexedUser(server);

  expect(await readProfile(user)).toMatchObject({ index_state: 'indexed' });
});

test('sets failed after three retries', async () => {
  server.matcher.embedTexts = jest.fn(rejectRequest);

  const user = await createIndexedUser(server);

  expect(server.matcher.embedTexts).toHaveBeenCalledTimes(4);
  expect(await readProfile(user)).toMatchObject({ index_state: 'failed' });
});

test('sets failed past the hourly limit', async () => {
  const user = await createUser(server);
  await fillRateLimit(server, 'indexing', user.id);

  await handleProfileSave(server, user.id);

  expect(await readProfile(user)).toMatchObject({ index_state: 'failed' });
});

test('keeps the newer text when two saves finish in reverse order', async () => {
  const user = await createUser(server);
  runDuringNextCall(server.matcher, 'embedTexts', () =>
    saveProfile(server, user, { prompt_answers: ['Newer.', 'Text.', ''] }),
  );

  await saveProfile(server, user, { prompt_answers: ['Older.', 'Text.', ''] });

  expect(await readProfile(user)).toMatchObject({
    index_state: 'indexed',
    indexed_text: 'Newer.\nText.',
  });
});

test('includes a room that is joined while the text is being embedded', async () => {
  const { roomId, code } = await createRoom(server, await createUser(server));
  const user = await createUser(server);
  runDuringNextCall(server.matcher, 'embedTexts', () =>
    server.callFunction('joinRoom', user, { code }),
  );

  await handleProfileSave(server, user.id);

  expect(await readSentences()).toMatchObject([{ room_ids: [roomId] }, { room_ids: [roomId] }]);
});

describe('reindexProfiles', () => {
  test('indexes a failed profile', async () => {
    const user = await createUser(server);
    await server.updateDocument(`profiles/${user.id}`, { index_state: 'failed' });

    await reindexProfiles(server);

    expect(await readProfile(user)).toMatchObject({ index_state: 'indexed' });
  });

  test('skips an indexed profile', async () => {
    await createIndexedUser(server);

    expect(await reindexProfiles(server)).toEqual({ indexedCount: 0, failedCount: 0 });
  });

  test('replaces every vector after a change of embedding model', async () => {
    const user = await createIndexedUser(server);
    server.matcher.embeddingModel = 'next-model';

    await reindexProfiles(server);

    const documents = [await readProfile(user), ...(await readSentences())];
    expect(documents.map((data) => data.embedding_model)).toEqual(Array(3).fill('next-model'));
  });
});
