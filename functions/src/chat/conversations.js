import { createHashId } from '../hashId.js';

/** Both users derive the same id, so a pair can never have two conversations. */
export function getConversationId(firstUserId, secondUserId) {
  return createHashId(...[firstUserId, secondUserId].sort());
}

export function queryConversations(firestore, userId) {
  return firestore.collection('conversations').where('participant_ids', 'array-contains', userId);
}
