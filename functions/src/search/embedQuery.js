import { splitSentences } from '../indexing/sentences.js';
import { logFailure } from '../logFailure.js';
import { runWithTimeout } from '../runWithTimeout.js';

const EMBEDDING_TIMEOUT_MS = 8000;
// Each query sentence costs one scan of the sentence index.
const MAX_QUERY_SENTENCE_COUNT = 3;

/** Returns `{ wholeVector, sentenceVectors }`, or null if the provider fails. */
export async function embedQuery(matcher, query) {
  const sentences = splitSentences(query, MAX_QUERY_SENTENCE_COUNT);
  const texts = [...new Set([query, ...sentences])];
  try {
    const vectors = await runWithTimeout(EMBEDDING_TIMEOUT_MS, (signal) =>
      matcher.embedTexts(texts, { signal }),
    );
    return {
      wholeVector: vectors[0],
      sentenceVectors: sentences.map((sentence) => vectors[texts.indexOf(sentence)]),
    };
  } catch (error) {
    logFailure('matcher.embedTexts', error);
    return null;
  }
}
