import { z } from 'zod';

import { normalizeLine, normalizeText } from '../common/text.js';

// Bounds the cost of normalization, which runs before a field's own limit is checked.
const MAX_RAW_TEXT_LENGTH = 20_000;

export const rawTextSchema = z.string().max(MAX_RAW_TEXT_LENGTH);

export const emptyPayloadSchema = z.object({});

/** One segment of a document path. Firestore reserves ids that start with two underscores. */
export const documentIdSchema = z
  .string()
  .regex(/^(?!__)[\w-]{1,128}$/, 'expected 1 to 128 letters, digits, "_" or "-"');

export const userIdPayloadSchema = z.object({ userId: documentIdSchema });

export function createTextSchema(minLength, maxLength) {
  return rawTextSchema.transform(normalizeText).pipe(createLengthSchema(minLength, maxLength));
}

export function createLineSchema(minLength, maxLength) {
  return rawTextSchema.transform(normalizeLine).pipe(createLengthSchema(minLength, maxLength));
}

// zod's min() and max() count code points, whereas the app and the rules count UTF-16 code units.
function createLengthSchema(minLength, maxLength) {
  return z.string().refine(({ length }) => length >= minLength && length <= maxLength, {
    message: `expected ${minLength} to ${maxLength} UTF-16 code units`,
  });
}
