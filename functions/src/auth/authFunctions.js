import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '../../common/limits.js';
import { isValidEmail, normalizeEmail, normalizeSignInCode } from '../../common/signIn.js';
import { createPublicCallable, createUserCallable } from '../callable.js';
import { emptyPayloadSchema, rawTextSchema } from '../schemas.js';

import { ensureUser } from './ensureUser.js';
import { requestCode } from './requestCode.js';
import { ABSENT_STATUS } from './userStatus.js';
import { verifyCode } from './verifyCode.js';

const emailSchema = rawTextSchema.transform(normalizeEmail).refine(isValidEmail, {
  message: 'expected one e-mail address',
  params: { reason: 'invalid_email' },
});
const codeSchema = rawTextSchema
  .transform(normalizeSignInCode)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH, `expected ${SIGN_IN_CODE_LENGTH} digits`));

export function createAuthFunctions(dependencies) {
  return {
    requestCode: createPublicCallable(dependencies, {
      schema: z.object({ email: emailSchema }),
      handler: requestCode,
    }),
    verifyCode: createPublicCallable(dependencies, {
      schema: z.object({ email: emailSchema, code: codeSchema }),
      handler: verifyCode,
    }),
    ensureUser: createUserCallable(dependencies, {
      schema: emptyPayloadSchema,
      handler: ensureUser,
      allowedStatuses: ['active', ABSENT_STATUS],
    }),
  };
}
