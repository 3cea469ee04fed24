import { isDeepStrictEqual } from 'node:util';

import { onDocumentWritten } from 'firebase-functions/firestore';

import { DEFAULT_RUNTIME_OPTIONS } from './runtimeOptions.js';

/**
 * Defines a trigger that runs `handler(dependencies, userId)` when a write to
 * {collectionName}/{userId} sets or changes one of `fields`. Events arrive at least once and in
 * any order, so the handler gets no event data and reads the live documents.
 */
export function createFieldTrigger(
  dependencies,
  { collectionName, fields, handler, runtimeOptions },
) {
  const document = `${collectionName}/{userId}`;
  const options = { ...DEFAULT_RUNTIME_OPTIONS, ...runtimeOptions, document, retry: true };
  return onDocumentWritten(options, async ({ data: { before, after }, params }) => {
    const hasChanged = (field) => !isDeepStrictEqual(before.get(field), after.get(field));
    if (after.exists && fields.some(hasChanged)) {
      await handler(dependencies, params.userId);
    }
  });
}
