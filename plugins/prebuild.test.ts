import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseLink } from '@domain/links/links';

import { INSTRUCTIONS } from '@/screens/widgetHelp/instructions';

const PROJECT_ROOT = path.dirname(__dirname);
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'domain',
  'modules',
  'plugins',
  'src',
];
const APP_ID = 'com.basin.skincare';
const APP_GROUP = `group.${APP_ID}`;
const ANDROID_MAIN = 'android/app/src/main';

const temporaryDirectories: string[] = [];

function copyProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'basin-prebuild-'));
  temporaryDirectories.push(directory);
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  return directory;
}

function runExpo(directory: string, commandArguments: string[], entry = 'expo/bin/cli') {
  return spawnSync(process.execPath, [require.resolve(entry), ...commandArguments], {
    cwd: directory,
    encoding: 'utf8',
    env: {
      ...process.env,
      GOOGLE_SERVICE_INFO_PLIST: undefined,
      GOOGLE_SERVICES_JSON: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

afterAll(() => temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

test.each([
  ['ios', 'GoogleService-Info.plist'],
  ['android', 'google-services.json'],
])('prebuild for %s names the missing %s', (platform, fileName) => {
  const { status, stderr } = runExpo(copyProject(), ['prebuild', '--no-install', '-p', platform]);

  expect(status).not.toBe(0);
  expect(stderr).toContain(`Crashlytics needs the Firebase config file ./${fileName}`);
});

describe('the generated projects', () => {
  let directory: string;
  const readFile = (relativePath: string) =>
    readFileSync(path.join(directory, relativePath), 'utf8');

  beforeAll(() => {
    directory = copyProject();
    writeFileSync(
      path.join(directory, 'GoogleService-Info.plist'),
      `<plist version="1.0"><dict><key>BUNDLE_ID</key><string>${APP_ID}</string></dict></plist>`,
    );
    writeFileSync(path.join(directory, 'google-services.json'), '{}');
    const { status, stderr } = runExpo(directory, ['prebuild', '--no-install']);
    if (status !== 0) throw new Error(`expo prebuild exited with status ${status}:\n${stderr}`);
  }, 300_000);

  function listLinkedPackages(platform: string) {
    const { stdout } = runExpo(
      directory,
      ['resolve', '-p', platform, '--json'],
      'expo/bin/autolinking',
    );
    return JSON.parse(stdout).modules.map(({ packageName }) => packageName);
  }

  describe('iOS', () => {
    const readProject = () => IOSConfig.XcodeUtils.getPbxproj(directory);

    function readPlistString(key: string) {
      const pattern = new RegExp(`<key>${key}</key>\\s*<string>(.*)</string>`);
      return pattern.exec(readFile('ios/Basin/Info.plist'))?.[1];
    }

    function listAppPhaseFiles(phaseName: string) {
      const project = readProject();
      const phase = project.buildPhaseObject(
        `PBX${phaseName}BuildPhase`,
        phaseName,
        project.getFirstTarget().uuid,
      );
      return phase.files.map(({ comment }) => comment.replace(` in ${phaseName}`, ''));
    }

    test('has the app and widget targets', () => {
      const targets = IOSConfig.Target.getNativeTargets(readProject());

      expect(targets.map(([, target]) => target.name)).toEqual(['Basin', 'ExpoWidgetsTarget']);
    });

    test('gives both targets and the voice module the same App Group', () => {
      expect(readFile('ios/Basin/Basin.entitlements')).toContain(APP_GROUP);
      expect(readFile('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toContain(APP_GROUP);
      expect(readPlistString('BasinAppGroup')).toBe(APP_GROUP);
    });

    test('declares the five widget families', () => {
      expect(
        readFile(`ios/ExpoWidgetsTarget/${readPlistString('BasinWidgetName')}.swift`),
      ).toContain(
        '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
      );
    });

    test('supports live activities', () => {
      expect(readFile('ios/Basin/Info.plist')).toMatch(/NSSupportsLiveActivities<\/key>\s*<true/);
      expect(readFile('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    });

    test('builds the intents and their script into the app target', () => {
      expect(listAppPhaseFiles('Sources')).toContain('BasinIntents.swift');
      expect(listAppPhaseFiles('Resources')).toContain('voiceHandler.js');
      expect(readFile('ios/Basin/voiceHandler.js')).toContain('handleVoiceRequest');
    });

    test.each(INSTRUCTIONS.ios.phrases)('declares the phrase "$text"', ({ text }) => {
      expect(readFile('ios/Basin/BasinIntents.swift')).toContain(
        `"${text.replace('Basin', '\\(.applicationName)')}"`,
      );
    });

    test('links the local modules', () => {
      expect(listLinkedPackages('apple')).toEqual(
        expect.arrayContaining(['basin-voice', 'basin-crash-reporter', 'expo-widgets']),
      );
    });

    test('installs and starts Crashlytics', () => {
      expect(readFile('ios/Podfile')).toMatch(/pod 'FirebaseCrashlytics', '~> .+:modular_headers/);
      expect(readFile('ios/Basin/AppDelegate.swift')).toMatch(
        /import FirebaseCore[^]+FirebaseApp\.configure\(\)/,
      );
      expect(listAppPhaseFiles('Resources')).toContain('GoogleService-Info.plist');
    });

    test('uploads dSYMs after the widget extension is embedded', () => {
      const { buildPhases } = readProject().getFirstTarget().firstTarget;

      expect(buildPhases.slice(-2).map(({ comment }) => comment)).toEqual([
        'Embed Foundation Extensions',
        'Upload dSYMs to Crashlytics',
      ]);
    });

    test('explains the camera and photo permissions', () => {
      expect(readPlistString('NSCameraUsageDescription')).toMatch(/^Basin uses the camera/);
      expect(readPlistString('NSPhotoLibraryUsageDescription')).toMatch(/^Basin uses the photo/);
    });

    test('has no microphone permission', () => {
      expect(readFile('ios/Basin/Info.plist')).not.toContain('Microphone');
    });

    test('adopts the scene life cycle', () => {
      expect(readPlistString('UISceneDelegateClassName')).toBe('EXExpoAppSceneDelegate');
    });

    test('registers the URL scheme', () => {
      expect(readFile('ios/Basin/Info.plist')).toMatch(
        /CFBundleURLSchemes<\/key>\s*<array>\s*<string>basin</,
      );
    });
  });

  describe('Android', () => {
    const readManifest = () =>
      AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(directory, ANDROID_MAIN, 'AndroidManifest.xml'),
      );

    test('declares the widget with a periodic update', async () => {
      const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

      expect(receiver.map(({ $ }) => $['android:name'])).toContain('.widget.RoutineWidget');
      expect(readFile(`${ANDROID_MAIN}/res/xml/widgetprovider_routinewidget.xml`)).toContain(
        'updatePeriodMillis="1800000"',
      );
    });

    test('attaches the shortcuts to the launcher activity', async () => {
      const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());

      expect(activity['meta-data']).toContainEqual({
        $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
      });
    });

    test('binds a shortcut for each voice action to the Assistant capability', async () => {
      const { shortcuts } = await XML.parseXMLAsync(
        readFile(`${ANDROID_MAIN}/res/xml/shortcuts.xml`),
      );

      expect(
        shortcuts.shortcut.map(({ intent }) => parseLink(intent[0].$['android:data'])),
      ).toEqual([
        { target: 'log', period: 'AM' },
        { target: 'log', period: 'PM' },
        { target: 'streak' },
      ]);
      for (const shortcut of shortcuts.shortcut) {
        expect(shortcut['capability-binding'][0].$['android:key']).toBe(
          shortcuts.capability[0].$['android:name'],
        );
        expect(
          existsSync(
            path.join(directory, ANDROID_MAIN, `res/${shortcut.$['android:icon'].slice(1)}.xml`),
          ),
        ).toBe(true);
      }
    });

    test.each(INSTRUCTIONS.android.phrases)('declares the feature in "$text"', ({ text }) => {
      expect(readFile(`${ANDROID_MAIN}/res/values/shortcuts.xml`)).toContain(
        text.replace(/^Open (.+) in Basin$/, '<item>$1</item>'),
      );
    });

    test('drops the launch link of a restored activity', () => {
      expect(readFile(`${ANDROID_MAIN}/java/com/basin/skincare/MainActivity.kt`)).toMatch(
        /intent\.data = null[^}]*super\.onCreate/,
      );
    });

    test('applies the Crashlytics and Google services plugins', () => {
      expect(readFile('android/build.gradle')).toContain('firebase-crashlytics-gradle:');
      expect(readFile('android/app/build.gradle')).toMatch(
        /gms\.google-services[^]+firebase\.crashlytics/,
      );
      expect(readFile('android/app/google-services.json')).toBe('{}');
    });

    test('links the crash reporter and leaves out the iOS widget libraries', () => {
      const packageNames = listLinkedPackages('android');

      expect(packageNames).toContain('basin-crash-reporter');
      expect(packageNames).not.toContain('expo-widgets');
      expect(packageNames).not.toContain('@expo/ui');
    });

    test("raises the limit of AsyncStorage's database", () => {
      expect(readFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
    });

    test('removes the microphone permission, including that of any library', async () => {
      const permissions = (await readManifest()).manifest['uses-permission'].map(({ $ }) => $);

      expect(
        permissions.filter((permission) => /RECORD_AUDIO/.test(permission['android:name'])),
      ).toEqual([{ 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' }]);
    });
  });
});
