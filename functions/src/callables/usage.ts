import { ApiError } from '@domain/contracts/common';
import { getMonth, type LocalDate } from '@domain/time/localDate';

export interface Quota {
  /** The id of its document in `users/{uid}/usage`. */
  id: string;
  period: 'day' | 'month';
  limit: number;
}

/** A user's use of one quota. Only the latest window is kept. */
export interface Usage {
  /** `yyyy-mm-dd` or `yyyy-mm`, so that string order is time order. */
  window: string;
  count: number;
  /** Identifies the counted requests that can be repeated without being counted again. */
  requestHashes: string[];
}

const MS_PER_MINUTE = 60_000;

export function getLocalDate(epochMs: number, utcOffsetMinutes: number): LocalDate {
  return new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 10);
}

/** The window never moves backwards, so alternating UTC offsets cannot reset the count. */
export function getCurrentUsage(
  quota: Quota,
  storedUsage: Usage | undefined,
  localDate: LocalDate,
): Usage {
  const window = quota.period === 'month' ? getMonth(localDate) : localDate;
  if (storedUsage && storedUsage.window >= window) return storedUsage;
  return { window, count: 0, requestHashes: [] };
}

/** Returns `usage` with one more request counted. Throws `quotaExceeded` at the limit. */
export function addRequest(quota: Quota, usage: Usage, requestHash?: string): Usage {
  if (requestHash && usage.requestHashes.includes(requestHash)) return usage;
  if (usage.count >= quota.limit) {
    const message = `The limit of ${quota.limit} ${quota.id} a ${quota.period} is reached.`;
    throw new ApiError('quotaExceeded', message);
  }
  return {
    window: usage.window,
    count: usage.count + 1,
    requestHashes: requestHash ? [...usage.requestHashes, requestHash] : usage.requestHashes,
  };
}
