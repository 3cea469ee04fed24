import { MAX_REASON_LENGTH } from '../../functions/common/limits.js';
import { truncateText } from '../../functions/common/text.js';

import { extractStems } from './wordOverlap.js';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:\+\+|#)?/gu;

/** Quotes the best sentence, and another that has the longest word of `requirement` that it lacks. */
export function buildExplanation(requirement, sentences) {
  const [bestSentence] = sentences;
  const stems = extractStems(requirement).sort((first, second) => second.length - first.length);
  const secondSentence = stems
    .map((stem) => sentences.find((sentence) => extractStems(sentence).includes(stem)))
    .find((sentence) => sentence && sentence !== bestSentence);
  const quotation = secondSentence ? `${bestSentence} ${secondSentence}` : bestSentence;

  const words = quotation.match(WORD_PATTERN);
  const evidence = stems
    .map((stem) => words.find((word) => extractStems(word).includes(stem)))
    .filter(Boolean)
    .map((word) => [word[0].toUpperCase() + word.slice(1), word]);
  return {
    reason: `“${truncateText(quotation, MAX_REASON_LENGTH - 2)}”`,
    evidence: evidence.length > 0 ? evidence : [['Close in meaning', bestSentence]],
  };
}
