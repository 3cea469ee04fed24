import { HttpsError } from 'firebase-functions/https';
import pTimeout from 'p-timeout';

import { runActiveUserTransaction } from '../auth/userStatus.js';
import { logFailure } from '../logFailure.js';
import { consumeRateLimit } from '../rateLimit.js';

import { encodePhoto } from './encodePhoto.js';

const PHOTO_STORE_TIMEOUT_MS = 8000;

export async function uploadPhoto(dependencies, userId, { imageBase64 }) {
  const { firestore, photoStore } = dependencies;
  const jpegBytes = await encodePhoto(Buffer.from(imageBase64, 'base64'));
  await consumeRateLimit(firestore, 'photoUpload', userId);

  const photoId = await awaitPhotoStore(photoStore.put(userId, jpegBytes));
  const photoUrl = photoStore.url(photoId);
  const previousPhotoId = await replacePhotoFields(firestore, userId, { photoId, photoUrl }).catch(
    async (error) => {
      await awaitPhotoStore(photoStore.delete(photoId));
      throw error;
    },
  );
  if (previousPhotoId) {
    await awaitPhotoStore(photoStore.delete(previousPhotoId));
  }
  return { photoUrl };
}

export async function deletePhoto({ firestore, photoStore }, userId) {
  await deleteStoredPhotos(photoStore, userId);
  await replacePhotoFields(firestore, userId, { photoId: null, photoUrl: null });
}

/** Deletes every file of the user, including one that an interrupted upload left unreferenced. */
export async function deleteStoredPhotos(photoStore, userId) {
  const photoIds = await awaitPhotoStore(photoStore.listIds(userId));
  await awaitPhotoStore(Promise.all(photoIds.map((photoId) => photoStore.delete(photoId))));
}

/** Returns the profile's previous photo_id. */
function replacePhotoFields(firestore, userId, { photoId, photoUrl }) {
  return runActiveUserTransaction(firestore, userId, async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('profiles').doc(userId));
    transaction.update(snapshot.ref, { photo_id: photoId, photo_url: photoUrl });
    return snapshot.get('photo_id');
  });
}

async function awaitPhotoStore(operation) {
  try {
    return await pTimeout(operation, { milliseconds: PHOTO_STORE_TIMEOUT_MS });
  } catch (error) {
    logFailure('photoStore', error);
    throw new HttpsError('unavailable', 'photo store request failed or timed out', {
      reason: 'photo_store_unavailable',
    });
  }
}
