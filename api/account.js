import { DELETE_ACCOUNT_TIMEOUT_SECONDS } from '../functions/common/limits.js';

import { callFunction } from './requests.js';

export async function deleteAccount(services) {
  const { auth, credentials } = services;
  if (auth.currentUser.providerData.some(({ providerId }) => providerId === 'apple.com')) {
    // The user's right to delete does not depend on Apple.
    await credentials
      .revokeAppleToken(auth)
      .catch((error) => console.warn('Apple token revocation failed:', error.message));
  }
  await callFunction(services, 'deleteAccount', {}, DELETE_ACCOUNT_TIMEOUT_SECONDS * 1000);
}
