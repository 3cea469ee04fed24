import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';

import { createCredentials } from '../../../services/credentials';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'nonce',
}));

const credentials = createCredentials({});

test('gives Apple the hashed nonce and Firebase the raw one', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token' });

  expect(await credentials.requestAppleTokens()).toEqual({ idToken: 'token', rawNonce: 'nonce' });
  expect(signInAsync.mock.lastCall[0].nonce).toBe('sha256(nonce)');
});

test('returns null when the Apple dialog is cancelled', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await credentials.requestAppleTokens()).toBeNull();
});

test.each([
  [{ type: 'success', data: { idToken: 'token' } }, 'token'],
  [{ type: 'cancelled', data: null }, null],
])('maps the Google response %j to %j', async (response, expectedToken) => {
  GoogleSignin.signIn.mockResolvedValue(response);

  expect(await credentials.requestGoogleIdToken()).toBe(expectedToken);
});

test('reports a revocation whose Apple dialog is cancelled', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await credentials.revokeAppleToken({})).toEqual({ isCancelled: true });
});

test('revokes an Apple token with a new authorization code', async () => {
  signInAsync.mockResolvedValue({ authorizationCode: 'code' });
  const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ ok: true });

  await credentials.revokeAppleToken({
    config: {},
    currentUser: { getIdToken: async () => 'id-token' },
  });

  expect(JSON.parse(fetchSpy.mock.lastCall[1].body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'id-token',
  });
});
