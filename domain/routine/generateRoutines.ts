import type { SkinAnswers } from '../profile/profile';
import { describeRoutines } from './describeRoutines';
import { planRoutines } from './planRoutines';
import type { RoutineSteps } from './routine';

/** Returns the starting routines of `answers`, with their explanations and product picks. */
export function generateRoutines(answers: SkinAnswers): RoutineSteps {
  return describeRoutines(answers, planRoutines(answers));
}
