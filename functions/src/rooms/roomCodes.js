import { randomInt } from 'node:crypto';

import { ROOM_CODE_LENGTH } from '../../common/limits.js';

// Omits 0, O, 1, I and L, which are confused when read from a slide.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Returns the reference of a random room_codes document that does not exist yet. */
export async function findUnusedCodeReference(firestore, transaction) {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const code = Array.from({ length: ROOM_CODE_LENGTH }, pickCharacter).join('');
  const snapshot = await transaction.get(firestore.collection('room_codes').doc(code));
  return snapshot.exists ? findUnusedCodeReference(firestore, transaction) : snapshot.ref;
}

/** Reads and then deletes, so it must come after the transaction's other reads. */
export async function deleteRoomCode(firestore, transaction, roomId) {
  const codes = firestore.collection('room_codes').where('room_id', '==', roomId);
  const { docs } = await transaction.get(codes);
  docs.forEach(({ ref }) => transaction.delete(ref));
}
