import pTimeout from 'p-timeout';

import { MAX_CANDIDATE_COUNT } from '../../common/limits.js';
import { logFailure } from '../logFailure.js';

import { querySearchableProfiles, querySearchableSentences } from './searchableQueries.js';
import { rankBySimilarity } from './similarityRanking.js';

const FIRESTORE_NEIGHBOR_LIMIT = 1000;
const SENTENCE_NEIGHBOR_COUNT = 250;
const SENTENCE_NEIGHBORS_PER_EXCLUDED_USER = 10;
const DEFAULT_SENTENCE_TIMEOUT_MS = 5000;

/** Returns the users with a vector above the similarity floor, the most similar first. */
export async function findSimilarUserIds(dependencies, queryVectors, pool) {
  const neighborLists = await Promise.all(
    queryVectors.map(async (queryVector) => {
      const [profileNeighbors, sentenceNeighbors] = await Promise.all([
        findNearestProfiles(dependencies, queryVector, pool),
        findNearestSentences(dependencies, queryVector, pool),
      ]);
      return [...profileNeighbors, ...sentenceNeighbors];
    }),
  );
  return rankBySimilarity(neighborLists, dependencies.matcher.similarityFloor);
}

/** Returns `{ userId, similarity }` for the nearest profile vectors, the nearest first. */
export function findNearestProfiles({ firestore, matcher }, queryVector, pool) {
  return findNeighbors(querySearchableProfiles(firestore, pool.roomId), matcher, {
    queryVector,
    neighborCount: MAX_CANDIDATE_COUNT + pool.excludedUserIds.size,
  });
}

/** This is the largest scan, so the search continues without it if it fails or times out. */
async function findNearestSentences(dependencies, queryVector, { roomId, excludedUserIds }) {
  const { firestore, matcher, sentenceTimeoutMs = DEFAULT_SENTENCE_TIMEOUT_MS } = dependencies;
  const neighborCount =
    SENTENCE_NEIGHBOR_COUNT + SENTENCE_NEIGHBORS_PER_EXCLUDED_USER * excludedUserIds.size;
  const neighborsPromise = findNeighbors(querySearchableSentences(firestore, roomId), matcher, {
    queryVector,
    neighborCount,
  });
  try {
    return await pTimeout(neighborsPromise, { milliseconds: sentenceTimeoutMs });
  } catch (error) {
    logFailure('sentence index query', error);
    return [];
  }
}

async function findNeighbors(baseQuery, matcher, { queryVector, neighborCount }) {
  const { docs } = await baseQuery
    // Vectors from two models do not compare.
    .where('embedding_model', '==', matcher.embeddingModel)
    .select('user_id', 'distance')
    .findNearest({
      vectorField: 'embedding',
      queryVector,
      limit: Math.min(neighborCount, FIRESTORE_NEIGHBOR_LIMIT),
      distanceMeasure: 'COSINE',
      distanceResultField: 'distance',
      distanceThreshold: 1 - matcher.similarityFloor,
    })
    .get();
  return docs.map((neighbor) => ({
    userId: neighbor.get('user_id'),
    similarity: 1 - neighbor.get('distance'),
  }));
}
