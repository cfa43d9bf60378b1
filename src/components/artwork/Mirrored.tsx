import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

import { CANVAS_SIZE } from './Canvas';

/** Draws `children` and their reflection in the vertical centre line of the canvas. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <G transform={`translate(${CANVAS_SIZE} 0) scale(-1 1)`}>{children}</G>
    </>
  );
}
