import { FieldValue } from 'firebase-admin/firestore';

import { runActiveUserTransaction } from '../auth/userStatus.js';
import { createHashId } from '../hashId.js';

// Keyed by the token, so that a device belongs only to the account that registered it last.
function getTokenReference(firestore, token) {
  return firestore.collection('push_tokens').doc(createHashId(token));
}

export async function registerPushToken({ firestore }, userId, { token, platform }) {
  await runActiveUserTransaction(firestore, userId, (transaction) => {
    transaction.set(getTokenReference(firestore, token), {
      user_id: userId,
      token,
      platform,
      updated_at: FieldValue.serverTimestamp(),
    });
  });
}

export async function unregisterPushToken({ firestore }, userId, { token }) {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getTokenReference(firestore, token));
    if (snapshot.get('user_id') === userId) {
      transaction.delete(snapshot.ref);
    }
  });
}
