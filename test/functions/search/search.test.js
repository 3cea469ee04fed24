import { FALLBACK_REASON } from '../../../functions/common/search.js';
import { hangRequest, rejectRequest } from '../../support/faults.js';
import { readRequestCount } from '../../support/rateLimits.js';
import { createRoom } from '../../support/scenarios.js';
import {
  createIndexedUser,
  getUserIds,
  saveProfile,
  TYPOGRAPHY_QUERY,
} from '../../support/search.js';
import { countOutcomes, expectRefusal, setUpServer } from '../../support/server.js';
import { createUser } from '../../support/users.js';

const server = setUpServer();
let searcher;
let person;

beforeEach(async () => {
  searcher = await createUser(server);
  person = await createIndexedUser(server, { displayName: 'Inês' });
});

const runSearch = (fields) =>
  server.callFunction('search', searcher, { query: TYPOGRAPHY_QUERY, ...fields });
const reopenSearch = ({ searchId }, user = searcher) =>
  server.callFunction('getSearchResults', user, { searchId });
const countSearches = () => readRequestCount(server, 'search', searcher.id);

test('returns a match in the documented reply format', async () => {
  expect(await runSearch()).toEqual({
    searchId: expect.any(String),
    isFallback: false,
    results: [
      {
        userId: person.id,
        displayName: 'Inês',
        photoUrl: null,
        firstPromptLine: 'Typography designer in Lisbon.',
        reason: 'Writes about typography, designer, lisbon.',
        evidence: [
          { label: 'Has typography', quote: 'Typography' },
          { label: 'Has designer', quote: 'designer' },
          { label: 'Has lisbon', quote: 'Lisbon' },
        ],
      },
    ],
  });
});

test('runs exactly 30 of 40 concurrent searches', async () => {
  const searches = Array.from({ length: 40 }, () => runSearch());

  expect(await countOutcomes(searches)).toEqual({ fulfilled: 30, rate_limited: 10 });
});

test.each([
  ['9 characters', '  123456789  '],
  ['501 characters', 'a'.repeat(501)],
])('refuses a query of %s without counting it', async (_, query) => {
  await expectRefusal(runSearch({ query }), 'invalid_request');

  expect(await countSearches()).toBe(0);
});

test('refuses a room search by a non-member', async () => {
  const { roomId } = await createRoom(server, person);

  await expectRefusal(runSearch({ roomId }), 'not_room_member');
});

test('returns keyword matches when embedding hangs', async () => {
  server.matcher.embedTexts = hangRequest;

  expect(getUserIds(await runSearch())).toEqual([person.id]);
});

describe('when embedding and re-ranking both fail', () => {
  beforeEach(() => {
    Object.assign(server.matcher, { embedTexts: rejectRequest, rankCandidates: rejectRequest });
  });

  test('returns keyword hits with the fallback reason', async () => {
    expect(await runSearch()).toMatchObject({
      isFallback: true,
      results: [{ userId: person.id, reason: FALLBACK_REASON }],
    });
  });

  test('refuses a query with no keyword hit without counting it', async () => {
    await expectRefusal(runSearch({ query: 'a marine biologist' }), 'search_unavailable');

    expect(await countSearches()).toBe(0);
  });
});

describe('getSearchResults', () => {
  test('returns the same reply as the search', async () => {
    const reply = await runSearch();

    expect(await reopenSearch(reply)).toEqual(reply);
  });

  test('does not count against the limit', async () => {
    await reopenSearch(await runSearch());

    expect(await countSearches()).toBe(1);
  });

  test('omits a person who turned Find me off', async () => {
    const reply = await runSearch();
    await server.updateDocument(`profiles/${person.id}`, { find_me: false });

    expect(getUserIds(await reopenSearch(reply))).toEqual([]);
  });

  test('shows nothing of text that the person removed', async () => {
    const reply = await runSearch();
    await saveProfile(server, person, { prompt_answers: ['Typography designer.', 'Fonts.', ''] });

    expect((await reopenSearch(reply)).results).toMatchObject([
      { reason: FALLBACK_REASON, evidence: [{ quote: 'Typography' }, { quote: 'designer' }] },
    ]);
  });

  test('refuses another user', async () => {
    await expectRefusal(reopenSearch(await runSearch(), person), 'search_not_found');
  });

  test('refuses a room search after the searcher left the room', async () => {
    const { roomId } = await createRoom(server, person, { members: [searcher] });
    const reply = await runSearch({ roomId });
    await server.callFunction('leaveRoom', searcher, { roomId });

    await expectRefusal(reopenSearch(reply), 'not_room_member');
  });
});

describe('deleteSearch', () => {
  test('removes the search and its results', async () => {
    const { searchId } = await runSearch();

    await server.callFunction('deleteSearch', searcher, { searchId });

    expect(await server.firestore.collection('searches').listDocuments()).toEqual([]);
  });

  test('refuses another user', async () => {
    const { searchId } = await runSearch();

    await expectRefusal(
      server.callFunction('deleteSearch', person, { searchId }),
      'search_not_found',
    );
  });
});
