import { randomUUID } from 'node:crypto';

import { connectBackend } from './backend.js';
import { TEST_CACHE_DIRECTORY } from './settings.js';

/**
 * Returns a backend (see backend.js) that is connected to an empty project before each test.
 * Triggers do not fire in these projects: a test calls the trigger's handler itself.
 */
export function setUpServer() {
  const server = {};
  beforeEach(() => {
    const projectId = `demo-${randomUUID()}`;
    connectBackend({ projectId, photoDirectory: `${TEST_CACHE_DIRECTORY}/${projectId}` }, server);
  });
  afterEach(() => server.firestore.terminate());
  return server;
}

/** Asserts that `call` rejects with an HttpsError whose details.reason is `reason`. */
export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

/** Waits for all `calls` and counts them by outcome: 'fulfilled', or the refusal's reason. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(calls)) {
    const outcome = error?.details?.reason ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
