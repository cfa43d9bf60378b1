import {
  IOSConfig,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WIDGET_NAME } from '../src/widgets/widgetName';
import { bundleVoiceHandler } from './bundleVoiceHandler';

const INTENTS_FILE = 'BasinIntents.swift';
const HANDLER_FILE = 'voiceHandler.js';

/** Xcode finds App Shortcuts only in the app target, so the intents cannot be in the module's pod. */
const withIntentFiles: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const outputDirectory = path.join(platformProjectRoot, groupName);
    copyFileSync(
      path.join(projectRoot, 'plugins', INTENTS_FILE),
      path.join(outputDirectory, INTENTS_FILE),
    );
    writeFileSync(path.join(outputDirectory, HANDLER_FILE), bundleVoiceHandler(projectRoot));

    const target = { project: mod.modResults, groupName };
    IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
      ...target,
      filepath: `${groupName}/${INTENTS_FILE}`,
    });
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      ...target,
      filepath: `${groupName}/${HANDLER_FILE}`,
      isBuildFile: true,
    });
    return mod;
  });

/** The keys that modules/basin-voice reads. */
const withVoiceSettings: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, { BasinAppGroup: appGroup, BasinWidgetName: WIDGET_NAME });
    return mod;
  });

const withSiriIntents: ConfigPlugin<{ appGroup: string }> = (config, props) =>
  withPlugins(config, [withIntentFiles, [withVoiceSettings, props]]);

export default withSiriIntents;
