import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Camera } from '../Device';

const PHOTO_PIXELS = 512;

type Reshape = (edits: ImageManipulatorContext, upright: ImageRef) => ImageManipulatorContext;

const toMiddleSquare: Reshape = (edits, { width, height }) => {
  const side = Math.min(width, height);
  const pixels = Math.min(side, PHOTO_PIXELS);
  return edits
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: pixels, height: pixels });
};

const toFit: Reshape = (edits, { width, height }) => {
  const scale = Math.min(1, PHOTO_PIXELS / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return edits.resize({ width: scaled(width), height: scaled(height) });
};

async function reencode(uri: string, reshape: Reshape, format: SaveFormat): Promise<string> {
  const edits = ImageManipulator.manipulate(uri);
  const inMemory: { release(): void }[] = [edits];
  try {
    // Only the decoded picture has its true sides: an EXIF rotation swaps those of the file.
    const upright = await edits.renderAsync();
    inMemory.push(upright);
    const reshaped = await reshape(edits, upright).renderAsync();
    inMemory.push(reshaped);
    return (await reshaped.saveAsync({ format, compress: 0.85 })).uri;
  } finally {
    inMemory.forEach((held) => held.release());
  }
}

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
  square: (uri) => reencode(uri, toMiddleSquare, SaveFormat.JPEG),
  shrink: (uri, extension) =>
    reencode(uri, toFit, extension === 'png' ? SaveFormat.PNG : SaveFormat.JPEG),
};
