import { HttpsError } from 'firebase-functions/https';

import { consumeRateLimitInTransaction, getRateLimitReference } from '../rateLimit.js';

import { deleteRoomCode, findUnusedCodeReference } from './roomCodes.js';

export async function archiveRoom({ firestore }, userId, { roomId }) {
  await firestore.runTransaction(async (transaction) => {
    const room = await readOwnRoom(firestore, transaction, roomId, userId);
    await deleteRoomCode(firestore, transaction, roomId);
    transaction.update(room.ref, { archived: true });
  });
}

export function rotateRoomCode({ firestore }, userId, { roomId }) {
  return firestore.runTransaction(async (transaction) => {
    const room = await readOwnRoom(firestore, transaction, roomId, userId);
    if (room.get('archived')) {
      throw new HttpsError('failed-precondition', 'room is archived', { reason: 'room_archived' });
    }
    const rateLimit = await transaction.get(
      getRateLimitReference(firestore, 'roomCodeRotation', userId),
    );
    const codeReference = await findUnusedCodeReference(firestore, transaction);
    await deleteRoomCode(firestore, transaction, roomId);
    consumeRateLimitInTransaction(transaction, 'roomCodeRotation', rateLimit);
    transaction.create(codeReference, { room_id: roomId });
    return { code: codeReference.id };
  });
}

async function readOwnRoom(firestore, transaction, roomId, userId) {
  const room = await transaction.get(firestore.collection('rooms').doc(roomId));
  if (room.get('creator_id') !== userId) {
    throw new HttpsError('permission-denied', 'user is not the creator of roomId', {
      reason: 'not_room_creator',
    });
  }
  return room;
}
