import { HttpsError } from 'firebase-functions/https';

import { getConversationId } from '../chat/conversations.js';

import { loadExcludedUserIds, loadPoolProfiles } from './candidatePool.js';

export async function getProfile({ firestore }, viewerId, { userId }) {
  const [excludedUserIds, viewerRoomIds] = await Promise.all([
    loadExcludedUserIds(firestore, viewerId),
    loadRoomIds(firestore, viewerId),
  ]);
  const [profile] = await loadPoolProfiles(firestore, [userId], { excludedUserIds });
  if (!profile) {
    // One refusal for every cause, so that the viewer cannot detect a block.
    throw new HttpsError('not-found', 'userId matches no profile in the candidate pool', {
      reason: 'profile_unavailable',
    });
  }

  const sharedRoomIds = profile.roomIds.filter((roomId) => viewerRoomIds.includes(roomId));
  return {
    displayName: profile.displayName,
    photoUrl: profile.photoUrl,
    promptAnswers: profile.promptAnswers,
    longText: profile.longText,
    sharedRooms: await Promise.all(sharedRoomIds.map((roomId) => loadRoom(firestore, roomId))),
    conversationId: getConversationId(viewerId, userId),
  };
}

async function loadRoomIds(firestore, userId) {
  const reference = firestore.collection('profiles').doc(userId);
  const [snapshot] = await firestore.getAll(reference, { fieldMask: ['room_ids'] });
  return snapshot.get('room_ids') ?? [];
}

async function loadRoom(firestore, roomId) {
  const snapshot = await firestore.collection('rooms').doc(roomId).get();
  return { roomId, name: snapshot.get('name') };
}
