import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LIGHT_COLORS } from '../../theme/colors';
import { rejectRequest } from '../support/faults';
import {
  expectNoText,
  expectText,
  findControl,
  pressControl,
  searchFor,
} from '../support/phone/actions';
import { createDesigner } from '../support/phone/people';
import { backend, interceptNextCall, startAppAs } from '../support/phone/phone';
import { createUser } from '../support/users';

let designer;
let phone;

beforeEach(async () => {
  designer = await createDesigner();
  phone = await startAppAs(await createUser(backend));
});

test('explains that a query is too short', async () => {
  await searchFor('  a baker   ');

  await expectText(/at least 10 characters/);
});

test('disables search while offline, with a banner', async () => {
  await phone.setOnline(false);

  await expectText(/You’re offline/);
  expect(await findControl('Find people')).toBeDisabled();
});

test('retries a failed search', async () => {
  interceptNextCall('search', rejectRequest);
  await searchFor(designer.query);

  await pressControl('Try again');

  await expectText('1 person fits');
});

test('shows only the second search when the first returns later', async () => {
  const otherDesigner = await createDesigner({ displayName: 'Tomás' });
  let releaseFirstRequest;
  const releasePromise = new Promise((resolve) => {
    releaseFirstRequest = resolve;
  });
  interceptNextCall('search', (sendRequest) => releasePromise.then(sendRequest));
  await searchFor(designer.query);
  await pressControl('Back');

  await searchFor(otherDesigner.query);
  await expectText('Tomás');
  releaseFirstRequest();

  await waitFor(() => expect(phone.readStorage()).toContain(designer.query));
  await expectNoText('Inês');
  expect(phone.readStorage()).not.toContain('Inês');
});

describe('after a search', () => {
  beforeEach(async () => {
    await searchFor(designer.query);
    await expectText('1 person fits');
  });

  const reopenSearch = () => pressControl(`Reopen search: ${designer.query}`);
  const hideDesigner = () => backend.updateDocument(`profiles/${designer.id}`, { find_me: false });

  test('announces the result count', async () => {
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 person fits'),
    );
  });

  test('Person highlights the quoted words', async () => {
    await pressControl(/^Inês\./);

    expect(await screen.findByText('Typography')).toHaveStyle({
      backgroundColor: LIGHT_COLORS.highlight,
    });
  });

  test('Person says "Profile unavailable" once Find me is off', async () => {
    await hideDesigner();

    await pressControl(/^Inês\./);

    await expectText('Profile unavailable');
  });

  test('blocking from Person removes the card', async () => {
    await pressControl(/^Inês\./);
    await pressControl('Block');
    await pressControl('Block this person');

    await pressControl('Go back');

    await expectText('No one fits yet');
  });

  test('the results reopen after an offline restart', async () => {
    await pressControl('Back');
    await expectText('Recent searches');
    await phone.setOnline(false);
    await phone.restartApp();

    await reopenSearch();

    await expectText('Inês');
  });

  test('the stored results drop a deleted person on return to the foreground', async () => {
    expect(phone.readStorage()).toContain(designer.id);
    await backend.callFunction('deleteAccount', designer);

    phone.emitEvent('foreground', false);
    phone.emitEvent('foreground', true);

    await waitFor(() => expect(phone.readStorage()).not.toContain(designer.id));
  });

  test('the search can be deleted', async () => {
    await pressControl('Back');

    await pressControl(`Delete search: ${designer.query}`);

    await expectNoText('Recent searches');
  });
});
