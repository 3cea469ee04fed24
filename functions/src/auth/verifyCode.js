import { timingSafeEqual } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import { MAX_SIGN_IN_FAILURE_COUNT, SIGN_IN_LOCK_MINUTES } from '../../common/limits.js';

import {
  assertNotLocked,
  createLockError,
  getSignInCodeReference,
  hashSignInCode,
} from './signInCodes.js';

const LOCK_MS = SIGN_IN_LOCK_MINUTES * 60_000;

export async function verifyCode(dependencies, { email, code }) {
  const { auth, firestore, signInCodeKey } = dependencies;
  const reference = getSignInCodeReference(dependencies, email);
  const codeHash = hashSignInCode(signInCodeKey, email, code);

  // The error for a wrong code is returned, since throwing would roll back the failure count.
  const wrongCodeError = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    assertNotLocked(snapshot);
    assertNotExpired(snapshot);
    if (!timingSafeEqual(Buffer.from(snapshot.get('code_hash')), Buffer.from(codeHash))) {
      return recordFailure(transaction, snapshot);
    }
    transaction.delete(reference);
    return null;
  });
  if (wrongCodeError) {
    throw wrongCodeError;
  }

  const account = await findOrCreateVerifiedAccount(auth, email);
  return { token: await auth.createCustomToken(account.uid) };
}

function assertNotExpired(snapshot) {
  if (!snapshot.get('code_hash') || snapshot.get('code_expires_at').toMillis() <= Date.now()) {
    throw new HttpsError('failed-precondition', 'email has no unused, unexpired code', {
      reason: 'code_expired',
    });
  }
}

/** Counts one wrong code and returns the error for the caller. */
function recordFailure(transaction, snapshot) {
  const failureCount = (snapshot.get('failure_count') ?? 0) + 1;
  if (failureCount < MAX_SIGN_IN_FAILURE_COUNT) {
    transaction.update(snapshot.ref, { failure_count: failureCount });
    return new HttpsError('permission-denied', 'code does not match', { reason: 'wrong_code' });
  }
  transaction.update(snapshot.ref, {
    code_hash: null,
    failure_count: 0,
    locked_until: new Date(Date.now() + LOCK_MS),
  });
  return createLockError(LOCK_MS);
}

async function findOrCreateVerifiedAccount(auth, email) {
  const [account] = (await auth.getUsers([{ email }])).users;
  if (account?.emailVerified) {
    return account;
  }
  if (account) {
    // Whoever registered the address without proving it may still hold a token for that uid.
    await auth.updateUser(account.uid, { email: `${account.uid}@unverified.invalid` });
  }
  return auth.createUser({ email, emailVerified: true });
}
