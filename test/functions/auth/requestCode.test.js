import { warn } from 'firebase-functions/logger';

import { createSmtpMailer } from '../../../functions/src/adapters/smtpMailer.js';
import { hangRequest } from '../../support/faults.js';
import { extractSignInCode, readLastMail } from '../../support/mailbox.js';
import { countOutcomes, expectRefusal, setUpServer } from '../../support/server.js';
import { SMTP_SETTINGS } from '../../support/settings.js';
import { createEmail } from '../../support/users.js';

const server = setUpServer();
const requestCode = (email) => server.callFunction('requestCode', null, { email });

test('sends the code over SMTP in a plain-text part and an HTML part', async () => {
  server.mailer = createSmtpMailer(SMTP_SETTINGS);
  const email = createEmail();

  await requestCode(email);

  const mail = await readLastMail(email);
  expect(mail.html).toContain(extractSignInCode(mail));
});

test('sends no SMTP password to a server without TLS', async () => {
  server.mailer = createSmtpMailer({ ...SMTP_SETTINGS, user: 'somewho', password: 'secret' });

  await expectRefusal(requestCode(createEmail()), 'email_not_sent');
});

test('stores neither the code nor the address', async () => {
  await requestCode('ana@example.com');

  const [snapshot] = (await server.firestore.collection('sign_in_codes').get()).docs;
  expect(snapshot.id).toMatch(/^[0-9a-f]{64}$/);
  expect(snapshot.data()).toEqual({
    code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
    code_expires_at: expect.anything(),
    expires_at: expect.anything(),
  });
});

test.each([
  ' Ana@Example.com ',
  'mailto:ana@example.com',
  'Ana Silva <ana@example.com>',
  'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\u202Aana@example.com\u202C\n',
])('sends to ana@example.com for %j', async (typedEmail) => {
  await requestCode(typedEmail);

  expect(server.mailer.sentMessages).toMatchObject([{ to: 'ana@example.com' }]);
});

test.each([
  'ana',
  'ana@example',
  'ana@example.com, ben@example.com',
  'ana@example.com\nBcc: ben@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j', async (typedEmail) => {
  await expectRefusal(requestCode(typedEmail), 'invalid_email');
});

test('allows 10 requests per address in an hour', async () => {
  const requests = Array.from({ length: 12 }, () => requestCode('ana@example.com'));

  expect(await countOutcomes(requests)).toEqual({ fulfilled: 10, rate_limited: 2 });
});

test('refuses when the mail server never answers', async () => {
  server.mailer = { sendMail: hangRequest };

  await expectRefusal(requestCode('ana@example.com'), 'email_not_sent');
});

describe('when the mail server rejects the recipient', () => {
  beforeEach(async () => {
    server.mailer = { sendMail: () => Promise.reject(new Error('550 ana@example.com unknown')) };
    await expectRefusal(requestCode('ana@example.com'), 'email_not_sent');
  });

  test('does not count the request', async () => {
    expect(await server.readCollection('rate_limits')).toMatchObject([{ entries: [] }]);
  });

  test('logs the failure without the address', () => {
    expect(warn).toHaveBeenCalled();
    expect(JSON.stringify(warn.mock.calls)).not.toContain('ana@example.com');
  });
});
