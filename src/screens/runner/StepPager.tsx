import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StepLog } from '@domain/progress/routineLog';

import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { DailyRoutine, DailyStep } from '@/hooks/useDailyRoutine';
import { useHaptics } from '@/hooks/useHaptics';
import { useRoutineLiveActivity } from '@/hooks/useRoutineLiveActivity';
import { useTapGuard } from '@/hooks/useTapGuard';
import { useDatabase } from '@/providers/session';
import { createThemedStyles, RADIUS } from '@/theme';

import { StepPage } from './StepPage';

interface StepPagerProps {
  routine: DailyRoutine;
  /** Called when the last step has been answered, whether or not that completed the routine. */
  onPassLastStep(): void;
}

/** Returns the step to resume at: the first without an answer, or else the first that is not done. */
function findResumeStep(steps: DailyStep[]): DailyStep | undefined {
  return (
    steps.find(({ status }) => !status) ??
    steps.find(({ status }) => status !== 'done') ??
    steps.at(-1)
  );
}

export function StepPager({ routine, onPassLastStep }: StepPagerProps): ReactElement {
  const styles = useStyles();
  const { activity } = useDatabase();
  const playHaptic = useHaptics();
  const { isBusy, runGuarded } = useTapGuard();
  const { requiredSteps: steps, day } = routine;
  // The position is a step id, because a purchase adds the treatment step while the runner is open.
  const [stepId, setStepId] = useState(() => findResumeStep(steps)?.id);
  const step = steps.find(({ id }) => id === stepId) ?? findResumeStep(steps);
  if (!step) throw new Error(`The ${day.routine.period} routine has no required step.`);
  const stepIndex = steps.indexOf(step);

  const goBack = (): void => setStepId(steps[stepIndex - 1]?.id);
  useAndroidBack(goBack, useIsFocused() && stepIndex > 0);
  useRoutineLiveActivity({
    period: day.routine.period,
    stepTitle: step.title,
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
  });

  const answerStep = (status: StepLog['status']): Promise<void> =>
    runGuarded(async () => {
      const stepLog = {
        stepType: step.stepType,
        activeIngredientId: step.activeIngredientId,
        status,
      };
      if (!(await saveOrReport(activity.logStep(day, stepLog)))) return;
      playHaptic(status === 'done' ? 'stepDone' : 'selection');
      const nextStep =
        steps[stepIndex + 1] ?? steps.slice(0, stepIndex).find((earlier) => !earlier.status);
      if (nextStep) setStepId(nextStep.id);
      else onPassLastStep();
    });

  const header = (
    <NavigationBar exit="close">
      <Row gap="xs" aria-hidden>
        {steps.map(({ id, status }) => (
          <View
            key={id}
            style={[
              styles.segment,
              status === 'done' && styles.doneSegment,
              id === step.id && styles.currentSegment,
            ]}
          />
        ))}
      </Row>
    </NavigationBar>
  );
  const footer = (
    <Row gap="sm">
      <Button
        label="Back"
        variant="text"
        isDisabled={stepIndex === 0}
        isBusy={isBusy}
        onPress={goBack}
        style={styles.sideButton}
      />
      <Button
        label="Done"
        icon="checkmark"
        haptic={null}
        isBusy={isBusy}
        onPress={() => void answerStep('done')}
        style={styles.doneButton}
      />
      <Button
        label="Skip"
        variant="text"
        haptic={null}
        isBusy={isBusy}
        onPress={() => void answerStep('skipped')}
        style={styles.sideButton}
      />
    </Row>
  );
  return (
    <Screen pageKey={step.id} header={header} footer={footer}>
      <StepPage step={step} stepNumber={stepIndex + 1} stepCount={steps.length} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  doneSegment: { backgroundColor: colors.accent },
  currentSegment: { backgroundColor: colors.text },
  doneButton: { flex: 1 },
  sideButton: { paddingHorizontal: 10 },
}));
