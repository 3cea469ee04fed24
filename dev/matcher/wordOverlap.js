import { stemmer } from 'stemmer';

import { extractKeywords } from '../../functions/src/indexing/keywords.js';

export function extractStems(text) {
  return extractKeywords(text).map(stemmer);
}

/** Returns the share of the words of `phrase` that `text` contains in any inflection. */
export function computeOverlap(phrase, text) {
  const phraseStems = extractStems(phrase);
  const textStems = new Set(extractStems(text));
  return phraseStems.filter((stem) => textStems.has(stem)).length / Math.max(phraseStems.length, 1);
}
