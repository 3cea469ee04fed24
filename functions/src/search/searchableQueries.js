// These filters only keep excluded people from using up a query's limit. Some of the fields are
// copies that can lag, so candidatePool.js makes the decision on the live documents.

function filterFindable(query, roomId) {
  const findableQuery = query.where('is_active', '==', true).where('find_me', '==', true);
  return roomId ? findableQuery.where('room_ids', 'array-contains', roomId) : findableQuery;
}

export function querySearchableProfiles(firestore, roomId) {
  const indexedProfiles = firestore.collection('profiles').where('index_state', '==', 'indexed');
  return filterFindable(indexedProfiles, roomId);
}

export function querySearchableSentences(firestore, roomId) {
  return filterFindable(firestore.collection('sentence_embeddings'), roomId);
}
