import { warn } from 'firebase-functions/logger';

/** Logs a handled error without its message, which can quote an address or a user's text. */
export function logFailure(operation, error) {
  warn(`${operation} failed`, { name: error.name, code: error.code, status: error.status });
}
