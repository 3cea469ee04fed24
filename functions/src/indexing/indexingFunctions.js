import { createFieldTrigger } from '../trigger.js';

import { syncIndexFilters } from './indexFilters.js';
import { indexPendingProfile } from './indexProfile.js';

export function createIndexingFunctions(dependencies) {
  return {
    onProfileSaved: createFieldTrigger(dependencies, {
      collectionName: 'profiles',
      // The rules require a new updated_at on every client write.
      fields: ['updated_at'],
      handler: handleProfileSave,
      runtimeOptions: { memory: '512MiB', timeoutSeconds: 120, concurrency: 20 },
    }),
    onUserStatusChanged: createFieldTrigger(dependencies, {
      collectionName: 'users',
      fields: ['status'],
      handler: syncIndexFilters,
    }),
  };
}

export async function handleProfileSave(dependencies, userId) {
  await syncIndexFilters(dependencies, userId);
  await indexPendingProfile(dependencies, userId);
}
