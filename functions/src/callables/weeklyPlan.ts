import { defineCallable } from './defineCallable';

export const weeklyPlan = defineCallable('weeklyPlan', {
  resources: { memory: '256MiB' },
  requiresPro: true,
  async handle(request) {
    const { generateWeeklyPlan } = await import('@domain/weeklyPlan/generateWeeklyPlan');
    return generateWeeklyPlan(request);
  },
});
