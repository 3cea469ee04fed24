import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { buildIndexedText, parseProfile } from '../../common/profile.js';

import { querySentenceEmbeddings, readIndexFilters } from './indexFilters.js';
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

  return runIfTextIsCurrent(firestore, profile, (transaction, stored) => {
    const { profileSnapshot, filters, sentenceIds } = stored;
    const hasCurrentEmbedding =
      profileSnapshot.get('indexed_text') === indexedText && !vectorsByText.has(indexedText);
    transaction.update(profileSnapshot.ref, {
      ...filters,
      ...(hasCurrentEmbedding ? {} : buildEmbeddingFields(indexedText)),
      indexed_text: indexedText,
      keywords: extractKeywords(indexedText),
      index_state: 'indexed',
    });

    const newSentences = sentences.filter(({ id }) => !sentenceIds.includes(id));
    for (const { id, text } of newSentences) {
      const fields = { user_id: profile.userId, ...filters, ...buildEmbeddingFields(text) };
      transaction.set(sentenceEmbeddings.doc(id), fields);
    }
    const removedIds = sentenceIds.filter(
      (id) => !sentences.some((sentence) => sentence.id === id),
    );
    removedIds.forEach((id) => transaction.delete(sentenceEmbeddings.doc(id)));
  });
}

/** Removes everything derived from earlier text. index_state stays 'pending'. */
export function clearIndex(firestore, profile) {
  return runIfTextIsCurrent(firestore, profile, (transaction, { profileSnapshot, sentenceIds }) => {
    transaction.update(profileSnapshot.ref, {
      embedding: FieldValue.delete(),
      embedding_model: FieldValue.delete(),
      indexed_text: FieldValue.delete(),
      keywords: FieldValue.delete(),
    });
    for (const id of sentenceIds) {
      transaction.delete(firestore.collection('sentence_embeddings').doc(id));
    }
  });
}

export function markIndexFailed(firestore, profile) {
  return runIfTextIsCurrent(firestore, profile, (transaction, { profileSnapshot }) => {
    if (profileSnapshot.get('index_state') === 'pending') {
      transaction.update(profileSnapshot.ref, { index_state: 'failed' });
    }
  });
}

/** Skips `write` if the profile was deleted, or saved with other text, since `profile` was read. */
function runIfTextIsCurrent(firestore, profile, write) {
  const { userId } = profile;
  return firestore.runTransaction(async (transaction) => {
    const { profileSnapshot, filters } = await readIndexFilters(firestore, transaction, userId);
    if (!profileSnapshot.exists || !hasSameText(parseProfile(profileSnapshot.data()), profile)) {
      return;
    }
    const { docs } = await transaction.get(querySentenceEmbeddings(firestore, userId).select());
    write(transaction, { profileSnapshot, filters, sentenceIds: docs.map(({ id }) => id) });
  });
}

function hasSameText(first, second) {
  return (
    isDeepStrictEqual(first.promptAnswers, second.promptAnswers) &&
    first.longText === second.longText
  );
}
