import { FieldValue } from 'firebase-admin/firestore';

import { readMembership, removeMembership } from './membership.js';
import { deleteRoomCode } from './roomCodes.js';

export async function leaveRoom({ firestore }, userId, { roomId }) {
  await firestore.runTransaction(async (transaction) => {
    const membership = await readMembership(firestore, transaction, roomId, userId);
    if (!membership.isMember) {
      return;
    }
    const room = await transaction.get(firestore.collection('rooms').doc(roomId));
    if (room.get('creator_id') === userId) {
      await transferRoom(firestore, transaction, room);
    }
    removeMembership(transaction, membership);
    transaction.update(room.ref, { member_count: FieldValue.increment(-1) });
  });
}

/** Passes the room to its earliest other member, or archives it if there is none. */
async function transferRoom(firestore, transaction, room) {
  const members = firestore.collection('room_members').where('room_id', '==', room.id);
  const { docs } = await transaction.get(members.orderBy('joined_at').limit(2));
  const successor = docs.find((member) => member.get('user_id') !== room.get('creator_id'));
  if (successor) {
    transaction.update(room.ref, { creator_id: successor.get('user_id') });
    return;
  }
  await deleteRoomCode(firestore, transaction, room.id);
  transaction.update(room.ref, { creator_id: null, archived: true });
}
