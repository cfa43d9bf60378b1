import { useEffect, useEffectEvent, useRef } from 'react';

import { getLiveActivityContent, type RunnerPosition } from '@domain/widgets/liveActivityContent';

import { useServices } from '@/providers/services';
import type { RunningActivity } from '@/services/liveActivity/LiveActivities';

/** Shows `position` in a live activity for as long as the calling component is mounted. */
export function useRoutineLiveActivity(position: RunnerPosition): void {
  const { liveActivities } = useServices();
  const activityRef = useRef<RunningActivity | null>(null);
  const getContent = useEffectEvent(() => getLiveActivityContent(position));

  // This effect is first so that it does nothing on mount, when `start` supplies the content.
  useEffect(() => {
    activityRef.current?.update(getContent());
  }, [position.stepTitle, position.stepNumber, position.stepCount]);

  useEffect(() => {
    const activity = liveActivities.start(getContent());
    activityRef.current = activity;
    return () => activity?.end();
  }, [liveActivities]);
}
