import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RoutineStep } from '@domain/routine/routine';

import { createThemedStyles } from '@/theme';

import { ProductArtwork } from '../artwork/ProductArtwork';
import { Icon } from '../Icon';

const MARKS = {
  done: { icon: 'checkmark', fill: 'success' },
  skipped: { icon: 'remove', fill: 'textSecondary' },
  locked: { icon: 'lock-closed', fill: 'accent' },
} as const;

interface StepIconProps {
  step: RoutineStep;
  size: number;
  mark?: keyof typeof MARKS;
  isDimmed?: boolean;
}

/** The container of the step's first pick, with an optional status mark on its corner. */
export function StepIcon({ step, size, mark, isDimmed }: StepIconProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={isDimmed && styles.dimmed}>
        <ProductArtwork form={step.picks[0]?.form ?? 'tube'} stepType={step.stepType} size={size} />
      </View>
      {mark && (
        <View style={[styles.mark, styles[MARKS[mark].fill]]}>
          <Icon name={MARKS[mark].icon} size={11} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimmed: { opacity: 0.45 },
  mark: {
    position: 'absolute',
    top: -5,
    right: -5,
    width: 18,
    height: 18,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
  success: { backgroundColor: colors.success },
  textSecondary: { backgroundColor: colors.textSecondary },
  accent: { backgroundColor: colors.accent },
}));
