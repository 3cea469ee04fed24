// Indexes profiles after a change of embedding model or an outage. docs/search.md gives the usage.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createOpenAiMatcher } from './src/adapters/openAiMatcher.js';
import { readMatcherConfig } from './src/config.js';
import { reindexProfiles } from './src/indexing/reindexProfiles.js';

const [projectId] = process.argv.slice(2);
if (!projectId) {
  throw new Error('missing argument. Usage: npm run reindex -- PROJECT_ID');
}

const { indexedCount, failedCount } = await reindexProfiles({
  matcher: createOpenAiMatcher(readMatcherConfig(process.env)),
  firestore: getFirestore(initializeApp({ projectId })),
});
console.log(`Profiles indexed: ${indexedCount}. Profiles failed: ${failedCount}.`);
process.exitCode = failedCount > 0 ? 1 : 0;
