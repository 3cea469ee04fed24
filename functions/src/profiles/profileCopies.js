import { queryConversations } from '../chat/conversations.js';

/** Returns the name and photo that conversations and blocks carry, to save a read per list row. */
export function buildProfileCopy(profileSnapshot) {
  return {
    display_name: profileSnapshot.get('display_name'),
    photo_url: profileSnapshot.get('photo_url') ?? null,
  };
}

/** Runs in a transaction, so that it cannot write a copy back after account deletion removed it. */
export async function syncProfileCopies({ firestore }, userId) {
  await firestore.runTransaction(async (transaction) => {
    const profileSnapshot = await transaction.get(firestore.collection('profiles').doc(userId));
    if (!profileSnapshot.exists) {
      return;
    }
    const conversations = await transaction.get(queryConversations(firestore, userId).select());
    const blocks = await transaction.get(
      firestore.collection('blocks').where('blocked_id', '==', userId).select(),
    );

    const profileCopy = buildProfileCopy(profileSnapshot);
    for (const { ref } of conversations.docs) {
      transaction.update(ref, { [`participants.${userId}`]: profileCopy });
    }
    for (const { ref } of blocks.docs) {
      transaction.update(ref, { blocked_profile: profileCopy });
    }
  });
}
