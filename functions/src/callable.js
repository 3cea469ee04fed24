import { HttpsError, onCall } from 'firebase-functions/https';

import { assertUserStatus } from './auth/userStatus.js';
import { DEFAULT_RUNTIME_OPTIONS } from './runtimeOptions.js';

/** Defines a callable that needs no sign-in. It runs `handler(dependencies, payload)`. */
export function createPublicCallable(dependencies, { schema, handler, runtimeOptions }) {
  return onCall({ ...DEFAULT_RUNTIME_OPTIONS, ...runtimeOptions }, async (request) => {
    const reply = await handler(dependencies, parsePayload(schema, request.data));
    return reply ?? {};
  });
}

/**
 * Defines a callable for a signed-in user. It runs `handler(dependencies, userId, payload)`.
 * `allowedStatuses` lists the accepted values of users/{uid}.status, and `requiresProfile`
 * refuses a user who has not saved a profile, and so has not given consent.
 */
export function createUserCallable(
  dependencies,
  { schema, handler, runtimeOptions, allowedStatuses, requiresProfile = false },
) {
  return onCall({ ...DEFAULT_RUNTIME_OPTIONS, ...runtimeOptions }, async (request) => {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'request has no ID token', { reason: 'signed_out' });
    }
    const userId = request.auth.uid;
    await authorizeUser(dependencies.firestore, userId, { allowedStatuses, requiresProfile });
    const reply = await handler(dependencies, userId, parsePayload(schema, request.data));
    return reply ?? {};
  });
}

async function authorizeUser(firestore, userId, { allowedStatuses, requiresProfile }) {
  const collectionNames = requiresProfile ? ['users', 'profiles'] : ['users'];
  const [userSnapshot, profileSnapshot] = await firestore.getAll(
    ...collectionNames.map((name) => firestore.collection(name).doc(userId)),
    { fieldMask: ['status'] },
  );
  assertUserStatus(userSnapshot, allowedStatuses);
  if (requiresProfile && !profileSnapshot.exists) {
    throw new HttpsError('failed-precondition', 'user has no profile document', {
      reason: 'profile_required',
    });
  }
}

function parsePayload(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue.path.join('.') || 'payload';
  throw new HttpsError('invalid-argument', `${field}: ${issue.message}`, {
    reason: issue.params?.reason ?? 'invalid_request',
    field,
  });
}
