import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';

import { commitWrite, subscribeToSnapshots } from './requests.js';

const MAX_IN_FILTER_LENGTH = 30;

/** Yields objects from conversation id to the time it was last read, which is 0 for never. */
export function subscribeToReadTimes({ firestore }, { userId, conversationIds }, observer) {
  const unsubscribeFunctions = [];
  for (let index = 0; index < conversationIds.length; index += MAX_IN_FILTER_LENGTH) {
    const ids = conversationIds.slice(index, index + MAX_IN_FILTER_LENGTH);
    const markers = query(
      collection(firestore, 'read_markers'),
      where('user_id', '==', userId),
      where('conversation_id', 'in', ids),
    );
    unsubscribeFunctions.push(
      subscribeToSnapshots(markers, ({ docs }) => parseReadTimes(ids, docs), observer),
    );
  }
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export function markConversationRead(services, conversationId) {
  const userId = services.auth.currentUser.uid;
  return commitWrite(services, async (transaction) => {
    transaction.set(doc(services.firestore, 'read_markers', `${conversationId}_${userId}`), {
      conversation_id: conversationId,
      user_id: userId,
      last_read_at: serverTimestamp(),
    });
  });
}

function parseReadTimes(conversationIds, markerSnapshots) {
  const readTimes = Object.fromEntries(conversationIds.map((id) => [id, 0]));
  for (const marker of markerSnapshots) {
    readTimes[marker.get('conversation_id')] = marker.get('last_read_at').toMillis();
  }
  return readTimes;
}
