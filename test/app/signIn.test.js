import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createProviderToken } from '../../dev/app/emulatorServices';
import { rejectRequest } from '../support/faults';
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  pressControl,
} from '../support/phone/actions';
import { backend, createPhone, interceptNextCall, startAppAs } from '../support/phone/phone';
import { readSignInCode, signInWithEmail, submitEmail } from '../support/phone/signIn';
import { createUser } from '../support/users';

const GREETING = /looking for, Dana\?/;

describe('from Welcome', () => {
  let phone;
  let user;

  beforeEach(async () => {
    user = await createUser(backend);
    phone = createPhone();
    await phone.startApp();
  });

  const signInMethods = {
    email: () => signInWithEmail(user.email),
    async google() {
      phone.credentials.requestGoogleIdToken.mockResolvedValue(createProviderToken(user.email));
      await pressControl('Continue with Google');
    },
    async apple() {
      phone.credentials.requestAppleTokens.mockResolvedValue({
        idToken: createProviderToken(user.email),
      });
      await pressControl('Continue with Apple');
    },
  };

  describe.each(['email', 'google', ...(Platform.OS === 'ios' ? ['apple'] : [])])(
    '%s sign-in',
    (method) => {
      test('reaches the existing account with that address', async () => {
        await signInMethods[method]();

        await expectText(GREETING);
      });

      test('says "Account suspended" to a suspended user', async () => {
        await backend.updateDocument(`users/${user.id}`, { status: 'suspended' });

        await signInMethods[method]();

        await expectText('Account suspended');
      });
    },
  );

  test('offers Apple on iOS only', async () => {
    await findControl('Continue with Google');

    expect(screen.queryByLabelText('Continue with Apple') !== null).toBe(Platform.OS === 'ios');
  });

  test('shows no error when the provider dialog is cancelled', async () => {
    phone.credentials.requestGoogleIdToken.mockResolvedValue(null);

    await pressControl('Continue with Google');

    await waitFor(() => expect(phone.credentials.requestGoogleIdToken).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByLabelText('Continue with Google')).toBeEnabled());
    await expectNoText(/didn’t work/);
  });

  test('shows an error when the provider fails', async () => {
    phone.credentials.requestGoogleIdToken.mockImplementation(rejectRequest);

    await pressControl('Continue with Google');

    await expectText('That sign-in didn’t work.');
  });

  test('names the problem with an invalid address', async () => {
    await submitEmail('dana@example');

    await expectText(/Enter one email address/);
  });

  test('offers a retry when the server is unreachable', async () => {
    interceptNextCall('requestCode', rejectRequest);
    await submitEmail(user.email);

    await pressControl('Try again');

    await expectText('Check your email');
  });

  test('accepts a pasted code with spaces', async () => {
    await submitEmail(` ${user.email.toUpperCase()} `);
    const code = await readSignInCode(user.email);

    await fillField('Sign-in code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    await expectText(GREETING);
  });

  test('empties the code field after a wrong code', async () => {
    await submitEmail(user.email);
    const code = await readSignInCode(user.email);

    await fillField('Sign-in code', code === '000000' ? '000001' : '000000');

    await expectText(/That code isn’t right/);
    expect(await findControl('Sign-in code')).toHaveDisplayValue('');
  });

  test('submits the address with the return key', async () => {
    await pressControl('Continue with email');
    await fillField('Email address', user.email);

    fireEvent(await findControl('Email address'), 'submitEditing');

    await expectText('Check your email');
  });

  test('configures the code field for a one-time code', async () => {
    await submitEmail(user.email);

    expect((await findControl('Sign-in code')).props).toMatchObject({
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
    });
  });
});

test.each([true, false])('stays signed in after a restart with isOnline %s', async (isOnline) => {
  const phone = await startAppAs(await createUser(backend));
  await phone.setOnline(isOnline);

  await phone.restartApp();

  await expectText(GREETING);
});
