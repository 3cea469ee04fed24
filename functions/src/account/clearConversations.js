import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { deleteQueryResults } from '../bulkWrites.js';
import { queryConversations } from '../chat/conversations.js';

const CONCURRENCY = 10;

/** Empties the user's conversations. The other person keeps a row that names nobody. */
export async function clearConversations(firestore, userId) {
  const { docs } = await queryConversations(firestore, userId).select().get();
  await pMap(
    docs,
    async ({ ref }) => {
      // Messages first: a retry finds the conversation only while it still lists the user.
      await deleteQueryResults(ref.collection('messages'));
      await firestore.runTransaction((transaction) => removeParticipant(transaction, ref, userId));
    },
    { concurrency: CONCURRENCY },
  );
}

async function removeParticipant(transaction, reference, userId) {
  const conversation = await transaction.get(reference);
  const otherUserId = conversation.get('participant_ids')?.find((id) => id !== userId);
  // Nobody can open it again if the other person is deleted too, or had blocked this user.
  if (!otherUserId || !conversation.get('visible_user_ids').includes(otherUserId)) {
    transaction.delete(reference);
    return;
  }
  transaction.update(reference, {
    user_a: otherUserId,
    user_b: null,
    participant_ids: [otherUserId],
    visible_user_ids: [otherUserId],
    [`participants.${userId}`]: FieldValue.delete(),
    is_messaging_disabled: true,
    last_message: null,
  });
}
