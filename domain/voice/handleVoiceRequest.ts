import { getReminderId } from '../reminders/planReminders';
import { PERIOD_LABELS, type Period } from '../routine/routine';
import { formatCount } from '../text/phrases';
import type { LocalDate } from '../time/localDate';
import { getRoutineDate, type ZonedTime } from '../time/zonedTime';
import {
  addCompletion,
  getFractionsOn,
  getStreakOn,
  parseSnapshot,
  type Snapshot,
} from '../widgets/snapshot';
import { createTimeline, type TimelineEntry } from '../widgets/timeline';
import { parseVoiceLogs } from './voiceLog';

export type VoiceAction = Period | 'streak';

export interface VoiceRequest {
  action: VoiceAction;
  /** The snapshot that the app last published, or null while there is no profile. */
  snapshotJson: string | null;
  queuedLogIds: readonly string[];
  now: ZonedTime;
}

export interface VoiceResponse {
  reply: string;
  /** The entry to append to the queue, and the reminder to cancel. */
  logId?: string;
  /** Replaces the widget's timeline. It is present together with `logId`. */
  timeline?: TimelineEntry[];
}

function describeStreak(snapshot: Snapshot, date: LocalDate): string {
  const streak = getStreakOn(snapshot, date);
  if (streak === 0) return 'No streak at the moment. One routine today starts one.';
  const reminder = date > snapshot.streakEndDate ? ' One routine today keeps it going.' : '';
  return `Your streak is ${formatCount(streak, 'day')}.${reminder}`;
}

/**
 * Answers a Siri request while React Native is not running. The App Intents call this function
 * in JavaScriptCore, so it can use the standard library only.
 */
export function handleVoiceRequest(request: VoiceRequest): VoiceResponse {
  const { action, now } = request;
  const publishedSnapshot = parseSnapshot(request.snapshotJson);
  if (!publishedSnapshot) return { reply: 'Open Basin first to set up your routine.' };

  const snapshot = parseVoiceLogs(request.queuedLogIds).reduce(
    (current, log) => addCompletion(current, log.date, log.period),
    publishedSnapshot,
  );
  const date = getRoutineDate(now);
  if (action === 'streak') return { reply: describeStreak(snapshot, date) };

  const routineTitle = `${PERIOD_LABELS[action]} routine`;
  if (getFractionsOn(snapshot, date)[action] === 1) {
    return { reply: `${routineTitle} already logged. ${describeStreak(snapshot, date)}` };
  }
  const nextSnapshot = addCompletion(snapshot, date, action);
  return {
    reply: `${routineTitle} logged. ${describeStreak(nextSnapshot, date)}`,
    logId: getReminderId(date, action),
    timeline: createTimeline(nextSnapshot, now),
  };
}
