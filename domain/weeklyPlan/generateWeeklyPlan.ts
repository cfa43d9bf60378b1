import type { CallableRequest, CallableResponse } from '../contracts/callables';
import { MIN_PLAN_CHECK_IN_COUNT, type PlanChange } from '../contracts/weeklyPlan';
import { createPlanChange, type Proposal } from './planChanges';
import { listProposalGroups } from './rules';
import { summarizeWeek } from './summary';
import { analyzeWeek, type Week } from './week';

const MAX_CHANGE_COUNT = 2;

function changesActive({ before, after }: PlanChange): boolean {
  return before?.activeIngredientId !== after?.activeIngredientId;
}

/**
 * A step changes once a week. Only one change may add, swap or remove an active, so that a
 * reaction has one possible cause and a concern cannot lose both of its treatments.
 */
function isCompatible(change: PlanChange, accepted: PlanChange): boolean {
  if (change.stepType !== accepted.stepType) return true;
  return change.period !== accepted.period && !(changesActive(change) && changesActive(accepted));
}

function selectChanges(week: Week, proposalGroups: Proposal[][]): PlanChange[] {
  const changes: PlanChange[] = [];
  for (const proposals of proposalGroups) {
    const change = proposals
      .map((proposal) => createPlanChange(week.plans, proposal))
      .find((candidate) => changes.every((accepted) => isCompatible(candidate, accepted)));
    if (change) changes.push(change);
  }
  return changes.slice(0, MAX_CHANGE_COUNT);
}

export function generateWeeklyPlan(
  request: CallableRequest<'weeklyPlan'>,
): CallableResponse<'weeklyPlan'> {
  const missingCheckInCount = MIN_PLAN_CHECK_IN_COUNT - request.checkIns.length;
  if (missingCheckInCount > 0) return { status: 'tooFewCheckIns', missingCheckInCount };

  const week = analyzeWeek(request);
  const changes = selectChanges(week, listProposalGroups(week));
  return { status: 'proposed', summary: summarizeWeek(week, changes), changes };
}
