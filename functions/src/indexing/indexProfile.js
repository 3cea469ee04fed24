import pRetry from 'p-retry';

import { buildIndexedText, meetsFindabilityThreshold, parseProfile } from '../../common/profile.js';
import { createHashId } from '../hashId.js';
import { logFailure } from '../logFailure.js';
import { consumeRateLimit } from '../rateLimit.js';
import { runWithTimeout } from '../runWithTimeout.js';

import { syncIndexFilters } from './indexFilters.js';
import { clearIndex, markIndexFailed, writeIndex } from './indexWrites.js';
import { splitSentences } from './sentences.js';

const EMBEDDING_TIMEOUT_MS = 20_000;
const RETRY_OPTIONS = { retries: 3, minTimeout: 1000, factor: 2 };

export async function handleProfileSave(dependencies, userId) {
  await syncIndexFilters(dependencies, userId);
  await indexPendingProfile(dependencies, userId);
}

async function indexPendingProfile(dependencies, userId) {
  const { firestore } = dependencies;
  const snapshot = await firestore.collection('profiles').doc(userId).get();
  if (snapshot.get('index_state') !== 'pending') {
    return;
  }
  const profile = parseProfile(snapshot.data());
  if (!meetsFindabilityThreshold(profile)) {
    await clearIndex(firestore, profile);
    return;
  }

  try {
    await consumeRateLimit(firestore, 'indexing', userId);
    await indexProfile(dependencies, profile);
  } catch (error) {
    logFailure('indexProfile', error);
    await markIndexFailed(firestore, profile);
  }
}

/** Embeds and stores the text of a findable profile, with three retries. */
export function indexProfile({ firestore, matcher }, profile) {
  const { embeddingModel } = matcher;
  const indexedText = buildIndexedText(profile);
  // The id is derived from the sentence, so a stored id means that it needs no new embedding.
  const sentences = splitSentences(indexedText).map((text) => ({
    id: createHashId(profile.userId, embeddingModel, text),
    text,
  }));

  return pRetry(async () => {
    const snapshot = await firestore.collection('profiles').doc(profile.userId).get();
    const storedIds = new Set(snapshot.get('sentence_ids'));
    const hasCurrentEmbedding =
      snapshot.get('indexed_text') === indexedText &&
      snapshot.get('embedding_model') === embeddingModel;
    const vectorsByText = await embedTexts(matcher, [
      ...(hasCurrentEmbedding ? [] : [indexedText]),
      ...sentences.filter(({ id }) => !storedIds.has(id)).map(({ text }) => text),
    ]);
    await writeIndex(firestore, profile, { embeddingModel, sentences, vectorsByText });
  }, RETRY_OPTIONS);
}

async function embedTexts(matcher, texts) {
  if (texts.length === 0) {
    return new Map();
  }
  const vectors = await runWithTimeout(EMBEDDING_TIMEOUT_MS, (signal) =>
    matcher.embedTexts(texts, { signal }),
  );
  return new Map(texts.map((text, index) => [text, vectors[index]]));
}
