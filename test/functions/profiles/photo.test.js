import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { createFirestorePhotoStore } from '../../../functions/src/adapters/firestorePhotoStore.js';
import { hangRequest, rejectRequest } from '../../support/faults.js';
import { PNG_BASE64 } from '../../support/images.js';
import { fillRateLimit } from '../../support/rateLimits.js';
import { expectRefusal, setUpServer } from '../../support/server.js';
import { createUser } from '../../support/users.js';

const PNG = Buffer.from(PNG_BASE64, 'base64');
const server = setUpServer();
let user;

beforeEach(async () => {
  server.photoStore = createFirestorePhotoStore({
    firestore: server.firestore,
    functionsUrl: 'https://functions.example',
  });
  user = await createUser(server);
});

const uploadPhoto = (bytes) =>
  server.callFunction('uploadPhoto', user, { imageBase64: bytes.toString('base64') });

/** The stored left half is black. Orientation 6 displays that half on top. */
function createRotatedJpeg() {
  return sharp({ create: { width: 400, height: 800, channels: 3, background: 'black' } })
    .extend({ right: 400, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
    .jpeg()
    .toBuffer();
}

async function readStoredImage() {
  const { photo_id: photoId } = await server.readDocument(`profiles/${user.id}`);
  return sharp(await server.photoStore.read(photoId));
}

function createPngDeclaringSide(side) {
  const bytes = Buffer.from(PNG);
  bytes.writeUInt32BE(side, 16);
  bytes.writeUInt32BE(side, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

test('stores a PNG as a 512 px JPEG', async () => {
  await uploadPhoto(PNG);

  const image = await readStoredImage();
  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
});

test('applies the EXIF orientation', async () => {
  await uploadPhoto(await createRotatedJpeg());

  const pixels = await (await readStoredImage()).greyscale().raw().toBuffer();
  expect({ topRight: pixels[511], bottomLeft: pixels.at(-512) }).toEqual({
    topRight: 0,
    bottomLeft: 255,
  });
});

test('removes EXIF data, which holds the GPS position', async () => {
  await uploadPhoto(await createRotatedJpeg());

  expect(await (await readStoredImage()).metadata()).not.toHaveProperty('exif');
});

test.each([
  ['6 MB', Buffer.concat([PNG, Buffer.alloc(6 * 1024 * 1024)]), 'photo_too_large'],
  ['30,000 x 30,000 declared pixels', createPngDeclaringSide(30_000), 'photo_too_many_pixels'],
  ['HEIC', Buffer.from('000000186674797068656963', 'hex'), 'photo_unsupported'],
  ['SVG', Buffer.from('<svg width="9" height="9"/>'), 'photo_unsupported'],
  ['a truncated PNG', PNG.subarray(0, 20), 'photo_unsupported'],
])('refuses %s', async (_, bytes, reason) => {
  await expectRefusal(uploadPhoto(bytes), reason);
});

test('deletes the previous photo', async () => {
  await uploadPhoto(PNG);

  const { photoUrl } = await uploadPhoto(PNG);

  expect((await server.photoStore.listIds(user.id)).map(server.photoStore.url)).toEqual([photoUrl]);
});

test('deletePhoto removes the file and the URL', async () => {
  await uploadPhoto(PNG);

  await server.callFunction('deletePhoto', user);

  expect(await server.readCollection('photos')).toEqual([]);
  expect(await server.readDocument(`profiles/${user.id}`)).toMatchObject({ photo_url: null });
});

test.each([
  ['fails', rejectRequest],
  ['hangs', hangRequest],
])('refuses the upload when the photo store %s', async (_, put) => {
  server.photoStore.put = put;

  await expectRefusal(uploadPhoto(PNG), 'photo_store_unavailable');
});

test('refuses an upload past the hourly limit', async () => {
  await fillRateLimit(server, 'photoUpload', user.id);

  await expectRefusal(uploadPhoto(PNG), 'rate_limited');
});
