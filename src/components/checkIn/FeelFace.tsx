import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

const DOT_EYES = 'M17.5 19v2.5M30.5 19v2.5';

/** The strokes of each feel score, from 1 at index 0, in a 48-unit square. */
const FACE_PATHS = [
  'M15 18l5 2.5-5 2.5M33 18l-5 2.5 5 2.5M17 33q7-7 14 0',
  `${DOT_EYES}M18 31.5q6-4 12 0`,
  `${DOT_EYES}M18 30.5h12`,
  `${DOT_EYES}M17 29q7 5.5 14 0`,
  'M14.5 21q3-4 6 0M27.5 21q3-4 6 0M15.5 27.5h17a8.5 7.5 0 0 1-17 0z',
];

const VARIANTS = {
  neutral: { fill: 'inset', stroke: 'textSecondary' },
  tinted: { fill: 'accentTint', stroke: 'accentText' },
  selected: { fill: 'accent', stroke: 'onAccent' },
} satisfies Record<string, { fill: ColorName; stroke: ColorName }>;

interface FeelFaceProps {
  feelScore: number;
  size: number;
  variant?: keyof typeof VARIANTS;
}

export function FeelFace({ feelScore, size, variant = 'tinted' }: FeelFaceProps): ReactElement {
  const { colors } = useTheme();
  const { fill, stroke } = VARIANTS[variant];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={colors[fill]} />
        <Path
          d={FACE_PATHS[feelScore - 1]}
          fill="none"
          stroke={colors[stroke]}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
