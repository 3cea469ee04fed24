import { hash } from 'node:crypto';

/** Derives a document id from `parts` that contains none of them. */
export function createHashId(...parts) {
  return hash('sha256', JSON.stringify(parts)).slice(0, 32);
}
