import { COLORS, TONE_COLORS } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'backgroundTint', 'card', 'inset', 'accentTint'];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accentText',
  'successText',
  'warningText',
  'dangerText',
];
const TEXT_ON_FILL_PAIRS = [
  ...SURFACES.flatMap((fill) => TEXT_COLORS.map((text) => ({ fill, text }))),
  ...Object.values(TONE_COLORS),
  { fill: 'accent', text: 'onAccent' },
];

test.each(['light', 'dark'])('%s text has a contrast ratio of at least 4.5', (scheme) => {
  const failingPairs = TEXT_ON_FILL_PAIRS.filter(
    ({ fill, text }) => getContrastRatio(COLORS[scheme][fill], COLORS[scheme][text]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
