import { DELETE_ACCOUNT_TIMEOUT_SECONDS } from '../../common/limits.js';
import { createUserCallable } from '../callable.js';
import { emptyPayloadSchema } from '../schemas.js';

import { deleteAccount } from './deleteAccount.js';

export function createAccountFunctions(dependencies) {
  return {
    deleteAccount: createUserCallable(dependencies, {
      schema: emptyPayloadSchema,
      handler: deleteAccount,
      allowedStatuses: ['active', 'deleting'],
      runtimeOptions: {
        memory: '1GiB',
        timeoutSeconds: DELETE_ACCOUNT_TIMEOUT_SECONDS,
        concurrency: 2,
      },
    }),
  };
}
