import type { Device } from '@/services/device/Device';

/** The same device, with all that it stores kept under a name, out of sight of other names. */
export function storedApart(device: Device, name: string): Device {
  const { files, keyValues, secrets } = device;
  const under = (path: string): string => `${name}/${path}`;
  return {
    ...device,
    keyValues: {
      get: (key) => keyValues.get(under(key)),
      set: (key, value) => keyValues.set(under(key), value),
      remove: (key) => keyValues.remove(under(key)),
      keys: async () =>
        (await keyValues.keys())
          .filter((key) => key.startsWith(under('')))
          .map((key) => key.slice(under('').length)),
    },
    secrets: {
      get: (key) => secrets.get(`${name}.${key}`),
      set: (key, value) => secrets.set(`${name}.${key}`, value),
    },
    files: {
      ...files,
      uri: (path) => files.uri(under(path)),
      size: (path) => files.size(under(path)),
      list: (path) => files.list(under(path)),
      readText: (path) => files.readText(under(path)),
      readBytes: (path) => files.readBytes(under(path)),
      write: (path, content) => files.write(under(path), content),
      move: (from, to) => files.move(under(from), under(to)),
      remove: (path) => files.remove(under(path)),
      takeTemporary: (uri, path) => files.takeTemporary(uri, under(path)),
    },
  };
}
