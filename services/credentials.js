import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import pTimeout from 'p-timeout';

import appJson from '../app.json';

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REVOKE_TIMEOUT_MS = 10_000;

/** Each request function resolves to null if the user cancels. */
export function createCredentials(googleConfig) {
  GoogleSignin.configure(googleConfig);
  return { requestAppleTokens, requestGoogleIdToken, revokeAppleToken };
}

async function requestGoogleIdToken() {
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  // Firebase holds the session. Google's own would skip the account chooser next time.
  await GoogleSignin.signOut();
  return data?.idToken ?? null;
}

async function requestAppleTokens() {
  const rawNonce = randomUUID();
  const credential = await requestAppleCredential({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  return credential && { idToken: credential.identityToken, rawNonce };
}

async function requestAppleCredential(options) {
  try {
    return await signInAsync(options);
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

/** Opens Apple's dialog for a new authorization code, and resolves to `{ isCancelled }`. */
async function revokeAppleToken(auth) {
  const credential = await requestAppleCredential();
  if (!credential) {
    return { isCancelled: true };
  }
  // The JS SDK's revokeAccessToken takes an access token, and native sign-in yields only a code.
  const request = fetch(`${REVOKE_TOKEN_URL}?key=${auth.config.apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      // Apple issued the code to this bundle id.
      'X-Ios-Bundle-Identifier': appJson.expo.ios.bundleIdentifier,
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: credential.authorizationCode,
      idToken: await auth.currentUser.getIdToken(),
    }),
  });
  const response = await pTimeout(request, { milliseconds: REVOKE_TIMEOUT_MS });
  if (!response.ok) {
    throw new Error(`accounts:revokeToken returned HTTP ${response.status}`);
  }
  return { isCancelled: false };
}
