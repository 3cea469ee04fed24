import { warn } from 'firebase-functions/logger';

/** Logs a handled error without its message, which can quote an address or a user's text. */
export function logFailure(operation, error) {
  warn(`${operation} failed`, {
    // Every error of the openai package has the name "Error".
    errorClass: error.constructor.name,
    code: error.code,
    // nodemailer reports the SMTP status as responseCode.
    status: error.status ?? error.responseCode,
    parameter: error.param,
  });
}
