import { DELETE_ACCOUNT_TIMEOUT_SECONDS } from '../functions/common/limits.js';

import { callFunction } from './requests.js';

export async function deleteAccount(services) {
  if (services.auth.currentUser.providerData.some(({ providerId }) => providerId === 'apple.com')) {
    const { isCancelled } = await tryRevokeAppleToken(services);
    if (isCancelled) {
      const error = new Error('user cancelled the Apple dialog');
      throw Object.assign(error, { details: { reason: 'apple_confirmation_cancelled' } });
    }
  }
  await callFunction(services, 'deleteAccount', {}, DELETE_ACCOUNT_TIMEOUT_SECONDS * 1000);
}

/** Never rejects: the user's right to delete does not depend on Apple. */
async function tryRevokeAppleToken({ auth, credentials }) {
  try {
    return await credentials.revokeAppleToken(auth);
  } catch (error) {
    console.warn('Apple token revocation failed:', error.message);
    return { isCancelled: false };
  }
}
