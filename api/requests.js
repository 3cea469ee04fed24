import { onSnapshot, runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import { convertToFailure } from './failure.js';

const REQUEST_TIMEOUT_MS = 20_000;

export async function callFunction({ functions }, name, payload, timeout = REQUEST_TIMEOUT_MS) {
  const { data } = await httpsCallable(functions, name, { timeout })(payload);
  return data;
}

/** Writes in a transaction, which fails while offline. A plain write would wait and apply later. */
export function commitWrite({ firestore }, updateFunction) {
  return pTimeout(runTransaction(firestore, updateFunction), { milliseconds: REQUEST_TIMEOUT_MS });
}

/**
 * Listens to a document or query and returns the unsubscribe function. Only snapshots from the
 * server reach `onData`: the SDK's cache is empty after a restart and would replace stored data.
 */
export function subscribeToSnapshots(source, parseSnapshot, { onData, onFailure }) {
  const timeoutId = setTimeout(() => onFailure({ reason: 'unreachable' }), REQUEST_TIMEOUT_MS);
  const unsubscribe = onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) {
        clearTimeout(timeoutId);
        onData(parseSnapshot(snapshot));
      }
    },
    (error) => {
      clearTimeout(timeoutId);
      onFailure(convertToFailure(error));
    },
  );
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
