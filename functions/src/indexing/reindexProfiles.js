import pMap from 'p-map';

import { meetsFindabilityThreshold, parseProfile } from '../../common/profile.js';
import { logFailure } from '../logFailure.js';

import { indexProfile } from './indexProfile.js';

const CONCURRENCY = 8;

/** Indexes every findable profile that is not indexed with the matcher's embedding model. */
export async function reindexProfiles(dependencies) {
  const { firestore, matcher } = dependencies;
  const profiles = firestore.collection('profiles').select('index_state', 'embedding_model');
  const outdatedProfiles = (await profiles.get()).docs.filter(
    (snapshot) =>
      snapshot.get('index_state') !== 'indexed' ||
      snapshot.get('embedding_model') !== matcher.embeddingModel,
  );

  const counts = { indexedCount: 0, failedCount: 0 };
  async function reindexProfile({ ref }) {
    const snapshot = await ref.get();
    const profile = snapshot.exists && parseProfile(snapshot.data());
    if (!profile || !meetsFindabilityThreshold(profile)) {
      return;
    }
    try {
      await indexProfile(dependencies, profile);
      counts.indexedCount += 1;
    } catch (error) {
      logFailure('indexProfile', error);
      counts.failedCount += 1;
    }
  }
  await pMap(outdatedProfiles, reindexProfile, { concurrency: CONCURRENCY });
  return counts;
}
