import { createFieldTrigger } from '../trigger.js';

import { syncIndexFilters } from './indexFilters.js';
import { handleProfileSave } from './indexProfile.js';

export function createIndexingFunctions(dependencies) {
  return {
    onProfileSaved: createFieldTrigger(dependencies, {
      collectionName: 'profiles',
      // The rules require a new updated_at on every client write.
      fields: ['updated_at'],
      handler: handleProfileSave,
      runtimeOptions: { timeoutSeconds: 120, concurrency: 20 },
    }),
    onUserStatusChanged: createFieldTrigger(dependencies, {
      collectionName: 'users',
      fields: ['status'],
      handler: syncIndexFilters,
    }),
  };
}
