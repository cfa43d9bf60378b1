import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FacialHair } from '@domain/profile/profile';
import type { StepAmount, StepType } from '@domain/routine/routine';

import { AmountDrawing } from './AmountDrawing';
import { ApplicationDrawing } from './ApplicationDrawing';
import { Canvas } from './Canvas';
import { Head } from './Head';

const AMOUNT_LABELS: Record<StepAmount, string> = {
  coin: 'A coin-sized amount in your palm',
  pea: 'A pea-sized amount on a fingertip',
  drops: 'A few drops from the dropper',
  almond: 'An almond-sized amount in your palm',
  twoFingers: 'Two finger lengths',
};

const ZONE_LABELS: Record<StepType, string> = {
  cleanser: 'Massage in circles all over your face',
  treatment: 'Dot on your forehead, cheeks and chin, avoiding your eyes and lips',
  moisturiser: 'Smooth outwards over your face and neck',
  sunscreen: 'Cover your face, ears and neck',
};

/** The diameter of each disc as a fraction of the width. */
const DISC_RATIO = 0.485;

interface StepArtworkProps {
  stepType: StepType;
  amount: StepAmount;
  /** The height is half of `width`. */
  width: number;
  facialHair?: FacialHair;
}

/** Shows how much product a step needs and where it goes. */
export function StepArtwork({
  stepType,
  amount,
  width,
  facialHair,
}: StepArtworkProps): ReactElement {
  const discSize = width * DISC_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={`${AMOUNT_LABELS[amount]}. ${ZONE_LABELS[stepType]}.`}
      style={[styles.row, { width, height: width / 2 }]}
    >
      <Canvas size={discSize} hasDisc>
        {(paints) => <AmountDrawing amount={amount} paints={paints} />}
      </Canvas>
      <Canvas size={discSize} hasDisc>
        {(paints) => (
          <Head paints={paints} facialHair={facialHair}>
            <ApplicationDrawing stepType={stepType} paints={paints} />
          </Head>
        )}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
