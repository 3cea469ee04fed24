import { createTransport } from 'nodemailer';

// nodemailer's defaults keep a stalled connection open for up to 10 minutes.
const SOCKET_TIMEOUT_MS = 10_000;

/** Returns a Mailer: `sendMail({ to, subject, text, html })`. */
export function createSmtpMailer({ host, port, user, password, from }) {
  return createTransport(
    {
      host,
      port,
      auth: user ? { user, pass: password } : undefined,
      // A password is never sent over a connection that STARTTLS failed to encrypt.
      requireTLS: Boolean(user),
      connectionTimeout: SOCKET_TIMEOUT_MS,
      greetingTimeout: SOCKET_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
    { from },
  );
}
