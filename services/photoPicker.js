import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { PHOTO_SIDE_PIXELS } from '../functions/common/limits';

/** A photo is `{ uri, base64 }`, or null if the user picked none. */
export const photoPicker = {
  async requestPermission() {
    return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
  },

  async pickPhoto() {
    const options = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };
    return encodePickedPhoto(await ImagePicker.launchImageLibraryAsync(options));
  },

  /** Returns the result of a pick during which Android ended the app. */
  async getPendingPhoto() {
    return encodePickedPhoto(await ImagePicker.getPendingResultAsync());
  },
};

// Always re-encoded: the asset's name, size and MIME type can describe a HEIC original.
async function encodePickedPhoto(pickerResult) {
  const asset = pickerResult?.assets?.[0];
  if (!asset) {
    return null;
  }
  const side = Math.min(asset.width, asset.height);
  const image = await ImageManipulator.manipulate(asset.uri)
    .crop({
      originX: Math.floor((asset.width - side) / 2),
      originY: Math.floor((asset.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: PHOTO_SIDE_PIXELS, height: PHOTO_SIDE_PIXELS })
    .renderAsync();
  const { uri, base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.9,
    base64: true,
  });
  return { uri, base64 };
}
