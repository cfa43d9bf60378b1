import { createWidget } from 'expo-widgets';

import { createTimeline } from '@domain/widgets/timeline';

import { IosWidget } from '@/widgets/IosWidget';
import { WIDGET_NAME } from '@/widgets/widgetName';

import type { Clock } from '../clock/Clock';
import type { Widgets } from './Widgets';

export function createDeviceWidgets(clock: Clock): Widgets {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    platform: 'ios',
    async publish(snapshot) {
      const timeline = createTimeline(snapshot, clock.getNow());
      widget.updateTimeline(
        timeline.map(({ timestamp, props }) => ({ date: new Date(timestamp), props })),
      );
    },
  };
}
