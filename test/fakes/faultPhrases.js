/**
 * Text that makes the fake Matcher fail. The fault travels in the request because the emulated
 * functions run in other processes. The phrases contain no word, so they change no similarity.
 */
export const FAULT_PHRASES = {
  embeddingError: '[~~~]',
  rankingError: '[***]',
  malformedRanking: '[===]',
};
