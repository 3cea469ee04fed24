import { HttpsError } from 'firebase-functions/https';

/** The status of an account that has no users/{uid} document. It is never stored. */
export const ABSENT_STATUS = 'absent';

const REFUSAL_REASONS = { [ABSENT_STATUS]: 'account_not_found', deleting: 'account_deleting' };

/** Any other stored value counts as a suspension, since a moderator types it in the console. */
export function assertUserStatus(userSnapshot, allowedStatuses = ['active']) {
  const status = userSnapshot.exists ? userSnapshot.get('status') : ABSENT_STATUS;
  if (!allowedStatuses.includes(status)) {
    throw new HttpsError('permission-denied', `user status is "${status}"`, {
      reason: REFUSAL_REASONS[status] ?? 'account_suspended',
    });
  }
}

/**
 * Runs `updateFunction(transaction)` only while the user is active. Account deletion changes the
 * status first, so a request that is already in flight cannot write after the data is removed.
 */
export function runActiveUserTransaction(firestore, userId, updateFunction) {
  return firestore.runTransaction(async (transaction) => {
    assertUserStatus(await transaction.get(firestore.collection('users').doc(userId)));
    return updateFunction(transaction);
  });
}
