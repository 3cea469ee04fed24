import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { MAX_PHOTO_MEGABYTES } from '../../common/limits.js';
import { createUserCallable } from '../callable.js';
import { DEFAULT_RUNTIME_OPTIONS } from '../runtimeOptions.js';
import { emptyPayloadSchema, userIdPayloadSchema } from '../schemas.js';
import { createFieldTrigger } from '../trigger.js';

import { getProfile } from './getProfile.js';
import { syncProfileCopies } from './profileCopies.js';
import { deletePhoto, uploadPhoto } from './profilePhoto.js';
import { servePhoto } from './servePhoto.js';

const imageSchema = z
  .string()
  .refine((base64) => Buffer.byteLength(base64, 'base64') <= MAX_PHOTO_MEGABYTES * 1024 * 1024, {
    message: `image exceeds ${MAX_PHOTO_MEGABYTES} MB`,
    params: { reason: 'photo_too_large' },
  });

export function createProfileFunctions(dependencies) {
  return {
    getProfile: createUserCallable(dependencies, {
      schema: userIdPayloadSchema,
      handler: getProfile,
    }),
    uploadPhoto: createUserCallable(dependencies, {
      schema: z.object({ imageBase64: imageSchema }),
      handler: uploadPhoto,
      requiresProfile: true,
      // Decoding an image of the maximum pixel count takes up to 200 MB.
      runtimeOptions: { memory: '1GiB', concurrency: 4 },
    }),
    deletePhoto: createUserCallable(dependencies, {
      schema: emptyPayloadSchema,
      handler: deletePhoto,
      requiresProfile: true,
    }),
    onNameOrPhotoChanged: createFieldTrigger(dependencies, {
      collectionName: 'profiles',
      fields: ['display_name', 'photo_url'],
      handler: syncProfileCopies,
      runtimeOptions: { timeoutSeconds: 120 },
    }),
    photo: onRequest(DEFAULT_RUNTIME_OPTIONS, (request, response) =>
      servePhoto(dependencies, request, response),
    ),
  };
}
