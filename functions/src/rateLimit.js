import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { HOURLY_LIMITS } from '../common/limits.js';

import { createHashId } from './hashId.js';

const WINDOW_MS = 60 * 60 * 1000;

const createEntry = () => ({ id: randomUUID().slice(0, 8), time_ms: Date.now() });
const isCurrentEntry = (entry) => entry.time_ms > Date.now() - WINDOW_MS;
const buildDocument = (entries) => ({ entries, expires_at: new Date(Date.now() + WINDOW_MS) });

export function getRateLimitReference(firestore, action, subjectId) {
  return firestore.collection('rate_limits').doc(createHashId(action, subjectId));
}

/**
 * Counts one request against HOURLY_LIMITS[action] for `subjectId`, or throws `rate_limited`.
 * The returned `refundRequest` takes the request off the count again.
 *
 * Each request appends an entry atomically and is admitted by that entry's index. This stays exact
 * under concurrency without a transaction, in which parallel requests would abort each other.
 */
export async function consumeRateLimit(firestore, action, subjectId) {
  const reference = getRateLimitReference(firestore, action, subjectId);
  const ownEntry = createEntry();
  const updateEntries = (entries) => reference.set(buildDocument(entries), { merge: true });
  const refundRequest = () => updateEntries(FieldValue.arrayRemove(ownEntry));

  await updateEntries(FieldValue.arrayUnion(ownEntry));
  // The document is absent if account deletion removed it since the write above.
  const entries = (await reference.get()).get('entries') ?? [];
  const currentEntries = entries.filter(isCurrentEntry);
  if (currentEntries.findIndex((entry) => entry.id === ownEntry.id) >= HOURLY_LIMITS[action]) {
    await refundRequest();
    throw createRateLimitError(action, currentEntries[0]);
  }

  const expiredEntries = entries.filter((entry) => !isCurrentEntry(entry));
  if (expiredEntries.length > 0) {
    await updateEntries(FieldValue.arrayRemove(...expiredEntries));
  }
  return { refundRequest };
}

/** Counts one request only if `transaction` commits. `snapshot` is its read of the limit document. */
export function consumeRateLimitInTransaction(transaction, action, snapshot) {
  const currentEntries = (snapshot.get('entries') ?? []).filter(isCurrentEntry);
  if (currentEntries.length >= HOURLY_LIMITS[action]) {
    throw createRateLimitError(action, currentEntries[0]);
  }
  transaction.set(snapshot.ref, buildDocument([...currentEntries, createEntry()]));
}

export async function deleteRateLimits(firestore, subjectId) {
  await Promise.all(
    Object.keys(HOURLY_LIMITS).map((action) =>
      getRateLimitReference(firestore, action, subjectId).delete(),
    ),
  );
}

function createRateLimitError(action, oldestEntry) {
  const message = `${action} is limited to ${HOURLY_LIMITS[action]} per hour`;
  return new HttpsError('resource-exhausted', message, {
    reason: 'rate_limited',
    action,
    retryAfterSeconds: Math.ceil((oldestEntry.time_ms + WINDOW_MS - Date.now()) / 1000),
  });
}
