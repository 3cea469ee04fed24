import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { callbackify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { MAIL_DIRECTORY, SMTP_SETTINGS } from './settings.js';

function getMailPath(email) {
  return path.join(MAIL_DIRECTORY, `${encodeURIComponent(email)}.json`);
}

async function storeMail(stream, session) {
  const { subject, text, html } = await simpleParser(stream);
  const [recipient] = session.envelope.rcptTo;
  await writeFile(getMailPath(recipient.address), JSON.stringify({ subject, text, html }));
}

/** Starts an SMTP server that keeps each recipient's last message where any process can read it. */
export async function startMailServer() {
  await mkdir(MAIL_DIRECTORY, { recursive: true });
  const mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(storeMail),
  });
  await once(mailServer.listen(SMTP_SETTINGS.port, SMTP_SETTINGS.host), 'listening');
  return mailServer;
}

export async function readLastMail(email) {
  return JSON.parse(await readFile(getMailPath(email), 'utf8'));
}

export function extractSignInCode(mail) {
  return mail.text.match(/\d{6}/)[0];
}
