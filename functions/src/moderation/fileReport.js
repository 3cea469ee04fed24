import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { buildIndexedText, parseProfile } from '../../common/profile.js';
import { runActiveUserTransaction } from '../auth/userStatus.js';
import { consumeRateLimitInTransaction, getRateLimitReference } from '../rateLimit.js';
import { getMembershipReference } from '../rooms/membership.js';

// Each returns `{ path, authorId, excerpt }`, or null if the reporter has no such target.
const TARGET_READERS = {
  profile: readProfileTarget,
  message: readMessageTarget,
  room: readRoomTarget,
};

export async function fileReport({ firestore }, reporterId, report) {
  const { targetType, targetId, category, note } = report;
  await runActiveUserTransaction(firestore, reporterId, async (transaction) => {
    const target = await TARGET_READERS[targetType](firestore, transaction, reporterId, report);
    if (!target || (await isBeingDeleted(firestore, transaction, target.authorId))) {
      throw new HttpsError('not-found', `targetId matches no ${targetType} of this reporter`, {
        reason: 'report_target_not_found',
      });
    }
    const rateLimit = await transaction.get(getRateLimitReference(firestore, 'report', reporterId));
    consumeRateLimitInTransaction(transaction, 'report', rateLimit);

    transaction.create(firestore.collection('reports').doc(), {
      reporter_id: reporterId,
      target_type: targetType,
      target_id: targetId,
      target_path: target.path,
      target_author_id: target.authorId,
      excerpt: target.excerpt,
      category,
      note: note ?? '',
      status: 'open',
      created_at: FieldValue.serverTimestamp(),
    });
  });
}

async function readProfileTarget(firestore, transaction, reporterId, { targetId }) {
  const snapshot = await transaction.get(firestore.collection('profiles').doc(targetId));
  if (!snapshot.exists) {
    return null;
  }
  const profile = parseProfile(snapshot.data());
  const excerpt = `${profile.displayName}\n${buildIndexedText(profile)}`;
  return { path: snapshot.ref.path, authorId: targetId, excerpt };
}

async function readMessageTarget(firestore, transaction, reporterId, { targetId, conversationId }) {
  const conversationReference = firestore.collection('conversations').doc(conversationId);
  const [conversation, message] = await transaction.getAll(
    conversationReference,
    conversationReference.collection('messages').doc(targetId),
  );
  // participant_ids, unlike visible_user_ids, still lists a reporter who has blocked the sender.
  if (!message.exists || !conversation.get('participant_ids').includes(reporterId)) {
    return null;
  }
  const { sender_id: authorId, body: excerpt } = message.data();
  return { path: message.ref.path, authorId, excerpt };
}

async function readRoomTarget(firestore, transaction, reporterId, { targetId }) {
  const [room, membership] = await transaction.getAll(
    firestore.collection('rooms').doc(targetId),
    getMembershipReference(firestore, targetId, reporterId),
  );
  if (!membership.exists) {
    return null;
  }
  const excerpt = `${room.get('name')}\n${room.get('description')}`;
  return { path: room.ref.path, authorId: room.get('creator_id'), excerpt };
}

// A report filed during the author's deletion would keep a copy of their id and text.
async function isBeingDeleted(firestore, transaction, userId) {
  const user = await transaction.get(firestore.collection('users').doc(userId));
  return user.get('status') === 'deleting';
}
