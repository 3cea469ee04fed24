import { HOURLY_LIMITS } from '../../functions/common/limits.js';
import { getRateLimitReference } from '../../functions/src/rateLimit.js';

/** Records requests made `ageMinutes` ago, so that `remainingCount` of the hourly limit are left. */
export async function fillRateLimit(
  { firestore },
  action,
  subjectId,
  { remainingCount = 0, ageMinutes = 0 } = {},
) {
  const entries = Array.from({ length: HOURLY_LIMITS[action] - remainingCount }, (_, index) => ({
    id: String(index),
    time_ms: Date.now() - ageMinutes * 60_000,
  }));
  await getRateLimitReference(firestore, action, subjectId).set({ entries });
}

export async function readRequestCount({ firestore }, action, subjectId) {
  const snapshot = await getRateLimitReference(firestore, action, subjectId).get();
  return snapshot.get('entries')?.length ?? 0;
}
