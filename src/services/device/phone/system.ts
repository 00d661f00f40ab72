import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { loadAsync } from 'expo-font';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';

import type { System } from '../Device';

/** For comforts whose failure changes nothing that the family needs. */
const ignore = (): void => {};

let mounts = 0;
let holds = 0;

export const system: System = {
  promptsLeaveApp: Platform.OS !== 'ios',
  legalUrls: Constants.expoConfig?.extra?.legalUrls ?? {},
  version: Constants.expoConfig?.version ?? '',
  onPresence(listener) {
    const changes = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => changes.remove();
  },
  noteMount() {
    // A second mount means that Android rebuilt the Activity, which shuts speech down for good.
    if (++mounts > 1 && Platform.OS === 'android') void reloadAppAsync('Restart speech');
  },
  hideSplash: () => hide(),
  loadFonts: (fonts) => loadAsync(fonts),
  keepAwake(reason) {
    // A tag of its own, so that letting go of one hold cannot end the next.
    const tag = `${reason} ${++holds}`;
    const awake = activateKeepAwakeAsync(tag).catch(ignore);
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },
  tapHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  openUrl: async (url) => void (await openURL(url)),
  openSettings: () => openSettings(),
};
