import { splitSentences } from '../indexing/sentences.js';
import { logFailure } from '../logFailure.js';
import { runWithTimeout } from '../runWithTimeout.js';

const EMBEDDING_TIMEOUT_MS = 8000;
// Each query sentence costs one scan of both vector indexes.
const MAX_QUERY_SENTENCE_COUNT = 3;

/** Returns one vector for each sentence of `query`, or null if the provider fails. */
export async function embedQuery(matcher, query) {
  const sentences = splitSentences(query, MAX_QUERY_SENTENCE_COUNT);
  const texts = sentences.length > 1 ? sentences : [query];
  try {
    return await runWithTimeout(EMBEDDING_TIMEOUT_MS, (signal) =>
      matcher.embedTexts(texts, { signal }),
    );
  } catch (error) {
    logFailure('matcher.embedTexts', error);
    return null;
  }
}
