import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { doc } from 'firebase/firestore';

import { callFunction, subscribeToSnapshots } from './requests.js';

export function requestCode(services, email) {
  return callFunction(services, 'requestCode', { email });
}

export async function signInWithCode(services, { email, code }) {
  const { token } = await callFunction(services, 'verifyCode', { email, code });
  await signInWithCustomToken(services.auth, token);
}

/** Does nothing if the user cancels the provider's dialog. */
export async function signInWithApple({ auth, credentials }) {
  const tokens = await credentials.requestAppleTokens();
  if (tokens) {
    await signInWithCredential(auth, new OAuthProvider('apple.com').credential(tokens));
  }
}

/** Does nothing if the user cancels the provider's dialog. */
export async function signInWithGoogle({ auth, credentials }) {
  const idToken = await credentials.requestGoogleIdToken();
  if (idToken) {
    await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
  }
}

export function signOutUser({ auth }) {
  return signOut(auth);
}

export function ensureUser(services) {
  return callFunction(services, 'ensureUser', {});
}

export function subscribeToUserId({ auth }, onUserId) {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}

/** The status is null once the account is deleted. */
export function subscribeToUserStatus({ firestore }, { userId }, observer) {
  const parseStatus = (snapshot) => (snapshot.exists() ? snapshot.get('status') : null);
  return subscribeToSnapshots(doc(firestore, 'users', userId), parseStatus, observer);
}
