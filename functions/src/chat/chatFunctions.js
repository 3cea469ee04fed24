import { z } from 'zod';

import { MAX_MESSAGE_LENGTH } from '../../common/limits.js';
import { createUserCallable } from '../callable.js';
import { createTextSchema, documentIdSchema } from '../schemas.js';

import { registerPushToken, unregisterPushToken } from './pushTokens.js';
import { sendMessage } from './sendMessage.js';

// An APNs token becomes a segment of a request path.
const pushTokenSchema = z.string().regex(/^[\w:-]{1,4096}$/, 'expected an FCM or APNs token');

export function createChatFunctions(dependencies) {
  return {
    sendMessage: createUserCallable(dependencies, {
      schema: z.object({
        recipientId: documentIdSchema,
        clientId: documentIdSchema,
        body: createTextSchema(1, MAX_MESSAGE_LENGTH),
      }),
      handler: sendMessage,
      requiresProfile: true,
    }),
    registerPushToken: createUserCallable(dependencies, {
      schema: z.object({ token: pushTokenSchema, platform: z.enum(['ios', 'android']) }),
      handler: registerPushToken,
    }),
    unregisterPushToken: createUserCallable(dependencies, {
      schema: z.object({ token: pushTokenSchema }),
      handler: unregisterPushToken,
    }),
  };
}
