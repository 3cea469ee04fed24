import { collection, limit, orderBy, query as buildQuery, where } from 'firebase/firestore';

import { SEARCH_TIMEOUT_SECONDS } from '../functions/common/limits.js';

import { callFunction, subscribeToSnapshots } from './requests.js';

const RECENT_SEARCH_COUNT = 10;

/** Reopens the search `searchId` if it is given, and runs a new search otherwise. */
export function getResults(services, { searchId, query, roomId }) {
  if (searchId) {
    return callFunction(services, 'getSearchResults', { searchId });
  }
  return callFunction(services, 'search', { query, roomId }, SEARCH_TIMEOUT_SECONDS * 1000);
}

export async function deleteSearches(services, searchIds) {
  await Promise.all(
    searchIds.map((searchId) => callFunction(services, 'deleteSearch', { searchId })),
  );
}

export function subscribeToRecentSearches({ firestore }, { userId }, observer) {
  const recentSearches = buildQuery(
    collection(firestore, 'searches'),
    where('user_id', '==', userId),
    orderBy('created_at', 'desc'),
    limit(RECENT_SEARCH_COUNT),
  );
  return subscribeToSnapshots(recentSearches, ({ docs }) => docs.map(parseSearch), observer);
}

function parseSearch(snapshot) {
  return {
    searchId: snapshot.id,
    query: snapshot.get('query'),
    roomId: snapshot.get('room_id'),
    createdAt: snapshot.get('created_at').toMillis(),
  };
}
