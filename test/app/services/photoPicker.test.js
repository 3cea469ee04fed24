import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '../../../services/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const saveAsync = jest.fn().mockResolvedValue({ uri: 'encoded.jpg', base64: 'data' });
const context = {
  crop: jest.fn(() => context),
  resize: jest.fn(() => context),
  renderAsync: async () => ({ saveAsync }),
};
ImageManipulator.manipulate.mockReturnValue(context);

function pickAsset(asset) {
  launchImageLibraryAsync.mockResolvedValue({ assets: asset && [asset] });
  return photoPicker.pickPhoto();
}

test('re-encodes a file that claims to be a 512 px JPEG, since it may be HEIC', async () => {
  const photo = await pickAsset({
    uri: 'photo.jpg',
    mimeType: 'image/jpeg',
    width: 512,
    height: 512,
  });

  expect(photo.uri).toBe('encoded.jpg');
  expect(saveAsync.mock.lastCall[0].format).toBe('jpeg');
});

test('crops the centre of a picture that is not square', async () => {
  await pickAsset({ uri: 'photo.jpg', width: 1000, height: 600 });

  expect(context.crop).toHaveBeenLastCalledWith({
    originX: 200,
    originY: 0,
    width: 600,
    height: 600,
  });
});

test('returns null when the pick is cancelled', async () => {
  expect(await pickAsset(null)).toBeNull();
});
