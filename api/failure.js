// The Functions SDK reports a failed connection as functions/internal.
const UNREACHABLE_CODES = [
  'auth/network-request-failed',
  'deadline-exceeded',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'unavailable',
];

/** Converts an error to a serializable failure: `{ reason }` and the refusal's other details. */
export function convertToFailure(error) {
  if (error.details?.reason) {
    return error.details;
  }
  if (UNREACHABLE_CODES.includes(error.code) || error.name === 'TimeoutError') {
    return { reason: 'unreachable' };
  }
  if (error.code === 'auth/user-disabled') {
    return { reason: 'account_suspended' };
  }
  return { reason: 'unknown', code: error.code };
}
