import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { MAX_JOINED_ROOM_COUNT } from '../../common/limits.js';
import { getSentenceReferences } from '../indexing/indexFilters.js';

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
    { fieldMask: ['room_ids', 'sentence_ids'] },
  );
  return {
    roomId,
    userId,
    isMember: membership.exists,
    reference: membership.ref,
    joinedRoomIds: profile.get('room_ids') ?? [],
    // Account deletion removes the profile before the memberships.
    indexReferences: profile.exists ? [profile.ref, ...getSentenceReferences(profile)] : [],
  };
}

export function addMembership(transaction, membership) {
  const { roomId, userId, reference, joinedRoomIds, indexReferences } = membership;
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
  for (const indexReference of indexReferences) {
    transaction.update(indexReference, { room_ids: FieldValue.arrayUnion(roomId) });
  }
}

export function removeMembership(transaction, { roomId, reference, indexReferences }) {
  transaction.delete(reference);
  for (const indexReference of indexReferences) {
    transaction.update(indexReference, { room_ids: FieldValue.arrayRemove(roomId) });
  }
}
