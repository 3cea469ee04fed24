import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

export async function ensureUser({ auth, firestore }, userId) {
  return firestore.runTransaction(async (transaction) => {
    const [userSnapshot, profileSnapshot] = await transaction.getAll(
      firestore.collection('users').doc(userId),
      firestore.collection('profiles').doc(userId),
      { fieldMask: ['status'] },
    );
    if (!userSnapshot.exists) {
      await assertAuthAccountExists(auth, userId);
      transaction.create(userSnapshot.ref, {
        auth_subject: userId,
        status: 'active',
        created_at: FieldValue.serverTimestamp(),
      });
    }
    return { hasProfile: profileSnapshot.exists };
  });
}

// A deleted account's ID token stays valid for up to an hour and must not recreate the user.
async function assertAuthAccountExists(auth, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length === 0) {
    throw new HttpsError('permission-denied', 'ID token belongs to a deleted Auth account', {
      reason: 'account_not_found',
    });
  }
}
