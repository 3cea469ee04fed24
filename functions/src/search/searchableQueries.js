// These filters only keep excluded people from using up a query's limit. Some of the fields are
// copies that can lag, so candidatePool.js makes the decision on the live documents.

function filterFindable(query) {
  return query.where('is_active', '==', true).where('find_me', '==', true);
}

export function querySearchableProfiles(firestore) {
  return filterFindable(firestore.collection('profiles')).where('index_state', '==', 'indexed');
}

export function querySearchableSentences(firestore) {
  return filterFindable(firestore.collection('sentence_embeddings'));
}
