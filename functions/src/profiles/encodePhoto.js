import { HttpsError } from 'firebase-functions/https';
import sharp from 'sharp';

import { MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE_PIXELS } from '../../common/limits.js';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** Returns an upright, square JPEG without metadata. */
export async function encodePhoto(bytes) {
  // Checked first, so that none of sharp's other decoders (SVG, TIFF, HEIF) parses an upload.
  const hasSignature = (signature) => bytes.subarray(0, signature.length).equals(signature);
  if (![JPEG_SIGNATURE, PNG_SIGNATURE].some(hasSignature)) {
    throwUnsupportedPhoto();
  }

  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUnsupportedPhoto);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new HttpsError(
      'invalid-argument',
      `imageBase64: ${width} x ${height} pixels exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`,
      { reason: 'photo_too_many_pixels' },
    );
  }

  return image
    .resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(throwUnsupportedPhoto);
}

function throwUnsupportedPhoto() {
  throw new HttpsError('invalid-argument', 'imageBase64: expected a complete JPEG or PNG file', {
    reason: 'photo_unsupported',
  });
}
