import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { buildIndexedText } from '../../common/profile.js';
import { FALLBACK_REASON } from '../../common/search.js';
import { assertUserStatus } from '../auth/userStatus.js';
import { deleteQueryResults } from '../bulkWrites.js';
import { createHashId } from '../hashId.js';
import { loadExcludedUserIds, loadPoolProfiles } from '../profiles/candidatePool.js';
import { assertRoomMember } from '../rooms/membership.js';

import { formatResult } from './searchResult.js';
import { verifyEvidence } from './verifyEvidence.js';

const hashProfileText = (profile) => createHashId(buildIndexedText(profile));

/** Stores the search, without any match whose account stopped being active while it ran. */
export function saveSearch(firestore, userId, { query, roomId, isFallback, matches }) {
  const searchReference = firestore.collection('searches').doc();
  const userIds = [userId, ...matches.map(({ profile }) => profile.userId)];

  return firestore.runTransaction(async (transaction) => {
    const [searcher, ...candidates] = await transaction.getAll(
      ...userIds.map((id) => firestore.collection('users').doc(id)),
    );
    assertUserStatus(searcher);
    const activeMatches = matches.filter(
      (_, index) => candidates[index].get('status') === 'active',
    );

    transaction.set(searchReference, {
      user_id: userId,
      query,
      room_id: roomId,
      is_fallback: isFallback,
      created_at: FieldValue.serverTimestamp(),
    });
    activeMatches.forEach(({ profile, score, reason, evidence }, index) => {
      transaction.set(searchReference.collection('results').doc(String(index + 1)), {
        search_id: searchReference.id,
        user_id: userId,
        candidate_id: profile.userId,
        rank: index + 1,
        score,
        reason,
        evidence,
        text_hash: hashProfileText(profile),
      });
    });
    return { searchId: searchReference.id, matches: activeMatches };
  });
}

export async function getSearchResults({ firestore }, userId, { searchId }) {
  const search = await firestore.collection('searches').doc(searchId).get();
  assertSearchOwner(search, userId);
  const roomId = search.get('room_id');
  if (roomId) {
    await assertRoomMember(firestore, roomId, userId);
  }

  const [{ docs }, excludedUserIds] = await Promise.all([
    search.ref.collection('results').orderBy('rank').get(),
    loadExcludedUserIds(firestore, userId),
  ]);
  const storedResults = new Map(docs.map((result) => [result.get('candidate_id'), result.data()]));
  const profiles = await loadPoolProfiles(firestore, [...storedResults.keys()], {
    excludedUserIds,
    roomId,
  });
  return {
    searchId,
    isFallback: search.get('is_fallback'),
    results: profiles.map((profile) => refreshResult(storedResults.get(profile.userId), profile)),
  };
}

export async function deleteSearch({ firestore }, userId, { searchId }) {
  const search = await firestore.collection('searches').doc(searchId).get();
  if (search.exists) {
    assertSearchOwner(search, userId);
    await deleteQueryResults(search.ref.collection('results'));
    await search.ref.delete();
  }
}

// A reason can paraphrase any part of the profile, so it is withdrawn after any edit of the text.
function refreshResult(storedResult, profile) {
  const isTextUnchanged = storedResult.text_hash === hashProfileText(profile);
  return formatResult({
    profile,
    reason: isTextUnchanged ? storedResult.reason : FALLBACK_REASON,
    evidence: verifyEvidence(storedResult.evidence, profile),
  });
}

function assertSearchOwner(searchSnapshot, userId) {
  if (searchSnapshot.get('user_id') !== userId) {
    throw new HttpsError('not-found', 'searchId matches no search of this user', {
      reason: 'search_not_found',
    });
  }
}
