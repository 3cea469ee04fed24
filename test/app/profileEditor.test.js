import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../theme/colors';
import { rejectRequest } from '../support/faults';
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  pressControl,
} from '../support/phone/actions';
import { backend, createPhone, interceptNextCall, startAppAs } from '../support/phone/phone';
import { createUser, waitUntilIndexed } from '../support/users';

const LONG_TEXT_LABEL = 'More about you (optional)';
let phone;
let user;

const readProfile = () => backend.readDocument(`profiles/${user.id}`);
const waitForSearchScreen = () => findControl('Describe the person');

describe('a new user', () => {
  beforeEach(async () => {
    user = { id: crypto.randomUUID() };
    phone = createPhone();
    await phone.startApp(user);
    await fillField('Display name', 'Dana');
  });

  test('saves nothing after "Not now", and keeps the text', async () => {
    await pressControl('Save');

    await pressControl('Not now');

    expect(await findControl('Display name')).toHaveDisplayValue('Dana');
    expect(await readProfile()).toBeUndefined();
  });

  test('cannot save a blank name', async () => {
    await fillField('Display name', '  ');

    await pressControl('Save');

    await expectText(/Add a display name/);
  });

  test('keeps all of 4,300 pasted characters', async () => {
    await fillField(LONG_TEXT_LABEL, 'a'.repeat(4300));

    const field = await findControl(LONG_TEXT_LABEL);
    expect(field).toHaveDisplayValue('a'.repeat(4300));
    expect(field).not.toHaveProp('maxLength');
  });

  test('sees a red counter past the limit', async () => {
    await fillField(LONG_TEXT_LABEL, 'a'.repeat(4300));

    expect(await screen.findByText('4,300/4,000')).toHaveStyle({ color: LIGHT_COLORS.danger });
  });

  test('is told by Save which field is too long', async () => {
    await fillField(LONG_TEXT_LABEL, '한'.repeat(4001));

    await pressControl('Save');

    await expectText('“More about you” is 1 character over the limit of 4,000.');
  });

  test('gets a settings link when photo access is denied', async () => {
    phone.photoPicker.requestPermission.mockResolvedValue(false);
    await pressControl('Add a photo');

    await pressControl('Allow photos in settings');

    expect(phone.device.openSettings).toHaveBeenCalled();
  });

  test('keeps the draft across a restart', async () => {
    await phone.restartApp();

    expect(await findControl('Display name')).toHaveDisplayValue('Dana');
  });

  test('gets the picked photo when Android ends the app during the pick', async () => {
    phone.photoPicker.getPendingPhoto.mockImplementation(phone.photoPicker.pickPhoto);

    await phone.restartApp();

    expect(await findControl('Change photo')).toBeOnTheScreen();
  });

  describe('whose photo upload fails', () => {
    beforeEach(async () => {
      interceptNextCall('uploadPhoto', rejectRequest);
      await pressControl('Add a photo');
      await findControl('Change photo');
      await pressControl('Save');
      await pressControl('Agree and save');
      await findControl('Retry photo');
    });

    test('has the text saved', async () => {
      expect(await readProfile()).toMatchObject({ display_name: 'Dana' });
    });

    test('can retry the upload', async () => {
      await pressControl('Retry photo');

      await waitForSearchScreen();
      expect(await backend.photoStore.listIds(user.id)).toEqual([(await readProfile()).photo_id]);
    });
  });
});

describe('a user with a profile', () => {
  beforeEach(async () => {
    user = await createUser(backend);
    await waitUntilIndexed(backend, user);
    await startAppAs(user);
    await pressControl('Your profile');
  });

  test('has an edit indexed', async () => {
    await fillField(LONG_TEXT_LABEL, 'I also brew mead.');

    await pressControl('Save');

    await waitForSearchScreen();
    await waitUntilIndexed(backend, user);
    expect((await readProfile()).keywords).toHaveProperty('mead');
  });

  test('loses an edit on Back only after confirming', async () => {
    await fillField('Display name', 'Someone else');

    await pressControl('Back');
    await pressControl('Discard');

    await pressControl('Your profile');
    expect(await findControl('Display name')).toHaveDisplayValue(user.displayName);
  });

  test('sees another device’s edit after leaving with an edit undone', async () => {
    await fillField('Display name', 'Someone else');
    await fillField('Display name', user.displayName);
    await pressControl('Back');
    await backend.updateDocument(`profiles/${user.id}`, { display_name: 'Dee' });
    await expectText(/looking for, Dee\?/);

    await pressControl('Your profile');

    expect(await findControl('Display name')).toHaveDisplayValue('Dee');
  });

  test('can retry failed indexing', async () => {
    await backend.updateDocument(`profiles/${user.id}`, { index_state: 'failed' });

    await pressControl('Try again');

    await waitUntilIndexed(backend, user);
    await expectNoText(/not in search yet/);
  });
});
