import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatLink } from '../domain/links/links';
import { createCirclePath } from '../src/components/artwork/paths';
import { COLORS } from '../src/theme/colors';
import { CENTER, GLYPH_PATHS, GLYPH_SIZE, GLYPH_STROKE_WIDTH } from '../src/widgets/glyphs';

const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';

/** Assistant matches `features` in "Open <feature> in Basin". */
const SHORTCUTS = [
  {
    id: 'log_morning',
    label: 'Log morning',
    features: ['morning log', 'log morning routine'],
    url: formatLink({ target: 'log', period: 'AM' }),
    glyphPath: GLYPH_PATHS.AM,
  },
  {
    id: 'log_evening',
    label: 'Log evening',
    features: ['evening log', 'log evening routine'],
    url: formatLink({ target: 'log', period: 'PM' }),
    glyphPath: GLYPH_PATHS.PM,
  },
  {
    id: 'streak',
    label: 'My streak',
    features: ['my streak', 'streak'],
    url: formatLink({ target: 'streak' }),
    glyphPath: GLYPH_PATHS.streak,
  },
];

function createShortcutsXml(packageName: string): string {
  const createIntent = (url: string): string =>
    `<intent android:action="android.intent.action.VIEW" android:data="${url}" android:targetPackage="${packageName}" android:targetClass="${packageName}.MainActivity"/>`;
  const shortcuts = SHORTCUTS.map(
    ({ id, url }) => `
  <shortcut android:shortcutId="${id}" android:icon="@drawable/shortcut_${id}" android:shortcutShortLabel="@string/shortcut_${id}">
    ${createIntent(url)}
    <capability-binding android:key="${CAPABILITY}">
      <parameter-binding android:key="feature" android:value="@array/shortcut_${id}_features"/>
    </capability-binding>
  </shortcut>`,
  );
  // The capability's own intent is the fallback for a feature that matches no shortcut.
  return `<shortcuts ${NAMESPACE}>
  <capability android:name="${CAPABILITY}">
    <shortcut-fulfillment>
      <parameter android:name="feature"/>
    </shortcut-fulfillment>
    ${createIntent(formatLink({ target: 'today' }))}
  </capability>${shortcuts.join('')}
</shortcuts>`;
}

function createValuesXml(): string {
  const values = SHORTCUTS.map(
    ({ id, label, features }) => `
  <string name="shortcut_${id}">${label}</string>
  <string-array name="shortcut_${id}_features">${features.map((feature) => `<item>${feature}</item>`).join('')}</string-array>`,
  );
  return `<resources>${values.join('')}\n</resources>`;
}

function createIconXml(glyphPath: string): string {
  const { accent, accentTint } = COLORS.light;
  return `<vector ${NAMESPACE} android:width="48dp" android:height="48dp" android:viewportWidth="${GLYPH_SIZE}" android:viewportHeight="${GLYPH_SIZE}">
  <path android:pathData="${createCirclePath(CENTER, 22)}" android:fillColor="${accentTint}"/>
  <path android:pathData="${glyphPath}" android:fillColor="${accent}" android:strokeColor="${accent}" android:strokeWidth="${GLYPH_STROKE_WIDTH}" android:strokeLineCap="round" android:strokeLineJoin="round"/>
</vector>`;
}

const withShortcutResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const packageName = mod.android?.package;
      if (!packageName) throw new Error('android.package is not set in the app config.');
      const writeResource = (relativePath: string, xml: string): void => {
        const filePath = path.join(
          mod.modRequest.platformProjectRoot,
          'app/src/main/res',
          relativePath,
        );
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, `${xml}\n`);
      };
      writeResource('xml/shortcuts.xml', createShortcutsXml(packageName));
      writeResource('values/shortcuts.xml', createValuesXml());
      for (const { id, glyphPath } of SHORTCUTS) {
        writeResource(`drawable/shortcut_${id}.xml`, createIconXml(glyphPath));
      }
      return mod;
    },
  ]);

const withShortcutMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return mod;
  });

/** One shortcuts.xml declares both the launcher shortcuts and the Assistant capability. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcutResources, withShortcutMetadata]);

export default withAndroidShortcuts;
