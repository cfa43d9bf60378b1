import type { ReactElement } from 'react';
import { Ellipse, Rect } from 'react-native-svg';

import type { ProductForm, StepType } from '@domain/routine/routine';

import { Canvas, CANVAS_SIZE } from './Canvas';
import { Container } from './Container';
import type { GradientName } from './palette';

const STEP_GRADIENTS: Record<StepType, GradientName> = {
  cleanser: 'pale',
  treatment: 'blue',
  moisturiser: 'cream',
  sunscreen: 'sun',
};

interface ProductArtworkProps {
  form: ProductForm;
  stepType: StepType;
  size: number;
}

/** A product's container on a rounded square tile. */
export function ProductArtwork({ form, stepType, size }: ProductArtworkProps): ReactElement {
  return (
    <Canvas size={size}>
      {(paints) => (
        <>
          <Rect width={CANVAS_SIZE} height={CANVAS_SIZE} rx={38} fill={paints.backdrop} />
          <Ellipse cx={80} cy={137} rx={44} ry={5} fill={paints.detail} opacity={0.3} />
          <Container form={form} fill={paints[STEP_GRADIENTS[stepType]]} paints={paints} />
        </>
      )}
    </Canvas>
  );
}
