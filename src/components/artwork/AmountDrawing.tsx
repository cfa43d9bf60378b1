import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { StepAmount } from '@domain/routine/routine';

import type { DrawingProps } from './Canvas';
import { OpenHand, PointingHand } from './hands';
import { createDropPath } from './paths';

const HAND_TILT = 'rotate(-10 80 80) translate(-2 0)';
const ALMOND =
  'M87 90.5C91 99 89.5 111 82 117C77.5 120.5 71.5 118 70.5 112.5C69 103 77 93.5 87 90.5Z';
const DROPS =
  createDropPath([66, 95], 4) + createDropPath([66, 112], 4.8) + createDropPath([66, 131], 5.6);

function Coin({ paints }: DrawingProps): ReactElement {
  return (
    <G transform={HAND_TILT}>
      <OpenHand paints={paints} />
      <Circle cx={78} cy={105} r={18} fill={paints.accent} opacity={0.2} />
      <Circle cx={78} cy={105} r={13} fill={paints.dose} />
      <Path d="M69.5 103A9 9 0 0 1 76 96.3" stroke={paints.white} />
    </G>
  );
}

function Almond({ paints }: DrawingProps): ReactElement {
  return (
    <G transform={HAND_TILT}>
      <OpenHand paints={paints} />
      <Circle cx={79} cy={105} r={19} fill={paints.accent} opacity={0.2} />
      <Path d={ALMOND} fill={paints.dose} />
      <Path d="M74.5 110C74.5 105 77 100.5 81 97.5" stroke={paints.white} />
    </G>
  );
}

function Pea({ paints }: DrawingProps): ReactElement {
  return (
    <G transform="rotate(-10 80 80) translate(-7 -3) scale(1.03)">
      <PointingHand paints={paints} fingerCount={1} />
      <Circle cx={100.7} cy={31} r={13} fill={paints.accent} opacity={0.2} />
      <Circle cx={100.7} cy={31} r={5} fill={paints.dose} />
      <Circle cx={99} cy={29.3} r={1.1} fill={paints.white} />
    </G>
  );
}

function TwoFingers({ paints }: DrawingProps): ReactElement {
  return (
    <G transform="rotate(-10 80 80) translate(-2 0)">
      <PointingHand paints={paints} fingerCount={2} />
      <Rect x={80} y={22} width={6.4} height={54} rx={3.2} fill={paints.sun} />
      <Rect x={97.2} y={28} width={6.4} height={50} rx={3.2} fill={paints.sun} />
    </G>
  );
}

function Drops({ paints }: DrawingProps): ReactElement {
  return (
    <G transform="translate(7 -2)">
      <G transform="translate(67 82) rotate(42)" stroke={paints.line}>
        <Path
          d="M-6 -48V-14C-6 -9 -2.5 -7 -2 -1.5Q0 1 2 -1.5C2.5 -7 6 -9 6 -14V-48Z"
          fill={paints.surface}
        />
        <Path
          d="M-3 -28L3 -33V-14C3 -11 1 -9 0 -6C-1 -9 -3 -11 -3 -14Z"
          fill={paints.dose}
          stroke="none"
        />
        <Path d="M-7 -57V-70A7 7 0 0 1 7 -70V-57Z" fill={paints.navy} />
        <Rect x={-10.5} y={-57} width={21} height={12} rx={2.5} fill={paints.pale} />
      </G>
      <Ellipse cx={66} cy={143} rx={20} ry={4.5} stroke={paints.detail} strokeWidth={1} />
      <Path d={DROPS} fill={paints.dose} />
    </G>
  );
}

const DRAWINGS: Record<StepAmount, (props: DrawingProps) => ReactElement> = {
  coin: Coin,
  pea: Pea,
  drops: Drops,
  almond: Almond,
  twoFingers: TwoFingers,
};

export function AmountDrawing({
  amount,
  paints,
}: DrawingProps & { amount: StepAmount }): ReactElement {
  const Drawing = DRAWINGS[amount];
  return <Drawing paints={paints} />;
}
