import { deleteSignInRecords } from '../auth/signInCodes.js';
import { deleteQueryResults, updateQueryResults } from '../bulkWrites.js';
import { deleteStoredPhotos } from '../profiles/profilePhoto.js';
import { deleteRateLimits } from '../rateLimit.js';
import { leaveRoom } from '../rooms/leaveRoom.js';

import { clearConversations } from './clearConversations.js';

/**
 * Every step is safe to repeat, and the user document goes last, so an interrupted deletion is
 * completed by calling again. The status change comes first: it ends all other reads and writes.
 */
export async function deleteAccount(dependencies, userId) {
  const { firestore, photoStore } = dependencies;
  const userReference = firestore.collection('users').doc(userId);

  await userReference.update({ status: 'deleting' });
  await firestore.collection('profiles').doc(userId).delete();
  await deleteRelatedDocuments(firestore, userId);
  await leaveAllRooms(dependencies, userId);
  await clearConversations(firestore, userId);
  await anonymizeReports(firestore, userId);
  await deleteStoredPhotos(photoStore, userId);
  await deleteRateLimits(firestore, userId);
  await deleteAuthAccount(dependencies, userId);
  await userReference.delete();
}

function deleteRelatedDocuments(firestore, userId) {
  return deleteQueryResults(
    firestore.collection('sentence_embeddings').where('user_id', '==', userId),
    firestore.collection('searches').where('user_id', '==', userId),
    firestore.collectionGroup('results').where('user_id', '==', userId),
    firestore.collectionGroup('results').where('candidate_id', '==', userId),
    firestore.collection('blocks').where('blocker_id', '==', userId),
    firestore.collection('blocks').where('blocked_id', '==', userId),
    firestore.collection('read_markers').where('user_id', '==', userId),
    firestore.collection('push_tokens').where('user_id', '==', userId),
  );
}

async function leaveAllRooms(dependencies, userId) {
  const memberships = dependencies.firestore.collection('room_members');
  const { docs } = await memberships.where('user_id', '==', userId).get();
  for (const membership of docs) {
    await leaveRoom(dependencies, userId, { roomId: membership.get('room_id') });
  }
}

async function anonymizeReports(firestore, userId) {
  const reports = firestore.collection('reports');
  await updateQueryResults(reports.where('reporter_id', '==', userId), {
    reporter_id: null,
    note: '',
  });
  // The reporter's note is cleared too, since it usually names or quotes the author.
  await updateQueryResults(reports.where('target_author_id', '==', userId), {
    target_id: null,
    target_path: null,
    target_author_id: null,
    excerpt: '',
    note: '',
  });
}

async function deleteAuthAccount(dependencies, userId) {
  const { auth } = dependencies;
  const [account] = (await auth.getUsers([{ uid: userId }])).users;
  if (account?.email) {
    await deleteSignInRecords(dependencies, account.email);
  }
  if (account) {
    await auth.deleteUser(userId);
  }
}
