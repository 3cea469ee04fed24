import { splitSentences } from '../../functions/src/indexing/sentences.js';
import { MAX_SCORE, MIN_FITTING_SCORE } from '../../functions/src/search/rerankPrompt.js';
import { computeMean } from '../statistics.js';

import { buildExplanation } from './extractiveReason.js';
import { computeDotProduct } from './vectors.js';
import { computeOverlap } from './wordOverlap.js';

// Word overlap has a high weight in the match decision, since the encoder's vocabulary has few names
// and little jargon. It has a low weight in the ranking, where it would demote paraphrases.
const FIT_OVERLAP_WEIGHT = 0.35;
const ORDER_OVERLAP_WEIGHT = 0.1;
const FIT_THRESHOLD = 0.56;
const EXCLUSION_PATTERN = /,? (?:but not|but no|except|excluding) /i;

/** Scores one candidate by sentence similarity and shared words, without a language model. */
export async function rankCandidate(embedSentences, query, { id, answers }) {
  const [requirement, exclusion = ''] = query.split(EXCLUSION_PATTERN);
  const text = answers.map(({ answer }) => answer).join('\n');
  const sentences = splitSentences(text);
  const sentenceVectors = await embedSentences(sentences);
  const similarityRows = (await embedSentences(splitSentences(requirement))).map((queryVector) =>
    sentenceVectors.map((sentenceVector) => computeDotProduct(queryVector, sentenceVector)),
  );

  const similarity = computeMean(similarityRows.map((row) => Math.max(...row)));
  const overlap = computeOverlap(requirement, text);
  const isExcluded = computeOverlap(exclusion, text) === 1;
  if (isExcluded || similarity + FIT_OVERLAP_WEIGHT * overlap < FIT_THRESHOLD) {
    return { id, score: 0, reason: '', evidence: [] };
  }

  const rankedSentences = sentences
    .map((sentence, index) => ({
      sentence,
      fit:
        computeMean(similarityRows.map((row) => row[index])) +
        FIT_OVERLAP_WEIGHT * computeOverlap(requirement, sentence),
    }))
    .sort((first, second) => second.fit - first.fit)
    .map(({ sentence }) => sentence);
  const relevance = (similarity + ORDER_OVERLAP_WEIGHT * overlap) / (1 + ORDER_OVERLAP_WEIGHT);
  const score = MIN_FITTING_SCORE + Math.min(relevance, 1) * (MAX_SCORE - MIN_FITTING_SCORE);
  return { id, score, ...buildExplanation(requirement, rankedSentences) };
}
