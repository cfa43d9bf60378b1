import { EVENING_START } from '../progress/dailyRoutine';
import { listDates } from '../time/localDate';
import { ROUTINE_DATE_BOUNDARY, toEpochMs, type ZonedTime } from '../time/zonedTime';
import type { Snapshot } from './snapshot';
import { getWidgetContent, TIMELINE_DAY_COUNT, type WidgetContent } from './widgetContent';

/** The field names are those under which expo-widgets stores an entry. */
export interface TimelineEntry {
  timestamp: number;
  props: WidgetContent;
}

function listChangeTimes(snapshot: Snapshot, timeZone: string): number[] {
  return listDates(snapshot.date, TIMELINE_DAY_COUNT + 1).flatMap((date) =>
    [ROUTINE_DATE_BOUNDARY, EVENING_START].map((time) => toEpochMs(date, time, timeZone)),
  );
}

/** Returns the content at `now` and at each later change, assuming that nothing more is logged. */
export function createTimeline(snapshot: Snapshot | null, now: ZonedTime): TimelineEntry[] {
  const changeTimes = snapshot ? listChangeTimes(snapshot, now.timeZone) : [];
  return [now.epochMs, ...changeTimes.filter((epochMs) => epochMs > now.epochMs)].map(
    (epochMs) => ({ timestamp: epochMs, props: getWidgetContent(snapshot, { ...now, epochMs }) }),
  );
}
