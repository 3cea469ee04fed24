import { hash } from 'node:crypto';

import { EMBEDDING_DIMENSION } from '../../functions/common/limits.js';
import { extractKeywords } from '../../functions/src/indexing/keywords.js';

import { FAULT_PHRASES } from './faultPhrases.js';

/** Returns a vector with one dimension per word, so that similarity is word overlap. */
export function embedWords(text) {
  const vector = new Array(EMBEDDING_DIMENSION).fill(0);
  // Cosine distance is undefined for the zero vector.
  vector[0] = 0.001;
  for (const keyword of extractKeywords(text)) {
    vector[hash('md5', keyword, 'buffer').readUInt32BE() % EMBEDDING_DIMENSION] += 1;
  }
  return vector;
}

/** A candidate fits if their text contains every word of the query. */
export function rankByWords({ query, candidates }) {
  const queryWords = extractKeywords(query);
  const people = candidates.map(({ id, answers }) => {
    const words = extractKeywords(answers.map(({ answer }) => answer).join('\n'));
    if (!queryWords.every((word) => words.includes(word))) {
      return { id, score: 0, reason: '', evidence: [] };
    }
    const evidence = queryWords.map((word) => [`Has ${word}`, word]);
    return { id, score: 9, reason: `Writes about ${queryWords.join(', ')}.`, evidence };
  });
  return { people };
}

/** Returns a Matcher that records its input, and fails when the text has one of FAULT_PHRASES. */
export function createFakeMatcher() {
  const embeddedTexts = [];
  const rankRequests = [];
  return {
    embeddingModel: 'word-overlap',
    similarityFloor: 0.35,
    batchSize: 3,
    embeddedTexts,
    rankRequests,

    async embedTexts(texts) {
      embeddedTexts.push(...texts);
      if (texts.some((text) => text.includes(FAULT_PHRASES.embeddingError))) {
        throw new Error('simulated embedding error');
      }
      return texts.map(embedWords);
    },

    async rankCandidates(request) {
      rankRequests.push(request);
      if (request.query.includes(FAULT_PHRASES.rankingError)) {
        throw new Error('simulated ranking error');
      }
      return request.query.includes(FAULT_PHRASES.malformedRanking)
        ? 'Sure!'
        : rankByWords(request);
    },
  };
}
