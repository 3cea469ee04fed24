import { HttpsError } from 'firebase-functions/https';

import { consumeRateLimit } from '../rateLimit.js';
import { assertRoomMember } from '../rooms/membership.js';

import { rerankCandidates } from './rerankCandidates.js';
import { retrieveCandidates } from './retrieveCandidates.js';
import { saveSearch } from './searchHistory.js';
import { formatResult } from './searchResult.js';

// Covers retrieval and re-ranking, with every retry. Past it, the search falls back.
const SEARCH_DEADLINE_MS = 20_000;

export async function searchPeople(dependencies, userId, { query, roomId }) {
  const { firestore, matcher } = dependencies;
  const deadline = Date.now() + SEARCH_DEADLINE_MS;
  if (roomId) {
    await assertRoomMember(firestore, roomId, userId);
  }
  const { refundRequest } = await consumeRateLimit(firestore, 'search', userId);

  const { candidates, hasEmbeddingFailed } = await retrieveCandidates(dependencies, {
    userId,
    query,
    roomId,
  });
  const { matches, isFallback } = await rerankCandidates(matcher, { query, candidates, deadline });
  if (hasEmbeddingFailed && matches.length === 0) {
    await refundRequest();
    throw new HttpsError('unavailable', 'query embedding failed and no keyword matched', {
      reason: 'search_unavailable',
    });
  }

  const search = await saveSearch(firestore, userId, { query, roomId, isFallback, matches });
  return { searchId: search.searchId, isFallback, results: search.matches.map(formatResult) };
}
