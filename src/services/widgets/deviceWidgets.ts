import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { parseSnapshot } from '@domain/widgets/snapshot';
import { getWidgetContent } from '@domain/widgets/widgetContent';

import { renderAndroidWidget } from '@/widgets/AndroidWidget';
import { WIDGET_NAME } from '@/widgets/widgetName';

import type { Clock } from '../clock/Clock';
import type { Widgets } from './Widgets';

const SNAPSHOT_KEY = 'widgetSnapshot';

/**
 * The Android adapter. The iOS one is deviceWidgets.ios.ts.
 *
 * Android has no timeline. It runs a headless task that draws the stored snapshot for the current
 * time. This function registers that task, so an entry point must call it at module scope.
 */
export function createDeviceWidgets(clock: Clock): Widgets {
  async function renderStoredSnapshot({ width }: WidgetInfo): Promise<WidgetRepresentation> {
    const snapshot = parseSnapshot(await AsyncStorage.getItem(SNAPSHOT_KEY));
    return renderAndroidWidget(getWidgetContent(snapshot, clock.getNow()), width);
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredSnapshot(widgetInfo)),
  );

  return {
    platform: 'android',
    async publish(snapshot) {
      if (snapshot) await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      else await AsyncStorage.removeItem(SNAPSHOT_KEY);
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredSnapshot });
    },
  };
}
