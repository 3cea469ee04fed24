import { getSignInCodeReference } from '../../../functions/src/auth/signInCodes.js';
import { extractSignInCode } from '../../support/mailbox.js';
import { countOutcomes, expectRefusal, setUpServer } from '../../support/server.js';

const EMAIL = 'ana@example.com';
const server = setUpServer();

async function requestCode(email = EMAIL) {
  await server.callFunction('requestCode', null, { email });
  return extractSignInCode(server.mailer.sentMessages.at(-1));
}

const verifyCode = (code, email = EMAIL) =>
  server.callFunction('verifyCode', null, { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const updateRecord = (fields) => getSignInCodeReference(server, EMAIL).update(fields);

async function signIn(email) {
  const { token } = await verifyCode(await requestCode(email), email);
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

async function submitWrongCodes(code, attemptCount, email = EMAIL) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(verifyCode(getWrongCode(code), email)).rejects.toThrow();
  }
}

test('returns a token for a new, verified account', async () => {
  const userId = await signIn(EMAIL);

  expect(await server.auth.getUser(userId)).toMatchObject({ email: EMAIL, emailVerified: true });
});

test('reaches one account from two spellings of an address', async () => {
  expect(await signIn(' Ana@Example.com ')).toBe(await signIn(EMAIL));
});

test('does not adopt an unverified account with the same address', async () => {
  const unverifiedAccount = await server.auth.createUser({ email: EMAIL, password: 'password' });

  expect(await signIn(EMAIL)).not.toBe(unverifiedAccount.uid);
});

test('accepts a pasted code with spaces and a line break', async () => {
  const code = await requestCode();

  const reply = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(reply).toEqual({ token: expect.any(String) });
});

test('refuses a wrong code', async () => {
  await expectRefusal(verifyCode(getWrongCode(await requestCode())), 'wrong_code');
});

test('refuses the second use of a code', async () => {
  const code = await requestCode();
  await verifyCode(code);

  await expectRefusal(verifyCode(code), 'code_expired');
});

test('gives a code a lifetime of 10 minutes', async () => {
  await requestCode();

  const [record] = await server.readCollection('sign_in_codes');
  expect((record.code_expires_at.toMillis() - Date.now()) / 60_000).toBeCloseTo(10, 0);
});

test('refuses an expired code', async () => {
  const code = await requestCode();
  await updateRecord({ code_expires_at: new Date(Date.now() - 1) });

  await expectRefusal(verifyCode(code), 'code_expired');
});

test('locks the address for 15 minutes at the fifth failure', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 4);

  await expect(verifyCode(getWrongCode(code))).rejects.toMatchObject({
    details: { reason: 'email_locked', retryAfterSeconds: 900 },
  });
});

test('refuses the correct code while the address is locked', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 5);

  await expectRefusal(verifyCode(code), 'email_locked');
});

test('sends no new code while the address is locked', async () => {
  await submitWrongCodes(await requestCode(), 5);

  await expectRefusal(requestCode(), 'email_locked');
});

test('accepts a new code after the lock ends', async () => {
  await submitWrongCodes(await requestCode(), 5);
  await updateRecord({ locked_until: new Date(Date.now() - 1) });

  expect(await signIn(EMAIL)).toEqual(expect.any(String));
});

test('shares the failure count between spellings of an address', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 4, ' Ana@Example.com ');

  await expectRefusal(verifyCode(getWrongCode(code)), 'email_locked');
});

test('keeps the failure count when a new code is requested', async () => {
  await submitWrongCodes(await requestCode(), 4);

  await expectRefusal(verifyCode(getWrongCode(await requestCode())), 'email_locked');
});

test('checks five of twenty concurrent wrong codes, then locks', async () => {
  const code = await requestCode();

  const outcomes = await countOutcomes(
    Array.from({ length: 20 }, () => verifyCode(getWrongCode(code))),
  );

  expect(outcomes).toEqual({ wrong_code: 4, email_locked: 16 });
});
