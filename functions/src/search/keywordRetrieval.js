import { FieldPath } from 'firebase-admin/firestore';

import { extractKeywords } from '../indexing/keywords.js';

import { querySearchableProfiles } from './searchableQueries.js';

const MAX_QUERY_KEYWORD_COUNT = 100;
// A word that more profiles in scope than this contain is common, and is ignored.
const MAX_RARE_HIT_COUNT = 10;

/** Returns the users whose profile contains a rare word of `query`, the rarest word first. */
export async function findRareKeywordUserIds(firestore, query, roomId) {
  const keywords = extractKeywords(query)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_QUERY_KEYWORD_COUNT);
  const hitLists = await Promise.all(
    keywords.map((keyword) =>
      querySearchableProfiles(firestore, roomId)
        .where(new FieldPath('keywords', keyword), '==', true)
        .select()
        .limit(MAX_RARE_HIT_COUNT + 1)
        .get(),
    ),
  );

  const scores = new Map();
  for (const { docs, size } of hitLists.filter((hits) => hits.size <= MAX_RARE_HIT_COUNT)) {
    // A word that one profile alone contains scores above any number of shared words.
    const weight = size === 1 ? MAX_QUERY_KEYWORD_COUNT : 1 / size;
    for (const { id } of docs) {
      scores.set(id, (scores.get(id) ?? 0) + weight);
    }
  }
  return [...scores.keys()].sort((first, second) => scores.get(second) - scores.get(first));
}
