import { PERIODS, type Period } from '../routine/routine';
import { localDateSchema, type LocalDate } from '../time/localDate';

/** A routine that was logged by voice, with the routine date on which it was spoken. */
export interface VoiceLog {
  date: LocalDate;
  period: Period;
}

/**
 * A queue entry is the `date:period` identifier of the routine's reminder. Returns the logs in date
 * order, without the malformed ones.
 */
export function parseVoiceLogs(logIds: readonly string[]): VoiceLog[] {
  return [...logIds].sort().flatMap((logId) => {
    const date = localDateSchema.safeParse(logId.slice(0, 10)).data;
    const period = PERIODS.find((candidate) => logId.slice(10) === `:${candidate}`);
    return date && period ? [{ date, period }] : [];
  });
}
