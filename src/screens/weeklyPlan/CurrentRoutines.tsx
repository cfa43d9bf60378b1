import type { ReactElement } from 'react';

import { formatFrequency } from '@domain/routine/frequency';
import { PERIODS, type Period, type StepPlan } from '@domain/routine/routine';
import { getStepTitle } from '@domain/routine/routineDiff';

import { ListGroup, ListRow } from '@/components/List';
import { getRoutineTitle } from '@/copy/routine';
import { useRegimen } from '@/hooks/useRegimen';

const PERIOD_ICONS = { AM: 'sunny', PM: 'moon' } as const;

function describeStep(step: StepPlan, period: Period): string {
  const title = getStepTitle(step);
  return step.daysPerWeek < 7 ? `${title} (${formatFrequency(step.daysPerWeek, period)})` : title;
}

export function CurrentRoutines(): ReactElement {
  const { routines } = useRegimen();
  return (
    <ListGroup>
      {PERIODS.map((period) => (
        <ListRow
          key={period}
          icon={PERIOD_ICONS[period]}
          label={getRoutineTitle(period)}
          description={routines[period].steps.map((step) => describeStep(step, period)).join(', ')}
        />
      ))}
    </ListGroup>
  );
}
