import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The text of the generated files. One that was not generated is empty. */
export interface NativeProjects {
  infoPlist: string;
  entitlements: string;
  mainManifest: string;
  releaseManifest: string;
  libraryManifests: string[];
  extractionRules: string;
  gradleProperties: string;
  /** The names of the packages that Expo's autolinking finds. */
  linked: { ios: string[]; android: string[] };
}

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

const run = (bin: string, args: string[], cwd?: string): string =>
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin', bin), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

const autolink = <T>(command: string, platform: string): T =>
  JSON.parse(run('autolinking', [command, '--platform', platform, '--json']));

function textOf(...parts: string[]): string {
  const file = path.join(...parts);
  return existsSync(file) ? readFileSync(file, 'utf8') : '';
}

function libraries(): Pick<NativeProjects, 'libraryManifests' | 'linked'> {
  const ios = autolink<ExpoModules>('resolve', 'apple').modules;
  const android = autolink<ExpoModules>('resolve', 'android').modules;
  const { dependencies } = autolink<ReactNativeModules>('react-native-config', 'android');
  return {
    libraryManifests: [
      ...android.flatMap(({ projects }) => projects ?? []),
      ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
    ].map(({ sourceDir }) => textOf(sourceDir, 'src/main/AndroidManifest.xml')),
    linked: {
      ios: ios.map(({ packageName }) => packageName),
      android: android.map(({ packageName }) => packageName),
    },
  };
}

/** Runs `expo prebuild` on a copy of the project, so that the checkout stays as it is. */
export function generateNativeProjects(): NativeProjects {
  const copy = mkdtempSync(path.join(tmpdir(), 'dayburrow-prebuild-'));
  try {
    for (const name of ['app.json', 'package.json', 'plugins', 'modules']) {
      cpSync(name, path.join(copy, name), { recursive: true });
    }
    for (const name of ['assets', 'node_modules']) {
      symlinkSync(path.resolve(name), path.join(copy, name), 'junction');
    }
    run('cli', ['prebuild', '--no-install'], copy);

    const mainManifest = textOf(copy, 'android/app/src/main/AndroidManifest.xml');
    const rules = /android:dataExtractionRules="@(.+?)"/.exec(mainManifest)?.[1];
    return {
      infoPlist: textOf(copy, 'ios/Dayburrow/Info.plist'),
      entitlements: textOf(copy, 'ios/Dayburrow/Dayburrow.entitlements'),
      mainManifest,
      releaseManifest: textOf(copy, 'android/app/src/release/AndroidManifest.xml'),
      extractionRules: rules ? textOf(copy, `android/app/src/main/res/${rules}.xml`) : '',
      gradleProperties: textOf(copy, 'android/gradle.properties'),
      ...libraries(),
    };
  } finally {
    rmSync(copy, { recursive: true });
  }
}
