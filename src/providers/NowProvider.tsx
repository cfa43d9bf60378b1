import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { recordVisit } from '@domain/progress/travel';
import type { LocalDate } from '@domain/time/localDate';
import { getRoutineDate, getWallClock, type ZonedTime } from '@domain/time/zonedTime';

import { useOnForeground } from '@/hooks/useOnForeground';
import { useHasProfile } from '@/hooks/useRegimen';

import { useServices } from './services';
import { useDatabase } from './session';

const MS_PER_MINUTE = 60_000;

const NowContext = createContext<{ now: ZonedTime; today: LocalDate } | null>(null);

function createReading(now: ZonedTime): { now: ZonedTime; today: LocalDate } {
  return { now, today: getRoutineDate(now) };
}

function getMsUntilNextHour(now: ZonedTime): number {
  const minute = Number(getWallClock(now).time.slice(3));
  return (60 - minute) * MS_PER_MINUTE - (now.epochMs % MS_PER_MINUTE);
}

/** Reads the clock on foreground and on each local hour, which includes the date boundary. */
export function NowProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const { travelLog } = useDatabase();
  const hasProfile = useHasProfile();
  const [reading, setReading] = useState(() => createReading(clock.getNow()));

  useOnForeground(() => setReading(createReading(clock.getNow())));

  useEffect(() => {
    const timer = setTimeout(
      () => setReading(createReading(clock.getNow())),
      getMsUntilNextHour(reading.now),
    );
    return () => clearTimeout(timer);
  }, [clock, reading]);

  useEffect(() => {
    // After a failed write, the next reading compares with the same earlier visit.
    if (hasProfile) travelLog.update((log) => recordVisit(log, reading.now)).catch(() => undefined);
  }, [hasProfile, reading, travelLog]);

  return <NowContext value={reading}>{children}</NowContext>;
}

function useReading(): { now: ZonedTime; today: LocalDate } {
  const reading = useContext(NowContext);
  if (!reading) throw new Error('The current time was read outside NowProvider.');
  return reading;
}

/** For rendering. It can be up to an hour old, so a write takes its time from the clock service. */
export function useNow(): ZonedTime {
  return useReading().now;
}

export function useToday(): LocalDate {
  return useReading().today;
}
