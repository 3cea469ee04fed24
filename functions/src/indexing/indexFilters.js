export function querySentenceEmbeddings(firestore, userId) {
  return firestore.collection('sentence_embeddings').where('user_id', '==', userId);
}

/**
 * Reads the profile and the fields that vector queries filter on. Every sentence embedding carries
 * a copy of those fields, so that excluded people take none of a query's neighbours.
 */
export async function readIndexFilters(firestore, transaction, userId) {
  const [userSnapshot, profileSnapshot] = await transaction.getAll(
    firestore.collection('users').doc(userId),
    firestore.collection('profiles').doc(userId),
  );
  const filters = {
    is_active: userSnapshot.get('status') === 'active',
    find_me: profileSnapshot.get('find_me'),
    room_ids: profileSnapshot.get('room_ids') ?? [],
  };
  return { profileSnapshot, filters };
}

/** Copies the user's status and find_me to wherever a copy differs. */
export async function syncIndexFilters({ firestore }, userId) {
  await firestore.runTransaction(async (transaction) => {
    const { profileSnapshot, filters } = await readIndexFilters(firestore, transaction, userId);
    if (!profileSnapshot.get('embedding_model')) {
      return;
    }
    const sentences = await transaction.get(
      querySentenceEmbeddings(firestore, userId).select('is_active', 'find_me'),
    );

    const isOutdated = (snapshot) =>
      snapshot.get('is_active') !== filters.is_active ||
      snapshot.get('find_me') !== filters.find_me;
    for (const snapshot of [profileSnapshot, ...sentences.docs].filter(isOutdated)) {
      transaction.update(snapshot.ref, filters);
    }
  });
}
