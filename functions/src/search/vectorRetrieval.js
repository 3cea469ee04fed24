import pTimeout from 'p-timeout';

import { MAX_CANDIDATE_COUNT } from '../../common/limits.js';
import { logFailure } from '../logFailure.js';

import { querySearchableProfiles, querySearchableSentences } from './searchableQueries.js';

const FIRESTORE_NEIGHBOR_LIMIT = 1000;
const SENTENCE_NEIGHBOR_COUNT = 250;
const SENTENCE_NEIGHBORS_PER_EXCLUDED_USER = 10;
const DEFAULT_SENTENCE_TIMEOUT_MS = 5000;

/** Returns the users with a vector above the similarity floor, the most similar first. */
export async function findSimilarUserIds(dependencies, { wholeVector, sentenceVectors }, pool) {
  const [profileSimilarities, sentenceSimilarities] = await Promise.all([
    findProfileSimilarities(dependencies, wholeVector, pool),
    findSentenceSimilarities(dependencies, sentenceVectors, pool),
  ]);
  const userIds = [...profileSimilarities, ...sentenceSimilarities]
    .sort(([, first], [, second]) => second - first)
    .map(([userId]) => userId);
  return [...new Set(userIds)];
}

/** Returns a Map from user id to the similarity of the profile vector, the most similar first. */
export function findProfileSimilarities({ firestore, matcher }, queryVector, pool) {
  return findNearestUsers(querySearchableProfiles(firestore), matcher, {
    queryVector,
    roomId: pool.roomId,
    neighborCount: MAX_CANDIDATE_COUNT + pool.excludedUserIds.size,
  });
}

/**
 * Returns a Map from user id to the mean, over the query's sentences, of the user's best sentence.
 * This is the largest scan, so the search goes on without it if it fails or is slow.
 */
async function findSentenceSimilarities(dependencies, queryVectors, { roomId, excludedUserIds }) {
  const { firestore, matcher, sentenceTimeoutMs = DEFAULT_SENTENCE_TIMEOUT_MS } = dependencies;
  const sentences = querySearchableSentences(firestore);
  const neighborCount =
    SENTENCE_NEIGHBOR_COUNT + SENTENCE_NEIGHBORS_PER_EXCLUDED_USER * excludedUserIds.size;
  const scans = queryVectors.map((queryVector) =>
    findNearestUsers(sentences, matcher, { queryVector, roomId, neighborCount }),
  );
  try {
    const similarityMaps = await pTimeout(Promise.all(scans), { milliseconds: sentenceTimeoutMs });
    return averageSimilarities(similarityMaps, matcher.similarityFloor);
  } catch (error) {
    logFailure('sentence index query', error);
    return new Map();
  }
}

/** A user that one scan did not return lies between the floor and that scan's last neighbor. */
function averageSimilarities(similarityMaps, similarityFloor) {
  const userIds = new Set(similarityMaps.flatMap((similarities) => [...similarities.keys()]));
  const means = new Map();
  for (const similarities of similarityMaps) {
    const lowestSimilarity = [...similarities.values()].at(-1) ?? similarityFloor;
    const estimate = (similarityFloor + lowestSimilarity) / 2;
    for (const userId of userIds) {
      const similarity = similarities.get(userId) ?? estimate;
      means.set(userId, (means.get(userId) ?? 0) + similarity / similarityMaps.length);
    }
  }
  return means;
}

async function findNearestUsers(baseQuery, matcher, { queryVector, roomId, neighborCount }) {
  // Vectors from two models do not compare.
  const modelQuery = baseQuery.where('embedding_model', '==', matcher.embeddingModel);
  const scopedQuery = roomId ? modelQuery.where('room_ids', 'array-contains', roomId) : modelQuery;
  const { docs } = await scopedQuery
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

  const similarities = new Map();
  for (const neighbor of docs) {
    if (!similarities.has(neighbor.get('user_id'))) {
      similarities.set(neighbor.get('user_id'), 1 - neighbor.get('distance'));
    }
  }
  return similarities;
}
