import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { buildIndexedText, parseProfile } from '../../common/profile.js';

import { getSentenceReferences, readIndexFilters } from './indexFilters.js';
import { extractKeywords } from './keywords.js';

/** `vectorsByText` holds a vector for each text that had none stored when indexing began. */
export function writeIndex(firestore, profile, { embeddingModel, sentences, vectorsByText }) {
  const indexedText = buildIndexedText(profile);
  const sentenceEmbeddings = firestore.collection('sentence_embeddings');

  function buildEmbeddingFields(text) {
    if (!vectorsByText.has(text)) {
      throw new Error('a concurrent save removed a stored vector that was to be reused');
    }
    const embedding = FieldValue.vector(vectorsByText.get(text));
    return { embedding, embedding_model: embeddingModel };
  }

  return runIfTextIsCurrent(firestore, profile, (transaction, { profileSnapshot, filters }) => {
    const sentenceIds = sentences.map(({ id }) => id);
    const storedIds = profileSnapshot.get('sentence_ids') ?? [];
    const reusesStoredEmbedding =
      profileSnapshot.get('indexed_text') === indexedText && !vectorsByText.has(indexedText);

    transaction.update(profileSnapshot.ref, {
      ...filters,
      ...(reusesStoredEmbedding ? {} : buildEmbeddingFields(indexedText)),
      indexed_text: indexedText,
      // A map, because the emulator answers an equality filter far faster than array-contains.
      keywords: Object.fromEntries(extractKeywords(indexedText).map((word) => [word, true])),
      sentence_ids: sentenceIds,
      index_state: 'indexed',
    });
    for (const sentence of sentences.filter(({ id }) => !storedIds.includes(id))) {
      const fields = {
        user_id: profile.userId,
        ...filters,
        ...buildEmbeddingFields(sentence.text),
      };
      transaction.set(sentenceEmbeddings.doc(sentence.id), fields);
    }
    for (const removedId of storedIds.filter((id) => !sentenceIds.includes(id))) {
      transaction.delete(sentenceEmbeddings.doc(removedId));
    }
  });
}

/** Removes everything derived from earlier text. index_state stays 'pending'. */
export function clearIndex(firestore, profile) {
  return runIfTextIsCurrent(firestore, profile, (transaction, { profileSnapshot }) => {
    transaction.update(profileSnapshot.ref, {
      embedding: FieldValue.delete(),
      embedding_model: FieldValue.delete(),
      indexed_text: FieldValue.delete(),
      keywords: FieldValue.delete(),
      sentence_ids: FieldValue.delete(),
    });
    getSentenceReferences(profileSnapshot).forEach((reference) => transaction.delete(reference));
  });
}

export function markIndexFailed(firestore, profile) {
  return runIfTextIsCurrent(firestore, profile, (transaction, { profileSnapshot }) => {
    if (profileSnapshot.get('index_state') === 'pending') {
      transaction.update(profileSnapshot.ref, { index_state: 'failed' });
    }
  });
}

/** Skips `applyWrites` if the profile was deleted, or saved with other text, since it was read. */
function runIfTextIsCurrent(firestore, profile, applyWrites) {
  return firestore.runTransaction(async (transaction) => {
    const stored = await readIndexFilters(firestore, transaction, profile.userId);
    const storedFields = stored.profileSnapshot.data();
    if (storedFields && hasSameText(parseProfile(storedFields), profile)) {
      applyWrites(transaction, stored);
    }
  });
}

function hasSameText(first, second) {
  return (
    isDeepStrictEqual(first.promptAnswers, second.promptAnswers) &&
    first.longText === second.longText
  );
}
