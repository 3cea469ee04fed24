import { FieldValue } from 'firebase-admin/firestore';

import { runActiveUserTransaction } from '../auth/userStatus.js';
import { consumeRateLimit } from '../rateLimit.js';

import { addMembership, readMembership } from './membership.js';
import { findUnusedCodeReference } from './roomCodes.js';

export async function createRoom({ firestore }, userId, { name, description }) {
  await consumeRateLimit(firestore, 'roomCreation', userId);
  const roomReference = firestore.collection('rooms').doc();
  const roomId = roomReference.id;

  return runActiveUserTransaction(firestore, userId, async (transaction) => {
    const codeReference = await findUnusedCodeReference(firestore, transaction);
    addMembership(transaction, await readMembership(firestore, transaction, roomId, userId));
    // The code has its own document because members can read the room, and only the creator the code.
    transaction.create(codeReference, { room_id: roomId });
    transaction.create(roomReference, {
      name,
      description: description ?? '',
      creator_id: userId,
      archived: false,
      member_count: 1,
      created_at: FieldValue.serverTimestamp(),
    });
    return { roomId, code: codeReference.id };
  });
}
