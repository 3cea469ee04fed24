import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { MAX_JOINED_ROOM_COUNT } from '../../common/limits.js';
import { querySentenceEmbeddings } from '../indexing/indexFilters.js';

/** firestore.rules builds the same id. */
export function getMembershipReference(firestore, roomId, userId) {
  return firestore.collection('room_members').doc(`${roomId}_${userId}`);
}

export async function assertRoomMember(firestore, roomId, userId) {
  const membership = await getMembershipReference(firestore, roomId, userId).get();
  if (!membership.exists) {
    throw new HttpsError('permission-denied', 'user is not a member of roomId', {
      reason: 'not_room_member',
    });
  }
}

/**
 * Reads what joining or leaving writes: the membership, and the profile and sentence embeddings,
 * which carry room_ids. Reading the profile orders the change against a concurrent indexing run.
 */
export async function readMembership(firestore, transaction, roomId, userId) {
  const [membership, profile] = await transaction.getAll(
    getMembershipReference(firestore, roomId, userId),
    firestore.collection('profiles').doc(userId),
    { fieldMask: ['room_ids'] },
  );
  const sentences = await transaction.get(querySentenceEmbeddings(firestore, userId).select());
  return {
    roomId,
    userId,
    isMember: membership.exists,
    reference: membership.ref,
    joinedRoomIds: profile.get('room_ids') ?? [],
    // Account deletion removes the profile before the memberships.
    indexedDocuments: [profile, ...sentences.docs].filter((snapshot) => snapshot.exists),
  };
}

export function addMembership(transaction, membership) {
  const { roomId, userId, reference, joinedRoomIds, indexedDocuments } = membership;
  if (joinedRoomIds.length >= MAX_JOINED_ROOM_COUNT) {
    throw new HttpsError('failed-precondition', `user is in ${MAX_JOINED_ROOM_COUNT} rooms`, {
      reason: 'too_many_rooms',
    });
  }
  transaction.set(reference, {
    room_id: roomId,
    user_id: userId,
    joined_at: FieldValue.serverTimestamp(),
  });
  for (const { ref } of indexedDocuments) {
    transaction.update(ref, { room_ids: FieldValue.arrayUnion(roomId) });
  }
}

export function removeMembership(transaction, { roomId, reference, indexedDocuments }) {
  transaction.delete(reference);
  for (const { ref } of indexedDocuments) {
    transaction.update(ref, { room_ids: FieldValue.arrayRemove(roomId) });
  }
}
