/**
 * Returns user ids, the most similar first. `neighborLists` has one list of `{ userId, similarity }`
 * for each query sentence. A user's similarity is that of their best vector, averaged over the lists.
 */
export function rankBySimilarity(neighborLists, similarityFloor) {
  const userIds = [...new Set(neighborLists.flat().map(({ userId }) => userId))];
  const similaritySums = new Map(userIds.map((userId) => [userId, 0]));
  for (const neighbors of neighborLists) {
    const bestSimilarities = keepBestSimilarities(neighbors);
    const missingSimilarity = estimateMissingSimilarity(bestSimilarities, similarityFloor);
    for (const [userId, sum] of similaritySums) {
      similaritySums.set(userId, sum + (bestSimilarities.get(userId) ?? missingSimilarity));
    }
  }
  return userIds.sort((first, second) => similaritySums.get(second) - similaritySums.get(first));
}

function keepBestSimilarities(neighbors) {
  const similarities = new Map();
  for (const { userId, similarity } of neighbors) {
    similarities.set(userId, Math.max(similarity, similarities.get(userId) ?? 0));
  }
  return similarities;
}

/** A user who is absent from a list gets the midpoint of its lowest similarity and the floor. */
function estimateMissingSimilarity(similarities, similarityFloor) {
  if (similarities.size === 0) {
    return similarityFloor;
  }
  return (similarityFloor + Math.min(...similarities.values())) / 2;
}
