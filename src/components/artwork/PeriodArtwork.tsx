import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Period } from '@domain/routine/routine';

import { Canvas } from './Canvas';
import { createAngles, createCrescentPath, createRaysPath, createStarPath } from './paths';

const SUN_RAYS = createRaysPath([80, 80], 58, 72, createAngles(0, 30, 12));
const MOON = createCrescentPath([78, 84], 58);
const STARS = createStarPath([108, 54], 18) + createStarPath([134, 28], 10);

export function PeriodArtwork({ period, size }: { period: Period; size: number }): ReactElement {
  return (
    <Canvas size={size}>
      {(paints) =>
        period === 'AM' ? (
          <>
            <Circle cx={80} cy={80} r={48} fill={paints.warm} opacity={0.18} />
            <Circle cx={80} cy={80} r={39} fill={paints.sun} />
            <Path d={SUN_RAYS} stroke={paints.warm} strokeWidth={6} />
          </>
        ) : (
          <>
            <Path d={MOON} fill={paints.moon} />
            <Path d={STARS} fill={paints.accent} />
          </>
        )
      }
    </Canvas>
  );
}
