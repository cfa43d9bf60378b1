import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { getLiveActivityContent } from '@domain/widgets/liveActivityContent';
import { getWidgetContent } from '@domain/widgets/widgetContent';

import { COLORS } from '@/theme/colors';

import { IosLiveActivity } from './IosLiveActivity';
import { IosWidget } from './IosWidget';

jest.mock('@expo/ui/swift-ui', () => ({}));

const NOW = { epochMs: Date.parse('2027-03-24T09:00Z'), timeZone: 'UTC' };
const CONTENT = getWidgetContent(
  { date: '2027-03-24', fractions: { AM: 1, PM: 0.5 }, streak: 12, streakEndDate: '2027-03-24' },
  NOW,
);
const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];

/** Evaluates a compiled layout as the extension does, with only the views that it can draw. */
function evaluateLayout(layout: unknown, props: object, environment = {}) {
  const rendererSource = readFileSync(
    'node_modules/expo-widgets/ios/Widgets/DynamicView.swift',
    'utf8',
  );
  const viewNames = [...rendererSource.matchAll(/case "(\w+View)"/g)].flatMap(([, name]) => [
    name,
    name.replace(/View$/, ''),
  ]);
  const createNode = (type: string, nodeProps: object) => ({ type, ...nodeProps });
  return runInNewContext(`(${layout})(props, environment)`, {
    ...modifiers,
    ...Object.fromEntries(viewNames.map((name) => [name, name])),
    ...{ _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode, _jsxFileName: '' },
    props,
    environment,
  });
}

function renderWidget(widgetFamily: string, content: object = CONTENT, colorScheme = 'light') {
  return JSON.stringify(evaluateLayout(IosWidget, content, { widgetFamily, colorScheme }));
}

function listColors(json: string) {
  return [...new Set(json.match(/#[0-9A-F]{6}\b/g))];
}

describe.each(FAMILIES)('the %s widget', (family) => {
  test('shows the streak', () => {
    expect(renderWidget(family)).toMatch(/"(children|title)":"[^"]*12/);
  });

  test('opens the next routine', () => {
    expect(renderWidget(family)).toContain(
      JSON.stringify(modifiers.widgetURL('basin://routine/pm')),
    );
  });

  test('has a no-profile state', () => {
    expect(renderWidget(family, getWidgetContent(null, NOW))).toContain('Take the quiz');
  });

  test('has a placeholder', () => {
    expect(renderWidget(family, {})).toContain('Basin');
  });
});

test('each ring of the medium widget opens its own routine', () => {
  expect(renderWidget('systemMedium').match(/"destination":"[^"]+"/g)).toEqual([
    '"destination":"basin://routine/am"',
    '"destination":"basin://routine/pm"',
  ]);
});

test.each(['light', 'dark'])("the %s widget uses the theme's colours", (scheme) => {
  const { card, text, textSecondary, accentText } = COLORS[scheme];

  expect(listColors(renderWidget('systemMedium', CONTENT, scheme)).sort()).toEqual(
    [card, text, textSecondary, accentText].sort(),
  );
});

describe('the live activity', () => {
  const content = getLiveActivityContent({
    period: 'AM',
    stepTitle: 'Moisturiser',
    stepNumber: 3,
    stepCount: 4,
  });

  test.each([
    ['banner', /Step 3 of 4.+Moisturiser/],
    ['compactLeading', /sun\.max\.fill/],
    ['compactTrailing', /3\/4/],
    ['minimal', /sun\.max\.fill/],
    ['expandedTrailing', /Step 3 of 4/],
    ['expandedBottom', /Moisturiser/],
  ])('has a %s section that matches %s', (section, pattern) => {
    expect(JSON.stringify(evaluateLayout(IosLiveActivity, content)[section])).toMatch(pattern);
  });

  test("uses the dark theme's colours", () => {
    const { background, text, textSecondary, accent, track } = COLORS.dark;

    expect(listColors(JSON.stringify(evaluateLayout(IosLiveActivity, content))).sort()).toEqual(
      [background, text, textSecondary, accent, track].sort(),
    );
  });
});
