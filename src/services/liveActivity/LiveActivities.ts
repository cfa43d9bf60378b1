import type { LiveActivityContent } from '@domain/widgets/liveActivityContent';

export interface RunningActivity {
  update(content: LiveActivityContent): void;
  end(): void;
}

/** No method throws: the runner works the same without a live activity. */
export interface LiveActivities {
  /** Returns null when the platform has no live activities or the user has turned them off. */
  start(content: LiveActivityContent): RunningActivity | null;
  /** Ends every activity, including one that an earlier process started. */
  endAll(): void;
}
