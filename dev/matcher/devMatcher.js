import { createOpenAiMatcher } from '../../functions/src/adapters/openAiMatcher.js';
import { readMatcherConfig } from '../../functions/src/config.js';

import { createLocalMatcher } from './localMatcher.js';

/** Returns the production adapter if AI_BASE_URL is set, and the local Matcher otherwise. */
export function createDevMatcher(environment) {
  return environment.AI_BASE_URL
    ? createOpenAiMatcher(readMatcherConfig(environment))
    : createLocalMatcher();
}
