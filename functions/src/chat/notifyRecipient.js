import pTimeout from 'p-timeout';

import { logFailure } from '../logFailure.js';

const PUSH_TIMEOUT_MS = 3000;
const MAX_NOTIFIED_DEVICE_COUNT = 10;

/** Never rejects: the message is already stored, so a push failure must not fail the send. */
export async function notifyRecipient(dependencies, recipientId, conversationId) {
  try {
    await pTimeout(notifyDevices(dependencies, recipientId, conversationId), {
      milliseconds: PUSH_TIMEOUT_MS,
    });
  } catch (error) {
    logFailure('notifyRecipient', error);
  }
}

async function notifyDevices({ firestore, pushSender }, recipientId, conversationId) {
  const { docs } = await firestore
    .collection('push_tokens')
    .where('user_id', '==', recipientId)
    .orderBy('updated_at', 'desc')
    .limit(MAX_NOTIFIED_DEVICE_COUNT)
    .get();
  await Promise.all(docs.map((snapshot) => notifyDevice(pushSender, snapshot, conversationId)));
}

async function notifyDevice(pushSender, tokenSnapshot, conversationId) {
  const { token, platform } = tokenSnapshot.data();
  try {
    const outcome = await pushSender.sendNotification({ token, platform, conversationId });
    if (outcome.isTokenExpired) {
      await tokenSnapshot.ref.delete();
    }
  } catch (error) {
    logFailure('pushSender.sendNotification', error);
  }
}
