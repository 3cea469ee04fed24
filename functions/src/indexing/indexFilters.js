/** The profile lists its sentence embeddings, so that no transaction has to lock a query range. */
export function getSentenceReferences(profileSnapshot) {
  const sentenceEmbeddings = profileSnapshot.ref.firestore.collection('sentence_embeddings');
  return (profileSnapshot.get('sentence_ids') ?? []).map((id) => sentenceEmbeddings.doc(id));
}

/**
 * Reads the profile and the fields that vector queries filter on. Every sentence embedding carries
 * a copy of those fields, so that excluded people do not count towards a query's limit.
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

/** Copies the user's status and find_me to the index if they have changed. */
export async function syncIndexFilters({ firestore }, userId) {
  await firestore.runTransaction(async (transaction) => {
    const { profileSnapshot, filters } = await readIndexFilters(firestore, transaction, userId);
    const sentenceReferences = getSentenceReferences(profileSnapshot);
    if (sentenceReferences.length === 0) {
      return;
    }
    // The copies are always written together, so reading the first is enough.
    const storedFilters = (await transaction.get(sentenceReferences[0])).data();
    if (
      storedFilters.is_active !== filters.is_active ||
      storedFilters.find_me !== filters.find_me
    ) {
      for (const reference of [profileSnapshot.ref, ...sentenceReferences]) {
        transaction.update(reference, filters);
      }
    }
  });
}
