import { meetsFindabilityThreshold, parseProfile } from '../../common/profile.js';

// The fields that parseProfile reads. The embedding and the keywords are most of the document.
const PROFILE_FIELDS = [
  'user_id',
  'display_name',
  'photo_url',
  'prompt_answers',
  'long_text',
  'find_me',
  'index_state',
  'room_ids',
];

/** Returns a Set of `viewerId`, everyone they blocked and everyone who blocked them. */
export async function loadExcludedUserIds(firestore, viewerId) {
  const blocks = firestore.collection('blocks').select('blocker_id', 'blocked_id');
  const [ownBlocks, blocksByOthers] = await Promise.all([
    blocks.where('blocker_id', '==', viewerId).get(),
    blocks.where('blocked_id', '==', viewerId).get(),
  ]);
  return new Set([
    viewerId,
    ...ownBlocks.docs.map((block) => block.get('blocked_id')),
    ...blocksByOthers.docs.map((block) => block.get('blocker_id')),
  ]);
}

/**
 * Applies the candidate pool to the live documents of a user who is not excluded by a block.
 * Only a new search sets `requiresIndex`, so that editing a profile makes nobody unavailable.
 */
export function isInCandidatePool(userSnapshot, profileSnapshot, { roomId, requiresIndex } = {}) {
  if (userSnapshot.get('status') !== 'active' || !profileSnapshot.exists) {
    return false;
  }
  const profile = parseProfile(profileSnapshot.data());
  return (
    profile.findMe &&
    meetsFindabilityThreshold(profile) &&
    (!roomId || profile.roomIds.includes(roomId)) &&
    (!requiresIndex || profile.indexState === 'indexed')
  );
}

/** Returns the profiles of those `userIds` that are in the candidate pool, in the same order. */
export async function loadPoolProfiles(firestore, userIds, { excludedUserIds, ...poolOptions }) {
  const includedIds = userIds.filter((userId) => !excludedUserIds.has(userId));
  if (includedIds.length === 0) {
    return [];
  }
  const readDocuments = (collectionName, fieldMask) =>
    firestore.getAll(
      ...includedIds.map((userId) => firestore.collection(collectionName).doc(userId)),
      { fieldMask },
    );
  const [userSnapshots, profileSnapshots] = await Promise.all([
    readDocuments('users', ['status']),
    readDocuments('profiles', PROFILE_FIELDS),
  ]);
  return profileSnapshots
    .filter((snapshot, index) => isInCandidatePool(userSnapshots[index], snapshot, poolOptions))
    .map((snapshot) => parseProfile(snapshot.data()));
}
