import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { StepType } from '@domain/routine/routine';

import type { DrawingProps } from './Canvas';
import { FACE_PATH, LEFT_EAR_PATH, NECK_PATH } from './Head';
import { Mirrored } from './Mirrored';
import { createAngles, createRaysPath, type Point } from './paths';

const CIRCULAR_ARROW = 'M5.2 3A6 6 0 1 1 4.6 -3.9M5.3 -7.4L5 -3.4L1.2 -3.2';
const FOREHEAD_ARROW = 'M76 52C71 50 66 49.5 60 50.5M62.5 47.7L59.5 50.6L63.2 52.7';
const CHEEK_ARROW = 'M70 83C65.5 84 60.5 82.5 56 79M56.8 83L55.7 78.8L60 78.7';
const MOISTURISER_ARROWS = [
  FOREHEAD_ARROW,
  CHEEK_ARROW,
  'M75 112C68 109 62 102 58.5 94M57.5 98L58.3 93.6L62.2 95.6',
  'M72 139C69.5 134 68 129 67.5 124M65.2 127.3L67.4 123.5L70.4 126.7',
].join('');
const SUNSCREEN_ARROWS = [
  FOREHEAD_ARROW,
  CHEEK_ARROW,
  'M66 124C66.5 129 67.5 133.5 69.5 138M66 136.2L69.7 138.4L70.8 134.2',
].join('');
const SUN_RAYS = createRaysPath([80, 72], 52, 59, createAngles(-114, 16, 5));
const TREATMENT_POINTS: Point[] = [
  [80, 50.5],
  [61, 85],
  [99, 85],
  [80, 112],
];

function CleanserZones({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.emphasis} strokeWidth={1.4}>
      <Path d={FACE_PATH} fill={paints.accent} fillOpacity={0.16} stroke="none" />
      <Mirrored>
        <Path d={CIRCULAR_ARROW} transform="translate(61.5 85)" />
        <Path d={CIRCULAR_ARROW} transform="translate(68.5 50.5) scale(0.85)" strokeWidth={1.6} />
      </Mirrored>
      <Path d={CIRCULAR_ARROW} transform="translate(80 112) scale(0.65)" strokeWidth={1.8} />
    </G>
  );
}

function TreatmentZones({ paints }: DrawingProps): ReactElement {
  return (
    <>
      {TREATMENT_POINTS.map(([x, y]) => (
        <G key={`${x},${y}`}>
          <Circle cx={x} cy={y} r={6.5} fill={paints.accent} opacity={0.28} />
          <Circle cx={x} cy={y} r={3.2} fill={paints.dose} />
        </G>
      ))}
    </>
  );
}

function MoisturiserZones({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <Path d={FACE_PATH + NECK_PATH} fill={paints.accent} opacity={0.16} />
      <Mirrored>
        <Path d={MOISTURISER_ARROWS} stroke={paints.emphasis} strokeWidth={1.4} />
      </Mirrored>
    </>
  );
}

function SunscreenZones({ paints }: DrawingProps): ReactElement {
  const zones = (
    <>
      <Path d={FACE_PATH + NECK_PATH} />
      <Mirrored>
        <Path d={LEFT_EAR_PATH} />
      </Mirrored>
    </>
  );
  return (
    <>
      <G stroke={paints.warm} strokeWidth={6} opacity={0.22}>
        {zones}
      </G>
      <G fill={paints.accent} fillOpacity={0.12} stroke={paints.warm} strokeWidth={1.8}>
        {zones}
      </G>
      <Mirrored>
        <Path d={SUNSCREEN_ARROWS} stroke={paints.emphasis} strokeWidth={1.4} />
        <Path d={SUN_RAYS} stroke={paints.warm} strokeWidth={1.8} />
      </Mirrored>
    </>
  );
}

const ZONES: Record<StepType, (props: DrawingProps) => ReactElement> = {
  cleanser: CleanserZones,
  treatment: TreatmentZones,
  moisturiser: MoisturiserZones,
  sunscreen: SunscreenZones,
};

/** The application zones and motion of `stepType`, for use as the children of `Head`. */
export function ApplicationDrawing({
  stepType,
  paints,
}: DrawingProps & { stepType: StepType }): ReactElement {
  const Zones = ZONES[stepType];
  return <Zones paints={paints} />;
}
