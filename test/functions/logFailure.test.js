import { warn } from 'firebase-functions/logger';
import { BadRequestError } from 'openai';

import { logFailure } from '../../functions/src/logFailure.js';

test('logs the class and the refused parameter of an AI provider error', () => {
  const body = { code: 'unsupported_parameter', param: 'store', message: 'Quotes a profile' };

  logFailure('rank', new BadRequestError(400, body, undefined, new Headers()));

  expect(warn).toHaveBeenLastCalledWith('rank failed', {
    errorClass: 'BadRequestError',
    code: 'unsupported_parameter',
    status: 400,
    parameter: 'store',
  });
});

test('logs the status of an SMTP error', () => {
  const error = new Error('550 ana@example.com unknown');

  logFailure('mail', Object.assign(error, { code: 'EENVELOPE', responseCode: 550 }));

  expect(warn).toHaveBeenLastCalledWith('mail failed', {
    errorClass: 'Error',
    code: 'EENVELOPE',
    status: 550,
  });
});
