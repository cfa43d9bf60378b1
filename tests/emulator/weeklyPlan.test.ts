import { weeklyPlanResponseSchema } from '@domain/contracts/weeklyPlan';

import { SAMPLE_PLAN_REQUEST } from '../../dev/emulator/sampleRequests';
import { callFunction, createProUser } from './support/httpClient';

async function requestPlan(checkIns) {
  return callFunction(await createProUser(), 'weeklyPlan', { ...SAMPLE_PLAN_REQUEST, checkIns });
}

test('changes the evening treatment after a week of irritation', async () => {
  const { result } = await requestPlan(SAMPLE_PLAN_REQUEST.checkIns);
  expect(weeklyPlanResponseSchema.parse(result).changes).toContainEqual(
    expect.objectContaining({ period: 'PM', stepType: 'treatment' }),
  );
});

test('says how many check-ins are missing', async () => {
  const { result } = await requestPlan(SAMPLE_PLAN_REQUEST.checkIns.slice(0, 2));
  expect(result).toEqual({ status: 'tooFewCheckIns', missingCheckInCount: 1 });
});

test('refuses more than a week of check-ins', async () => {
  const { errorCode } = await requestPlan(Array(8).fill(SAMPLE_PLAN_REQUEST.checkIns[0]));
  expect(errorCode).toBe('invalidInput');
});
