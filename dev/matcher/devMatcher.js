import { createOpenAiMatcher } from '../../functions/src/adapters/openAiMatcher.js';
import { readMatcherConfig } from '../../functions/src/config.js';

import { cacheEmbeddings } from './embeddingCache.js';
import { createLocalMatcher } from './localMatcher.js';

/** Returns the production adapter if AI_BASE_URL is set, and the local Matcher otherwise. */
export function createDevMatcher(environment, embeddingCache = new Map()) {
  if (!environment.AI_BASE_URL) {
    return createLocalMatcher(embeddingCache);
  }
  const matcher = createOpenAiMatcher(readMatcherConfig(environment));
  return { ...matcher, embedTexts: cacheEmbeddings(matcher.embedTexts, embeddingCache) };
}
