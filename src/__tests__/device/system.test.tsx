import type { System } from '@/services/device/Device';

import { afresh, isAndroid, pass, setAppState } from './doubles/app';

function launch(extra?: object) {
  const reloadAppAsync = jest.fn();
  const awakeTags = new Set<string>();
  const system: System = afresh(() => require('@/services/device/phone/system').system, {
    expo: { reloadAppAsync },
    'expo-constants': { expoConfig: { version: '1.2.3', extra } },
    'expo-keep-awake': {
      activateKeepAwakeAsync: async (tag: string) => void awakeTags.add(tag),
      deactivateKeepAwake: async (tag: string) => void awakeTags.delete(tag),
    },
    'expo-localization': { getCalendars: () => [{ uses24hourClock: true }] },
    'expo-font': {},
    'expo-haptics': {},
    'expo-linking': {},
    'expo-splash-screen': {},
  });
  return { system, reloadAppAsync, awakeTags };
}

test('a second mount restarts the app on Android, whose speech engine has shut down', () => {
  const { system, reloadAppAsync } = launch();
  system.noteMount();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  system.noteMount();
  expect(reloadAppAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a timer that starts as another ends still keeps the screen awake', async () => {
  const { system, awakeTags } = launch();
  system.keepAwake('timer')();
  const letGo = system.keepAwake('timer');
  await pass();
  expect(awakeTags.size).toBe(1);
  letGo();
  await pass();
  expect(awakeTags.size).toBe(0);
});

test('presence is reported until the listener leaves', async () => {
  const listener = jest.fn();
  const leave = launch().system.onPresence(listener);
  for (const state of ['unknown', 'background', 'active'] as const) await setAppState(state);
  leave();
  await setAppState('background');
  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('it tells what the phone and the app’s config say', () => {
  const legalUrls = { privacy: 'https://example.org/privacy' };
  const { system } = launch({ legalUrls });
  expect(system).toMatchObject({ legalUrls, version: '1.2.3', promptsLeaveApp: isAndroid });
  expect(system.uses24HourClock()).toBe(true);
  expect(launch().system.legalUrls).toEqual({});
});
