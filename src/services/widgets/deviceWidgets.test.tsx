import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { COLORS } from '@/theme/colors';

import { createFakeClock, START_DATE } from '../../../dev/fakes/fakeClock';
// Without the extension, the iOS test project would resolve deviceWidgets.ios.ts.
import { createDeviceWidgets } from './deviceWidgets.ts';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Only the native module is replaced, so the library builds and validates each view tree.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const WIDGET_INFO = { widgetName: 'RoutineWidget', widgetId: 7, width: 340 };
const SNAPSHOT = {
  date: START_DATE,
  fractions: { AM: 1, PM: 0 },
  streak: 3,
  streakEndDate: START_DATE,
};

function createAdapter(width = WIDGET_INFO.width) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  jest.mocked(AndroidWidget.getWidgetInfo).mockResolvedValue([{ ...WIDGET_INFO, width }]);
  const clock = createFakeClock();
  const widgets = createDeviceWidgets(clock);
  const runTask = registerTask.mock.lastCall[1]();
  return {
    clock,
    widgets,
    runUpdateTask: () => runTask({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' }),
  };
}

async function getDrawnTrees() {
  await jest.runAllTimersAsync();
  return jest.mocked(AndroidWidget.drawWidgetById).mock.lastCall[0];
}

test.each([160, 340])(
  'a widget %d dp wide shows the streak and opens the next routine',
  async (width) => {
    await createAdapter(width).widgets.publish(SNAPSHOT);

    const { light } = await getDrawnTrees();
    expect(JSON.stringify(light)).toContain('"text":"3 day streak"');
    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'basin://routine/pm' },
    });
  },
);

test('the widget has a light and a dark version', async () => {
  await createAdapter().widgets.publish(SNAPSHOT);

  const { light, dark } = await getDrawnTrees();
  expect(light.props.backgroundColor).toBe(COLORS.light.card);
  expect(dark.props.backgroundColor).toBe(COLORS.dark.card);
});

test('the background task draws the stored snapshot for the current date', async () => {
  const { clock, widgets, runUpdateTask } = createAdapter();
  await widgets.publish(SNAPSHOT);
  await getDrawnTrees();
  clock.advanceDays(2);

  await runUpdateTask();

  expect((await getDrawnTrees()).light.props.accessibilityLabel).toBe(
    'Up next: Morning. Start a streak. Morning: To do. Evening: To do.',
  );
});

test('null deletes the stored snapshot and draws the no-profile state', async () => {
  const { widgets } = createAdapter();
  await widgets.publish(SNAPSHOT);

  await widgets.publish(null);

  expect(JSON.stringify(await getDrawnTrees())).toContain('"text":"Take the quiz"');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
