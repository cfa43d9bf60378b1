import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { getAccessStatus } from '@domain/entitlement/access';
import { parseVoiceLogs } from '@domain/voice/voiceLog';

import { saveOrReport } from '@/components/saveOrReport';
import { LoadingScreen } from '@/screens/launch/LaunchScreens';
import type { Services } from '@/services/Services';
import { readSnapshot } from '@/widgets/readSnapshot';

import { ServicesContext, useServices } from './services';
import { useSession, type Session } from './session';

/** An entry leaves the queue only after it is stored, and storing it twice changes nothing. */
async function applyQueuedLogs({ clock, voice }: Services, session: Session): Promise<void> {
  const { profile, activity } = session.database;
  const routines = profile.regimen.getState()?.routines;
  const logIds = voice.listQueuedLogIds();
  if (!routines || logIds.length === 0) return;

  // After days without a launch, a subscriber's entitlement is unverified rather than free.
  const lastKnown = session.entitlements.lastKnown.getState();
  const isPro = getAccessStatus(lastKnown, clock.getNow().epochMs) !== 'free';
  for (const { date, period } of parseVoiceLogs(logIds)) {
    await activity.completeRoutine({ routine: routines[period], date, isPro });
  }
  // Siri answers from the snapshot plus the queue, so one of them must hold each log at all times.
  voice.publish(readSnapshot(session, clock.getNow()));
  voice.acknowledgeLogs(logIds);
}

function delayForegroundEvents(services: Services, session: Session): Services {
  const { system, voice } = services;
  let pendingQueueWrite: Promise<unknown> | null = null;

  function runAfterQueuedLogs(listener: () => void): void {
    if (voice.listQueuedLogIds().length === 0) return listener();
    pendingQueueWrite ??= saveOrReport(applyQueuedLogs(services, session)).finally(
      () => (pendingQueueWrite = null),
    );
    void pendingQueueWrite.then(listener);
  }

  return {
    ...services,
    system: {
      ...system,
      subscribeToForeground: (listener) =>
        system.subscribeToForeground(() => runAfterQueuedLogs(listener)),
    },
  };
}

/**
 * Stores the routines that were logged by voice. At launch `children` render after that, and on
 * foreground their listeners run after it. Otherwise those days would count as a lapse.
 */
export function VoiceLogGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const session = useSession();
  const [gatedServices] = useState(() => delayForegroundEvents(services, session));
  const [isOpen, setIsOpen] = useState(() => services.voice.listQueuedLogIds().length === 0);

  useEffect(() => {
    const applyLogs = (): Promise<boolean> => saveOrReport(applyQueuedLogs(services, session));
    const unsubscribe = services.voice.subscribeToQueue(() => void applyLogs());
    void applyLogs().then(() => setIsOpen(true));
    return unsubscribe;
  }, [services, session]);

  if (!isOpen) return <LoadingScreen />;
  return <ServicesContext value={gatedServices}>{children}</ServicesContext>;
}
