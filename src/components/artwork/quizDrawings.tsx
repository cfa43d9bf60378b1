import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MONK_TONE_COLORS } from '@/theme';

import type { DrawingProps } from './Canvas';
import { Container } from './Container';
import { Head } from './Head';
import { Mirrored } from './Mirrored';
import { createCirclePath, createDropPath } from './paths';

const SWATCH_COLORS = MONK_TONE_COLORS.filter((_, index) => index % 2 === 1);

export function SkinTypeDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M0 108Q20 98 40 106T80 106T120 106T160 108V160H0Z"
        fill={paints.surface}
        stroke={paints.line}
        strokeWidth={2}
      />
      <Path d="M0 126Q20 116 40 124T80 124T120 124T160 126V160H0Z" fill={paints.pale} />
      <Path d="M0 143Q20 133 40 141T80 141T120 141T160 143V160H0Z" fill={paints.blue} />
      <Path d={createDropPath([76, 68], 22)} fill={paints.blue} />
      <Path d="M62 68A14 14 0 0 0 72 81.5" stroke={paints.white} strokeWidth={2.5} />
      <Path d={createDropPath([114, 80], 8)} fill={paints.sun} />
    </>
  );
}

export function SkinToneDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <>
      {SWATCH_COLORS.map((color, index) => (
        <G key={color} transform={`rotate(${(index - 2) * 22} 80 112)`}>
          <Rect x={67} y={36} width={26} height={88} rx={10} fill={color} stroke={paints.line} />
        </G>
      ))}
      <Circle cx={80} cy={112} r={4} fill={paints.white} />
    </>
  );
}

export function ConcernsDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Rect
        x={106}
        y={67}
        width={38}
        height={14}
        rx={7}
        fill={paints.navy}
        transform="rotate(45 74 74)"
      />
      <Circle cx={74} cy={74} r={40} fill={paints.pale} />
      <Circle cx={74} cy={74} r={33} fill={paints.surface} />
      <Circle cx={82} cy={67} r={13} stroke={paints.warm} strokeDasharray="0.1 5" />
      <Circle cx={82} cy={67} r={7} fill={paints.sun} stroke="none" />
      <Path
        d={
          createCirclePath([61, 80], 4.5) +
          createCirclePath([76, 91], 3) +
          createCirclePath([60, 63], 2.5)
        }
        fill={paints.accent}
        stroke="none"
      />
    </G>
  );
}

export function BudgetDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <G transform="translate(-8 6) scale(0.85)">
        <Container form="pump" fill={paints.blue} paints={paints} />
      </G>
      {[112, 102, 92, 82].map((y, index) => (
        <Rect
          key={y}
          x={90 + (index % 2) * 4}
          y={y}
          width={36}
          height={10}
          rx={4}
          fill={paints.sun}
        />
      ))}
      <Path d="M28 122H134" />
    </G>
  );
}

export function ReminderDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Circle cx={80} cy={114} r={11} fill={paints.sun} />
      <Circle cx={80} cy={37} r={5} />
      <Path
        d="M80 42C62 42 53 55 53 72C53 92 48 97 43 104Q40 111 47 111H113Q120 111 117 104C112 97 107 92 107 72C107 55 98 42 80 42Z"
        fill={paints.blue}
      />
      <Path d="M62 72C62 62 66 55 73 52" stroke={paints.white} strokeWidth={2.5} opacity={0.7} />
      <Mirrored>
        <Path d="M42 66Q43 52 52 43M31 63Q33 46 44 35" stroke={paints.detail} />
      </Mirrored>
    </G>
  );
}

export function SkinScanDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <G transform="translate(12 21) scale(0.85)">
        <Head paints={paints} />
      </G>
      <Viewfinder paints={paints} />
    </>
  );
}

export function LabelScanDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <G transform="translate(8 8) scale(0.9)">
        <Container form="bottle" fill={paints.pale} paints={paints} />
      </G>
      <Viewfinder paints={paints} />
    </>
  );
}

function Viewfinder({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={30} y={74} width={100} height={14} fill={paints.accent} opacity={0.16} />
      <Path d="M28 88H132" stroke={paints.accent} strokeWidth={2} />
      <Mirrored>
        <Path
          d="M32 52V44Q32 34 42 34H46M32 108V116Q32 126 42 126H46"
          stroke={paints.accent}
          strokeWidth={3}
        />
      </Mirrored>
    </>
  );
}
