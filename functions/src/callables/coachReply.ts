import { defineCallable } from './defineCallable';
import { QUOTAS, runWithQuota } from './quota';

export const coachReply = defineCallable('coachReply', {
  resources: { memory: '1GiB', cpu: 1, concurrency: 8 },
  requiresPro: true,
  async handle(request, caller) {
    const { result } = await runWithQuota(caller, QUOTAS.coachMessages, async () => {
      const { createCoachReply } = await import('../coach/createCoachReply');
      return createCoachReply(request);
    });
    return result;
  },
});
