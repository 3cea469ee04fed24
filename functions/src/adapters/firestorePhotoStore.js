import { randomUUID } from 'node:crypto';

/** Returns a PhotoStore on the server-only `photos` collection. The `photo` function serves it. */
export function createFirestorePhotoStore({ firestore, functionsUrl }) {
  const photos = firestore.collection('photos');
  return {
    async put(userId, bytes) {
      const photoId = randomUUID();
      await photos.doc(photoId).create({ user_id: userId, bytes });
      return photoId;
    },
    url(photoId) {
      return `${functionsUrl}/photo/${photoId}`;
    },
    async read(photoId) {
      return (await photos.doc(photoId).get()).get('bytes') ?? null;
    },
    async delete(photoId) {
      await photos.doc(photoId).delete();
    },
    async listIds(userId) {
      const { docs } = await photos.where('user_id', '==', userId).select().get();
      return docs.map((snapshot) => snapshot.id);
    },
  };
}
