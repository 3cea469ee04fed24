import { fillField, findControl, pressControl } from './actions';
import { mailbox } from './phone';

export async function submitEmail(email) {
  await pressControl('Continue with email');
  await fillField('Email address', email);
  await pressControl('Send code');
}

export async function readSignInCode(email) {
  await findControl('Sign-in code');
  return mailbox.extractSignInCode(await mailbox.readLastMail(email));
}

/** Signs in from Welcome with the code that the SMTP server received. */
export async function signInWithEmail(email) {
  await submitEmail(email);
  await fillField('Sign-in code', await readSignInCode(email));
}
