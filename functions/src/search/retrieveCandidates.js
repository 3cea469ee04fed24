import { MAX_CANDIDATE_COUNT } from '../../common/limits.js';
import { loadExcludedUserIds, loadPoolProfiles } from '../profiles/candidatePool.js';

import { embedQuery } from './embedQuery.js';
import { findRareKeywordUserIds } from './keywordRetrieval.js';
import { findSimilarUserIds } from './vectorRetrieval.js';

const MAX_KEYWORD_CANDIDATE_COUNT = 10;

/**
 * Returns up to MAX_CANDIDATE_COUNT `{ profile, needsConfirmation }` in similarity order.
 * `needsConfirmation` marks a keyword hit that is shown only if the model confirms it.
 */
export async function retrieveCandidates(dependencies, { userId, query, roomId }) {
  const { firestore } = dependencies;
  const poolPromise = loadExcludedUserIds(firestore, userId).then((excludedUserIds) => ({
    excludedUserIds,
    roomId,
    requiresIndex: true,
  }));
  const [pool, { similarUserIds, hasEmbeddingFailed }, keywordProfiles] = await Promise.all([
    poolPromise,
    retrieveByVector(dependencies, query, poolPromise),
    retrieveByKeyword(firestore, { query, roomId }, poolPromise),
  ]);
  const similarProfiles = await loadFirstProfiles(
    firestore,
    similarUserIds.filter((id) => !keywordProfiles.some((profile) => profile.userId === id)),
    MAX_CANDIDATE_COUNT - keywordProfiles.length,
    pool,
  );

  const similarityRanks = new Map(similarUserIds.map((id, rank) => [id, rank]));
  const getRank = (profile) => similarityRanks.get(profile.userId) ?? similarUserIds.length;
  const candidates = [...similarProfiles, ...keywordProfiles]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((profile) => ({
      profile,
      needsConfirmation: !hasEmbeddingFailed && !similarityRanks.has(profile.userId),
    }));
  return { candidates, hasEmbeddingFailed };
}

async function retrieveByVector(dependencies, query, poolPromise) {
  const queryVectors = await embedQuery(dependencies.matcher, query);
  if (!queryVectors) {
    return { similarUserIds: [], hasEmbeddingFailed: true };
  }
  const similarUserIds = await findSimilarUserIds(dependencies, queryVectors, await poolPromise);
  return { similarUserIds, hasEmbeddingFailed: false };
}

async function retrieveByKeyword(firestore, { query, roomId }, poolPromise) {
  const userIds = await findRareKeywordUserIds(firestore, query, roomId);
  return loadFirstProfiles(firestore, userIds, MAX_KEYWORD_CANDIDATE_COUNT, await poolPromise);
}

/** Returns the first `count` of `userIds` that are in the pool, and reads no more than that takes. */
async function loadFirstProfiles(firestore, userIds, count, pool) {
  const remainingIds = [...userIds];
  const profiles = [];
  while (profiles.length < count && remainingIds.length > 0) {
    const nextIds = remainingIds.splice(0, count - profiles.length);
    profiles.push(...(await loadPoolProfiles(firestore, nextIds, pool)));
  }
  return profiles;
}
