import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Returns a PhotoStore on files named {photoId}.{userId}.jpg, with their bytes cached in memory.
 * The directory decides what exists, because each emulated function has its own process.
 */
export function createFilePhotoStore({ directory, functionsUrl }) {
  mkdirSync(directory, { recursive: true });
  const bytesByPhotoId = new Map();

  async function findFilePath(photoId) {
    const fileName = (await readdir(directory)).find((name) => name.startsWith(`${photoId}.`));
    return fileName ? path.join(directory, fileName) : null;
  }

  return {
    async put(userId, bytes) {
      const photoId = randomUUID();
      await writeFile(path.join(directory, `${photoId}.${userId}.jpg`), bytes);
      return photoId;
    },
    url(photoId) {
      return `${functionsUrl}/photo/${photoId}`;
    },
    async read(photoId) {
      const filePath = await findFilePath(photoId);
      if (!filePath) {
        return null;
      }
      if (!bytesByPhotoId.has(photoId)) {
        bytesByPhotoId.set(photoId, await readFile(filePath));
      }
      return bytesByPhotoId.get(photoId);
    },
    async delete(photoId) {
      bytesByPhotoId.delete(photoId);
      const filePath = await findFilePath(photoId);
      if (filePath) {
        await rm(filePath, { force: true });
      }
    },
    async listIds(userId) {
      return (await readdir(directory))
        .filter((name) => name.endsWith(`.${userId}.jpg`))
        .map((name) => name.split('.')[0]);
    },
  };
}
