import { z } from 'zod';

const photoIdSchema = z.uuid();

/** Answers GET /{photoId}. The random id is the only access control. */
export async function servePhoto({ photoStore }, request, response) {
  const { data: photoId } = photoIdSchema.safeParse(request.path.split('/').at(-1));
  const bytes = photoId && (await photoStore.read(photoId));
  if (!bytes) {
    response.sendStatus(404);
    return;
  }
  // "private" keeps a deleted photo out of shared caches. A new photo always gets a new id.
  response.set('Cache-Control', 'private, max-age=86400, immutable');
  response.type('image/jpeg').send(bytes);
}
