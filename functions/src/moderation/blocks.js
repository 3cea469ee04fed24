import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { runActiveUserTransaction } from '../auth/userStatus.js';
import { getConversationId } from '../chat/conversations.js';
import { buildProfileCopy } from '../profiles/profileCopies.js';

export function getBlockReference(firestore, blockerId, blockedId) {
  return firestore.collection('blocks').doc(`${blockerId}_${blockedId}`);
}

export async function blockUser({ firestore }, blockerId, { userId: blockedId }) {
  await runActiveUserTransaction(firestore, blockerId, async (transaction) => {
    const [blockedProfile, conversation] = await transaction.getAll(
      firestore.collection('profiles').doc(blockedId),
      firestore.collection('conversations').doc(getConversationId(blockerId, blockedId)),
    );
    if (!blockedProfile.exists || blockedId === blockerId) {
      throw new HttpsError('not-found', 'userId matches no other profile', {
        reason: 'profile_unavailable',
      });
    }

    transaction.set(getBlockReference(firestore, blockerId, blockedId), {
      blocker_id: blockerId,
      blocked_id: blockedId,
      blocked_profile: buildProfileCopy(blockedProfile),
      created_at: FieldValue.serverTimestamp(),
    });
    if (conversation.exists) {
      transaction.update(conversation.ref, {
        visible_user_ids: FieldValue.arrayRemove(blockerId),
        is_messaging_disabled: true,
      });
    }
  });
}

export async function unblockUser({ firestore }, blockerId, { userId: blockedId }) {
  await runActiveUserTransaction(firestore, blockerId, async (transaction) => {
    const [block, reverseBlock, conversation] = await transaction.getAll(
      getBlockReference(firestore, blockerId, blockedId),
      getBlockReference(firestore, blockedId, blockerId),
      firestore.collection('conversations').doc(getConversationId(blockerId, blockedId)),
    );

    transaction.delete(block.ref);
    if (block.exists && conversation.exists) {
      const isOtherUserDeleted = !conversation.get('participant_ids').includes(blockedId);
      transaction.update(conversation.ref, {
        visible_user_ids: FieldValue.arrayUnion(blockerId),
        is_messaging_disabled: reverseBlock.exists || isOtherUserDeleted,
      });
    }
  });
}
