import { FieldValue } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../bulkWrites.js';
import { queryConversations } from '../chat/conversations.js';

export const CONVERSATION_BATCH_SIZE = 50;

/** Empties the user's conversations. The other person keeps a row that names nobody. */
export async function clearConversations(firestore, userId) {
  const { docs } = await queryConversations(firestore, userId).select().get();
  for (let index = 0; index < docs.length; index += CONVERSATION_BATCH_SIZE) {
    const references = docs.slice(index, index + CONVERSATION_BATCH_SIZE).map(({ ref }) => ref);
    // Messages first: a retry finds a conversation only while it still lists the user.
    await deleteQueryResults(...references.map((reference) => reference.collection('messages')));
    await firestore.runTransaction(async (transaction) => {
      for (const conversation of await transaction.getAll(...references)) {
        removeParticipant(transaction, conversation, userId);
      }
    });
  }
}

function removeParticipant(transaction, conversation, userId) {
  const otherUserId = conversation.get('participant_ids')?.find((id) => id !== userId);
  // Nobody can open it again if the other person is deleted too, or had blocked this user.
  if (!otherUserId || !conversation.get('visible_user_ids').includes(otherUserId)) {
    transaction.delete(conversation.ref);
    return;
  }
  transaction.update(conversation.ref, {
    user_a: otherUserId,
    user_b: null,
    participant_ids: [otherUserId],
    visible_user_ids: [otherUserId],
    [`participants.${userId}`]: FieldValue.delete(),
    is_messaging_disabled: true,
    last_message: null,
  });
}
