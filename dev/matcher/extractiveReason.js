import { MAX_REASON_LENGTH } from '../../functions/common/limits.js';
import { truncateText } from '../../functions/common/text.js';

import { computeOverlap, extractStems } from './wordOverlap.js';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:\+\+|#)?/gu;

/** Quotes the best sentence, and the next one that adds a word of `requirement`. */
export function buildExplanation(requirement, [bestSentence, ...otherSentences]) {
  const bestOverlap = computeOverlap(requirement, bestSentence);
  const quotation =
    otherSentences
      .map((sentence) => `${bestSentence} ${sentence}`)
      .find((pair) => computeOverlap(requirement, pair) > bestOverlap) ?? bestSentence;

  const words = quotation.match(WORD_PATTERN);
  const evidence = extractStems(requirement)
    .map((stem) => words.find((word) => extractStems(word).includes(stem)))
    .filter(Boolean)
    .map((word) => ({ label: word[0].toUpperCase() + word.slice(1), quote: word }));
  return {
    reason: `“${truncateText(quotation, MAX_REASON_LENGTH - 2)}”`,
    evidence: evidence.length > 0 ? evidence : [{ label: 'Close in meaning', quote: bestSentence }],
  };
}
