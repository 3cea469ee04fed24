import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import {
  MAX_ROOM_DESCRIPTION_LENGTH,
  MAX_ROOM_NAME_LENGTH,
  MIN_ROOM_NAME_LENGTH,
  ROOM_CODE_LENGTH,
} from '../../common/limits.js';
import { isValidRoomCode, normalizeRoomCode } from '../../common/roomCode.js';
import { createUserCallable } from '../callable.js';
import { DEFAULT_RUNTIME_OPTIONS } from '../runtimeOptions.js';
import { createLineSchema, createTextSchema, documentIdSchema, rawTextSchema } from '../schemas.js';

import { createRoom } from './createRoom.js';
import { archiveRoom, rotateRoomCode } from './creatorActions.js';
import { serveInvitePage } from './invitePage.js';
import { joinRoom } from './joinRoom.js';
import { leaveRoom } from './leaveRoom.js';

const roomIdPayloadSchema = z.object({ roomId: documentIdSchema });

const codeSchema = rawTextSchema.transform(normalizeRoomCode).refine(isValidRoomCode, {
  message: `expected ${ROOM_CODE_LENGTH} letters or digits, or an invite link`,
  params: { reason: 'invalid_room_code' },
});

export function createRoomFunctions(dependencies) {
  return {
    createRoom: createUserCallable(dependencies, {
      schema: z.object({
        name: createLineSchema(MIN_ROOM_NAME_LENGTH, MAX_ROOM_NAME_LENGTH),
        description: createTextSchema(0, MAX_ROOM_DESCRIPTION_LENGTH).nullish(),
      }),
      handler: createRoom,
      requiresProfile: true,
    }),
    joinRoom: createUserCallable(dependencies, {
      schema: z.object({ code: codeSchema }),
      handler: joinRoom,
      requiresProfile: true,
    }),
    leaveRoom: createUserCallable(dependencies, {
      schema: roomIdPayloadSchema,
      handler: leaveRoom,
    }),
    archiveRoom: createUserCallable(dependencies, {
      schema: roomIdPayloadSchema,
      handler: archiveRoom,
    }),
    rotateRoomCode: createUserCallable(dependencies, {
      schema: roomIdPayloadSchema,
      handler: rotateRoomCode,
    }),
    invite: onRequest(DEFAULT_RUNTIME_OPTIONS, (request, response) =>
      serveInvitePage(dependencies, request, response),
    ),
  };
}
