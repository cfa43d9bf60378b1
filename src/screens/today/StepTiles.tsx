import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StepType } from '@domain/routine/routine';

import { StepIcon } from '@/components/routine/StepIcon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { REST_DAY_LABELS } from '@/copy/routine';
import type { DailyRoutine, DailyStep } from '@/hooks/useDailyRoutine';
import { SPACING } from '@/theme';

const STEP_VERBS: Record<StepType, string> = {
  cleanser: 'Cleanse',
  treatment: 'Treat',
  moisturiser: 'Moisturise',
  sunscreen: 'Protect',
};

export function StepTiles({
  routine,
  onPress,
}: {
  routine: DailyRoutine;
  onPress(): void;
}): ReactElement {
  const restDayLabel = REST_DAY_LABELS[routine.day.routine.period];
  const describeStep = ({ title, availability, status }: DailyStep): string => {
    const state = { required: status, locked: 'part of Pro', restDay: restDayLabel }[availability];
    return state ? `${title}, ${state}` : title;
  };
  return (
    <Touchable
      accessibilityLabel={`Steps: ${routine.steps.map(describeStep).join('; ')}`}
      onPress={onPress}
      style={styles.tiles}
    >
      {routine.steps.map((step) => (
        <Stack key={step.id} align="center" style={styles.tile}>
          <StepIcon
            step={step}
            size={52}
            mark={step.availability === 'locked' ? 'locked' : step.status}
            isDimmed={step.availability !== 'required'}
          />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.15}>
            {step.availability === 'restDay' ? restDayLabel : STEP_VERBS[step.stepType]}
          </Text>
        </Stack>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  tile: { flexGrow: 1, gap: 6 },
});
