import { FREE_MONTHLY_RATING_LIMIT, type Rating } from '@domain/contracts/rateIngredients';
import type { Clash } from '@domain/label/clashes';
import type { LabelVerdict } from '@domain/label/verdict';
import { ACTIVES } from '@domain/routine/actives';
import { PERIOD_LABELS } from '@domain/routine/routine';
import { formatCount } from '@domain/text/phrases';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

import { API_ERROR_COPY, getErrorCode, type ErrorCopy } from './errors';

interface StatusCopy {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const UNNAMED_PRODUCT = 'Unnamed product';

export const RATING_COPY: Record<Rating, StatusCopy> = {
  bad: { label: 'Bad', tone: 'danger', icon: 'alert-circle' },
  good: { label: 'Good', tone: 'success', icon: 'checkmark-circle' },
  neutral: { label: 'Neutral', tone: 'neutral', icon: 'remove-circle' },
};

export const VERDICT_COPY: Record<LabelVerdict, StatusCopy & { sentence: string }> = {
  poorMatch: {
    label: 'Poor match',
    sentence: 'A poor match for your skin.',
    tone: 'danger',
    icon: 'close',
  },
  caution: {
    label: 'Take care',
    sentence: 'Some of this may not suit your skin.',
    tone: 'warning',
    icon: 'alert',
  },
  clash: {
    label: 'Routine clash',
    sentence: 'It suits your skin, but clashes with your routine.',
    tone: 'warning',
    icon: 'swap-horizontal',
  },
  unclear: {
    label: 'Not enough to go on',
    sentence: "We don't recognise enough of this list to judge it.",
    tone: 'neutral',
    icon: 'help',
  },
  goodMatch: {
    label: 'Good match',
    sentence: 'A good match for your skin.',
    tone: 'success',
    icon: 'checkmark',
  },
  neutral: {
    label: 'No concerns',
    sentence: 'Nothing we recognise here should bother your skin.',
    tone: 'success',
    icon: 'checkmark',
  },
};

export const OUTDATED_RATING_COPY: StatusCopy = {
  label: 'Profile changed since',
  tone: 'neutral',
  icon: 'refresh',
};

const FREE_QUOTA_USED_COPY: ErrorCopy = {
  illustration: 'pro',
  title: 'Your free scans are used',
  message: `You get ${FREE_MONTHLY_RATING_LIMIT} more on the 1st of next month. Basin Pro has no monthly limit.`,
};

export function isFreeQuotaError(error: unknown, isPro: boolean): boolean {
  return getErrorCode(error) === 'quotaExceeded' && !isPro;
}

/** The server has one code for the monthly free quota and for the daily limit that Pro has too. */
export function getLabelErrorCopy(error: unknown, isPro: boolean): ErrorCopy {
  if (isFreeQuotaError(error, isPro)) return FREE_QUOTA_USED_COPY;
  return API_ERROR_COPY[getErrorCode(error)];
}

export function describeClash({ productActiveId, routineActiveId, period, reason }: Clash): string {
  const routineName = `your ${PERIOD_LABELS[period].toLowerCase()} routine`;
  const routinePart =
    productActiveId === routineActiveId
      ? `so does ${routineName}`
      : `${routineName} has ${ACTIVES[routineActiveId].name}`;
  return `This has ${ACTIVES[productActiveId].name}, and ${routinePart}. ${reason}`;
}

/** `remainingCount` is undefined until the server has answered. */
export function describeFreeScans(remainingCount: number | undefined): string {
  if (remainingCount === undefined) return `${FREE_MONTHLY_RATING_LIMIT} free scans a month`;
  if (remainingCount === 0) return 'No free scans left this month';
  return `${formatCount(remainingCount, 'free scan')} left this month`;
}
