import { fillField, findControl, pressControl } from './actions';
import { createPhone, mailbox } from './phone';

export async function submitEmail(email) {
  await pressControl('Continue with email');
  await fillField('Email address', email);
  await pressControl('Send code');
}

export async function readSignInCode(email) {
  await findControl('Sign-in code');
  return mailbox.extractSignInCode(await mailbox.readLastMail(email));
}

/** Starts the app on a new phone and signs in with the code from the SMTP server. */
export async function signInWithEmail(email) {
  const phone = createPhone();
  await phone.startApp();
  await submitEmail(email);
  await fillField('Sign-in code', await readSignInCode(email));
  return phone;
}
