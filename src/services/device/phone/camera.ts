import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Camera } from '../Device';

const PHOTO_PIXELS = 512;

export const camera: Camera = {
  askPermission: async () => (await requestCameraPermissionsAsync()).granted,
  async pick(source) {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const result = await launch({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
    return result.assets?.[0]?.uri ?? null;
  },
  async pickInterrupted() {
    const result = await getPendingResultAsync();
    return (result && 'assets' in result && result.assets?.[0]?.uri) || null;
  },
  // The picker's own crop is unreliable on iPad, and its file may carry a GPS position.
  async square(uri) {
    const upright = await ImageManipulator.manipulate(uri).renderAsync();
    const side = Math.min(upright.width, upright.height);
    const cropped = await ImageManipulator.manipulate(uri)
      .crop({
        originX: Math.floor((upright.width - side) / 2),
        originY: Math.floor((upright.height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: Math.min(side, PHOTO_PIXELS) })
      .renderAsync();
    const saved = await cropped.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    upright.release();
    cropped.release();
    return saved.uri;
  },
};
