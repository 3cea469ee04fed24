import { z } from 'zod';

import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, SEARCH_TIMEOUT_SECONDS } from '../../common/limits.js';
import { createUserCallable } from '../callable.js';
import { createTextSchema, documentIdSchema } from '../schemas.js';

import { deleteSearch, getSearchResults } from './searchHistory.js';
import { searchPeople } from './searchPeople.js';

const searchIdPayloadSchema = z.object({ searchId: documentIdSchema });

export function createSearchFunctions(dependencies) {
  return {
    search: createUserCallable(dependencies, {
      schema: z.object({
        query: createTextSchema(MIN_QUERY_LENGTH, MAX_QUERY_LENGTH),
        roomId: documentIdSchema.nullable().default(null),
      }),
      handler: searchPeople,
      requiresProfile: true,
      runtimeOptions: { timeoutSeconds: SEARCH_TIMEOUT_SECONDS, concurrency: 20 },
    }),
    getSearchResults: createUserCallable(dependencies, {
      schema: searchIdPayloadSchema,
      handler: getSearchResults,
    }),
    deleteSearch: createUserCallable(dependencies, {
      schema: searchIdPayloadSchema,
      handler: deleteSearch,
    }),
  };
}
