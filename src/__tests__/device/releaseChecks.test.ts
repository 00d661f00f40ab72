import { bundleFaults } from '../../../scripts/checks/bundleRules';
import {
  generateNativeProjects,
  type NativeProjects,
} from '../../../scripts/checks/nativeProjects';
import { androidFaults, iosFaults } from '../../../scripts/checks/nativeRules';

describe('the check of the bundles', () => {
  const sources = [
    '/index.tsx',
    '/node_modules/some-library/dev/log.js',
    '/node_modules/lucide-react-native/dist/esm/icons/house.mjs',
    '/node_modules/date-fns/locale/en-US.js',
    '/node_modules/@expo-google-fonts/lexend/400Regular/index.js',
  ];

  test.each([5_999_999, null])('passes a clean bundle whose bytecode is %s', (bytecodeSize) => {
    expect(bundleFaults({ sources, bytecodeSize })).toEqual([]);
  });

  test.each([
    '/dev/FakeBillingService.ts',
    '/test/fakePhone.tsx',
    '/node_modules/lucide-react-native/dist/esm/lucide-react-native.mjs',
    '/node_modules/lucide-react-native/dist/esm/icons/index.mjs',
    '/node_modules/date-fns/index.js',
    '/node_modules/date-fns/locale.cjs',
    '/node_modules/@expo-google-fonts/lexend/index.js',
  ])('refuses %s', (source) => {
    expect(bundleFaults({ sources: [...sources, source], bytecodeSize: 1 })).toEqual([
      expect.stringContaining(source),
    ]);
  });

  test('refuses 6 MB, and a bundle without the release entry', () => {
    expect(bundleFaults({ sources, bytecodeSize: 6_000_000 })).toHaveLength(1);
    expect(bundleFaults({ sources: sources.slice(1), bytecodeSize: 1 })).toHaveLength(1);
  });
});

describe('the check of the native projects', () => {
  let generated: NativeProjects;
  beforeAll(() => void (generated = generateNativeProjects()));

  function faultsWith(change: Partial<NativeProjects>) {
    const changed = { ...generated, ...change };
    return [...iosFaults(changed), ...androidFaults(changed)];
  }

  test.each([
    ['scene support', 'infoPlist', 'UISceneDelegateClassName', 'Other'],
    ['no Microphone text', 'infoPlist', 'Dayburrow records', 'Allow Dayburrow to record'],
    ['asks for Contacts', 'infoPlist', '<dict>', '$&<key>NSContactsUsageDescription</key>'],
    ['background', 'infoPlist', '<dict>', '$&<key>UIBackgroundModes</key>'],
    ['UIFileSharingEnabled', 'infoPlist', '<dict>', '$&<key>UIFileSharingEnabled</key>'],
    ['iCloud', 'entitlements', '<dict/>', '<key>com.apple.developer.icloud-services</key>'],
    ['INTERNET in release', 'releaseManifest', ' tools:node="remove"', ''],
    ['cannot reach Metro', 'mainManifest', 'INTERNET"', '$& tools:node="remove"'],
    ['lacks android.permission.RECORD_AUDIO', 'mainManifest', '_AUDIO"', '$& tools:node="remove"'],
    ['background', 'mainManifest', '<activity', '<service android:foregroundServiceType=""/>$&'],
    ['system backup', 'mainManifest', 'allowBackup="false"', 'allowBackup="true"'],
    ['predictive back', 'mainManifest', 'Callback="false"', 'Callback="true"'],
    ['cloud-backup', 'extractionRules', '<exclude domain="file" path="." />', ''],
    ['device-transfer', 'extractionRules', '<device-transfer>', ''],
    ['too little room', 'gradleProperties', 'AsyncStorage_db_size', '#'],
  ] as const)('finds “%s” in a spoilt %s', (fault, file, text, replacement) => {
    expect(faultsWith({ [file]: generated[file].replace(text, replacement) })).toEqual([
      expect.stringContaining(fault),
    ]);
  });

  test('finds a permission that only a library asks for', () => {
    const library = '<uses-permission\n android:name="android.permission.READ_CONTACTS" />';
    expect(faultsWith({ libraryManifests: [...generated.libraryManifests, library] })).toEqual([
      expect.stringContaining('READ_CONTACTS'),
    ]);
  });

  test('finds that the local module is not linked', () => {
    expect(faultsWith({ linked: { ios: [], android: [] } })).toHaveLength(2);
  });
});
