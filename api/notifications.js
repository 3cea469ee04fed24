import pTimeout from 'p-timeout';

import { callFunction } from './requests.js';

// iOS never answers a token request while it cannot reach APNs.
const TOKEN_TIMEOUT_MS = 15_000;

/** Registers this device's token and returns it. */
export async function registerPushToken(services) {
  const { token, platform } = await pTimeout(services.push.getToken(), {
    milliseconds: TOKEN_TIMEOUT_MS,
  });
  await callFunction(services, 'registerPushToken', { token, platform });
  return token;
}

export function unregisterPushToken(services, token) {
  return callFunction(services, 'unregisterPushToken', { token });
}
