import { isDeepStrictEqual } from 'node:util';

import { queryConversations } from '../chat/conversations.js';

/** Returns the name and photo that conversations and blocks carry, to save a read per list row. */
export function buildProfileCopy(profileSnapshot) {
  return {
    display_name: profileSnapshot.get('display_name'),
    photo_url: profileSnapshot.get('photo_url') ?? null,
  };
}

export async function syncProfileCopies({ firestore }, userId) {
  const [conversations, blocks] = await Promise.all([
    queryConversations(firestore, userId).select().get(),
    firestore.collection('blocks').where('blocked_id', '==', userId).select().get(),
  ]);
  const references = [...conversations.docs, ...blocks.docs].map(({ ref }) => ref);
  const fieldsByCollection = { conversations: `participants.${userId}`, blocks: 'blocked_profile' };

  // The transaction keeps a copy from being written back after account deletion removed it.
  await firestore.runTransaction(async (transaction) => {
    const [profile, ...snapshots] = await transaction.getAll(
      firestore.collection('profiles').doc(userId),
      ...references,
    );
    if (!profile.exists) {
      return;
    }
    const profileCopy = buildProfileCopy(profile);
    for (const snapshot of snapshots) {
      const field = fieldsByCollection[snapshot.ref.parent.id];
      if (snapshot.exists && !isDeepStrictEqual(snapshot.get(field), profileCopy)) {
        transaction.update(snapshot.ref, field, profileCopy);
      }
    }
  });
}
