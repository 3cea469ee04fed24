import { z } from 'zod';

import { MAX_REPORT_NOTE_LENGTH } from '../../common/limits.js';
import { REPORT_CATEGORIES } from '../../common/reports.js';
import { createUserCallable } from '../callable.js';
import { createTextSchema, documentIdSchema, userIdPayloadSchema } from '../schemas.js';

import { blockUser, unblockUser } from './blocks.js';
import { fileReport } from './fileReport.js';

const reportSchema = z
  .object({
    targetType: z.enum(['profile', 'message', 'room']),
    targetId: documentIdSchema,
    conversationId: documentIdSchema.nullish(),
    category: z.enum(REPORT_CATEGORIES),
    note: createTextSchema(0, MAX_REPORT_NOTE_LENGTH).nullish(),
  })
  .refine(({ targetType, conversationId }) => targetType !== 'message' || conversationId, {
    path: ['conversationId'],
    message: 'required when targetType is "message"',
  });

export function createModerationFunctions(dependencies) {
  return {
    blockUser: createUserCallable(dependencies, {
      schema: userIdPayloadSchema,
      handler: blockUser,
    }),
    unblockUser: createUserCallable(dependencies, {
      schema: userIdPayloadSchema,
      handler: unblockUser,
    }),
    fileReport: createUserCallable(dependencies, { schema: reportSchema, handler: fileReport }),
  };
}
