import type { Period } from '@domain/routine/routine';

export interface RunnerPosition {
  period: Period;
  stepTitle: string;
  stepNumber: number;
  stepCount: number;
}

export function useRoutineLiveActivity(_position: RunnerPosition): void {}
