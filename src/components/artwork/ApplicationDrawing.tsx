import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { StepType } from '@domain/routine/routine';

import type { DrawingProps } from './Canvas';
import { FACE_PATH, LEFT_EAR_PATH, NECK_PATH } from './Head';
import { Mirrored } from './Mirrored';
import { createAngles, createRaysPath, type Point } from './paths';

const CIRCULAR_ARROW = 'M3.5 -5A6 6 0 1 0 6 0.5M3.2 2.4L6 0L8 3';
const OUTWARD_ARROWS = [
  'M76 52C71 50 66 49.5 60 50.5M62.5 47.7L59.5 50.6L63.2 52.7',
  'M70 82C65 83 59.5 81.5 55 78M55.8 82L54.7 77.8L59 77.7',
  'M75 112C68 109 62 102 58.5 94M57.5 98L58.3 93.6L62.2 95.6',
  'M72 139C69.5 134 68 129 67.5 124M65.2 127.3L67.4 123.5L70.4 126.7',
].join('');
const TREATMENT_POINTS: Point[] = [
  [80, 50.5],
  [61, 85],
  [99, 85],
  [80, 112],
];

function CleanserZones({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.accent}>
      <Path d={FACE_PATH} fill={paints.accent} fillOpacity={0.16} stroke="none" />
      <Mirrored>
        <Path d={CIRCULAR_ARROW} transform="translate(61.5 85)" />
        <Path d={CIRCULAR_ARROW} transform="translate(69 50) scale(0.8)" strokeWidth={1.8} />
      </Mirrored>
      <Path d={CIRCULAR_ARROW} transform="translate(80 112) scale(0.65)" strokeWidth={2.1} />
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
        <Path d={OUTWARD_ARROWS} stroke={paints.accent} />
      </Mirrored>
    </>
  );
}

function SunscreenZones({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <G fill={paints.warm} fillOpacity={0.22} stroke={paints.warm}>
        <Path d={FACE_PATH + NECK_PATH} />
        <Mirrored>
          <Path d={LEFT_EAR_PATH} fillOpacity={0.5} />
        </Mirrored>
      </G>
      <Mirrored>
        <Path
          d="M66 50H80M56 80L67 83.5M75 112H80M68 133Q73 137 80 137"
          stroke={paints.warm}
          strokeWidth={3}
        />
        <Path
          d={createRaysPath([80, 72], 50, 57, createAngles(-110, 16, 5))}
          stroke={paints.warm}
        />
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
