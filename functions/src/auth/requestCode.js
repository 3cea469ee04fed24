import { randomInt } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';
import pTimeout from 'p-timeout';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../common/limits.js';
import { logFailure } from '../logFailure.js';
import { consumeRateLimit } from '../rateLimit.js';

import { assertNotLocked, getSignInCodeReference, hashSignInCode } from './signInCodes.js';
import { buildSignInEmail } from './signInEmail.js';

const SEND_TIMEOUT_MS = 10_000;
// The failure count outlives the code, so that waiting for a new code gives no extra guesses.
const RECORD_LIFETIME_MS = 24 * 60 * 60 * 1000;

export async function requestCode(dependencies, { email }) {
  const { firestore, mailer, signInCodeKey } = dependencies;
  const reference = getSignInCodeReference(dependencies, email);
  assertNotLocked(await reference.get());
  const { refundRequest } = await consumeRateLimit(firestore, 'codeRequest', reference.id);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await reference.set(
    {
      code_hash: hashSignInCode(signInCodeKey, email, code),
      code_expires_at: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
      expires_at: new Date(Date.now() + RECORD_LIFETIME_MS),
    },
    { merge: true },
  );

  try {
    const message = { to: email, ...buildSignInEmail(code) };
    await pTimeout(mailer.sendMail(message), { milliseconds: SEND_TIMEOUT_MS });
  } catch (error) {
    logFailure('mailer.sendMail', error);
    await refundRequest();
    throw new HttpsError('unavailable', 'mail server did not accept the message', {
      reason: 'email_not_sent',
    });
  }
}
