import { formatLink } from '../links/links';
import { PERIOD_LABELS, type Period } from '../routine/routine';

export interface RunnerPosition {
  period: Period;
  stepTitle: string;
  stepNumber: number;
  stepCount: number;
}

export interface LiveActivityContent extends RunnerPosition {
  routineTitle: string;
  stepLabel: string;
  url: string;
}

export function getLiveActivityContent(position: RunnerPosition): LiveActivityContent {
  const { period, stepNumber, stepCount } = position;
  return {
    ...position,
    routineTitle: `${PERIOD_LABELS[period]} routine`,
    stepLabel: `Step ${stepNumber} of ${stepCount}`,
    url: formatLink({ target: 'resume', period }),
  };
}
