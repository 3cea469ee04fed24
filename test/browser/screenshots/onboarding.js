import people from '../../../dev/demo/people.json' with { type: 'json' };
import { drawPortrait } from '../../../dev/demo/portrait.js';
import { PROFILE_PROMPTS } from '../../../functions/common/profile.js';
import { getSignInCodeReference } from '../../../functions/src/auth/signInCodes.js';
import { fillRateLimit } from '../../support/rateLimits.js';
import { createEmail } from '../../support/users.js';

import { createViewer } from './viewer.js';

export async function captureSignIn({ openApp, backend }) {
  const email = 'dana.whitlock@example.com';
  const codeReference = getSignInCodeReference(backend, email);
  const app = await openApp();
  await app.captureState('welcome', 'Meet who fits');
  await app.runWithFailedRequests(/signInWithIdp/, async () => {
    await app.pressControl('Continue with Google');
    await app.pressControl(/^Dana Whitlock/);
    await app.captureState('welcome-provider-failed', 'didn’t work');
  });

  await app.pressControl('Continue with email');
  await app.fillField('Email address', 'dana@example');
  await app.pressControl('Send code');
  await app.captureState('email-invalid', 'Enter one email address');
  await app.fillField('Email address', email);
  await app.runWithFailedRequests(/requestCode/, async () => {
    await app.pressControl('Send code');
    await app.captureState('email-unreachable', 'couldn’t reach');
  });
  await app.runWithPausedRequests(/requestCode/, async () => {
    await app.pressControl('Try again');
    await app.captureState('email-sending', 'Send code');
  });

  await app.fillField('Sign-in code', '4821');
  await app.captureState('code-countdown', 'Send a new code in');
  await app.fillField('Sign-in code', '000000');
  await app.captureState('code-wrong', 'isn’t right');
  await codeReference.update({ code_expires_at: new Date(0), failure_count: 4 });
  await app.fillField('Sign-in code', '000000');
  await app.captureState('code-expired', 'expired');
  await app.pressControl('Send a new code');
  await app.waitForText('Send a new code in');
  await app.fillField('Sign-in code', '000000');
  await app.captureState('code-locked', 'Too many wrong codes');
}

export async function captureLaunch({ openApp, backend }) {
  const app = await openApp();
  await app.runWithFailedRequests(/ensureUser/, async () => {
    await app.signIn(await createViewer(backend, { status: 'suspended' }));
    await app.captureState('launch-unreachable', 'couldn’t open your account');
  });
  await app.runWithPausedRequests(/ensureUser/, async () => {
    await app.pressControl('Try again');
    await app.captureState('launch', /^somewho$/);
  });
  await app.captureState('welcome-suspended', 'Account suspended');
}

export async function captureFirstProfile({ openApp }) {
  const [dana] = people;
  const app = await openApp();
  await app.signIn({ email: createEmail() });
  await app.captureState('editor-new', 'Not findable yet');
  await app.pressControl('More options');
  await app.captureState('editor-menu', 'Delete account');
  await app.pressControl('Close');

  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl('Add a photo'),
  ]);
  await chooser.setFiles({
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await drawPortrait(dana),
  });
  await app.waitForControl('Change photo');
  await app.fillField('Display name', dana.displayName);
  await app.fillField(PROFILE_PROMPTS[0], `${dana.promptAnswers[0]} `.repeat(10));
  await app.pressControl('Save');
  await app.captureState('editor-over-limit', 'over the limit');
  await app.fillField(PROFILE_PROMPTS[0], dana.promptAnswers[0]);
  await app.captureState('editor-not-findable', 'Not findable yet');
  await app.fillField(PROFILE_PROMPTS[1], dana.promptAnswers[1]);
  await app.captureState('editor-findable', 'Enough to be found');

  await app.pressControl('Save');
  await app.captureState('editor-consent', 'Before you save');
  await app.runWithPausedRequests(/uploadPhoto/, async () => {
    await app.pressControl('Agree and save');
    await app.captureState('editor-photo-uploading', 'Saving photo');
    await app.setOffline(true);
  });
  await app.captureState('editor-offline', 'Your edits stay here');
  await app.waitForText('Your text is saved');
  await app.setOffline(false);
  await app.captureState('editor-photo-failed', 'Your text is saved');
  await app.runWithPausedRequests(/documents:batchGet/, async () => {
    await app.pressControl('Retry photo');
    await app.captureState('editor-saving', 'Saving…');
  });
  await app.waitForText('looking for');
}

export async function captureProfileEdit({ openApp, backend }) {
  const viewer = await createViewer(backend, { promptAnswers: ['I run exhibitions.', '', ''] });
  await fillRateLimit(backend, 'indexing', viewer.id);
  const app = await openApp('photos=denied');
  await app.signIn(viewer);
  await app.captureState('search-not-findable', 'Finish your profile');

  await app.pressControl('Finish your profile');
  await app.pressControl('Change photo');
  await app.captureState('editor-photo-menu', 'Remove photo');
  await app.pressControl('Choose another photo');
  await app.captureState('editor-photos-denied', 'Allow photos in settings');
  await app.fillField(PROFILE_PROMPTS[1], 'Grant writing.');
  await app.pressControl('Back');
  await app.captureState('editor-discard', 'Discard changes?');
  await app.pressControl('Keep editing');
  await app.pressControl('Save');
  await app.pressControl('Your profile');
  await app.captureState('editor-indexing-failed', 'not in search yet');
}
