export const PROJECT_ID = 'demo-somewho';
export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the base URL of the Functions emulator that a firebase.*.json file describes. */
export function getFunctionsUrl(firebaseConfig, host = LOOPBACK_HOST) {
  return `http://${host}:${firebaseConfig.emulators.functions.port}/${PROJECT_ID}/us-central1`;
}
