import { useId, type ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import { GRADIENTS, SOLIDS, type GradientName, type SolidName } from './palette';

/** Values for the `fill` and `stroke` props, valid inside the canvas that supplied them. */
export type Paints = Record<SolidName | GradientName, string>;

export interface DrawingProps {
  paints: Paints;
}

/** The side of the square coordinate system that every drawing uses. */
export const CANVAS_SIZE = 160;
const CENTER = CANVAS_SIZE / 2;

interface CanvasProps {
  size: number;
  /** Draws a disc behind the drawing and clips the drawing to it. */
  hasDisc?: boolean;
  children: (paints: Paints) => ReactElement;
}

/** A decorative square SVG. Shapes inherit round line ends and no fill. */
export function Canvas({ size, hasDisc = false, children }: CanvasProps): ReactElement {
  const id = useId();
  const { scheme } = useTheme();
  const gradients = Object.entries(GRADIENTS[scheme]);
  const gradientUrls = Object.fromEntries(gradients.map(([name]) => [name, `url(#${id}${name})`]));
  const paints = { ...SOLIDS[scheme], ...gradientUrls } as Paints;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`} aria-hidden>
      <Defs>
        {gradients.map(([name, [startColor, endColor]]) => (
          <LinearGradient key={name} id={`${id}${name}`} x1="20%" y1="0%" x2="80%" y2="100%">
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        ))}
        <ClipPath id={`${id}disc`}>
          <Circle cx={CENTER} cy={CENTER} r={CENTER} />
        </ClipPath>
      </Defs>
      {hasDisc && <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={paints.backdrop} />}
      <G
        clipPath={hasDisc ? `url(#${id}disc)` : undefined}
        fill="none"
        strokeWidth={1.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children(paints)}
      </G>
    </Svg>
  );
}
