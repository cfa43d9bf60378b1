import { useEffect } from 'react';

import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';
import { readSnapshot } from '@/widgets/readSnapshot';

/** Lets the screen respond to a tap first, and merges the store changes of one action. */
const PUBLISH_DELAY_MS = 250;

/** Publishes the snapshot to the widgets and to Siri whenever it changes. It causes no render. */
export function useWidgetSync(): void {
  const { clock, system, voice, widgets } = useServices();
  const session = useSession();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let publishedKey: string | undefined;

    function publishSnapshot(): void {
      const now = clock.getNow();
      const snapshot = readSnapshot(session, now);
      // A timeline holds instants, so it depends on the time zone too.
      const key = JSON.stringify(snapshot && [snapshot, now.timeZone]);
      if (key === publishedKey) return;
      publishedKey = key;
      voice.publish(snapshot);
      // After a failure, the next change or foreground publishes again.
      widgets.publish(snapshot).catch(() => (publishedKey = undefined));
    }

    function schedulePublish(): void {
      clearTimeout(timer);
      timer = setTimeout(publishSnapshot, PUBLISH_DELAY_MS);
    }

    const { profile, activity, travelLog } = session.database;
    const subscriptions = [
      profile.regimen.subscribe(schedulePublish),
      activity.routineLogs.state.subscribe(schedulePublish),
      travelLog.state.subscribe(schedulePublish),
      session.entitlements.lastKnown.subscribe(schedulePublish),
      system.subscribeToForeground(schedulePublish),
    ];
    schedulePublish();
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, session, system, voice, widgets]);
}
