import type { ActionCrop, SaveOptions } from 'expo-image-manipulator';
import { Platform, type PlatformIOSStatic } from 'react-native';

import type { Camera } from '@/services/device/Device';

import { afresh, isAndroid } from './doubles/app';

/** `turned` is an EXIF rotation by a quarter, which both systems apply as they decode. */
function launch({ width = 4000, height = 3000, turned = false, diskFull = false } = {}) {
  const inMemory = new Set<object>();
  const saved: object[] = [];
  function held<T extends object>(shared: T) {
    inMemory.add(shared);
    return Object.assign(shared, { release: () => inMemory.delete(shared) });
  }
  function manipulate() {
    let image = turned ? { width: height, height: width } : { width, height };
    let kept: ActionCrop['crop'];
    return held({
      crop(area: ActionCrop['crop']) {
        if (area.originX + area.width > image.width || area.originY + area.height > image.height) {
          throw new Error('The crop lies outside the image');
        }
        kept = area;
        return this.resize(area);
      },
      resize(size: typeof image) {
        image = { width: size.width, height: size.height };
        return this;
      },
      renderAsync: async () =>
        held({
          ...image,
          async saveAsync({ format }: SaveOptions) {
            if (diskFull) throw new Error('No space left');
            saved.push({ width: this.width, height: this.height, kept, format });
            return { uri: 'file:///cache/square.jpg' };
          },
        }),
    });
  }
  const picker = {
    launchCameraAsync: jest.fn().mockResolvedValue({ assets: [{ uri: 'file:///cache/new.heic' }] }),
    launchImageLibraryAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }),
    requestCameraPermissionsAsync: jest.fn().mockResolvedValue({ granted: false }),
    getPendingResultAsync: jest.fn(),
  };
  const camera: Camera = afresh(() => require('@/services/device/phone/camera').camera, {
    'expo-image-manipulator': {
      ImageManipulator: { manipulate },
      SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    },
    'expo-image-picker': picker,
  });
  return { camera, picker, saved, inMemory };
}

test.each([
  ['wide', {}, { originX: 500, originY: 0, width: 3000, height: 3000 }, 512],
  ['turned', { turned: true }, { originX: 0, originY: 500, width: 3000, height: 3000 }, 512],
  ['small', { width: 90, height: 95 }, { originX: 0, originY: 2, width: 90, height: 90 }, 90],
])('a %s photo becomes a JPEG of its middle square', async (_kind, photo, kept, side) => {
  const { camera, saved, inMemory } = launch(photo);
  expect(await camera.square('file:///cache/new.heic')).toBe('file:///cache/square.jpg');
  expect(saved).toEqual([{ kept, width: side, height: side, format: 'jpeg' }]);
  expect(inMemory.size).toBe(0);
});

test.each([
  ['wide', { width: 3000, height: 1000 }, 'png', { width: 512, height: 171, format: 'png' }],
  ['turned', { turned: true }, 'jpg', { width: 384, height: 512, format: 'jpeg' }],
  ['small', { width: 90, height: 40 }, 'jpg', { width: 90, height: 40, format: 'jpeg' }],
  ['hair-thin', { width: 4000, height: 1 }, 'png', { width: 512, height: 1, format: 'png' }],
] as const)('a %s picture is shrunk with nothing cut off', async (_kind, picture, as, result) => {
  const { camera, saved, inMemory } = launch(picture);
  await camera.shrink('file:///private/inbox/symbol', as);
  expect(saved).toEqual([{ ...result, kept: undefined }]);
  expect(inMemory.size).toBe(0);
});

test('a photo that cannot be saved is not left in memory', async () => {
  const { camera, inMemory } = launch({ diskFull: true });
  await expect(camera.square('file:///cache/new.heic')).rejects.toThrow(/space/);
  expect(inMemory.size).toBe(0);
});

test('a pick gives a file or null, and only the camera has a permission to ask for', async () => {
  const { camera, picker } = launch();
  expect(await camera.pick('library')).toBeNull();
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(await camera.askPermission()).toBe(false);
  expect(await camera.pick('camera')).toBe('file:///cache/new.heic');
  expect(picker.launchCameraAsync.mock.lastCall).toMatchObject([{ allowsEditing: true }]);
});

test.each([
  [{ assets: [{ uri: 'file:///cache/new.jpg' }] }, 'file:///cache/new.jpg'],
  [{ canceled: true, assets: null }, null],
  [{ code: 'ERR_FAILED', message: 'Failed' }, null],
  [null, null],
])('after Android ended the app, the result %j gives %s', async (pending, uri) => {
  const { camera, picker } = launch();
  picker.getPendingResultAsync.mockResolvedValue(pending);
  expect(await camera.pickInterrupted()).toBe(uri);
});

if (!isAndroid) {
  test('an iPad skips the picker’s own crop', async () => {
    const isPad = jest.spyOn(Platform as PlatformIOSStatic, 'isPad', 'get').mockReturnValue(true);
    const { camera, picker } = launch();
    await camera.pick('camera');
    isPad.mockRestore();
    expect(picker.launchCameraAsync.mock.lastCall).toMatchObject([{ allowsEditing: false }]);
  });
}
