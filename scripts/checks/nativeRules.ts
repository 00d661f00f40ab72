import type { NativeProjects } from './nativeProjects';

const USAGE_TEXTS = ['Camera', 'Microphone', 'PhotoLibrary', 'FaceID'];

const PERMISSIONS = [
  'CAMERA',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  // Before Android 10, expo-image-picker will not open the camera without it.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const LEAST_STORAGE_MB = 100;
const LOCAL_MODULE = 'dayburrow-device';

const unless = (holds: unknown, fault: string): string[] => (holds ? [] : [fault]);

const captures = (text: string, pattern: RegExp): string[] =>
  Array.from(text.matchAll(pattern), (match) => match[1] ?? '');

/** What Gradle's merger would keep of these manifests' permissions. */
function permissionsIn(manifests: string[]): string[] {
  const xml = manifests.join('').replace(/<!--.*?-->/gs, '');
  const tags = captures(xml, /<uses-permission([^>]*)>/g);
  const namesIn = (some: string[]): string[] => captures(some.join(), /android:name="(.+?)"/g);
  const removed = namesIn(tags.filter((tag) => tag.includes('tools:node="remove"')));
  return [...new Set(namesIn(tags))].filter((name) => !removed.includes(name));
}

export function iosFaults({ infoPlist, entitlements, linked }: NativeProjects): string[] {
  const has = (key: string): boolean => infoPlist.includes(`<key>${key}</key>`);
  return [
    ...unless(has('UISceneDelegateClassName'), 'has no scene support'),
    // The plugins' stock texts start with "Allow", and give no reason.
    ...USAGE_TEXTS.flatMap((use) =>
      unless(
        new RegExp(`NS${use}UsageDescription</key>\\s*<string>Dayburrow `).test(infoPlist),
        `has no ${use} text of its own`,
      ),
    ),
    ...captures(infoPlist, /<key>NS(\w+)UsageDescription</g).flatMap((use) =>
      unless(USAGE_TEXTS.includes(use), `asks for ${use}, which the app does not use`),
    ),
    ...unless(!has('UIBackgroundModes'), 'runs in the background'),
    ...['UIFileSharingEnabled', 'RCTAsyncStorageExcludeFromBackup'].flatMap((key) =>
      unless(!has(key), `sets ${key}, whose default keeps content private`),
    ),
    ...unless(!/icloud|ubiquity/i.test(entitlements), 'is entitled to iCloud'),
    ...unless(linked.ios.includes(LOCAL_MODULE), 'lacks the module that keeps files from iCloud'),
  ];
}

export function androidFaults(projects: NativeProjects): string[] {
  const { mainManifest, releaseManifest, libraryManifests, extractionRules, linked } = projects;
  const inDebug = permissionsIn([mainManifest, ...libraryManifests]);
  const release = [releaseManifest, mainManifest, ...libraryManifests];
  const inRelease = permissionsIn(release);
  const [storageMb] = captures(projects.gradleProperties, /^AsyncStorage_db_size_in_MB=(\d+)/gm);
  return [
    ...PERMISSIONS.flatMap((name) => unless(inRelease.includes(name), `lacks ${name}`)),
    ...inRelease.flatMap((name) => unless(PERMISSIONS.includes(name), `has ${name} in release`)),
    ...unless(inDebug.includes('android.permission.INTERNET'), 'cannot reach Metro in debug'),
    ...unless(!release.join().includes('foregroundServiceType'), 'runs in the background'),
    ...unless(mainManifest.includes('android:allowBackup="false"'), 'allows system backup'),
    ...['cloud-backup', 'device-transfer'].flatMap((way) => {
      const [rules = ''] = captures(extractionRules, new RegExp(`<${way}>(.*)</${way}>`, 'gs'));
      const excluded = captures(rules, /<exclude domain="(\w+)" path="\."/g);
      return unless(
        STORAGE_DOMAINS.every((domain) => excluded.includes(domain)),
        `lets content leave by ${way}`,
      );
    }),
    ...unless(
      mainManifest.includes('android:enableOnBackInvokedCallback="false"'),
      'has predictive back on',
    ),
    ...unless(Number(storageMb) >= LEAST_STORAGE_MB, 'leaves AsyncStorage too little room'),
    ...unless(linked.android.includes(LOCAL_MODULE), 'lacks the module that reads the volume'),
  ];
}
