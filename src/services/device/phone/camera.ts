import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Camera } from '../Device';

const PHOTO_PIXELS = 512;

export const camera: Camera = {
  askPermission: async () => (await requestCameraPermissionsAsync()).granted,
  async pick(source) {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    // On iPad the picker's own crop may keep the wrong part of the photo.
    const allowsEditing = !(Platform.OS === 'ios' && Platform.isPad);
    const result = await launch({ mediaTypes: 'images', allowsEditing, aspect: [1, 1] });
    return result.assets?.[0]?.uri ?? null;
  },
  async pickInterrupted() {
    const result = await getPendingResultAsync();
    return (result && 'assets' in result && result.assets?.[0]?.uri) || null;
  },
  async square(uri) {
    const edits = ImageManipulator.manipulate(uri);
    const inMemory: { release(): void }[] = [edits];
    try {
      // Only the decoded picture has its true sides: an EXIF rotation swaps those of the file.
      const upright = await edits.renderAsync();
      inMemory.push(upright);
      const side = Math.min(upright.width, upright.height);
      const pixels = Math.min(side, PHOTO_PIXELS);
      const squared = await edits
        .crop({
          originX: Math.floor((upright.width - side) / 2),
          originY: Math.floor((upright.height - side) / 2),
          width: side,
          height: side,
        })
        .resize({ width: pixels, height: pixels })
        .renderAsync();
      inMemory.push(squared);
      return (await squared.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
    } finally {
      inMemory.forEach((held) => held.release());
    }
  },
};
