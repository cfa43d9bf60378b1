import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Canvas } from './Canvas';
import { DIAL_SHAPES, DIAL_TICK_WIDTH, DIAL_TICKS } from './dialLayers';

/** The brand mark: a sun and moon dial over a basin. */
export function BrandDial({ size }: { size: number }): ReactElement {
  return (
    <Canvas size={size}>
      {(paints) => (
        <>
          {DIAL_SHAPES.map(({ path, gradient }) => (
            <Path key={gradient} d={path} fill={paints[gradient]} fillRule="evenodd" />
          ))}
          {DIAL_TICKS.map(({ path, color }) => (
            <Path key={color} d={path} stroke={paints[color]} strokeWidth={DIAL_TICK_WIDTH} />
          ))}
        </>
      )}
    </Canvas>
  );
}
