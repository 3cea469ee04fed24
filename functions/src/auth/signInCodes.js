import { createHmac } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import { deleteRateLimits } from '../rateLimit.js';

// Keyed, because a plain hash of a six-digit code or of an address is reversed by enumeration.
function createKeyedHash(key, parts) {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}

export function hashSignInCode(signInCodeKey, email, code) {
  return createKeyedHash(signInCodeKey, [email, code]);
}

export function getSignInCodeReference({ firestore, signInCodeKey }, email) {
  return firestore.collection('sign_in_codes').doc(createKeyedHash(signInCodeKey, [email]));
}

export function createLockError(remainingMs) {
  return new HttpsError('resource-exhausted', 'email is locked after repeated wrong codes', {
    reason: 'email_locked',
    retryAfterSeconds: Math.ceil(remainingMs / 1000),
  });
}

export function assertNotLocked(signInCodeSnapshot) {
  const remainingMs = (signInCodeSnapshot.get('locked_until')?.toMillis() ?? 0) - Date.now();
  if (remainingMs > 0) {
    throw createLockError(remainingMs);
  }
}

/** Removes the code, the failure count and the request count of `email`. */
export async function deleteSignInRecords(dependencies, email) {
  const reference = getSignInCodeReference(dependencies, email);
  await Promise.all([reference.delete(), deleteRateLimits(dependencies.firestore, reference.id)]);
}
