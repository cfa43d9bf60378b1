import {
  withAppBuildGradle,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  withPodfile,
  withProjectBuildGradle,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

// Firebase 13 is not published to CocoaPods. The Android SDK's version is in
// modules/basin-crash-reporter/android/build.gradle.
const FIREBASE_POD_VERSION = '~> 12.13';
const GRADLE_PLUGIN_VERSION = '3.0.8';

/** Swift can import a static library only when it has a module map. */
const PODS = [
  `pod 'FirebaseCore', '${FIREBASE_POD_VERSION}'`,
  `pod 'FirebaseCrashlytics', '${FIREBASE_POD_VERSION}'`,
  `pod 'FirebaseCoreExtension'`,
  `pod 'FirebaseInstallations'`,
  `pod 'GoogleDataTransport'`,
  `pod 'GoogleUtilities'`,
  `pod 'nanopb'`,
].map((pod) => `  ${pod}, :modular_headers => true`);

const UPLOAD_PHASE_NAME = 'Upload dSYMs to Crashlytics';
const DSYM_PATH = '${DWARF_DSYM_FOLDER_PATH}/${DWARF_DSYM_FILE_NAME}';
const UPLOAD_INPUT_PATHS = [
  DSYM_PATH,
  `${DSYM_PATH}/Contents/Resources/DWARF/\${PRODUCT_NAME}`,
  `${DSYM_PATH}/Contents/Info.plist`,
  '$(TARGET_BUILD_DIR)/$(UNLOCALIZED_RESOURCES_FOLDER_PATH)/GoogleService-Info.plist',
  '$(TARGET_BUILD_DIR)/$(EXECUTABLE_PATH)',
];

interface TextFileMod {
  modResults: { path: string; contents: string };
}

/** Inserts `text` after the first line that contains `anchor`, unless the file already has it. */
function insertAfterLine<Mod extends TextFileMod>(mod: Mod, anchor: string, text: string): Mod {
  const file = mod.modResults;
  if (file.contents.includes(text)) return mod;
  const lines = file.contents.split('\n');
  const anchorIndex = lines.findIndex((line) => line.includes(anchor));
  if (anchorIndex === -1) throw new Error(`${file.path} has no line that contains "${anchor}".`);
  lines.splice(anchorIndex + 1, 0, text);
  file.contents = lines.join('\n');
  return mod;
}

/** Expo copies `filePath` into the native project. A missing file fails prebuild, and only prebuild. */
const withConfigFile: ConfigPlugin<{ platform: 'ios' | 'android'; filePath: string }> = (
  config,
  { platform, filePath },
) => {
  if (existsSync(path.resolve(config._internal?.projectRoot, filePath))) {
    return { ...config, [platform]: { ...config[platform], googleServicesFile: filePath } };
  }
  const appId = platform === 'ios' ? config.ios?.bundleIdentifier : config.android?.package;
  return withDangerousMod(config, [
    platform,
    () => {
      throw new Error(
        `Crashlytics needs the Firebase config file ${filePath}, which does not exist. In the Firebase console, register the ${platform} app ${appId} and download its config file. See docs/native.md.`,
      );
    },
  ]);
};

const withPods: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => insertAfterLine(mod, 'use_expo_modules!', PODS.join('\n')));

const withFirebaseStartup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    insertAfterLine(mod, 'import Expo', 'import FirebaseCore');
    return insertAfterLine(
      mod,
      'let delegate = ReactNativeDelegate()',
      '    FirebaseApp.configure()',
    );
  });

const withDsymUpload: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    if (project.pbxItemByComment(UPLOAD_PHASE_NAME, 'PBXShellScriptBuildPhase')) return mod;
    project.addBuildPhase(
      [],
      'PBXShellScriptBuildPhase',
      UPLOAD_PHASE_NAME,
      project.getTarget('com.apple.product-type.application').uuid,
      {
        shellPath: '/bin/sh',
        // A Debug build has no dSYM.
        shellScript: '[ "$CONFIGURATION" = Debug ] || "${PODS_ROOT}/FirebaseCrashlytics/run"',
        inputPaths: UPLOAD_INPUT_PATHS.map((inputPath) => `"${inputPath}"`),
      },
    );
    return mod;
  });

const withGradleClasspath: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) =>
    insertAfterLine(
      mod,
      'com.android.tools.build:gradle',
      `    classpath('com.google.firebase:firebase-crashlytics-gradle:${GRADLE_PLUGIN_VERSION}')`,
    ),
  );

/** Expo applies the Google services plugin, which must precede that of Crashlytics. */
const withGradlePlugin: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) =>
    insertAfterLine(
      mod,
      'com.google.gms.google-services',
      'apply plugin: "com.google.firebase.crashlytics"',
    ),
  );

const withCrashlytics: ConfigPlugin<{ iosConfigFile: string; androidConfigFile: string }> = (
  config,
  { iosConfigFile, androidConfigFile },
) =>
  withPlugins(config, [
    [withConfigFile, { platform: 'ios', filePath: iosConfigFile }],
    [withConfigFile, { platform: 'android', filePath: androidConfigFile }],
    withPods,
    withFirebaseStartup,
    withDsymUpload,
    withGradleClasspath,
    withGradlePlugin,
  ]);

export default withCrashlytics;
