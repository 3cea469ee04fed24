import { FieldValue } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';

import { runActiveUserTransaction } from '../auth/userStatus.js';
import { createHashId } from '../hashId.js';
import { logFailure } from '../logFailure.js';

const PUSH_TIMEOUT_MS = 3000;
const MAX_NOTIFIED_DEVICE_COUNT = 10;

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

/** Never rejects: the message is already stored, so a push failure must not fail the send. */
export async function notifyRecipient(dependencies, recipientId, conversationId) {
  try {
    await pTimeout(sendToDevices(dependencies, recipientId, conversationId), {
      milliseconds: PUSH_TIMEOUT_MS,
    });
  } catch (error) {
    logFailure('notifyRecipient', error);
  }
}

async function sendToDevices({ firestore, pushSender }, recipientId, conversationId) {
  const { docs } = await firestore
    .collection('push_tokens')
    .where('user_id', '==', recipientId)
    .orderBy('updated_at', 'desc')
    .limit(MAX_NOTIFIED_DEVICE_COUNT)
    .get();

  async function sendToDevice(snapshot) {
    const { token, platform } = snapshot.data();
    const { isTokenExpired } = await pushSender.send({ token, platform, conversationId });
    if (isTokenExpired) {
      await snapshot.ref.delete();
    }
  }
  await Promise.all(
    docs.map((snapshot) =>
      sendToDevice(snapshot).catch((error) => logFailure('pushSender.send', error)),
    ),
  );
}
